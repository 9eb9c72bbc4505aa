import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSessionManager } from '../../hooks/useSessionManager';
import { listPendingChanges } from '../../services/sync/pendingChanges';
import { requestConfirmation } from '../../stores/confirmationStore';

export function useSignOut(): () => void {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const account = useAccount();

  return useAsyncAction(async () => {
    const pendingCount = listPendingChanges(account.database.getTables()).length;
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message:
        pendingCount > 0
          ? t('account.signOutPending', { count: pendingCount })
          : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) await sessionManager.signOut(account);
  }).run;
}
