import { SIGN_IN_METHOD_NAMES, type IdentityProvider } from '@cairnwell/core/accounts';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { identities, users } from '../../db/schema/accounts';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { createAccountDeletedError } from '../accounts/sessions';
import {
  createUser,
  findIdentity,
  findIdentityByEmail,
  findUserByEmail,
  lockUser,
  type User,
} from '../accounts/userQueries';
import type { VerifiedIdentity } from './identityTokens';

interface ProviderIdentity extends VerifiedIdentity {
  provider: IdentityProvider;
  encryptedRefreshToken: string | null;
}

/** The stored email can delete the account by code, so one that its owner gave up must not remain. */
function replaceEmail(executor: QueryExecutor, user: User, verifiedEmail: string): Promise<User> {
  return executor.transaction(async (transaction) => {
    if (!(await lockUser(transaction, user.id))) throw createAccountDeletedError();
    const owner = await findUserByEmail(transaction, verifiedEmail);
    const email = owner && owner.id !== user.id ? null : verifiedEmail;
    await transaction.update(users).set({ email }).where(eq(users.id, user.id));
    return { ...user, email };
  });
}

/** Identities are never merged on email: one that belongs to another account is refused with 409. */
export async function findOrCreateUser(
  { database, jobQueue, getNow }: AppDependencies,
  { email, ...identity }: ProviderIdentity,
): Promise<User> {
  const { provider, subject, encryptedRefreshToken } = identity;
  const match = await findIdentity(database, provider, subject);
  if (match) {
    await database
      .update(identities)
      .set({ encryptedRefreshToken })
      .where(eq(identities.userId, match.user.id));
    return email === null || email === match.user.email
      ? match.user
      : replaceEmail(database, match.user, email);
  }
  const user = await createUser(database, { email, createdAt: getNow() }, identity);
  if (user) return user;

  if (encryptedRefreshToken)
    await jobQueue.enqueueJob(database, 'revokeAppleToken', { encryptedRefreshToken });
  // The provider has verified that the caller owns the email, so this reply reveals nothing.
  const owner = email === null ? undefined : await findIdentityByEmail(database, email);
  const methodName = SIGN_IN_METHOD_NAMES[owner?.identity.provider ?? 'email'];
  throw new HttpError(
    409,
    'account_exists',
    `This email address already has an account. Sign in with ${methodName} instead.`,
  );
}
