import { MINUTE_MS } from '@cairnwell/core/time';
import { expect, it } from 'vitest';
import { OTHER_TEST_PASSWORD } from '../../../../../dev/testPasswords';
import { createEmail, createTestServer, PASSWORD } from '../../../__tests__/harness';
import { createUser } from '../userQueries';

const server = await createTestServer();

const submitLogin = (email, password) =>
  server.sendRequest('POST', '/auth/login', { email, password });
const submitReset = (body) => server.sendRequest('POST', '/auth/reset-password', body);
const getTokenStatus = async (token) =>
  (await server.createClient(token)('GET', '/account')).status;

async function createUserWithTwoTokens() {
  const user = await server.createPendingUser();
  await user.sendRequest('POST', '/account/age-gate', { dob: '1976-05-14' });
  await user.sendRequest('POST', '/account/consent');
  return { ...user, otherToken: (await submitLogin(user.email, PASSWORD)).body.token };
}

async function startReset(email, password = OTHER_TEST_PASSWORD) {
  server.clock.now += MINUTE_MS;
  const { status, body } = await server.sendRequest('POST', '/auth/forgot-password', {
    email,
    password,
  });
  expect(status).toBe(200);
  return { challengeId: body.challengeId, code: server.readLatestCode(email) };
}

it('resets a password with its code, once, and revokes every earlier token', async () => {
  const user = await createUserWithTwoTokens();
  const challenge = await startReset(user.email);
  expect((await submitLogin(user.email, OTHER_TEST_PASSWORD)).status).toBe(401);

  const { body } = await submitReset(challenge);
  expect(await Promise.all([body.token, user.token, user.otherToken].map(getTokenStatus))).toEqual([
    200, 401, 401,
  ]);
  expect((await submitLogin(user.email, PASSWORD)).status).toBe(401);
  expect((await submitLogin(user.email, OTHER_TEST_PASSWORD)).status).toBe(200);
  expect((await submitReset(challenge)).errorCode).toBe('challenge_not_found');
});

it('locks a reset code after five wrong attempts', async () => {
  const challenge = await startReset((await server.createActiveUser()).email);
  const code = challenge.code === '000000' ? '000001' : '000000';
  for (let count = 0; count < 5; count += 1) await submitReset({ ...challenge, code });
  expect((await submitReset(challenge)).errorCode).toBe('code_locked');
});

it('revokes other reset codes when one is used', async () => {
  const { email } = await server.createActiveUser();
  const earlierChallenge = await startReset(email, 'an earlier password');
  await submitReset(await startReset(email));
  expect((await submitReset(earlierChallenge)).errorCode).toBe('challenge_not_found');
});

it('sends no reset code to an unknown email or a Google account', async () => {
  const email = createEmail();
  await createUser(server.database, { email, createdAt: 0 }, { provider: 'google', subject: '1' });
  expect((await startReset(createEmail())).code).toBeUndefined();
  expect((await startReset(email)).code).toBeUndefined();
  expect(server.listMails(email)[0].text).toContain('sign in with Google');
});

it('changes a password only with the current one, and revokes the other tokens', async () => {
  const user = await createUserWithTwoTokens();
  const changePassword = (currentPassword) =>
    user.sendRequest('POST', '/account/password', {
      currentPassword,
      newPassword: OTHER_TEST_PASSWORD,
    });
  expect((await changePassword('incorrect')).body.error.fields).toEqual({
    currentPassword: 'That password isn’t right.',
  });
  expect(await getTokenStatus(user.otherToken)).toBe(200);

  await changePassword(PASSWORD);
  expect(await Promise.all([user.token, user.otherToken].map(getTokenStatus))).toEqual([200, 401]);
  expect((await submitLogin(user.email, OTHER_TEST_PASSWORD)).status).toBe(200);
});

it('signs out every device of one user', async () => {
  const user = await createUserWithTwoTokens();
  const otherUser = await server.createActiveUser();
  await user.sendRequest('POST', '/auth/logout-all');
  expect(
    await Promise.all([user.token, user.otherToken, otherUser.token].map(getTokenStatus)),
  ).toEqual([401, 401, 200]);
});

it('tells a device that was signed out remotely when the account is later deleted', async () => {
  const user = await createUserWithTwoTokens();
  const readErrorCode = async () =>
    (await server.createClient(user.otherToken)('GET', '/changes')).errorCode;
  await user.sendRequest('POST', '/auth/logout-all');
  expect(await readErrorCode()).toBe('unauthorized');

  const { token } = (await submitLogin(user.email, PASSWORD)).body;
  await server.createClient(token)('DELETE', '/account');
  expect(await readErrorCode()).toBe('account_deleted');
});

it.each(['1234567890', 'Password123', 'qwertyuiop', '1111111111', 'abcdefghijk', 'cairnwell1'])(
  'refuses %s as a new password',
  async (password) => {
    const message = 'That password is too easy to guess. Try three random words.';
    const { email, sendRequest } = await server.createActiveUser();
    const readFields = async (path, body) =>
      (await sendRequest('POST', path, body)).body.error.fields;
    expect(await readFields('/auth/register', { email, password })).toEqual({ password: message });
    expect(await readFields('/auth/forgot-password', { email, password })).toEqual({
      password: message,
    });
    const change = { currentPassword: PASSWORD, newPassword: password };
    expect(await readFields('/account/password', change)).toEqual({ newPassword: message });
  },
);

it('refuses the current password as the new one, in a reset only after the code', async () => {
  const user = await createUserWithTwoTokens();
  const change = { currentPassword: PASSWORD, newPassword: PASSWORD };
  expect((await user.sendRequest('POST', '/account/password', change)).body.error.fields).toEqual({
    newPassword: 'Choose a password that is different from your current one.',
  });
  const challenge = await startReset(user.email, PASSWORD);
  expect((await submitReset(challenge)).errorCode).toBe('password_unchanged');
});

it('lets only a challenge’s holder repeat it within the resend gap, with the same code', async () => {
  const { email } = await server.createActiveUser();
  const challenge = await startReset(email);
  const otherChallenge = { challengeId: (await server.startRegistration()).challengeId };
  const repeatReset = ({ challengeId }) =>
    server.sendRequest('POST', '/auth/forgot-password', { email, password: PASSWORD, challengeId });
  server.clock.now += 2000;
  expect((await repeatReset(otherChallenge)).status).toBe(429);
  expect((await repeatReset(challenge)).body).toEqual({
    challengeId: challenge.challengeId,
    resendAfterSeconds: 58,
  });
  expect(server.listMails(email)).toHaveLength(1);
  await submitReset(challenge);
  expect((await submitLogin(email, PASSWORD)).status).toBe(200);
});
