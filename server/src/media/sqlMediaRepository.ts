import type { Database } from '../database/database';
import { runWithUserLock } from '../database/userLock';
import { getNextCursor } from '../sync/syncRepository';
import type { MediaRepository } from './mediaRepository';

const SELECT_PURGE_CANDIDATES = `
  SELECT user_id FROM records WHERE remote_key IS NOT NULL AND deleted_at <= $1
  UNION
  SELECT user_id FROM (
    SELECT user_id, job_id FROM records WHERE remote_key IS NOT NULL
    INTERSECT
    SELECT user_id, id FROM records WHERE entity = 'job' AND deleted_at <= $1
  ) AS deleted_jobs_with_files`;

// One pass over the user's rows. Self-joins become quadratic when statistics lack the user.
const SELECT_EXPIRED_FILES = `
  WITH job_records AS (
    SELECT id, remote_key, deleted_at,
           max(updated_at) FILTER (WHERE entity = 'job' AND deleted_at <= $2)
             OVER job AS expired_tombstone_version,
           max(updated_at) FILTER (WHERE deleted_at IS NULL OR deleted_at > $2)
             OVER job AS newest_unexpired_version
    FROM records
    WHERE user_id = $1 AND (entity = 'job' OR job_id IS NOT NULL)
    WINDOW job AS (PARTITION BY coalesce(job_id, id))
  )
  SELECT id, remote_key AS "remoteKey"
  FROM job_records
  WHERE remote_key IS NOT NULL
    AND (deleted_at <= $2 OR expired_tombstone_version >= newest_unexpired_version)`;

export function createSqlMediaRepository(database: Database): MediaRepository {
  async function selectUserIds(query: string, values?: unknown[]): Promise<string[]> {
    const { rows } = await database.query<{ user_id: string }>(query, values);
    return rows.map((row) => row.user_id);
  }

  return {
    async findAttachmentSize(userId, attachmentId) {
      const { rows } = await database.query<{ sizeBytes: number }>(
        `SELECT body -> 'sizeBytes' AS "sizeBytes" FROM records
         WHERE user_id = $1 AND entity = 'attachment' AND id = $2`,
        [userId, attachmentId],
      );
      return rows[0]?.sizeBytes;
    },

    async saveRemoteKey({ userId, remoteKey }, attachmentId, now) {
      const result = await runWithUserLock(database, userId, (transaction, latestCursor) =>
        transaction.query(
          `UPDATE records SET remote_key = $3, sync_cursor = $4
           WHERE user_id = $1 AND entity = 'attachment' AND id = $2`,
          [userId, attachmentId, remoteKey, getNextCursor(latestCursor, now)],
        ),
      );
      return result?.rowCount === 1;
    },

    async hasRemoteKey({ userId, remoteKey }) {
      const { rowCount } = await database.query(
        'SELECT FROM records WHERE user_id = $1 AND remote_key = $2',
        [userId, remoteKey],
      );
      return rowCount === 1;
    },

    listPurgeCandidateUserIds: (cutoff) => selectUserIds(SELECT_PURGE_CANDIDATES, [cutoff]),

    purgeExpiredFiles: (userId, { cutoff, now, deleteFile }) =>
      runWithUserLock(database, userId, async (transaction, latestCursor) => {
        const { rows } = await transaction.query<{ id: string; remoteKey: string }>(
          SELECT_EXPIRED_FILES,
          [userId, cutoff],
        );
        for (const { remoteKey } of rows) await deleteFile({ userId, remoteKey });
        await transaction.query(
          `UPDATE records
           SET remote_key = NULL, sync_cursor = $3::bigint + array_position($2, id) - 1
           WHERE user_id = $1 AND entity = 'attachment' AND id = ANY ($2)`,
          [userId, rows.map(({ id }) => id), getNextCursor(latestCursor, now)],
        );
      }),

    listDeletedUserIds: () => selectUserIds('SELECT user_id FROM deleted_users'),

    async removeDeletedUserId(userId) {
      await database.query('DELETE FROM deleted_users WHERE user_id = $1', [userId]);
    },
  };
}
