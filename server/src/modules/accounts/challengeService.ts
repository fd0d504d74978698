import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_SECONDS,
  CODE_RESEND_GAP_SECONDS,
  MAX_CODE_ATTEMPT_COUNT,
  type CodeChallenge,
  type SignInMethod,
} from '@cairnwell/core/accounts';
import { SECOND_MS } from '@cairnwell/core/time';
import type { FastifyRequest } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { getClientNetwork } from '../../http/clientNetwork';
import { HttpError } from '../../http/httpError';
import { computeKeyedHash } from '../../keyedHash';
import { composeAccountStatusMail, composeCodeMail } from './challengeMail';
import {
  deleteChallenge,
  findChallenge,
  incrementAttemptCount,
  upsertChallenge,
  type Challenge,
  type ChallengePurpose,
} from './challengeQueries';
import { releaseDelivery, reserveDelivery } from './deliveryQuota';
import { computePasswordHash } from './passwords';
import { createAuthRateLimiters } from './rateLimiters';
import { findIdentityByEmail } from './userQueries';

/** Emailed codes. Replies and work done are the same whether or not the email has an account. */
interface ChallengeService {
  startChallenge(
    request: FastifyRequest,
    input: { purpose: ChallengePurpose; email: string; password?: string },
  ): Promise<CodeChallenge>;
  resendCode(request: FastifyRequest, challengeId: string): Promise<CodeChallenge>;
  /** Deletes and returns the challenge if `code` is correct; otherwise throws an `HttpError`. */
  redeemCode(
    request: FastifyRequest,
    input: { purpose: ChallengePurpose; challengeId: string; code: string },
  ): Promise<Challenge>;
}

function createChallengeNotFoundError(): HttpError {
  const message = 'This code is no longer valid. Sign in, or go back and start again.';
  return new HttpError(404, 'challenge_not_found', message);
}

function createAttemptError(remainingCount: number): HttpError {
  if (remainingCount <= 0) {
    return new HttpError(400, 'code_locked', 'Too many wrong attempts. Ask for a new code.');
  }
  const attempts = remainingCount === 1 ? '1 attempt' : `${remainingCount} attempts`;
  return new HttpError(400, 'code_incorrect', `That code isn’t right. You have ${attempts} left.`);
}

/** `method` is undefined when the email has no account. */
function isEligibleForCode(purpose: ChallengePurpose, method: SignInMethod | undefined): boolean {
  if (purpose === 'registration') return method === undefined;
  return purpose === 'passwordReset' ? method === 'email' : method !== undefined;
}

export function createChallengeService(dependencies: AppDependencies): ChallengeService {
  const { config, database, mailer, getNow } = dependencies;
  const limiters = createAuthRateLimiters(dependencies);
  const hashCode = (challengeId: string, code: string): string =>
    computeKeyedHash(config.AUTH_SECRET, 'code', challengeId, code);

  async function issueCode(
    request: FastifyRequest,
    challenge: Pick<Challenge, 'id' | 'purpose' | 'email' | 'passwordHash'>,
  ): Promise<CodeChallenge> {
    const { id, purpose, email } = challenge;
    const method = (await findIdentityByEmail(database, email))?.identity.provider;
    const isEligible = isEligibleForCode(purpose, method);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const mail = isEligible ? composeCodeMail(purpose, code) : composeAccountStatusMail(method);

    const now = getNow();
    const emailHash = computeKeyedHash(config.AUTH_SECRET, 'email', email);
    await reserveDelivery(database, emailHash, now);
    try {
      await mailer.sendMail(email, mail);
    } catch (error) {
      request.log.error({ err: error }, 'mail delivery failed');
      await releaseDelivery(database, emailHash, now);
      const message = 'We couldn’t send the email. Check the address and try again.';
      throw new HttpError(503, 'mail_unavailable', message);
    }
    // Stored after sending, so that a failed delivery never resets the attempt count.
    await upsertChallenge(database, {
      ...challenge,
      codeHash: isEligible ? hashCode(id, code) : null,
      attemptCount: 0,
      expiresAt: now + CODE_LIFETIME_SECONDS * SECOND_MS,
    });
    return { challengeId: id, resendAfterSeconds: CODE_RESEND_GAP_SECONDS };
  }

  return {
    async startChallenge(request, { purpose, email, password }) {
      await limiters.mailByAddress.consumeAttempt(getClientNetwork(request));
      const passwordHash = password === undefined ? null : await computePasswordHash(password);
      return issueCode(request, { id: randomUUID(), purpose, email, passwordHash });
    },

    async resendCode(request, challengeId) {
      await limiters.mailByAddress.consumeAttempt(getClientNetwork(request));
      const challenge = await findChallenge(database, challengeId);
      if (!challenge) throw createChallengeNotFoundError();
      return issueCode(request, challenge);
    },

    async redeemCode(request, { purpose, challengeId, code }) {
      await limiters.signInByAddress.consumeAttempt(getClientNetwork(request));
      const challenge = await incrementAttemptCount(database, challengeId, purpose);
      if (!challenge) throw createChallengeNotFoundError();
      const remainingCount = MAX_CODE_ATTEMPT_COUNT - challenge.attemptCount;
      if (remainingCount < 0) throw createAttemptError(remainingCount);
      if (challenge.expiresAt <= getNow()) {
        throw new HttpError(400, 'code_expired', 'This code has expired. Ask for a new code.');
      }
      // Both sides are keyed hashes, so comparison time reveals nothing about the code.
      if (challenge.codeHash !== hashCode(challengeId, code)) {
        throw createAttemptError(remainingCount);
      }
      if (!(await deleteChallenge(database, challengeId))) throw createChallengeNotFoundError();
      return challenge;
    },
  };
}
