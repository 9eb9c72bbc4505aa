import { createInMemoryRepositories, InMemoryDatabase } from '@mastrino/dev/server';
import { createSyncService } from '@mastrino/server';
import type { SyncEndpoint } from './SimulatedDevice';

const USER_ID = 'user-1';

/** The server's real sync logic for one account, in memory and without HTTP. */
export async function createSimulatedServer(pageLimits: { maxRecords?: number } = {}) {
  const database = new InMemoryDatabase();
  const repositories = createInMemoryRepositories(database);
  await repositories.auth.createUser({
    id: USER_ID,
    email: 'user@example.com',
    passwordHash: '',
    trialStartedAt: 0,
  });
  const { readChanges } = repositories.sync;
  repositories.sync.readChanges = (userId, since, limits) =>
    readChanges(userId, since, { ...limits, ...pageLimits });
  const service = createSyncService({ repositories, getNow: () => 1 });
  const endpoint: SyncEndpoint = {
    pushOps: (request) => service.pushOps(USER_ID, JSON.parse(JSON.stringify(request))),
    pullChanges: (since) => service.pullChanges(USER_ID, since).then(JSON.parse),
  };

  /** Returns the function that restores the backup. */
  function createBackup() {
    const backup = database.createBackup();
    return async () => {
      database.restoreBackup(backup);
      await repositories.sync.renewGeneration();
    };
  }

  return { ...endpoint, createBackup };
}
