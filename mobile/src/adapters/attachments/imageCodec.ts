import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

export interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** The steps apply in the order of the fields. */
export interface EncodeOptions {
  crop: CropRectangle;
  size: Size;
  clockwiseDegrees: number;
  format: 'jpeg' | 'png';
}

/** The upright pixels of an image file, without its metadata. */
export interface DecodedImage extends Size {
  /** Resolves with the URI of a temporary file. */
  encode(options: EncodeOptions): Promise<string>;
  /** Frees the pixels, which take about 50 MB for a camera picture. */
  release(): void;
}

export interface ImageCodec {
  /** Rejects if the phone cannot read the file as an image. */
  decodeImage(uri: string): Promise<DecodedImage>;
}

function renderImage(context: ImageManipulatorContext) {
  return context.renderAsync().finally(() => context.release());
}

export const systemImageCodec: ImageCodec = {
  async decodeImage(uri) {
    const image = await renderImage(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      release: () => image.release(),
      async encode({ crop, size, clockwiseDegrees, format }) {
        const context = ImageManipulator.manipulate(image).crop(crop).resize(size);
        const result = await renderImage(context.rotate(clockwiseDegrees));
        const file = await result
          .saveAsync({
            format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
            compress: JPEG_QUALITY,
          })
          .finally(() => result.release());
        return file.uri;
      },
    };
  },
};
