import type { ShareOutcome } from '../../adapters/exports/shareSheet';
import { showToast } from '../../components/Toasts';
import { i18n } from '../../i18n';
import { requestConfirmation } from '../../stores/confirmationStore';

function confirmSent(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('summaries.confirmSent.title'),
    message: i18n.t('summaries.confirmSent.message'),
    confirmLabel: i18n.t('summaries.confirmSent.confirm'),
    cancelLabel: i18n.t('summaries.confirmSent.cancel'),
    isDismissable: false,
  });
}

/**
 * Calls `completeShare` if the share sheet or, failing that, the user says that the file was sent.
 * `completeShare` resolves with whether it archived the summary.
 */
export async function archiveIfSent(
  outcome: ShareOutcome,
  completeShare: () => Promise<boolean>,
): Promise<void> {
  if (outcome === 'cancelled' || (outcome === 'unknown' && !(await confirmSent()))) return;
  const isArchived = await completeShare();
  showToast(i18n.t(isArchived ? 'summaries.archived' : 'summaries.changedDuringShare'));
}
