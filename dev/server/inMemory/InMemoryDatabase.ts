import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import type { Entity } from '@mastrino/core';
import { getNextCursor, type ResetCode, type Session, type User } from '@mastrino/server';

export interface RecordRow {
  entity: Entity;
  id: string;
  cursor: number;
  updatedAt: number;
  deletedAt?: number;
  jobId?: string;
  remoteKey?: string;
  /** JSON, so that no caller shares an object with the store. */
  body: string;
}

/** Everything stored for one user. */
export interface Account {
  user: User;
  sessions: Session[];
  resetCode?: ResetCode;
  latestCursor: number;
  /** In cursor order. */
  records: Map<string, RecordRow>;
}

export class InMemoryDatabase {
  accounts = new Map<string, Account>();
  deletedUserIds = new Set<string>();
  generation: string = randomUUID();

  createBackup(): Buffer {
    return serialize(this);
  }

  /** As with PostgreSQL, follow it with `repositories.sync.renewGeneration()`. */
  restoreBackup(backup: Buffer): void {
    Object.assign(this, deserialize(backup));
  }
}

export function findRow(account: Account | undefined, entity: Entity, id: string) {
  return account?.records.get(`${entity}/${id}`);
}

export function listRows(account: Account | undefined): RecordRow[] {
  return [...(account?.records.values() ?? [])];
}

/** Stores the row under the account's next cursor. */
export function writeRow(account: Account, row: Omit<RecordRow, 'cursor'>, now: number): void {
  const key = `${row.entity}/${row.id}`;
  account.latestCursor = getNextCursor(account.latestCursor, now);
  account.records.delete(key);
  account.records.set(key, { ...row, cursor: account.latestCursor });
}
