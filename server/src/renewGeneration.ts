// Run after restoring a backup: every device then sends its records and files again.
import { parseConfig, rethrowAsConfigError, storageConfigSchema } from './config';
import { openDatabase } from './database/database';
import { createLogger } from './logger';
import { openDiskMediaStorage } from './media/diskMediaStorage';
import { reconcileRemoteKeys } from './media/reconcileRemoteKeys';
import { runCommand } from './runCommand';
import { createSqlSyncRepository } from './sync/sqlSyncRepository';

runCommand(async () => {
  const config = parseConfig(storageConfigSchema, process.env);
  const mediaStorage = await openDiskMediaStorage(config.MEDIA_DIRECTORY).catch(
    rethrowAsConfigError('MEDIA_DIRECTORY'),
  );
  const database = openDatabase(config.DATABASE_URL, createLogger('error'));
  const missingFileCount = await reconcileRemoteKeys(database, mediaStorage);
  const generation = await createSqlSyncRepository(database).renewGeneration();
  await database.close();
  console.log(`Files missing from MEDIA_DIRECTORY: ${missingFileCount}`);
  console.log(`databaseGeneration is now ${generation}`);
});
