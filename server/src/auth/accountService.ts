import { randomUUID } from 'node:crypto';
import type { Credentials, SessionResponse } from '@mastrino/core';
import type { Dependencies } from '../dependencies';
import { ApiError, createSessionExpiredError } from '../http/ApiError';
import type { User } from './authRepository';
import { hashPassword, verifyPassword } from './passwordHash';
import { createRateLimit, type Attempt } from './rateLimit';
import { createSessionService } from './sessionService';

export function createAccountService(dependencies: Dependencies) {
  const { repositories, mediaStorage, logger, getNow, passwordHashCost } = dependencies;
  const sessions = createSessionService(dependencies);
  const failureLimit = createRateLimit(repositories.createRateLimiter, {
    name: 'failedSignIn',
    windowSeconds: 15 * 60,
    maxAttempts: { email: 10, ipAddress: 100 },
  });
  const creationLimit = createRateLimit(repositories.createRateLimiter, {
    name: 'accountCreation',
    windowSeconds: 60 * 60,
    maxAttempts: { email: 20, ipAddress: 500 },
  });

  async function checkPassword(user: User | undefined, password: string, attempt: Attempt) {
    await failureLimit.assertBelowLimit(attempt);
    // An unknown address costs a hash too, so that the response time reveals nothing.
    if (!user) await hashPassword(password, passwordHashCost);
    const isCorrect = user !== undefined && (await verifyPassword(password, user.passwordHash));
    // Parallel guesses all pass the first check, so a correct one is checked again.
    if (isCorrect) await failureLimit.assertBelowLimit(attempt);
    else await failureLimit.countAttempt(attempt);
    return isCorrect;
  }

  return {
    async createAccount(credentials: Credentials, ipAddress: string): Promise<SessionResponse> {
      const { email, password } = credentials;
      await failureLimit.assertBelowLimit({ email, ipAddress });
      await creationLimit.countAttempt({ email, ipAddress });
      const passwordHash = await hashPassword(password, passwordHashCost);
      const user = { id: randomUUID(), email, passwordHash, trialStartedAt: getNow() };
      if (!(await repositories.auth.createUser(user))) {
        // This response reveals that the account exists, so it is limited like a failed sign-in.
        await failureLimit.countAttempt({ email, ipAddress });
        throw new ApiError('emailTaken', 'An account with this email already exists');
      }
      return sessions.startSession(user);
    },

    async signIn({ email, password }: Credentials, ipAddress: string): Promise<SessionResponse> {
      const user = await repositories.auth.findUserByEmail(email);
      const isCorrect = await checkPassword(user, password, { email, ipAddress });
      if (!user || !isCorrect) throw new ApiError('invalidCredentials', 'Wrong email or password');
      return sessions.startSession(user);
    },

    async deleteAccount(userId: string, password: string, ipAddress: string): Promise<void> {
      const user = await repositories.auth.findUserById(userId);
      if (!user) throw createSessionExpiredError();
      if (!(await checkPassword(user, password, { email: user.email, ipAddress }))) {
        throw new ApiError('wrongPassword', 'Wrong password');
      }
      await repositories.auth.deleteUser(userId);
      await mediaStorage.deleteUserFiles(userId).catch((error: unknown) => {
        logger.error({ err: error, userId }, 'deleting files failed; maintenance will retry');
      });
    },
  };
}
