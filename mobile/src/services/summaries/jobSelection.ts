// The rules for choosing a summary's jobs.
import type { Summary } from '@mastrino/core';
import { union } from 'es-toolkit/array';
import type { LocalJob, Table, Tables } from '../../stores/recordStore';
import {
  compareJobsNewestFirst,
  groupJobsByClient,
  listClientJobsInRange,
} from '../../stores/selectors';
import { extendRangeToJobs, isMonthInRange, type MonthRange } from '../../utils/monthRanges';
import { findBillingConflicts, type BillingConflict } from './billingConflicts';
import type { SummaryFields } from './summaryLifecycle';

export const JOB_GROUP_NAMES = ['open', 'completed', 'sent'] as const;

type JobGroupName = (typeof JOB_GROUP_NAMES)[number];
type Conflicts = ReadonlyMap<string, BillingConflict>;

export function listOpenJobIds(jobs: readonly LocalJob[]): string[] {
  return jobs.filter((job) => job.status === 'open').map((job) => job.id);
}

/** Selects the client's open jobs in the range. */
export function changeClient(
  fields: SummaryFields,
  clientId: string,
  jobTable: Table<'job'>,
): SummaryFields {
  if (clientId === fields.clientId) return fields;
  const jobs = listClientJobsInRange(jobTable, clientId, fields);
  return { ...fields, clientId, jobIds: listOpenJobIds(jobs) };
}

/**
 * Keeps the user's choices in the months that remain, and selects the open jobs of added months.
 */
export function changeRange(
  fields: SummaryFields,
  range: MonthRange,
  jobTable: Table<'job'>,
): SummaryFields {
  const selectedJobIds = new Set(fields.jobIds);
  const jobIds = listClientJobsInRange(jobTable, fields.clientId, range)
    .filter(
      (job) =>
        selectedJobIds.has(job.id) || (job.status === 'open' && !isMonthInRange(job.month, fields)),
    )
    .map((job) => job.id);
  return { ...fields, ...range, jobIds };
}

/** Extends the range to `jobs` where necessary. */
export function addJobs(fields: SummaryFields, jobs: readonly LocalJob[]): SummaryFields {
  const addedJobIds = jobs.map((job) => job.id);
  return {
    ...fields,
    ...extendRangeToJobs(fields, jobs),
    jobIds: union(fields.jobIds, addedJobIds),
  };
}

export function removeJobs(fields: SummaryFields, jobs: readonly LocalJob[]): SummaryFields {
  const removedJobIds = new Set(jobs.map((job) => job.id));
  return { ...fields, jobIds: fields.jobIds.filter((jobId) => !removedJobIds.has(jobId)) };
}

function getGroupName(job: LocalJob, conflicts: Conflicts): JobGroupName {
  if (job.status === 'open') return 'open';
  return job.status === 'archived' || conflicts.get(job.id)?.kind === 'sent' ? 'sent' : 'completed';
}

/** Groups the client's jobs that are selected or in the range, newest first. */
export function groupSelectableJobs(
  fields: SummaryFields,
  jobTable: Table<'job'>,
  conflicts: Conflicts,
) {
  const selectedJobIds = new Set(fields.jobIds);
  const groups: Record<JobGroupName, LocalJob[]> = { open: [], completed: [], sent: [] };
  const selectedJobs: LocalJob[] = [];
  const unsentJobsOutsideRange: LocalJob[] = [];
  const clientJobs = groupJobsByClient(jobTable).get(fields.clientId) ?? [];
  for (const job of [...clientJobs].sort(compareJobsNewestFirst)) {
    const isSelected = selectedJobIds.has(job.id);
    if (isSelected) selectedJobs.push(job);
    if (isSelected || isMonthInRange(job.month, fields))
      groups[getGroupName(job, conflicts)].push(job);
    else if (job.status !== 'archived' && !conflicts.has(job.id)) unsentJobsOutsideRange.push(job);
  }
  return { groups, selectedJobIds, selectedJobs, unsentJobsOutsideRange };
}

/** The client's unsent jobs in the summary's months that no summary holds. */
export function listOmittedJobs(
  summary: Summary,
  tables: Pick<Tables, 'job' | 'summary'>,
): LocalJob[] {
  const includedJobIds = new Set(summary.jobIds);
  const excludedJobs = listClientJobsInRange(tables.job, summary.clientId, summary).filter(
    (job) => !includedJobIds.has(job.id),
  );
  // Finding the conflicts visits every sent job of the account.
  if (excludedJobs.length === 0) return [];
  const conflicts = findBillingConflicts(tables, summary.clientId, summary.id);
  return excludedJobs.filter((job) => !conflicts.has(job.id));
}
