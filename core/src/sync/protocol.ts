import type { Entity, RecordChange } from '../records/types';

export const MAX_OPS_PER_PUSH = 2000;

export type SyncOp = RecordChange & { id: string; op: 'upsert' | 'delete' };

export interface PushRequest {
  ops: SyncOp[];
  /** The device's pull cursor. See `PushResponse.cursor`. */
  since?: number;
}

export interface RejectedOp {
  entity: Entity;
  id: string;
  message: string;
}

export interface PushResponse {
  rejectedOps: RejectedOp[];
  /**
   * Present when a pull from the request's `since` would return exactly the ops that were sent. The
   * device then has every change up to this cursor, and need not pull its own ops back.
   */
  cursor?: number;
}

export interface PullResponse {
  changes: RecordChange[];
  cursor: number;
  hasMore: boolean;
  databaseGeneration: string;
}

export interface UploadResponse {
  remoteKey: string;
}
