import type { Database } from '../database/database';
import { deriveFileKey } from './mediaService';
import type { MediaStorage } from './mediaStorage';

const SELECT_ATTACHMENTS = `
  SELECT id, remote_key AS "remoteKey" FROM records WHERE user_id = $1 AND entity = 'attachment'`;
const UPDATE_REMOTE_KEY = `
  UPDATE records SET remote_key = $3 WHERE user_id = $1 AND entity = 'attachment' AND id = $2`;

/**
 * Gives a `remoteKey` to exactly the attachments whose file is stored, so that devices upload the
 * others. It advances no cursor: renew the generation afterwards. Resolves to the count of keys
 * that it removed.
 */
export async function reconcileRemoteKeys(
  database: Database,
  mediaStorage: MediaStorage,
): Promise<number> {
  let removedCount = 0;
  const users = await database.query<{ id: string }>('SELECT id FROM users');
  for (const { id: userId } of users.rows) {
    const attachments = await database.query<{ id: string; remoteKey: string | null }>(
      SELECT_ATTACHMENTS,
      [userId],
    );
    for (const attachment of attachments.rows) {
      const key = deriveFileKey(userId, attachment.id);
      const file = await mediaStorage.openFile(key);
      file?.content.destroy();
      const remoteKey = file ? key.remoteKey : null;
      if (remoteKey === attachment.remoteKey) continue;

      await database.query(UPDATE_REMOTE_KEY, [userId, attachment.id, remoteKey]);
      if (!file) removedCount += 1;
    }
  }
  return removedCount;
}
