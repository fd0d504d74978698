import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';
import { applyWrites } from '../applyWrites';

const server = await createTestServer();

it('refuses a write to a full account without reading its other records', async () => {
  const user = await server.createActiveUser();
  await user.pushRecords('workout', [createSampleRecord('workout')]);
  await server.queryRows('update users set stored_byte_count = null where id = $1', user.id);
  const record = createSampleRecord('waterEntry');
  const writeDrink = () =>
    applyWrites(server.database, user.id, 'waterEntry', [{ ...record, record }], 600);
  const refusal = { stored: null, error: { code: 'quota_exceeded' } };
  expect(await writeDrink()).toMatchObject([refusal]);

  const client = await server.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin; lock table workouts');
  expect(await writeDrink()).toMatchObject([refusal]);
});

it('counts only tombstones after an edit, a deletion and an undone import', async () => {
  const user = await server.createActiveUser();
  const drink = createSampleRecord('waterEntry');
  const batch = createSampleRecord('importBatch');
  await user.pushRecords('waterEntry', [drink]);
  await user.pushRecords('waterEntry', [
    { ...drink, updatedAt: drink.updatedAt + 1, name: 'Peppermint tea' },
  ]);
  await user.pushRecords('importBatch', [batch]);
  await user.pushRecords('weightReading', [
    createSampleRecord('weightReading', { importBatchId: batch.id }),
  ]);
  await user.sendRequest('DELETE', `/water-entries/${drink.id}`);
  const { body } = await user.sendRequest('POST', `/import-batches/${batch.id}/undo`);

  const rows = await server.queryRows(
    'select stored_byte_count::int as count from users where id = $1',
    user.id,
  );
  expect(rows).toEqual([{ count: 3 * 200 + Buffer.byteLength(JSON.stringify(body.stored)) }]);
});
