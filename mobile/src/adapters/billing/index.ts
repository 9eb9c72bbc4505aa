import {
  getStoreBillingModule,
  type PurchaseResult,
  type RestoreResult,
} from '../../../modules/store-billing';

export type { PurchaseResult, RestoreResult };

/** The non-consumable product's id in App Store Connect and in the Play Console. */
const PRO_PRODUCT_ID = 'app.mastrino.pro';

/** The phone's store. Every method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** Formatted by the store, in the currency of the user's store account. */
  getPrice(): Promise<string>;
  /** `false` is definite: pro was never bought, or was refunded. */
  isOwned(): Promise<boolean>;
  purchasePro(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Reports that ownership may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createStoreBilling(): Billing {
  const nativeModule = getStoreBillingModule();
  const getPrice = () => nativeModule.getPrice(PRO_PRODUCT_ID);
  /** Offline, an empty store cache also reads as not owned. A price query rejects then. */
  const checkStoreReachable = getPrice;

  return {
    getPrice,
    async isOwned() {
      const isOwned = await nativeModule.isOwned(PRO_PRODUCT_ID);
      if (!isOwned) await checkStoreReachable();
      return isOwned;
    },
    purchasePro: () => nativeModule.purchase(PRO_PRODUCT_ID),
    async restore() {
      const result = await nativeModule.restore(PRO_PRODUCT_ID);
      if (result === 'notOwned') await checkStoreReachable();
      return result;
    },
    subscribe(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
