import type { Adapters } from '@mastrino/mobile/src/adapters';
import { getSessionManager } from '@mastrino/mobile/src/hooks/useSessionManager';
import { createSessionRepository } from '@mastrino/mobile/src/repositories/sessionRepository';
import { TRIAL_DURATION_MS } from '@mastrino/mobile/src/services/entitlement/trial';
import { controlClient } from '../../preview/serverControl';

/** Moves the trial's start on the server and in the stored session, then reopens the account. */
export async function setTrialTimeLeft(adapters: Adapters, timeLeftMs: number): Promise<void> {
  const repository = createSessionRepository(adapters);
  const session = await repository.readSession();
  if (!session) throw new Error('setTrialTimeLeft was called while signed out');

  const trialStartedAt = Date.now() + timeLeftMs - TRIAL_DURATION_MS;
  await controlClient.put(`/accounts/${session.userId}/trial`, { trialStartedAt });
  await repository.writeSession({ ...session, trialStartedAt });

  const sessionManager = getSessionManager(adapters);
  await sessionManager.closeAccount();
  await sessionManager.openStoredSession();
}
