import type { RecordState } from '../../stores/recordStore';

/** As long as the server keeps them. Work added on another device can restore a deleted job. */
export const DELETED_JOB_RETENTION_MS = 30 * 24 * 60 * 60_000;

/** Whether a stored record or draft may still need the file of `attachmentId`. */
export function isFileNeeded(
  { tables, unreadableKeys }: RecordState,
  attachmentId: string,
  now: number,
): boolean {
  const isInDraft = [...tables.jobDraft.values()].some(({ values }) =>
    values.attachments.some(({ id }) => id === attachmentId),
  );
  if (isInDraft) return true;

  const attachment = tables.attachment.get(attachmentId);
  // An unreadable row may be the record or draft that owns the file.
  if (!attachment) return unreadableKeys.length > 0;
  if (attachment.deleted) return false;

  const job = tables.job.get(attachment.jobId);
  return !job?.deleted || now - job.updatedAt < DELETED_JOB_RETENTION_MS;
}
