import type { BillingAdapters } from '@mastrino/mobile/src/adapters/billing';

export function createPreviewBillingAdapters(): BillingAdapters {
  return {};
}
