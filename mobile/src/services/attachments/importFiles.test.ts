import { LIMITS } from '@mastrino/core';
import { createFakeImage, parseFakeImage } from '@mastrino/dev/adapters/attachments/FakeImageCodec';
import type { AttachmentContent } from '../jobs/jobContent';
import { createPdf, openTestAccount, type TestAccount } from './testing/testAccount';

const PICTURE = createFakeImage({ width: 3000, height: 4000 });

let account: TestAccount;
beforeEach(async () => {
  account = await openTestAccount();
  account.attachments.suspendCleanup();
});

function readFile(attachment: AttachmentContent) {
  return account.adapters.disk.readFile(account.attachments.getFileUri(attachment));
}

it('stores a PDF unchanged', async () => {
  const { imported } = await account.importFiles({ 'Quote.pdf': createPdf() });
  expect(await readFile(imported[0])).toEqual(createPdf());
});

it('describes the JPEG that an image became, not its source', async () => {
  const source = createFakeImage({ width: 12_000, height: 12_000 });
  const [attachment] = (await account.importFiles({ 'IMG_1.HEIC': source })).imported;
  const sizeBytes = (await readFile(attachment)).length;
  expect(attachment).toMatchObject({ fileName: 'IMG_1.jpg', mime: 'image/jpeg', sizeBytes });
});

it.each([
  ['photo', { width: 1920, height: 2560 }],
  ['scan', { width: 1810, height: 2560 }],
] as const)('stores a %s at %j', async (kind, expectedSize) => {
  const { imported } = await account.importFiles({ picture: PICTURE }, { kind });
  expect(parseFakeImage(await readFile(imported[0]))).toEqual(expectedSize);
});

it('rotates a scan without cropping it again', async () => {
  const { imported } = await account.importFiles({ picture: PICTURE }, { kind: 'scan' });
  const rotatedScan = await account.attachments.rotatePicture(imported[0]);
  expect(parseFakeImage(await readFile(rotatedScan))).toEqual({ width: 2560, height: 1810 });
});

it('releases the pixels of each image', async () => {
  await account.importFiles({ 'a.jpg': PICTURE, 'b.jpg': PICTURE });
  expect(account.adapters.imageCodec.retainedImageCount).toBe(0);
});

it('accepts a file of exactly 20 MB', async () => {
  const { imported } = await account.importFiles({ 'a.pdf': createPdf(LIMITS.attachmentBytes) });
  expect(imported).toMatchObject([{ sizeBytes: LIMITS.attachmentBytes }]);
});

describe.each([
  { reason: 'tooLarge', content: createPdf(LIMITS.attachmentBytes + 1) },
  { reason: 'empty', content: new Uint8Array() },
  { reason: 'unsupported', content: Uint8Array.of(0x50, 0x4b, 3, 4) },
])('a file that is $reason', ({ reason, content }) => {
  it('is rejected by name while the other files are kept', async () => {
    expect(
      await account.importFiles({ 'a.pdf': createPdf(), 'b.pdf': content, 'c.jpg': PICTURE }),
    ).toMatchObject({
      imported: [{ fileName: 'a.pdf' }, { fileName: 'c.jpg' }],
      rejections: [{ fileName: 'b.pdf', reason }],
    });
  });

  it('leaves no temporary file', async () => {
    await account.importFiles({ 'b.pdf': content });
    expect(await account.countFiles()).toBe(0);
  });
});

it('rejects the files beyond maxCount, not counting those that were rejected', async () => {
  const selection = { 'a.pdf': new Uint8Array(), 'b.pdf': createPdf(), 'c.pdf': createPdf() };
  expect(await account.importFiles(selection, { maxCount: 1 })).toMatchObject({
    imported: [{ fileName: 'b.pdf' }],
    rejections: [{ reason: 'empty' }, { fileName: 'c.pdf', reason: 'tooMany' }],
  });
});

it('keeps the earlier files when the disk fills up', async () => {
  const { disk, imageCodec } = account.adapters;
  const decodeImage = imageCodec.decodeImage.bind(imageCodec);
  imageCodec.decodeImage = (uri) => decodeImage(uri).finally(() => (disk.isFull = true));
  const result = await account.importFiles({ 'a.pdf': createPdf(), 'b.jpg': PICTURE });
  expect(result.rejections).toMatchObject([{ fileName: 'b.jpg', reason: 'storageFull' }]);
  expect(await readFile(result.imported[0])).toEqual(createPdf());
});

describe('when a full disk truncates the encoded image', () => {
  it.each([0, 10])('rejects an image of which %i bytes were written', async (byteCount) => {
    account.adapters.imageCodec.maxWrittenByteCount = byteCount;
    const { rejections } = await account.importFiles({ 'a.jpg': PICTURE });
    expect(rejections).toMatchObject([{ reason: 'storageFull' }]);
  });

  it('rejects a rotation', async () => {
    const { imported } = await account.importFiles({ 'a.jpg': PICTURE });
    account.adapters.imageCodec.maxWrittenByteCount = 10;
    await expect(account.attachments.rotatePicture(imported[0])).rejects.toThrow('truncated');
  });
});
