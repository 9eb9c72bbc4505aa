import { InMemoryDisk } from '@mastrino/dev/adapters/attachments/InMemoryDisk';
import { InMemoryFileStore } from '@mastrino/dev/adapters/attachments/InMemoryFileStore';
import { Directory, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { createFileStore, type FileStore } from './fileStore';

// jest-expo gives expo-file-system an in-memory native module, which its legacy API lacks.
jest.mock('expo-file-system/legacy', () => ({ readDirectoryAsync: jest.fn() }));
jest.mocked(readDirectoryAsync).mockImplementation(async (uri) => new Directory(uri).info().files);

describe.each<[string, FileStore]>([
  ['the real file store', createFileStore(Paths.document)],
  ['the in-memory file store', new InMemoryFileStore(new InMemoryDisk(), 'file:///documents')],
])('%s', (_name, store) => {
  async function writeFile(path: string, ...chunks: number[][]) {
    const writer = await store.openWriter(path);
    for (const chunk of chunks) await writer.writeChunk(Uint8Array.from(chunk));
    await writer.close();
  }

  beforeEach(() => writeFile('root/a/file.pdf', [1, 2], [3]));
  afterEach(() => store.deletePath('root'));

  it('reads the written bytes in chunks, and then an empty chunk', async () => {
    const reader = await store.openReader('root/a/file.pdf');
    for (const expectedChunk of [[1, 2], [3], []]) {
      expect([...(await reader.readChunk(2))]).toEqual(expectedChunk);
    }
    await reader.close();
  });

  it('replaces a longer file', async () => {
    await writeFile('root/a/file.pdf', [9]);
    expect(await store.getSize('root/a/file.pdf')).toBe(1);
  });

  it.each([
    ['moveFile', undefined],
    ['copyFile', 3],
  ] as const)('%s creates the parent directories', async (method, expectedSourceSize) => {
    await store[method](store.getUri('root/a/file.pdf'), 'root/b/c/50% #1.pdf');
    expect(await store.getSize('root/b/c/50% #1.pdf')).toBe(3);
    expect(await store.getSize('root/a/file.pdf')).toBe(expectedSourceSize);
  });

  it('lists direct children only', async () => {
    await writeFile('root/b.jpg', [1]);
    expect((await store.listDirectory('root')).sort()).toEqual(['a', 'b.jpg']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await store.listDirectory('missing')).toEqual([]);
  });

  it.each(['root/a/file.pdf', 'root'])('deletes %s', async (path) => {
    await store.deletePath(path);
    expect(await store.getSize('root/a/file.pdf')).toBeUndefined();
  });

  it('rejects reading a missing file', async () => {
    await expect(store.openReader('root/missing.pdf')).rejects.toThrow();
  });
});
