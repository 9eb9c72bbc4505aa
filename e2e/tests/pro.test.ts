import { buildClient, buildJob, buildLabourEntry } from '@mastrino/core/testing';
import { getLocalDate } from '@mastrino/mobile/src/utils/calendar';
import { readPdfPages, readZip } from '../support/fileReaders';
import { expireTrial, tapUnlockPro } from '../support/proSteps';
import { setUpEnvironment } from '../support/setUpEnvironment';
import { completeShare } from '../support/shareSteps';

const environment = setUpEnvironment();

async function openExpiredAccount() {
  const account = await environment.createAccount([
    { entity: 'client', record: buildClient() },
    { entity: 'job', record: buildJob({ date: getLocalDate() }) },
    { entity: 'labourEntry', record: buildLabourEntry() },
  ]);
  const phone = await environment.openPhone(account);
  await expireTrial(phone);
  return { account, phone };
}

it('acceptance check 11: after the trial, Export client shows the paywall and runs after the purchase', async () => {
  const { phone } = await openExpiredAccount();
  await phone.tapElements('Clients', 'Bar Centrale', 'Export client');
  await phone.expectVisible('Your trial has ended');
  await tapUnlockPro(phone);

  const entries = Object.entries(await readZip((await completeShare(phone)).bytes));
  const pdfPages = entries.flatMap(([path, bytes]) =>
    path.endsWith('.pdf') ? readPdfPages(bytes) : [],
  );
  expect(pdfPages).toEqual([expect.stringMatching(/Bar Centrale.*Counter sockets.*€60\.00/s)]);
  expect(phone.consoleProblems).toEqual([]);
});

it('does not restart the trial on a fresh install', async () => {
  const { account } = await openExpiredAccount();
  const newPhone = await environment.openPhone(account);
  await newPhone.expectVisible('Trial ended');
});

it('keeps Pro across a restart while the store is unreachable', async () => {
  const { phone } = await openExpiredAccount();
  await phone.tapElements('Trial ended');
  await tapUnlockPro(phone);
  await phone.waitForSheetToClose();
  await phone.tapPanelControls('Store unreachable');
  await phone.restartApp();
  await phone.tapElements('Settings', 'Restore purchase');
  await phone.expectVisible(/^The store cannot be reached/);
  await phone.expectVisible('Yours for good, with no subscription');
});

it("runs the waiting action when the preview's panel settles a pending purchase", async () => {
  const { phone } = await openExpiredAccount();
  await phone.tapElements('Monthly export');
  await phone.tapPanelControls('pending');
  await tapUnlockPro(phone);
  await phone.expectVisible(/^Your payment is pending/);
  await phone.tapPanelControls('Settle the pending purchase');
  await phone.expectVisible('Export ZIP');
});

it("locks Pro again when the preview's panel refunds it", async () => {
  const { phone } = await openExpiredAccount();
  await phone.tapPanelControls('owned');
  await phone.expectVisible('Pro');
  await phone.tapPanelControls('Refund the purchase');
  await phone.expectVisible('Trial ended');
});

it("restarts the trial from the preview's panel", async () => {
  const { phone } = await openExpiredAccount();
  await phone.tapPanelControls('Restart the trial');
  await phone.expectVisible('Trial · 14 days');
});
