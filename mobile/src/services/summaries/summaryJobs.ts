// `jobIds` is the user's selection. Which of those jobs still count is derived, and never stored.
import type { Summary } from '@mastrino/core';
import type { LocalJob, Table } from '../../stores/recordStore';

function listKnownJobs(summary: Summary, jobTable: Table<'job'>): LocalJob[] {
  return summary.jobIds.flatMap((jobId) => jobTable.get(jobId) ?? []);
}

function isJobDropped(job: LocalJob, summary: Summary): boolean {
  return job.deleted || job.clientId !== summary.clientId;
}

export function listSummaryJobs(summary: Summary, jobTable: Table<'job'>): LocalJob[] {
  return listKnownJobs(summary, jobTable).filter((job) => !isJobDropped(job, summary));
}

/** The selected jobs that have been deleted or moved to another client. */
export function listDroppedJobs(summary: Summary, jobTable: Table<'job'>): LocalJob[] {
  return listKnownJobs(summary, jobTable).filter((job) => isJobDropped(job, summary));
}

/** A pull can deliver a summary pages ahead of its jobs. */
export function countMissingJobs(summary: Summary, jobTable: Table<'job'>): number {
  return summary.jobIds.length - listKnownJobs(summary, jobTable).length;
}
