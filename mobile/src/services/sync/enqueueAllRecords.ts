import type { RecordChange } from '@mastrino/core';
import { enqueueRecord } from '../../repositories/recordRepository';
import type { Transaction } from '../../repositories/Transaction';

const TABLE_ENTITIES = [
  'settings',
  'client',
  'priceListItem',
  'job',
  'attachment',
  'summary',
] as const;

/** Queues every record and file on this device, for a server that was restored from a backup. */
export async function enqueueAllRecords(
  transaction: Transaction,
  jobIdsWithLines: string[],
): Promise<void> {
  for (const entity of TABLE_ENTITIES) {
    for (const record of transaction.initialTables[entity].values()) {
      enqueueRecord(transaction, { entity, record } as RecordChange);
    }
  }

  await transaction.loadJobLines(jobIdsWithLines);
  for (const jobId of jobIdsWithLines.filter((id) => transaction.hasJobLines(id))) {
    const { labourEntries, materialLines } = transaction.getJobLines(jobId);
    for (const record of labourEntries)
      enqueueRecord(transaction, { entity: 'labourEntry', record });
    for (const record of materialLines)
      enqueueRecord(transaction, { entity: 'materialLine', record });
  }

  // The pull that follows returns the `remoteKey` of each file that the server still has.
  for (const { remoteKey, ...attachment } of transaction.initialTables.attachment.values()) {
    transaction.putRow('attachment', attachment.id, attachment);
  }
}
