import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { InMemoryStorage } from '@mastrino/dev/adapters/InMemoryStorage';
import { mapValues } from 'es-toolkit';
import { LocalDatabase } from './LocalDatabase';
import { upgradeStorageFormat } from './migrations';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

function createStorage(formatVersion: string) {
  return new InMemoryStorage(new Map([['formatVersion', formatVersion]]));
}

describe('upgradeStorageFormat', () => {
  it('gives new storage the current version without migrating', async () => {
    const storage = new InMemoryStorage();
    await upgradeStorageFormat(storage, [() => Promise.reject(new Error('Unexpected migration'))]);
    expect(storage.entries.get('formatVersion')).toBe('2');
  });

  it('resumes at the migration that failed', async () => {
    const storage = createStorage('1');
    const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('Interrupted'))];
    await expect(upgradeStorageFormat(storage, migrations)).rejects.toThrow('Interrupted');
    await upgradeStorageFormat(storage, migrations);
    expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([1, 2]);
  });

  it.each(['99', 'damaged'])('refuses format %j and leaves it untouched', async (version) => {
    const storage = createStorage(version);
    await expect(upgradeStorageFormat(storage)).rejects.toMatchObject({
      messageKey: 'errors.unknownDataFormat',
    });
    expect(storage.entries.get('formatVersion')).toBe(version);
  });
});

// storage.json is what that format left on a phone, and never changes. expected.json holds the
// rows of each table as the current code must read them.
it.each(readdirSync(FIXTURE_DIRECTORY))('opens every row of the %s fixture', async (name) => {
  const readJson = (fileName: string) =>
    JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, name, fileName), 'utf8'));
  const storage = new InMemoryStorage(new Map(Object.entries(readJson('storage.json'))));

  const database = await LocalDatabase.open(storage);

  const jobIds = await database.listJobIdsWithLines();
  const jobLines = await database.runTransaction(async (transaction) => {
    await transaction.loadJobLines(jobIds);
    return new Map(jobIds.map((jobId) => [jobId, transaction.getJobLines(jobId)]));
  });
  const tables = { ...database.getTables(), jobLines };
  expect(mapValues(tables, (table) => Object.fromEntries(table))).toEqual(
    readJson('expected.json'),
  );
});
