import type { Account } from '@cairnwell/core/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { challenges, identities, users } from '../../db/schema/accounts';

export type User = typeof users.$inferSelect;
type Identity = typeof identities.$inferSelect;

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

export async function findIdentity(
  executor: QueryExecutor,
  provider: Identity['provider'],
  subject: string,
): Promise<{ identity: Identity; user: User } | undefined> {
  const [row] = await executor
    .select({ identity: identities, user: users })
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return row;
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
export function deleteUser(executor: QueryExecutor, userId: string): Promise<void> {
  return executor.transaction(async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (user?.email) await transaction.delete(challenges).where(eq(challenges.email, user.email));
  });
}
