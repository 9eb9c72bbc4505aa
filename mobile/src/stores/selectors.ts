// Views of the tables. Memoized views are shared, so callers copy them before sorting.
import {
  SETTINGS_ID,
  type Attachment,
  type Client,
  type PriceListItem,
  type Settings,
} from '@mastrino/core';
import { compareStrings, groupByKey, memoizeByIdentity } from '../utils/collections';
import { isMonthInRange, type MonthRange } from '../utils/monthRanges';
import { compareByName } from '../utils/search';
import type { LocalJob, SyncCheckpoint, Table } from './recordStore';

export const SYNC_CHECKPOINT_ID = 'checkpoint';

const INITIAL_CHECKPOINT: SyncCheckpoint = { cursor: 0 };

/** Never stored or queued, so a new device cannot overwrite the account's settings with them. */
const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  updatedAt: 0,
  deleted: false,
  defaultRateCents: 0,
  defaultMarkupPct: 0,
  currency: 'EUR',
};

type Groups<Row> = ReadonlyMap<string, readonly Row[]>;

export function getSettings(table: Table<'settings'>): Settings {
  return table.get(SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export function getSyncCheckpoint(table: Table<'syncCheckpoint'>): SyncCheckpoint {
  return table.get(SYNC_CHECKPOINT_ID) ?? INITIAL_CHECKPOINT;
}

export function hasCompletedFirstSync(table: Table<'syncCheckpoint'>): boolean {
  return getSyncCheckpoint(table).lastSuccessAt !== undefined;
}

/** The records of `table` without its tombstones. */
export function listActiveRecords<Row extends { deleted: boolean }>(
  table: ReadonlyMap<string, Row>,
): Row[] {
  return [...table.values()].filter((row) => !row.deleted);
}

export const listClientsByName = memoizeByIdentity((table: Table<'client'>): readonly Client[] =>
  listActiveRecords(table).sort(compareByName),
);

export const listPriceListItemsByName = memoizeByIdentity(
  (table: Table<'priceListItem'>): readonly PriceListItem[] =>
    listActiveRecords(table).sort(compareByName),
);

export const groupJobsByMonth = memoizeByIdentity((table: Table<'job'>): Groups<LocalJob> =>
  groupByKey(listActiveRecords(table), (job) => job.month),
);

export const groupJobsByClient = memoizeByIdentity((table: Table<'job'>): Groups<LocalJob> =>
  groupByKey(listActiveRecords(table), (job) => job.clientId),
);

export const groupAttachmentsByJob = memoizeByIdentity(
  (table: Table<'attachment'>): Groups<Attachment> =>
    groupByKey(listActiveRecords(table), (attachment) => attachment.jobId),
);

/** Ids sort by creation time, so within a day the latest job is first and an edit moves no row. */
export function compareJobsNewestFirst(left: LocalJob, right: LocalJob): number {
  return compareStrings(right.date, left.date) || compareStrings(right.id, left.id);
}

/** Newest first. */
export function listClientJobsInRange(
  jobTable: Table<'job'>,
  clientId: string,
  range: MonthRange,
): LocalJob[] {
  return (groupJobsByClient(jobTable).get(clientId) ?? [])
    .filter((job) => isMonthInRange(job.month, range))
    .sort(compareJobsNewestFirst);
}
