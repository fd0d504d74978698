import { expect, it, vi } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';

const server = await createTestServer();
const ENTITIES = ['waterEntry', 'weightReading', 'doseEntry', 'foodEntry'] as const;

async function pushSampleRecords(user, recordCount) {
  const ids = [];
  for (let index = 0; index < recordCount; index += 1) {
    const entity = ENTITIES[index % ENTITIES.length];
    const [{ stored }] = await user.pushRecords(entity, [createSampleRecord(entity)]);
    ids.push(stored.id);
  }
  return ids;
}

it('pages through every table in write order', async () => {
  const user = await server.createActiveUser();
  const ids = await pushSampleRecords(user, 6);
  const firstPage = await user.pullChanges({ limit: '3' });
  const secondPage = await user.pullChanges({ limit: '3', cursor: firstPage.cursor });
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.changes, ...secondPage.changes].map(({ id }) => id)).toEqual(ids);
});

it('pages through the records of one entity', async () => {
  const user = await server.createActiveUser();
  const ids = await pushSampleRecords(user, 6);
  const { body } = await user.sendRequest('GET', '/water-entries?limit=1');
  expect(body).toMatchObject({ records: [{ id: ids[0] }], hasMore: true });
  const nextPage = await user.sendRequest('GET', `/water-entries?limit=1&cursor=${body.cursor}`);
  expect(nextPage.body).toMatchObject({ records: [{ id: ids[4] }], hasMore: false });
});

it('misses and repeats nothing while other devices write', async () => {
  const user = await server.createActiveUser();
  let page = await user.pullChanges();
  let isWriting = true;
  const writers = Promise.all(Array.from({ length: 6 }, () => pushSampleRecords(user, 25))).finally(
    () => {
      isWriting = false;
    },
  );
  const pulledIds = [];
  for (let isComplete = false; !isComplete;) {
    const wasWriting = isWriting;
    page = await user.pullChanges({ cursor: page.cursor, limit: '7' });
    pulledIds.push(...page.changes.map(({ id }) => id));
    isComplete = !wasWriting && !page.hasMore;
  }
  expect(pulledIds.sort()).toEqual((await writers).flat().sort());
  expect(page.cursor).toMatch(/:150$/);
});

it('limits a page of routes by size', async () => {
  const user = await server.createActiveUser();
  const points = Array.from({ length: 20_000 }, (_, index) => [
    54.454231,
    -3.211601,
    18e11 + index,
  ]);
  for (let index = 0; index < 3; index += 1) {
    await user.pushRecords('workoutRoute', [createSampleRecord('workoutRoute', { points })]);
  }
  await pushSampleRecords(user, 1);
  const firstPage = await user.pullChanges();
  expect([firstPage.changes.length, firstPage.hasMore]).toEqual([2, true]);
  const { changes } = await user.pullChanges({ cursor: firstPage.cursor });
  expect(changes.map(({ entity }) => entity)).toEqual(['workoutRoute', 'waterEntry']);
});

it('answers an up-to-date cursor with one query', async () => {
  const user = await server.createActiveUser();
  await pushSampleRecords(user, 1);
  const { cursor } = await user.pullChanges();
  const querySpy = vi.spyOn(server.database.$client, 'query');
  await user.pullChanges({ cursor });
  expect(querySpy).toHaveBeenCalledTimes(1);
  querySpy.mockRestore();
});

it('refuses a cursor that is malformed, ahead of the feed or from another epoch', async () => {
  const user = await server.createActiveUser();
  const { cursor } = await user.pullChanges();
  const requestChanges = (value) => user.sendRequest('GET', `/changes?cursor=${value}`);
  const conflict = { status: 409, errorCode: 'epoch_changed' };
  expect((await requestChanges('abc')).status).toBe(400);
  expect(await requestChanges(cursor.replace(/:0$/, ':1'))).toMatchObject(conflict);
  await server.queryRows('update sync_state set epoch = gen_random_uuid()');
  expect(await requestChanges(cursor)).toMatchObject(conflict);
  expect((await requestChanges((await user.pullChanges()).cursor)).status).toBe(200);
});
