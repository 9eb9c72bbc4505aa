import { create } from 'zustand';

interface PaywallRequest {
  /** What the user asked for. It runs if pro is unlocked while the paywall is open. */
  action?: () => void;
}

export const usePaywallStore = create<{ request?: PaywallRequest }>(() => ({}));

export function openPaywall(action?: () => void): void {
  usePaywallStore.setState({ request: { action } });
}

export function closePaywall(): void {
  usePaywallStore.setState({ request: undefined });
}
