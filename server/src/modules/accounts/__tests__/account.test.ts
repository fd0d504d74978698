import { DAY_MS } from '@cairnwell/core/time';
import { describe, expect, it } from 'vitest';
import { createEmail, createTestServer, PASSWORD } from '../../../__tests__/harness';
import { deleteExpiredRows } from '../retention';

const server = await createTestServer();
const { clock, createActiveUser, createPendingUser } = server;

const submitLogin = (email, password = PASSWORD) =>
  server.sendRequest('POST', '/auth/login', { email, password });
const submitDob = (user, dob) => user.sendRequest('POST', '/account/age-gate', { dob });
const requestChanges = (user) => user.sendRequest('GET', '/changes');

describe('age gate and consent', () => {
  it('admits an account only after both, in order', async () => {
    const user = await createPendingUser();
    expect((await user.sendRequest('POST', '/account/consent')).status).toBe(403);
    expect((await submitDob(user, '1976-05-14')).body.stage).toBe('consent');
    expect((await requestChanges(user)).errorCode).toBe('account_pending');
    expect((await submitLogin(user.email)).body.account.stage).toBe('consent');
    expect((await user.sendRequest('POST', '/account/consent')).body.stage).toBe('active');
    expect((await requestChanges(user)).body.changes).toEqual([]);
  });

  it('deletes an account that is 17 on the UK date', async () => {
    clock.now = Date.parse('2027-06-09T23:30:00Z');
    expect((await submitDob(await createPendingUser(), '2009-06-10')).status).toBe(200);
    const user = await createPendingUser();
    expect(await submitDob(user, '2009-06-11')).toMatchObject({
      status: 403,
      errorCode: 'under_age',
    });
    expect(await server.queryRows('select from users where id = $1', user.id)).toEqual([]);
    expect((await submitLogin(user.email)).errorCode).toBe('invalid_credentials');
  });

  it('starts an 18th birthday at midnight in the device’s zone', async () => {
    clock.now = Date.parse('2027-06-10T15:00:00Z');
    const submitOffset = async (utcOffsetMinutes) => {
      const { sendRequest } = await createPendingUser();
      return (
        await sendRequest('POST', '/account/age-gate', { dob: '2009-06-11', utcOffsetMinutes })
      ).status;
    };
    expect(await submitOffset(600)).toBe(200);
    expect(await submitOffset(60)).toBe(403);
    expect(await submitOffset(1440)).toBe(400);
  });

  it('keeps the account when the date is in the future', async () => {
    const user = await createPendingUser();
    expect((await submitDob(user, '2076-05-14')).body.error.fields).toEqual({
      dob: 'Enter a date in the past.',
    });
    expect((await submitDob(user, '1976-05-14')).status).toBe(200);
  });

  it('never deletes an active account', async () => {
    const user = await createActiveUser();
    expect((await submitDob(user, '2020-01-01')).body.stage).toBe('active');
    expect((await requestChanges(user)).status).toBe(200);
  });
});

describe('sessions', () => {
  it('answers a wrong password, an unknown email and an unverified email identically', async () => {
    const { status, body } = await submitLogin((await createPendingUser()).email, 'wrong');
    expect(status).toBe(401);
    expect(await submitLogin(createEmail())).toMatchObject({ status, body });
    expect(await submitLogin((await server.startRegistration()).email)).toMatchObject({
      status,
      body,
    });
  });

  it('accepts a password in either Unicode form', async () => {
    const { email, ...challenge } = await server.startRegistration(
      createEmail(),
      'caf\u00e9 au lait',
    );
    await server.sendRequest('POST', '/auth/verify-code', challenge);
    expect((await submitLogin(email, 'cafe\u0301 au lait')).status).toBe(200);
  });

  it('revokes only the token that signs out', async () => {
    const user = await createPendingUser();
    const sendRequest = server.createClient((await submitLogin(user.email)).body.token);
    await user.sendRequest('POST', '/auth/logout');
    expect(await requestChanges(user)).toMatchObject({ status: 401, errorCode: 'unauthorized' });
    expect((await submitDob({ sendRequest }, '1976-05-14')).status).toBe(200);
  });

  it('tells other devices that the account was deleted', async () => {
    const user = await createPendingUser();
    const sendRequest = server.createClient((await submitLogin(user.email)).body.token);
    await user.sendRequest('DELETE', '/account');
    expect(await requestChanges({ sendRequest })).toMatchObject({
      status: 401,
      errorCode: 'account_deleted',
    });
  });

  it('expires a token 180 days after its last use', async () => {
    const user = await createActiveUser();
    const statuses = [];
    for (const idleDayCount of [179, 179, 180]) {
      clock.now += idleDayCount * DAY_MS;
      statuses.push((await requestChanges(user)).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  it('tells a device whose token has expired that the account was deleted', async () => {
    const user = await createPendingUser();
    clock.now += 400 * DAY_MS;
    await deleteExpiredRows(server.database, clock.now);
    expect((await requestChanges(user)).errorCode).toBe('unauthorized');
    await server.createClient((await submitLogin(user.email)).body.token)('DELETE', '/account');
    expect((await requestChanges(user)).errorCode).toBe('account_deleted');
  });

  it('deletes expired rows and keeps current ones', async () => {
    await server.startRegistration();
    await createActiveUser();
    clock.now += 3831 * DAY_MS;
    const { email } = await server.startRegistration();
    const user = await createActiveUser();
    await deleteExpiredRows(server.database, clock.now);
    expect(await server.queryRows('select email from challenges')).toEqual([{ email }]);
    expect(await server.queryRows('select user_id from sessions')).toEqual([{ user_id: user.id }]);
    expect(await server.queryRows('select from code_deliveries')).toHaveLength(1);
  });
});
