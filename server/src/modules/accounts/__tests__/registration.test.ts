import { expect, it, vi } from 'vitest';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../../../../dev/testPasswords';
import { createEmail, createTestServer, PASSWORD } from '../../../__tests__/harness';

const server = await createTestServer();
const { clock, sendRequest, startRegistration } = server;

const registerEmail = (email) =>
  sendRequest('POST', '/auth/register', { email, password: PASSWORD });
const verifyCode = ({ challengeId, code }) =>
  sendRequest('POST', '/auth/verify-code', { challengeId, code });
const resendCode = ({ challengeId }) => sendRequest('POST', '/auth/resend', { challengeId });
const submitWrongCode = ({ challengeId, code }) =>
  verifyCode({ challengeId, code: code === '000000' ? '000001' : '000000' });

it('creates a pending account from a single-use code', async () => {
  const registration = await startRegistration();
  const { body } = await verifyCode(registration);
  expect(body.account).toMatchObject({ email: registration.email, stage: 'ageGate' });
  expect((await verifyCode(registration)).errorCode).toBe('challenge_not_found');
});

it('stores only hashes of the code, password and token', async () => {
  const registration = await startRegistration();
  const [challenge] = await server.queryRows(
    'select * from challenges where id = $1',
    registration.challengeId,
  );
  expect(challenge.code_hash).toMatch(/^[\w-]{43}$/);
  expect(challenge.password_hash).toMatch(/^\$argon2id\$/);
  const { token } = (await verifyCode(registration)).body;
  expect(JSON.stringify(await server.queryRows('select * from sessions'))).not.toContain(token);
});

it('names each invalid field', async () => {
  const { body } = await sendRequest('POST', '/auth/register', { email: 'sam', password: 'short' });
  expect(body.error.fields).toEqual({
    email: 'Enter an email address, like name@example.com.',
    password: 'Use at least 10 characters.',
  });
});

it('locks the code on the fifth wrong attempt until it is resent', async () => {
  const registration = await startRegistration();
  const errorCodes = [];
  while (errorCodes.length < 5) errorCodes.push((await submitWrongCode(registration)).errorCode);
  expect(errorCodes).toEqual([...Array(4).fill('code_incorrect'), 'code_locked']);
  expect((await verifyCode(registration)).errorCode).toBe('code_locked');

  clock.now += 60_000;
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
  expect((await resendCode(registration)).errorCode).toBe('mail_unavailable');
  expect((await verifyCode(registration)).errorCode).toBe('code_locked');

  await resendCode(registration);
  const code = server.readLatestCode(registration.email);
  expect((await verifyCode({ ...registration, code })).status).toBe(200);
});

it('accepts the correct code on the fifth attempt', async () => {
  const registration = await startRegistration();
  await Promise.all(Array.from({ length: 4 }, () => submitWrongCode(registration)));
  expect((await verifyCode(registration)).status).toBe(200);
});

it('counts parallel wrong attempts individually', async () => {
  const registration = await startRegistration();
  const responses = await Promise.all(
    Array.from({ length: 30 }, () => submitWrongCode(registration)),
  );
  expect(responses.filter(({ errorCode }) => errorCode === 'code_incorrect')).toHaveLength(4);
  expect((await verifyCode(registration)).errorCode).toBe('code_locked');
});

it('expires a code after 10 minutes', async () => {
  const [first, second] = [await startRegistration(), await startRegistration()];
  clock.now += 599_999;
  expect((await verifyCode(first)).status).toBe(200);
  clock.now += 1;
  expect((await verifyCode(second)).errorCode).toBe('code_expired');
});

it('applies the resend gap per normalised email', async () => {
  const registration = await startRegistration();
  clock.now += 45_000;
  const refusal = {
    status: 429,
    headers: { 'retry-after': '15' },
    body: { error: { retryAfterSeconds: 15 } },
  };
  expect(await resendCode(registration)).toMatchObject(refusal);
  expect(await registerEmail(` ${registration.email.toUpperCase()} `)).toMatchObject(refusal);

  clock.now += 15_000;
  await Promise.all(Array.from({ length: 8 }, () => resendCode(registration)));
  expect(server.listMails(registration.email)).toHaveLength(2);
});

it('sends at most 10 mails to an address in 24 hours', async () => {
  const registration = await startRegistration();
  for (let index = 0; index < 12; index += 1) {
    clock.now += 60_000;
    await resendCode(registration);
  }
  expect((await registerEmail(registration.email)).errorCode).toBe('rate_limited');
  expect(server.listMails(registration.email)).toHaveLength(10);
  clock.now += 86_400_000;
  expect((await registerEmail(registration.email)).status).toBe(200);
});

it('allows an immediate retry after a mail failure', async () => {
  const email = createEmail();
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error(`rejected ${email}`));
  expect(await registerEmail(email)).toMatchObject({ status: 503, errorCode: 'mail_unavailable' });
  expect((await registerEmail(email)).status).toBe(200);
  expect(server.logLines.join()).not.toContain(email);
});

it('answers for a registered email as for a new one, and mails no code', async () => {
  const { email } = await server.createPendingUser();
  clock.now += 60_000;
  const registration = await startRegistration(email);
  expect(registration.code).toBeUndefined();
  expect(server.listMails(email)[1].subject).toBe('You already have a Cairnwell account');
  const expected = await submitWrongCode(await startRegistration());
  expect((await submitWrongCode(registration)).body).toEqual(expected.body);
});

it('binds the password to the attempt that was verified', async () => {
  const first = await startRegistration(createEmail(), TEST_PASSWORD);
  const { email } = first;
  clock.now += 60_000;
  const second = await startRegistration(email, OTHER_TEST_PASSWORD);
  await verifyCode(first);
  expect((await verifyCode(second)).errorCode).toBe('account_exists');
  const submitPassword = (password) => sendRequest('POST', '/auth/login', { email, password });
  expect((await submitPassword(OTHER_TEST_PASSWORD)).status).toBe(401);
  expect((await submitPassword(TEST_PASSWORD)).status).toBe(200);
});
