import { beforeEach, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { CoachModelError } from '../coachModel';
import { createCoachUser, GENERAL_QUESTION, GENERAL_VERDICT } from './support';

const requestVerdict = vi.fn();
const server = await createTestServer({
  coachModel: { requestVerdict },
  settings: { COACH_DAILY_LIMIT_PER_ACCOUNT: '2', COACH_DAILY_BUDGET: '5' },
});

beforeEach(async () => {
  requestVerdict.mockReset().mockResolvedValue(GENERAL_VERDICT);
  await server.queryRows('delete from rate_limits');
});

async function listStatuses(user, requestCount) {
  const statuses = [];
  while (statuses.length < requestCount)
    statuses.push((await user.postMessage(GENERAL_QUESTION)).status);
  return statuses;
}

it('gives the guard’s replies past the daily limit, which they do not use', async () => {
  const user = await createCoachUser(server);
  await user.postMessage('Should I double my dose?');
  expect(await listStatuses(user, 3)).toEqual([200, 200, 429]);
  expect((await user.postMessage('chest pain')).body.reply.kind).toBe('urgent');
  expect((await user.postMessage('Should I double my dose?')).body.reply.kind).toBe('dosing');
  expect(await listStatuses(await createCoachUser(server), 1)).toEqual([200]);
});

it('shares one allowance between the addresses of a mailbox', async () => {
  await listStatuses(await createCoachUser(server, { email: 'name@example.test' }), 2);
  const alias = await createCoachUser(server, { email: 'name+1@example.test' });
  expect(await listStatuses(alias, 1)).toEqual([429]);
});

it('spends neither the allowance nor the budget during an outage', async () => {
  const user = await createCoachUser(server);
  requestVerdict.mockRejectedValue(new CoachModelError('request_failed'));
  expect(await listStatuses(user, 6)).toEqual([503, 503, 503, 503, 503, 503]);
  requestVerdict.mockResolvedValue(GENERAL_VERDICT);
  expect(await listStatuses(user, 3)).toEqual([200, 200, 429]);
});

it('spends only the budget on failures that the provider bills', async () => {
  requestVerdict.mockRejectedValue(new CoachModelError('truncated'));
  expect(await listStatuses(await createCoachUser(server), 6)).toEqual([
    503, 503, 503, 503, 503, 429,
  ]);
});

it('stops at the deployment’s budget, also when requests overlap', async () => {
  const users = await Promise.all(Array.from({ length: 8 }, () => createCoachUser(server)));
  const responses = await Promise.all(users.map((user) => user.postMessage(GENERAL_QUESTION)));
  expect(requestVerdict).toHaveBeenCalledTimes(5);
  expect(responses.find(({ status }) => status === 429).body.error.message).toMatch(
    /^The coach has answered all it can for today/,
  );
  expect((await users[0].postMessage('I want to die')).body.reply.kind).toBe('crisis');
});
