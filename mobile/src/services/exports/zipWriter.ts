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
 * Streams an uncompressed ZIP file to `writer`, with one input file open at a time. `afterChunk`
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
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true })
      .on('data', (chunk) => outputChunks.push(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  async function flushOutput() {
    for (const chunk of outputChunks.splice(0)) await writer.writeChunk(chunk);
  }

  let readByteCount = 0;
  for (const { source, openReader } of inputs) {
    await Promise.race([source.whenResumed, whenEnded]);
    const reader = await openReader();
    try {
      let chunk: Uint8Array;
      while ((chunk = await reader.readChunk(CHUNK_BYTES)).length > 0) {
        source.emit('data', chunk);
        await flushOutput();
        readByteCount += chunk.length;
        await afterChunk(readByteCount);
      }
    } finally {
      await reader.close();
    }
    source.emit('end');
  }
  await whenEnded;
  await flushOutput();
}
