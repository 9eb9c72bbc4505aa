import { randomBytes } from 'node:crypto';
import { createFakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import JSZip from 'jszip';
import { writeZip } from './zipWriter';

const LOCAL_HEADER_OFFSETS = { flags: 6, size: 22 };

async function zipFiles(contents: Uint8Array[]): Promise<Buffer> {
  const { disk, cacheFiles } = createFakeAdapters();
  const files = contents.map((bytes, index) => {
    const path = `${index}.jpg`;
    disk.files.set(cacheFiles.getUri(path), new Uint8Array(bytes));
    return { path, openReader: () => cacheFiles.openReader(path) };
  });
  const writer = await cacheFiles.openWriter('output.zip');
  await writeZip({ directories: [], files }, writer, jest.fn());
  await writer.close();
  return Buffer.from(await disk.readFile(cacheFiles.getUri('output.zip')));
}

describe('writeZip', () => {
  it('keeps the bytes of files of no, one and several chunks', async () => {
    const contents = [700_001, 0, 262_144, 5, 600_000].map((size) => randomBytes(size));

    const zip = await JSZip.loadAsync(await zipFiles(contents), { checkCRC32: true });

    for (const [index, bytes] of contents.entries())
      expect(bytes.equals(await zip.files[`${index}.jpg`].async('uint8array'))).toBe(true);
  });

  it('states the size of an entry before its data, for sequential readers', async () => {
    const bytes = await zipFiles([randomBytes(300_000)]);

    expect(bytes.readUInt16LE(LOCAL_HEADER_OFFSETS.flags)).toBe(0);
    expect(bytes.readUInt32LE(LOCAL_HEADER_OFFSETS.size)).toBe(300_000);
  });

  it('writes each chunk as it reads it, and so retains no file', async () => {
    let lastReadChunk = new Uint8Array();
    async function openReader() {
      const chunks = [1, 2, 3].map((byte) => Uint8Array.of(byte));
      const readChunk = async () => (lastReadChunk = chunks.shift() ?? new Uint8Array());
      return { readChunk, close: jest.fn() };
    }
    const directlyWrittenBytes: number[] = [];
    async function writeChunk(chunk: Uint8Array) {
      if (chunk === lastReadChunk) directlyWrittenBytes.push(...chunk);
    }
    const files = ['a', 'b'].map((path) => ({ path, openReader }));

    await writeZip({ directories: [], files }, { writeChunk, close: jest.fn() }, jest.fn());

    expect(directlyWrittenBytes).toEqual([1, 2, 3, 1, 2, 3]);
  });

  it('rejects and closes the input when a read fails', async () => {
    const reader = { readChunk: () => Promise.reject(new Error('I/O error')), close: jest.fn() };
    const files = [{ path: 'a', openReader: async () => reader }];
    const writer = { writeChunk: jest.fn(), close: jest.fn() };

    await expect(writeZip({ directories: [], files }, writer, jest.fn())).rejects.toThrow(
      'I/O error',
    );
    expect(reader.close).toHaveBeenCalled();
  });
});
