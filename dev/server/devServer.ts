import { isIPv6 } from 'node:net';
import {
  createApp,
  createLogger,
  handleErrors,
  MIN_PASSWORD_HASH_COST,
  openDiskMediaStorage,
  startHttpServer,
  type Dependencies,
  type MediaStorage,
} from '@mastrino/server';
import cors from 'cors';
import express, { type Router } from 'express';
import { applySwitches } from './applySwitches';
import { createInMemoryBackend, openSqlBackend, type Backend } from './backend';
import type { Switches } from './controlProtocol';
import { createControlRouter } from './controlRouter';
import { FakeMailer } from './FakeMailer';
import { createInMemoryMediaStorage } from './inMemory/inMemoryMediaStorage';

const LOCAL_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevServerOptions extends Partial<
  Pick<Dependencies, 'logger' | 'getNow' | 'passwordHashCost'>
> {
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
  port: number;
  mediaStorage: MediaStorage;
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
  logger = createLogger('error', process.stderr),
  getNow = () => Date.now(),
  passwordHashCost = MIN_PASSWORD_HASH_COST,
}: DevServerOptions = {}): Promise<DevServer> {
  const mediaStorage = mediaDirectory
    ? await openDiskMediaStorage(mediaDirectory)
    : createInMemoryMediaStorage();
  const backend = databaseUrl ? await openSqlBackend(databaseUrl, logger) : createInMemoryBackend();
  const mailer = new FakeMailer();
  const switches: Switches = { delayMs: 0, isOffline: false, isRefusing: false };
  const api = createApp({
    repositories: backend.repositories,
    mediaStorage,
    mailer,
    logger,
    getNow,
    passwordHashCost,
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
    port: server.port,
    mediaStorage,
    mailer,
    switches,
    async close() {
      await server.close(0);
      await backend.close();
    },
  };
}
