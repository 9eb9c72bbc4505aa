import {
  calculateJobTotals,
  getNextUpdatedAt,
  type Entity,
  type Job,
  type RecordByEntity,
  type RecordChange,
} from '@mastrino/core';
import { union } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { RecordReference } from '../stores/recordStore';
import { upsertById } from '../utils/collections';
import type { Transaction } from './Transaction';

export function getRecordReference({ entity, record }: RecordChange): RecordReference {
  const isLine = entity === 'labourEntry' || entity === 'materialLine';
  return isLine ? { entity, id: record.id, jobId: record.jobId } : { entity, id: record.id };
}

/** The job whose lines must be loaded before the record is written. */
export function getOwningJobId({ entity, id, jobId }: RecordReference): string | undefined {
  return entity === 'job' ? id : jobId;
}

export function loadOwningJobLines(
  transaction: Transaction,
  references: readonly RecordReference[],
): Promise<void> {
  return transaction.loadJobLines(
    references.flatMap((reference) => getOwningJobId(reference) ?? []),
  );
}

/** False for a job, and its lines, when the stored lines could not be parsed. */
export function isRecordReadable(transaction: Transaction, reference: RecordReference): boolean {
  const jobId = getOwningJobId(reference);
  return jobId === undefined || transaction.hasJobLines(jobId);
}

export function getPendingOpId({ entity, id }: RecordReference): string {
  return `${entity}:${id}`;
}

export function getRecord(
  transaction: Transaction,
  { entity, id, jobId = '' }: RecordReference,
): RecordByEntity[Entity] | undefined {
  switch (entity) {
    case 'labourEntry':
      return transaction.getJobLines(jobId).labourEntries.find((entry) => entry.id === id);
    case 'materialLine':
      return transaction.getJobLines(jobId).materialLines.find((line) => line.id === id);
    default:
      return transaction.getRow(entity, id);
  }
}

/** Stores a record as it is, without queueing it. */
export function putRecord(transaction: Transaction, { entity, record }: RecordChange): void {
  switch (entity) {
    case 'labourEntry': {
      const lines = transaction.getJobLines(record.jobId);
      const labourEntries = upsertById(lines.labourEntries, record);
      return transaction.putJobLines(record.jobId, { ...lines, labourEntries });
    }
    case 'materialLine': {
      const lines = transaction.getJobLines(record.jobId);
      const materialLines = upsertById(lines.materialLines, record);
      return transaction.putJobLines(record.jobId, { ...lines, materialLines });
    }
    case 'job':
      // `refreshJobTotals` sets `labourMinutes` before the transaction commits.
      return transaction.putRow('job', record.id, { ...record, labourMinutes: 0 });
    default:
      return transaction.putRow(entity, record.id, record);
  }
}

/** Adds the record to the sync queue, in the same atomic batch as the record itself. */
export function enqueueRecord(transaction: Transaction, change: RecordChange): void {
  const reference = getRecordReference(change);
  transaction.putRow(
    'pendingOp',
    getPendingOpId(reference),
    reference,
    reference.jobId ?? reference.id,
  );
  transaction.hasEdits = true;
}

/**
 * Stores a user's edit and queues it. `record.updatedAt` is that of the version that was edited,
 * and is absent for a new record.
 */
export function editRecord<E extends Entity>(
  transaction: Transaction,
  entity: E,
  record: Omit<RecordByEntity[E], 'updatedAt'> & { updatedAt?: number },
): void {
  const updatedAt = getNextUpdatedAt(transaction.now, record.updatedAt);
  const change = { entity, record: { ...record, updatedAt } as RecordByEntity[E] } as RecordChange;
  putRecord(transaction, change);
  enqueueRecord(transaction, change);
}

/**
 * Stores and queues a change that involves none of the job's typed fields. Adding 1 to `updatedAt`
 * supersedes this version of the job, but no edit that another device has made on it.
 */
export function amendJob(transaction: Transaction, job: Job): void {
  const change: RecordChange = { entity: 'job', record: { ...job, updatedAt: job.updatedAt + 1 } };
  putRecord(transaction, change);
  enqueueRecord(transaction, change);
}

/** Tombstones a record. Does nothing if it doesn't exist or is already deleted. */
export function tombstoneRecord(
  transaction: Transaction,
  entity: 'client' | 'priceListItem' | 'summary',
  id: string,
): void {
  const record = transaction.getRow(entity, id);
  if (record && !record.deleted) editRecord(transaction, entity, { ...record, deleted: true });
}

/** Records that the file of `attachmentId` is on this device. */
export function registerLocalFile(transaction: Transaction, attachmentId: string): void {
  transaction.putRow('attachmentFile', attachmentId, { failedAttemptCount: 0 });
}

/** Recomputes the cached totals of every job that the transaction changed. Queues nothing. */
export function refreshJobTotals(transaction: Transaction): void {
  const jobIds = union(transaction.listWrittenIds('job'), transaction.listWrittenIds('jobLines'));
  for (const jobId of jobIds) {
    const job = transaction.getRow('job', jobId);
    if (!job) continue; // A pull can deliver lines before their job.

    const lines = transaction.getJobLines(jobId);
    const labourEntries = lines.labourEntries.filter((entry) => !entry.deleted);
    const materialLines = lines.materialLines.filter((line) => !line.deleted);
    const { labour, materials, discount, total } = calculateJobTotals({
      ...job,
      labourEntries,
      materialLines,
    });
    transaction.putRow('job', jobId, {
      ...job,
      totals: { labour, materials, discount, total },
      labourMinutes: sumBy(labourEntries, (entry) => entry.minutes),
    });
  }
}
