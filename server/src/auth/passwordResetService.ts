import { randomInt } from 'node:crypto';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type ResetCodeRequest,
  type ResetPasswordRequest,
  type SessionResponse,
} from '@mastrino/core';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { MINUTE_MS } from '../time';
import { hashPassword, verifyPassword } from './passwordHash';
import { createRateLimit } from './rateLimit';
import { buildResetCodeMail } from './resetCodeMail';
import { createSessionService } from './sessionService';

const MAX_ATTEMPTS_PER_CODE = 5;

function createInvalidCodeError(): ApiError {
  return new ApiError('invalidResetCode', 'The code is wrong, expired, used or out of attempts');
}

export function createPasswordResetService(dependencies: Dependencies) {
  const { repositories, mailer, getNow, passwordHashCost } = dependencies;
  const { auth } = repositories;
  const sessions = createSessionService(dependencies);
  const requestLimit = createRateLimit(repositories.createRateLimiter, {
    name: 'resetCode',
    windowSeconds: 60 * 60,
    maxAttempts: { email: 5, ipAddress: 30 },
  });

  return {
    async sendResetCode(request: ResetCodeRequest, ipAddress: string): Promise<void> {
      if (!mailer) {
        throw new ApiError('resetUnavailable', 'Password reset is unavailable on this server');
      }
      await requestLimit.countAttempt({ email: request.email, ipAddress });
      const user = await auth.findUserByEmail(request.email);
      if (!user) return;

      const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
      await auth.saveResetCode(user.id, {
        codeHash: await hashPassword(code, passwordHashCost),
        expiresAt: getNow() + RESET_CODE_LIFETIME_MINUTES * MINUTE_MS,
        remainingAttempts: MAX_ATTEMPTS_PER_CODE,
      });
      await mailer.sendMail(buildResetCodeMail(request, code)).catch((cause: unknown) => {
        throw new ApiError('resetUnavailable', 'The reset code could not be sent', { cause });
      });
    },

    async resetPassword({ email, code, password }: ResetPasswordRequest): Promise<SessionResponse> {
      const user = await auth.findUserByEmail(email);
      const codeHash = user && (await auth.consumeResetAttempt(user.id, getNow()));
      if (!codeHash || !(await verifyPassword(code, codeHash))) throw createInvalidCodeError();

      const passwordHash = await hashPassword(password, passwordHashCost);
      const isRedeemed = await auth.redeemResetCode(user.id, codeHash, passwordHash);
      if (!isRedeemed) throw createInvalidCodeError();
      return sessions.startSession({ ...user, passwordHash });
    },
  };
}
