import { applyPulledChanges } from './applyPulledChanges';
import { enqueueAllRecords } from './enqueueAllRecords';
import { pushPendingOps } from './pushPendingOps';
import { readCheckpoint, updateCheckpoint, type SyncContext } from './syncContext';

/** The server lost whatever came after its backup, so this device sends all it has and starts over. */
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
async function pullAllPages(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const checkpoint = readCheckpoint(context.database);
    const page = await context.pullChanges(checkpoint.cursor);
    const { cursor, databaseGeneration } = page;

    if (checkpoint.databaseGeneration && checkpoint.databaseGeneration !== databaseGeneration) {
      await recoverFromServerRestore(context, databaseGeneration);
      continue;
    }
    await context.database.runTransaction(async (transaction) => {
      await applyPulledChanges(transaction, page.changes);
      updateCheckpoint(transaction, { cursor, databaseGeneration });
    });
    hasMore = page.hasMore;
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
