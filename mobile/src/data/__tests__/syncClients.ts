import { expect } from 'vitest';
import { createApiClient } from '../api/apiClient';
import { commitChanges } from '../store/commitChanges';
import { readRecords } from '../store/queries';
import { getOutboxKey } from '../store/storageKeys';
import { synchronizeStore } from '../sync/synchronizeStore';
import { createDevice, createInjectingFetch } from './support';

function createNetwork(server) {
  return { apiUrl: 'https://api.cairnwell.test', fetch: createInjectingFetch(server.app) };
}

export async function createClient(server, token: string) {
  const device = await createDevice();
  const network = createNetwork(server);
  const api = createApiClient({ network, token });
  const syncStore = (store = device.store) => synchronizeStore(store, api);
  await syncStore();
  return {
    ...device,
    network,
    syncStore,
    saveChanges: (...changes) => commitChanges(device.store, changes),
  };
}

/** Opens a store of schema version 1. Each of `queuedRecords` is `[entity, record]`. */
export async function openUpgradedClient(
  server,
  token: string,
  recordsByPartition,
  queuedRecords = [],
) {
  const { database, openStore } = await createDevice();
  const documents = [
    ['schemaVersion', [{ value: 1 }]],
    ...Object.entries(recordsByPartition).map(([name, records]) => [`records/${name}`, records]),
    ...queuedRecords.map(([entity, record], index) => [
      getOutboxKey(index + 1),
      [{ entity, id: record.id, updatedAt: record.updatedAt, record }],
    ]),
  ];
  await database.setMany(
    Object.fromEntries(documents.map(([key, items]) => [key, JSON.stringify(items)])),
  );
  const store = await openStore();
  const api = createApiClient({ network: createNetwork(server), token });
  return { store, syncStore: () => synchronizeStore(store, api) };
}

export async function createClientPair(server) {
  const user = await server.createActiveUser();
  const clients = [await createClient(server, user.token), await createClient(server, user.token)];
  async function readConvergedRecords(entity) {
    for (const client of [...clients, ...clients]) await client.syncStore();
    const [first, second] = await Promise.all(
      clients.map(({ store }) => readRecords(store, entity)),
    );
    expect(second).toEqual(first);
    return first;
  }
  return { user, phone: clients[0], tablet: clients[1], readConvergedRecords };
}
