import { sumBy } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useTable } from '../../hooks/useTables';
import {
  buildArchiveIndex,
  searchArchive,
  type ArchiveFilter,
} from '../../services/archive/archiveSearch';
import type { WorkOverview } from '../../services/summaries/summaryOverviews';
import type { LocalJob } from '../../stores/recordStore';
import { groupByKey } from '../../utils/collections';
import { buildMonthSections, type ListSection } from '../../utils/sections';

export type ArchiveItem = WorkOverview | LocalJob;

export function isSummaryItem(item: ArchiveItem): item is WorkOverview {
  return 'period' in item;
}

export function useArchive() {
  const formatters = useFormatters();
  const clientTable = useTable('client');
  const jobTable = useTable('job');
  const summaryTable = useTable('summary');
  const index = useMemo(
    () => buildArchiveIndex({ client: clientTable, job: jobTable, summary: summaryTable }),
    [clientTable, jobTable, summaryTable],
  );
  const hasOnlyJobs = index.summaries.length === 0 && index.jobs.length > 0;
  const [tab, selectTab] = useState<'summaries' | 'jobs'>(hasOnlyJobs ? 'jobs' : 'summaries');
  const [filter, setFilter] = useState<ArchiveFilter>({ query: '' });
  const results = useMemo(() => searchArchive(index, filter), [index, filter]);

  const sections = useMemo((): ListSection<ArchiveItem>[] => {
    if (tab === 'jobs') return buildMonthSections(results.jobs, formatters);
    return Array.from(
      groupByKey(results.summaries, ({ period }) => period.toMonth),
      ([month, items]) => ({
        id: month,
        title: formatters.formatMonth(month),
        amount: formatters.formatMoney(sumBy(items, (overview) => overview.totalCents)),
        items,
      }),
    );
  }, [tab, results, formatters]);

  return {
    tab,
    selectTab,
    filter,
    changeFilter: (change: Partial<ArchiveFilter>) =>
      setFilter((current) => ({ ...current, ...change })),
    results,
    sections,
  };
}
