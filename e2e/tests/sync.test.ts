import { buildClient, buildJob } from '@mastrino/core/testing';
import { pushRecords } from '@mastrino/dev/demo/seedAccounts';
import { getLocalDate } from '@mastrino/mobile/src/utils/calendar';
import { startJobForNewClient } from '../support/jobSteps';
import { setUpEnvironment } from '../support/setUpEnvironment';

const environment = setUpEnvironment();
const CLIENT_CHANGE = { entity: 'client', record: buildClient() } as const;

it('acceptance check 12: a second device restores clients, jobs, the price list and settings', async () => {
  const account = await environment.createAccount();
  const firstPhone = await environment.openPhone(account);
  await firstPhone.tapElements('Settings', 'Rate and markup');
  await firstPhone.fillFields({ 'Default hourly rate': '45', 'Default markup': '30' });
  await firstPhone.tapElements('Save', 'Back', 'Price list', 'New item');
  await firstPhone.fillFields({ Material: 'Cable', Unit: 'm', 'Unit cost': '1.20' });
  await firstPhone.tapElements('Save', 'Back');
  await startJobForNewClient(firstPhone, 'Bar Centrale');
  await firstPhone.tapElements('+1 h', 'Save', 'Cloud', 'Sync now');
  await firstPhone.expectVisible('Synced');

  const secondPhone = await environment.openPhone(account);
  expect(await secondPhone.readTextById('month-total')).toBe('€45.00');
  for (const [screenName, expectedText] of [
    ['Clients', 'Bar Centrale'],
    ['Price list', '€1.56/m'],
    ['Settings', '€45.00/h · 30% markup'],
  ]) {
    await secondPhone.tapElements(screenName);
    await secondPhone.expectVisible(expectedText);
    await secondPhone.tapElements('Back');
  }
});

it('a job made offline goes from "Pending 1 change" to Synced when the network returns', async () => {
  const phone = await environment.openPhone(await environment.createAccount([CLIENT_CHANGE]));
  await phone.setAirplaneMode(true);
  await phone.tapElements('New job', 'Choose…', 'Bar Centrale', '+1 h');
  await phone.fillFields({ Rate: '40' });
  await phone.tapElements('Save', 'Cloud');
  await phone.expectVisible('Pending 1 change');
  await phone.setAirplaneMode(false);
  await phone.expectVisible('Synced');
});

it('keeps the work that two phones add to the same job', async () => {
  const account = await environment.createAccount([
    CLIENT_CHANGE,
    { entity: 'job', record: buildJob({ date: getLocalDate() }) },
  ]);
  const firstPhone = await environment.openPhone(account);
  const secondPhone = await environment.openPhone(account);
  await firstPhone.tapElements('Counter sockets', '+1 h');
  await secondPhone.tapElements('Counter sockets', '+30 min');
  await secondPhone.fillFields({ Rate: '50' });
  await secondPhone.tapElements('Save', 'Cloud', 'Sync now');
  await secondPhone.expectVisible('Synced');

  await firstPhone.tapElements('Save', 'Cloud', 'Sync now', 'Back');
  await firstPhone.expectVisible('€75.00');
});

it('a pull keeps the scroll position of Home', async () => {
  const jobs = Array.from({ length: 28 }, (_, index) =>
    buildJob({
      id: `job-${index + 10}`,
      title: `Visit ${index}`,
      date: getLocalDate(),
    }),
  );
  const account = await environment.createAccount([
    CLIENT_CHANGE,
    ...jobs.map((record) => ({ entity: 'job', record }) as const),
  ]);
  const phone = await environment.openPhone(account);
  await phone.setAirplaneMode(true);
  await phone
    .findElement('Visit 5')
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
  const positionBefore = await phone.findElement('Visit 10').boundingBox();

  await pushRecords(environment.server.url, account.token, [
    { entity: 'job', record: { ...jobs[10], title: 'Renamed', updatedAt: 2000 } },
  ]);
  await phone.setAirplaneMode(false);
  expect((await phone.findElement('Renamed').boundingBox())?.y).toBe(positionBefore?.y);
});
