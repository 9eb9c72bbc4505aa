import { MAX_OPS_PER_PUSH, type PushResponse, type SyncOp } from '@mastrino/core';
import {
  getOwningJobId,
  getPendingOpId,
  getRecord,
  getRecordReference,
  isRecordReadable,
  loadOwningJobLines,
} from '../../repositories/recordRepository';
import type { Transaction } from '../../repositories/Transaction';
import type { PendingOp } from '../../stores/recordStore';
import { groupByKey } from '../../utils/collections';
import { runDuringRequest } from './runDuringRequest';
import { readCheckpoint, updateCheckpoint, type SyncContext } from './syncContext';

/** The 15 s timeout allows 480,000 bytes at 256 kbit/s; the rest is left for latency. */
const MAX_PUSH_BYTES = 400_000;

const textEncoder = new TextEncoder();

/** Keeps a job and its lines adjacent, so that other devices usually receive them together. */
function orderByJob(pendingOps: Iterable<PendingOp>): PendingOp[] {
  return [...groupByKey(pendingOps, (op) => getOwningJobId(op) ?? op.id).values()].flat();
}

/** Removes from `unsentOps` as many as fit in one request, and resolves with their records. */
async function dequeueBatch(transaction: Transaction, unsentOps: PendingOp[]): Promise<SyncOp[]> {
  const candidates = unsentOps.slice(0, MAX_OPS_PER_PUSH);
  await loadOwningJobLines(transaction, candidates);
  const ops: SyncOp[] = [];
  let consumedCount = 0;
  let sizeBytes = 0;
  for (const pendingOp of candidates) {
    const record = isRecordReadable(transaction, pendingOp) && getRecord(transaction, pendingOp);
    if (record) {
      const op = {
        entity: pendingOp.entity,
        id: record.id,
        op: record.deleted ? 'delete' : 'upsert',
        record,
      } as SyncOp;
      sizeBytes += textEncoder.encode(JSON.stringify(op)).length;
      if (sizeBytes > MAX_PUSH_BYTES && ops.length > 0) break;
      ops.push(op);
    } else {
      transaction.putRow('pendingOp', getPendingOpId(pendingOp), {
        ...pendingOp,
        rejectionMessage: 'The stored record is unreadable',
      });
    }
    consumedCount += 1;
  }
  unsentOps.splice(0, consumedCount);
  return ops;
}

async function applyPushResponse(
  transaction: Transaction,
  sentOps: SyncOp[],
  { rejectedOps, cursor }: PushResponse,
): Promise<void> {
  await loadOwningJobLines(transaction, sentOps.map(getRecordReference));
  const rejectionMessages = new Map(rejectedOps.map((op) => [getPendingOpId(op), op.message]));

  for (const op of sentOps) {
    const reference = getRecordReference(op);
    // A record that was edited during the request stays queued.
    if (getRecord(transaction, reference)?.updatedAt !== op.record.updatedAt) continue;

    const pendingOpId = getPendingOpId(reference);
    const rejectionMessage = rejectionMessages.get(pendingOpId);
    if (rejectionMessage === undefined) transaction.deleteRow('pendingOp', pendingOpId);
    else transaction.putRow('pendingOp', pendingOpId, { ...reference, rejectionMessage });
  }
  if (cursor !== undefined) updateCheckpoint(transaction, { cursor });
}

/**
 * Sends each op that is queued now, once. A rejected op stays queued with the server's message.
 * During each request, it stores the previous response and reads the next batch.
 */
export async function pushPendingOps({ database, pushOps }: SyncContext): Promise<void> {
  const unsentOps = orderByJob(database.getTables().pendingOp.values());
  const readBatch = async () =>
    unsentOps.length > 0
      ? database.runTransaction((transaction) => dequeueBatch(transaction, unsentOps))
      : undefined;

  let since = readCheckpoint(database).cursor;
  let storeLastResponse = () => Promise.resolve();
  let nextBatch = await readBatch();
  while (nextBatch) {
    const ops = nextBatch;
    const response = await runDuringRequest(pushOps({ ops, since }), async () => {
      await storeLastResponse();
      nextBatch = await readBatch();
    });
    since = response.cursor ?? since;
    storeLastResponse = () =>
      database.runTransaction((transaction) => applyPushResponse(transaction, ops, response));
  }
  await storeLastResponse();
}
