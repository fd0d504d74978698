import { DAY_MS, type Timestamp } from '@cairnwell/core/time';
import { lte } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { challenges, codeDeliveries, sessions, usedNonces } from '../../db/schema/accounts';
import { rateLimits } from '../../db/schema/rateLimits';

/** Exceeds a phone's service life, so that one with an expired token still learns of a deletion. */
const EXPIRED_SESSION_RETENTION_MS = 3650 * DAY_MS;

/** An expired challenge can be resent for one day. */
export async function deleteExpiredRows(executor: QueryExecutor, now: Timestamp): Promise<void> {
  await executor
    .delete(sessions)
    .where(lte(sessions.expiresAt, now - EXPIRED_SESSION_RETENTION_MS));
  await executor.delete(challenges).where(lte(challenges.expiresAt, now - DAY_MS));
  await executor.delete(codeDeliveries).where(lte(codeDeliveries.sentAt, now - DAY_MS));
  await executor.delete(usedNonces).where(lte(usedNonces.expiresAt, now));
  await executor.delete(rateLimits).where(lte(rateLimits.expire, now));
}
