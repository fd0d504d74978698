import type { Account } from '@cairnwell/core/accounts';
import { DAY_MS } from '@cairnwell/core/time';
import type { AppDependencies } from '../../dependencies';
import { createRateLimiter, type RateLimiter } from '../../http/rateLimiter';
import { CoachModelError } from './coachModel';

/** Bounds the fixed replies and failed requests, which the allowance does not count. */
const EXTRA_ATTEMPT_COUNT = 100;
const DEPLOYMENT_KEY = 'deployment';
const LIMIT_REASON = 'You’ve reached the daily limit for questions.';
const BUDGET_REASON = 'The coach has answered all it can for today.';

interface CoachQuota {
  consumeAttempt(account: Account): Promise<void>;
  /** Counts `sendRequest` against the allowance if it succeeds, and the budget if it may be billed. */
  runModelRequest<Result>(account: Account, sendRequest: () => Promise<Result>): Promise<Result>;
}

/** `name@host` and `name+1@host` are one mailbox. */
const getMailboxKey = ({ id, email }: Account): string => email?.replace(/\+.*@/, '@') ?? id;

/** Each function throws a 429 `HttpError` past its limit. */
export function createCoachQuota(dependencies: AppDependencies): CoachQuota {
  const { COACH_DAILY_LIMIT_PER_ACCOUNT: dailyLimit, COACH_DAILY_BUDGET } = dependencies.config;
  const createLimiter = (name: string, limit: number, reason = LIMIT_REASON): RateLimiter =>
    createRateLimiter(dependencies, { name, limit, reason, windowMs: DAY_MS });
  const attempts = createLimiter('coachAttempts', dailyLimit + EXTRA_ATTEMPT_COUNT);
  const allowance = createLimiter('coachMessages', dailyLimit);
  const budget = createLimiter('coachBudget', COACH_DAILY_BUDGET, BUDGET_REASON);
  return {
    consumeAttempt: (account) => attempts.consumeAttempt(getMailboxKey(account)),
    async runModelRequest(account, sendRequest) {
      try {
        await allowance.consumeAttempt(getMailboxKey(account));
        await budget.consumeAttempt(DEPLOYMENT_KEY);
        return await sendRequest();
      } catch (error) {
        await allowance.refundAttempt(getMailboxKey(account));
        const isUnbilled = error instanceof CoachModelError && error.code === 'request_failed';
        if (isUnbilled) await budget.refundAttempt(DEPLOYMENT_KEY);
        throw error;
      }
    },
  };
}
