import type { Summary } from '@mastrino/core';
import type { Tables } from '../../stores/recordStore';
import { groupJobsByClient } from '../../stores/selectors';

/** Why sending a job could bill it twice. */
export interface BillingConflict {
  kind: 'inOpenSummary' | 'sent';
  sentAt?: number;
}

function listSentJobIds(summary: Summary): string[] {
  return summary.sentJobIds ?? (summary.status === 'archived' ? summary.jobIds : []);
}

/** The conflicts of a client's jobs with every summary but `summaryId`, by job id. */
export function findBillingConflicts(
  tables: Pick<Tables, 'job' | 'summary'>,
  clientId: string,
  summaryId: string,
): Map<string, BillingConflict> {
  const conflicts = new Map<string, BillingConflict>();
  const otherSummaries = [...tables.summary.values()].filter(
    (summary) => summary.clientId === clientId && summary.id !== summaryId,
  );
  for (const summary of otherSummaries) {
    if (summary.deleted || summary.status !== 'open') continue;
    for (const jobId of summary.jobIds) conflicts.set(jobId, { kind: 'inOpenSummary' });
  }

  // An archived job was sent, even if an offline edit has since overwritten its summary's record.
  const ownSummary = tables.summary.get(summaryId);
  const ownSentJobIds = new Set(ownSummary && listSentJobIds(ownSummary));
  for (const job of groupJobsByClient(tables.job).get(clientId) ?? []) {
    if (job.status === 'archived' && !ownSentJobIds.has(job.id))
      conflicts.set(job.id, { kind: 'sent' });
  }

  // Reopening or deleting a summary does not take it back from the client.
  for (const summary of otherSummaries) {
    for (const jobId of listSentJobIds(summary))
      conflicts.set(jobId, { kind: 'sent', sentAt: summary.lastSharedAt });
  }
  return conflicts;
}
