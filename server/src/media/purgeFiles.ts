import type { Dependencies } from '../dependencies';
import { DAY_MS } from '../time';

const DELETED_FILE_RETENTION_MS = 30 * DAY_MS;
const PARTIAL_FILE_RETENTION_MS = DAY_MS;

/** Deletes expired files, the files of deleted accounts, and abandoned partial uploads. */
export async function purgeFiles(dependencies: Dependencies): Promise<void> {
  const { repositories, mediaStorage, logger, getNow } = dependencies;
  const { media } = repositories;
  const now = getNow();
  const cutoff = now - DELETED_FILE_RETENTION_MS;

  /** One user's undeletable file must not stop the purge for the others. */
  async function purgeEachUser(userIds: string[], purgeUser: (userId: string) => Promise<void>) {
    for (const userId of userIds) {
      await purgeUser(userId).catch((error: unknown) => {
        logger.error({ err: error, userId }, 'purging files failed');
      });
    }
  }

  await purgeEachUser(await media.listPurgeCandidateUserIds(cutoff), (userId) =>
    media.purgeExpiredFiles(userId, {
      cutoff,
      now,
      deleteFile: (key) => mediaStorage.deleteFile(key),
    }),
  );
  await purgeEachUser(await media.listDeletedUserIds(), async (userId) => {
    await mediaStorage.deleteUserFiles(userId);
    await media.removeDeletedUserId(userId);
  });
  await mediaStorage.deletePartialFiles(now - PARTIAL_FILE_RETENTION_MS);
}
