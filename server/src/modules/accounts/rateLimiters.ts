import type { AppDependencies } from '../../dependencies';
import { createRateLimiter, type RateLimiter } from '../../http/rateLimiter';

const SIGN_IN_WINDOW_SECONDS = 15 * 60;
const MAIL_WINDOW_SECONDS = 60 * 60;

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
      windowSeconds: SIGN_IN_WINDOW_SECONDS,
    }),
    signInByAddress: createRateLimiter(dependencies, {
      name: 'signInByAddress',
      limit: config.SIGN_IN_LIMIT_PER_ADDRESS,
      windowSeconds: SIGN_IN_WINDOW_SECONDS,
    }),
    mailByAddress: createRateLimiter(dependencies, {
      name: 'mailByAddress',
      limit: config.MAIL_LIMIT_PER_ADDRESS,
      windowSeconds: MAIL_WINDOW_SECONDS,
    }),
  };
}
