import { idSchema, LIMITS } from '@mastrino/core';
import type { Dependencies } from '../dependencies';
import { ApiError, createSessionExpiredError } from '../http/ApiError';
import { computeSha256 } from '../sha256';
import type { FileKey, StoredFile } from './mediaStorage';

const REMOTE_KEY_LENGTH = 20;

interface Upload {
  attachmentId: string;
  /** Undefined for a chunked body. */
  contentLength?: number;
  content: AsyncIterable<Uint8Array>;
}

/** Not random, so that repeated and concurrent uploads write the same file. */
export function deriveFileKey(userId: string, attachmentId: string): FileKey {
  const hash = computeSha256(`${userId}/${attachmentId}`);
  return { userId, remoteKey: hash.slice(0, REMOTE_KEY_LENGTH) };
}

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > LIMITS.attachmentBytes) {
    throw new ApiError('payloadTooLarge', `The file exceeds ${LIMITS.attachmentBytes} bytes`);
  }
}

async function* verifySize(content: AsyncIterable<Uint8Array>, expectedBytes: number) {
  let byteCount = 0;
  for await (const chunk of content) {
    byteCount += chunk.length;
    assertWithinSizeLimit(byteCount);
    yield chunk;
  }
  if (byteCount !== expectedBytes) {
    const message = `Received ${byteCount} bytes, but the attachment's sizeBytes is ${expectedBytes}`;
    throw new ApiError('fileSizeMismatch', message);
  }
}

export function createMediaService({
  repositories,
  mediaStorage,
  getNow,
}: Pick<Dependencies, 'repositories' | 'mediaStorage' | 'getNow'>) {
  const { media } = repositories;

  return {
    /** Resolves to the file's `remoteKey`. */
    async storeUpload(userId: string, upload: Upload): Promise<string> {
      const { attachmentId, contentLength, content } = upload;
      assertWithinSizeLimit(contentLength ?? 0);
      const sizeBytes =
        idSchema.safeParse(attachmentId).success &&
        (await media.findAttachmentSize(userId, attachmentId));
      if (!sizeBytes) throw new ApiError('notFound', 'No attachment record has this attachmentId');

      const key = deriveFileKey(userId, attachmentId);
      await mediaStorage.writeFile(key, verifySize(content, sizeBytes));
      if (!(await media.saveRemoteKey(key, attachmentId, getNow()))) {
        // The account was deleted during the upload.
        await mediaStorage.deleteFile(key);
        throw createSessionExpiredError();
      }
      return key.remoteKey;
    },

    async openDownload(key: FileKey): Promise<StoredFile> {
      const file =
        idSchema.safeParse(key.remoteKey).success &&
        (await media.hasRemoteKey(key)) &&
        (await mediaStorage.openFile(key));
      if (!file) throw new ApiError('notFound', 'No file has this remoteKey');
      return file;
    },
  };
}
