import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../i18n/describeError';
import type { Tone } from '../../theme';
import { useEntitlement } from './useEntitlement';
import { useRestorePurchase } from './useRestorePurchase';
import { useStorePrice } from './useStorePrice';

export function usePaywall() {
  const { t } = useTranslation();
  const { entitlement } = useAccount();
  const { isPurchasePending } = useEntitlement();
  const { price, loadPrice } = useStorePrice();
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: unknown) => setErrorMessage(describeError(error));
  const purchase = useAsyncAction(() => entitlement.purchasePro(), showError);
  const restore = useRestorePurchase(showError);

  /** The store shows one prompt at a time. */
  function startStoreRequest(sendRequest: () => void): void {
    if (purchase.isRunning || restore.isRunning) return;
    setErrorMessage(undefined);
    sendRequest();
  }

  function getNotice(): { tone: Tone; message: string } | undefined {
    if (errorMessage) return { tone: 'error', message: errorMessage };
    if (isPurchasePending) return { tone: 'warning', message: t('pro.pendingDetail') };
    if (price.status === 'unavailable')
      return { tone: 'warning', message: t('pro.storeUnreachable') };
    return undefined;
  }

  return {
    price,
    notice: getNotice(),
    isPurchasing: purchase.isRunning,
    isRestoring: restore.isRunning,
    reloadPrice: () => startStoreRequest(loadPrice),
    purchasePro: () => startStoreRequest(purchase.run),
    restorePurchase: () => startStoreRequest(restore.run),
  };
}
