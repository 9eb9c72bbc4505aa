import {
  createSqlRepositories,
  migrateDatabase,
  openDatabase,
  type Dependencies,
  type Repositories,
} from '@mastrino/server';
import { InMemoryDatabase } from './inMemory/InMemoryDatabase';
import { createInMemoryRepositories } from './inMemory/inMemoryRepositories';

/** A set of repositories, with the writes that only development needs. */
export interface Backend {
  repositories: Repositories;
  setTrialStartedAt: (userId: string, trialStartedAt: number) => Promise<void>;
  expireSessions: (userId: string) => Promise<void>;
  close: () => Promise<void>;
}

export async function openSqlBackend(
  databaseUrl: string,
  logger: Dependencies['logger'],
): Promise<Backend> {
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, logger);
  return {
    repositories: createSqlRepositories(database),
    async setTrialStartedAt(userId, trialStartedAt) {
      const sql = 'UPDATE users SET trial_started_at = $2 WHERE id = $1';
      await database.query(sql, [userId, trialStartedAt]);
    },
    async expireSessions(userId) {
      await database.query('UPDATE sessions SET expires_at = 0 WHERE user_id = $1', [userId]);
    },
    close: () => database.close(),
  };
}

export function createInMemoryBackend(): Backend {
  const database = new InMemoryDatabase();
  return {
    repositories: createInMemoryRepositories(database),
    setTrialStartedAt(userId, trialStartedAt) {
      const account = database.accounts.get(userId);
      if (account) account.user = { ...account.user, trialStartedAt };
      return Promise.resolve();
    },
    expireSessions(userId) {
      for (const session of database.accounts.get(userId)?.sessions ?? []) session.expiresAt = 0;
      return Promise.resolve();
    },
    close: () => Promise.resolve(),
  };
}
