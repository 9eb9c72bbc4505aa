import {
  buildClient,
  buildJob,
  buildLabourEntry,
  buildPriceListItem,
} from '@mastrino/core/testing';
import { getCurrentMonth, getLocalDate } from '@mastrino/mobile/src/utils/calendar';
import type { Locator } from 'playwright-core';
import { addLabour, addMaterial, confirmLine, startJobForNewClient } from '../support/jobSteps';
import { SMALL_VIEWPORT, type Phone } from '../support/Phone';
import { setUpEnvironment } from '../support/setUpEnvironment';

const environment = setUpEnvironment();

function getBounds(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect());
}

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

it.each(['en', 'it'] as const)(
  'no keystroke of a discount moves the layout of a small phone in %s',
  async (language) => {
    const phone = await environment.openPhone(await environment.createAccount(), {
      language,
      viewport: SMALL_VIEWPORT,
    });
    const { t, page } = phone;
    await phone.tapElements(t('common.newJob'), '+1 h');
    await phone.fillFields({ [t('jobEditor.rate')]: '2500' });
    await phone.tapElements(t('jobEditor.discount.fixedLabel'));

    const presetOffsets = new Set<number>();
    for (const key of '1.250,505') {
      await page.keyboard.type(key);
      const field = await getBounds(phone.findField(t('jobEditor.amount')));
      presetOffsets.add((await getBounds(phone.findElement('15%'))).top - field.top);
    }
    expect(presetOffsets.size).toBe(1);
  },
);

it('the calendar of a small phone shows the whole sixth week of a month', async () => {
  const phone = await environment.openPhone(undefined, { viewport: SMALL_VIEWPORT });
  await phone.page.clock.setSystemTime('2026-08-10T12:00:00Z');
  await phone.signIn(await environment.createAccount());
  await phone.tapElements('New job', 'Today');
  const lastDay = phone.page.getByTestId('react-native-paper-dates-day-2026-7-31');
  const { width, height } = await getBounds(lastDay);
  await lastDay.click({ position: { x: width / 2, y: height - 2 } });
  await phone.expectVisible('31 Aug 2026');
});

it("a long client name does not truncate the client's total on Home", async () => {
  const name = 'Condominio Residenza Le Terrazze del Parco, scala B';
  const account = await environment.createAccount([
    { entity: 'client', record: buildClient({ name }) },
    { entity: 'job', record: buildJob({ date: getLocalDate() }) },
    { entity: 'labourEntry', record: buildLabourEntry() },
  ]);
  const phone = await environment.openPhone(account, { viewport: SMALL_VIEWPORT });
  const total = phone.findElement(name).locator('..').getByText('€60.00');
  expect(await total.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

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

it('closes only the dialog on Back', async () => {
  const phone = await environment.openPhone(await environment.createAccount());
  await phone.tapElements('Clients', 'New client');
  await phone.fillFields({ Name: 'Bar Centrale' });
  await phone.tapElements('Save', 'Bar Centrale', 'Delete client');
  await phone.expectVisible('Cancel');
  await phone.page.keyboard.press('Escape');
  await phone.expectHidden('Cancel');
  await phone.expectVisible('Edit client');
});

it('lists the jobs of one day with the latest first', async () => {
  const phone = await environment.openPhone(await environment.createAccount());
  for (const number of [1, 2, 3, 4]) {
    await startJobForNewClient(phone, `Client ${number}`);
    await phone.tapElements('Save');
    await phone.expectHidden('Save');
  }
  const clientNames = await phone.page.getByRole('heading', { name: /^Client/ }).allInnerTexts();
  expect(clientNames).toEqual(['Client 4', 'Client 3', 'Client 2', 'Client 1']);
});

describe('a double tap leaves the editor open', () => {
  it.each([
    ['New job', ['Clients', 'Bar Centrale']],
    ['Reopen', ['Counter sockets']],
  ])('on %s, where Save then appears', async (label, steps) => {
    const phone = await environment.openPhone(
      await environment.createAccount([
        { entity: 'client', record: buildClient() },
        {
          entity: 'job',
          record: buildJob({ status: 'archived', date: getLocalDate(), month: getCurrentMonth() }),
        },
      ]),
    );
    await phone.tapElements(...steps);
    await phone.doubleTapElement(label);
    await phone.tapElements('+1 h');
    expect(await phone.readTextById('job-total')).toBe('€40.00');
  });
});
