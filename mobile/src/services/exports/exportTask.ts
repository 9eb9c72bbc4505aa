import type { Attachment } from '@mastrino/core';
import { delay } from 'es-toolkit/promise';
import type { Adapters } from '../../adapters';
import type { AttachmentService } from '../attachments/attachmentService';
import type { UnavailableReason } from '../attachments/FileUnavailableError';
import type { DocumentLocale } from '../documents/documentLocale';
import type { JobDetails } from '../jobs/jobDetails';

export interface ExportProgress {
  stage: 'downloading' | 'writingDocuments' | 'packing';
  /** Of this stage, from 0 to 1. Unset when it cannot be measured. */
  fraction?: number;
}

export interface MissingAttachment {
  attachment: Attachment;
  job: JobDetails;
  clientName: string | undefined;
  reason: UnavailableReason;
}

/** What one export needs from its caller. */
export interface ExportTask {
  adapters: Pick<
    Adapters,
    'cacheFiles' | 'documentFiles' | 'pdfPrinter' | 'shareSheet' | 'createId'
  >;
  attachments: Pick<AttachmentService, 'ensureLocalFile'>;
  locale: DocumentLocale;
  signal: AbortSignal;
  /** Receives undefined while the export waits for the user. */
  onProgress: (progress: ExportProgress | undefined) => void;
  /** Resolves with true to continue without these attachments. */
  confirmMissingAttachments: (missingAttachments: MissingAttachment[]) => Promise<boolean>;
}

export class ExportCancelledError extends Error {
  override readonly name = 'ExportCancelledError';
}

/**
 * Yields to the event loop, so that the screen can handle Cancel. Throws if `signal` is aborted.
 */
export async function reportProgress(
  { onProgress, signal }: ExportTask,
  progress: ExportProgress | undefined,
): Promise<void> {
  if (!signal.aborted) onProgress(progress);
  await delay(0);
  if (signal.aborted) throw new ExportCancelledError();
}
