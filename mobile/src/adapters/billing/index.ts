export type BillingAdapters = Record<never, never>;

export function createBillingAdapters(): BillingAdapters {
  return {};
}
