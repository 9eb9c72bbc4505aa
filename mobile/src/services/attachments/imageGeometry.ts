import type { CropRectangle, Size } from '../../adapters/attachments/imageCodec';

/** Gives an A4 page 219 dpi, at which small print is legible. */
const MAX_IMAGE_SIDE = 2560;

/** Width by height. It is that of a phone's sensor, so the viewfinder hides nothing of a photo. */
export const VIEWFINDER_ASPECT_RATIO = 3 / 4;

/** An A4 page in the centre of the viewfinder. */
const SCAN_FRAME = { aspectRatio: 210 / 297, heightFraction: 0.9 } as const;

export function limitImageSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** The part of a camera picture that was inside the scan frame, however the phone was held. */
export function calculateScanCrop(picture: Size): CropRectangle {
  const visibleLongSide = Math.min(
    Math.max(picture.width, picture.height),
    Math.min(picture.width, picture.height) / VIEWFINDER_ASPECT_RATIO,
  );
  const longSide = Math.round(visibleLongSide * SCAN_FRAME.heightFraction);
  const shortSide = Math.round(longSide * SCAN_FRAME.aspectRatio);
  const [width, height] =
    picture.width > picture.height ? [longSide, shortSide] : [shortSide, longSide];
  return {
    originX: Math.floor((picture.width - width) / 2),
    originY: Math.floor((picture.height - height) / 2),
    width,
    height,
  };
}
