// List entries. They use the jobs' cached totals, and read no lines.
import { sumJobTotals, type Summary } from '@mastrino/core';
import type { LocalJob, Tables } from '../../stores/recordStore';
import { groupJobsByClient, listActiveRecords } from '../../stores/selectors';
import { compareStrings } from '../../utils/collections';
import { extendRangeToJobs, type MonthRange } from '../../utils/monthRanges';
import { hasChangedSinceSent, matchesSentTotal } from './sentContent';
import { countMissingJobs, listSummaryJobs } from './summaryJobs';

type SummaryTables = Pick<Tables, 'job' | 'summary'>;

/** Some of one client's jobs: those of `summary`, or else those that are in no summary. */
export interface WorkOverview {
  id: string;
  clientId: string;
  period: MonthRange;
  jobs: LocalJob[];
  totalCents: number;
  summary?: Summary;
  isChangedSinceSent?: boolean;
}

function buildSummaryOverview(summary: Summary, tables: SummaryTables): WorkOverview {
  const jobs = listSummaryJobs(summary, tables.job);
  const isArchived = summary.status === 'archived';
  return {
    id: summary.id,
    clientId: summary.clientId,
    period: extendRangeToJobs(summary, jobs),
    jobs,
    totalCents: isArchived ? summary.grandTotalCents : sumJobTotals(jobs).total,
    summary,
    isChangedSinceSent:
      countMissingJobs(summary, tables.job) === 0 &&
      hasChangedSinceSent(summary, jobs, matchesSentTotal(summary, jobs)),
  };
}

/** The latest period first. */
export function listSummaryOverviews(
  tables: SummaryTables,
  status: Summary['status'],
): WorkOverview[] {
  return listActiveRecords(tables.summary)
    .filter((summary) => summary.status === status)
    .map((summary) => buildSummaryOverview(summary, tables))
    .sort(
      (left, right) =>
        compareStrings(right.period.toMonth, left.period.toMonth) ||
        (right.summary?.lastSharedAt ?? 0) - (left.summary?.lastSharedAt ?? 0) ||
        compareStrings(left.id, right.id),
    );
}

/** Each client's open and completed jobs that no summary holds. The largest total first. */
export function listUnsentWork(tables: SummaryTables): WorkOverview[] {
  const summarizedJobs = new Set(
    listActiveRecords(tables.summary).flatMap((summary) => listSummaryJobs(summary, tables.job)),
  );
  return [...groupJobsByClient(tables.job)]
    .flatMap(([clientId, clientJobs]) => {
      const jobs = clientJobs.filter(
        (job) => job.status !== 'archived' && !summarizedJobs.has(job),
      );
      const month = jobs[0]?.month;
      if (month === undefined) return [];
      const period = extendRangeToJobs({ fromMonth: month, toMonth: month }, jobs);
      return { id: clientId, clientId, period, jobs, totalCents: sumJobTotals(jobs).total };
    })
    .sort((left, right) => right.totalCents - left.totalCents || compareStrings(left.id, right.id));
}
