import { expect, test } from 'vitest';
import { createMemoryServices } from '../../../../dev/fakes/createMemoryServices';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import { SessionManager } from '../session/sessionManager';
import { commitChanges } from '../store/commitChanges';
import { readRecords } from '../store/queries';
import { createRecord } from '../store/recordChanges';
import { createInjectingFetch, createWaterFields } from './support';

const server = await createTestServer();
const toCredentials = ({ id, email, token }) => ({
  token,
  account: { id, email, stage: 'active' },
});

async function signInWithQueuedDrink(user) {
  const services = createMemoryServices({ fetch: createInjectingFetch(server.app) });
  const manager = new SessionManager(services);
  await manager.signIn(toCredentials(user));
  const session = manager.state.getState();
  await commitChanges(session.store, [createRecord('waterEntry', createWaterFields(250))]);
  return { services, manager, session, getSession: manager.state.getState };
}

test('a refused token keeps the outbox for its own user and hides it from another', async () => {
  const [owner, otherUser] = [await server.createActiveUser(), await server.createActiveUser()];
  const { manager, getSession } = await signInWithQueuedDrink({ ...owner, token: 'expired' });
  await getSession().syncEngine.requestSync();
  expect(getSession().isExpired).toBe(true);

  await manager.signIn(toCredentials(otherUser));
  await getSession().syncEngine.requestSync();
  expect(await readRecords(getSession().store, 'waterEntry')).toEqual([]);

  await manager.signIn(toCredentials(owner));
  await getSession().syncEngine.requestSync();
  expect((await owner.pullChanges()).changes).toMatchObject([{ record: { ml: 250 } }]);
  expect((await otherUser.pullChanges()).changes).toEqual([]);
  await manager.clearSession('signedOut');
});

test('an account deleted elsewhere wipes the device', async () => {
  const user = await server.createActiveUser();
  const { services, session, getSession } = await signInWithQueuedDrink(user);
  await user.sendRequest('DELETE', '/account');
  await session.syncEngine.requestSync();
  await expect.poll(getSession).toEqual({ status: 'signedOut', reason: 'accountDeleted' });
  expect(await session.store.options.database.getAllKeys()).toEqual([]);
  expect(await services.secureStorage.getItem('credentials')).toBeNull();
});

test('the stored session opens without a connection', async () => {
  const { services, session } = await signInWithQueuedDrink(await server.createActiveUser());
  session.syncEngine.stop();
  services.network.setOffline(true);
  const relaunched = new SessionManager(services);
  await relaunched.restoreSession();
  expect(await readRecords(relaunched.state.getState().store, 'waterEntry')).toMatchObject([
    { ml: 250 },
  ]);
});
