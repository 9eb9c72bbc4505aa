import { LIMITS } from '@mastrino/core';
import { buildAttachment, buildClient, buildJob } from '@mastrino/core/testing';
import { addDemoAttachments } from '@mastrino/dev/demo/demoAttachments';
import { pushRecords, uploadAttachment } from '@mastrino/dev/demo/seedAccounts';
import { pickFiles, takePicture } from '../../support/attachmentSteps';
import type { TourContext } from '../tour';

const PDF = Buffer.from('%PDF-1.7');
const ARCHIVED_JOB = buildJob({ title: 'Boiler wiring', status: 'archived' });

async function addArchivedJob(serverUrl: string, token: string): Promise<void> {
  await pushRecords(serverUrl, token, [
    { entity: 'client', record: buildClient() },
    { entity: 'job', record: ARCHIVED_JOB },
  ]);
  const content = Buffer.from('Not an image');
  for (const [sortIndex, fileName] of ['Damaged.jpg', 'Boiler.jpg'].entries()) {
    const fields = { id: `archived-${sortIndex}`, fileName, sortIndex, sizeBytes: content.length };
    await uploadAttachment(serverUrl, token, { record: buildAttachment(fields), content });
  }
}

async function captureViewer({ phone, t, server, captureScreen }: TourContext): Promise<void> {
  await phone.tapElements('Counter sockets');
  await scrollToSection({ phone, t });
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

  await phone.tapPanelControls('Camera fails to start');
  await phone.tapElements(t('attachments.sourceAction.photo'));
  await phone.expectVisible(t('attachments.camera.unavailable'));
  await captureScreen('camera-failed');
  await phone.tapElements(t('common.back'));

  await phone.tapPanelControls('Camera permission denied');
  await phone.tapElements(t('attachments.sourceAction.photo'));
  await scrollToSection({ phone, t });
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
  await scrollToSection({ phone, t });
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
  await captureScreen('too-many');
  await phone.tapElements(t('common.save'), 'Counter sockets');
  const notice = t('attachments.limitReached', { maxCount: LIMITS.attachmentsPerJob });
  await phone.findElement(notice).scrollIntoViewIfNeeded();
  // Ends the toast about the rejected files.
  await phone.page.clock.fastForward(10_000);
  await captureScreen('full');
}

async function captureArchivedJob(
  { phone, t, server, captureScreen }: TourContext,
  userId: string,
): Promise<void> {
  await phone.page.unrouteAll();
  await phone.page.goto(`${server.url}/jobs/${ARCHIVED_JOB.id}`);

  await phone.tapElements(/^Damaged\.jpg,/);
  await phone.expectVisible(t('attachments.unreadableImage'));
  await captureScreen('viewer-unreadable');
  await server.expireSessions(userId);
  await phone.tapElements(t('attachments.next'));
  await phone.expectVisible(t('attachments.unavailable.sessionExpired'));
  await captureScreen('viewer-session-expired');
  await phone.tapElements(t('common.back'));
  await scrollToSection({ phone, t });
  await captureScreen('archived');
}

function scrollToSection({ phone, t }: Pick<TourContext, 'phone' | 't'>): Promise<void> {
  return phone.findElement(t('attachments.title')).evaluate((title) => title.scrollIntoView());
}

export async function runTour(context: TourContext): Promise<void> {
  const { phone, t, server } = context;
  const { token, userId } = await context.signIn();
  await addDemoAttachments(server.url, token);
  await addArchivedJob(server.url, token);
  const notUploaded = buildAttachment({ jobId: 'job-0-0', fileName: 'Meter.jpg', sortIndex: 9 });
  await pushRecords(server.url, token, [{ entity: 'attachment', record: notUploaded }]);
  await phone.restartApp();
  await phone.expectVisible(t('cloud.state.synced'));
  await captureViewer(context);
  await captureAdding(context);
  await captureUploading(context);
  await captureFullJob(context);
  await captureArchivedJob(context, userId);
}
