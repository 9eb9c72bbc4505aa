import type { Summary } from '@mastrino/core';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { Transaction } from '../../repositories/Transaction';
import { extendRangeToJobs } from '../../utils/monthRanges';
import { loadDocumentSnapshot, type DocumentSnapshot } from '../documents/documentSnapshot';
import { hasChangedSinceSent, matchesSentContent } from './sentContent';
import { countMissingJobs } from './summaryJobs';

/** A summary with what it would send now. */
export interface SummaryDetails {
  summary: Summary;
  snapshot: DocumentSnapshot;
  missingJobCount: number;
  /** Whether `snapshot` equals what the last completed share sent. */
  isContentAsSent: boolean;
  isChangedSinceSent: boolean;
}

/** Also returns a tombstone. */
export function getSummary(transaction: Transaction, summaryId: string): Summary {
  const summary = transaction.getRow('summary', summaryId);
  if (!summary) throw new Error(`No summary has the id ${summaryId}`);
  return summary;
}

export async function loadSummaryDetails(
  transaction: Transaction,
  summaryId: string,
): Promise<SummaryDetails> {
  const summary = getSummary(transaction, summaryId);
  const snapshot = await loadDocumentSnapshot(transaction, summary);
  const missingJobCount = countMissingJobs(summary, transaction.initialTables.job);
  const isContentAsSent = matchesSentContent(summary, snapshot);
  return {
    summary,
    // A job whose date moves to another month stays in the summary.
    snapshot: { ...snapshot, period: extendRangeToJobs(summary, snapshot.jobs) },
    missingJobCount,
    isContentAsSent,
    isChangedSinceSent:
      missingJobCount === 0 && hasChangedSinceSent(summary, snapshot.jobs, isContentAsSent),
  };
}

/** `loadSummaryDetails` in a transaction of its own. */
export function readSummaryDetails(
  database: LocalDatabase,
  summaryId: string,
): Promise<SummaryDetails> {
  return database.runTransaction((transaction) => loadSummaryDetails(transaction, summaryId));
}
