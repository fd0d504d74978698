import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestServer } from '../../__tests__/harness';

const { database } = await createTestServer({ settings: { DATABASE_POOL_SIZE: '1' } });

const runTransaction = () =>
  database.transaction((transaction) => transaction.execute(sql`select 1 as value`));

it('frees the pool slot of a connection that is cut before its transaction begins', async () => {
  database.$client.once('acquire', (client) => client.connection.stream.destroy());
  await expect(runTransaction()).rejects.toThrow('begin');
  expect((await runTransaction()).rows).toEqual([{ value: 1 }]);
});
