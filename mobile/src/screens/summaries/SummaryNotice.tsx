import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import type { SummaryDetails } from '../../services/summaries/summaryDetails';
import { OmittedJobsNotice } from './OmittedJobsNotice';
import { useSummaryActions } from './useSummaryActions';

/** Says how the summary differs from what the client received, or what it still lacks. */
export function SummaryNotice({ details }: { details: SummaryDetails }) {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatters();
  const { archiveSummary } = useSummaryActions();
  const { summary, missingJobCount } = details;

  if (missingJobCount > 0) {
    const message = t('summaries.missingJobs', { count: missingJobCount });
    return <Notice tone="warning" icon={CloudDownload} message={message} />;
  }
  if (details.isChangedSinceSent)
    return <Notice tone="warning" icon={TriangleAlert} message={t('summaries.changedSinceSent')} />;
  if (summary.status === 'archived') return null;
  if (summary.lastSharedAt === undefined) return <OmittedJobsNotice summary={summary} />;

  const date = formatShortDate(summary.lastSharedAt);
  return details.isContentAsSent ? (
    <Notice
      icon={Send}
      message={t('summaries.unchangedSinceSent', { date })}
      action={{ label: t('summaries.moveToArchive'), onPress: () => archiveSummary(summary.id) }}
    />
  ) : (
    <Notice
      tone="warning"
      icon={Send}
      message={t('summaries.updatedSinceSent', {
        date,
        total: formatMoney(summary.grandTotalCents),
      })}
    />
  );
}
