import {
  buildClientOp,
  runConcurrently,
  setUpDatabase,
  setUpServer,
  setUpServerProcess,
  TestClient,
} from '../testing/harness';

it('pulls miss no record while devices push through two server processes', async () => {
  const [writerCount, pushCount, batchSize] = [6, 30, 20];
  const { url } = await setUpDatabase();
  const firstServer = await setUpServerProcess({ DATABASE_URL: url });
  const secondServer = await setUpServerProcess({ DATABASE_URL: url });
  const client = await new TestClient(firstServer.url).createAccount();
  const getDevice = (index: number) =>
    index % 2 ? client.cloneWith({ url: secondServer.url }) : client;
  let isWriting = true;

  const writers = runConcurrently(writerCount, async (writerIndex) => {
    for (let pushIndex = 0; pushIndex < pushCount; pushIndex++) {
      const ops = Array.from({ length: batchSize }, (_, opIndex) =>
        buildClientOp({ id: `${writerIndex}-${pushIndex}-${opIndex}` }),
      );
      await getDevice(writerIndex).pushOps(ops);
    }
  }).finally(() => (isWriting = false));

  const readers = runConcurrently(4, async (readerIndex) => {
    const pulledIds = new Set<string>();
    for (let since = 0, hasMore = true; hasMore;) {
      const wasWriting = isWriting;
      const page = await getDevice(readerIndex).pullPage(since);
      for (const { record } of page.changes) pulledIds.add(record.id);
      since = page.cursor;
      hasMore = wasWriting || page.hasMore;
    }
    return pulledIds.size;
  });

  const [pulledCounts] = await Promise.all([readers, writers]);
  expect(pulledCounts).toEqual(Array(4).fill(writerCount * pushCount * batchSize));
});

it('200 devices sync at the same time without an error', async () => {
  const [deviceCount, syncCount] = [200, 3];
  const server = await setUpServer();

  const pulledCounts = await runConcurrently(deviceCount, async () => {
    const client = await server.createAccount();
    let [since, pulledCount] = [0, 0];
    for (let updatedAt = 1; updatedAt <= syncCount; updatedAt++) {
      await client.pushOps([buildClientOp({ updatedAt })]);
      const { changes, cursor } = await client.pullPage(since);
      since = cursor;
      pulledCount += changes.length;
    }
    return pulledCount;
  });

  expect(pulledCounts).toEqual(Array(deviceCount).fill(syncCount));
});
