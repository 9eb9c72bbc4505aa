import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createSqlAuthRepository } from '../auth/sqlAuthRepository';
import type { Repositories } from '../dependencies';
import { createSqlMediaRepository } from '../media/sqlMediaRepository';
import { createSqlSyncRepository } from '../sync/sqlSyncRepository';
import type { Database } from './database';

export function createSqlRepositories(database: Database): Repositories {
  return {
    auth: createSqlAuthRepository(database),
    sync: createSqlSyncRepository(database),
    media: createSqlMediaRepository(database),
    createRateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: database,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    async checkHealth() {
      await database.query('SELECT 1');
    },
  };
}
