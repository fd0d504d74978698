import { SECOND_MS } from '@cairnwell/core/time';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../db/schema/rateLimits';
import type { AppDependencies } from '../dependencies';
import { computeKeyedHash } from '../keyedHash';
import { createRateLimitError } from './httpError';

export interface RateLimiter {
  /** Throws a 429 `HttpError` when `key` has exceeded the limit. */
  consumeAttempt(key: string): Promise<void>;
  /** Reverses one `consumeAttempt`, including one that threw. */
  refundAttempt(key: string): Promise<void>;
  resetAttempts(key: string): Promise<void>;
}

interface RateLimitPolicy {
  /** Limiters with the same name share their counters. */
  name: string;
  limit: number;
  windowMs: number;
  /** First sentence of the message that the user sees. */
  reason?: string;
}

/** Counters live in PostgreSQL, so replicas share them. Keys are stored as keyed hashes. */
export function createRateLimiter(
  { config, database }: AppDependencies,
  { name, limit, windowMs, reason }: RateLimitPolicy,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowMs / SECOND_MS,
  });
  const hashKey = (key: string): string => computeKeyedHash(config.AUTH_SECRET, name, key);
  return {
    async consumeAttempt(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (error) {
        if (error instanceof RateLimiterRes) throw createRateLimitError(error.msBeforeNext, reason);
        throw error;
      }
    },
    async refundAttempt(key) {
      await limiter.reward(hashKey(key));
    },
    async resetAttempts(key) {
      await limiter.delete(hashKey(key));
    },
  };
}
