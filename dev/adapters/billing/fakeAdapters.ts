import type { BillingAdapters } from '@mastrino/mobile/src/adapters/billing';

export function createFakeBillingAdapters() {
  return {} satisfies BillingAdapters;
}
