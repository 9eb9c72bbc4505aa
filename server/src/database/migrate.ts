import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');

/**
 * Applies pending migrations; concurrent processes wait for its lock. Runs node-pg-migrate's
 * command, because its API is an ES module, which Jest cannot load.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('node-pg-migrate/bin/node-pg-migrate'),
      'up',
      `--migrations-dir=${MIGRATIONS_DIRECTORY}`,
      '--advisory-lock-mode=wait',
      '--no-verbose',
    ],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}
