import type { Account, SignInMethod } from '@cairnwell/core/accounts';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { identities, users } from '../../db/schema/accounts';

export type User = typeof users.$inferSelect;

/** An account has exactly one identity. */
interface IdentityMatch {
  identity: typeof identities.$inferSelect;
  user: User;
}

export function toAccount({ id, email, dob, consentedAt }: User): Account {
  if (dob === null) return { id, email, stage: 'ageGate' };
  return { id, email, stage: consentedAt === null ? 'consent' : 'active' };
}

export async function findUserByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<User | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

async function findIdentityWhere(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<IdentityMatch | undefined> {
  const [row] = await executor
    .select({ identity: identities, user: users })
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(condition);
  return row;
}

export function findIdentity(
  executor: QueryExecutor,
  provider: SignInMethod,
  subject: string,
): Promise<IdentityMatch | undefined> {
  return findIdentityWhere(
    executor,
    and(eq(identities.provider, provider), eq(identities.subject, subject)),
  );
}

export function findIdentityByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<IdentityMatch | undefined> {
  return findIdentityWhere(executor, eq(users.email, email));
}

export function findIdentityByUserId(
  executor: QueryExecutor,
  userId: string,
): Promise<IdentityMatch | undefined> {
  return findIdentityWhere(executor, eq(users.id, userId));
}

/** Serialises changes to the account until `transaction` ends. Returns undefined once deleted. */
export async function lockUser(
  transaction: QueryExecutor,
  userId: string,
): Promise<User | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  return user;
}

/** Returns undefined when `values.email` already has an account. */
export function createUser(
  executor: QueryExecutor,
  values: typeof users.$inferInsert,
  identity: Omit<typeof identities.$inferInsert, 'userId'>,
): Promise<User | undefined> {
  return executor.transaction(async (transaction) => {
    const [user] = await transaction.insert(users).values(values).onConflictDoNothing().returning();
    if (user) await transaction.insert(identities).values({ ...identity, userId: user.id });
    return user;
  });
}

/** Has no effect on an account that has already consented. */
export async function updatePendingUser(
  executor: QueryExecutor,
  userId: string,
  values: Partial<Pick<User, 'dob' | 'consentedAt'>>,
): Promise<void> {
  await executor
    .update(users)
    .set(values)
    .where(and(eq(users.id, userId), isNull(users.consentedAt)));
}

/** Foreign keys delete the user's rows and unlink their sessions. */
export async function deleteUser(executor: QueryExecutor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}
