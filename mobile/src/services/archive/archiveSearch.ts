import type { LocalJob, Tables } from '../../stores/recordStore';
import { isMonthInRange } from '../../utils/monthRanges';
import { filterByQuery, getSearchableName } from '../../utils/search';
import { buildJobSearchIndex, searchJobs, type JobSearchIndex } from '../jobs/jobSearch';
import { listSummaryOverviews, type WorkOverview } from '../summaries/summaryOverviews';

interface ArchiveIndex {
  summaries: readonly { overview: WorkOverview; clientText: string }[];
  jobs: JobSearchIndex;
}

export interface ArchiveFilter {
  query: string;
  month?: string;
  clientId?: string;
}

/** The archived summaries, and the completed and archived jobs. Newest first. */
export function buildArchiveIndex(
  tables: Pick<Tables, 'client' | 'job' | 'summary'>,
): ArchiveIndex {
  return {
    summaries: listSummaryOverviews(tables, 'archived').map((overview) => {
      const client = tables.client.get(overview.clientId);
      return { overview, clientText: client ? getSearchableName(client) : '' };
    }),
    jobs: buildJobSearchIndex(tables.job, tables.client).filter(({ job }) => job.status !== 'open'),
  };
}

/**
 * A summary matches every month of its period, and a query that matches its client or one of its
 * jobs.
 */
export function searchArchive(
  index: ArchiveIndex,
  { query, month, clientId }: ArchiveFilter,
): { summaries: WorkOverview[]; jobs: LocalJob[] } {
  const matchingJobs = new Set(searchJobs(index.jobs, query));
  const matchingEntries = new Set(
    filterByQuery(index.summaries, query, ({ clientText }) => clientText),
  );
  const matchesClient = (item: { clientId: string }) => !clientId || item.clientId === clientId;
  return {
    summaries: index.summaries
      .filter(
        (entry) =>
          matchingEntries.has(entry) || entry.overview.jobs.some((job) => matchingJobs.has(job)),
      )
      .map(({ overview }) => overview)
      .filter(matchesClient)
      .filter(({ period }) => !month || isMonthInRange(month, period)),
    jobs: [...matchingJobs].filter((job) => matchesClient(job) && (!month || job.month === month)),
  };
}
