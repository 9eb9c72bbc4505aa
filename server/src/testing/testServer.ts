import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApp } from '../app';
import { MIN_PASSWORD_HASH_COST } from '../auth/passwordHash';
import { openDatabase } from '../database/database';
import { createSqlRepositories } from '../database/sqlRepositories';
import type { Dependencies } from '../dependencies';
import { startHttpServer } from '../http/httpServer';
import { createLogger } from '../logger';
import { runMaintenance } from '../maintenance';
import { openDiskMediaStorage } from '../media/diskMediaStorage';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { TestClient } from './TestClient';
import { createTestDatabase, type TestDatabase } from './testDatabase';

/** What the `setUp…` functions open is closed after the test file, in reverse order. */
const cleanups: (() => Promise<unknown>)[] = [];

afterAll(async () => {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
});

export async function setUpDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'mastrino-'));
  cleanups.push(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function setUpDatabase(createDatabase = createTestDatabase): Promise<TestDatabase> {
  const database = await createDatabase();
  cleanups.push(database.drop);
  return database;
}

export async function setUpServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const server = await startServerProcess({
    MEDIA_DIRECTORY: await setUpDirectory(),
    ...environment,
  });
  cleanups.push(() => server.stop('SIGKILL'));
  return server;
}

async function setUpSqlRepositories(logger: Dependencies['logger'], databaseUrl?: string) {
  const database = openDatabase(databaseUrl ?? (await setUpDatabase()).url, logger);
  cleanups.push(database.close);
  return createSqlRepositories(database);
}

type TestServerOptions = Partial<Dependencies> & { databaseUrl?: string };
export type TestServer = Awaited<ReturnType<typeof setUpServer>>;

/** Runs the app in this process with a manual clock; by default on a new database and directory. */
export async function setUpServer({ databaseUrl, ...overrides }: TestServerOptions = {}) {
  const clock = { now: Date.now() };
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const dependencies: Dependencies = {
    repositories: overrides.repositories ?? (await setUpSqlRepositories(logger, databaseUrl)),
    mediaStorage: overrides.mediaStorage ?? (await openDiskMediaStorage(await setUpDirectory())),
    logger,
    getNow: () => clock.now,
    passwordHashCost: MIN_PASSWORD_HASH_COST,
    trustedProxies: ['loopback'],
    ...overrides,
  };
  const server = await startHttpServer(createApp(dependencies), 0, '127.0.0.1');
  cleanups.push(() => server.close(0));
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    clock,
    logLines,
    dependencies,
    createAccount: () => new TestClient(url).createAccount(),
    runMaintenance: () => runMaintenance(dependencies),
    async hasFile({ session }: TestClient, remoteKey: string): Promise<boolean> {
      const file = await dependencies.mediaStorage.openFile({ userId: session.userId, remoteKey });
      file?.content.destroy();
      return file !== undefined;
    },
  };
}
