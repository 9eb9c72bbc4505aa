import type { Attachment, Entity } from '@mastrino/core';
import type { PendingOp, Tables } from '../../stores/recordStore';
import { memoizeByIdentity } from '../../utils/collections';

const MAX_UPLOAD_ATTEMPTS = 5;

/**
 * One change as a user counts it: a job with its lines is one, and so is an attachment with its
 * file.
 */
export interface PendingChange {
  id: string;
  entity: Exclude<Entity, 'labourEntry' | 'materialLine'>;
  recordId: string;
  rejectionMessage?: string;
  hasFailedUpload?: boolean;
}

/** The attachments whose file is on this device and not on the server, failed ones included. */
export function listAttachmentsToUpload(tables: Tables): Attachment[] {
  return [...tables.attachmentFile.keys()]
    .map((attachmentId) => tables.attachment.get(attachmentId))
    .filter((attachment) => attachment !== undefined)
    .filter(
      ({ deleted, remoteKey, jobId }) => !remoteKey && !deleted && !tables.job.get(jobId)?.deleted,
    );
}

export function hasFailedUpload(tables: Tables, attachmentId: string): boolean {
  const failedAttemptCount = tables.attachmentFile.get(attachmentId)?.failedAttemptCount ?? 0;
  return (
    failedAttemptCount >= MAX_UPLOAD_ATTEMPTS && !tables.attachment.get(attachmentId)?.remoteKey
  );
}

function createPendingChange({ entity, id, jobId = id }: PendingOp): PendingChange {
  const countedEntity = entity === 'labourEntry' || entity === 'materialLine' ? 'job' : entity;
  return { id: `${countedEntity}:${jobId}`, entity: countedEntity, recordId: jobId };
}

export const listPendingChanges = memoizeByIdentity((tables: Tables): readonly PendingChange[] => {
  const changesById = new Map<string, PendingChange>();
  const addChange = (change: PendingChange) =>
    changesById.set(change.id, { ...changesById.get(change.id), ...change });

  for (const op of tables.pendingOp.values()) {
    const { rejectionMessage } = op;
    addChange({ ...createPendingChange(op), ...(rejectionMessage && { rejectionMessage }) });
  }
  for (const { id } of listAttachmentsToUpload(tables)) {
    addChange({
      ...createPendingChange({ entity: 'attachment', id }),
      hasFailedUpload: hasFailedUpload(tables, id),
    });
  }
  return [...changesById.values()];
});

/** True if the change will not sync until the user does something. */
export function isChangeBlocked(change: PendingChange): boolean {
  return change.rejectionMessage !== undefined || change.hasFailedUpload === true;
}
