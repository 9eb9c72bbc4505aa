import type { Adapters } from '../../adapters';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { SyncScheduler } from '../sync/SyncScheduler';
import { FileUnavailableError } from './FileUnavailableError';

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface AttachmentService {
  /**
   * Resolves with the file's path in `documentFiles`, downloading it first if necessary. Rejects
   * with a `FileUnavailableError`, also after an abort.
   */
  ensureLocalFile(attachmentId: string, options?: DownloadOptions): Promise<string>;
  retryUpload(attachmentId: string): Promise<void>;
  stop(): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export function startAttachmentService(_options: {
  adapters: Adapters;
  database: LocalDatabase;
  sync: SyncScheduler;
  userId: string;
  getToken: () => string;
}): AttachmentService {
  return {
    ensureLocalFile: () => Promise.reject(new FileUnavailableError('notUploaded')),
    retryUpload: () => Promise.resolve(),
    stop: () => Promise.resolve(),
    deleteAllFiles: () => Promise.resolve(),
  };
}
