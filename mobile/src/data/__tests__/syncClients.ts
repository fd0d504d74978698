import { expect } from 'vitest';
import { createApiClient } from '../api/apiClient';
import { commitChanges } from '../store/commitChanges';
import { readRecords } from '../store/queries';
import { synchronizeStore } from '../sync/synchronizeStore';
import { createDevice, createInjectingFetch } from './support';

export async function createClient(server, token: string) {
  const device = await createDevice();
  const network = { apiUrl: 'https://api.cairnwell.test', fetch: createInjectingFetch(server.app) };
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
