import { normalizeSearchText } from '@mastrino/core';
import type { LocalJob, Table } from '../../stores/recordStore';
import { compareJobsNewestFirst, listActiveRecords } from '../../stores/selectors';
import { memoizeByIdentity } from '../../utils/collections';
import { filterByQuery, getSearchableName } from '../../utils/search';

export type JobSearchIndex = readonly { job: LocalJob; text: string }[];

const getSearchableText = memoizeByIdentity((job: LocalJob) =>
  normalizeSearchText([job.title, job.description, job.notes].join(' ')),
);

export function buildJobSearchIndex(
  jobTable: Table<'job'>,
  clientTable: Table<'client'>,
): JobSearchIndex {
  return listActiveRecords(jobTable)
    .sort(compareJobsNewestFirst)
    .map((job) => {
      const client = clientTable.get(job.clientId);
      return { job, text: `${getSearchableText(job)} ${client ? getSearchableName(client) : ''}` };
    });
}

/** Matches title, description, notes and client name. Newest first. */
export function searchJobs(index: JobSearchIndex, query: string): LocalJob[] {
  return filterByQuery(index, query, ({ text }) => text).map(({ job }) => job);
}
