import { openDatabase } from '../database/database';
import { expectError, setUpDatabase, setUpDirectory, setUpServer } from '../testing/harness';
import { openDiskMediaStorage } from './diskMediaStorage';
import { reconcileRemoteKeys } from './reconcileRemoteKeys';

it('a run with the correct directory undoes a run with an empty one', async () => {
  const { url } = await setUpDatabase();
  const { dependencies, createAccount } = await setUpServer({ databaseUrl: url });
  const client = await createAccount();
  const { remoteKey, content } = await client.attachFile();
  const database = openDatabase(url, dependencies.logger);

  await reconcileRemoteKeys(database, await openDiskMediaStorage(await setUpDirectory()));
  expectError(await client.downloadFile(remoteKey), 'notFound');
  await reconcileRemoteKeys(database, dependencies.mediaStorage);
  await database.close();

  expect((await client.downloadFile(remoteKey)).body).toEqual(content);
});
