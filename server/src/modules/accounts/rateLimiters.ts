import { HOUR_MS, MINUTE_MS } from '@cairnwell/core/time';
import type { AppDependencies } from '../../dependencies';
import { createRateLimiter, type RateLimiter } from '../../http/rateLimiter';

const SIGN_IN_WINDOW_MS = 15 * MINUTE_MS;
/** How many networks can exhaust their own limit before an account refuses passwords from all. */
const MAX_FAILING_NETWORK_COUNT = 5;

type AuthRateLimiters = Record<
  | 'signInByAccountAndAddress'
  | 'signInByAccount'
  | 'signInByAddress'
  | 'passwordChangeBySession'
  | 'mailByAddress',
  RateLimiter
>;

export function createAuthRateLimiters(dependencies: AppDependencies): AuthRateLimiters {
  const { config } = dependencies;
  const accountLimit = config.SIGN_IN_LIMIT_PER_ACCOUNT;
  const createLimiter = (name: string, limit: number, windowMs = SIGN_IN_WINDOW_MS): RateLimiter =>
    createRateLimiter(dependencies, { name, limit, windowMs });
  return {
    signInByAccountAndAddress: createLimiter('signInByAccountAndAddress', accountLimit),
    signInByAccount: createLimiter('signInByAccount', accountLimit * MAX_FAILING_NETWORK_COUNT),
    signInByAddress: createLimiter('signInByAddress', config.SIGN_IN_LIMIT_PER_ADDRESS),
    passwordChangeBySession: createLimiter('passwordChangeBySession', accountLimit),
    mailByAddress: createLimiter('mailByAddress', config.MAIL_LIMIT_PER_ADDRESS, HOUR_MS),
  };
}

/** The account-wide counter is last, so that attempts which a network's limit refuses spare it. */
export async function consumeSignInAttempt(
  limiters: AuthRateLimiters,
  email: string,
  network: string,
): Promise<void> {
  await limiters.signInByAddress.consumeAttempt(network);
  await limiters.signInByAccountAndAddress.consumeAttempt(`${email} ${network}`);
  await limiters.signInByAccount.consumeAttempt(email);
}

/** For a caller who has proved ownership of `email`. Other networks keep their own counts. */
export async function resetSignInAttempts(
  limiters: AuthRateLimiters,
  email: string,
  network: string,
): Promise<void> {
  await limiters.signInByAccountAndAddress.resetAttempts(`${email} ${network}`);
  await limiters.signInByAccount.resetAttempts(email);
}
