import { createHash, randomBytes } from 'node:crypto';
import { request as sendHttpRequest } from 'node:http';
import { buildClient, buildJob } from '@mastrino/core/testing';
import { getLocalDate } from '@mastrino/mobile/src/utils/calendar';
import type { Route } from 'playwright-core';
import { pickFiles, takePicture } from '../support/attachmentSteps';
import type { TestAccount } from '../support/environment';
import type { Phone } from '../support/Phone';
import { setUpEnvironment } from '../support/setUpEnvironment';

const environment = setUpEnvironment();
const client = buildClient();
const job = buildJob({ date: getLocalDate() });
const PDF = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(3_000_000)]);
const PDF_SHA256 = createHash('sha256').update(PDF).digest('hex');
const PICTURE_THUMBNAIL = /^(Photo|Scan) .*\.jpg, /;

async function signInWithJob() {
  const account = await environment.createAccount([
    { entity: 'client', record: client },
    { entity: 'job', record: job },
  ]);
  return { account, phone: await environment.openPhone(account) };
}

async function openJob(): Promise<Phone> {
  const { phone } = await signInWithJob();
  await phone.tapElements(job.title);
  return phone;
}

async function uploadPdf(phone: Phone): Promise<void> {
  await phone.tapElements(job.title);
  await pickFiles(phone, { 'Manual.pdf': PDF });
  await phone.expectVisible('Manual.pdf, Not saved yet');
  await phone.tapElements('Save');
  await phone.expectVisible('1 pending');
  await phone.expectVisible('Synced');
}

/** The hash of the file that a new phone hands to its PDF viewer. */
async function hashPdfOnNewPhone(account: TestAccount): Promise<string> {
  const phone = await environment.openPhone(account);
  const digest = phone.page.evaluate(async () => {
    const url = await new Promise<string>((resolve) => Object.assign(window, { open: resolve }));
    const content = await (await fetch(url)).arrayBuffer();
    return Array.from(new Uint8Array(await crypto.subtle.digest('SHA-256', content)));
  });
  await phone.tapElements(job.title, 'Manual.pdf, Not on this phone');
  return Buffer.from(await digest).toString('hex');
}

/** Forwards half of the upload to the test's server, and then drops both connections. */
async function interruptUpload(route: Route): Promise<void> {
  const { authorization } = await route.request().allHeaders();
  const request = sendHttpRequest(route.request().url(), {
    method: 'PUT',
    headers: { authorization, 'Content-Length': PDF.length },
  });
  await new Promise((resolve) => {
    request.on('error', resolve);
    request.write(PDF.subarray(0, PDF.length / 2), () => request.destroy());
  });
  await route.abort('connectionreset');
}

function readThumbnailFile(phone: Phone) {
  return phone.page.locator('img[src^="blob:"]').evaluate(async ({ src }: HTMLImageElement) => {
    const blob = await (await fetch(src)).blob();
    const { width, height } = await createImageBitmap(blob);
    return { width, height, text: await blob.text() };
  });
}

function countStoredFiles(phone: Phone): Promise<number> {
  return phone.page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open('document-files');
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('files').objectStore('files').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

/** A 390 × 844 JPEG whose Exif segment turns it sideways and ends with `privateText`. */
async function createJpegWithExif(phone: Phone, privateText = ''): Promise<Buffer> {
  const jpeg = await phone.page.screenshot({ type: 'jpeg' });
  const orientationDirectory = '4d4d002a00000008000101120003000000010006000000000000';
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(orientationDirectory, 'hex'),
    Buffer.from(privateText),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, exif, jpeg.subarray(2)]);
}

it('acceptance check 6: a job with a photo made offline syncs when the network returns', async () => {
  const { phone } = await signInWithJob();
  await phone.setAirplaneMode(true);
  await phone.tapElements('New job', phone.t('jobEditor.chooseClient'), client.name);
  await phone.waitForSheetToClose();
  await takePicture(phone);
  await phone.tapElements('Save', 'Cloud');
  await phone.expectVisible('Pending 2 changes');
  const lastSyncTime = phone.findElement(/\d\d:\d\d/);
  const offlineSyncTime = await lastSyncTime.innerText();

  await phone.page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await phone.setAirplaneMode(false);

  await phone.expectVisible('Synced');
  expect(await lastSyncTime.innerText()).not.toBe(offlineSyncTime);
});

it('opens a file on a second device byte for byte as it was uploaded', async () => {
  const { account, phone } = await signInWithJob();
  await uploadPdf(phone);
  expect(await hashPdfOnNewPhone(account)).toBe(PDF_SHA256);
});

it('completes an upload that was interrupted halfway', async () => {
  const { account, phone } = await signInWithJob();
  const handleUpload = jest.fn(interruptUpload);
  await phone.page.route('**/media/*', handleUpload, { times: 1 });
  await uploadPdf(phone);
  expect(handleUpload).toHaveBeenCalledTimes(1);
  expect(await hashPdfOnNewPhone(account)).toBe(PDF_SHA256);
});

it('keeps an unsaved photo when the app is killed', async () => {
  const phone = await openJob();
  await takePicture(phone);
  // Leaving the foreground stores the draft at once.
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const file = await readThumbnailFile(phone);
  await phone.restartApp();
  await phone.tapElements(phone.t('home.continueDraft'));
  expect(await readThumbnailFile(phone)).toEqual(file);
});

it('leaves no file behind when a new job is discarded', async () => {
  const { phone } = await signInWithJob();
  await phone.tapElements('New job');
  await takePicture(phone);
  expect(await countStoredFiles(phone)).toBe(1);
  await phone.tapElements('Back', 'Discard');
  await phone.expectHidden(PICTURE_THUMBNAIL);
  expect(await countStoredFiles(phone)).toBe(0);
});

it('crops a scan to an A4 page of 219 dpi', async () => {
  const phone = await openJob();
  await takePicture(phone, 'scan');
  await phone.expectVisible(PICTURE_THUMBNAIL);
  expect(await readThumbnailFile(phone)).toMatchObject({ width: 1810, height: 2560 });
});

it('stores a sideways photo upright and without its metadata', async () => {
  const phone = await openJob();
  await pickFiles(phone, { 'Site.jpeg': await createJpegWithExif(phone, '44.49N 11.34E') });
  const { text, ...size } = await readThumbnailFile(phone);
  expect(size).toEqual({ width: 844, height: 390 });
  expect(/Exif|44\.49N/.test(text)).toBe(false);
});

it('stores a PNG as a PNG', async () => {
  const phone = await openJob();
  await pickFiles(phone, { 'Plan.png': await phone.page.screenshot({ type: 'png' }) });
  expect((await readThumbnailFile(phone)).text.slice(1, 4)).toBe('PNG');
});

it('moves to the next attachment on a swipe', async () => {
  const phone = await openJob();
  const jpeg = await createJpegWithExif(phone);
  await pickFiles(phone, { 'First.jpg': jpeg, 'Second.jpg': jpeg });
  await phone.tapElements('First.jpg, Not saved yet');
  await phone.page.getByRole('img', { name: 'First.jpg' }).waitFor();
  await phone.waitUntilInteractive('1 of 2');
  const { mouse } = phone.page;
  await mouse.move(360, 400);
  await mouse.down();
  await mouse.move(20, 400, { steps: 20 });
  await mouse.up();
  await phone.expectVisible('2 of 2');
});
