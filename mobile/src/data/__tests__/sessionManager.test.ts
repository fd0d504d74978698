import { DAY_MS } from '@cairnwell/core/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createMemoryServices } from '../../../../dev/fakes/createMemoryServices';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import {
  deleteAbandonedAccounts,
  deleteAccount,
} from '../../../../server/src/modules/accounts/deletion';
import { reconcileRestoredDatabase } from '../../../../server/src/modules/restore/reconcileRestoredDatabase';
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
  onTestFinished(() => manager.clearSession('signedOut'));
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
  expect(await readRecords(getSession().store, 'waterEntry', { includeFuture: true })).toEqual([]);

  await manager.signIn(toCredentials(owner));
  await getSession().syncEngine.requestSync();
  expect((await owner.pullChanges()).changes).toMatchObject([{ record: { ml: 250 } }]);
  expect((await otherUser.pullChanges()).changes).toEqual([]);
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

test('a token that was signed out offline is revoked after a relaunch', async () => {
  const user = await server.createActiveUser();
  const { services, manager } = await signInWithQueuedDrink(user);
  services.network.setOffline(true);
  await manager.signOut();
  expect((await user.sendRequest('GET', '/account')).status).toBe(200);

  services.network.setOffline(false);
  await new SessionManager(services).revokePendingTokens();
  expect((await user.sendRequest('GET', '/account')).status).toBe(401);
  expect(await services.secureStorage.getItem('pendingRevocations')).toBeNull();
});

test('the stored session opens without a connection', async () => {
  const { services, session } = await signInWithQueuedDrink(await server.createActiveUser());
  session.syncEngine.stop();
  services.network.setOffline(true);
  const relaunched = new SessionManager(services);
  await relaunched.restoreSession();
  expect(
    await readRecords(relaunched.state.getState().store, 'waterEntry', { includeFuture: true }),
  ).toMatchObject([{ ml: 250 }]);
});

test('the deletion of the previous account does not erase one that is signing in', async () => {
  const [owner, deletedUser] = [await server.createActiveUser(), await server.createActiveUser()];
  const { services, manager, getSession } = await signInWithQueuedDrink({
    ...owner,
    token: 'expired',
  });
  await manager.signIn(toCredentials(deletedUser));
  await deletedUser.sendRequest('DELETE', '/account');

  const { syncEngine } = getSession();
  const { setItem } = services.secureStorage;
  services.secureStorage.setItem = async (key, value) => {
    if (key === 'credentials') await syncEngine.requestSync();
    await setItem(key, value);
  };
  await manager.signIn(toCredentials(owner));
  await manager.restoreSession();

  expect(getSession()).toMatchObject({ status: 'active', account: { id: owner.id } });
  expect(
    await readRecords(getSession().store, 'waterEntry', { includeFuture: true }),
  ).toMatchObject([{ ml: 250 }]);
});

test('a late consent reply is not paired with the token of another account', async () => {
  const [user, previousUser] = [await server.createActiveUser(), await server.createActiveUser()];
  const { manager, getSession } = await signInWithQueuedDrink(user);
  await manager.updateAccount(toCredentials(previousUser).account);
  expect(getSession()).toMatchObject(toCredentials(user));
});

test('a store that stayed behind another account is erased once its own is deleted', async () => {
  const [owner, otherUser] = [await server.createActiveUser(), await server.createActiveUser()];
  await owner.sendRequest('POST', '/auth/logout-all');
  const { services, manager, session, getSession } = await signInWithQueuedDrink(owner);
  const { database } = session.store.options;
  await manager.signIn(toCredentials(otherUser));
  await getSession().syncEngine.requestSync();
  expect(await database.getAllKeys()).toContain('outbox/000000000001');

  await deleteAccount(server, owner.id);
  await manager.restoreSession();
  await getSession().syncEngine.requestSync();
  expect(await database.getAllKeys()).toEqual([]);
  expect(await services.secureStorage.getItem('retainedAccounts')).toBeNull();
  expect(getSession()).toMatchObject({ account: { id: otherUser.id }, isExpired: false });
});

test('a deleted account that never synced passes no entry to the next with its email', async () => {
  const user = await server.createActiveUser();
  const { manager, session, getSession } = await signInWithQueuedDrink(user);
  session.syncEngine.stop();
  await user.sendRequest('DELETE', '/account');
  await manager.signIn(toCredentials(await server.createActiveUser({ email: user.email })));
  await getSession().syncEngine.requestSync();
  expect(await readRecords(getSession().store, 'waterEntry', { includeFuture: true })).toEqual([]);
});

describe('an account that a restore returns to before its consent', () => {
  async function restorePendingAccount() {
    const user = await server.createActiveUser();
    const phone = await signInWithQueuedDrink(user);
    await phone.session.syncEngine.requestSync();
    await server.queryRows('delete from water_entries where user_id = $1', user.id);
    await server.queryRows(
      'update users set consented_at = null, revision = 0 where id = $1',
      user.id,
    );
    await reconcileRestoredDatabase(server, []);

    async function registerAgain() {
      const newUser = await server.createActiveUser({ email: user.email });
      await phone.manager.signIn(toCredentials(newUser));
      await phone.getSession().syncEngine.requestSync();
      return (await newUser.pullChanges()).changes;
    }
    return { ...phone, registerAgain };
  }

  function purgePendingAccounts() {
    server.clock.now += 7 * DAY_MS;
    return deleteAbandonedAccounts(server);
  }

  test('keeps its entries when the server purges it as abandoned', async () => {
    const { session, registerAgain } = await restorePendingAccount();
    await purgePendingAccounts();
    await session.syncEngine.requestSync();
    expect(await registerAgain()).toMatchObject([{ record: { ml: 250 } }]);
  });

  test('keeps its entries when it is purged after signing in again', async () => {
    const { manager, session, registerAgain } = await restorePendingAccount();
    await manager.signIn({ token: 'pending', account: { ...session.account, stage: 'consent' } });
    await purgePendingAccounts();
    expect(await registerAgain()).toMatchObject([{ record: { ml: 250 } }]);
  });
});
