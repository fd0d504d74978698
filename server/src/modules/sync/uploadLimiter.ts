import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createRateLimitError } from '../../http/httpError';

const WINDOW_SECONDS = 600;
/** A smaller request counts as this much, which limits the number of requests too. */
const MIN_REQUEST_BYTES = 10_000;

/** Throws a 429 `HttpError` when the user has uploaded too much in the current window. */
export type UploadLimiter = (userId: string, request: FastifyRequest) => Promise<void>;

/** Each replica counts alone, which saves a database write per upload; the quota is shared. */
export function createUploadLimiter(limitBytes: number): UploadLimiter {
  const limiter = new RateLimiterMemory({ points: limitBytes, duration: WINDOW_SECONDS });
  return async (userId, { headers, body }) => {
    const byteCount = Number(headers['content-length'] ?? JSON.stringify(body).length);
    const usage = await limiter.penalty(userId, Math.max(byteCount, MIN_REQUEST_BYTES));
    if (usage.consumedPoints > limitBytes)
      throw createRateLimitError(usage.msBeforeNext, 'That’s a lot to sync in a short time.');
  };
}
