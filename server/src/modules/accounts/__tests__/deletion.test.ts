import { DAY_MS } from '@cairnwell/core/time';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createJobHandlers } from '../../../jobs/jobHandlers';

const server = await createTestServer({ settings: { OPERATOR_NAME: 'Smith & <Sons>' } });

const hasUserRow = async ({ id }) =>
  (await server.queryRows('select from users where id = $1', id)).length === 1;
const declineConsent = async (user) =>
  (await user.sendRequest('POST', '/account/decline-consent')).body;
const submitForm = (url, fields) =>
  server.app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });

it('deletes only a pending account when consent is declined', async () => {
  const pendingUser = await server.createPendingUser();
  const activeUser = await server.createActiveUser();
  expect(await declineConsent(pendingUser)).toEqual({ account: null });
  expect(await declineConsent(activeUser)).toMatchObject({ account: { stage: 'active' } });
  expect(await hasUserRow(pendingUser)).toBe(false);
  expect((await activeUser.sendRequest('GET', '/changes')).status).toBe(200);
});

it('lets the email register again before the removal job has run', async () => {
  const user = await server.createActiveUser();
  await user.sendRequest('DELETE', '/account');
  const { body } = await server.sendRequest(
    'POST',
    '/auth/verify-code',
    await server.startRegistration(user.email),
  );
  await createJobHandlers(server).removeDeletedAccounts({});
  expect(await Promise.all([user, body.account].map(hasUserRow))).toEqual([false, true]);
});

it('purges an account that is still pending after seven days', async () => {
  const users = [await server.createPendingUser(), await server.createActiveUser()];
  server.clock.now += DAY_MS;
  users.push(await server.createPendingUser());
  server.clock.now += 6 * DAY_MS;
  await createJobHandlers(server).purgeExpiredData({});
  expect(await Promise.all(users.map(hasUserRow))).toEqual([false, true, true]);
});

it('deletes from the public page only with the code and the keyword', async () => {
  const user = await server.createActiveUser();
  const { body } = await submitForm('/delete-account', { email: user.email.toUpperCase() });
  const fields = {
    challengeId: body.match(/[\da-f-]{36}/)[0],
    code: server.readLatestCode(user.email),
    confirmation: 'DELETE',
  };
  const submitConfirmation = async (overrides) =>
    (await submitForm('/delete-account/confirm', { ...fields, ...overrides })).body;
  expect(await submitConfirmation({ confirmation: 'yes' })).toContain('Type DELETE in capital');
  expect(
    await submitConfirmation({ code: fields.code === '000000' ? '000001' : '000000' }),
  ).toContain('4 attempts left');
  expect((await user.sendRequest('GET', '/changes')).status).toBe(200);

  expect(await submitConfirmation({})).toContain('Your account has been deleted');
  expect((await user.sendRequest('GET', '/changes')).errorCode).toBe('account_deleted');
});

it('keeps typed and configured text as text on public pages', async () => {
  const response = await submitForm('/delete-account', { email: '"><b>bold' });
  expect(response.statusCode).toBe(400);
  expect(response.body).toContain('value="&#34;&#62;&#60;b&#62;bold"');
  expect((await server.app.inject('/legal/privacy')).body).toContain('Smith &#38; &#60;Sons&#62;');
});

it('publishes what outlasts clearing, signing out and deletion', async () => {
  const { body } = await server.app.inject('/legal/privacy');
  for (const expectedText of ['A report stays', 'keeps its copy', 'hash of a deleted account'])
    expect(body).toContain(expectedText);
});

it('schedules a retry of a failed removal, and records none of its error text', async () => {
  await (await server.createActiveUser()).sendRequest('DELETE', '/account');
  const removeDeletedAccounts = () => Promise.reject(new Error('92.4 kg, Mounjaro, felt dizzy'));
  await server.jobQueue.startWorkers(
    { ...createJobHandlers(server), removeDeletedAccounts },
    server.app.log,
  );
  const listRetries = () => server.queryRows(`select output from pgboss.job where state = 'retry'`);
  await expect.poll(listRetries).not.toEqual([]);

  const output = JSON.stringify(await listRetries()) + server.logLines.join();
  expect(output).toContain('job failed');
  expect(output).not.toMatch(/92\.4 kg|Mounjaro|dizzy/);
});
