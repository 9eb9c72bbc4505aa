import { createApp } from './app';
import { createSmtpMailer } from './auth/mailer';
import { PASSWORD_HASH_COST } from './auth/passwordHash';
import { parseConfig, rethrowAsConfigError, serverConfigSchema } from './config';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createSqlRepositories } from './database/sqlRepositories';
import type { Dependencies } from './dependencies';
import { startHttpServer } from './http/httpServer';
import { createLogger } from './logger';
import { scheduleMaintenance } from './maintenance';
import { openDiskMediaStorage } from './media/diskMediaStorage';
import { runCommand } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 8000;

/** The listeners stay attached, because npm forwards a signal that the process also gets itself. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const mediaStorage = await openDiskMediaStorage(config.MEDIA_DIRECTORY).catch(
    rethrowAsConfigError('MEDIA_DIRECTORY'),
  );
  const database = openDatabase(config.DATABASE_URL, logger);
  const repositories = createSqlRepositories(database);
  await repositories.checkHealth().catch(rethrowAsConfigError('DATABASE_URL'));
  await migrateDatabase(config.DATABASE_URL);

  const dependencies: Dependencies = {
    repositories,
    mediaStorage,
    mailer: config.SMTP_URL ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : undefined,
    logger,
    getNow: Date.now,
    passwordHashCost: PASSWORD_HASH_COST,
    trustedProxies: config.TRUSTED_PROXIES,
  };
  if (!dependencies.mailer) logger.warn('SMTP_URL is not set: password reset is unavailable');

  const stopSignal = waitForStopSignal();
  const server = await startHttpServer(createApp(dependencies), config.PORT, config.HOST).catch(
    rethrowAsConfigError('PORT or HOST'),
  );
  const stopMaintenance = scheduleMaintenance(dependencies);
  logger.info({ port: server.port }, 'listening');

  logger.info({ signal: await stopSignal }, 'shutting down');
  await Promise.all([server.close(SHUTDOWN_TIMEOUT_MS), stopMaintenance()]);
  await database.close();
});
