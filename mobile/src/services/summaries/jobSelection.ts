// The rules for choosing a summary's jobs.
import { union } from 'es-toolkit/array';
import type { LocalJob, Table } from '../../stores/recordStore';
import { compareJobsNewestFirst, groupJobsByClient } from '../../stores/selectors';
import type { MonthRange } from '../documents/documentSnapshot';
import type { BillingConflict } from './billingConflicts';
import { extendRangeToJobs, isMonthInRange } from './monthRanges';
import type { SummaryFields } from './summaryLifecycle';

export const JOB_GROUP_NAMES = ['open', 'completed', 'sent'] as const;

type JobGroupName = (typeof JOB_GROUP_NAMES)[number];
type Conflicts = ReadonlyMap<string, BillingConflict>;

function listClientJobs(jobTable: Table<'job'>, clientId: string): readonly LocalJob[] {
  return groupJobsByClient(jobTable).get(clientId) ?? [];
}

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
  const jobs = listClientJobs(jobTable, clientId).filter((job) =>
    isMonthInRange(job.month, fields),
  );
  return { ...fields, clientId, jobIds: listOpenJobIds(jobs) };
}

/** Keeps the user's choices in the months that remain, and selects the open jobs of added months. */
export function changeRange(
  fields: SummaryFields,
  range: MonthRange,
  jobTable: Table<'job'>,
): SummaryFields {
  const selectedJobIds = new Set(fields.jobIds);
  const jobIds = listClientJobs(jobTable, fields.clientId)
    .filter((job) => isMonthInRange(job.month, range))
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

/** Sorts the client's jobs into the groups on offer, newest first. */
export function groupSelectableJobs(
  fields: SummaryFields,
  jobTable: Table<'job'>,
  conflicts: Conflicts,
) {
  const selectedJobIds = new Set(fields.jobIds);
  const groups: Record<JobGroupName, LocalJob[]> = { open: [], completed: [], sent: [] };
  const selectedJobs: LocalJob[] = [];
  const unsentJobsOutsideRange: LocalJob[] = [];
  for (const job of [...listClientJobs(jobTable, fields.clientId)].sort(compareJobsNewestFirst)) {
    const isSelected = selectedJobIds.has(job.id);
    if (isSelected) selectedJobs.push(job);
    if (isSelected || isMonthInRange(job.month, fields))
      groups[getGroupName(job, conflicts)].push(job);
    else if (job.status !== 'archived' && !conflicts.has(job.id)) unsentJobsOutsideRange.push(job);
  }
  return { groups, selectedJobIds, selectedJobs, unsentJobsOutsideRange };
}
