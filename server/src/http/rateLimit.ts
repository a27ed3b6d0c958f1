import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from '../auth/tokens';
import type { Database } from '../database/connection';
import { ApiError } from './errors';

export interface RateLimit {
  name: string;
  requestCount: number;
  windowSeconds: number;
  message: string;
}

/** Returns a function that counts one request against `key` and throws 429 past the limit. Counters are shared by all servers. */
export function createRateLimiter(database: Database, limit: RateLimit): (key: string) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestCount,
    duration: limit.windowSeconds,
  });
  return async (key) => {
    try {
      await limiter.consume(hashToken(key));
    } catch (error) {
      throw error instanceof RateLimiterRes ? new ApiError(429, 'rateLimited', limit.message) : error;
    }
  };
}
