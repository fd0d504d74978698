import { expect, it, vi } from 'vitest';
import { OTHER_TEST_PASSWORD } from '../../../../../dev/testPasswords';
import { createEmail, createTestServer, PASSWORD } from '../../../__tests__/harness';

const PROXY_ADDRESS = '192.0.2.1';
const server = await createTestServer({
  settings: {
    SIGN_IN_LIMIT_PER_ACCOUNT: '2',
    SIGN_IN_LIMIT_PER_ADDRESS: '2',
    MAIL_LIMIT_PER_ADDRESS: '2',
    TRUSTED_PROXIES: PROXY_ADDRESS,
  },
});

/** Requests are injected in process; the addresses are labels from the documentation ranges. */
async function collectStatuses(path, attempts) {
  const statuses = [];
  for (const { remoteAddress = PROXY_ADDRESS, forwardedFor, ...credentials } of attempts) {
    const body = { email: createEmail(), password: OTHER_TEST_PASSWORD, ...credentials };
    const options = { remoteAddress, headers: { 'x-forwarded-for': forwardedFor } };
    statuses.push((await server.sendRequest('POST', path, body, options)).status);
  }
  return statuses;
}

it('counts neither refusals nor failed mail against a network', async () => {
  const forwardedFor = '198.51.100.200';
  const repeated = { forwardedFor, email: createEmail() };
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
  const attempts = [repeated, repeated, repeated, repeated, { forwardedFor }, { forwardedFor }];
  expect(await collectStatuses('/auth/register', attempts)).toEqual([503, 200, 429, 429, 200, 429]);
});

it('does not count successful sign-ins against a network', async () => {
  const { email } = await server.createPendingUser();
  const attempts = Array(3).fill({ email, password: PASSWORD, forwardedFor: '198.51.100.201' });
  expect(await collectStatuses('/auth/login', attempts)).toEqual([200, 200, 200]);
});

it('ignores X-Forwarded-For from an untrusted peer', async () => {
  const attempts = [1, 2, 3].map((index) => ({
    remoteAddress: '192.0.2.50',
    forwardedFor: `203.0.113.${index}`,
  }));
  expect(await collectStatuses('/auth/login', attempts)).toEqual([401, 401, 429]);
});

it.each([
  ['203.0.113.10', '::ffff:203.0.113.10', '203.0.113.10', '::ffff:203.0.113.11'],
  ['2001:db8::1', '2001:db8::a:b:c:d', '2001:db8:0:0:1::', '2001:db8:0:1::1'],
])('limits mail per client network of %s', async (...addresses) => {
  const attempts = addresses.map((forwardedFor) => ({ forwardedFor }));
  expect(await collectStatuses('/auth/register', attempts)).toEqual([200, 200, 429, 200]);
});
