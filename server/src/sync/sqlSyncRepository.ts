import type { RecordChange } from '@mastrino/core';
import { getOnlyRow, type Database } from '../database/database';
import { LATEST_CURSOR_SQL, runWithUserLock } from '../database/userLock';
import { getNextCursor, type ChangePage, type SyncRepository } from './syncRepository';

const UPSERT_RECORDS = `
  WITH stored AS (
    INSERT INTO records (user_id, entity, id, sync_cursor, updated_at, deleted_at, job_id, body)
    SELECT $1, entity, id, $2::bigint + ordinal - 1, updated_at, deleted_at, job_id, body
    FROM ROWS FROM (
      unnest($3::text[], $4::text[], $5::bigint[], $6::bigint[], $7::text[]),
      json_array_elements($8)
    ) WITH ORDINALITY AS change (entity, id, updated_at, deleted_at, job_id, body, ordinal)
    ON CONFLICT (user_id, entity, id) DO UPDATE
    SET sync_cursor = excluded.sync_cursor, updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at, job_id = excluded.job_id, body = excluded.body
    WHERE excluded.updated_at > records.updated_at
    RETURNING sync_cursor, remote_key
  )
  SELECT max(sync_cursor) AS cursor, count(*) FILTER (WHERE remote_key IS NULL) AS "verbatimCount"
  FROM stored`;

/**
 * One statement, so that the page and the latest cursor come from the same snapshot. The limit is
 * a subquery to keep the planner on the cursor index: given a constant, it sorts all the rows of a
 * user who is missing from its statistics, for every page.
 */
const SELECT_PAGE = `
  WITH candidates AS (
    SELECT entity, body, remote_key, sync_cursor,
           sum(body_bytes) OVER (ORDER BY sync_cursor ROWS UNBOUNDED PRECEDING) AS running_bytes
    FROM records
    WHERE user_id = $1 AND sync_cursor > $2
    ORDER BY sync_cursor
    LIMIT (SELECT $3::integer)
  )
  SELECT coalesce(json_agg(change ORDER BY sync_cursor), '[]')::text AS "changesJson",
         max(sync_cursor) AS "pageCursor",
         ${LATEST_CURSOR_SQL} AS "latestCursor",
         (SELECT generation FROM database_generation) AS "databaseGeneration"
  FROM candidates, LATERAL (
    SELECT entity,
           CASE WHEN remote_key IS NULL THEN body
                ELSE (body::jsonb || jsonb_build_object('remoteKey', remote_key))::json
           END AS record
  ) AS change
  WHERE running_bytes <= $4`;

/** One parameter per column, which PostgreSQL reads faster than one JSON object per row. */
function buildColumns(changes: RecordChange[], now: number): unknown[] {
  const records = changes.map(({ record }) => record);
  return [
    changes.map(({ entity }) => entity),
    records.map(({ id }) => id),
    records.map(({ updatedAt }) => updatedAt),
    records.map(({ deleted }) => (deleted ? now : null)),
    records.map((record) => ('jobId' in record ? record.jobId : null)),
    JSON.stringify(records),
  ];
}

export function createSqlSyncRepository(database: Database): SyncRepository {
  return {
    saveChanges: (userId, changes, now) =>
      runWithUserLock(database, userId, async (transaction, previousCursor) => {
        const { cursor, verbatimCount } = getOnlyRow(
          await transaction.query<{ cursor: number | null; verbatimCount: number }>(
            UPSERT_RECORDS,
            [userId, getNextCursor(previousCursor, now), ...buildColumns(changes, now)],
          ),
        );
        return {
          previousCursor,
          cursor: cursor ?? previousCursor,
          isStoredVerbatim: verbatimCount === changes.length,
        };
      }),

    async readChanges(userId, since, { maxRecords, maxBytes }) {
      return getOnlyRow(
        await database.query<ChangePage>(SELECT_PAGE, [userId, since, maxRecords, maxBytes]),
      );
    },

    async renewGeneration() {
      const result = await database.query<{ generation: string }>(
        'UPDATE database_generation SET generation = DEFAULT RETURNING generation',
      );
      return getOnlyRow(result).generation;
    },
  };
}
