import type { PullResponse } from '@mastrino/core';
import { applyPulledChanges } from './applyPulledChanges';
import { enqueueAllRecords } from './enqueueAllRecords';
import { pushPendingOps } from './pushPendingOps';
import { runDuringRequest } from './runDuringRequest';
import { readCheckpoint, updateCheckpoint, type SyncContext } from './syncContext';

/**
 * The server lacks the changes after its backup, so this resets the cursor and pushes every record.
 */
async function recoverFromServerRestore(
  context: SyncContext,
  databaseGeneration: string,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    await enqueueAllRecords(transaction, await context.database.listJobIdsWithLines());
    updateCheckpoint(transaction, { cursor: 0, databaseGeneration });
  });
  await pushPendingOps(context);
}

/** Stores the cursor with each page, so an interrupted pull resumes where it stopped. */
function storePage({ database }: SyncContext, page: PullResponse): Promise<void> {
  const { changes, cursor, databaseGeneration } = page;
  return database.runTransaction(async (transaction) => {
    await applyPulledChanges(transaction, changes);
    updateCheckpoint(transaction, { cursor, databaseGeneration });
  });
}

async function pullAllPages(context: SyncContext): Promise<void> {
  const { database, pullChanges } = context;
  let page = await pullChanges(readCheckpoint(database).cursor);
  while (true) {
    const knownGeneration = readCheckpoint(database).databaseGeneration;
    if (knownGeneration && knownGeneration !== page.databaseGeneration) {
      await recoverFromServerRestore(context, page.databaseGeneration);
      return pullAllPages(context);
    }
    if (!page.hasMore) return storePage(context, page);
    page = await runDuringRequest(pullChanges(page.cursor), () => storePage(context, page));
  }
}

/** One full sync. It can fail at any point without losing a change. Runs must not overlap. */
export async function runSync(context: SyncContext): Promise<void> {
  // A device that pushed before it knew the server's generation could not detect a later restore.
  if (!readCheckpoint(context.database).databaseGeneration) await pullAllPages(context);
  await pushPendingOps(context);
  await pullAllPages(context);
  await context.database.runTransaction((transaction) =>
    updateCheckpoint(transaction, { lastSuccessAt: transaction.now }),
  );
}
