import type { Job } from '@mastrino/core';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import { listActiveRecords } from '../../stores/selectors';
import { readDocumentSnapshot } from '../documents/documentSnapshot';
import { readSummaryDetails } from '../summaries/summaryDetails';

/**
 * Reads a document of one job. `mayDifferFromSent` is true if a summary that sent the job has
 * changed since; its hash does not tell in which job.
 */
export async function prepareJobShare(database: LocalDatabase, job: Job) {
  const { id, clientId, month } = job;
  const sendingSummaries = await Promise.all(
    listActiveRecords(database.getTables().summary)
      .filter((summary) => summary.sentJobIds?.includes(id))
      .map((summary) => readSummaryDetails(database, summary.id)),
  );
  const scope = { clientId, fromMonth: month, toMonth: month, jobIds: [id] };
  return {
    snapshot: await readDocumentSnapshot(database, scope),
    mayDifferFromSent: sendingSummaries.some((details) => !details.isContentAsSent),
  };
}
