import type { PullResponse, PushRequest, PushResponse } from '@mastrino/core';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { Transaction } from '../../repositories/Transaction';
import type { SyncCheckpoint } from '../../stores/recordStore';
import { getSyncCheckpoint, SYNC_CHECKPOINT_ID } from '../../stores/selectors';

/** The dependencies of one sync run. */
export interface SyncContext {
  database: LocalDatabase;
  pushOps: (request: PushRequest) => Promise<PushResponse>;
  pullChanges: (since: number) => Promise<PullResponse>;
}

export function readCheckpoint(database: LocalDatabase): SyncCheckpoint {
  return getSyncCheckpoint(database.getTables().syncCheckpoint);
}

/** Call it last in a transaction, so that an interrupted write leaves the old checkpoint. */
export function updateCheckpoint(transaction: Transaction, changes: Partial<SyncCheckpoint>): void {
  const checkpoint = getSyncCheckpoint(transaction.initialTables.syncCheckpoint);
  transaction.putRow('syncCheckpoint', SYNC_CHECKPOINT_ID, { ...checkpoint, ...changes });
}
