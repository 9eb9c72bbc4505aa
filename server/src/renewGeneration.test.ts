import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './testing/serverProcess';
import { buildClientOp, type TestClient } from './testing/testClient';
import { createEmptyDatabase } from './testing/testDatabase';
import { setUpDatabase, setUpDirectory, setUpServer } from './testing/testServer';

const runProgram = promisify(execFile);

const BACKED_UP_OP = buildClientOp({ id: 'before-backup' });
const LOST_OP = buildClientOp({ id: 'after-backup' });

let client: TestClient;
let originalGeneration: string;

// The procedure in docs/server.md.
beforeAll(async () => {
  const originalDatabase = await setUpDatabase();
  const dumpPath = join(await setUpDirectory(), 'mastrino.dump');
  client = await (await setUpServer({ databaseUrl: originalDatabase.url })).createAccount();
  await client.pushOps([BACKED_UP_OP]);
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, originalDatabase.url]);
  await client.pushOps([LOST_OP]);
  originalGeneration = (await client.pullPage()).databaseGeneration;

  const { url } = await setUpDatabase(createEmptyDatabase);
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${url}`,
    dumpPath,
  ]);
  await runProgram('npm', ['run', 'renew-generation'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: url },
  });
  client.url = (await setUpServer({ databaseUrl: url })).url;
});

test('a signed-in device sees a new databaseGeneration after a restore', async () => {
  expect((await client.pullPage()).databaseGeneration).not.toBe(originalGeneration);
});

test('a restored database takes back the records that the backup lacked', async () => {
  expect(await client.pullRecords()).toEqual([BACKED_UP_OP.record]);
  await client.pushOps([BACKED_UP_OP, LOST_OP]);
  expect(await client.pullRecords()).toEqual([BACKED_UP_OP.record, LOST_OP.record]);
});
