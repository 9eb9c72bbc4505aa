import type { Adapters } from '../../adapters';

export interface EntitlementService {
  stop(): void;
}

export function startEntitlementService(_options: {
  adapters: Adapters;
  trialStartedAt: number;
}): Promise<EntitlementService> {
  return Promise.resolve({ stop() {} });
}
