import { readFile } from 'node:fs/promises';
import { PROFILE_ID, RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';

const server = await createTestServer();

describe('the requests that release 1.0.0 documents', async () => {
  const PATHS = {
    profile: '/profiles',
    medicationPlan: '/medication-plans',
    importBatch: '/import-batches',
    doseEntry: '/dose-entries',
    supplyPack: '/supply-packs',
    weightReading: '/weight-readings',
    sourceSetting: '/source-settings',
    waterEntry: '/water-entries',
    foodEntry: '/food-entries',
    customFood: '/custom-foods',
    savedMeal: '/saved-meals',
    workout: '/workouts',
    workoutRoute: '/workout-routes',
    wellbeingCheckin: '/wellbeing-checkins',
    reminderSetting: '/reminder-settings',
  };
  const fixtureUrl = new URL(
    '../../../../../mobile/src/data/__tests__/storedFormats/fixtures/1.0.0/expected.json',
    import.meta.url,
  );
  const { versions } = JSON.parse(await readFile(fixtureUrl, 'utf8'));
  const getReleasedRecord = (entity) => ({
    ...versions.find((version) => version.entity === entity && version.record).record,
    updatedAt: 1000,
  });

  it.each(Object.entries(PATHS))('write, list and delete a %s', async (entity, path) => {
    const { sendRequest } = await server.createActiveUser();
    const readBody = async (...request) => (await sendRequest(...request)).body;
    const record = getReleasedRecord(entity);
    const { id } = record;
    expect(await readBody('PUT', `${path}/${id}`, record)).toMatchObject({
      stored: { entity, id, updatedAt: 1000, record },
    });
    const { cursor } = await readBody('GET', '/changes');

    const write = { id, updatedAt: 2000, record: { ...record, updatedAt: 2000 } };
    expect(await readBody('POST', `${path}/batch`, { writes: [write] })).toMatchObject({
      results: [{ stored: write }],
    });
    expect(await readBody('GET', `${path}?cursor=${cursor}&limit=1`)).toMatchObject({
      records: [write.record],
      hasMore: false,
    });

    const tombstone = { entity, id, updatedAt: 3000, record: null };
    expect(await readBody('DELETE', `${path}/${id}?updatedAt=3000`)).toEqual({ stored: tombstone });
    expect(await readBody('GET', `/changes?cursor=${cursor}&limit=1`)).toMatchObject({
      changes: [tombstone],
      hasMore: false,
    });
  });

  it('undo an import', async () => {
    const user = await server.createActiveUser();
    const batch = getReleasedRecord('importBatch');
    await user.pushRecords('importBatch', [batch]);
    await user.pushRecords('doseEntry', [
      { ...getReleasedRecord('doseEntry'), importBatchId: batch.id },
    ]);
    await user.sendRequest('POST', `/import-batches/${batch.id}/undo`);
    expect((await user.pullChanges()).changes).toMatchObject([
      { entity: 'doseEntry', record: null },
      { record: { status: 'undone' } },
    ]);
  });

  it('register with a resent code, activate the account and sign out', async () => {
    const { email, challengeId } = await server.startRegistration();
    server.clock.now += 61_000;
    const { body: resent } = await server.sendRequest('POST', '/auth/resend', { challengeId });
    const { body } = await server.sendRequest('POST', '/auth/verify-code', {
      challengeId: resent.challengeId,
      code: server.readLatestCode(email),
    });
    const sendRequest = server.createClient(body.token);
    expect((await sendRequest('POST', '/account/age-gate', { dob: '1980-01-01' })).status).toBe(
      200,
    );
    expect((await sendRequest('POST', '/account/consent')).status).toBe(200);
    expect((await sendRequest('GET', '/changes')).status).toBe(200);
    expect((await sendRequest('POST', '/auth/logout')).status).toBe(200);
    expect((await sendRequest('GET', '/changes')).errorCode).toBe('unauthorized');
  });

  it.each([
    ['POST', '/account/decline-consent'],
    ['DELETE', '/account'],
  ])('delete a pending account with %s %s', async (method, path) => {
    const { sendRequest } = await server.createPendingUser();
    expect((await sendRequest(method, path)).status).toBe(200);
    expect((await sendRequest('GET', '/changes')).status).toBe(401);
  });
});

describe('a write that omits fields', () => {
  it('keeps their stored values, and is validated against them', async () => {
    const user = await server.createActiveUser();
    const reading = createSampleRecord('weightReading');
    await user.pushRecords('weightReading', [reading]);
    const putFields = (fields) =>
      user.sendRequest('PUT', `/weight-readings/${reading.id}`, { id: reading.id, ...fields });
    const { body } = await putFields({ updatedAt: 2000, correctedValue: 70 });
    expect(body.stored.record).toMatchObject({ ...reading, updatedAt: 2000, correctedValue: 70 });
    expect((await putFields({ updatedAt: 3000, correctedValue: 2 })).errorCode).toBe(
      'validation_failed',
    );
  });

  it('takes their defaults on insert, which any change then beats', async () => {
    const user = await server.createActiveUser();
    const [inserted, updated] = await user.pushRecords('profile', [
      { id: PROFILE_ID, updatedAt: 2000, theme: 'dark' },
      { id: PROFILE_ID, updatedAt: 1000, waterGoalMl: 1500 },
    ]);
    expect(inserted.stored.record).toMatchObject({ theme: 'dark', waterGoalMl: 2000 });
    expect(updated.stored.record).toMatchObject({ theme: 'dark', waterGoalMl: 1500 });
  });

  it('is rejected on insert when one has no default', async () => {
    const user = await server.createActiveUser();
    const [{ error }] = await user.pushRecords('waterEntry', [
      createSampleRecord('waterEntry', { ml: undefined }),
    ]);
    expect(Object.keys(error.fields)).toEqual(['ml']);
  });
});

it('stores nothing from an app with a newer schema', async () => {
  const user = await server.createActiveUser();
  const record = createSampleRecord('waterEntry');
  const response = await user.sendRequest('POST', '/water-entries/batch', {
    schemaVersion: RECORD_SCHEMA_VERSION + 1,
    writes: [{ id: record.id, updatedAt: record.updatedAt, record }],
  });
  expect(response).toMatchObject({ status: 503, errorCode: 'server_outdated' });
  expect(await user.pullChanges()).toMatchObject({
    schemaVersion: RECORD_SCHEMA_VERSION,
    changes: [],
  });
});
