import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { SectionedList } from '../../components/SectionedList';
import { useFormatters } from '../../hooks/useFormatters';
import type { SummaryDetails } from '../../services/summaries/summaryDetails';
import { buildMonthSections } from '../../utils/sections';
import { ExportNotices } from '../exports/ExportNotices';
import { SummaryCard } from './SummaryCard';
import { SummaryJobItem } from './SummaryJobItem';
import { SummaryNotice } from './SummaryNotice';
import { useBillingConflicts } from './useBillingConflicts';
import { useSummaryActions } from './useSummaryActions';

export function SummaryJobList({ details }: { details: SummaryDetails }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { changeJobs } = useSummaryActions();
  const { summary } = details;
  const { jobs, period } = details.snapshot;
  const conflicts = useBillingConflicts(summary.clientId, summary.id);
  const isSingleMonth = period.fromMonth === period.toMonth;
  const sections = useMemo(() => {
    const months = buildMonthSections(jobs, formatters);
    return isSingleMonth ? months.map(({ id, items }) => ({ id, items })) : months;
  }, [jobs, isSingleMonth, formatters]);

  return (
    <SectionedList
      sections={sections}
      renderItem={(job) => (
        <SummaryJobItem
          job={job}
          conflict={conflicts.get(job.id)}
          hasDivider={job !== jobs.at(-1)}
        />
      )}
      anchorsVisibleRows
      syncsOnPull
      header={
        <>
          <SummaryCard details={details} />
          <SummaryNotice details={details} />
          {summary.status === 'open' && <ExportNotices />}
        </>
      }
      emptyState={
        summary.status === 'open' && details.missingJobCount === 0 ? (
          <EmptyState
            icon={Wrench}
            title={t('summaries.noJobsTitle')}
            message={t('summaries.noJobsMessage')}
          >
            <ActionButton
              variant="tonal"
              label={t('summaries.changeJobs')}
              onPress={() => changeJobs(summary.id)}
            />
          </EmptyState>
        ) : undefined
      }
    />
  );
}
