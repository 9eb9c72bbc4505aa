import { useCallback } from 'react';
import { openPaywall } from '../stores/paywallStore';
import { useAccount } from './useAccount';

/** The returned function runs `action` if the user is entitled, and otherwise after a purchase. */
export function useProGuard(): (action: () => void) => void {
  const { entitlement } = useAccount();
  return useCallback(
    (action) => (entitlement.isEntitled() ? action() : openPaywall(action)),
    [entitlement],
  );
}
