import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cairnwell/core/time';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import { commitChanges } from '../store/commitChanges';
import { selectPullPosition, updatePullPosition } from '../store/cursor';
import { enqueueWrites, selectPendingWriteCount, selectRejectedWrites } from '../store/outbox';
import { readRecords } from '../store/queries';
import {
  createRecord,
  deleteRecord,
  insertRecord,
  patchRecord,
  undoImportBatch,
} from '../store/recordChanges';
import { createInjectingFetch, createWaterFields, createWeightFields, NOW } from './support';
import { createClient, createClientPair } from './syncClients';

const server = await createTestServer();
const fetchFromServer = createInjectingFetch(server.app);

test('a write whose reply was lost is stored once', async () => {
  const { phone, readConvergedRecords } = await createClientPair(server);
  await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
  phone.network.fetch = async (...request) => {
    await fetchFromServer(...request);
    throw new TypeError('Network request failed');
  };
  await expect(phone.syncStore()).rejects.toThrow('unreachable');
  phone.network.fetch = fetchFromServer;
  expect(await readConvergedRecords('waterEntry')).toMatchObject([{ ml: 250 }]);
});

test('overlapping runs on one store send every queued write', async () => {
  const { user, phone } = await createClientPair(server);
  await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
  await phone.saveChanges(createRecord('weightReading', createWeightFields(90)));
  await Promise.all([phone.syncStore(), phone.syncStore()]);
  expect((await user.pullChanges()).changes).toMatchObject([
    { record: { ml: 250 } },
    { record: { value: 90 } },
  ]);
});

test.each([200, 400, 404, 413, 429, 503])(
  'a proxy page with status %i drops nothing',
  async (status) => {
    const { phone } = await createClientPair(server);
    await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
    phone.network.fetch = async () => new Response('<html></html>', { status });
    await expect(phone.syncStore()).rejects.toThrow('invalidResponse');
    expect(selectPendingWriteCount(phone.store.state.getState())).toBe(1);
  },
);

test('a rejected record is listed and does not block later writes', async () => {
  const { phone, readConvergedRecords } = await createClientPair(server);
  const record = { ...createWaterFields(-1), id: randomUUID(), updatedAt: NOW };
  await phone.store.runTransaction((transaction) =>
    enqueueWrites(transaction, [{ entity: 'waterEntry', id: record.id, updatedAt: NOW, record }]),
  );
  await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
  expect(await readConvergedRecords('waterEntry')).toMatchObject([{ ml: 250 }]);
  expect(selectRejectedWrites(phone.store.state.getState())).toMatchObject([
    { version: { record: { ml: -1 } } },
  ]);
});

test('a refused deletion returns its record, and can be repeated', async () => {
  const { phone, readConvergedRecords } = await createClientPair(server);
  await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
  const [{ id }] = await readConvergedRecords('waterEntry');
  await phone.saveChanges(deleteRecord('waterEntry', id));
  phone.network.fetch = async () => {
    phone.network.fetch = fetchFromServer;
    return Response.json({ error: { code: 'bad_request', message: 'Refused.' } }, { status: 400 });
  };
  expect(await readConvergedRecords('waterEntry')).toMatchObject([{ id }]);
  expect(selectRejectedWrites(phone.store.state.getState())).toMatchObject([
    { version: { id, record: null } },
  ]);

  await phone.saveChanges(deleteRecord('waterEntry', id));
  expect(await readConvergedRecords('waterEntry')).toEqual([]);
});

test('a deletion wins over a later edit from another device', async () => {
  const { phone, tablet, readConvergedRecords } = await createClientPair(server);
  await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
  const [{ id }] = await readConvergedRecords('waterEntry');
  phone.clock.now += DAY_MS;
  await phone.saveChanges(patchRecord('waterEntry', id, { ml: 500 }));
  await tablet.saveChanges(deleteRecord('waterEntry', id));
  expect(await readConvergedRecords('waterEntry')).toEqual([]);
});

test('a sample imported again on another device keeps its correction', async () => {
  const { phone, tablet, readConvergedRecords } = await createClientPair(server);
  const id = randomUUID();
  const sample = insertRecord('weightReading', id, createWeightFields(90));
  await phone.saveChanges(sample, patchRecord('weightReading', id, { correctedValue: 89 }));
  tablet.clock.now += DAY_MS;
  await tablet.saveChanges(sample);
  expect(await readConvergedRecords('weightReading')).toMatchObject([
    { value: 90, correctedValue: 89 },
  ]);
});

test('undoing a batch removes its rows everywhere, edited ones included', async () => {
  const { phone, tablet, readConvergedRecords } = await createClientPair(server);
  const importBatchId = randomUUID();
  await phone.saveChanges(
    createRecord(
      'importBatch',
      { fileName: 'a.csv', createdAt: NOW, rowsImported: 1, rowsSkipped: 0, status: 'active' },
      importBatchId,
    ),
    createRecord(
      'weightReading',
      createWeightFields(95, { importBatchId, measuredAt: NOW - DAY_MS }),
    ),
    createRecord('weightReading', createWeightFields(90)),
  );
  const [imported] = await readConvergedRecords('weightReading');
  await phone.saveChanges(undoImportBatch(importBatchId));
  expect(await readRecords(phone.store, 'weightReading')).toMatchObject([{ value: 90 }]);
  await tablet.saveChanges(patchRecord('weightReading', imported.id, { correctedValue: 94 }));
  expect(await readConvergedRecords('weightReading')).toMatchObject([{ value: 90 }]);
});

test('a refused undo of a batch returns its rows, and the batch can be undone again', async () => {
  const { phone, readConvergedRecords } = await createClientPair(server);
  const importBatchId = randomUUID();
  const batch = { fileName: 'a.csv', createdAt: NOW, rowsImported: 1, rowsSkipped: 0 };
  await phone.saveChanges(
    createRecord('importBatch', { ...batch, status: 'active' }, importBatchId),
    createRecord('weightReading', createWeightFields(95, { importBatchId })),
  );
  await phone.syncStore();
  await phone.saveChanges(undoImportBatch(importBatchId));
  phone.network.fetch = (url, request) =>
    fetchFromServer(url, { ...request, body: request.body?.replace('a.csv', '') });
  await phone.syncStore();
  phone.network.fetch = fetchFromServer;
  const [resolvedRejection] = selectRejectedWrites(phone.store.state.getState());
  expect(resolvedRejection.version.id).toBe(importBatchId);
  await commitChanges(phone.store, [], { resolvedRejection });
  expect(await readRecords(phone.store, 'weightReading')).toMatchObject([{ value: 95 }]);

  await phone.saveChanges(undoImportBatch(importBatchId));
  expect(await readConvergedRecords('weightReading')).toEqual([]);
  expect(await phone.database.getAllKeys()).not.toContain(`undoneRows/${importBatchId}`);
});

test('a route is queued by reference and stays in memory only for a reader', async () => {
  const { phone, tablet, readConvergedRecords } = await createClientPair(server);
  const [id, deletedId] = [randomUUID(), randomUUID()];
  const points = [[51.5085, -0.165, NOW]];
  const serializeMemory = ({ store }) => JSON.stringify([...store.state.getState().documents]);
  await phone.saveChanges(
    insertRecord('workoutRoute', deletedId, { points }),
    insertRecord('workoutRoute', id, { points }),
  );
  await phone.saveChanges(deleteRecord('workoutRoute', deletedId));
  expect(serializeMemory(phone)).not.toContain('points');
  await phone.syncStore();
  await tablet.syncStore();
  await tablet.store.runTransaction((transaction) =>
    updatePullPosition(transaction, { needsFullPush: true }),
  );
  await tablet.syncStore();
  expect(serializeMemory(phone) + serializeMemory(tablet)).not.toContain('points');
  expect(await readConvergedRecords('workoutRoute')).toMatchObject([{ id, points }]);
});

test('an unreadable month is quarantined and pulled again', async () => {
  const { phone } = await createClientPair(server);
  await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
  await phone.syncStore();
  await phone.database.setMany({ 'records/waterEntry/2027-06': '[{"id":' });
  const reopened = await phone.openStore();
  await phone.syncStore(reopened);
  expect(await readRecords(reopened, 'waterEntry')).toMatchObject([{ ml: 250 }]);
  expect(await phone.database.getAllKeys()).toContainEqual(expect.stringMatching(/^quarantine\//));
  expect(phone.reportedErrors).toHaveLength(1);
});

test('after an epoch change the device returns what the database lacks', async () => {
  const { user, phone, readConvergedRecords } = await createClientPair(server);
  await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
  await phone.syncStore();
  await server.queryRows('delete from water_entries where user_id = $1', user.id);
  await server.queryRows('update sync_state set epoch = gen_random_uuid()');
  expect(await readConvergedRecords('waterEntry')).toMatchObject([{ ml: 250 }]);
});

test('records behind an unreadable outbox item still reach the server', async () => {
  const { user, phone } = await createClientPair(server);
  await phone.saveChanges(createRecord('waterEntry', createWaterFields(250)));
  await phone.database.setMany({ 'outbox/000000000001': '[{"entity' });
  await phone.syncStore(await phone.openStore());
  expect((await user.pullChanges()).changes).toMatchObject([{ record: { ml: 250 } }]);
});

test('the time of the last synced change is stored, and an idle sync leaves it', async () => {
  const { store, clock, saveChanges, syncStore } = await createClient(
    server,
    (await server.createActiveUser()).token,
  );
  clock.now += DAY_MS;
  await saveChanges(createRecord('waterEntry', createWaterFields(250)));
  await syncStore();
  clock.now += DAY_MS;
  await syncStore();
  expect(selectPullPosition(store.state.getState()).lastChangeSyncedAt).toBe(NOW + DAY_MS);
});
