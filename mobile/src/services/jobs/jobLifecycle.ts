import { getNextUpdatedAt, type Job, type JobStatus } from '@mastrino/core';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import { amendJob, editRecord } from '../../repositories/recordRepository';
import type { Transaction } from '../../repositories/Transaction';
import { listActiveRecords } from '../../stores/selectors';
import { UserError } from '../../utils/UserError';
import { loadJobDetails } from './jobDetails';

export function assertJobIsEditable(job: Job | undefined): void {
  if (job?.status === 'archived') throw new UserError('jobEditor.archivedNotice');
}

/**
 * Skips deleted and unknown jobs. One that already has `status` is written too, because another
 * device may hold an earlier change of status.
 */
export async function setJobStatuses(
  transaction: Transaction,
  jobIds: readonly string[],
  status: JobStatus,
): Promise<void> {
  await transaction.loadJobLines(jobIds);
  for (const jobId of jobIds) {
    const job = transaction.getRow('job', jobId);
    if (!job || job.deleted) continue;
    const statusUpdatedAt = getNextUpdatedAt(transaction.now, job.statusUpdatedAt);
    amendJob(transaction, { ...job, status, statusUpdatedAt });
  }
}

export function completeJob(database: LocalDatabase, jobId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    assertJobIsEditable(transaction.getRow('job', jobId));
    await setJobStatuses(transaction, [jobId], 'completed');
  });
}

/**
 * Reopening an archived job also reopens the summaries that hold it; their other jobs stay
 * archived.
 */
export async function reopenJobs(
  transaction: Transaction,
  jobIds: readonly string[],
): Promise<void> {
  const archivedJobIds = new Set(
    jobIds.filter((jobId) => transaction.getRow('job', jobId)?.status === 'archived'),
  );
  await setJobStatuses(transaction, jobIds, 'open');
  for (const summary of listActiveRecords(transaction.initialTables.summary)) {
    if (
      summary.status === 'archived' &&
      summary.jobIds.some((jobId) => archivedJobIds.has(jobId))
    ) {
      editRecord(transaction, 'summary', { ...summary, status: 'open' });
    }
  }
}

export function reopenJob(database: LocalDatabase, jobId: string): Promise<void> {
  return database.runTransaction((transaction) => reopenJobs(transaction, [jobId]));
}

/**
 * Tombstones the job alone, which hides its lines and attachments. The tombstone is newer than all
 * of them, so only work that another device adds later restores the job.
 */
export function deleteJob(database: LocalDatabase, jobId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    transaction.deleteRow('jobDraft', jobId);
    const [details] = await loadJobDetails(transaction, [jobId]);
    if (!details) return;
    const { labourEntries, materialLines, attachments, ...job } = details;
    assertJobIsEditable(job);

    const records = [job, ...labourEntries, ...materialLines, ...attachments];
    const updatedAt = Math.max(...records.map((record) => record.updatedAt));
    editRecord(transaction, 'job', { ...job, updatedAt, deleted: true });
  });
}
