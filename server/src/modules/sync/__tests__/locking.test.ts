import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';
import { upsertVersions } from '../writeQueries';

const server = await createTestServer();
const entity = 'waterEntry';

it('keeps a tombstone that commits while the insert waits for the row lock', async () => {
  const user = await server.createActiveUser();
  const record = createSampleRecord(entity);
  const tombstone = { entity, id: record.id, updatedAt: 1, record: null };
  const client = await server.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await upsertVersions({ client, userId: user.id, entity }, 0, [tombstone]);

  const pendingResults = user.pushRecords(entity, [record]);
  const blockedSql = 'select pid from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
  await expect.poll(() => server.queryRows(blockedSql, client.processID)).toHaveLength(1);
  await client.query('commit');

  expect(await pendingResults).toEqual([{ stored: tombstone }]);
  expect((await user.pullChanges()).changes).toEqual([tombstone]);
});

it('acknowledges nothing when the upsert fails, and releases the row lock', async () => {
  const user = await server.createActiveUser();
  await server.queryRows('alter table water_entries add check (ml <> 1234)');
  const record = createSampleRecord(entity, { ml: 1234 });
  const path = `/water-entries/${record.id}`;
  expect(await user.sendRequest('PUT', path, record)).toMatchObject({ status: 500 });
  expect((await user.pullChanges()).changes).toEqual([]);
  expect(await user.sendRequest('PUT', path, { ...record, ml: 250 })).toMatchObject({
    status: 200,
  });
});
