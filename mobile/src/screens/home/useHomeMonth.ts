import { sumJobTotals } from '@mastrino/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useTable } from '../../hooks/useTables';
import { homeMonthStore } from '../../stores/homeMonthStore';
import { compareJobsNewestFirst, groupJobsByMonth } from '../../stores/selectors';
import { getCurrentMonth } from '../../utils/calendar';
import { groupByKey } from '../../utils/collections';

/** The selected month and its jobs by client, the client with the latest job first. */
export function useHomeMonth() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { foregroundMonitor } = useAdapters();
  const jobTable = useTable('job');
  const clientTable = useTable('client');
  const currentMonth = useSyncExternalStore(foregroundMonitor.subscribe, getCurrentMonth);
  const month = useStore(homeMonthStore).month ?? currentMonth;

  const jobs = useMemo(
    () => [...(groupJobsByMonth(jobTable).get(month) ?? [])].sort(compareJobsNewestFirst),
    [jobTable, month],
  );
  const sections = useMemo(
    () =>
      Array.from(
        groupByKey(jobs, (job) => job.clientId),
        ([clientId, items]) => ({
          id: clientId,
          title: clientTable.get(clientId)?.name ?? t('common.client'),
          amount: formatMoney(sumJobTotals(items).total),
          items,
        }),
      ),
    [jobs, clientTable, formatMoney, t],
  );

  return { month, jobs, sections };
}
