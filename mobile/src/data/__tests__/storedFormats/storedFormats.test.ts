import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { deriveRecordId } from '@cairnwell/core/entities';
import { recordVersionSchema } from '@cairnwell/core/sync';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { createTestServer, PASSWORD } from '../../../../../server/src/__tests__/harness';
import { migrateDatabase } from '../../../../../server/src/db/migrate';
import { SessionManager } from '../../session/sessionManager';
import { selectPendingWriteCount, selectRejectedWrites } from '../../store/outbox';
import { selectDeviceValue } from '../../store/queries';
import { createInjectingFetch, NOW } from '../support';
import { generateFixtures, listAllVersions, sortVersions } from './generateFixtures';

// Each directory holds what one release stored. A failure here needs a migration, not a new fixture.
const FIXTURES_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
/** Migrations advance the revision, and take an author's own rating out of a recipe's totals. */
const DERIVED_COUNTERS = ['revision', 'ratingCount', 'starTotal', 'difficultyTotal'];

const server = await createTestServer();
const newRelease = process.env.GENERATE_FORMAT_FIXTURES;
if (newRelease) await generateFixtures(server, path.join(FIXTURES_DIRECTORY, newRelease));

describe.each(await readdir(FIXTURES_DIRECTORY))('data stored by release %s', async (release) => {
  const readFixture = (name) => readFile(path.join(FIXTURES_DIRECTORY, release, name), 'utf8');
  const storage = JSON.parse(await readFixture('device.json'));
  const expected = JSON.parse(await readFixture('expected.json'), (key, value) =>
    DERIVED_COUNTERS.includes(key) ? expect.any(Number) : value,
  );

  beforeAll(async () => {
    await server.queryRows('drop schema public, drizzle cascade; create schema public');
    await server.queryRows(`${await readFixture('database.sql')} reset all;`);
    await migrateDatabase(server.database);
  });

  async function openDevice() {
    const services = createMemoryServices({ fetch: createInjectingFetch(server.app) });
    for (const [key, value] of Object.entries(storage.secureStorage))
      await services.secureStorage.setItem(key, value);
    for (const [name, entries] of Object.entries(storage.databases))
      await services.openDatabase(name).setMany(entries);
    const manager = new SessionManager(services);
    await manager.restoreSession();
    onTestFinished(() => manager.clearSession('signedOut'));
    expect(services.crashReporter.reportedErrors).toEqual([]);
    return manager.state.getState();
  }

  test('the device store opens whole', async () => {
    const { store } = await openDevice();
    const versions = await listAllVersions(store);
    expect(recordVersionSchema.array().parse(versions)).toMatchObject(expected.versions);
    const state = store.state.getState();
    expect(selectPendingWriteCount(state)).toBe(3);
    expect(selectRejectedWrites(state)).toMatchObject([{ version: { record: { ml: 500 } } }]);
    expect(selectDeviceValue(state, 'example')).toEqual({ savedAt: NOW });
  });

  test('the migrated database accepts the password and exports every row', async () => {
    const { email } = (await openDevice()).account;
    const login = await server.sendRequest('POST', '/auth/login', { email, password: PASSWORD });
    expect(login.status).toBe(200);
    await server.createClient(login.body.token)('POST', '/auth/logout');

    const { token } = JSON.parse(storage.secureStorage.credentials);
    const { body } = await server.createClient(token)('GET', '/account/export.json');
    expect(body).toMatchObject(expected.accountExport);
    expect(body.error).toBeUndefined();
  });

  test('the queued outbox reaches the migrated database', async () => {
    const { store, syncEngine, token } = await openDevice();
    await syncEngine.requestSync();
    expect(selectPendingWriteCount(store.state.getState())).toBe(0);
    const { body } = await server.createClient(token)('GET', '/changes');
    expect(sortVersions(body.changes)).toMatchObject(expected.versions);
    expect(await listAllVersions(store)).toEqual(sortVersions(body.changes));
  });
});

test('derived ids are unchanged', () => {
  expect(deriveRecordId('wellbeingCheckin', '2027-06-10')).toBe(
    'f36b603d-8ba2-5d90-acb4-5faabf7dc54d',
  );
});
