import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import {
  archiveSentSummary,
  deleteSummary,
  reopenSummary,
} from '../../services/summaries/summaryLifecycle';
import { confirmDeletion } from '../../stores/confirmationStore';

export function useSummaryActions() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { database } = useAccount();

  const reopening = useAsyncAction(async (summaryId: string) => {
    await reopenSummary(database, summaryId);
    showToast(t('summaries.reopened'));
  });

  const archiving = useAsyncAction(async (summaryId: string) => {
    const isArchived = await archiveSentSummary(database, summaryId);
    showToast(t(isArchived ? 'summaries.archived' : 'summaries.shareToArchive'));
  });

  const deletion = useAsyncAction(async (summaryId: string) => {
    if (!(await confirmDeletion(t('summaries.deleteTitle'), t('summaries.deleteMessage')))) return;
    await deleteSummary(database, summaryId);
    goBack();
  });

  return {
    reopenSummary: reopening.run,
    archiveSummary: archiving.run,
    deleteSummary: deletion.run,
    changeJobs: (summaryId: string) => router.navigate(`/summaries/${summaryId}/edit`),
  };
}
