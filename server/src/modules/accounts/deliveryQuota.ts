import { CODE_RESEND_GAP_SECONDS } from '@cairnwell/core/accounts';
import { DAY_MS, HOUR_MS, SECOND_MS, type Timestamp } from '@cairnwell/core/time';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { codeDeliveries } from '../../db/schema/accounts';
import { createRateLimitError } from '../../http/httpError';

/** Per email and requesting network, so that a stranger's requests leave the owner's allowance. */
const MAX_DAILY_REQUESTER_COUNT = 10;
/** Past this many a day from all networks, one mail an hour bounds both spam and code guessing. */
const MAX_UNTHROTTLED_COUNT = 30;

export interface Delivery {
  emailHash: string;
  requesterHash: string;
  sentAt: Timestamp;
}

/** Records `delivery`, or throws 429 within the resend gap or past the requester's daily cap. */
export function reserveDelivery(executor: QueryExecutor, delivery: Delivery): Promise<void> {
  const { emailHash, requesterHash, sentAt: now } = delivery;
  return executor.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`);
    const deliveries = await transaction
      .select()
      .from(codeDeliveries)
      .where(and(eq(codeDeliveries.emailHash, emailHash), gt(codeDeliveries.sentAt, now - DAY_MS)))
      .orderBy(desc(codeDeliveries.sentAt));

    const ownDeliveries = deliveries.filter((other) => other.requesterHash === requesterHash);
    const deliveryAtCap = ownDeliveries[MAX_DAILY_REQUESTER_COUNT - 1];
    if (deliveryAtCap) {
      const reason =
        'Too many codes for this address were requested on this Wi-Fi or mobile network.';
      throw createRateLimitError(deliveryAtCap.sentAt + DAY_MS - now, reason);
    }
    const isThrottled = deliveries.length >= MAX_UNTHROTTLED_COUNT;
    const gapMs = isThrottled ? HOUR_MS : CODE_RESEND_GAP_SECONDS * SECOND_MS;
    const resendAt = (deliveries[0]?.sentAt ?? 0) + gapMs;
    if (resendAt > now) {
      const reason = isThrottled
        ? 'We have sent a lot of codes to this address.'
        : 'We have just emailed this address.';
      throw createRateLimitError(resendAt - now, reason);
    }
    await transaction.insert(codeDeliveries).values(delivery);
  });
}

export async function releaseDelivery(
  executor: QueryExecutor,
  { emailHash, sentAt }: Delivery,
): Promise<void> {
  await executor
    .delete(codeDeliveries)
    .where(and(eq(codeDeliveries.emailHash, emailHash), eq(codeDeliveries.sentAt, sentAt)));
}
