import { sumJobTotals, type Job, type Summary } from '@mastrino/core';
import { isSubset } from 'es-toolkit/array';
import { sha256 } from 'js-sha256';
import { buildDocumentContent } from '../documents/documentContent';
import type { DocumentSnapshot } from '../documents/documentSnapshot';

/** Omits the billing details: a new address must not mark every old summary as changed. */
export function hashSentContent(snapshot: DocumentSnapshot): string {
  const { currency, jobs } = buildDocumentContent(snapshot);
  return sha256(JSON.stringify({ currency, jobs }));
}

/** The jobs of every completed share of the summary, not only of the last. */
export function listSentJobIds(summary: Summary): string[] {
  return summary.sentJobIds ?? (summary.status === 'archived' ? summary.jobIds : []);
}

/**
 * Compares the job ids and the total with the last share. Reads no lines, so it is fast enough for
 * lists.
 */
export function matchesSentTotal(summary: Summary, jobs: readonly Job[]): boolean {
  const jobIds = jobs.map((job) => job.id);
  const hasDroppedJob = summary.status === 'archived' && jobIds.length < summary.jobIds.length;
  return (
    jobIds.length > 0 &&
    !hasDroppedJob &&
    isSubset(listSentJobIds(summary), jobIds) &&
    sumJobTotals(jobs).total === summary.grandTotalCents
  );
}

/** Without `sentContentHash`, the job ids and the total alone decide. */
export function matchesSentContent(summary: Summary, snapshot: DocumentSnapshot): boolean {
  if (!matchesSentTotal(summary, snapshot.jobs)) return false;
  const { sentContentHash } = summary;
  return sentContentHash === undefined || sentContentHash === hashSentContent(snapshot);
}

/** An archived summary has changed if its content differs or one of its jobs was reopened. */
export function hasChangedSinceSent(
  summary: Summary,
  jobs: readonly Job[],
  isContentAsSent: boolean,
): boolean {
  return (
    summary.status === 'archived' &&
    (!isContentAsSent || jobs.some((job) => job.status !== 'archived'))
  );
}
