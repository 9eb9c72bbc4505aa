import { LIMITS } from '@mastrino/core';
import { buildAttachment } from '@mastrino/core/testing';
import { addDemoAttachments } from '@mastrino/dev/demo/demoAttachments';
import { pushRecords } from '@mastrino/dev/demo/seedAccounts';
import { pickFiles, takePicture } from '../../support/attachmentSteps';
import type { TourContext } from '../tour';

const PDF = Buffer.from('%PDF-1.7');

async function captureViewer({ phone, t, server, captureScreen }: TourContext): Promise<void> {
  await phone.tapElements('Counter sockets');
  await revealSection({ phone, t });
  await captureScreen('not-downloaded');
  await phone.setAirplaneMode(true);
  await phone.tapElements(/^New sockets\.jpg,/);
  await captureScreen('viewer-offline');

  server.switches.isRefusing = true;
  await phone.setAirplaneMode(false);
  await phone.tapElements(t('common.tryAgain'));
  await phone.expectVisible(t('attachments.unavailable.failed'));
  await captureScreen('viewer-failed');
  server.switches.isRefusing = false;
  await phone.tapElements(t('common.tryAgain'));
  await phone.expectHidden(t('common.tryAgain'));
  await captureScreen('viewer-photo');

  server.switches.delayMs = 2000;
  await phone.tapElements(t('attachments.next'));
  await captureScreen('viewer-downloading');
  server.switches.delayMs = 0;
  await phone.page.getByRole('img', { name: 'Main panel.jpg' }).waitFor();
  await phone.tapElements(t('attachments.next'));
  await captureScreen('viewer-scan');
  await phone.page.mouse.dblclick(110, 260);
  await captureScreen('viewer-zoomed');
  await phone.tapElements(t('attachments.next'));
  await captureScreen('viewer-pdf');
  await phone.tapElements(t('common.delete'));
  await captureScreen('viewer-delete');
  await phone.tapElements(t('common.cancel'), t('attachments.next'));
  await captureScreen('viewer-not-uploaded');
  await phone.tapElements(t('common.delete'), t('common.delete'));
  await phone.expectVisible(t('attachments.position', { position: 4, total: 4 }));
  await phone.tapElements(t('common.back'));
}

async function captureAdding({ phone, t, captureScreen }: TourContext): Promise<void> {
  await phone.tapElements(t('attachments.sourceAction.scan'), t('attachments.camera.torchOn'));
  await captureScreen('scan');
  await phone.tapElements(t('attachments.camera.shutter'));
  await phone.expectVisible(t('common.done'));
  await captureScreen('scan-review');
  await phone.tapElements(t('attachments.camera.retake'), t('common.back'));
  await phone.tapElements(t('attachments.sourceAction.photo'));
  await captureScreen('camera');
  await phone.tapElements(t('common.back'));
  await takePicture(phone);

  await phone.tapElements('Preview panel', 'Camera permission denied', 'Preview panel');
  await phone.tapElements(t('attachments.sourceAction.photo'));
  await revealSection({ phone, t });
  await captureScreen('camera-denied');
  await pickFiles(phone, {
    'Boiler manual.pdf': Buffer.alloc(LIMITS.attachmentBytes + 1, PDF),
    'Plan.dwg': Buffer.from('AC1032'),
  });
  await phone.expectVisible(/Plan\.dwg/);
  await captureScreen('rejected');
}

async function captureUploading({ phone, t, captureScreen }: TourContext): Promise<void> {
  const { page } = phone;
  await page.route('**/media/*', (route) => route.fulfill({ status: 503 }));
  await page.clock.install();
  await phone.tapElements(t('common.save'), 'Counter sockets');
  await revealSection({ phone, t });
  await captureScreen('upload-pending');
  const retryButton = phone.findElement(t('common.retry'));
  for (let step = 0; step < 50 && !(await retryButton.isVisible()); step++) {
    await page.clock.fastForward(5000);
    await page.waitForTimeout(200);
  }
  await captureScreen('upload-failed');
  await phone.tapElements(new RegExp(`, ${t('attachments.status.uploadFailed')}$`));
  await captureScreen('viewer-upload-failed');
  await phone.tapElements(t('common.back'));
}

async function captureFullJob({ phone, t, captureScreen }: TourContext): Promise<void> {
  const names = Array.from({ length: 27 }, (_, index) => `Receipt ${index + 1}.pdf`);
  await pickFiles(phone, Object.fromEntries(names.map((name) => [name, PDF])));
  await captureScreen('adding');
  await phone.expectVisible(/“Receipt 27\.pdf”/);
  await phone.findField(t('jobEditor.description')).scrollIntoViewIfNeeded();
  await captureScreen('full');
}

function revealSection({ phone, t }: Pick<TourContext, 'phone' | 't'>): Promise<void> {
  return phone.findElement(t('attachments.title')).evaluate((title) => title.scrollIntoView());
}

export async function runTour(context: TourContext): Promise<void> {
  const { phone, t, server } = context;
  const { token } = await context.signIn();
  await addDemoAttachments(server.url, token);
  const notUploaded = buildAttachment({ jobId: 'job-0-0', fileName: 'Meter.jpg', sortIndex: 9 });
  await pushRecords(server.url, token, [{ entity: 'attachment', record: notUploaded }]);
  await phone.restartApp();
  await phone.expectVisible(t('cloud.state.synced'));
  await captureViewer(context);
  await captureAdding(context);
  await captureUploading(context);
  await captureFullJob(context);
}
