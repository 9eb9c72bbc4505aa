import type {
  DecodedImage,
  ImageCodec,
  Size,
} from '@mastrino/mobile/src/adapters/attachments/imageCodec';
import type { InMemoryDisk } from './InMemoryFileStore';

/** A fake image is its size as JSON. */
export function createFakeImage(size: Size): Uint8Array {
  return new Uint8Array(Buffer.from(JSON.stringify(size)));
}

export function parseFakeImage(bytes: Uint8Array): Size {
  return JSON.parse(Buffer.from(bytes).toString()) as Size;
}

export class FakeImageCodec implements ImageCodec {
  /** Images that were decoded and not released. */
  retainedImageCount = 0;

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
          ),
        ),
    };
  }
}
