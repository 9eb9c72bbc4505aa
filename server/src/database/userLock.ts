import { getOnlyRow, type Database, type Queryable } from './database';

/**
 * The latest cursor of user $1, or 0. Not `max(sync_cursor)`, which reads all the rows of a user
 * who is missing from the planner's statistics.
 */
export const LATEST_CURSOR_SQL = `coalesce(
  (SELECT sync_cursor FROM records WHERE user_id = $1 ORDER BY sync_cursor DESC LIMIT 1), 0
)`;

/**
 * Runs `operation` in a transaction that holds the user's row lock; resolves to undefined if the
 * user does not exist. Every write that issues a cursor goes through it, so a user's cursors commit
 * in ascending order and a pull never passes a value that has yet to commit.
 */
export function runWithUserLock<T>(
  database: Database,
  userId: string,
  operation: (transaction: Queryable, latestCursor: number) => Promise<T>,
): Promise<T | undefined> {
  return database.runTransaction(async (transaction) => {
    const { rowCount } = await transaction.query(
      'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    );
    if (rowCount === 0) return undefined;
    // A statement of its own, so that its snapshot includes the previous lock holder's writes.
    const { cursor } = getOnlyRow<{ cursor: number }>(
      await transaction.query(`SELECT ${LATEST_CURSOR_SQL} AS cursor`, [userId]),
    );
    return operation(transaction, cursor);
  });
}
