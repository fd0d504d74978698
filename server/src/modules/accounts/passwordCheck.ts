import type { QueryExecutor } from '../../db/database';
import { matchesPasswordHash } from './passwords';
import { findIdentity, lockUser, type User } from './userQueries';

/**
 * Runs `task` if `password` is correct, and otherwise returns undefined. The hash is read again
 * under the user's lock, so that a reset during verification leaves the old password no effect.
 */
export async function runWithPassword<Result>(
  executor: QueryExecutor,
  { email, password }: { email: string; password: string },
  task: (transaction: QueryExecutor, user: User) => Promise<Result>,
): Promise<Result | undefined> {
  const match = await findIdentity(executor, 'email', email);
  const isPasswordCorrect = await matchesPasswordHash(password, match?.identity.passwordHash);
  if (!match || !isPasswordCorrect) return undefined;
  return executor.transaction(async (transaction) => {
    await lockUser(transaction, match.user.id);
    const current = await findIdentity(transaction, 'email', email);
    if (current?.identity.passwordHash !== match.identity.passwordHash) return undefined;
    return task(transaction, current.user);
  });
}
