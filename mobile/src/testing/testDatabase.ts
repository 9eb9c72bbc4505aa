import type { Entity, RecordByEntity, RecordChange } from '@mastrino/core';
import { InMemoryStorage } from '@mastrino/dev/adapters/InMemoryStorage';
import { LocalDatabase } from '../repositories/LocalDatabase';
import { enqueueRecord } from '../repositories/recordRepository';
import type { JobContent } from '../services/jobs/jobContent';
import { saveJob } from '../services/jobs/saveJob';
import { startJobEdit } from '../services/jobs/startJobEdit';
import { applyPulledChanges } from '../services/sync/applyPulledChanges';

export type RecordsByEntity = { [E in Entity]?: RecordByEntity[E][] };

export function listChanges(records: RecordsByEntity): RecordChange[] {
  return Object.entries(records).flatMap(([entity, list]) =>
    list.map((record) => ({ entity, record }) as RecordChange),
  );
}

/** Stores `records` as a pull from another device would. */
export function receiveRecords(database: LocalDatabase, records: RecordsByEntity): Promise<void> {
  return database.runTransaction((transaction) =>
    applyPulledChanges(transaction, listChanges(records)),
  );
}

/** A database in memory that holds `records`, with nothing queued. */
export async function openTestDatabase(records: RecordsByEntity = {}, getNow?: () => number) {
  const storage = new InMemoryStorage();
  const database = await LocalDatabase.open(storage, getNow);
  await receiveRecords(database, records);
  return { database, storage };
}

export function listQueuedIds(database: LocalDatabase): string[] {
  return Array.from(database.getTables().pendingOp.values(), (op) => op.id).sort();
}

/** Fails the write with the given 1-based number, counted from now. */
export function failWrite(storage: InMemoryStorage, failingWriteNumber = 1): void {
  let writeCount = 0;
  storage.onWrite = () => {
    if (++writeCount === failingWriteNumber) throw new Error('The disk is full');
  };
}

/**
 * Opens a job as the editor does, applies `changes` and saves. An unknown `jobId` creates the job.
 */
export async function editJob(
  database: LocalDatabase,
  jobId: string,
  changes: Partial<JobContent> | ((content: JobContent) => Partial<JobContent>),
): Promise<void> {
  const { baseline, edited } = await startJobEdit(
    database,
    { jobId, clientId: 'client-1' },
    () => 'unused',
  );
  await saveJob(database, jobId, {
    baseline,
    edited: { ...edited, ...(typeof changes === 'function' ? changes(edited) : changes) },
  });
}

/** Stores and queues `changes` as if the user had entered them on this device. */
export function enterRecords(database: LocalDatabase, changes: RecordChange[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await applyPulledChanges(transaction, changes);
    for (const change of changes) enqueueRecord(transaction, change);
  });
}
