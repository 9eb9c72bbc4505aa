// Run after restoring a backup: every device then sends its records and files again.
import { databaseConfigSchema, parseConfig } from './config';
import { openDatabase } from './database/database';
import { createLogger } from './logger';
import { runCommand } from './runCommand';
import { createSqlSyncRepository } from './sync/sqlSyncRepository';

runCommand(async () => {
  const config = parseConfig(databaseConfigSchema, process.env);
  const database = openDatabase(config.DATABASE_URL, createLogger('error'));
  const generation = await createSqlSyncRepository(database).renewGeneration();
  await database.close();
  console.log(`databaseGeneration is now ${generation}`);
});
