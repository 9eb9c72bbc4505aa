import type { Repositories } from '@mastrino/server';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createInMemoryAuthRepository } from './inMemoryAuthRepository';
import { InMemoryDatabase } from './InMemoryDatabase';
import { createInMemoryMediaRepository } from './inMemoryMediaRepository';
import { createInMemorySyncRepository } from './inMemorySyncRepository';

export function createInMemoryRepositories(database = new InMemoryDatabase()): Repositories {
  return {
    auth: createInMemoryAuthRepository(database),
    sync: createInMemorySyncRepository(database),
    media: createInMemoryMediaRepository(database),
    createRateLimiter: (options) => new RateLimiterMemory(options),
    checkHealth: () => Promise.resolve(),
  };
}
