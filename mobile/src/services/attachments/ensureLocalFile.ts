import type { Attachment } from '@mastrino/core';
import { registerLocalFile } from '../../repositories/recordRepository';
import type { AttachmentContext } from './attachmentContext';
import { FileUnavailableError } from './FileUnavailableError';
import { diagnoseConnection, runTransfer } from './transfer';

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function downloadFile(
  context: AttachmentContext,
  attachment: Attachment & { remoteKey: string },
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { adapters, database, files } = context;
  const { id, remoteKey, sizeBytes } = attachment;
  return files.runWithTemporaryPath(async (cachePath) => {
    await runTransfer(context, { mediaId: remoteKey, sizeBytes, signal }, (request) =>
      adapters.mediaClient.downloadFile(request, cachePath, (byteCount) =>
        onProgress?.(Math.min(1, byteCount / sizeBytes)),
      ),
    );
    const byteCount = await adapters.cacheFiles.getSize(cachePath);
    if (byteCount !== sizeBytes)
      throw new Error(`Downloaded ${byteCount} bytes, but sizeBytes is ${sizeBytes}`);

    await files.storeFile(cachePath, attachment);
    await database.runTransaction((transaction) => registerLocalFile(transaction, id));
  });
}

export async function ensureLocalFile(
  context: AttachmentContext,
  attachmentId: string,
  options: DownloadOptions = {},
): Promise<string> {
  const { adapters, database, files, sync, stopSignal } = context;
  const attachment = database.getTables().attachment.get(attachmentId);
  if (!attachment) throw new FileUnavailableError('failed');

  const path = files.getPath(attachment);
  const isComplete = (await adapters.documentFiles.getSize(path)) === attachment.sizeBytes;
  if (isComplete && database.getTables().attachmentFile.has(attachmentId)) return path;

  const { remoteKey } = attachment;
  if (!sync.store.getState().isConnected) throw new FileUnavailableError('offline');
  if (!remoteKey) throw new FileUnavailableError('notUploaded');
  try {
    await downloadFile(context, { ...attachment, remoteKey }, options);
    return path;
  } catch (cause) {
    const isAborted = stopSignal.aborted || options.signal?.aborted;
    const problem = isAborted ? undefined : await diagnoseConnection(sync);
    throw new FileUnavailableError(problem ?? 'failed', { cause });
  }
}
