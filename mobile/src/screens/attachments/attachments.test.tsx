import { LIMITS, type Attachment, type Job } from '@mastrino/core';
import { buildAttachment, buildClient, buildJob } from '@mastrino/core/testing';
import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import { Image, type ImageProps } from 'expo-image';
import { createPdf } from '../../services/attachments/testing/testAccount';
import { advanceTime, doublePressElement, pressElements, renderApp } from '../../testing/renderApp';

const PICK_FILE = 'Pick a PDF or image file';
const UNSAVED_THUMBNAIL = /, Not saved yet$/;
const REMOTE_THUMBNAIL = 'Quote.pdf, Not on this phone';
const remotePdf = buildAttachment({
  kind: 'document',
  fileName: 'Quote.pdf',
  mime: 'application/pdf',
  sizeBytes: createPdf().length,
  remoteKey: 'key-1',
});

async function openJob(attachment: Attachment[] = [], job: Partial<Job> = {}) {
  const app = await renderApp({
    records: { client: [buildClient()], job: [buildJob(job)], attachment },
  });
  app.adapters.mediaClient.remoteFiles.set('key-1', createPdf());
  app.adapters.filePicker.selection = { 'Manual.pdf': createPdf() };
  await pressElements('Counter sockets');
  return app;
}

describe('the camera', () => {
  it.each([
    ['Retake', 1],
    ['Next page', 2],
  ])('leaves, after %s and a second picture, %i scans in the job', async (label, expectedCount) => {
    await openJob();
    await pressElements('Scan a document', 'Shutter', label, 'Shutter', 'Done');
    expect(screen.getAllByLabelText(UNSAVED_THUMBNAIL)).toHaveLength(expectedCount);
  });

  it('closes only itself after a double tap on Done', async () => {
    await openJob();
    await pressElements('Take a photo', 'Shutter');
    await doublePressElement('Done');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText(UNSAVED_THUMBNAIL)).toBeOnTheScreen();
  });

  it('keeps only the rotated file of a rotated picture', async () => {
    const { adapters } = await openJob();
    await pressElements('Take a photo', 'Shutter', 'Rotate', 'Done', 'Save');
    expect(adapters.disk.files.size).toBe(1);
  });

  it('enables the torch only until the picture is taken', async () => {
    const { adapters } = await openJob();
    await pressElements('Scan a document', 'Turn the torch on');
    expect(adapters.camera.isTorchOn).toBe(true);
    await pressElements('Shutter');
    expect(adapters.camera.isTorchOn).toBe(false);
  });

  it('stays open on Back until the picture is stored', async () => {
    const { imageCodec } = (await openJob()).adapters;
    const decodeImage = imageCodec.decodeImage.bind(imageCodec);
    imageCodec.decodeImage = (uri) => delay(2000).then(() => decodeImage(uri));
    await pressElements('Take a photo', 'Shutter', 'Back');
    await advanceTime(2000);
    expect(screen.getByLabelText('The picture you took')).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    const { adapters } = await openJob();
    adapters.disk.isFull = true;
    await pressElements('Take a photo', 'Shutter');
    expect(screen.getByText(/Check the free storage space/)).toBeOnTheScreen();
  });

  it('shows an error when it cannot start', async () => {
    const { adapters } = await openJob();
    adapters.camera.isBroken = true;
    await pressElements('Take a photo');
    expect(screen.getByText('The camera could not start')).toBeOnTheScreen();
  });

  it('links to the system settings when permission is denied', async () => {
    const { adapters } = await openJob();
    Object.assign(adapters.camera, { isPermitted: false });
    const openSettings = jest.spyOn(adapters.camera, 'openSettings');
    await pressElements('Take a photo', 'Open settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('the editor', () => {
  it('picks files when camera permission is denied', async () => {
    const { adapters } = await openJob();
    adapters.camera.isPermitted = false;
    await pressElements('Scan a document', PICK_FILE);
    expect(screen.getByLabelText('Manual.pdf, Not saved yet')).toBeOnTheScreen();
  });

  it('is covered until the picker has delivered its files', async () => {
    const { filePicker } = (await openJob()).adapters;
    filePicker.pickImages = () => delay(5000).then(() => []);
    await pressElements('Choose from the library');
    expect(screen.getByText('Getting the files…')).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.queryByText('Getting the files…')).toBeNull();
  });

  it('is uncovered when the picker fails', async () => {
    const { filePicker } = (await openJob()).adapters;
    filePicker.pickImages = () => Promise.reject(new Error('The download failed'));
    await pressElements('Choose from the library');
    expect(screen.queryByText('Getting the files…')).toBeNull();
  });

  it('names a file above the size limit', async () => {
    const { adapters } = await openJob();
    adapters.filePicker.selection['Plan.pdf'] = createPdf(LIMITS.attachmentBytes + 1);
    await pressElements(PICK_FILE);
    expect(screen.getByText('“Plan.pdf” was not added. A file can be up to 20 MB.')).toBeVisible();
  });

  it('also shows a toast when only some files were added', async () => {
    const { adapters } = await openJob();
    adapters.filePicker.selection['Plan.pdf'] = new Uint8Array();
    await pressElements(PICK_FILE);
    expect(screen.getByText(/^1 file was not added/)).toBeOnTheScreen();
  });

  it('names the 31st file', async () => {
    const { adapters } = await openJob(
      Array.from({ length: 29 }, (_, index) => buildAttachment({ id: `attachment-${index}` })),
    );
    adapters.filePicker.selection['Plan.pdf'] = createPdf();
    await pressElements(PICK_FILE);
    expect(
      screen.getByText('“Plan.pdf” was not added. A job holds up to 30 attachments.'),
    ).toBeVisible();
  });

  it('deletes the files of discarded changes', async () => {
    const { adapters } = await openJob();
    await pressElements(PICK_FILE, 'Back', 'Discard');
    expect(adapters.disk.files.size).toBe(0);
  });

  it.each([
    ['its thumbnail', ['Counter sockets', 'Retry uploading Manual.pdf']],
    ['Cloud', ['Cloud', 'Retry']],
  ])('retries a failed upload from %s', async (_name, labels) => {
    const { mediaClient } = (await openJob()).adapters;
    mediaClient.remoteFiles.clear();
    mediaClient.behaviour = 'refuse';
    await pressElements(PICK_FILE, 'Save');
    await advanceTime(200_000);
    mediaClient.behaviour = 'succeed';
    await pressElements(...labels);
    expect(mediaClient.remoteFiles.size).toBe(1);
  });
});

describe('the thumbnail of an image', () => {
  const getImageProps = () => screen.UNSAFE_getByType(Image).props as ImageProps;
  beforeEach(async () => {
    await openJob();
    await pressElements('Take a photo', 'Shutter', 'Done');
  });

  it('is decoded at its own size', () => {
    expect(getImageProps().enforceEarlyResizing).toBe(true);
  });

  it('shows the file name if the image is unreadable', () => {
    act(() => getImageProps().onError?.({ error: 'Decoding failed' }));
    expect(screen.getByText(/^Photo .*\.jpg$/)).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it("downloads a PDF and opens it once in the phone's viewer", async () => {
    const { adapters } = await openJob([remotePdf]);
    await pressElements(REMOTE_THUMBNAIL);
    expect(adapters.documentViewer.openedFiles).toEqual([createPdf()]);
  });

  it('shows an error when the phone has no PDF viewer', async () => {
    const { adapters } = await openJob([remotePdf]);
    jest.spyOn(adapters.documentViewer, 'openPdf').mockRejectedValue(new Error('No activity'));
    await pressElements(REMOTE_THUMBNAIL);
    expect(screen.getByText(/has an app for reading PDFs/)).toBeOnTheScreen();
  });

  it('waits offline, and downloads when the network returns', async () => {
    const { adapters } = await openJob([remotePdf]);
    act(() => adapters.networkMonitor.emitValue(false));
    await pressElements(REMOTE_THUMBNAIL);
    expect(screen.getByText('Connect to download this file')).toBeOnTheScreen();
    act(() => adapters.networkMonitor.emitValue(true));
    await advanceTime();
    expect(screen.getByText('Open PDF')).toBeOnTheScreen();
  });

  it('says that a file was not uploaded yet, until it is', async () => {
    const { adapters } = await openJob([{ ...remotePdf, remoteKey: undefined }]);
    await pressElements(REMOTE_THUMBNAIL);
    expect(screen.getByText('Not uploaded yet')).toBeOnTheScreen();
    adapters.apiClient.remoteChanges.push({ entity: 'attachment', record: remotePdf });
    await pressElements('Try again');
    expect(screen.getByText('Open PDF')).toBeOnTheScreen();
  });

  it('aborts a download when it is closed', async () => {
    const { mediaClient } = (await openJob([remotePdf])).adapters;
    mediaClient.behaviour = 'hang';
    await pressElements(REMOTE_THUMBNAIL, 'Back');
    expect(mediaClient.requests[0].signal.aborted).toBe(true);
  });

  it('shows the adjacent attachment after a deletion', async () => {
    await openJob([remotePdf]);
    await pressElements(PICK_FILE, UNSAVED_THUMBNAIL, 'Delete', 'Delete');
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
    expect(screen.queryByText('Manual.pdf')).toBeNull();
  });

  it('deletes the last attachment when the job is saved', async () => {
    const app = await openJob([remotePdf]);
    await pressElements(REMOTE_THUMBNAIL, 'Delete', 'Delete', 'Save');
    expect(app.getAccount().database.getTables().attachment.get(remotePdf.id)?.deleted).toBe(true);
  });

  it('offers no deletion in an archived job', async () => {
    await openJob([remotePdf], { status: 'archived' });
    await pressElements(REMOTE_THUMBNAIL);
    expect(screen.getByText('Open PDF')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete')).toBeNull();
  });
});
