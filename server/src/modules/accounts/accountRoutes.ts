import {
  accountDetailsEndpoint,
  ageGateEndpoint,
  consentEndpoint,
  declineConsentEndpoint,
  deleteAccountEndpoint,
  type Account,
} from '@cairnwell/core/accounts';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { applyAgeGate } from './ageGate';
import { deleteAccount, deletePendingAccount } from './deletion';
import { createAccountDeletedError } from './sessions';
import { findIdentityByUserId, toAccount, updatePendingUser } from './userQueries';

export function registerAccountRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { database, getNow } = dependencies;

  registerEndpoint(app, accountDetailsEndpoint, async ({ session }) => {
    const match = await findIdentityByUserId(database, session.userId);
    if (!match) throw createAccountDeletedError();
    const { consentedAt, dob } = match.user;
    return { signInMethod: match.identity.provider, consentedAt, dob };
  });

  registerEndpoint(app, ageGateEndpoint, ({ body, session }) =>
    applyAgeGate(dependencies, session.account, body),
  );

  registerEndpoint(app, consentEndpoint, async ({ session }): Promise<Account> => {
    if (session.account.stage === 'ageGate') {
      throw new HttpError(403, 'account_pending', 'Enter your date of birth first.');
    }
    await updatePendingUser(database, session.userId, { consentedAt: getNow() });
    return { ...session.account, stage: 'active' };
  });

  registerEndpoint(app, declineConsentEndpoint, async ({ session }) => {
    const activeUser = await deletePendingAccount(dependencies, session.userId);
    return { account: activeUser ? toAccount(activeUser) : null };
  });

  registerEndpoint(app, deleteAccountEndpoint, async ({ session }) => {
    await deleteAccount(dependencies, session.userId);
    return {};
  });
}
