import type { Entity, RecordByEntity, RecordChange } from '@mastrino/core';
import { InMemoryStorage } from '@mastrino/dev/adapters/InMemoryStorage';
import { LocalDatabase } from '../repositories/LocalDatabase';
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
