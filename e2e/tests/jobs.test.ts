import { buildClient, buildPriceListItem } from '@mastrino/core/testing';
import { addLabour, addMaterial, confirmLine, startJobForNewClient } from '../support/jobSteps';
import type { Phone } from '../support/Phone';
import { setUpEnvironment } from '../support/setUpEnvironment';

const environment = setUpEnvironment();

async function enterReferenceJob(): Promise<Phone> {
  const phone = await environment.openPhone(await environment.createAccount());
  await startJobForNewClient(phone, 'Bar Centrale');
  await phone.fillFields({ Title: 'Counter sockets', Rate: '40.00' });
  await addLabour(phone, '90 min');
  await addMaterial(phone, { name: 'Cable', quantity: '10', unitCost: '2.50', markup: '20' });
  await phone.tapElements('Percent discount');
  await phone.fillFields({ Percent: '10' });
  return phone;
}

it('acceptance check 1: 90 min at 40.00, 10 × 2.50 + 20 % and 10 % off is 81.00', async () => {
  const phone = await enterReferenceJob();
  expect(await phone.readTextById('job-total')).toBe('€81.00');
});

it('acceptance check 2: a fixed discount of 80 on 50.00 is capped', async () => {
  const phone = await environment.openPhone(await environment.createAccount());
  await phone.tapElements('New job', '+1 h', 'Fixed discount');
  await phone.fillFields({ Rate: '50', Amount: '80' });
  await phone.expectVisible('Capped at the subtotal, €50.00');
  expect(await phone.readTextById('job-total')).toBe('€0.00');
});

it('acceptance check 3: the tax code "ABC" blocks Save', async () => {
  const phone = await environment.openPhone(
    await environment.createAccount([{ entity: 'client', record: buildClient() }]),
  );
  await phone.tapElements('Clients', 'Bar Centrale', 'Edit client');
  await phone.fillFields({ 'Tax code': 'ABC' });
  await phone.tapElements('Save');
  await phone.expectVisible('The tax code must be 16 letters and digits, or 11 digits');
});

it('acceptance check 5: 5 m of a price list item at 1.20 + 30 % is 7.80', async () => {
  const phone = await environment.openPhone(
    await environment.createAccount([{ entity: 'priceListItem', record: buildPriceListItem() }]),
  );
  await phone.tapElements('New job', 'Add material', 'Cable');
  await phone.fillFields({ Quantity: '5' });
  await confirmLine(phone);
  expect(await phone.page.getByRole('button', { name: /^Cable/ }).innerText()).toContain('€7.80');
});

it('a saved job survives a restart without the server', async () => {
  const phone = await enterReferenceJob();
  await phone.page.route('**/sync/**', (route) => route.abort());
  await phone.tapElements('Save');
  await phone.expectVisible('Work value · 1 job');
  await phone.restartApp();
  expect(await phone.readTextById('month-total')).toBe('€81.00');
});

it.each([
  ['en', '2.5 × €10.00 + 12.5%', '7.5'],
  ['it', '2,5 × 10,00 € + 12,5%', '7,5'],
] as const)(
  'decimals typed with a comma are unchanged after saving and reopening in %s',
  async (language, expectedLine, expectedDiscount) => {
    const phone = await environment.openPhone(await environment.createAccount(), { language });
    const { t } = phone;
    await startJobForNewClient(phone, 'Bar Centrale');
    await addMaterial(phone, { name: 'Colla', quantity: '2,5', unitCost: '10', markup: '12,5' });
    await phone.tapElements(t('jobEditor.discount.percentLabel'));
    await phone.fillFields({
      [t('jobEditor.discount.percent')]: '7,5',
      [t('jobEditor.title')]: 'Piastrelle',
    });
    await phone.tapElements(t('common.save'), 'Piastrelle');
    await phone.expectVisible(expectedLine);
    expect(await phone.findField(t('jobEditor.discount.percent')).inputValue()).toBe(
      expectedDiscount,
    );
  },
);

it('a job created on 1 October at 00:30 in Rome is on 1 October in Los Angeles', async () => {
  const account = await environment.createAccount();
  async function openPhoneIn(timezoneId: string) {
    const phone = await environment.openPhone(undefined, { timezoneId });
    await phone.page.clock.setSystemTime('2026-10-01T00:30:00+02:00');
    await phone.signIn(account);
    return phone;
  }

  const romePhone = await openPhoneIn('Europe/Rome');
  await startJobForNewClient(romePhone, 'Bar Centrale');
  await romePhone.fillFields({ Title: 'Night call-out' });
  await romePhone.tapElements('Save', 'Cloud', 'Sync now');
  await romePhone.expectVisible('Synced');

  const losAngelesPhone = await openPhoneIn('America/Los_Angeles');
  await losAngelesPhone.expectVisible('September 2026');
  await losAngelesPhone.tapElements('Next month', 'Night call-out');
  await losAngelesPhone.expectVisible('1 Oct 2026');
});
