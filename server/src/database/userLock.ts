import type { Database, Queryable } from './database';

/**
 * Runs `operation` in a transaction that holds the user's row lock; resolves to undefined if the
 * user does not exist. Every write to `records` goes through it, so a user's cursors commit in
 * ascending order and a pull never passes a value that has yet to commit.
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
    const { rows } = await transaction.query<{ cursor: number | null }>(
      'SELECT max(sync_cursor) AS cursor FROM records WHERE user_id = $1',
      [userId],
    );
    return operation(transaction, rows[0]?.cursor ?? 0);
  });
}
