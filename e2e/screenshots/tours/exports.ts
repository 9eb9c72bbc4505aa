import { buildAttachment, buildSettings } from '@mastrino/core/testing';
import { createDemoRecords } from '@mastrino/dev/demo/demoRecords';
import { pushRecords } from '@mastrino/dev/demo/seedAccounts';
import type { Route } from 'playwright-core';
import { cancelShare, waitForShareSheet } from '../../support/shareSteps';
import type { TourContext } from '../tour';

const PDF_ROUTE = '**/preview/pdf';

/** Its file was never uploaded. */
const ATTACHMENT = buildAttachment({
  jobId: 'job-0-0',
  fileName: 'Main panel.jpg',
  sizeBytes: 1_300_000,
});

export async function runTour({
  phone,
  t,
  server,
  signIn,
  captureScreen,
}: TourContext): Promise<void> {
  const account = await signIn([
    ...createDemoRecords(),
    { entity: 'attachment', record: ATTACHMENT },
  ]);
  await phone.tapElements(t('home.monthlyExport'));
  await captureScreen('month');

  const printRequest = new Promise<Route>((resolve) => phone.page.route(PDF_ROUTE, resolve));
  await phone.tapElements(t('exports.exportZip'));
  await phone.expectVisible(t('exports.exportWithout'));
  await captureScreen('missing-attachments');
  await phone.tapElements(t('exports.exportWithout'));
  const interceptedRequest = await printRequest;
  await captureScreen('progress');
  await interceptedRequest.abort();
  await phone.page.unroute(PDF_ROUTE);
  await phone.expectVisible(t('exports.writeFailed'));
  await captureScreen('error');
  await phone.restartApp();
  await phone.tapElements(t('common.nextMonth'), t('home.monthlyExport'));
  await captureScreen('month-empty');

  await phone.tapElements(t('common.back'), t('clients.title'), 'Bar Centrale');
  await captureScreen('client-card');
  await phone.tapElements(t('exports.chooseMonths'));
  await captureScreen('client');
  await phone.tapElements(t('exports.allJobs'), t('exports.excelOnly'));
  await waitForShareSheet(phone);
  await captureScreen('share-sheet');
  await cancelShare(phone);
  await phone.tapElements(new RegExp(`^${t('exports.fromMonth')}:`));
  await captureScreen('month-sheet');
  await phone.tapElements(t('common.nextYear'), 'Mar');
  await phone.waitForSheetToClose();
  await captureScreen('client-empty');

  const record = buildSettings({ updatedAt: Date.now() });
  await pushRecords(server.url, account.token, [{ entity: 'settings', record }]);
  await phone.page.reload();
  await phone.expectVisible(t('exports.noBusinessName'));
  await captureScreen('no-business-name');
}
