import type {
  DecodedImage,
  ImageCodec,
  Size,
} from '@mastrino/mobile/src/adapters/attachments/imageCodec';
import { END_MARKERS } from '@mastrino/mobile/src/services/attachments/fileTypes';
import type { InMemoryDisk } from './InMemoryDisk';

/** A fake image is its size as JSON, followed by the end marker of a JPEG. */
export function createFakeImage(size: Size): Uint8Array {
  return new Uint8Array(Buffer.from(JSON.stringify(size) + END_MARKERS.jpeg, 'latin1'));
}

export function parseFakeImage(bytes: Uint8Array): Size {
  return JSON.parse(Buffer.from(bytes.subarray(0, -END_MARKERS.jpeg.length)).toString()) as Size;
}

export class FakeImageCodec implements ImageCodec {
  /** Images that were decoded and not released. */
  retainedImageCount = 0;
  /** Truncates an encoded file without an error, as Android does on a full disk. */
  maxWrittenByteCount = Infinity;

  constructor(private readonly disk: InMemoryDisk) {}

  async decodeImage(uri: string): Promise<DecodedImage> {
    const size = parseFakeImage(await this.disk.readFile(uri));
    this.retainedImageCount += 1;
    return {
      ...size,
      release: () => void (this.retainedImageCount -= 1),
      encode: ({ size: { width, height }, clockwiseDegrees }) =>
        this.disk.writeTemporaryFile(
          createFakeImage(
            clockwiseDegrees % 180 === 0 ? { width, height } : { width: height, height: width },
          ).slice(0, this.maxWrittenByteCount),
        ),
    };
  }
}
