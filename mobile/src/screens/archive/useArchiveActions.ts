import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProGuard } from '../../hooks/useProGuard';
import { prepareJobShare } from '../../services/archive/jobShare';
import type { ExportFormat } from '../../services/exports/exportFormats';
import { reopenJob } from '../../services/jobs/jobLifecycle';
import { reopenSummary } from '../../services/summaries/summaryLifecycle';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { LocalJob } from '../../stores/recordStore';
import { useDocumentShare } from '../exports/useDocumentShare';
import { useSummaryShare } from '../summaries/useSummaryShare';
import { isSummaryItem, type ArchiveItem } from './useArchive';

export type ArchiveActions = ReturnType<typeof useArchiveActions>;

export function useArchiveActions() {
  const { t } = useTranslation();
  const { database } = useAccount();
  const runWithPro = useProGuard();
  const summaryShare = useSummaryShare();
  const jobShare = useDocumentShare();

  const jobSharing = useAsyncAction(async (job: LocalJob, format: ExportFormat) => {
    const { snapshot, mayDifferFromSent } = await prepareJobShare(database, job);
    const isConfirmed =
      !mayDifferFromSent ||
      (await requestConfirmation({
        title: t('summaries.changedSinceSent'),
        message: t('archive.changedJobMessage'),
        confirmLabel: t('summaries.alreadySent.confirm'),
      }));
    if (isConfirmed) await jobShare.shareDocument(snapshot, format);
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
