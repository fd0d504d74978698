import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cairnwell/core/time';
import { expect, test } from 'vitest';
import { commitChanges, invertChanges, RecordDeletedError } from '../store/commitChanges';
import { selectPendingWriteCount } from '../store/outbox';
import { readLatestRecords, readRecords, selectDeviceValue, selectRecords } from '../store/queries';
import { createRecord, deleteRecord, insertRecord, patchRecord } from '../store/recordChanges';
import { createDevice, createWaterFields, createWeightFields, NOW } from './support';

const createDrink = (ml: number, at?: number, offset?: number) =>
  createRecord('waterEntry', createWaterFields(ml, at, offset));
const readAmounts = async (store, range?) =>
  (await readRecords(store, 'waterEntry', range)).map(({ ml }) => ml);

test('records, outbox and device values survive a relaunch', async () => {
  const { store, openStore } = await createDevice();
  await commitChanges(store, [createDrink(300), createDrink(100, NOW - DAY_MS)], {
    deviceValues: { anchor: 'a1' },
  });
  const reopened = await openStore();
  expect(await readAmounts(reopened)).toEqual([100, 300]);
  expect(selectPendingWriteCount(reopened.state.getState())).toBe(2);
  expect(selectDeviceValue(reopened.state.getState(), 'anchor')).toBe('a1');
});

test('a failed disk write is reverted in memory, and the next write succeeds', async () => {
  const { store, databases, openStore } = await createDevice();
  databases.setWriteFailure(true);
  await expect(commitChanges(store, [createDrink(250)])).rejects.toThrow('simulated write failure');
  expect(await readAmounts(store)).toEqual([]);
  databases.setWriteFailure(false);
  await commitChanges(store, [createDrink(500)]);
  expect(await readAmounts(await openStore())).toEqual([500]);
});

test('a subscriber that throws is reported, and the save still reaches the disk', async () => {
  const { store, reportedErrors, openStore } = await createDevice();
  const error = new Error('subscriber failure');
  store.state.subscribe(() => {
    throw error;
  });
  await commitChanges(store, [createDrink(250)]);
  expect(await readAmounts(await openStore())).toEqual([250]);
  expect(reportedErrors).toEqual([error]);
});

test('one invalid record stores none of its commit', async () => {
  const { store } = await createDevice();
  await expect(
    commitChanges(store, [
      createDrink(250),
      createRecord('weightReading', createWeightFields(9999)),
    ]),
  ).rejects.toThrow('between 25 and 350');
  expect(await readAmounts(store)).toEqual([]);
  expect(selectPendingWriteCount(store.state.getState())).toBe(0);
});

test('an entry belongs to the date of its own UTC offset, across a month partition', async () => {
  const { store } = await createDevice();
  const at = Date.parse('2027-05-31T23:30:00Z');
  await commitChanges(store, [
    createDrink(1, at, 60),
    createDrink(2, at, 0),
    createDrink(3, at + DAY_MS + 3_600_000, -300),
  ]);
  expect(await readAmounts(store, { startDate: '2027-06-01', endDate: '2027-06-01' })).toEqual([
    1, 3,
  ]);
});

test('launch reads only recent months, and older ones load on request', async () => {
  const { store, openStore } = await createDevice();
  await commitChanges(
    store,
    Array.from({ length: 1000 }, (_, index) => createDrink(index + 1, NOW - index * DAY_MS)),
  );
  const reopened = await openStore();
  expect(selectRecords(reopened.state.getState(), 'waterEntry')).toHaveLength(41);
  expect(
    await readLatestRecords(reopened, 'waterEntry', (records) => records.length > 41),
  ).toHaveLength(406);
  expect(await readAmounts(reopened)).toHaveLength(1000);
});

test('an edit moves a record out of a month that was not loaded', async () => {
  const { store, openStore } = await createDevice();
  const [oldest] = await commitChanges(
    store,
    [400, 200, 100, 0].map((dayCount) => createDrink(dayCount + 1, NOW - dayCount * DAY_MS)),
  );
  await commitChanges(await openStore(), [
    patchRecord('waterEntry', oldest.next.id, { at: NOW + 1 }),
  ]);
  expect(await readAmounts(await openStore())).toEqual([201, 101, 1, 401]);
});

test('no stored value approaches the 2 MB row limit, and surplus pages are removed', async () => {
  const { store, database, openStore } = await createDevice();
  const applied = await commitChanges(
    store,
    Array.from({ length: 8000 }, () => createRecord('weightReading', createWeightFields(80))),
  );
  const values = Object.values(await database.getMany(await database.getAllKeys()));
  expect(Math.max(...values.map((value) => value.length))).toBeLessThanOrEqual(400_000);
  expect(await readRecords(await openStore(), 'weightReading')).toHaveLength(8000);
  await commitChanges(
    store,
    applied.slice(1).map(({ next }) => deleteRecord('weightReading', next.id)),
  );
  expect(await readRecords(await openStore(), 'weightReading')).toHaveLength(1);
});

test('an edit is stamped after the previous version when the clock has gone back', async () => {
  const { store, clock } = await createDevice();
  const [created] = await commitChanges(store, [createDrink(250)]);
  clock.now -= DAY_MS;
  const [edited] = await commitChanges(store, [
    patchRecord('waterEntry', created.next.id, { ml: 300 }),
  ]);
  expect(edited.next.updatedAt).toBe(NOW + 1);
});

test('a deleted id accepts no insert or edit, and undo restores the record under a new id', async () => {
  const { store } = await createDevice();
  const id = randomUUID();
  await commitChanges(store, [insertRecord('waterEntry', id, createWaterFields(250))]);
  const deletion = await commitChanges(store, [deleteRecord('waterEntry', id)]);
  expect(
    await commitChanges(store, [insertRecord('waterEntry', id, createWaterFields(250))]),
  ).toEqual([]);
  await expect(commitChanges(store, [patchRecord('waterEntry', id, { ml: 1 })])).rejects.toThrow(
    RecordDeletedError,
  );
  await commitChanges(store, invertChanges(deletion, randomUUID));
  expect(await readRecords(store, 'waterEntry')).toMatchObject([
    { ml: 250, id: expect.not.stringMatching(id) },
  ]);
});

test('a database from a later release is refused and left unchanged', async () => {
  const { database, openStore } = await createDevice();
  await database.setMany({ schemaVersion: '[{"value":99}]' });
  await expect(openStore()).rejects.toThrow('schemaVersion=99');
  expect(await database.getMany(['schemaVersion'])).toEqual({ schemaVersion: '[{"value":99}]' });
});

test('a long history reaches subscribers once, and keeps a write made while it loads', async () => {
  const { store, openStore } = await createDevice();
  const getTimestamp = (monthIndex: number) => NOW - monthIndex * 31 * DAY_MS;
  await commitChanges(
    store,
    Array.from({ length: 100 }, (_, index) => createDrink(index + 1, getTimestamp(index))),
  );
  const idleStore = await openStore();
  let notificationCount = 0;
  idleStore.state.subscribe(() => (notificationCount += 1));
  await Promise.all([readAmounts(idleStore), readAmounts(idleStore)]);
  expect(notificationCount).toBe(1);

  const busyStore = await openStore();
  const [amounts] = await Promise.all([
    readAmounts(busyStore),
    commitChanges(busyStore, [createDrink(500, getTimestamp(99) + 1)]),
  ]);
  expect(amounts.slice(0, 3)).toEqual([100, 500, 99]);
  expect(amounts).toHaveLength(101);
});
