import type { PullResponse, PushResponse, RecordChange } from '@mastrino/core';
import type { Dependencies } from '../dependencies';
import { createSessionExpiredError } from '../http/ApiError';
import type { PageLimits } from './syncRepository';
import { validateOps } from './validateOps';

/**
 * The app's 15 s timeout allows 480,000 bytes at 256 kbit/s. Records are measured before
 * compression, so a page fits even if its text is incompressible.
 */
const PAGE_LIMITS: PageLimits = { maxRecords: 2000, maxBytes: 400_000 };

function hasRemoteKey(change: RecordChange): change is RecordChange<'attachment'> {
  return change.entity === 'attachment' && change.record.remoteKey !== undefined;
}

function omitRemoteKey(change: RecordChange): RecordChange {
  if (!hasRemoteKey(change)) return change;
  const { remoteKey, ...record } = change.record;
  return { entity: 'attachment', record };
}

interface SyncService {
  pushOps(userId: string, request: { ops: unknown[]; since?: number }): Promise<PushResponse>;
  /** Resolves to a `PullResponse` as JSON. */
  pullChanges(userId: string, since: number): Promise<string>;
}

export function createSyncService({
  repositories: { sync },
  getNow,
}: Pick<Dependencies, 'repositories' | 'getNow'>): SyncService {
  return {
    async pushOps(userId, { ops, since }) {
      const { changes, rejectedOps } = validateOps(ops);
      const result = await sync.saveChanges(userId, changes.map(omitRemoteKey), getNow());
      if (!result) throw createSessionExpiredError();

      // The device may skip the pull only if it would return exactly the ops that were sent.
      const isDeviceUpToDate =
        since === result.previousCursor &&
        result.isStoredVerbatim &&
        changes.length === ops.length &&
        !changes.some(hasRemoteKey);
      return isDeviceUpToDate ? { rejectedOps, cursor: result.cursor } : { rejectedOps };
    },

    async pullChanges(userId, since) {
      const page = await sync.readChanges(userId, since, PAGE_LIMITS);
      const { changesJson, latestCursor, databaseGeneration } = page;
      const cursor = page.pageCursor ?? latestCursor;
      const otherFields: Omit<PullResponse, 'changes'> = {
        cursor,
        hasMore: cursor < latestCursor,
        databaseGeneration,
      };
      return `{"changes":${changesJson},${JSON.stringify(otherFields).slice(1, -1)}}`;
    },
  };
}
