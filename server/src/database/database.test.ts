import {
  buildClientOp,
  expectError,
  runConcurrently,
  setUpDatabase,
  setUpServer,
  setUpServerProcess,
  TestClient,
  waitUntil,
} from '../testing/harness';

it('/health follows the database', async () => {
  const database = await setUpDatabase();
  const client = new TestClient((await setUpServer({ databaseUrl: database.url })).url);
  expect((await client.sendRequest('GET', '/health')).status).toBe(200);

  await database.drop();
  expectError(await client.sendRequest('GET', '/health'), 'serviceUnavailable');
});

it('dropped connections under load give 503 and lose no acknowledged record', async () => {
  const database = await setUpDatabase();
  const server = await setUpServerProcess({ DATABASE_URL: database.url });
  const client = await new TestClient(server.url).createAccount();
  const acknowledgedIds: string[] = [];
  const statuses = new Set<number>();
  let isUnderLoad = true;

  const load = runConcurrently(12, async (deviceIndex) => {
    for (let pushIndex = 0; isUnderLoad; pushIndex++) {
      const op = buildClientOp({ id: `${deviceIndex}-${pushIndex}` });
      const { status } = await client.sendRequest('POST', '/sync/push', { ops: [op] });
      statuses.add(status);
      if (status === 200) acknowledgedIds.push(op.id);
    }
  });
  for (let outageIndex = 0; outageIndex < 8; outageIndex++) {
    await database.terminateConnections();
    const expectedCount = acknowledgedIds.length + 20;
    await Promise.race([load, waitUntil(() => acknowledgedIds.length >= expectedCount)]);
  }
  isUnderLoad = false;
  await load;

  expect(statuses).toEqual(new Set([200, 503]));
  const storedIds = (await client.pullRecords()).map(({ id }) => id);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
});
