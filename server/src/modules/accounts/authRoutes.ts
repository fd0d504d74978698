import {
  loginEndpoint,
  logoutAllEndpoint,
  logoutEndpoint,
  registerEndpoint as registrationEndpoint,
  resendCodeEndpoint,
  verifyCodeEndpoint,
} from '@cairnwell/core/accounts';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { getClientNetwork } from '../../http/clientNetwork';
import { HttpError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createChallengeService } from './challengeService';
import { runWithPassword } from './passwordCheck';
import { consumeSignInAttempt, createAuthRateLimiters, resetSignInAttempts } from './rateLimiters';
import { createSession, revokeSession, revokeUserSessions } from './sessions';
import { createUser } from './userQueries';

export function registerAuthRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { database, getNow } = dependencies;
  const challengeService = createChallengeService(dependencies);
  const limiters = createAuthRateLimiters(dependencies);

  registerEndpoint(app, registrationEndpoint, ({ body, request }) =>
    challengeService.startChallenge(request, { ...body, purpose: 'registration' }),
  );

  registerEndpoint(app, resendCodeEndpoint, ({ body, request }) =>
    challengeService.resendCode(request, body.challengeId),
  );

  registerEndpoint(app, verifyCodeEndpoint, async ({ body, request }) => {
    const { email, passwordHash } = await challengeService.redeemCode(request, {
      ...body,
      purpose: 'registration',
    });
    const user = await createUser(
      database,
      { email, createdAt: getNow() },
      { provider: 'email', subject: email, passwordHash },
    );
    // The caller has proved that they own the mailbox, so this reply reveals nothing.
    if (!user) {
      throw new HttpError(409, 'account_exists', 'You already have an account. Sign in instead.');
    }
    return createSession(database, user, getNow());
  });

  registerEndpoint(app, loginEndpoint, async ({ body, request }) => {
    const network = getClientNetwork(request);
    await consumeSignInAttempt(limiters, body.email, network);
    const credentials = await runWithPassword(database, body, (transaction, user) =>
      createSession(transaction, user, getNow()),
    );
    if (!credentials) {
      throw new HttpError(401, 'invalid_credentials', 'That email or password isn’t right.');
    }
    await resetSignInAttempts(limiters, body.email, network);
    await limiters.signInByAddress.refundAttempt(network);
    return credentials;
  });

  registerEndpoint(app, logoutAllEndpoint, async ({ session }) => {
    await revokeUserSessions(database, session.userId);
    return {};
  });

  registerEndpoint(app, logoutEndpoint, async ({ session }) => {
    await revokeSession(database, session.tokenHash);
    return {};
  });
}
