import { LIMITS } from '@mastrino/core';
import type { PickedFile } from '../../adapters/attachments/filePicker';
import type { FileStore } from '../../adapters/attachments/fileStore';
import type { EncodeOptions, ImageCodec } from '../../adapters/attachments/imageCodec';
import type { AttachmentContent } from '../jobs/jobContent';
import type { AttachmentContext } from './attachmentContext';
import { FileRejectedError } from './FileRejectedError';
import {
  createFileName,
  FILE_TYPES,
  HEADER_BYTE_COUNT,
  isCompleteImage,
  selectStoredFormat,
} from './fileTypes';
import { calculateScanCrop, limitImageSize } from './imageGeometry';

/** A temporary file, which the import deletes. One of kind `scan` is cropped to the scan frame. */
export interface SourceFile extends PickedFile {
  kind: AttachmentContent['kind'];
}

export interface ImportOptions {
  /** How many more attachments the job can take. */
  maxCount: number;
  onImport: (attachment: AttachmentContent) => void;
  /** Receives the index of each file before it is processed. */
  onProgress?: (index: number) => void;
}

type ReencodeOptions = Pick<EncodeOptions, 'format' | 'clockwiseDegrees'>;

async function readSizeWithinLimit(cacheFiles: FileStore, path: string, name: string) {
  const sizeBytes = (await cacheFiles.getSize(path)) ?? 0;
  if (sizeBytes > LIMITS.attachmentBytes) throw new FileRejectedError(name, 'tooLarge');
  return sizeBytes;
}

async function readLeadingBytes(cacheFiles: FileStore, path: string, byteCount: number) {
  const reader = await cacheFiles.openReader(path);
  try {
    return await reader.readChunk(byteCount);
  } finally {
    await reader.close();
  }
}

/** Encoding the pixels again makes the image upright and drops its metadata, location included. */
async function reencodeImage(
  imageCodec: ImageCodec,
  { uri, name, kind }: SourceFile,
  options: ReencodeOptions,
): Promise<string> {
  const image = await imageCodec.decodeImage(uri).catch((cause: unknown) => {
    throw new FileRejectedError(name, 'unsupported', { cause });
  });
  const { width, height } = image;
  const crop =
    kind === 'scan' ? calculateScanCrop(image) : { originX: 0, originY: 0, width, height };
  return image
    .encode({ crop, size: limitImageSize(crop), ...options })
    .finally(() => image.release());
}

/** Writes the image to `path` in `cacheFiles`, and resolves with its size in bytes. */
async function writeImage(
  { cacheFiles, imageCodec }: AttachmentContext['adapters'],
  source: SourceFile,
  { path, ...options }: ReencodeOptions & { path: string },
): Promise<number> {
  await cacheFiles.moveFile(await reencodeImage(imageCodec, source, options), path);
  const sizeBytes = await readSizeWithinLimit(cacheFiles, path, source.name);
  // When the disk fills up, Android's encoder leaves a truncated file and reports no error.
  if (!isCompleteImage(await readLeadingBytes(cacheFiles, path, sizeBytes), options.format))
    throw new Error(`The ${options.format} file is truncated at ${sizeBytes} bytes`);
  return sizeBytes;
}

function importFile(
  { adapters, files }: AttachmentContext,
  { uri, name, kind }: SourceFile,
  isJobFull: boolean,
): Promise<AttachmentContent> {
  const { cacheFiles, createId } = adapters;
  return files.runWithTemporaryPath(async (path) => {
    // Moving comes first, so that a rejected file is deleted too.
    await cacheFiles.moveFile(uri, path);
    if (isJobFull) throw new FileRejectedError(name, 'tooMany');
    let sizeBytes = await readSizeWithinLimit(cacheFiles, path, name);
    if (sizeBytes === 0) throw new FileRejectedError(name, 'empty');

    const format = selectStoredFormat(await readLeadingBytes(cacheFiles, path, HEADER_BYTE_COUNT));
    if (format !== 'pdf') {
      const source = { uri: cacheFiles.getUri(path), name, kind };
      sizeBytes = await writeImage(adapters, source, { path, format, clockwiseDegrees: 0 });
    }

    const { mime } = FILE_TYPES[format];
    const fileName = createFileName(name, format);
    const attachment = { id: createId(), kind, fileName, mime, sizeBytes };
    await files.storeFile(path, attachment);
    return attachment;
  });
}

/** Stores each acceptable file in turn, and resolves with the rejections of the others. */
export async function importFiles(
  context: AttachmentContext,
  sourceFiles: readonly SourceFile[],
  { maxCount, onImport, onProgress }: ImportOptions,
): Promise<FileRejectedError[]> {
  const rejections: FileRejectedError[] = [];
  for (const [index, file] of sourceFiles.entries()) {
    onProgress?.(index);
    const importedCount = index - rejections.length;
    await importFile(context, file, importedCount >= maxCount).then(onImport, (cause: unknown) =>
      rejections.push(
        cause instanceof FileRejectedError
          ? cause
          : new FileRejectedError(file.name, 'storageFull', { cause }),
      ),
    );
  }
  return rejections;
}

/**
 * A copy of a camera picture, turned clockwise. It has a new id, since a stored file never changes.
 */
export function rotatePicture(
  { adapters, files }: AttachmentContext,
  picture: AttachmentContent,
): Promise<AttachmentContent> {
  return files.runWithTemporaryPath(async (path) => {
    // A scan is already cropped, so it is treated as a photo.
    const source = { uri: files.getUri(picture), name: picture.fileName, kind: 'photo' } as const;
    const options = { path, format: 'jpeg', clockwiseDegrees: 90 } as const;
    const sizeBytes = await writeImage(adapters, source, options);
    const rotatedPicture = { ...picture, id: adapters.createId(), sizeBytes };
    await files.storeFile(path, rotatedPicture);
    return rotatedPicture;
  });
}
