import type { RecordChange } from '@mastrino/core';

export interface SaveResult {
  /** The user's latest cursor before and after the save. */
  previousCursor: number;
  cursor: number;
  /** Whether every change was stored, and a pull would return it exactly as given. */
  isStoredVerbatim: boolean;
}

export interface PageLimits {
  maxRecords: number;
  /** Limits the summed UTF-8 size of the records as pushed. Must exceed the largest record. */
  maxBytes: number;
}

export interface ChangePage {
  /** A `RecordChange[]` in cursor order. The server has no need to parse the stored records. */
  changesJson: string;
  /** The cursor of the last change; null if there is none. */
  pageCursor: number | null;
  /** The user's latest cursor; 0 before the first change. */
  latestCursor: number;
  databaseGeneration: string;
}

export interface SyncRepository {
  /**
   * Atomically stores each change that is newer than the stored copy, under a cursor of its own,
   * and keeps the stored `remoteKey`. `changes` holds no record twice. Resolves to undefined if
   * the user does not exist.
   */
  saveChanges(
    userId: string,
    changes: RecordChange[],
    now: number,
  ): Promise<SaveResult | undefined>;
  readChanges(userId: string, since: number, limits: PageLimits): Promise<ChangePage>;
  /** Resolves to the new `databaseGeneration`. */
  renewGeneration(): Promise<string>;
}

/** Cursors follow the clock, so that a restored database does not issue its lost values again. */
export function getNextCursor(latestCursor: number, now: number): number {
  return Math.max(latestCursor + 1, now);
}
