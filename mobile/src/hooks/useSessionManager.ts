import { SessionManager } from '../services/account/SessionManager';
import type { Adapters } from '../adapters';
import { memoizeByIdentity } from '../utils/collections';
import { useAdapters } from './useAdapters';

/** Android remounts the React tree with its activity, and an account must be opened only once. */
export const getSessionManager = memoizeByIdentity((adapters: Adapters) => {
  const sessionManager = new SessionManager(adapters);
  void sessionManager.openStoredSession();
  return sessionManager;
});

export function useSessionManager(): SessionManager {
  return getSessionManager(useAdapters());
}
