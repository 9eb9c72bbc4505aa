import type { RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/ApiError';
import { computeSha256 } from '../sha256';

export type RateLimiterFactory = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

/** The account that a request is about, and the address that it came from. */
export interface Attempt {
  email: string;
  ipAddress: string;
}

interface RateLimitPolicy {
  name: string;
  windowSeconds: number;
  maxAttempts: Record<keyof Attempt, number>;
}

function createLimitError(counter: RateLimiterRes): ApiError {
  const retryAfterSeconds = Math.ceil(counter.msBeforeNext / 1000);
  const message = `Too many attempts: retry in ${retryAfterSeconds} s`;
  return new ApiError('tooManyAttempts', message, { retryAfterSeconds });
}

/** Counts attempts per IP address and per e-mail address. Both are stored hashed. */
export function createRateLimit(createRateLimiter: RateLimiterFactory, policy: RateLimitPolicy) {
  const scopes = (['ipAddress', 'email'] as const).map((field) => ({
    getKey: (attempt: Attempt) => computeSha256(attempt[field]),
    limiter: createRateLimiter({
      keyPrefix: `${policy.name}:${field}`,
      points: policy.maxAttempts[field],
      duration: policy.windowSeconds,
    }),
  }));

  return {
    /** Throws `tooManyAttempts` if no attempt is left. */
    async assertBelowLimit(attempt: Attempt): Promise<void> {
      for (const { limiter, getKey } of scopes) {
        const counter = await limiter.get(getKey(attempt));
        if (counter?.remainingPoints === 0 && counter.msBeforeNext > 0) {
          throw createLimitError(counter);
        }
      }
    },

    /** Throws `tooManyAttempts` if this attempt exceeds the limit. */
    async countAttempt(attempt: Attempt): Promise<void> {
      for (const { limiter, getKey } of scopes) {
        const counter = await limiter.penalty(getKey(attempt));
        if (counter.consumedPoints > limiter.points) throw createLimitError(counter);
      }
    },
  };
}
