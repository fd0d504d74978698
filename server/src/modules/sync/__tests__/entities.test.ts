import { ENTITY_NAMES, entityRegistry } from '@cairnwell/core/entities';
import { getTableName } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';
import { entityTables } from '../../../db/entityTables';
import { removeDeletedAccounts } from '../../accounts/deletion';

const server = await createTestServer();
const pendingUser = await server.createPendingUser();

describe.each(ENTITY_NAMES)('%s', (entity) => {
  const path = `/${entityRegistry[entity].path}`;
  const record = createSampleRecord(entity);
  const recordPath = `${path}/${record.id}`;
  const version = { entity, id: record.id, updatedAt: 1000, record };

  it('returns a stored record unchanged', async () => {
    const user = await server.createActiveUser();
    expect((await user.sendRequest('PUT', recordPath, record)).body).toEqual({ stored: version });
    expect((await user.sendRequest('GET', path)).body.records).toEqual([record]);
    expect((await user.pullChanges()).changes).toEqual([version]);
  });

  it('replaces a deleted row with a tombstone and applies the delete policy', async () => {
    const user = await server.createActiveUser();
    await user.pushRecords(entity, [record]);
    await user.sendRequest('DELETE', `${recordPath}?updatedAt=2000`);
    const tombstone = { ...version, updatedAt: 2000, record: null };
    expect((await user.sendRequest('GET', path)).body.records).toEqual([]);
    expect((await user.pullChanges()).changes).toEqual([tombstone]);

    const newerRecord = { ...record, updatedAt: 3000 };
    await user.pushRecords(entity, [newerRecord]);
    const isFinal = entityRegistry[entity].deletePolicy === 'final';
    const fieldStamps =
      entityRegistry[entity].fieldMerge && expect.objectContaining({ deletedAt: 2000 });
    expect((await user.pullChanges()).changes).toEqual([
      isFinal ? tombstone : { ...version, updatedAt: 3000, record: newerRecord, fieldStamps },
    ]);
  });

  it('lets another user neither read nor change the record', async () => {
    const owner = await server.createActiveUser();
    const otherUser = await server.createActiveUser();
    await owner.pushRecords(entity, [record]);
    // A non-empty feed makes the server read the tables.
    const otherEntity = entity === 'waterEntry' ? 'workout' : 'waterEntry';
    const [{ stored }] = await otherUser.pushRecords(otherEntity, [
      createSampleRecord(otherEntity),
    ]);

    expect((await otherUser.sendRequest('GET', path)).body.records).toEqual([]);
    expect((await otherUser.pullChanges()).changes).toEqual([stored]);
    const [rejected] = await otherUser.pushWrites(entity, [{ ...version, record: {} }]);
    expect(rejected.stored).toBeNull();

    const forgedRecord = { ...record, updatedAt: 5000, userId: owner.id, revision: 99 };
    expect((await otherUser.sendRequest('PUT', recordPath, forgedRecord)).status).toBe(200);
    expect((await otherUser.sendRequest('DELETE', recordPath)).status).toBe(200);
    expect((await owner.pullChanges()).changes).toEqual([version]);
  });

  it('refuses anonymous and pending callers', async () => {
    const operations = [
      ['GET', path],
      ['PUT', recordPath],
      ['DELETE', recordPath],
      ['POST', `${path}/batch`],
    ] as const;
    for (const [method, url] of operations) {
      expect((await server.sendRequest(method, url)).status).toBe(401);
      expect((await pendingUser.sendRequest(method, url)).status).toBe(403);
    }
  });

  it('is removed with the account', async () => {
    const user = await server.createActiveUser();
    await user.pushRecords(entity, [record]);
    const query = `select from ${getTableName(entityTables[entity])} where user_id = $1`;
    expect(await server.queryRows(query, user.id)).toHaveLength(1);
    await user.sendRequest('DELETE', '/account');
    await removeDeletedAccounts(server);
    expect(await server.queryRows(query, user.id)).toHaveLength(0);
  });
});
