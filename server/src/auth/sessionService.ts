import { randomBytes } from 'node:crypto';
import type { SessionResponse } from '@mastrino/core';
import type { Dependencies } from '../dependencies';
import { ApiError, createSessionExpiredError } from '../http/ApiError';
import { computeSha256 } from '../sha256';
import { DAY_MS } from '../time';
import type { User } from './authRepository';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Extending the session on every request would make each pull a write. */
const EXTENSION_INTERVAL_MS = DAY_MS;

export function createSessionService({ repositories: { auth }, getNow }: Dependencies) {
  return {
    async startSession(user: User): Promise<SessionResponse> {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      const session = { tokenHash: computeSha256(token), expiresAt: getNow() + IDLE_TIMEOUT_MS };
      if (!(await auth.createSession(user, session))) {
        throw new ApiError('invalidCredentials', 'The password changed during the request');
      }
      return { token, userId: user.id, trialStartedAt: user.trialStartedAt };
    },

    /** Resolves to the user's id. */
    async authenticateToken(token: string): Promise<string> {
      const now = getNow();
      const session = await auth.findSession(computeSha256(token));
      if (!session || session.expiresAt <= now) throw createSessionExpiredError();

      const expiresAt = now + IDLE_TIMEOUT_MS;
      if (expiresAt - session.expiresAt >= EXTENSION_INTERVAL_MS) {
        await auth.extendSession({ tokenHash: session.tokenHash, expiresAt });
      }
      return session.userId;
    },

    revokeToken: (token: string) => auth.deleteSession(computeSha256(token)),
  };
}
