import { CODE_RESEND_GAP_SECONDS } from '@cairnwell/core/accounts';
import { Client } from 'pg';
import { getDatabaseUrl } from '../../dev/backend/databases';
import { DEV_SERVER_SETTINGS } from '../../dev/backend/serverSettings';
import { computeKeyedHash } from '../../server/src/keyedHash';
import { DATABASE_NAME } from './environment';

/** Runs `statement` on the test database, for state that the API does not expose. */
export async function queryDatabase(
  statement: string,
  values: unknown[],
): Promise<Record<string, unknown>[]> {
  const client = new Client(getDatabaseUrl(DATABASE_NAME));
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Backdates the deliveries to `email`, because the server's clock cannot be advanced. */
export async function expireResendGap(email: string): Promise<void> {
  await queryDatabase(
    'update code_deliveries set sent_at = sent_at - make_interval(secs => $1) where email_hash = $2',
    [CODE_RESEND_GAP_SECONDS, computeKeyedHash(DEV_SERVER_SETTINGS.AUTH_SECRET, 'email', email)],
  );
}
