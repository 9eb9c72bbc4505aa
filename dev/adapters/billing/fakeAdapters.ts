import type { BillingAdapters } from '@mastrino/mobile/src/adapters/billing';
import { FakeBilling } from './FakeBilling';

export function createFakeBillingAdapters() {
  return { billing: new FakeBilling() } satisfies BillingAdapters;
}
