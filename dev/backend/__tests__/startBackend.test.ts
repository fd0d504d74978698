import { afterAll, expect, it, onTestFinished } from 'vitest';
import { TEST_PASSWORD } from '../../testPasswords';
import { createTestDatabaseName } from '../../../server/src/__tests__/harness';
import { DEMO_ACCOUNT } from '../../demoAccount';
import { dropDatabase } from '../databases';
import { getPorts } from '../environment';
import { startBackend } from '../startBackend';

const databaseName = createTestDatabaseName();
const ports = Object.fromEntries(Object.keys(getPorts()).map((name) => [name, 0]));

afterAll(() => dropDatabase(databaseName));

async function startTestBackend() {
  const backend = await startBackend({ databaseName, ports, seedDemoAccount: true });
  onTestFinished(backend.stop);
  return backend;
}

async function fetchJson(url, { body, token = '' } = {}) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  return response.json();
}

it('delivers a working code over SMTP', async () => {
  const { apiUrl, inboxUrl } = await startTestBackend();
  const email = 'new@example.test';
  const { challengeId } = await fetchJson(`${apiUrl}/auth/register`, {
    body: { email, password: TEST_PASSWORD },
  });
  await expect.poll(() => fetchJson(`${inboxUrl}/api/email`)).toHaveLength(1);
  const [mail] = await fetchJson(`${inboxUrl}/api/email`);
  expect(mail).toMatchObject({ subject: 'Your Cairnwell code', to: [{ address: email }] });
  const body = { challengeId, code: mail.text.match(/\d{6}/)[0] };
  expect((await fetchJson(`${apiUrl}/auth/verify-code`, { body })).account.email).toBe(email);
});

it('neither duplicates nor restores demo data on restart', async () => {
  const first = await startTestBackend();
  const { token } = await fetchJson(`${first.apiUrl}/auth/login`, { body: DEMO_ACCOUNT });
  const { records } = await fetchJson(`${first.apiUrl}/dose-entries`, { token });
  const body = { writes: [{ id: records[0].id, updatedAt: Date.now(), record: null }] };
  await fetchJson(`${first.apiUrl}/dose-entries/batch`, { token, body });
  await first.stop();

  const second = await startTestBackend();
  const page = await fetchJson(`${second.apiUrl}/dose-entries`, { token });
  expect(page.records).toEqual(records.slice(1));
});
