import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';

const server = await createTestServer();
const createDrink = (fields = {}) => createSampleRecord('waterEntry', fields);

describe('last write wins', () => {
  it('returns the stored record for an older or repeated write, without a new revision', async () => {
    const user = await server.createActiveUser();
    const drink = createDrink({ ml: 300 });
    await user.pushRecords('waterEntry', [drink]);
    const { cursor } = await user.pullChanges();
    const results = await user.pushRecords('waterEntry', [
      { ...drink, ml: 100, updatedAt: 999 },
      { ...drink, ml: 200 },
    ]);
    expect(results.map(({ stored }) => stored.record.ml)).toEqual([300, 300]);
    expect(await user.pullChanges({ cursor })).toMatchObject({
      changes: [],
      cursor,
      hasMore: false,
    });
  });

  it.each([0, 1, 4_102_444_800_001, 253_370_764_799_999])(
    'stores timestamp=%d exactly',
    async (timestamp) => {
      const user = await server.createActiveUser();
      const drink = createDrink({ updatedAt: timestamp, at: timestamp });
      await user.pushRecords('waterEntry', [drink]);
      expect((await user.pullChanges()).changes[0].record).toEqual(drink);
    },
  );

  it('applies repeats of an id within a batch in order', async () => {
    const user = await server.createActiveUser();
    const record = createDrink();
    const { id } = record;
    const results = await user.pushWrites('waterEntry', [
      { id, updatedAt: 1000, record },
      { id, updatedAt: 1001, record: { ...record, updatedAt: 1001, ml: 500 } },
      { id, updatedAt: 1002, record: null },
      { id, updatedAt: 1003, record: { ...record, updatedAt: 1003 } },
    ]);
    expect(results.map(({ stored }) => stored.record?.ml ?? null)).toEqual([250, 500, null, null]);
    expect((await user.pullChanges()).changes).toEqual([
      { entity: 'waterEntry', id, updatedAt: 1002, record: null },
    ]);
  });

  it('keeps a deletion that arrives before its record', async () => {
    const user = await server.createActiveUser();
    const drink = createDrink();
    await user.sendRequest('DELETE', `/water-entries/${drink.id}?updatedAt=0`);
    expect((await user.pushRecords('waterEntry', [drink]))[0].stored.record).toBeNull();
  });

  it('keeps a correction when its sample is imported again', async () => {
    const user = await server.createActiveUser();
    const reading = createSampleRecord('weightReading', { correctedValue: 90 });
    await user.pushRecords('weightReading', [reading]);
    await user.pushRecords('weightReading', [{ ...reading, correctedValue: null, updatedAt: 0 }]);
    expect((await user.pullChanges()).changes[0].record.correctedValue).toBe(90);
  });

  it('keeps a workout when the route with the same id is deleted', async () => {
    const user = await server.createActiveUser();
    const workout = createSampleRecord('workout');
    await user.sendRequest('DELETE', `/workout-routes/${workout.id}`);
    expect((await user.pushRecords('workout', [workout]))[0].stored.record).toEqual(workout);
  });

  it('keeps the newest of parallel writes to one id', async () => {
    const user = await server.createActiveUser();
    const id = randomUUID();
    const amounts = Array.from({ length: 30 }, (_, index) => ((index * 7) % 30) + 1);
    await Promise.all(
      amounts.map((ml) => user.pushRecords('waterEntry', [createDrink({ id, ml, updatedAt: ml })])),
    );
    expect((await user.pullChanges()).changes.map(({ record }) => record.ml)).toEqual([30]);
  });

  it('stores 500 writes in one transaction of three statements', async () => {
    const user = await server.createActiveUser();
    const querySpy = vi.spyOn(Client.prototype, 'query');
    await user.pushRecords(
      'waterEntry',
      Array.from({ length: 500 }, () => createDrink()),
    );
    const statements = querySpy.mock.calls.map(([query]) => query.name ?? query);
    expect(statements.slice(statements.indexOf('begin'))).toEqual([
      'begin',
      'lock_user_revision',
      'read_snapshot_waterEntry',
      'upsert_versions_waterEntry',
      'commit',
    ]);
    querySpy.mockRestore();
    expect((await user.pullChanges()).changes).toHaveLength(500);
  });
});

describe('validation', () => {
  it.each([
    ['note', { note: 'a\0b' }],
    ['note', { note: '\ud83d' }],
    ['mood', { mood: 6 }],
    ['date', { date: '2027-02-30' }],
    ['id', { id: randomUUID() }],
    ['updatedAt', { updatedAt: 1 }],
  ])('rejects only the record with an invalid %s', async (field, fields) => {
    const user = await server.createActiveUser();
    const stored = createSampleRecord('wellbeingCheckin');
    const valid = createSampleRecord('wellbeingCheckin', { symptoms: [], note: null });
    await user.pushRecords('wellbeingCheckin', [stored]);
    const [rejected] = await user.pushWrites('wellbeingCheckin', [
      { id: stored.id, updatedAt: 2000, record: { ...stored, updatedAt: 2000, ...fields } },
      { id: valid.id, updatedAt: 1000, record: valid },
    ]);
    expect(Object.keys(rejected.error.fields)).toEqual([field]);
    expect(rejected.stored.record).toEqual(stored);
    expect((await user.pullChanges()).changes.map(({ record }) => record)).toEqual([stored, valid]);
  });

  it('does not read an absent record as a deletion', async () => {
    const user = await server.createActiveUser();
    const drink = createDrink();
    await user.pushRecords('waterEntry', [drink]);
    await user.sendRequest('POST', '/water-entries/batch', {
      writes: [{ id: drink.id, updatedAt: 2000 }],
    });
    expect((await user.pullChanges()).changes[0].record).toEqual(drink);
  });

  it('refuses a PUT whose body has another id', async () => {
    const user = await server.createActiveUser();
    const response = await user.sendRequest('PUT', `/water-entries/${randomUUID()}`, createDrink());
    expect(response).toMatchObject({ status: 400, errorCode: 'validation_failed' });
  });
});

describe('import undo', () => {
  async function createImport() {
    const user = await server.createActiveUser();
    const batch = createSampleRecord('importBatch');
    const createRow = (entity) => createSampleRecord(entity, { importBatchId: batch.id });
    await user.pushRecords('importBatch', [batch]);
    await user.pushRecords('doseEntry', [createRow('doseEntry')]);
    await user.pushRecords('weightReading', [
      createRow('weightReading'),
      createSampleRecord('weightReading'),
    ]);
    const countRecords = async (path) => (await user.sendRequest('GET', path)).body.records.length;
    return { user, batch, createRow, countRecords, undoPath: `/import-batches/${batch.id}/undo` };
  }

  it.each(['endpoint', 'write'])('deletes the rows of the batch by %s', async (method) => {
    const { user, batch, countRecords, undoPath } = await createImport();
    const { cursor } = await user.pullChanges();
    if (method === 'endpoint') await user.sendRequest('POST', undoPath);
    else await user.pushRecords('importBatch', [{ ...batch, status: 'undone', updatedAt: 1 }]);

    expect((await user.pullChanges({ cursor })).changes).toMatchObject([
      { entity: 'doseEntry', record: null },
      { entity: 'weightReading', record: null },
      { entity: 'importBatch', record: { status: 'undone' } },
    ]);
    expect(await countRecords('/dose-entries')).toBe(0);
    expect(await countRecords('/weight-readings')).toBe(1);
  });

  it('is irreversible and turns later rows into tombstones', async () => {
    const { user, batch, createRow, undoPath } = await createImport();
    const { body } = await user.sendRequest('POST', undoPath);
    expect(await user.pushRecords('importBatch', [{ ...batch, updatedAt: 9e12 }])).toEqual([body]);
    expect((await user.sendRequest('DELETE', `/import-batches/${batch.id}`)).body).toEqual(body);
    expect((await user.sendRequest('POST', undoPath)).body).toEqual(body);
    const [result] = await user.pushRecords('doseEntry', [createRow('doseEntry')]);
    expect(result.stored.record).toBeNull();
  });

  it('leaves no row that is written in parallel with the undo', async () => {
    const { user, createRow, countRecords, undoPath } = await createImport();
    await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        index === 3
          ? user.sendRequest('POST', undoPath)
          : user.pushRecords('doseEntry', [createRow('doseEntry')]),
      ),
    );
    expect(await countRecords('/dose-entries')).toBe(0);
  });

  it('does not affect the batch of another user', async () => {
    const { user, batch, createRow, countRecords, undoPath } = await createImport();
    const otherUser = await server.createActiveUser();
    expect((await otherUser.sendRequest('POST', undoPath)).status).toBe(404);
    await otherUser.pushRecords('importBatch', [{ ...batch, status: 'undone' }]);
    expect((await otherUser.pullChanges()).changes).toHaveLength(1);
    await user.pushRecords('doseEntry', [createRow('doseEntry')]);
    expect(await countRecords('/dose-entries')).toBe(2);
  });
});
