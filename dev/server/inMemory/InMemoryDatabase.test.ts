import { buildClientOp, setUpServer } from '@mastrino/server/testing/harness';
import { InMemoryDatabase } from './InMemoryDatabase';
import { createInMemoryRepositories } from './inMemoryRepositories';

it('restoring a backup discards the writes made after it', async () => {
  const database = new InMemoryDatabase();
  const server = await setUpServer({ repositories: createInMemoryRepositories(database) });
  const client = await server.createAccount();
  const backedUpOp = buildClientOp();
  await client.pushOps([backedUpOp]);
  const backup = database.createBackup();
  await client.pushOps([buildClientOp({ updatedAt: 2000 }), buildClientOp({ id: 'later' })]);

  database.restoreBackup(backup);

  expect(await client.pullRecords()).toEqual([backedUpOp.record]);
});
