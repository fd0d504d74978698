import {
  changePasswordEndpoint,
  forgotPasswordEndpoint,
  resetPasswordEndpoint,
} from '@cairnwell/core/accounts';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { QueryExecutor } from '../../db/database';
import { identities } from '../../db/schema/accounts';
import type { AppDependencies } from '../../dependencies';
import { getClientNetwork } from '../../http/clientNetwork';
import { createValidationError, HttpError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { deleteChallengesByEmail } from './challengeQueries';
import { createChallengeService } from './challengeService';
import { runWithPassword } from './passwordCheck';
import { computePasswordHash, normalizePassword } from './passwords';
import { assertPasswordStrength } from './passwordStrength';
import { createAuthRateLimiters, resetSignInAttempts } from './rateLimiters';
import { createAccountDeletedError, createSession, revokeUserSessions } from './sessions';
import { findIdentity, lockUser, type User } from './userQueries';

/** Also revokes the codes and tokens issued before the change, except `keptTokenHash`. */
async function replacePassword(
  transaction: QueryExecutor,
  user: User,
  passwordHash: string | null,
  keptTokenHash?: string,
): Promise<void> {
  await transaction.update(identities).set({ passwordHash }).where(eq(identities.userId, user.id));
  await revokeUserSessions(transaction, user.id, keptTokenHash);
  if (user.email) await deleteChallengesByEmail(transaction, user.email);
}

export function registerPasswordRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { database, getNow } = dependencies;
  const challengeService = createChallengeService(dependencies);
  const limiters = createAuthRateLimiters(dependencies);

  registerEndpoint(app, forgotPasswordEndpoint, ({ body, request }) =>
    challengeService.startChallenge(request, { ...body, purpose: 'passwordReset' }),
  );

  registerEndpoint(app, resetPasswordEndpoint, async ({ body, request }) => {
    const { email, passwordHash } = await challengeService.redeemCode(request, {
      ...body,
      purpose: 'passwordReset',
    });
    await resetSignInAttempts(limiters, email, getClientNetwork(request));
    return database.transaction(async (transaction) => {
      const match = await findIdentity(transaction, 'email', email);
      const user = match && (await lockUser(transaction, match.user.id));
      if (!user) throw createAccountDeletedError();
      if (passwordHash === match.identity.passwordHash) {
        const message =
          'That is already your password. Sign in with it, or choose a different one.';
        throw new HttpError(400, 'password_unchanged', message);
      }
      await replacePassword(transaction, user, passwordHash);
      return createSession(transaction, user, getNow());
    });
  });

  registerEndpoint(app, changePasswordEndpoint, async ({ body, session }) => {
    const { currentPassword, newPassword } = body;
    if (normalizePassword(newPassword) === normalizePassword(currentPassword)) {
      const message = 'Choose a password that is different from your current one.';
      throw createValidationError([{ path: ['newPassword'], message }]);
    }
    assertPasswordStrength(newPassword, 'newPassword');
    await limiters.passwordChangeBySession.consumeAttempt(session.tokenHash);
    const login = { email: session.account.email ?? '', password: currentPassword };
    const response = await runWithPassword(database, login, async (transaction, user) => {
      const passwordHash = await computePasswordHash(newPassword);
      await replacePassword(transaction, user, passwordHash, session.tokenHash);
      return {};
    });
    if (!response) {
      const message = 'That password isn’t right.';
      throw createValidationError([{ path: ['currentPassword'], message }]);
    }
    await limiters.passwordChangeBySession.resetAttempts(session.tokenHash);
    return response;
  });
}
