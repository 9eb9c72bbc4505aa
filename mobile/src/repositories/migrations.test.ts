import { InMemoryStorage } from '@mastrino/dev/adapters/InMemoryStorage';
import { upgradeStorageFormat } from './migrations';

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
