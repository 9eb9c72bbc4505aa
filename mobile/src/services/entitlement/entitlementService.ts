import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters';
import type { RestoreResult } from '../../adapters/billing';
import { createOwnershipRepository } from '../../repositories/ownershipRepository';
import { UserError } from '../../utils/UserError';
import { getMsUntilNextTrialDay, getTrialDaysLeft, TRIAL_DURATION_MS } from './trial';

export interface EntitlementState {
  /** The store's last definite response. */
  proUnlocked: boolean;
  /** Not stored, because neither store reports a pending payment that was declined. */
  isPurchasePending: boolean;
  trialDaysLeft: number;
}

export type EntitlementStatus = 'trial' | 'expired' | 'pro';

export interface EntitlementService {
  readonly store: StoreApi<EntitlementState>;
  readonly trialEndsAt: number;
  /** Whether the pro features may be used at this moment. */
  isEntitled(): boolean;
  /** The outcome appears in `store`. A failure rejects with a `UserError`. */
  purchasePro(): Promise<void>;
  /** A failure rejects with a `UserError`. */
  restorePurchase(): Promise<RestoreResult>;
  stopUpdates(): void;
}

interface EntitlementOptions {
  adapters: Pick<Adapters, 'billing' | 'foregroundMonitor' | 'networkMonitor' | 'openStorage'>;
  trialStartedAt: number;
}

export function getEntitlementStatus(state: EntitlementState): EntitlementStatus {
  if (state.proUnlocked) return 'pro';
  return state.trialDaysLeft > 0 ? 'trial' : 'expired';
}

/** Resolves with the cached ownership, and queries the store in the background. */
export async function startEntitlementService({
  adapters,
  trialStartedAt,
}: EntitlementOptions): Promise<EntitlementService> {
  const { billing, foregroundMonitor, networkMonitor } = adapters;
  const repository = createOwnershipRepository(adapters);
  const trialEndsAt = trialStartedAt + TRIAL_DURATION_MS;
  const proUnlocked = await repository.readProUnlocked();
  const store = createStore<EntitlementState>(() => ({
    proUnlocked,
    isPurchasePending: false,
    trialDaysLeft: 0,
  }));
  let trialTimer: ReturnType<typeof setTimeout> | undefined;
  /** Counts ownership queries, so that a slow response cannot overwrite a newer one. */
  let queryCount = 0;
  let appliedQueryNumber = 0;

  function updateTrial(): void {
    const now = Date.now();
    store.setState({ trialDaysLeft: getTrialDaysLeft(trialEndsAt, now) });
    clearTimeout(trialTimer);
    if (now < trialEndsAt)
      trialTimer = setTimeout(updateTrial, getMsUntilNextTrialDay(trialEndsAt, now));
  }

  function applyOwnership(isOwned: boolean, queryNumber = ++queryCount): void {
    if (queryNumber < appliedQueryNumber) return;
    appliedQueryNumber = queryNumber;
    store.setState({ proUnlocked: isOwned, ...(isOwned && { isPurchasePending: false }) });
    // A full disk must not withhold a purchase. The store's next response repeats the write.
    repository.writeProUnlocked(isOwned).catch(console.error);
  }

  function refreshOwnership(): void {
    const queryNumber = ++queryCount;
    billing.isOwned().then(
      (isOwned) => applyOwnership(isOwned, queryNumber),
      // An unreachable store keeps the last response.
      () => undefined,
    );
  }

  function refreshEntitlement(): void {
    updateTrial();
    refreshOwnership();
  }

  refreshEntitlement();
  const unsubscribeFunctions = [
    billing.subscribe(refreshOwnership),
    networkMonitor.subscribe((isConnected) => isConnected && refreshOwnership()),
    // Timers do not run in the background.
    foregroundMonitor.subscribe((isForeground) => isForeground && refreshEntitlement()),
  ];

  return {
    store,
    trialEndsAt,

    isEntitled() {
      updateTrial();
      return getEntitlementStatus(store.getState()) !== 'expired';
    },

    async purchasePro() {
      const result = await billing.purchasePro().catch((cause: unknown) => {
        throw new UserError('pro.purchaseFailed', {}, { cause });
      });
      if (result === 'owned') applyOwnership(true);
      if (result === 'pending')
        store.setState((state) => ({ isPurchasePending: !state.proUnlocked }));
    },

    async restorePurchase() {
      const result = await billing.restore().catch((cause: unknown) => {
        throw new UserError('pro.storeUnreachable', {}, { cause });
      });
      if (result !== 'cancelled') applyOwnership(result === 'owned');
      return result;
    },

    stopUpdates() {
      clearTimeout(trialTimer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      // Responses still in flight could overwrite the cache of the next account's service.
      appliedQueryNumber = Infinity;
    },
  };
}
