import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';
import { Client } from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/testPasswords';
import { startDatabaseProxy } from './databaseProxy';
import { createTestDeployment } from './deployment';
import { createSampleRecord } from './sampleRecords';

const RECOVERY_OPTIONS = { timeout: 30_000, interval: 200 };
const UNAVAILABLE_RESPONSE = {
  status: 503,
  headers: { 'retry-after': '5' },
  body: { error: { code: 'unavailable' } },
};

const deployment = await createTestDeployment();

async function startReplica(settings = {}) {
  const replica = await deployment.startReplica(settings);
  onTestFinished(() => void replica.child.kill('SIGKILL'));
  return replica;
}

async function createUser(replica) {
  const { token, account } = await deployment.createCredentials();
  const sendRequest = replica.createClient(token);
  function logWater() {
    const record = createSampleRecord('waterEntry');
    return sendRequest('PUT', `/water-entries/${record.id}`, record);
  }
  return { id: account.id, sendRequest, logWater };
}

/** Holds the locks of `statement` until `releaseLock` is called or the test ends. */
async function acquireLock(statement) {
  const client = new Client(deployment.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  async function countWaiters(minimumSeconds = 0) {
    const { rowCount } = await client.query(
      `select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
       and waitstart <= clock_timestamp() - make_interval(secs => $1)`,
      [minimumSeconds],
    );
    return rowCount;
  }
  return {
    waitForWaiter: (minimumSeconds?) =>
      expect.poll(() => countWaiters(minimumSeconds), { timeout: 45_000 }).toBeGreaterThan(0),
    releaseLock: () => client.query('rollback'),
  };
}

const lockUser = ({ id }) => acquireLock(`select from users where id = '${id}' for update`);

it('recovers when its open connections go silent, also from a lock that one of them holds', async () => {
  const proxy = await startDatabaseProxy(deployment.databaseUrl);
  const replica = await startReplica({ DATABASE_URL: proxy.url });
  const user = await createUser(replica);
  const checkHealth = () => user.sendRequest('GET', '/health');
  await Promise.all(Array.from({ length: 9 }, checkHealth));
  const lock = await lockUser(user);
  const interruptedWrite = user.logWater();
  await lock.waitForWaiter();
  proxy.stopForwarding();
  await lock.releaseLock();

  await Promise.all([
    ...Array.from({ length: 6 }, checkHealth),
    expect.poll(checkHealth, RECOVERY_OPTIONS).toMatchObject({ status: 200 }),
    expect.poll(user.logWater, RECOVERY_OPTIONS).toMatchObject({ status: 200 }),
  ]);
  expect(await interruptedWrite).toMatchObject(UNAVAILABLE_RESPONSE);

  // The job queue has its own connections. Its removal job logs the deletion a second time.
  await user.sendRequest('DELETE', '/account');
  await expect
    .poll(() => replica.logLines.filter((line) => line.includes('account_deleted_')))
    .toHaveLength(2);
});

it('answers 503 with Retry-After while PostgreSQL is down', async () => {
  const proxy = await startDatabaseProxy(deployment.databaseUrl);
  const user = await createUser(await startReplica({ DATABASE_URL: proxy.url }));
  proxy.stopListening();
  const responses = await Promise.all([
    user.logWater(),
    user.sendRequest('GET', '/changes'),
    user.sendRequest('GET', '/health'),
    user.sendRequest('POST', '/auth/login', { email: 'jo@example.test', password: TEST_PASSWORD }),
  ]);
  expect(responses).toMatchObject(Array(4).fill(UNAVAILABLE_RESPONSE));
  await proxy.startListening();
  expect((await user.logWater()).status).toBe(200);
});

it('serves other users while 12 writes wait for one locked user', async () => {
  const replica = await startReplica();
  const [lockedUser, otherUser] = [await createUser(replica), await createUser(replica)];
  const lock = await lockUser(lockedUser);
  let answerCount = 0;
  const writes = Array.from({ length: 12 }, () =>
    lockedUser.logWater().finally(() => answerCount++),
  );
  await lock.waitForWaiter();
  expect((await otherUser.sendRequest('GET', '/changes')).status).toBe(200);
  expect((await otherUser.logWater()).status).toBe(200);
  expect(answerCount).toBe(0);

  expect(await Promise.all(writes)).toMatchObject(Array(12).fill(UNAVAILABLE_RESPONSE));
  await lock.releaseLock();
  expect((await lockedUser.logWater()).status).toBe(200);
});

it('answers a keep-alive request that is open at SIGTERM, and then exits with 0', async () => {
  const replica = await startReplica();
  const user = await createUser(replica);
  const unusedSocket = connect(Number(new URL(replica.url).port), '127.0.0.1');
  const unusedSocketClose = once(unusedSocket, 'close');
  const lock = await lockUser(user);
  const write = user.logWater();
  await lock.waitForWaiter();
  const exit = once(replica.child, 'close');
  replica.child.kill('SIGTERM');
  await unusedSocketClose;
  await lock.releaseLock();

  expect((await write).status).toBe(200);
  expect(await exit).toEqual([0, null]);
  expect(replica.logLines.at(-1)).toContain('shutdown complete');
});

it('lets a migration and a job outlast every request timeout', async () => {
  const replica = await startReplica();
  const user = await createUser(replica);
  const jobLock = await acquireLock('lock table water_entries');
  const migrationLock = await acquireLock('lock table drizzle.__drizzle_migrations');
  await user.sendRequest('DELETE', '/account');
  const startup = startReplica();
  for (const lock of [migrationLock, jobLock]) {
    await lock.waitForWaiter(13);
    await lock.releaseLock();
  }
  expect((await fetch(`${(await startup).url}/health`)).status).toBe(200);
  expect(replica.logLines.join()).not.toContain('job failed');
});

it('refuses to start when it cannot write the erasure log', async () => {
  const ERASURE_LOG_DIRECTORY = path.join(deployment.outputDirectory, 'main.js/erasures');
  await expect(startReplica({ ERASURE_LOG_DIRECTORY })).rejects.toThrow('code=1');
});
