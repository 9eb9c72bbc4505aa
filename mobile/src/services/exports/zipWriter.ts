import { Buffer } from 'buffer';
import type { ChunkReader, ChunkWriter } from '../../adapters/attachments/fileStore';

/** Hermes computes the checksum of one chunk in about 25 ms. */
const CHUNK_BYTES = 256 * 1024;

export interface ZipContents {
  /** Listed so that they exist even when empty. */
  directories: string[];
  files: { path: string; openReader: () => Promise<ChunkReader> }[];
}

/** The part of a Node stream that jszip uses. jszip resumes it when its file is the next to write. */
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

/**
 * Streams an uncompressed ZIP file to `writer`, with one input file in memory at a time. `afterChunk`
 * receives the count of input bytes read so far; its rejection stops the write.
 */
export async function writeZip(
  { directories, files }: ZipContents,
  writer: ChunkWriter,
  afterChunk: (readByteCount: number) => Promise<void>,
): Promise<void> {
  const zip = await createZip();
  const date = getEntryDate();
  for (const directory of directories) zip.file(directory, null, { dir: true, date });
  const inputs = files.map(({ path, openReader }) => {
    const source = new FileSource();
    zip.file(path, source as unknown as NodeJS.ReadableStream, { date });
    return { source, openReader };
  });

  const outputChunks: Uint8Array[] = [];
  const whenEnded = new Promise<void>((resolve, reject) => {
    // Without `streamFiles`, jszip holds each file until it can put the checksum in its header.
    // Sequential readers, such as Android's ZipInputStream, refuse a stored entry that lacks it.
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
      .on('data', (chunk) => outputChunks.push(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  // Every file is held in the same buffers, so that no written file waits for the garbage collector.
  const buffers: Uint8Array[] = [];
  let readByteCount = 0;

  async function feedFile(reader: ChunkReader, source: FileSource) {
    for (let chunkIndex = 0; ; chunkIndex++) {
      const chunk = await reader.readChunk(CHUNK_BYTES);
      if (chunk.length === 0) return source.emit('end');
      const buffer = (buffers[chunkIndex] ??= new Uint8Array(CHUNK_BYTES));
      buffer.set(chunk);
      source.emit('data', buffer.subarray(0, chunk.length));
      readByteCount += chunk.length;
      await afterChunk(readByteCount);
    }
  }

  async function flushOutput() {
    for (const chunk of outputChunks.splice(0)) {
      await writer.writeChunk(chunk);
      await afterChunk(readByteCount);
    }
  }

  for (const { source, openReader } of inputs) {
    await Promise.race([source.whenResumed, whenEnded]);
    const reader = await openReader();
    await feedFile(reader, source).finally(() => reader.close());
    await flushOutput();
  }
  await whenEnded;
  await flushOutput();
}
