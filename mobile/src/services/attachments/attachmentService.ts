import { UserError } from '../../utils/UserError';
import type { AttachmentContent } from '../jobs/jobContent';
import type { AttachmentContext } from './attachmentContext';
import { AttachmentFiles, type FileOwner } from './AttachmentFiles';
import { ensureLocalFile, type DownloadOptions } from './ensureLocalFile';
import type { FileRejectedError } from './FileRejectedError';
import { importFiles, rotatePicture, type ImportOptions, type SourceFile } from './importFiles';
import { UploadQueue } from './UploadQueue';

export interface AttachmentService {
  /** Stores files for a job that is being edited. Resolves with the rejected ones. */
  importFiles(files: readonly SourceFile[], options: ImportOptions): Promise<FileRejectedError[]>;
  rotatePicture(picture: AttachmentContent): Promise<AttachmentContent>;
  /**
   * Keeps the files that no record or draft refers to until the returned function is called. An
   * open editor needs this, because its form is not stored at once.
   */
  suspendCleanup(): () => void;
  /** The file of `attachment` must be on this device. */
  getFileUri(attachment: FileOwner): string;
  /**
   * Resolves with the file's path in `documentFiles`, downloading it first if necessary. Rejects
   * with a `FileUnavailableError`, also after an abort.
   */
  ensureLocalFile(attachmentId: string, options?: DownloadOptions): Promise<string>;
  /** Shows a PDF that is on this device in the phone's viewer. */
  openPdf(attachment: AttachmentContent): Promise<void>;
  retryUpload(attachmentId: string): Promise<void>;
  /** Aborts all transfers, and resolves once nothing can write any more. */
  stopOperations(): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

/** Uploads begin when the next record sync ends. */
export function startAttachmentService({
  userId,
  ...options
}: Omit<AttachmentContext, 'files' | 'stopSignal'> & { userId: string }): AttachmentService {
  const stopController = new AbortController();
  const files = new AttachmentFiles(options.adapters, options.database, userId);
  const context = { ...options, files, stopSignal: stopController.signal };
  const uploadQueue = new UploadQueue(context);
  const activeOperations = new Set<Promise<unknown>>();

  function runOperation<Result>(startOperation: () => Promise<Result>): Promise<Result> {
    const resumeCleanup = files.suspendCleanup();
    const operation = startOperation().finally(() => {
      activeOperations.delete(operation);
      resumeCleanup();
    });
    activeOperations.add(operation);
    return operation;
  }

  async function openPdf(attachment: AttachmentContent): Promise<void> {
    // A full disk has no room for the copy, but the stored file still opens.
    const uri = await files.createNamedPdfCopy(attachment).catch(() => files.getUri(attachment));
    await options.adapters.documentViewer.openPdf(uri).catch((cause: unknown) => {
      throw new UserError('attachments.noPdfViewer', {}, { cause });
    });
  }

  return {
    openPdf,
    importFiles: (...args) => runOperation(() => importFiles(context, ...args)),
    rotatePicture: (picture) => runOperation(() => rotatePicture(context, picture)),
    ensureLocalFile: (...args) => runOperation(() => ensureLocalFile(context, ...args)),
    suspendCleanup: () => files.suspendCleanup(),
    getFileUri: (attachment) => files.getUri(attachment),
    retryUpload: (attachmentId) => uploadQueue.retryUpload(attachmentId),
    async stopOperations() {
      stopController.abort();
      await Promise.allSettled([files.stopCleanup(), uploadQueue.stop(), ...activeOperations]);
    },
    deleteAllFiles: () => files.deleteAllFiles(),
  };
}
