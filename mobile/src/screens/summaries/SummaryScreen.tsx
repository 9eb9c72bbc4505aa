import type { Summary } from '@mastrino/core';
import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useTables } from '../../hooks/useTables';
import type { ExportFormat } from '../../services/exports/exportFormats';
import { ExportProgressDialog } from '../exports/ExportProgressDialog';
import { NotFoundScreen } from '../root/NotFoundScreen';
import { SummaryFooter } from './SummaryFooter';
import { SummaryHeaderAction } from './SummaryHeaderAction';
import { SummaryJobList } from './SummaryJobList';
import { useDroppedJobToast } from './useDroppedJobToast';
import { useSummaryDetails } from './useSummaryDetails';
import { useSummaryShare } from './useSummaryShare';

export function SummaryScreen() {
  const { t } = useTranslation();
  const { summaryId } = useLocalSearchParams<{ summaryId: string }>();
  const summary = useTables((tables) => tables.summary.get(summaryId));
  const { shareSummary, activeExport } = useSummaryShare();
  if (!summary) return <NotFoundScreen />;

  return (
    <Screen
      title={t('summaries.summary')}
      actions={!summary.deleted && <SummaryHeaderAction summary={summary} />}
    >
      {summary.deleted ? (
        <EmptyState
          icon={FileX}
          title={t('summaries.deletedTitle')}
          message={t('summaries.deletedMessage')}
        />
      ) : (
        <SummaryContent summary={summary} onShare={(format) => shareSummary(summaryId, format)} />
      )}
      <ExportProgressDialog activeExport={activeExport} />
    </Screen>
  );
}

interface SummaryContentProps {
  summary: Summary;
  onShare: (format: ExportFormat) => void;
}

function SummaryContent({ summary, onShare }: SummaryContentProps) {
  const { details, errorMessage } = useSummaryDetails(summary);
  useDroppedJobToast(summary);
  if (errorMessage) return <EmptyState icon={CircleAlert} tone="error" title={errorMessage} />;
  if (!details) return <LoadingState />;
  return (
    <>
      <SummaryJobList details={details} />
      <SummaryFooter details={details} onShare={onShare} />
    </>
  );
}
