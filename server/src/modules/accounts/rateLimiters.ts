import { HOUR_MS, MINUTE_MS } from '@cairnwell/core/time';
import type { AppDependencies } from '../../dependencies';
import { createRateLimiter, type RateLimiter } from '../../http/rateLimiter';

const SIGN_IN_WINDOW_MS = 15 * MINUTE_MS;

type AuthRateLimiters = Record<
  'signInByAccount' | 'signInByAddress' | 'mailByAddress',
  RateLimiter
>;

export function createAuthRateLimiters(dependencies: AppDependencies): AuthRateLimiters {
  const { config } = dependencies;
  return {
    signInByAccount: createRateLimiter(dependencies, {
      name: 'signInByAccount',
      limit: config.SIGN_IN_LIMIT_PER_ACCOUNT,
      windowMs: SIGN_IN_WINDOW_MS,
    }),
    signInByAddress: createRateLimiter(dependencies, {
      name: 'signInByAddress',
      limit: config.SIGN_IN_LIMIT_PER_ADDRESS,
      windowMs: SIGN_IN_WINDOW_MS,
    }),
    mailByAddress: createRateLimiter(dependencies, {
      name: 'mailByAddress',
      limit: config.MAIL_LIMIT_PER_ADDRESS,
      windowMs: HOUR_MS,
    }),
  };
}
