import { LIMITS, sumJobTotals, type Job } from '@mastrino/core';
import { union } from 'es-toolkit/array';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import { editRecord } from '../../repositories/recordRepository';
import { UserError } from '../../utils/UserError';
import type { DocumentSnapshot } from '../documents/documentSnapshot';
import { findBillingConflicts } from './billingConflicts';
import { hashSentContent, listSentJobIds } from './sentContent';
import { getSummary, readSummaryDetails } from './summaryDetails';
import { archiveSentSummary } from './summaryLifecycle';

interface PreparedShare {
  summaryId: string;
  snapshot: DocumentSnapshot;
  /** Sharing an archived summary again sends a copy, and changes no record. */
  isArchived: boolean;
  /** The jobs of `snapshot` that another summary has sent. */
  alreadySentJobs: Job[];
}

/** Reads what to send. Refuses a summary that is incomplete, or archived with other content. */
export async function prepareSummaryShare(
  database: LocalDatabase,
  summaryId: string,
): Promise<PreparedShare> {
  const details = await readSummaryDetails(database, summaryId);
  const { summary, snapshot, missingJobCount } = details;
  if (missingJobCount > 0) throw new UserError('summaries.missingJobs', { count: missingJobCount });
  if (details.isChangedSinceSent) throw new UserError('summaries.reopenToShare');
  if (snapshot.jobs.length === 0) throw new UserError('summaries.noJobsTitle');

  const conflicts = findBillingConflicts(database.getTables(), summary.clientId, summaryId);
  const isArchived = summary.status === 'archived';
  return {
    summaryId,
    // With a new date, a copy would read as a second request for payment.
    snapshot: isArchived ? { ...snapshot, issuedAt: summary.lastSharedAt } : snapshot,
    isArchived,
    alreadySentJobs: snapshot.jobs.filter((job) => conflicts.get(job.id)?.kind === 'sent'),
  };
}

/**
 * Records what the client received, then archives the summary unless it changed during the share.
 * Resolves with whether it was archived. The record is a write of its own, so it is kept either way.
 */
export async function completeSummaryShare(
  database: LocalDatabase,
  { summaryId, snapshot }: Pick<PreparedShare, 'summaryId' | 'snapshot'>,
): Promise<boolean> {
  await database.runTransaction((transaction) => {
    const summary = getSummary(transaction, summaryId);
    const jobIds = snapshot.jobs.map((job) => job.id);
    editRecord(transaction, 'summary', {
      ...summary,
      // The share is newer than any deletion or archiving that a sync delivered meanwhile.
      deleted: false,
      status: 'open',
      lastSharedAt: transaction.now,
      grandTotalCents: sumJobTotals(snapshot.jobs).total,
      sentJobIds: union(jobIds, listSentJobIds(summary)).slice(0, LIMITS.jobsPerSummary),
      sentContentHash: hashSentContent(snapshot),
    });
  });
  return archiveSentSummary(database, summaryId);
}
