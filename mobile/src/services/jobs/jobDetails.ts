import type { Attachment } from '@mastrino/core';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { Transaction } from '../../repositories/Transaction';
import type { JobLines, LocalJob } from '../../stores/recordStore';
import { groupAttachmentsByJob } from '../../stores/selectors';
import { compareStrings } from '../../utils/collections';

/** A job with its lines and attachments in display order, without tombstones. */
export interface JobDetails extends LocalJob, JobLines {
  attachments: Attachment[];
}

function listInDisplayOrder<Child extends { id: string; deleted: boolean; sortIndex?: number }>(
  children: readonly Child[],
): Child[] {
  return children
    .filter((child) => !child.deleted)
    .sort(
      (left, right) =>
        (left.sortIndex ?? 0) - (right.sortIndex ?? 0) || compareStrings(left.id, right.id),
    );
}

/** Keeps the order of `jobIds`, and omits the jobs that are deleted or unknown. */
export async function loadJobDetails(
  transaction: Transaction,
  jobIds: readonly string[],
): Promise<JobDetails[]> {
  await transaction.loadJobLines(jobIds);
  const attachmentsByJobId = groupAttachmentsByJob(transaction.initialTables.attachment);
  return jobIds.flatMap((jobId) => {
    const job = transaction.getRow('job', jobId);
    if (!job || job.deleted) return [];
    const { labourEntries, materialLines } = transaction.getJobLines(jobId);
    return {
      ...job,
      labourEntries: listInDisplayOrder(labourEntries),
      materialLines: listInDisplayOrder(materialLines),
      attachments: listInDisplayOrder(attachmentsByJobId.get(jobId) ?? []),
    };
  });
}

/** `loadJobDetails` in a transaction of its own, so the jobs are one consistent snapshot. */
export function readJobDetails(
  database: LocalDatabase,
  jobIds: readonly string[],
): Promise<JobDetails[]> {
  return database.runTransaction((transaction) => loadJobDetails(transaction, jobIds));
}
