import type { Tables } from '../../stores/recordStore';
import { hasFailedUpload } from '../sync/pendingChanges';

/** The file is on this device in every status but `remote`. */
type FileStatus = 'unsaved' | 'uploadPending' | 'uploadFailed' | 'uploaded' | 'remote';

export function getFileStatus(tables: Tables, attachmentId: string): FileStatus {
  const attachment = tables.attachment.get(attachmentId);
  if (!attachment) return 'unsaved';
  if (!tables.attachmentFile.has(attachmentId)) return 'remote';
  if (attachment.remoteKey) return 'uploaded';
  return hasFailedUpload(tables, attachmentId) ? 'uploadFailed' : 'uploadPending';
}
