import {
  buildClientOp,
  createBackup,
  restoreBackup,
  setUpDatabase,
  setUpDirectory,
  setUpServer,
  type TestClient,
} from './testing/harness';

const BACKED_UP_OP = buildClientOp({ id: 'before-backup' });
const LOST_OP = buildClientOp({ id: 'after-backup' });

let client: TestClient;
let originalGeneration: string;

beforeAll(async () => {
  const database = await setUpDatabase();
  client = await (await setUpServer({ databaseUrl: database.url })).createAccount();
  await client.pushOps([BACKED_UP_OP]);
  const backupDirectory = await createBackup({ database, mediaDirectory: await setUpDirectory() });
  await client.pushOps([LOST_OP]);
  originalGeneration = (await client.pullPage()).databaseGeneration;

  const restoredData = await restoreBackup(backupDirectory);
  client.url = (await setUpServer({ databaseUrl: restoredData.database.url })).url;
});

it('a signed-in device sees a new databaseGeneration after a restore', async () => {
  expect((await client.pullPage()).databaseGeneration).not.toBe(originalGeneration);
});

it('a restored database accepts the records that the backup lacked', async () => {
  expect(await client.pullRecords()).toEqual([BACKED_UP_OP.record]);
  await client.pushOps([BACKED_UP_OP, LOST_OP]);
  expect(await client.pullRecords()).toEqual([BACKED_UP_OP.record, LOST_OP.record]);
});
