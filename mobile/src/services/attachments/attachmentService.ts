import type { Adapters } from '../../adapters';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { SyncScheduler } from '../sync/SyncScheduler';

export interface AttachmentService {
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
    retryUpload: () => Promise.resolve(),
    stop: () => Promise.resolve(),
    deleteAllFiles: () => Promise.resolve(),
  };
}
