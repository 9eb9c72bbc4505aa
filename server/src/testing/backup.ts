// The backup and restore procedures of docs/server.md.
import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './serverProcess';
import { createEmptyDatabase, type TestDatabase } from './testDatabase';
import { setUpDatabase, setUpDirectory } from './testServer';

const runProgram = promisify(execFile);

export interface ServerData {
  database: TestDatabase;
  mediaDirectory: string;
}

/** Resolves to the directory of the backup. */
export async function createBackup({ database, mediaDirectory }: ServerData): Promise<string> {
  const backupDirectory = await setUpDirectory();
  await runProgram('pg_dump', ['--format=custom', '--file=mastrino.dump', database.url], {
    cwd: backupDirectory,
  });
  await cp(mediaDirectory, join(backupDirectory, 'media'), { recursive: true });
  return backupDirectory;
}

/** Restores into a new database and a new media directory. */
export async function restoreBackup(backupDirectory: string): Promise<ServerData> {
  const database = await setUpDatabase(createEmptyDatabase);
  const mediaDirectory = await setUpDirectory();
  await runProgram(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${database.url}`, 'mastrino.dump'],
    { cwd: backupDirectory },
  );
  await cp(join(backupDirectory, 'media'), mediaDirectory, { recursive: true });
  await runProgram('npm', ['run', 'renew-generation'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: database.url, MEDIA_DIRECTORY: mediaDirectory },
  });
  return { database, mediaDirectory };
}
