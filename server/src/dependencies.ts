import type { Logger } from 'pino';
import type { AuthRepository } from './auth/authRepository';
import type { Mailer } from './auth/mailer';
import type { RateLimiterFactory } from './auth/rateLimit';
import type { MediaRepository } from './media/mediaRepository';
import type { MediaStorage } from './media/mediaStorage';
import type { SyncRepository } from './sync/syncRepository';

/** All state that server processes share, other than files. */
export interface Repositories {
  auth: AuthRepository;
  sync: SyncRepository;
  media: MediaRepository;
  createRateLimiter: RateLimiterFactory;
  /** Rejects when the database does not respond. */
  checkHealth: () => Promise<void>;
}

export interface Dependencies {
  repositories: Repositories;
  mediaStorage: MediaStorage;
  /** Without one, password reset is unavailable. */
  mailer?: Mailer;
  logger: Logger;
  /** Milliseconds since the epoch. */
  getNow: () => number;
  /** The base-2 logarithm of scrypt's N. */
  passwordHashCost: number;
  /** The proxies whose X-Forwarded-For is trusted, as Express's `trust proxy` takes them. */
  trustedProxies: string[];
}
