import { randomUUID } from 'node:crypto';
import { isDeviceCopyNewer, type RecordChange } from '@mastrino/core';
import type { SyncRepository } from '@mastrino/server';
import {
  findRow,
  listRows,
  writeRow,
  type InMemoryDatabase,
  type RecordRow,
} from './InMemoryDatabase';

function convertToRow({ entity, record }: RecordChange, now: number) {
  return {
    entity,
    id: record.id,
    updatedAt: record.updatedAt,
    deletedAt: record.deleted ? now : undefined,
    jobId: 'jobId' in record ? record.jobId : undefined,
    body: JSON.stringify(record),
  };
}

function convertToChange({ entity, body, remoteKey }: RecordRow): RecordChange {
  const record = JSON.parse(body) as object;
  return { entity, record: remoteKey ? { ...record, remoteKey } : record } as RecordChange;
}

export function createInMemorySyncRepository(database: InMemoryDatabase): SyncRepository {
  return {
    saveChanges(userId, changes, now) {
      const account = database.accounts.get(userId);
      if (!account) return Promise.resolve(undefined);

      const previousCursor = account.latestCursor;
      let isStoredVerbatim = true;
      for (const change of changes) {
        const storedRow = findRow(account, change.entity, change.record.id);
        const remoteKey = storedRow?.remoteKey;
        const isNewer = !storedRow || isDeviceCopyNewer(change.record, storedRow);
        if (isNewer) writeRow(account, { ...convertToRow(change, now), remoteKey }, now);
        if (!isNewer || remoteKey) isStoredVerbatim = false;
      }
      return Promise.resolve({ previousCursor, cursor: account.latestCursor, isStoredVerbatim });
    },

    readChanges(userId, since, { maxRecords, maxBytes }) {
      const account = database.accounts.get(userId);
      const pageRows: RecordRow[] = [];
      let byteCount = 0;
      for (const row of listRows(account).filter(({ cursor }) => cursor > since)) {
        byteCount += Buffer.byteLength(row.body);
        if (byteCount > maxBytes || pageRows.length === maxRecords) break;
        pageRows.push(row);
      }
      return Promise.resolve({
        changesJson: JSON.stringify(pageRows.map(convertToChange)),
        pageCursor: pageRows.at(-1)?.cursor ?? null,
        latestCursor: account?.latestCursor ?? 0,
        databaseGeneration: database.generation,
      });
    },

    renewGeneration() {
      database.generation = randomUUID();
      return Promise.resolve(database.generation);
    },
  };
}
