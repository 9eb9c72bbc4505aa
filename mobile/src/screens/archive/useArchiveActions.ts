import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProGuard } from '../../hooks/useProGuard';
import { completeJobShare, prepareJobShare } from '../../services/archive/jobShare';
import type { ExportFormat } from '../../services/exports/exportFormats';
import { reopenJob } from '../../services/jobs/jobLifecycle';
import { reopenSummary } from '../../services/summaries/summaryLifecycle';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { LocalJob } from '../../stores/recordStore';
import { useDocumentShare } from '../exports/useDocumentShare';
import { archiveIfSent } from '../summaries/archiveIfSent';
import { useSummaryShare } from '../summaries/useSummaryShare';
import { isSummaryItem, type ArchiveItem } from './useArchive';

export type ArchiveActions = ReturnType<typeof useArchiveActions>;

export function useArchiveActions() {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { createId } = useAdapters();
  const runWithPro = useProGuard();
  const summaryShare = useSummaryShare();
  const jobShare = useDocumentShare();

  const jobSharing = useAsyncAction(async (job: LocalJob, format: ExportFormat) => {
    const share = await prepareJobShare(database, job);
    const isConfirmed =
      !share.mayDifferFromSent ||
      (await requestConfirmation({
        title: t('summaries.changedSinceSent'),
        message: t('archive.changedJobMessage'),
        confirmLabel: t('summaries.alreadySent.confirm'),
      }));
    if (!isConfirmed) return;

    const outcome = await jobShare.shareDocument(share.snapshot, format);
    if (share.isFirstShare)
      await archiveIfSent(outcome, () => completeJobShare(database, share, createId()));
  });

  // The Archive no longer lists a reopened item, so the app navigates to its screen.
  const reopening = useAsyncAction(async (item: ArchiveItem) => {
    if (isSummaryItem(item)) {
      await reopenSummary(database, item.id);
      showToast(t('summaries.reopened'));
      router.navigate(`/summaries/${item.id}`);
    } else {
      await reopenJob(database, item.id);
      showToast(t('jobEditor.reopened'));
      router.navigate(`/jobs/${item.id}`);
    }
  });

  function shareItem(item: ArchiveItem, format: ExportFormat): void {
    if (isSummaryItem(item)) summaryShare.shareSummary(item.id, format);
    else runWithPro(() => jobSharing.run(item, format));
  }

  return {
    activeExport: summaryShare.activeExport ?? jobShare.activeExport,
    shareItem,
    reopenItem: reopening.run,
  };
}
