import { LIMITS } from '@mastrino/core';
import type { PickedFile } from '../../adapters/attachments/filePicker';
import type { FileStore } from '../../adapters/attachments/fileStore';
import type { EncodeOptions, ImageCodec } from '../../adapters/attachments/imageCodec';
import type { AttachmentContent } from '../jobs/jobContent';
import type { AttachmentContext } from './attachmentContext';
import { createFileName, FILE_TYPES, HEADER_BYTE_COUNT, selectStoredFormat } from './fileTypes';
import { calculateScanCrop, limitImageSize } from './imageGeometry';

export type RejectionReason = 'tooMany' | 'tooLarge' | 'empty' | 'unsupported' | 'storageFull';

export class FileRejectedError extends Error {
  override readonly name = 'FileRejectedError';

  constructor(
    readonly fileName: string,
    readonly reason: RejectionReason,
    options?: ErrorOptions,
  ) {
    super(`${fileName} was rejected: ${reason}`, options);
  }
}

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

async function readValidSize(cacheFiles: FileStore, path: string, name: string): Promise<number> {
  const sizeBytes = await cacheFiles.getSize(path);
  if (!sizeBytes) throw new FileRejectedError(name, 'empty');
  if (sizeBytes > LIMITS.attachmentBytes) throw new FileRejectedError(name, 'tooLarge');
  return sizeBytes;
}

async function readHeader(cacheFiles: FileStore, path: string): Promise<Uint8Array> {
  const reader = await cacheFiles.openReader(path);
  try {
    return await reader.readChunk(HEADER_BYTE_COUNT);
  } finally {
    await reader.close();
  }
}

/** Encoding the pixels again makes the image upright and drops its metadata, location included. */
async function reencodeImage(
  imageCodec: ImageCodec,
  { uri, name, kind }: SourceFile,
  options: Pick<EncodeOptions, 'format' | 'clockwiseDegrees'>,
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

function importFile(
  { adapters, files }: AttachmentContext,
  { uri, name, kind }: SourceFile,
  isJobFull: boolean,
): Promise<AttachmentContent> {
  const { cacheFiles, imageCodec, createId } = adapters;
  return files.withTemporaryPath(async (path) => {
    // Moving comes first, so that a rejected file is deleted too.
    await cacheFiles.moveFile(uri, path);
    if (isJobFull) throw new FileRejectedError(name, 'tooMany');
    let sizeBytes = await readValidSize(cacheFiles, path, name);

    const format = selectStoredFormat(await readHeader(cacheFiles, path));
    if (format !== 'pdf') {
      const source = { uri: cacheFiles.getUri(path), name, kind };
      const encodedUri = await reencodeImage(imageCodec, source, { format, clockwiseDegrees: 0 });
      await cacheFiles.moveFile(encodedUri, path);
      sizeBytes = await readValidSize(cacheFiles, path, name);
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

/** A copy of a camera picture, turned clockwise. It has a new id, since a stored file never changes. */
export function rotatePicture(
  { adapters, files }: AttachmentContext,
  picture: AttachmentContent,
): Promise<AttachmentContent> {
  const { cacheFiles, imageCodec, createId } = adapters;
  return files.withTemporaryPath(async (path) => {
    // A scan is already cropped, so it is treated as a photo.
    const source = { uri: files.getUri(picture), name: picture.fileName, kind: 'photo' } as const;
    const uri = await reencodeImage(imageCodec, source, { format: 'jpeg', clockwiseDegrees: 90 });
    await cacheFiles.moveFile(uri, path);
    const sizeBytes = await readValidSize(cacheFiles, path, picture.fileName);
    const rotatedPicture = { ...picture, id: createId(), sizeBytes };
    await files.storeFile(path, rotatedPicture);
    return rotatedPicture;
  });
}
