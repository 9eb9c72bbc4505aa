import type { Job } from '@mastrino/core';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import { readDocumentSnapshot, type DocumentSnapshot } from '../documents/documentSnapshot';
import { readSummaryDetails } from '../summaries/summaryDetails';
import { saveSummary, type SummaryFields } from '../summaries/summaryLifecycle';
import { completeSummaryShare } from '../summaries/summaryShare';

interface PreparedJobShare {
  scope: SummaryFields;
  snapshot: DocumentSnapshot;
  /** No summary has sent the job. */
  isFirstShare: boolean;
  /** A summary that sent the job has changed since; its hash does not tell in which job. */
  mayDifferFromSent: boolean;
}

/** Reads a document of one job. */
export async function prepareJobShare(
  database: LocalDatabase,
  job: Job,
): Promise<PreparedJobShare> {
  const { id, clientId, month } = job;
  // A job stays sent when its summary is deleted.
  const sendingSummaries = await Promise.all(
    [...database.getTables().summary.values()]
      .filter((summary) => summary.sentJobIds?.includes(id))
      .map((summary) => readSummaryDetails(database, summary.id)),
  );
  const scope = { clientId, fromMonth: month, toMonth: month, jobIds: [id] };
  return {
    scope,
    snapshot: { ...(await readDocumentSnapshot(database, scope)), isJobShare: true },
    isFirstShare: job.status !== 'archived' && sendingSummaries.length === 0,
    mayDifferFromSent: sendingSummaries.some((details) => !details.isContentAsSent),
  };
}

/**
 * Records a job's first share as a sent summary, so that no other summary bills the job unnoticed.
 * Resolves with whether it was archived.
 */
export async function completeJobShare(
  database: LocalDatabase,
  { scope, snapshot }: PreparedJobShare,
  summaryId: string,
): Promise<boolean> {
  await saveSummary(database, summaryId, { edited: scope });
  return completeSummaryShare(database, { summaryId, snapshot });
}
