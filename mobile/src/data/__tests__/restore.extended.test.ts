import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { deleteAccountEndpoint } from '@cairnwell/core/accounts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createMemoryServices } from '../../../../dev/fakes/createMemoryServices';
import { createTestDeployment, runProgram } from '../../../../server/src/__tests__/deployment';
import { SessionManager } from '../session/sessionManager';
import { commitChanges } from '../store/commitChanges';
import { readRecords } from '../store/queries';
import { createRecord, deleteRecord, patchRecord } from '../store/recordChanges';
import { createWaterFields, NOW } from './support';

const deployment = await createTestDeployment();
const { databaseUrl, outputDirectory } = deployment;
const logPath = path.join(outputDirectory, 'server.log');
let replica = await deployment.startReplica();
const managers: SessionManager[] = [];

// An engine's timer would otherwise send requests during the worker's later files.
afterAll(async () => {
  await Promise.all(managers.map((manager) => manager.clearSession('signedOut')));
});

async function createPhone(email?: string) {
  const services = createMemoryServices({
    fetch: (url, init) => fetch(url.replace(new URL(url).origin, replica.url), init),
  });
  const manager = new SessionManager(services);
  managers.push(manager);
  const getSession = manager.state.getState;
  const syncStore = () => getSession().syncEngine.requestSync();
  async function signIn(accountEmail = getSession().account.email) {
    await manager.signIn(await deployment.createCredentials(accountEmail));
    await syncStore();
  }
  async function saveChange(change) {
    const [{ next }] = await commitChanges(getSession().store, [change]);
    await syncStore();
    return next.id;
  }
  await manager.signIn(await deployment.createCredentials(email));
  await syncStore();
  return {
    account: getSession().account,
    database: getSession().store.options.database,
    getSession,
    syncStore,
    signIn,
    saveChange,
    logWater: (ml) => saveChange(createRecord('waterEntry', createWaterFields(ml, NOW + ml))),
    listWater: async () =>
      (await readRecords(getSession().store, 'waterEntry', { includeFuture: true })).map(
        ({ ml }) => ml,
      ),
    deleteAccount: () => getSession().api.sendRequest(deleteAccountEndpoint, {}),
  };
}

/** Reads the account from the server, as a new device does. */
async function listServerWater({ account }) {
  const phone = await createPhone(account.email);
  return phone.listWater();
}

let existing, deleted, recent, commandOutput;

beforeAll(async () => {
  existing = await createPhone();
  deleted = await createPhone();
  await deleted.logWater(900);
  await existing.logWater(100);
  const editedId = await existing.logWater(200);
  const removedId = await existing.logWater(300);
  await deployment.createBackup();

  await existing.saveChange(patchRecord('waterEntry', editedId, { ml: 250 }));
  await existing.saveChange(deleteRecord('waterEntry', removedId));
  await existing.logWater(400);
  await (await createPhone(deleted.account.email)).deleteAccount();
  recent = await createPhone();
  await recent.logWater(700);

  await replica.killProcess();
  await existing.logWater(500);
  await recent.logWater(800);
  await deployment.restoreBackup();
  // Release 1.0.0 recorded deletions only in its output.
  await rm(deployment.erasureDirectory, { recursive: true });
  // A log collector wraps each line in its own JSON.
  await writeFile(logPath, replica.logLines.map((log) => JSON.stringify({ log })).join('\n'));
  commandOutput = (await deployment.finishRestore(logPath)).stdout;
  for (const value of [deleted.account.id, deleted.account.email])
    expect(replica.logLines.join()).not.toContain(value);
  replica = await deployment.startReplica();
}, 180_000);

test('the command reports what it changed', () => {
  expect(commandOutput).toContain(
    '{"loggedDeletionCount":1,"deletedAccountCount":1,"revokedTokenCount":1}',
  );
});

test('a phone signs in again and returns later entries, edits and deletions', async () => {
  expect(await listServerWater(existing)).toEqual([100, 200, 300]);
  await existing.syncStore();
  expect(existing.getSession().isExpired).toBe(true);
  await existing.signIn();
  expect(await existing.listWater()).toEqual([100, 250, 400, 500]);
  expect(await listServerWater(existing)).toEqual([100, 250, 400, 500]);
});

test('an account deleted after the backup stays deleted, and its phone is erased', async () => {
  const { stdout } = await runProgram('pg_dump', ['--data-only', databaseUrl]);
  expect(stdout).toContain(existing.account.id);
  expect(stdout).not.toContain(deleted.account.id);
  expect(stdout).not.toContain(deleted.account.email);
  await deleted.syncStore();
  await expect.poll(deleted.getSession).toEqual({ status: 'signedOut', reason: 'accountDeleted' });
  expect(await deleted.database.getAllKeys()).toEqual([]);
});

test('an account created after the backup regains its entries under the same email only', async () => {
  await recent.signIn('someone.else@example.test');
  expect(await recent.listWater()).toEqual([]);

  await recent.signIn(recent.account.email);
  expect(recent.getSession().account.id).not.toBe(recent.account.id);
  expect(await recent.listWater()).toEqual([700, 800]);
  expect(await listServerWater(recent)).toEqual([700, 800]);
  expect(await recent.database.getAllKeys()).toEqual([]);
});

test('the entries of a deleted account do not return when its email registers again', async () => {
  const phone = await createPhone();
  await phone.logWater(250);
  await (await createPhone(phone.account.email)).deleteAccount();
  await phone.signIn();
  expect(await phone.listWater()).toEqual([]);
});

test('the command refuses compressed logs, and changes nothing', async () => {
  const phone = await createPhone();
  await writeFile(`${logPath}.gz`, gzipSync('text'));
  await expect(deployment.finishRestore(logPath, `${logPath}.gz`)).rejects.toThrow('decompress');
  await phone.syncStore();
  expect(phone.getSession().isExpired).toBe(false);
});
