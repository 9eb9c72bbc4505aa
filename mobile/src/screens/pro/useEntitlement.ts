import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { getEntitlementStatus } from '../../services/entitlement/entitlementService';

/** For display only. A locked action goes through `useProGuard`. */
export function useEntitlement() {
  const { store, trialEndsAt } = useAccount().entitlement;
  const state = useStore(store);
  return { ...state, trialEndsAt, status: getEntitlementStatus(state) };
}
