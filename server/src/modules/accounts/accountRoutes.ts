import {
  ageGateEndpoint,
  consentEndpoint,
  deleteAccountEndpoint,
  type Account,
} from '@cairnwell/core/accounts';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { applyAgeGate } from './ageGate';
import { deleteUser, updatePendingUser } from './userQueries';

export function registerAccountRoutes(
  app: FastifyInstance,
  { database, getNow }: AppDependencies,
): void {
  registerEndpoint(app, ageGateEndpoint, ({ body, session }) =>
    applyAgeGate(database, session.account, body.dob, getNow()),
  );

  registerEndpoint(app, consentEndpoint, async ({ session }): Promise<Account> => {
    if (session.account.stage === 'ageGate') {
      throw new HttpError(403, 'account_pending', 'Enter your date of birth first.');
    }
    await updatePendingUser(database, session.userId, { consentedAt: getNow() });
    return { ...session.account, stage: 'active' };
  });

  registerEndpoint(app, deleteAccountEndpoint, async ({ session }) => {
    await deleteUser(database, session.userId);
    return {};
  });
}
