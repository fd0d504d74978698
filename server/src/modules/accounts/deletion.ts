import { PENDING_ACCOUNT_LIFETIME_DAYS } from '@cairnwell/core/accounts';
import { DAY_MS } from '@cairnwell/core/time';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { identities, sessions, users } from '../../db/schema/accounts';
import type { AppDependencies } from '../../dependencies';
import type { JobQueue } from '../../jobs/jobQueue';
import { anonymizePosts } from '../moderation/posts';
import { deleteChallengesByEmail } from './challengeQueries';
import { logAccountDeletion } from './deletionLog';
import { deleteUser, lockUser, type User } from './userQueries';

/** Revokes every way into the account. An unlinked token is answered with `account_deleted`. */
async function revokeAccess(
  transaction: QueryExecutor,
  jobQueue: JobQueue,
  user: User,
): Promise<void> {
  await transaction.update(sessions).set({ userId: null }).where(eq(sessions.userId, user.id));
  if (user.email) await deleteChallengesByEmail(transaction, user.email);
  const deletedIdentities = await transaction
    .delete(identities)
    .where(eq(identities.userId, user.id))
    .returning();
  for (const { encryptedRefreshToken } of deletedIdentities) {
    if (encryptedRefreshToken)
      await jobQueue.enqueueJob(transaction, 'revokeAppleToken', { encryptedRefreshToken });
  }
}

/** Ends access, frees the email for a new registration and queues the removal of the user's rows. */
export async function deleteAccount(dependencies: AppDependencies, userId: string): Promise<void> {
  const { database, jobQueue, getNow } = dependencies;
  await database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) return;
    await revokeAccess(transaction, jobQueue, user);
    await anonymizePosts(transaction, userId);
    await transaction
      .update(users)
      .set({ email: null, deletedAt: getNow() })
      .where(eq(users.id, userId));
    await jobQueue.enqueueJob(transaction, 'removeDeletedAccounts', {});
  });
  logAccountDeletion(dependencies, userId);
}

/** Removes an account that has not consented, and so has no records. Returns a user that it kept. */
export async function deletePendingAccount(
  dependencies: AppDependencies,
  userId: string,
): Promise<User | undefined> {
  const { database, jobQueue } = dependencies;
  const keptUser = await database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user?.consentedAt !== null) return user;
    await revokeAccess(transaction, jobQueue, user);
    await deleteUser(transaction, userId);
    return undefined;
  });
  if (!keptUser) logAccountDeletion(dependencies, userId);
  return keptUser;
}

export async function removeDeletedAccounts(dependencies: AppDependencies): Promise<void> {
  const { database } = dependencies;
  const rows = await database
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedAt));
  for (const { id } of rows) {
    // Logged again, because the replica that committed the deletion may have stopped before logging.
    logAccountDeletion(dependencies, id);
    await deleteUser(database, id);
  }
}

export async function deleteAbandonedAccounts(dependencies: AppDependencies): Promise<void> {
  const cutoff = dependencies.getNow() - PENDING_ACCOUNT_LIFETIME_DAYS * DAY_MS;
  const rows = await dependencies.database
    .select({ id: users.id })
    .from(users)
    .where(and(isNull(users.consentedAt), lte(users.createdAt, cutoff)));
  for (const { id } of rows) await deletePendingAccount(dependencies, id);
}
