import { CODE_RESEND_GAP_SECONDS } from '@cairnwell/core/accounts';
import { DAY_MS, SECOND_MS, type Timestamp } from '@cairnwell/core/time';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { codeDeliveries } from '../../db/schema/accounts';
import { createRateLimitError } from '../../http/httpError';

const MAX_DAILY_DELIVERY_COUNT = 10;

/** Records a delivery at `now`, or throws 429 within the resend gap or past the daily cap. */
export function reserveDelivery(
  executor: QueryExecutor,
  emailHash: string,
  now: Timestamp,
): Promise<void> {
  return executor.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`);
    const deliveries = await transaction
      .select()
      .from(codeDeliveries)
      .where(and(eq(codeDeliveries.emailHash, emailHash), gt(codeDeliveries.sentAt, now - DAY_MS)))
      .orderBy(desc(codeDeliveries.sentAt));

    const deliveryAtCap = deliveries[MAX_DAILY_DELIVERY_COUNT - 1];
    if (deliveryAtCap) {
      const reason = 'We have sent too many codes to this address.';
      throw createRateLimitError(deliveryAtCap.sentAt + DAY_MS - now, reason);
    }
    const resendAt = (deliveries[0]?.sentAt ?? 0) + CODE_RESEND_GAP_SECONDS * SECOND_MS;
    if (resendAt > now) {
      throw createRateLimitError(resendAt - now, 'We have just emailed this address.');
    }
    await transaction.insert(codeDeliveries).values({ emailHash, sentAt: now });
  });
}

export async function releaseDelivery(
  executor: QueryExecutor,
  emailHash: string,
  sentAt: Timestamp,
): Promise<void> {
  await executor
    .delete(codeDeliveries)
    .where(and(eq(codeDeliveries.emailHash, emailHash), eq(codeDeliveries.sentAt, sentAt)));
}
