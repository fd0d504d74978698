import { HOUR_MS, MINUTE_MS } from '@cairnwell/core/time';
import { expect, it } from 'vitest';
import { OTHER_TEST_PASSWORD } from '../../../../../dev/testPasswords';
import { createEmail, createTestServer, PASSWORD } from '../../../__tests__/harness';

// The default limits. Requests are injected in process; addresses are documentation-range labels.
const server = await createTestServer({
  settings: { SIGN_IN_LIMIT_PER_ADDRESS: '', MAIL_LIMIT_PER_ADDRESS: '' },
});
const OWNER_HOST_NUMBER = 100;

const postRequest = (hostNumber, path, body) =>
  server.sendRequest('POST', path, body, { remoteAddress: `198.51.100.${hostNumber}` });
const getLoginStatus = async (hostNumber, email, password = PASSWORD) =>
  (await postRequest(hostNumber, '/auth/login', { email, password })).status;

async function failTenLogins(hostNumber, email) {
  const attempts = Array.from({ length: 10 }, () => getLoginStatus(hostNumber, email, 'wrong'));
  expect(await Promise.all(attempts)).toEqual(Array(10).fill(401));
}

function requestReset(hostNumber, email) {
  server.clock.now += MINUTE_MS;
  return postRequest(hostNumber, '/auth/forgot-password', { email, password: OTHER_TEST_PASSWORD });
}

async function requestTenResets(hostNumber, email) {
  for (let count = 0; count < 10; count += 1)
    expect((await requestReset(hostNumber, email)).status).toBe(200);
}

async function completeReset(email) {
  const { challengeId } = (await requestReset(OWNER_HOST_NUMBER, email)).body;
  const body = { challengeId, code: server.readLatestCode(email) };
  return (await postRequest(OWNER_HOST_NUMBER, '/auth/reset-password', body)).status;
}

it('admits the owner, and their password change, after ten failures elsewhere', async () => {
  const { email, sendRequest } = await server.createPendingUser();
  await sendRequest('POST', '/account/age-gate', { dob: '1976-05-14' });
  await sendRequest('POST', '/account/consent');
  await failTenLogins(1, email);
  for (let count = 0; count < 50; count += 1) expect(await getLoginStatus(1, email)).toBe(429);

  expect(await getLoginStatus(OWNER_HOST_NUMBER, email)).toBe(200);
  expect(await getLoginStatus(1, email)).toBe(429);
  const change = { currentPassword: PASSWORD, newPassword: OTHER_TEST_PASSWORD };
  const options = { remoteAddress: '198.51.100.1' };
  expect((await sendRequest('POST', '/account/password', change, options)).status).toBe(200);
});

it('resets a network’s count when it signs in', async () => {
  const { email } = await server.createPendingUser();
  expect(await getLoginStatus(2, email, 'wrong')).toBe(401);
  expect(await getLoginStatus(2, email)).toBe(200);
  await failTenLogins(2, email);
});

it('limits failures across networks, and admits the owner by code', async () => {
  const { email } = await server.createPendingUser();
  for (const hostNumber of [11, 12, 13, 14, 15]) await failTenLogins(hostNumber, email);
  expect(await getLoginStatus(16, email)).toBe(429);
  expect(await completeReset(email)).toBe(200);
  expect(await getLoginStatus(OWNER_HOST_NUMBER, email, OTHER_TEST_PASSWORD)).toBe(200);
});

it('limits wrong current passwords per session', async () => {
  const { sendRequest } = await server.createActiveUser();
  const change = { currentPassword: 'wrong', newPassword: OTHER_TEST_PASSWORD };
  const statuses = [];
  while (statuses.length < 11)
    statuses.push((await sendRequest('POST', '/account/password', change)).status);
  expect(statuses).toEqual([...Array(10).fill(400), 429]);
});

it('resets the owner’s password after ten requests by someone else', async () => {
  const { email } = await server.createActiveUser();
  await requestTenResets(21, email);
  expect((await requestReset(21, email)).status).toBe(429);
  expect(await completeReset(email)).toBe(200);
});

it('sends one code an hour after thirty in a day', async () => {
  const { email } = await server.createActiveUser();
  for (const hostNumber of [31, 32, 33]) await requestTenResets(hostNumber, email);
  expect((await requestReset(34, email)).body.error.retryAfterSeconds).toBe(3540);
  server.clock.now += HOUR_MS;
  expect(await completeReset(email)).toBe(200);
});

it('sends a code to the 31st person behind one address', async () => {
  const requests = Array.from({ length: 31 }, () =>
    postRequest(40, '/auth/register', { email: createEmail(), password: PASSWORD }),
  );
  expect((await Promise.all(requests)).map(({ status }) => status)).toEqual(Array(31).fill(200));
});
