import { useEffect } from 'react';
import { showToast } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { i18n } from '../../i18n';
import { closePaywall, usePaywallStore } from '../../stores/paywallStore';
import { PaywallSheet } from './PaywallSheet';

/** Follows a purchase, a restore and a pending payment that settles alike. */
function handleUnlock(): void {
  const { request } = usePaywallStore.getState();
  closePaywall();
  showToast(i18n.t('pro.status.pro'));
  request?.action?.();
}

/** Rendered once, while an account is open. */
export function PaywallHost() {
  const { store } = useAccount().entitlement;
  const isOpen = usePaywallStore((state) => state.request !== undefined);

  useEffect(() => {
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.proUnlocked && !previousState.proUnlocked) handleUnlock();
    });
    return () => {
      unsubscribe();
      closePaywall();
    };
  }, [store]);

  return isOpen && <PaywallSheet onClose={closePaywall} />;
}
