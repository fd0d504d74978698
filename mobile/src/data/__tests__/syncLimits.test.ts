import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import { createSampleRecord } from '../../../../server/src/__tests__/sampleRecords';
import { createApiClient } from '../api/apiClient';
import { commitChanges } from '../store/commitChanges';
import { selectPendingWriteCount, selectRejectedWrites } from '../store/outbox';
import { readRecords } from '../store/queries';
import { createRecord, deleteRecord, patchRecord, retryVersion } from '../store/recordChanges';
import { synchronizeStore } from '../sync/synchronizeStore';
import { createDevice, createInjectingFetch, createWaterFields } from './support';

const server = await createTestServer({
  settings: { STORAGE_QUOTA_MB: '1', UPLOAD_LIMIT_MB: '2' },
});

async function createPhone({ token }) {
  const { store } = await createDevice();
  const network = { apiUrl: 'https://api.cairnwell.test', fetch: createInjectingFetch(server.app) };
  const api = createApiClient({ network, token });
  return {
    async saveChanges(...changes) {
      await commitChanges(store, changes);
      await synchronizeStore(store, api);
    },
    readDrink: async (id) =>
      (await readRecords(store, 'waterEntry')).find((record) => record.id === id),
    listRejections: () => selectRejectedWrites(store.state.getState()),
    countPendingWrites: () => selectPendingWriteCount(store.state.getState()),
  };
}

const readServerRows = (id) => server.queryRows('select ml from water_entries where id = $1', id);

test('a full account leaves new entries on the phone, and accepts edits and deletions', async () => {
  const user = await server.createActiveUser();
  const results = [];
  let refusedCount;
  do {
    const drinks = Array.from({ length: 200 }, () => createSampleRecord('waterEntry'));
    results.push(...(await user.pushRecords('waterEntry', drinks)));
    refusedCount = results.slice(-drinks.length).filter(({ error }) => error).length;
  } while (refusedCount < 200);
  const drink = createSampleRecord('waterEntry');
  const response = await user.sendRequest('PUT', `/water-entries/${drink.id}`, drink);
  expect(response).toMatchObject({ status: 413, errorCode: 'quota_exceeded' });

  const [editedId, ...deletedIds] = results.slice(0, 50).map(({ stored }) => stored.id);
  const [keptId, discardedId] = [randomUUID(), randomUUID()];
  const phone = await createPhone(user);
  await phone.saveChanges(
    createRecord('waterEntry', createWaterFields(100), keptId),
    createRecord('waterEntry', createWaterFields(200), discardedId),
  );
  await phone.saveChanges(
    patchRecord('waterEntry', keptId, { ml: 150 }),
    patchRecord('waterEntry', editedId, { ml: 1000 }),
    deleteRecord('waterEntry', discardedId),
  );
  expect(await phone.readDrink(keptId)).toMatchObject({ ml: 150 });
  expect(phone.listRejections()).toMatchObject([
    { version: { record: { ml: 150 } }, error: { message: expect.stringContaining('is full') } },
  ]);
  expect(await readServerRows(keptId)).toEqual([]);
  expect(await readServerRows(editedId)).toEqual([{ ml: 1000 }]);

  await phone.saveChanges(...deletedIds.map((id) => deleteRecord('waterEntry', id)));
  await phone.saveChanges(retryVersion(phone.listRejections()[0].version));
  expect(phone.listRejections()).toEqual([]);
  expect(await readServerRows(deletedIds[0])).toEqual([]);
  expect(await readServerRows(keptId)).toEqual([{ ml: 150 }]);
});

test('past the upload limit an entry stays queued, and deletions and other users pass', async () => {
  const [user, otherUser] = [await server.createActiveUser(), await server.createActiveUser()];
  const drink = createSampleRecord('waterEntry');
  await user.pushRecords('waterEntry', [{ ...drink, padding: 'x'.repeat(1_995_000) }]);

  const phone = await createPhone(user);
  const id = randomUUID();
  await expect(
    phone.saveChanges(createRecord('waterEntry', createWaterFields(100), id)),
  ).rejects.toMatchObject({ status: 429, detail: { retryAfterSeconds: expect.any(Number) } });
  expect(await phone.readDrink(id)).toMatchObject({ ml: 100 });
  expect(phone.countPendingWrites()).toBe(1);

  await user.pushWrites('waterEntry', [{ id: drink.id, updatedAt: 2000, record: null }]);
  await otherUser.pushRecords('waterEntry', [{ ...drink, ml: 300 }]);
  expect(await readServerRows(drink.id)).toEqual([{ ml: 300 }]);
});
