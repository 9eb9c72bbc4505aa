import { isDeviceCopyNewer, type Job, type RecordChange } from '@mastrino/core';
import {
  amendJob,
  getPendingOpId,
  getRecord,
  getRecordReference,
  isRecordReadable,
  putRecord,
} from '../../repositories/recordRepository';
import type { Transaction } from '../../repositories/Transaction';
import { groupAttachmentsByJob } from '../../stores/selectors';
import { groupByKey } from '../../utils/collections';
import { mergeJobStatus } from './mergeJobStatus';

function getAffectedJobId({ entity, record }: RecordChange): string | undefined {
  if (entity === 'job') return record.id;
  return 'jobId' in record ? record.jobId : undefined;
}

function applyChange(transaction: Transaction, change: RecordChange): void {
  const reference = getRecordReference(change);
  if (!isRecordReadable(transaction, reference)) return;

  const deviceCopy = getRecord(transaction, reference);
  if (!deviceCopy || !isDeviceCopyNewer(deviceCopy, change.record)) {
    putRecord(transaction, change);
    transaction.deleteRow('pendingOp', getPendingOpId(reference));
  } else if (change.entity === 'attachment') {
    // The server owns `remoteKey`, whichever copy is newer.
    const { id, remoteKey } = change.record;
    transaction.putRow('attachment', id, { ...change.record, ...deviceCopy, remoteKey });
  }

  const mergedJob =
    deviceCopy && change.entity === 'job' && mergeJobStatus(deviceCopy as Job, change.record);
  if (mergedJob) amendJob(transaction, mergedJob);
}

/** Restores a deleted job that has a line or attachment newer than its tombstone. */
function restoreJobWithNewerWork(
  transaction: Transaction,
  jobId: string,
  jobChanges: RecordChange[],
): void {
  const job = transaction.getRow('job', jobId);
  if (!job?.deleted || !transaction.hasJobLines(jobId)) return;

  const attachments = [
    ...(groupAttachmentsByJob(transaction.initialTables.attachment).get(jobId) ?? []),
    ...jobChanges.flatMap(({ entity, record }) => (entity === 'attachment' ? record : [])),
  ].flatMap(({ id }) => transaction.getRow('attachment', id) ?? []);
  const { labourEntries, materialLines } = transaction.getJobLines(jobId);
  const children = [...labourEntries, ...materialLines, ...attachments];
  if (children.some((child) => !child.deleted && child.updatedAt > job.updatedAt))
    amendJob(transaction, { ...job, deleted: false });
}

/** Merges one page of a pull. Applying the same page again changes nothing. */
export async function applyPulledChanges(
  transaction: Transaction,
  changes: RecordChange[],
): Promise<void> {
  const changesByJobId = groupByKey(changes, getAffectedJobId);
  await transaction.loadJobLines([...changesByJobId.keys()].filter((jobId) => jobId !== undefined));

  for (const [jobId, jobChanges] of changesByJobId) {
    for (const change of jobChanges) applyChange(transaction, change);
    if (jobId !== undefined) restoreJobWithNewerWork(transaction, jobId, jobChanges);
  }
}
