import type { Database } from '../database/database';
import { runWithUserLock } from '../database/userLock';
import { getNextCursor } from '../sync/syncRepository';
import type { MediaRepository } from './mediaRepository';
import type { FileKey } from './mediaStorage';

/** $1 is the cutoff. */
const SELECT_EXPIRED_FILES = `
  SELECT user_id, entity, id, remote_key
  FROM records AS attachment
  WHERE remote_key IS NOT NULL AND (
    deleted_at <= $1 OR EXISTS (
      SELECT FROM records AS job
      WHERE (job.user_id, job.entity, job.id) = (attachment.user_id, 'job', attachment.job_id)
        AND job.deleted_at <= $1
        AND NOT EXISTS (
          SELECT FROM records AS child
          WHERE (child.user_id, child.job_id) = (job.user_id, job.id)
            AND child.updated_at > job.updated_at
            AND (child.deleted_at IS NULL OR child.deleted_at > $1)
        )
    )
  )`;

const CLEAR_EXPIRED_KEYS = `
  WITH expired AS (
    SELECT *, row_number() OVER () - 1 AS index
    FROM (${SELECT_EXPIRED_FILES}) AS files
    WHERE user_id = $2
  )
  UPDATE records SET remote_key = NULL, sync_cursor = $3 + expired.index
  FROM expired
  WHERE (records.user_id, records.entity, records.id) = ($2, expired.entity, expired.id)
  RETURNING expired.user_id AS "userId", expired.remote_key AS "remoteKey"`;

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

    listUserIdsWithExpiredFiles: (cutoff) =>
      selectUserIds(`SELECT DISTINCT user_id FROM (${SELECT_EXPIRED_FILES}) AS files`, [cutoff]),

    purgeExpiredFiles: (userId, { cutoff, now, deleteFile }) =>
      runWithUserLock(database, userId, async (transaction, latestCursor) => {
        const { rows } = await transaction.query<FileKey>(CLEAR_EXPIRED_KEYS, [
          cutoff,
          userId,
          getNextCursor(latestCursor, now),
        ]);
        for (const key of rows) await deleteFile(key);
      }),

    listDeletedUserIds: () => selectUserIds('SELECT user_id FROM deleted_users'),

    async removeDeletedUserId(userId) {
      await database.query('DELETE FROM deleted_users WHERE user_id = $1', [userId]);
    },
  };
}
