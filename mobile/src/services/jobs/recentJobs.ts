// Suggestions that the editor draws from the latest jobs.
import type { Client } from '@mastrino/core';
import { partition, uniq, uniqBy } from 'es-toolkit/array';
import type { LocalJob, Table } from '../../stores/recordStore';
import { groupJobsByMonth } from '../../stores/selectors';
import { compareStrings, memoizeByIdentity } from '../../utils/collections';

const RECENT_JOB_COUNT = 200;
const SUGGESTION_COUNT = 6;

const listRecentJobs = memoizeByIdentity((jobTable: Table<'job'>): readonly LocalJob[] => {
  const jobsByMonth = groupJobsByMonth(jobTable);
  const recentJobs: LocalJob[] = [];
  for (const month of [...jobsByMonth.keys()].sort().reverse()) {
    if (recentJobs.length >= RECENT_JOB_COUNT) break;
    recentJobs.push(...(jobsByMonth.get(month) ?? []));
  }
  return recentJobs.sort(
    (left, right) => compareStrings(right.date, left.date) || right.updatedAt - left.updatedAt,
  );
});

export function listRecentClients(jobTable: Table<'job'>, clientTable: Table<'client'>): Client[] {
  return uniq(listRecentJobs(jobTable).map((job) => job.clientId))
    .flatMap((clientId) => clientTable.get(clientId) ?? [])
    .filter((client) => !client.deleted)
    .slice(0, SUGGESTION_COUNT);
}

/** The titles used for `clientId` come first. */
export function listRecentTitles(jobTable: Table<'job'>, clientId: string): string[] {
  const jobs = partition(listRecentJobs(jobTable), (job) => job.clientId === clientId).flat();
  const titles = jobs.map((job) => job.title).filter((title) => title !== '');
  return uniqBy(titles, (title) => title.toLowerCase()).slice(0, SUGGESTION_COUNT);
}

export function findLatestRate(jobTable: Table<'job'>): number | undefined {
  return listRecentJobs(jobTable).find((job) => job.rateCents > 0)?.rateCents;
}
