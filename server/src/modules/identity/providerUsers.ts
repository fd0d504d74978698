import { SIGN_IN_METHOD_NAMES, type IdentityProvider } from '@cairnwell/core/accounts';
import { eq } from 'drizzle-orm';
import { identities } from '../../db/schema/accounts';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { createUser, findIdentity, findIdentityByEmail, type User } from '../accounts/userQueries';
import type { VerifiedIdentity } from './identityTokens';

interface ProviderIdentity extends VerifiedIdentity {
  provider: IdentityProvider;
  encryptedRefreshToken: string | null;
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
    return match.user;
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
