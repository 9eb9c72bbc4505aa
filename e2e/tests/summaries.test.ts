import {
  buildArchivedRecords,
  buildSummaryRecords,
} from '@mastrino/mobile/src/services/summaries/testing/summaryFixtures';
import { listChanges, type RecordsByEntity } from '@mastrino/mobile/src/testing/testDatabase';
import { readPdfPages } from '../support/fileReaders';
import type { Phone } from '../support/Phone';
import { setUpEnvironment } from '../support/setUpEnvironment';
import { cancelShare, completeShare } from '../support/shareSteps';

const environment = setUpEnvironment();

async function openPhoneWithRecords(records: RecordsByEntity): Promise<Phone> {
  return environment.openPhone(await environment.createAccount(listChanges(records)));
}

/** Creates a summary of two open jobs, each worth 60.00, and stays on its screen. */
async function createSummary(): Promise<Phone> {
  const phone = await openPhoneWithRecords({ ...buildSummaryRecords(), summary: [] });
  await phone.tapElements('Summaries', 'Bar Centrale', 'Create');
  return phone;
}

it('acceptance check 7: a cancelled share leaves the summary open', async () => {
  const phone = await createSummary();
  await phone.tapElements('Share PDF');
  await cancelShare(phone);

  await phone.tapElements('Back');
  await phone.expectVisible('Open summaries');
  await phone.tapElements('Bar Centrale');
  expect(await phone.readTextById('summary-status')).toBe('Open');
});

it('acceptance check 8: a completed share moves the summary and its jobs to the Archive', async () => {
  const phone = await createSummary();
  await phone.tapElements('Share PDF');
  const { bytes } = await completeShare(phone);
  expect(readPdfPages(bytes).join()).toContain('€120.00');
  await phone.expectVisible('The summary and its jobs are now in the Archive');

  await phone.tapElements('Back', 'Open the Archive');
  await phone.expectVisible('Share or reopen Bar Centrale');
  await phone.tapElements('Jobs · 2');
  await phone.expectVisible('Share or reopen Repair 1');
  await phone.expectVisible('Share or reopen Repair 2');
});

it('acceptance check 9: a job reopened from the Archive updates its open summary', async () => {
  const phone = await openPhoneWithRecords(buildArchivedRecords());
  await phone.tapElements('Archive', 'Jobs · 2', 'Repair 1', 'Reopen', '+1 h', 'Save');
  await phone.expectVisible('Jobs · 1');

  await phone.tapElements('Back', 'Summaries', 'Bar Centrale');
  expect(await phone.readTextById('summary-status')).toBe('Open');
  expect(await phone.readTextById('summary-total')).toBe('€160.00');
  // The row of an open job shows no status.
  await phone.expectVisible('Fri · 2 h 30 min');
  await phone.expectVisible('Fri · 1 h 30 min · Archived');
});

it("keeps a summary's scroll position when a job is deleted on a second phone", async () => {
  const account = await environment.createAccount(listChanges(buildSummaryRecords(40)));
  const phone = await environment.openPhone(account);
  await phone.tapElements('Summaries', 'Bar Centrale');
  await phone.findElement('Repair 1').hover();
  await phone.page.mouse.wheel(0, 1500);
  const visibleRow = phone.findElement('Repair 24');
  await visibleRow.hover();
  const expectedBox = await visibleRow.boundingBox();
  await phone.setAirplaneMode(true);

  const secondPhone = await environment.openPhone(account);
  await secondPhone.tapElements('Summaries', 'Bar Centrale', 'Repair 1');
  await secondPhone.tapElements('More actions', 'Delete');
  await secondPhone.waitForSheetToClose();
  await secondPhone.tapElements('Delete');
  await secondPhone.expectVisible('€2,340.00');
  await secondPhone.restartApp();
  await secondPhone.expectVisible('Synced');

  await phone.setAirplaneMode(false);
  await phone.expectVisible('“Repair 1” was deleted, so it left this summary');
  await phone.expectVisible('€2,340.00');
  expect(await visibleRow.boundingBox()).toEqual(expectedBox);
});
