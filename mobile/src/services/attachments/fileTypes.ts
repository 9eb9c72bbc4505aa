import { LIMITS, sanitizeText } from '@mastrino/core';

export const FILE_TYPES = {
  pdf: { mime: 'application/pdf', extension: 'pdf' },
  png: { mime: 'image/png', extension: 'png' },
  jpeg: { mime: 'image/jpeg', extension: 'jpg' },
} as const;

type FileFormat = keyof typeof FILE_TYPES;

/** PDF readers accept the signature anywhere in this many leading bytes. */
export const HEADER_BYTE_COUNT = 1024;

export const END_MARKERS = { jpeg: '\xff\xd9', png: 'IEND' };
/** A checksum or an encoder's padding may follow the end marker, within this many bytes. */
const TRAILER_BYTE_COUNT = 1024;

const KNOWN_EXTENSION = /\.(pdf|png|jpe?g|jfif|hei[cf]|avif|webp|gif|bmp|tiff?|dng)$/i;

export function isPdf({ mime }: { mime: string }): boolean {
  return mime === FILE_TYPES.pdf.mime;
}

export function getExtension(mime: string): string {
  return (Object.values(FILE_TYPES).find((type) => type.mime === mime) ?? FILE_TYPES.jpeg)
    .extension;
}

/** A PNG stays a PNG, because Android's JPEG encoder turns a transparent background black. */
export function selectStoredFormat(header: Uint8Array): FileFormat {
  const text = String.fromCharCode(...header);
  if (text.startsWith('\x89PNG')) return 'png';
  return text.includes('%PDF-') ? 'pdf' : 'jpeg';
}

export function isCompleteImage(content: Uint8Array, format: keyof typeof END_MARKERS): boolean {
  const trailer = String.fromCharCode(...content.subarray(-TRAILER_BYTE_COUNT));
  return trailer.includes(END_MARKERS[format]);
}

/** `sourceName` with the extension of `format`, within the rules of an attachment's `fileName`. */
export function createFileName(sourceName: string, format: FileFormat): string {
  const suffix = `.${FILE_TYPES[format].extension}`;
  const stem = sourceName.replace(KNOWN_EXTENSION, '').slice(0, LIMITS.nameLength - suffix.length);
  return (sanitizeText(stem) || 'file') + suffix;
}
