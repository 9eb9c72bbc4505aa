import type { Adapters } from '../adapters';

const DATABASE_NAME = 'ownership';
const PRO_UNLOCKED_KEY = 'proUnlocked';

/**
 * Caches the store's last response. A purchase belongs to the phone's store account, so it is kept
 * outside every account's database and never syncs.
 */
export function createOwnershipRepository({ openStorage }: Pick<Adapters, 'openStorage'>) {
  const storage = openStorage(DATABASE_NAME);
  return {
    async readProUnlocked(): Promise<boolean> {
      return (await storage.getMany([PRO_UNLOCKED_KEY]))[PRO_UNLOCKED_KEY] === 'true';
    },

    writeProUnlocked(proUnlocked: boolean): Promise<void> {
      return storage.setMany({ [PRO_UNLOCKED_KEY]: String(proUnlocked) });
    },
  };
}
