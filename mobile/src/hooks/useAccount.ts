import { createContext, use } from 'react';
import type { Account } from '../services/account/openAccount';

export const AccountContext = createContext<Account | undefined>(undefined);

/** The signed-in account: its local database and its background services. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called while signed out');
  return account;
}
