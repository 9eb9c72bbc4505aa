import type { FileKey } from './mediaStorage';

export interface PurgeOptions {
  /** Files of tombstones that arrived up to this time have expired. */
  cutoff: number;
  now: number;
  deleteFile: (key: FileKey) => Promise<void>;
}

/**
 * A file expires with the tombstone of its attachment or of its job. A line or attachment that is
 * newer than a job's tombstone restores the job, so the job's files are then kept.
 */
export interface MediaRepository {
  /** The `sizeBytes` of the user's attachment record, if there is one. */
  findAttachmentSize(userId: string, attachmentId: string): Promise<number | undefined>;
  /** Sets the attachment's `remoteKey` and advances its cursor. False for an unknown user. */
  saveRemoteKey(key: FileKey, attachmentId: string, now: number): Promise<boolean>;
  hasRemoteKey(key: FileKey): Promise<boolean>;

  /** Includes every user with an expired file, and possibly others. */
  listPurgeCandidateUserIds(cutoff: number): Promise<string[]>;
  /**
   * Deletes each expired file, clears its `remoteKey` and advances that record's cursor. If
   * `deleteFile` rejects, the file's `remoteKey` stays, for the next purge to find.
   */
  purgeExpiredFiles(userId: string, options: PurgeOptions): Promise<void>;

  /** The deleted accounts whose files may still exist. */
  listDeletedUserIds(): Promise<string[]>;
  removeDeletedUserId(userId: string): Promise<void>;
}
