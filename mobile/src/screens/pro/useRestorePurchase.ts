import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { UserError } from '../../utils/UserError';

/** Finding no purchase counts as an error. Without `onError`, errors appear in a toast. */
export function useRestorePurchase(onError?: (error: unknown) => void) {
  const { t } = useTranslation();
  const { entitlement } = useAccount();
  return useAsyncAction(async () => {
    const result = await entitlement.restorePurchase();
    if (result === 'notOwned') {
      const { isPurchasePending } = entitlement.store.getState();
      throw new UserError(isPurchasePending ? 'pro.stillPending' : 'pro.nothingToRestore');
    }
    if (result === 'owned') showToast(t('pro.restored'));
  }, onError);
}
