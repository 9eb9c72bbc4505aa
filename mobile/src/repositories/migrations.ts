import type { KeyValueStorage } from '../adapters/keyValueStorage';
import { UserError } from '../utils/UserError';

/** Must be safe to repeat, since an interrupted migration runs again at the next start. */
type Migration = (storage: KeyValueStorage) => Promise<void>;

const FORMAT_VERSION_KEY = 'formatVersion';

/** The migration at index i upgrades format i + 1 to format i + 2. */
const MIGRATIONS: readonly Migration[] = [];

/**
 * Brings `storage` to the current format. Refuses, and leaves untouched, a format that it doesn't
 * know.
 */
export async function upgradeStorageFormat(
  storage: KeyValueStorage,
  migrations = MIGRATIONS,
): Promise<void> {
  const currentVersion = migrations.length + 1;
  const writeVersion = (version: number) =>
    storage.setMany({ [FORMAT_VERSION_KEY]: String(version) });

  const versionText = (await storage.getMany([FORMAT_VERSION_KEY]))[FORMAT_VERSION_KEY];
  if (!versionText) return writeVersion(currentVersion);

  let version = Number(versionText);
  if (!(version >= 1 && version <= currentVersion)) throw new UserError('errors.unknownDataFormat');
  for (const applyMigration of migrations.slice(version - 1)) {
    await applyMigration(storage);
    version += 1;
    await writeVersion(version);
  }
}
