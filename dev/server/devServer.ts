import { isIPv6 } from 'node:net';
import {
  createApp,
  createLogger,
  handleErrors,
  MIN_PASSWORD_HASH_COST,
  openDiskMediaStorage,
  startHttpServer,
} from '@mastrino/server';
import cors from 'cors';
import express, { type Router } from 'express';
import { applySwitches } from './applySwitches';
import { createInMemoryBackend, openSqlBackend, type Backend } from './backend';
import { DEFAULT_SWITCHES, type Switches } from './controlProtocol';
import { createControlRouter } from './controlRouter';
import { FakeMailer } from './FakeMailer';
import { createInMemoryMediaStorage } from './inMemory/inMemoryMediaStorage';

const LOCAL_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface DevServerOptions {
  /** The default, 0, takes a free port. */
  port?: number;
  /** Loopback by default: the /dev routes have no authentication. */
  host?: string;
  /** A PostgreSQL database, which is migrated first. Without it, records are kept in memory. */
  databaseUrl?: string;
  /** Without it, files are kept in memory. */
  mediaDirectory?: string;
  /** Mounted at the root, with CORS and unaffected by the switches. */
  routers?: Router[];
}

export interface DevServer extends Backend {
  url: string;
  mailer: FakeMailer;
  /** Mutable. */
  switches: Switches;
}

/** Runs the real Express app with a fake mailer, fault switches and the /dev routes. */
export async function startDevServer({
  port = 0,
  host = '127.0.0.1',
  databaseUrl,
  mediaDirectory,
  routers = [],
}: DevServerOptions = {}): Promise<DevServer> {
  const logger = createLogger('error', process.stderr);
  const mediaStorage = mediaDirectory
    ? await openDiskMediaStorage(mediaDirectory)
    : createInMemoryMediaStorage();
  const backend = databaseUrl ? await openSqlBackend(databaseUrl, logger) : createInMemoryBackend();
  const mailer = new FakeMailer();
  const switches = { ...DEFAULT_SWITCHES };
  const api = createApp({
    repositories: backend.repositories,
    mediaStorage,
    mailer,
    logger,
    getNow: () => Date.now(),
    passwordHashCost: MIN_PASSWORD_HASH_COST,
    trustedProxies: [],
  });

  const app = express();
  app.use(cors({ origin: LOCAL_ORIGIN, exposedHeaders: ['Retry-After'], maxAge: 600 }));
  app.use('/dev', createControlRouter(backend, switches, mailer));
  app.use(...routers, applySwitches(switches), api);
  app.use(handleErrors(logger));
  const server = await startHttpServer(app, port, host);

  return {
    ...backend,
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.port}`,
    mailer,
    switches,
    async close() {
      await server.close(0);
      await backend.close();
    },
  };
}
