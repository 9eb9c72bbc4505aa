import { buildLabourEntry } from '@mastrino/core/testing';
import { createDemoRecords } from '@mastrino/dev/demo/demoRecords';
import { pushRecords } from '@mastrino/dev/demo/seedAccounts';
import type { TourContext } from '../tour';

export async function runTour({
  phone,
  t,
  server,
  signIn,
  captureScreen,
}: TourContext): Promise<void> {
  const { token } = await signIn([]);
  await phone.tapElements(t('summaries.title'));
  await captureScreen('nothing-to-send');
  await phone.tapElements(t('summaries.openArchive'));
  await captureScreen('empty');

  await pushRecords(server.url, token, [
    ...createDemoRecords(),
    // Hours that another device added to a job after its summary was sent.
    { entity: 'labourEntry', record: buildLabourEntry({ jobId: 'job-2-2' }) },
  ]);
  await phone.restartApp();
  await phone.expectVisible('Bar Centrale');
  await phone.tapElements(t('archive.title'));
  await captureScreen('summaries');
  await phone.tapElements(t('summaries.changedSinceSent'));
  await captureScreen('changed');

  await phone.tapElements(t('common.back'));
  await phone.page.getByRole('radio').last().click();
  await captureScreen('jobs');
  await phone.tapElements(t('archive.allClients'));
  await captureScreen('client-filter');
  await phone.tapElements('Bar Centrale');
  await phone.waitForSheetToClose();
  await phone.page
    .getByLabel(t('archive.actionsFor', { name: 'Kitchen lighting' }))
    .first()
    .click();
  await captureScreen('menu');
  await phone.tapElements(t('summaries.share.pdf'));
  await captureScreen('changed-job');
  await phone.tapElements(t('common.cancel'), t('archive.allMonths'));
  await captureScreen('month-filter');
  await phone.tapElements(t('common.thisMonth'));
  await captureScreen('no-match');
}
