import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { recordSchemas } from '@mastrino/core';
import { openDiskMediaStorage } from '../media/diskMediaStorage';
import {
  createEmptyDatabase,
  setUpDatabase,
  setUpDirectory,
  setUpServer,
  TestClient,
} from '../testing/harness';
import expected from './fixtures/0001/expected.json';
import { migrateDatabase } from './migrate';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/0001');

describe('data stored at migration 0001', () => {
  let client: TestClient;

  beforeAll(async () => {
    const database = await setUpDatabase(createEmptyDatabase);
    await database.query(await readFile(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'));
    await migrateDatabase(database.url);
    const mediaDirectory = await setUpDirectory();
    await cp(join(FIXTURE_DIRECTORY, 'media'), mediaDirectory, { recursive: true });

    const server = await setUpServer({
      databaseUrl: database.url,
      mediaStorage: await openDiskMediaStorage(mediaDirectory),
      getNow: () => expected.session.trialStartedAt,
    });
    client = new TestClient(server.url).cloneWith({ session: expected.session });
  });

  it('keeps its session, records, cursor and generation', async () => {
    expect(await client.pullPage()).toEqual(expected.pullResponse);
  });

  it('holds records that the current schemas accept unchanged', async () => {
    const { changes } = await client.pullPage();
    expect(
      changes.map(({ entity, record }) => ({
        entity,
        record: recordSchemas[entity].parse(record),
      })),
    ).toEqual(expected.pullResponse.changes);
  });

  it('keeps its password and trial start', async () => {
    client.email = 'fixture@example.com';
    const { body } = await client.signIn('fixture password');
    expect(body).toEqual({ ...expected.session, token: expect.any(String) });
  });

  it('keeps its file', async () => {
    const remoteKey = expected.pullResponse.changes.at(-1)?.record.remoteKey ?? '';
    expect((await client.downloadFile(remoteKey)).body.toString()).toBe('%PDF-1.4\n%%EOF\n');
  });
});
