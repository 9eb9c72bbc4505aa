import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { useFormatters } from '../../hooks/useFormatters';
import { useTable } from '../../hooks/useTables';
import { listSummaryOverviews, listUnsentWork } from '../../services/summaries/summaryOverviews';
import { WorkOverviewRow } from './WorkOverviewRow';

export function SummariesScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const jobTable = useTable('job');
  const summaryTable = useTable('summary');
  const sections = useMemo(() => {
    const tables = { job: jobTable, summary: summaryTable };
    return [
      {
        id: 'open',
        title: t('summaries.openSummaries'),
        items: listSummaryOverviews(tables, 'open'),
      },
      { id: 'unsent', title: t('summaries.unsentWork'), items: listUnsentWork(tables) },
    ].map((section) => ({
      ...section,
      amount: formatMoney(sumBy(section.items, (overview) => overview.totalCents)),
    }));
  }, [jobTable, summaryTable, formatMoney, t]);

  return (
    <Screen title={t('summaries.title')}>
      <SectionedList
        sections={sections}
        renderItem={(overview) => <WorkOverviewRow overview={overview} />}
        syncsOnPull
        emptyState={
          <EmptyState
            icon={FileText}
            title={t('summaries.emptyTitle')}
            message={t('summaries.emptyMessage')}
          >
            <ActionButton
              variant="text"
              label={t('summaries.openArchive')}
              onPress={() => router.navigate('/archive')}
            />
          </EmptyState>
        }
      />
      <FloatingButton
        label={t('summaries.new')}
        onPress={() => router.navigate('/summaries/new')}
      />
    </Screen>
  );
}
