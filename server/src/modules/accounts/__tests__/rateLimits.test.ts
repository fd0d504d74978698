import { expect, it } from 'vitest';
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

it('limits failed sign-ins per account across addresses, and resets on success', async () => {
  const { email } = await server.createPendingUser();
  const attempts = ['wrong', PASSWORD, 'wrong', 'wrong', PASSWORD].map((password, index) => ({
    email,
    password,
    forwardedFor: `198.51.100.${index}`,
  }));
  expect(await collectStatuses('/auth/login', attempts)).toEqual([401, 200, 401, 401, 429]);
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
