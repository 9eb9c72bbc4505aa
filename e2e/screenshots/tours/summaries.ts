import type { Summary } from '@mastrino/core';
import { buildSummary } from '@mastrino/core/testing';
import { pushRecords } from '@mastrino/dev/demo/seedAccounts';
import { getCurrentMonth } from '@mastrino/mobile/src/utils/calendar';
import { completeShare } from '../../support/shareSteps';
import type { TourContext } from '../tour';

async function captureFirstShare({ phone, t, captureScreen }: TourContext): Promise<void> {
  await phone.tapElements(t('summaries.title'), 'Bar Centrale', t('summaries.form.create'));
  await captureScreen('open');
  await phone.tapElements(t('common.back'));
  await captureScreen('list');
  await phone.tapElements('Condominio Aurora');
  await captureScreen('form');
  await phone.tapElements(t('common.back'), 'Bar Centrale', t('summaries.share.pdf'));
  await completeShare(phone);
  await captureScreen('did-you-send-it');
  await phone.tapElements(t('summaries.confirmSent.confirm'));
  await captureScreen('archived');
  await phone.tapElements(t('common.reopen'));
  await phone.expectVisible(t('summaries.reopened'));
  await phone.restartApp();
  await phone.tapElements(t('summaries.title'), 'Bar Centrale');
  await captureScreen('reopened');
  await phone.tapElements(t('common.moreActions'));
  await captureScreen('menu');
  await phone.tapElements(t('summaries.changeJobs'), 'Kitchen lighting');
  await captureScreen('change-jobs');
  await phone.tapElements(t('common.save'));
  await captureScreen('updated');
  await phone.tapElements(t('common.back'));
}

async function captureSecondShare({ phone, t, captureScreen }: TourContext): Promise<void> {
  await phone.tapElements(t('summaries.new'), t('summaries.form.create'));
  await captureScreen('form-without-client');
  await phone.tapElements(t('jobEditor.chooseClient'), 'Studio Ferri');
  await phone.waitForSheetToClose();
  await captureScreen('form-other-months');
  await phone.tapElements('Studio Ferri', 'Bar Centrale');
  await phone.waitForSheetToClose();
  await captureScreen('form-already-sent');
  await phone.tapElements(t('summaries.form.create'), t('summaries.share.pdf'));
  await captureScreen('already-sent');
  await phone.tapElements(t('common.cancel'), t('common.moreActions'), t('common.delete'));
  await captureScreen('delete');
  await phone.tapElements(t('common.delete'));
}

export async function runTour(context: TourContext): Promise<void> {
  const { phone, t, server, signIn, captureScreen } = context;
  const { token } = await signIn();
  await phone.tapPanelControls('Android');
  await captureFirstShare(context);
  await captureSecondShare(context);

  async function receiveSummary(fields: Partial<Summary>) {
    const month = getCurrentMonth();
    const record = buildSummary({
      clientId: 'ferri',
      fromMonth: month,
      toMonth: month,
      updatedAt: Date.now(),
      ...fields,
    });
    await phone.setAirplaneMode(true);
    await pushRecords(server.url, token, [{ entity: 'summary', record }]);
    await phone.setAirplaneMode(false);
  }

  await receiveSummary({ jobIds: ['job-0-4', 'job-1-4', 'not-pulled'] });
  await phone.restartApp();
  await phone.expectVisible(t('cloud.state.synced'));
  await phone.tapElements(t('summaries.title'), 'Studio Ferri');
  await captureScreen('incomplete');
  await receiveSummary({ jobIds: [] });
  await phone.expectVisible(t('summaries.noJobsTitle'));
  await captureScreen('no-jobs');
  await phone.tapElements(t('summaries.changeJobs'), t('common.save'));
  await captureScreen('form-without-jobs');
}
