import type { Billing, PurchaseResult, RestoreResult } from '@mastrino/mobile/src/adapters/billing';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const FAKE_PRICE = '€19.99';
export const OWNERSHIP_STATES = ['not owned', 'owned', 'owned after restore'] as const;
export const PURCHASE_OUTCOMES = ['paid', 'cancelled', 'pending', 'failed'] as const;

export interface FakeBillingState {
  ownership: (typeof OWNERSHIP_STATES)[number] | 'awaiting payment';
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  isUnreachable: boolean;
}

export const INITIAL_BILLING_STATE: FakeBillingState = {
  ownership: 'not owned',
  purchaseOutcome: 'paid',
  isUnreachable: false,
};

/** Stands in for the App Store and Google Play, and responds from `store`. */
export class FakeBilling implements Billing {
  /** Awaited before each response. Replace it to delay or fail the store. */
  onRequest = () => Promise.resolve();

  constructor(
    readonly store: StoreApi<FakeBillingState> = createStore(() => INITIAL_BILLING_STATE),
  ) {}

  async getPrice(): Promise<string> {
    await this.readState();
    return FAKE_PRICE;
  }

  async isOwned(): Promise<boolean> {
    return (await this.readState()).ownership === 'owned';
  }

  async purchasePro(): Promise<PurchaseResult> {
    const { purchaseOutcome } = await this.readState();
    switch (purchaseOutcome) {
      case 'paid':
        this.setOwnership('owned');
        return 'owned';
      case 'pending':
        this.setOwnership('awaiting payment');
        return 'pending';
      case 'cancelled':
        return 'cancelled';
      case 'failed':
        throw new Error("The fake store's purchaseOutcome is 'failed'");
    }
  }

  async restore(): Promise<RestoreResult> {
    const { ownership } = await this.readState();
    if (ownership === 'not owned' || ownership === 'awaiting payment') return 'notOwned';
    this.setOwnership('owned');
    return 'owned';
  }

  subscribe(listener: () => void): () => void {
    return this.store.subscribe((state, previousState) => {
      if (state.ownership !== previousState.ownership) listener();
    });
  }

  setOwnership(ownership: FakeBillingState['ownership']): void {
    this.store.setState({ ownership });
  }

  private async readState(): Promise<FakeBillingState> {
    await this.onRequest();
    const state = this.store.getState();
    if (state.isUnreachable) throw new Error('The fake store is unreachable');
    return state;
  }
}
