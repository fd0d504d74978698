import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestDeployment } from './deployment';
import { createSampleRecord } from './sampleRecords';

/** Acknowledged writes between two faults. */
const PHASE_WRITE_COUNT = Number(process.env.REPLICA_PHASE_WRITE_COUNT ?? 40);
const CONNECTION_CUT_COUNT = Number(process.env.REPLICA_CONNECTION_CUT_COUNT ?? 4);
const USER_COUNT = 3;
const WRITERS_PER_USER = 4;
const RETRY_DELAY_MS = 20;

const deployment = await createTestDeployment();

async function terminateConnections() {
  const client = new Client(deployment.databaseUrl);
  await client.connect();
  const { rowCount } = await client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and pid <> pg_backend_pid()`);
  await client.end();
  return rowCount;
}

it(
  'loses no acknowledged write when a replica is killed and connections are cut',
  { timeout: 600_000 },
  async () => {
    const replicas = await Promise.all([deployment.startReplica(), deployment.startReplica()]);
    const users = await Promise.all(
      Array.from({ length: USER_COUNT }, async () => ({
        ...(await deployment.createCredentials()),
        acknowledgedIds: [],
        pulledIds: [],
        cursor: undefined,
      })),
    );
    const failures = new Set<number | 'unreachable'>();
    const testEnd = new AbortController();
    onTestFinished(() => testEnd.abort());
    let requestCount = 0;
    let writeCount = 0;
    let isLoadRunning = true;

    /** Alternates between the replicas, and repeats a failed request as the app does. */
    async function sendRequest({ token }, method, path, body?) {
      for (;;) {
        try {
          const response = await fetch(replicas[requestCount++ % replicas.length].url + path, {
            method,
            headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
            body: JSON.stringify(body),
          });
          const payload = await response.json();
          if (response.ok) return payload;
          failures.add(response.status);
        } catch {
          failures.add('unreachable');
        }
        testEnd.signal.throwIfAborted();
        await sleep(RETRY_DELAY_MS);
      }
    }

    async function writeRecords(user) {
      while (isLoadRunning) {
        const record = createSampleRecord('waterEntry');
        await sendRequest(user, 'PUT', `/water-entries/${record.id}`, record);
        user.acknowledgedIds.push(record.id);
        writeCount += 1;
      }
    }

    async function pullChanges(user) {
      const query = user.cursor ? `?cursor=${user.cursor}` : '';
      const { changes, cursor, hasMore } = await sendRequest(user, 'GET', `/changes${query}`);
      user.cursor = cursor;
      for (const { entity, id } of changes) if (entity === 'waterEntry') user.pulledIds.push(id);
      if (hasMore) await pullChanges(user);
    }

    async function followChanges(user) {
      while (isLoadRunning) await Promise.all([pullChanges(user), sleep(RETRY_DELAY_MS)]);
    }

    function waitForWrites() {
      const expectedCount = writeCount + PHASE_WRITE_COUNT;
      return vi.waitUntil(() => writeCount >= expectedCount, { timeout: 60_000, interval: 5 });
    }

    const tasks = users.flatMap((user) => [
      followChanges(user),
      ...Array.from({ length: WRITERS_PER_USER }, () => writeRecords(user)),
    ]);
    for (let cutIndex = 0; cutIndex < CONNECTION_CUT_COUNT; cutIndex++) {
      await waitForWrites();
      if (cutIndex === Math.floor(CONNECTION_CUT_COUNT / 2)) {
        expect(replicas[0].child.exitCode).toBeNull();
        await replicas[0].killProcess();
        await waitForWrites();
      }
      expect(await terminateConnections()).toBeGreaterThan(0);
    }
    await waitForWrites();
    isLoadRunning = false;
    await Promise.all(tasks);

    for (const user of users) {
      await pullChanges(user);
      expect(user.pulledIds.sort()).toEqual(user.acknowledgedIds.sort());
    }
    expect([...failures].filter((failure) => failure !== 503)).toEqual(['unreachable']);
    expect((await fetch(`${replicas[1].url}/health`)).status).toBe(200);
    // Account deletion also needs the job queue, which has its own connections.
    expect(await sendRequest(users[0], 'DELETE', '/account', {})).toEqual({});
  },
);
