import { readdir, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setUpDirectory, waitForPartialFiles, waitUntil } from '../testing/harness';
import { openDiskMediaStorage } from './diskMediaStorage';
import type { MediaStorage } from './mediaStorage';

const KEY = { userId: 'user-1', remoteKey: 'key-1' };

let directory: string;
let partialDirectory: string;
let storage: MediaStorage;

beforeEach(async () => {
  directory = await setUpDirectory();
  partialDirectory = join(directory, 'partial');
  storage = await openDiskMediaStorage(directory);
});

async function* generateFailingContent() {
  yield Buffer.from('first half');
  throw new Error('aborted');
}

it('writes chunks to disk as they arrive, without exposing them', async () => {
  const content = new PassThrough();
  const write = storage.writeFile(KEY, content);
  content.write('first half');
  await waitForPartialFiles(directory, 1);
  const partialPath = join(partialDirectory, ...(await readdir(partialDirectory)));
  await waitUntil(async () => (await stat(partialPath)).size > 0);

  expect(await storage.openFile(KEY)).toBeUndefined();
  content.end();
  await write;
});

it('leaves no file after a failed write', async () => {
  await expect(storage.writeFile(KEY, generateFailingContent())).rejects.toThrow('aborted');
  expect(await readdir(directory, { recursive: true })).toEqual(['partial']);
});

it('keeps the stored file after a failed write', async () => {
  await storage.writeFile(KEY, Readable.from('complete'));
  await expect(storage.writeFile(KEY, generateFailingContent())).rejects.toThrow('aborted');
  const file = await storage.openFile(KEY);
  expect(file && (await text(file.content))).toBe('complete');
});

it("makes a file readable only by the server's system user", async () => {
  await storage.writeFile(KEY, Readable.from('complete'));
  const { mode } = await stat(join(directory, KEY.userId, KEY.remoteKey));
  expect(mode & 0o777).toBe(0o600);
});

it('deletes only the partial files that are older than the cutoff', async () => {
  await writeFile(join(partialDirectory, 'active'), '');
  await writeFile(join(partialDirectory, 'abandoned'), '');
  await utimes(join(partialDirectory, 'abandoned'), 0, 0);
  await storage.deletePartialFiles(1000);
  expect(await readdir(partialDirectory)).toEqual(['active']);
});
