import type { Tables } from '../../stores/recordStore';
import { groupJobsByClient } from '../../stores/selectors';
import { listSentJobIds } from './sentContent';

/** Why sending a job could bill it twice. */
export interface BillingConflict {
  kind: 'inOpenSummary' | 'sent';
  /** When the other summary was last sent. Unset if it no longer holds the job. */
  sentAt?: number;
}

/** The conflicts of a client's jobs with every summary but `summaryId`, by job id. */
export function findBillingConflicts(
  tables: Pick<Tables, 'job' | 'summary'>,
  clientId: string,
  summaryId: string,
): Map<string, BillingConflict> {
  const conflicts = new Map<string, BillingConflict>();
  const otherSummaries = [...tables.summary.values()].filter((summary) => summary.id !== summaryId);
  for (const summary of otherSummaries) {
    if (summary.deleted || summary.status !== 'open' || summary.clientId !== clientId) continue;
    for (const jobId of summary.jobIds) conflicts.set(jobId, { kind: 'inOpenSummary' });
  }

  // An archived job was sent, even if an offline edit has since overwritten its summary's record.
  const ownSummary = tables.summary.get(summaryId);
  const ownSentJobIds = new Set(ownSummary && listSentJobIds(ownSummary));
  for (const job of groupJobsByClient(tables.job).get(clientId) ?? []) {
    if (job.status === 'archived' && !ownSentJobIds.has(job.id))
      conflicts.set(job.id, { kind: 'sent' });
  }

  // A job stays sent when its summary is reopened or deleted, or it moves to another client.
  for (const summary of otherSummaries) {
    for (const jobId of listSentJobIds(summary)) {
      if (tables.job.get(jobId)?.clientId !== clientId) continue;
      const sentAt = summary.jobIds.includes(jobId) ? summary.lastSharedAt : undefined;
      conflicts.set(jobId, { kind: 'sent', sentAt });
    }
  }
  return conflicts;
}
