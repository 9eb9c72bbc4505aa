import type { Database } from '../database/database';
import type { AuthRepository, Session, User } from './authRepository';

const SELECT_USER = `
  SELECT id, email, password_hash AS "passwordHash", trial_started_at AS "trialStartedAt"
  FROM users`;

export function createSqlAuthRepository(database: Database): AuthRepository {
  return {
    async createUser({ id, email, passwordHash, trialStartedAt }) {
      const { rowCount } = await database.query(
        `INSERT INTO users (id, email, password_hash, trial_started_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING`,
        [id, email, passwordHash, trialStartedAt],
      );
      return rowCount === 1;
    },

    async findUserByEmail(email) {
      const { rows } = await database.query<User>(`${SELECT_USER} WHERE email = $1`, [email]);
      return rows[0];
    },

    async findUserById(userId) {
      const { rows } = await database.query<User>(`${SELECT_USER} WHERE id = $1`, [userId]);
      return rows[0];
    },

    async deleteUser(userId) {
      await database.query(
        `WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING id)
         INSERT INTO deleted_users (user_id) SELECT id FROM deleted`,
        [userId],
      );
    },

    async createSession(user, { tokenHash, expiresAt }) {
      const { rowCount } = await database.query(
        `INSERT INTO sessions (user_id, token_hash, expires_at)
         SELECT id, $3, $4 FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE`,
        [user.id, user.passwordHash, tokenHash, expiresAt],
      );
      return rowCount === 1;
    },

    async findSession(tokenHash) {
      const { rows } = await database.query<Session & { userId: string }>(
        `SELECT user_id AS "userId", token_hash AS "tokenHash", expires_at AS "expiresAt"
         FROM sessions WHERE token_hash = $1`,
        [tokenHash],
      );
      return rows[0];
    },

    async extendSession({ tokenHash, expiresAt }) {
      await database.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
        tokenHash,
        expiresAt,
      ]);
    },

    async deleteSession(tokenHash) {
      await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
    },

    async saveResetCode(userId, { codeHash, expiresAt, remainingAttempts }) {
      await database.query(
        `INSERT INTO reset_codes (user_id, code_hash, expires_at, remaining_attempts)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id) DO UPDATE
         SET code_hash = $2, expires_at = $3, remaining_attempts = $4`,
        [userId, codeHash, expiresAt, remainingAttempts],
      );
    },

    async consumeResetAttempt(userId, now) {
      const { rows } = await database.query<{ codeHash: string }>(
        `UPDATE reset_codes SET remaining_attempts = remaining_attempts - 1
         WHERE user_id = $1 AND expires_at > $2 AND remaining_attempts > 0
         RETURNING code_hash AS "codeHash"`,
        [userId, now],
      );
      return rows[0]?.codeHash;
    },

    redeemResetCode: (userId, codeHash, passwordHash) =>
      database.runTransaction(async (transaction) => {
        const { rowCount } = await transaction.query(
          `WITH redeemed AS (
             DELETE FROM reset_codes WHERE user_id = $1 AND code_hash = $2 RETURNING user_id
           )
           UPDATE users SET password_hash = $3 FROM redeemed WHERE id = redeemed.user_id`,
          [userId, codeHash, passwordHash],
        );
        if (rowCount === 0) return false;
        await transaction.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
        return true;
      }),

    async deleteExpiredRows(now) {
      await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
      await database.query('DELETE FROM reset_codes WHERE expires_at <= $1', [now]);
      await database.query('DELETE FROM rate_limits WHERE expire <= $1', [now]);
    },
  };
}
