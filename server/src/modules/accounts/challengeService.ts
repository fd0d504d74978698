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
import { createChallengeMailSender } from './challengeDelivery';
import { composeAccountStatusMail, composeCodeMail } from './challengeMail';
import {
  deleteChallenge,
  findChallenge,
  incrementAttemptCount,
  updateChallengePassword,
  upsertChallenge,
  type Challenge,
  type ChallengePurpose,
} from './challengeQueries';
import { computePasswordHash, matchesPasswordHash } from './passwords';
import { assertPasswordStrength } from './passwordStrength';
import { createAuthRateLimiters } from './rateLimiters';
import { findIdentityByEmail } from './userQueries';

/** Emailed codes. Replies and work done are the same whether or not the email has an account. */
interface ChallengeService {
  /** Within the resend gap of `challengeId`, it replaces that challenge's password and sends nothing. */
  startChallenge(
    request: FastifyRequest,
    input: { purpose: ChallengePurpose; email: string; password?: string; challengeId?: string },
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
  const { config, database, getNow } = dependencies;
  const limiters = createAuthRateLimiters(dependencies);
  const sendMail = createChallengeMailSender(dependencies);
  const hashCode = (challengeId: string, code: string): string =>
    computeKeyedHash(config.AUTH_SECRET, 'code', challengeId, code);

  /** A reset to the current password keeps the current hash, which redemption then refuses. */
  async function hashNewPassword(
    { purpose, email }: Pick<Challenge, 'purpose' | 'email'>,
    password: string,
  ): Promise<string> {
    const newHash = await computePasswordHash(password);
    if (purpose !== 'passwordReset') return newHash;
    const currentHash = (await findIdentityByEmail(database, email))?.identity.passwordHash;
    return (await matchesPasswordHash(password, currentHash)) && currentHash
      ? currentHash
      : newHash;
  }

  async function issueCode(
    request: FastifyRequest,
    challenge: Pick<Challenge, 'id' | 'purpose' | 'email' | 'passwordHash'>,
    password?: string,
  ): Promise<CodeChallenge> {
    const { id, purpose, email } = challenge;
    const method = (await findIdentityByEmail(database, email))?.identity.provider;
    const isEligible = isEligibleForCode(purpose, method);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const mail = isEligible ? composeCodeMail(purpose, code) : composeAccountStatusMail(method);

    await sendMail(request, email, mail);
    // After sending, so that a refusal costs no hashing and a failure never resets the attempt count.
    await upsertChallenge(database, {
      ...challenge,
      passwordHash: password ? await hashNewPassword(challenge, password) : challenge.passwordHash,
      codeHash: isEligible ? hashCode(id, code) : null,
      attemptCount: 0,
      expiresAt: getNow() + CODE_LIFETIME_SECONDS * SECOND_MS,
    });
    return { challengeId: id, resendAfterSeconds: CODE_RESEND_GAP_SECONDS };
  }

  function countResendSeconds({ expiresAt }: Challenge): number {
    const lifetimeSeconds = Math.ceil((expiresAt - getNow()) / SECOND_MS);
    return lifetimeSeconds - (CODE_LIFETIME_SECONDS - CODE_RESEND_GAP_SECONDS);
  }

  return {
    async startChallenge(request, { purpose, email, password, challengeId }) {
      if (password) assertPasswordStrength(password, 'password');
      const earlier = challengeId ? await findChallenge(database, challengeId) : undefined;
      if (password && earlier?.purpose === purpose && earlier.email === email) {
        const resendAfterSeconds = countResendSeconds(earlier);
        if (resendAfterSeconds > 0) {
          await limiters.signInByAddress.consumeAttempt(getClientNetwork(request));
          const passwordHash = await hashNewPassword(earlier, password);
          await updateChallengePassword(database, earlier.id, passwordHash);
          return { challengeId: earlier.id, resendAfterSeconds };
        }
      }
      return issueCode(request, { id: randomUUID(), purpose, email, passwordHash: null }, password);
    },

    async resendCode(request, challengeId) {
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
      await limiters.signInByAddress.refundAttempt(getClientNetwork(request));
      return challenge;
    },
  };
}
