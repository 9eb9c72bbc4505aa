import type { Job } from '@mastrino/core';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useProGuard } from '../../hooks/useProGuard';
import { getJobTitle } from '../../i18n/getJobTitle';
import type { ExportFormat } from '../../services/exports/exportFormats';
import { completeSummaryShare, prepareSummaryShare } from '../../services/summaries/summaryShare';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useDocumentShare } from '../exports/useDocumentShare';
import { archiveIfSent } from './archiveIfSent';

const MAX_NAMED_JOB_COUNT = 50;

export function useSummaryShare() {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatters();
  const { database } = useAccount();
  const { shareDocument, activeExport } = useDocumentShare();
  const runWithPro = useProGuard();

  function confirmSendingAgain(jobs: Job[]): Promise<boolean> {
    const lines = jobs.slice(0, MAX_NAMED_JOB_COUNT).map((job) => {
      const title = getJobTitle(job, t);
      return `• ${title}, ${formatShortDate(job.date)}, ${formatMoney(job.totals.total)}`;
    });
    if (jobs.length > lines.length)
      lines.push(t('summaries.alreadySent.more', { count: jobs.length - lines.length }));
    return requestConfirmation({
      title: t('summaries.alreadySent.title', { count: jobs.length }),
      message: [t('summaries.alreadySent.message'), '', ...lines].join('\n'),
      confirmLabel: t('summaries.alreadySent.confirm'),
    });
  }

  const sharing = useAsyncAction(async (summaryId: string, format: ExportFormat) => {
    const share = await prepareSummaryShare(database, summaryId);
    const { alreadySentJobs } = share;
    if (alreadySentJobs.length > 0 && !(await confirmSendingAgain(alreadySentJobs))) return;

    const outcome = await shareDocument(share.snapshot, format);
    if (!share.isArchived)
      await archiveIfSent(outcome, () => completeSummaryShare(database, share));
  });

  return {
    activeExport,
    shareSummary: (summaryId: string, format: ExportFormat) =>
      runWithPro(() => sharing.run(summaryId, format)),
  };
}
