import type { Adapters } from '../../adapters';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { SyncScheduler } from '../sync/SyncScheduler';
import type { AttachmentFiles } from './AttachmentFiles';

export interface AttachmentContext {
  adapters: Adapters;
  database: LocalDatabase;
  sync: SyncScheduler;
  files: AttachmentFiles;
  getToken: () => string;
  /** Aborted when the account closes. */
  stopSignal: AbortSignal;
}
