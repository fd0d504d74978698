import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { challenges } from '../../db/schema/accounts';

export type Challenge = typeof challenges.$inferSelect;
export type ChallengePurpose = Challenge['purpose'];

export async function findChallenge(
  executor: QueryExecutor,
  challengeId: string,
): Promise<Challenge | undefined> {
  const [challenge] = await executor
    .select()
    .from(challenges)
    .where(eq(challenges.id, challengeId));
  return challenge;
}

export async function upsertChallenge(
  executor: QueryExecutor,
  challenge: Challenge,
): Promise<void> {
  const { codeHash, attemptCount, expiresAt } = challenge;
  await executor
    .insert(challenges)
    .values(challenge)
    .onConflictDoUpdate({ target: challenges.id, set: { codeHash, attemptCount, expiresAt } });
}

export async function updateChallengePassword(
  executor: QueryExecutor,
  challengeId: string,
  passwordHash: string,
): Promise<void> {
  await executor.update(challenges).set({ passwordHash }).where(eq(challenges.id, challengeId));
}

/** One atomic statement, so that parallel attempts each get a different `attemptCount`. */
export async function incrementAttemptCount(
  executor: QueryExecutor,
  challengeId: string,
  purpose: ChallengePurpose,
): Promise<Challenge | undefined> {
  const [challenge] = await executor
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
    .where(and(eq(challenges.id, challengeId), eq(challenges.purpose, purpose)))
    .returning();
  return challenge;
}

/** Returns false when another request has already deleted the challenge. */
export async function deleteChallenge(
  executor: QueryExecutor,
  challengeId: string,
): Promise<boolean> {
  const { rowCount } = await executor.delete(challenges).where(eq(challenges.id, challengeId));
  return rowCount === 1;
}

export async function deleteChallengesByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<void> {
  await executor.delete(challenges).where(eq(challenges.email, email));
}
