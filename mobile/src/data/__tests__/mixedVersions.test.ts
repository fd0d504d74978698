import { randomUUID } from 'node:crypto';
import { entityRegistry, RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import { omit } from 'es-toolkit/object/omit';
import { fastify } from 'fastify';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import { createSampleRecord } from '../../../../server/src/__tests__/sampleRecords';
import { invertChanges } from '../store/commitChanges';
import { selectPullPosition } from '../store/cursor';
import { selectPendingWriteCount } from '../store/outbox';
import { readRecords } from '../store/queries';
import { createRecord, deleteRecord, patchRecord } from '../store/recordChanges';
import { createInjectingFetch, createWaterFields } from './support';
import { createClientPair } from './syncClients';

const server = await createTestServer();
const fetchFromServer = createInjectingFetch(server.app);

const toVersion = (entity, record) => ({
  entity,
  id: record.id,
  updatedAt: record.updatedAt,
  record,
});

function rewriteReplies(client, rewriteBody) {
  client.network.fetch = async (...request) =>
    Response.json(rewriteBody(await (await fetchFromServer(...request)).json()));
}

/** Returns a phone that has pulled `changes` from a newer server. */
async function pullFromNewerServer(changes) {
  const { phone } = await createClientPair(server);
  rewriteReplies(phone, (body) => ({ ...body, schemaVersion: RECORD_SCHEMA_VERSION + 1, changes }));
  await phone.syncStore();
  return phone;
}

describe('with a newer server', () => {
  test('a pull passes what the app cannot read, and keeps the rest of the page', async () => {
    const drink = createSampleRecord('waterEntry', { ml: 9000 });
    const { store } = await pullFromNewerServer([
      toVersion('newerEntity', { id: randomUUID(), updatedAt: 1 }),
      toVersion('weightReading', createSampleRecord('weightReading', { kind: 'newerKind' })),
      toVersion('waterEntry', createSampleRecord('waterEntry', { at: null })),
      'not a change',
      toVersion('waterEntry', drink),
    ]);
    expect(await readRecords(store, 'waterEntry')).toMatchObject([drink]);
    expect(await readRecords(store, 'weightReading')).toEqual([]);
  });

  const [item] = createSampleRecord('savedMeal').items;
  const newerItem = { ...item, name: 'Tea', newerNutrient: 4 };
  test.each([
    ['doseEntry', { injectionSite: 'newerSite' }, { injectionSite: null }, { doseMg: 5 }],
    ['foodEntry', { meal: 'newerMeal' }, { meal: 'snack' }, { kcal: 90 }],
    ['waterEntry', { source: 'newerSource', newerField: [1] }, { source: 'app' }, { ml: 90 }],
    ['profile', { theme: 'newerTheme' }, { theme: 'system' }, { simpleHome: true }],
    ['profile', { enabledFeatures: ['food', 'newer'] }, { enabledFeatures: ['food'] }, {}],
    ['wellbeingCheckin', { symptoms: ['newerA', 'newerB'] }, { symptoms: ['other'] }, { mood: 2 }],
    ['savedMeal', { items: [item, newerItem] }, { items: [item, { ...item, name: 'Tea' }] }, {}],
  ])(
    'a %s with %j shows %j, and survives an edit and an undone deletion',
    async (entity, newerFields, shownFields, edit) => {
      const record = createSampleRecord(entity, newerFields);
      const phone = await pullFromNewerServer([toVersion(entity, record)]);
      expect(await readRecords(await phone.openStore(), entity)).toMatchObject([shownFields]);

      const [{ next }] = await phone.saveChanges(
        patchRecord(entity, record.id, { ...shownFields, ...edit }),
      );
      expect(next.record).toMatchObject({ ...newerFields, ...edit });
      const deletion = await phone.saveChanges(deleteRecord(entity, record.id));
      const [restoration] = await phone.saveChanges(...invertChanges(deletion, randomUUID));
      expect(restoration.next.record).toMatchObject({ ...newerFields, ...edit });
    },
  );

  test.each([
    ['doseEntry', 'injectionSite', 'newerSite', 'armLeft', 'armLeft'],
    ['profile', 'enabledFeatures', ['newer', 'food'], ['water'], ['water', 'newer']],
    ['wellbeingCheckin', 'symptoms', ['newer'], ['nausea', 'other'], ['nausea', 'newer']],
  ])('changing %s.%s from %j to %j stores %j', async (entity, field, stored, chosen, expected) => {
    const record = createSampleRecord(entity, { [field]: stored });
    const phone = await pullFromNewerServer([toVersion(entity, record)]);
    const [{ next }] = await phone.saveChanges(patchRecord(entity, record.id, { [field]: chosen }));
    expect(next.record[field]).toEqual(expected);
  });
});

test.each([undefined, RECORD_SCHEMA_VERSION - 1])(
  'a reply with schemaVersion=%s leaves the outbox, records and cursor for a retry',
  async (schemaVersion) => {
    const { user, phone, readConvergedRecords } = await createClientPair(server);
    await phone.saveChanges(createRecord('waterEntry', createWaterFields(100)));
    await phone.syncStore();
    const position = selectPullPosition(phone.store.state.getState());
    await user.pushRecords('waterEntry', [createSampleRecord('waterEntry')]);
    rewriteReplies(phone, (body) => ({ ...body, schemaVersion }));
    await expect(phone.syncStore()).rejects.toThrow('server_outdated');
    await phone.saveChanges(createRecord('waterEntry', createWaterFields(200)));
    await expect(phone.syncStore()).rejects.toThrow('server_outdated');

    expect(selectPendingWriteCount(phone.store.state.getState())).toBe(1);
    expect(selectPullPosition(phone.store.state.getState())).toEqual(position);
    expect(await readRecords(phone.store, 'waterEntry')).toMatchObject([{ ml: 100 }, { ml: 200 }]);
    phone.network.fetch = fetchFromServer;
    expect(await readConvergedRecords('waterEntry')).toHaveLength(3);
  },
);

test('a replica that ignores schemaVersion cannot store a write without its newer fields', async () => {
  const { phone, readConvergedRecords } = await createClientPair(server);
  const olderReplica = fastify().post('/water-entries/batch', async ({ url, headers, body }) => {
    const writes = body.writes.map((write) => ({ ...write, record: omit(write.record, ['name']) }));
    const { authorization } = headers;
    const request = { method: 'POST', url, headers: { authorization }, payload: { writes } };
    return omit((await server.app.inject(request)).json(), ['schemaVersion']);
  });
  phone.network.fetch = createInjectingFetch(olderReplica);
  await phone.saveChanges(createRecord('waterEntry', { ...createWaterFields(250), name: 'Tea' }));
  await expect(phone.syncStore()).rejects.toThrow();

  phone.network.fetch = fetchFromServer;
  expect(await readConvergedRecords('waterEntry')).toMatchObject([{ ml: 250, name: 'Tea' }]);
});

describe('after an upgrade', () => {
  const markAsOlderRelease = ({ database }) =>
    database.setMany({ recordSchemaVersion: '[{"value":1}]' });

  test('the app pulls what it skipped, without returning to a first sync', async () => {
    const { user, phone } = await createClientPair(server);
    await user.pushRecords('customFood', [createSampleRecord('customFood')]);
    rewriteReplies(phone, (body) => ({
      ...body,
      changes: body.changes.map((change) => ({ ...change, entity: 'newerEntity' })),
    }));
    await phone.syncStore();
    const { cursor } = selectPullPosition(phone.store.state.getState());
    expect(cursor).toMatch(/:1$/);

    await markAsOlderRelease(phone);
    phone.network.fetch = fetchFromServer;
    const store = await phone.openStore();
    expect(selectPullPosition(store.state.getState())).toMatchObject({
      cursor: cursor.replace(/1$/, '0'),
      hasCompletedPull: true,
    });
    await phone.syncStore(store);
    expect(await readRecords(store, 'customFood')).toHaveLength(1);
  });

  test('a stored record reads with its defaults, and a queued write gains none', async () => {
    const { user, phone } = await createClientPair(server);
    const profile = createSampleRecord('profile', { waterGoalMl: 3000 });
    await user.pushRecords('profile', [profile]);
    const olderProfile = omit({ ...profile, theme: 'dark', updatedAt: 2000 }, ['waterGoalMl']);
    await markAsOlderRelease(phone);
    await phone.database.setMany({
      'records/profile/all': JSON.stringify([olderProfile]),
      'outbox/000000000001': JSON.stringify([toVersion('profile', olderProfile)]),
    });

    const schemaSpy = vi.spyOn(entityRegistry.profile, 'getSchema');
    onTestFinished(() => schemaSpy.mockRestore());
    const store = await phone.openStore();
    expect(await readRecords(store, 'profile')).toMatchObject([{ waterGoalMl: 2000 }]);
    expect(schemaSpy).not.toHaveBeenCalled();
    await phone.syncStore(store);
    expect(await readRecords(store, 'profile')).toMatchObject([
      { theme: 'dark', waterGoalMl: 3000 },
    ]);
  });
});
