import type {
  Attachment,
  Client,
  Entity,
  Job,
  LabourEntry,
  MaterialLine,
  PriceListItem,
  Settings,
  Summary,
} from '@mastrino/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JobDraft } from '../services/jobs/jobDrafts';

/** A job with the labour time that lists show. Like `totals`, it is derived from the lines. */
export type LocalJob = Job & { labourMinutes: number };

/** A job's lines, tombstones included. */
export interface JobLines {
  labourEntries: LabourEntry[];
  materialLines: MaterialLine[];
}

/** Locates a record. `jobId` is set for lines, which are stored under their job. */
export interface RecordReference {
  entity: Entity;
  id: string;
  jobId?: string;
}

/** An entry of the sync queue. The record itself is read when it is pushed. */
export interface PendingOp extends RecordReference {
  rejectionMessage?: string;
}

/**
 * Exists for each attachment whose file is on this device, and is never synced. The file waits for
 * upload while its attachment has no `remoteKey`.
 */
export interface AttachmentFile {
  failedAttemptCount: number;
}

export interface SyncCheckpoint {
  cursor: number;
  databaseGeneration?: string;
  /** Unset until the first sync has ended. */
  lastSuccessAt?: number;
}

/** The row type of each table that is held in memory. */
export interface TableRows {
  client: Client;
  job: LocalJob;
  priceListItem: PriceListItem;
  attachment: Attachment;
  summary: Summary;
  settings: Settings;
  pendingOp: PendingOp;
  attachmentFile: AttachmentFile;
  jobDraft: JobDraft;
  syncCheckpoint: SyncCheckpoint;
}

export type TableName = keyof TableRows;
/** Rows by id, tombstones included. A write replaces the map, so its identity marks a change. */
export type Table<T extends TableName> = ReadonlyMap<string, TableRows[T]>;
export type Tables = { [T in TableName]: Table<T> };

export interface RecordState {
  tables: Tables;
  /** Storage keys whose value could not be parsed. They are kept as they are. */
  unreadableKeys: readonly string[];
  /** Counts the transactions that queued a change for sync. */
  editCount: number;
}

export type RecordStore = StoreApi<RecordState>;

export function createRecordStore(): RecordStore {
  return createStore<RecordState>(() => ({
    tables: {
      client: new Map(),
      job: new Map(),
      priceListItem: new Map(),
      attachment: new Map(),
      summary: new Map(),
      settings: new Map(),
      pendingOp: new Map(),
      attachmentFile: new Map(),
      jobDraft: new Map(),
      syncCheckpoint: new Map(),
    },
    unreadableKeys: [],
    editCount: 0,
  }));
}
