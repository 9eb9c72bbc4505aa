import { Buffer } from 'buffer';
import type { ChunkReader, ChunkWriter } from '../../adapters/attachments/fileStore';

/** Hermes computes the checksum of one chunk in about 25 ms. */
const CHUNK_BYTES = 256 * 1024;

export interface ZipFile {
  path: string;
  openReader: () => Promise<ChunkReader>;
}

interface ZipContents {
  /** Listed so that they exist even when empty. */
  directories: string[];
  files: ZipFile[];
}

/**
 * The part of a Node stream that jszip uses. jszip resumes it when its file is the next to write.
 */
class FileSource {
  readonly whenResumed: Promise<void>;
  resume = () => {};
  private readonly listenersByEvent = new Map<string, (chunk?: Uint8Array) => void>();

  constructor() {
    this.whenResumed = new Promise((resolve) => (this.resume = resolve));
  }

  pause(): void {}

  on(event: string, listener: (chunk?: Uint8Array) => void): this {
    this.listenersByEvent.set(event, listener);
    return this;
  }

  emit(event: 'data' | 'end', chunk?: Uint8Array): void {
    this.listenersByEvent.get(event)?.(chunk);
  }
}

async function createZip() {
  // jszip accepts streams only if a global Buffer exists when it loads.
  globalThis.Buffer ??= Buffer;
  const { default: JSZip } = await import('jszip');
  return new JSZip();
}

/** jszip stores a Date's UTC fields, and readers take them as local time. */
function getEntryDate(): Date {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
}

/** Closes the file whether or not `readContent` succeeds. */
async function readFile(file: ZipFile, readContent: (reader: ChunkReader) => Promise<void>) {
  const reader = await file.openReader();
  await readContent(reader).finally(() => reader.close());
}

/**
 * Streams an uncompressed ZIP file to `writer`, with one chunk in memory at a time. `onChunkProcessed`
 * receives the count of input bytes read so far; its rejection stops the write.
 *
 * Sequential readers, such as Android's ZipInputStream, refuse a stored entry whose checksum follows
 * its data, which rules out `streamFiles`. Without it, jszip retains a file's chunks until it has
 * the header. So each file is read twice: for the checksum, through one buffer that every retained
 * chunk shares, and then for the output.
 */
export async function writeZip(
  { directories, files }: ZipContents,
  writer: ChunkWriter,
  onChunkProcessed: (readByteCount: number) => Promise<void>,
): Promise<void> {
  const zip = await createZip();
  const date = getEntryDate();
  for (const directory of directories) zip.file(directory, null, { dir: true, date });
  const inputs = files.map((file) => {
    const source = new FileSource();
    zip.file(file.path, source as unknown as NodeJS.ReadableStream, { date });
    return { source, file };
  });

  const outputChunks: Uint8Array[] = [];
  const whenEnded = new Promise<void>((resolve, reject) => {
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
      .on('data', (chunk) => outputChunks.push(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  const sharedBytes = new Uint8Array(CHUNK_BYTES);
  let readByteCount = 0;

  async function emitFileChunks(reader: ChunkReader, source: FileSource) {
    for (;;) {
      const chunk = await reader.readChunk(CHUNK_BYTES);
      if (chunk.length === 0) return source.emit('end');
      sharedBytes.set(chunk);
      source.emit('data', sharedBytes.subarray(0, chunk.length));
      readByteCount += chunk.length;
      await onChunkProcessed(readByteCount);
    }
  }

  async function flushOutput(reader?: ChunkReader) {
    for (const chunk of outputChunks.splice(0)) {
      const isFileData = reader && chunk.buffer === sharedBytes.buffer;
      await writer.writeChunk(isFileData ? await reader.readChunk(chunk.length) : chunk);
      await onChunkProcessed(readByteCount);
    }
  }

  for (const { source, file } of inputs) {
    await Promise.race([source.whenResumed, whenEnded]);
    await readFile(file, (reader) => emitFileChunks(reader, source));
    await readFile(file, flushOutput);
  }
  await whenEnded;
  await flushOutput();
}
