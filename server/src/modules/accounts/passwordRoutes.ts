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
import { createValidationError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { deleteChallengesByEmail } from './challengeQueries';
import { createChallengeService } from './challengeService';
import { runWithPassword } from './passwordCheck';
import { computePasswordHash } from './passwords';
import { createAuthRateLimiters } from './rateLimiters';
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
  const { signInByAccount } = createAuthRateLimiters(dependencies);

  registerEndpoint(app, forgotPasswordEndpoint, ({ body, request }) =>
    challengeService.startChallenge(request, { ...body, purpose: 'passwordReset' }),
  );

  registerEndpoint(app, resetPasswordEndpoint, async ({ body, request }) => {
    const { email, passwordHash } = await challengeService.redeemCode(request, {
      ...body,
      purpose: 'passwordReset',
    });
    await signInByAccount.resetAttempts(email);
    return database.transaction(async (transaction) => {
      const match = await findIdentity(transaction, 'email', email);
      const user = match && (await lockUser(transaction, match.user.id));
      if (!user) throw createAccountDeletedError();
      await replacePassword(transaction, user, passwordHash);
      return createSession(transaction, user, getNow());
    });
  });

  registerEndpoint(app, changePasswordEndpoint, async ({ body, session }) => {
    const login = { email: session.account.email ?? '', password: body.currentPassword };
    const response = await runWithPassword(
      database,
      signInByAccount,
      login,
      async (transaction, user) => {
        await replacePassword(
          transaction,
          user,
          await computePasswordHash(body.newPassword),
          session.tokenHash,
        );
        return {};
      },
    );
    if (response) return response;
    throw createValidationError([
      { path: ['currentPassword'], message: 'That password isn’t right.' },
    ]);
  });
}
