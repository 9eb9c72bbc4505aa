import type { AuthRepository } from '@mastrino/server';
import type { InMemoryDatabase } from './InMemoryDatabase';

export function createInMemoryAuthRepository(database: InMemoryDatabase): AuthRepository {
  function findUser(email: string) {
    return [...database.accounts.values()].find(({ user }) => user.email === email)?.user;
  }

  function findAccountSession(tokenHash: string) {
    for (const account of database.accounts.values()) {
      const session = account.sessions.find((candidate) => candidate.tokenHash === tokenHash);
      if (session) return { account, session };
    }
    return {};
  }

  return {
    createUser(user) {
      if (findUser(user.email)) return Promise.resolve(false);
      database.accounts.set(user.id, { user, sessions: [], latestCursor: 0, records: new Map() });
      return Promise.resolve(true);
    },

    findUserByEmail: (email) => Promise.resolve(findUser(email)),

    findUserById: (userId) => Promise.resolve(database.accounts.get(userId)?.user),

    deleteUser(userId) {
      if (database.accounts.delete(userId)) database.deletedUserIds.add(userId);
      return Promise.resolve();
    },

    createSession(user, session) {
      const account = database.accounts.get(user.id);
      if (account?.user.passwordHash !== user.passwordHash) return Promise.resolve(false);
      account.sessions.push({ ...session });
      return Promise.resolve(true);
    },

    findSession(tokenHash) {
      const { account, session } = findAccountSession(tokenHash);
      return Promise.resolve(account && { ...session, userId: account.user.id });
    },

    extendSession({ tokenHash, expiresAt }) {
      const { session } = findAccountSession(tokenHash);
      if (session) session.expiresAt = expiresAt;
      return Promise.resolve();
    },

    deleteSession(tokenHash) {
      const { account, session } = findAccountSession(tokenHash);
      if (account) account.sessions = account.sessions.filter((other) => other !== session);
      return Promise.resolve();
    },

    saveResetCode(userId, resetCode) {
      const account = database.accounts.get(userId);
      if (account) account.resetCode = { ...resetCode };
      return Promise.resolve();
    },

    consumeResetAttempt(userId, now) {
      const resetCode = database.accounts.get(userId)?.resetCode;
      if (!resetCode || resetCode.expiresAt <= now || resetCode.remainingAttempts === 0) {
        return Promise.resolve(undefined);
      }
      resetCode.remainingAttempts -= 1;
      return Promise.resolve(resetCode.codeHash);
    },

    redeemResetCode(userId, codeHash, passwordHash) {
      const account = database.accounts.get(userId);
      if (account?.resetCode?.codeHash !== codeHash) return Promise.resolve(false);
      account.user = { ...account.user, passwordHash };
      account.resetCode = undefined;
      account.sessions = [];
      return Promise.resolve(true);
    },

    deleteExpiredRows(now) {
      for (const account of database.accounts.values()) {
        account.sessions = account.sessions.filter(({ expiresAt }) => expiresAt > now);
        if (account.resetCode && account.resetCode.expiresAt <= now) account.resetCode = undefined;
      }
      return Promise.resolve();
    },
  };
}
