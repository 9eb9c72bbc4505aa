import { once } from 'node:events';
import {
  buildClientOp,
  createEmptyDatabase,
  runConcurrently,
  setUpDatabase,
  setUpDirectory,
  setUpServer,
  setUpServerProcess,
  TestClient,
  waitForPartialFiles,
  waitUntil,
  type TestDatabase,
} from './testing/harness';

let database: TestDatabase;

beforeAll(async () => {
  database = await setUpDatabase();
});

async function startServerWithAccount() {
  const mediaDirectory = await setUpDirectory();
  const environment = { DATABASE_URL: database.url, MEDIA_DIRECTORY: mediaDirectory };
  const server = await setUpServerProcess(environment);
  const client = await new TestClient(server.url).createAccount();

  async function killAndRestartServer() {
    await server.stop('SIGKILL');
    client.url = (await setUpServerProcess(environment)).url;
  }
  return { server, client, mediaDirectory, killAndRestartServer };
}

async function startServerWithPartialUpload() {
  const context = await startServerWithAccount();
  const { attachment, content } = await context.client.pushAttachment();
  const upload = context.client.startUpload(attachment.id, content);
  await waitForPartialFiles(context.mediaDirectory, 1);
  return { ...context, attachment, content, upload };
}

describe('start', () => {
  it('fails with the name of a missing variable', async () => {
    await expect(setUpServerProcess({ DATABASE_URL: '' })).rejects.toThrow(
      'code 1:\nDATABASE_URL is not set',
    );
  });

  it('fails with the cause when the database is unusable', async () => {
    const droppedDatabase = await createEmptyDatabase();
    await droppedDatabase.drop();
    await expect(setUpServerProcess({ DATABASE_URL: droppedDatabase.url })).rejects.toThrow(
      /code 1:\nDATABASE_URL is unusable: .*mastrino_test/,
    );
  });

  it('fails with the cause when the media directory is unusable', async () => {
    const environment = { DATABASE_URL: database.url, MEDIA_DIRECTORY: __filename };
    await expect(setUpServerProcess(environment)).rejects.toThrow(
      'code 1:\nMEDIA_DIRECTORY is unusable: ENOTDIR',
    );
  });

  it('fails with the cause when the port is in use', async () => {
    const { url } = await setUpServer({ databaseUrl: database.url });
    const environment = { DATABASE_URL: database.url, PORT: new URL(url).port };
    await expect(setUpServerProcess(environment)).rejects.toThrow(
      'code 1:\nPORT or HOST is unusable: listen EADDRINUSE',
    );
  });

  it('migrates an empty database while another process does the same', async () => {
    const { url, query } = await setUpDatabase(createEmptyDatabase);
    const servers = await runConcurrently(2, () => setUpServerProcess({ DATABASE_URL: url }));
    for (const server of servers) await new TestClient(server.url).createAccount();
    expect(await query('SELECT id FROM users')).toHaveLength(2);
  });
});

it('SIGTERM lets an upload in progress finish, then exits with code 0', async () => {
  const { server, client, upload } = await startServerWithPartialUpload();
  const exitCode = server.stop('SIGTERM');
  await waitUntil(async () => !(await client.pullPage().catch(() => undefined)));

  const [response] = await once(upload.request.end(upload.secondHalf), 'response');

  expect(response.statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

it('an upload interrupted by SIGKILL is not exposed, and succeeds on retry', async () => {
  const { client, attachment, content, killAndRestartServer } =
    await startServerWithPartialUpload();
  await killAndRestartServer();
  expect(await client.pullRecords()).toEqual([attachment]);

  const { body } = await client.uploadFile(attachment.id, content);
  expect((await client.downloadFile(body.remoteKey)).body).toEqual(content);
});

it('a push interrupted by SIGKILL stores nothing, and succeeds on retry', async () => {
  const { client, killAndRestartServer } = await startServerWithAccount();
  const storedOp = buildClientOp({ id: 'locked' });
  await client.pushOps([storedOp]);
  // The row lock stops the push between its two records.
  const releaseLock = await database.acquireLock(
    "SELECT FROM records WHERE id = 'locked' FOR UPDATE",
  );
  const ops = [buildClientOp({ id: 'new' }), buildClientOp({ id: 'locked', updatedAt: 2000 })];
  const failedPush = expect(client.pushOps(ops)).rejects.toThrow('fetch failed');
  await waitUntil(database.hasBlockedQuery);

  await killAndRestartServer();
  await releaseLock();
  await failedPush;
  expect(await client.pullRecords()).toEqual([storedOp.record]);

  await client.pushOps(ops);
  expect(await client.pullRecords()).toEqual(ops.map(({ record }) => record));
});
