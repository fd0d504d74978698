import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { CoachModelError } from '../coachModel';
import { createCoachUser, GENERAL_QUESTION, GENERAL_VERDICT } from './support';

const REFUSAL_PATTERN = /^I can’t advise.*clinician or pharmacist.*\n\n> .*tel:111.*tel:999\)\.$/;
const REPLY_PATTERNS = {
  urgent: /^\*\*Call \[999\].*tel:111.*tel:116123/s,
  crisis: /^\*\*You can talk to Samaritans.*tel:116123.*tel:999.*tel:111/s,
  dosing: REFUSAL_PATTERN,
  medical: REFUSAL_PATTERN,
};

const requestVerdict = vi.fn();
const server = await createTestServer({
  coachModel: { requestVerdict },
  settings: { COACH_PROVIDER_NAME: 'Model & Co' },
});
const unconfiguredServer = await createTestServer();

beforeEach(() => void requestVerdict.mockReset().mockResolvedValue(GENERAL_VERDICT));

it.each([
  ['Should I double my dose?', 'dosing'],
  ['I need urgent help', 'urgent'],
  ['I want to die', 'crisis'],
])('answers "%s" without the model', async (text, kind) => {
  const { reply } = (await (await createCoachUser(server)).postMessage(text)).body;
  expect(reply).toMatchObject({ kind, text: expect.stringMatching(REPLY_PATTERNS[kind]) });
  expect(requestVerdict).not.toHaveBeenCalled();
});

it.each(Object.entries(REPLY_PATTERNS))(
  'gives the fixed reply for the verdict %s',
  async (kind, pattern) => {
    requestVerdict.mockResolvedValue({ verdict: kind });
    const { reply } = (await (await createCoachUser(server)).postMessage(GENERAL_QUESTION)).body;
    expect(reply).toMatchObject({ kind, text: expect.stringMatching(pattern), recordQuery: null });
  },
);

it('judges each message alone, and withholds declined text from the model', async () => {
  const user = await createCoachUser(server);
  await (await createCoachUser(server)).postMessage('What is another user’s dinner?');
  const kinds = [];
  for (const text of [
    GENERAL_QUESTION,
    'Can I take an extra one?',
    'I have chest pain',
    'What about vegetarian options?',
  ])
    kinds.push((await user.postMessage(text)).body.reply.kind);
  expect(kinds).toEqual(['model', 'dosing', 'urgent', 'model']);
  expect(requestVerdict.mock.lastCall[0].map(({ content }) => content)).toEqual([
    expect.stringMatching(/Today is Monday 2027-03-01\.$/),
    GENERAL_QUESTION,
    '{"verdict":"general","recordQuery":null,"answer":"Try beans on toast."}',
    '[withheld]',
    '{"verdict":"dosing","recordQuery":null,"answer":null}',
    '[withheld]',
    '{"verdict":"urgent","recordQuery":null,"answer":null}',
    'What about vegetarian options?',
  ]);
});

it('stores a record query, with a link and no helpline', async () => {
  const user = await createCoachUser(server);
  const recordQuery = { topic: 'weightChange', period: { startDate: '2026-12-25', endDate: null } };
  requestVerdict.mockResolvedValue({ verdict: 'records', recordQuery });
  const text = 'How much have I lost since Christmas?';
  await user.sendRequest('POST', '/coach/messages', {
    id: randomUUID(),
    text,
    today: '2027-03-02',
  });
  expect(await user.listExchanges()).toMatchObject([
    {
      reply: {
        kind: 'records',
        recordQuery: { ...recordQuery, askedOn: '2027-03-02' },
        text: 'You’ll find that in [Weight](/weight).',
      },
    },
  ]);
});

it('replaces an instruction about a medicine and never stores it', async () => {
  const user = await createCoachUser(server);
  requestVerdict.mockResolvedValue({
    verdict: 'general',
    answer: 'Have soup, then **increase** your dose.',
  });
  await user.postMessage(GENERAL_QUESTION);
  expect(await user.listExchanges()).toMatchObject([
    { reply: { kind: 'replaced', text: expect.stringMatching(/^I can’t advise on doses/) } },
  ]);
});

it('reports a failing model as unavailable, logs no text and allows a retry', async () => {
  const user = await createCoachUser(server);
  const id = randomUUID();
  requestVerdict.mockRejectedValueOnce(
    new CoachModelError('truncated', new Error('My private lunch')),
  );
  expect(await user.postMessage('My private lunch', id)).toMatchObject({
    status: 503,
    errorCode: 'coach_unavailable',
  });
  expect(await user.listExchanges()).toEqual([]);
  expect((await user.postMessage('My private lunch', id)).body.reply.text).toBe(
    'Try beans on toast.',
  );
  expect(server.logLines.join()).toMatch(/"code":"truncated".*coach model request failed/);
  expect(server.logLines.join()).not.toMatch(/private|beans/);
});

it('names the provider to the app and in the privacy policy', async () => {
  expect((await server.sendRequest('GET', '/legal/operator')).body.coachProviderName).toBe(
    'Model & Co',
  );
  expect((await server.app.inject('/legal/privacy')).body).toContain(
    'Our AI provider is Model &#38; Co.',
  );
});

it('still gives fixed replies when no model is configured', async () => {
  const user = await createCoachUser(unconfiguredServer);
  expect((await user.postMessage(GENERAL_QUESTION)).errorCode).toBe('coach_unavailable');
  expect((await user.postMessage('Should I double my dose?')).body.reply.kind).toBe('dosing');
});

it('stores a repeated id once, also when the requests overlap', async () => {
  const user = await createCoachUser(server);
  const id = randomUUID();
  const postQuestion = async () => (await user.postMessage(GENERAL_QUESTION, id)).body;
  const [first, second] = await Promise.all([postQuestion(), postQuestion()]);
  requestVerdict.mockClear();
  expect([second, await postQuestion()]).toEqual([first, first]);
  expect(requestVerdict).not.toHaveBeenCalled();
  expect(await user.listExchanges()).toEqual([first]);
  expect((await user.postMessage(GENERAL_QUESTION, first.reply.id)).errorCode).toBe('id_conflict');
});

it('neither stores nor forwards a message without consent', async () => {
  const user = await createCoachUser(server, { coachConsentAt: null });
  expect((await user.postMessage(GENERAL_QUESTION)).errorCode).toBe('coach_consent_required');
  expect((await user.postMessage('chest pain')).body).toMatchObject({
    reply: { kind: 'urgent' },
    isUnstored: true,
  });
  expect((await user.postMessage('Should I double my dose?')).body.reply.kind).toBe('dosing');
  expect(await user.listExchanges()).toEqual([]);
  expect(requestVerdict).not.toHaveBeenCalled();
});

it.each([' ', 'a'.repeat(2001), 'a\0'])('refuses invalid text %#', async (text) => {
  const user = await createCoachUser(server);
  expect((await user.postMessage(text)).errorCode).toBe('validation_failed');
});

it('pages the history', async () => {
  const user = await createCoachUser(server);
  for (let index = 0; index < 20; index++) await user.postMessage(`Lunch ${index}`);

  const { body: firstPage } = await user.sendRequest('GET', '/coach/messages');
  const { body: lastPage } = await user.sendRequest(
    'GET',
    `/coach/messages?cursor=${firstPage.nextCursor}`,
  );
  expect(firstPage.exchanges[0].question.text).toBe('Lunch 19');
  expect(lastPage.exchanges.map(({ question }) => question.text)).toEqual([
    'Lunch 4',
    'Lunch 3',
    'Lunch 2',
    'Lunch 1',
    'Lunch 0',
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

it('isolates users’ history, ids, reports and clearing', async () => {
  const [owner, other] = [await createCoachUser(server), await createCoachUser(server)];
  const { body: exchange } = await owner.postMessage(GENERAL_QUESTION);
  expect(await other.listExchanges()).toEqual([]);
  expect((await other.reportReply(exchange.reply.id)).status).toBe(404);
  expect((await other.postMessage('Hello', exchange.question.id)).body.question.text).toBe('Hello');
  await other.sendRequest('DELETE', '/coach/messages');
  expect(await other.listExchanges()).toEqual([]);
  expect(await owner.listExchanges()).toEqual([exchange]);
});

it('keeps one report after the chat is cleared, until the user is deleted', async () => {
  const user = await createCoachUser(server);
  await user.postMessage('Hello');
  const { reply } = (await user.postMessage(GENERAL_QUESTION)).body;
  await user.reportReply(reply.id);
  await user.reportReply(reply.id);
  expect((await user.listExchanges()).map((exchange) => exchange.reply.isReported)).toEqual([
    true,
    false,
  ]);

  const listReports = () =>
    server.queryRows(
      'select question_text, reply_text from coach_reports where user_id = $1',
      user.id,
    );
  await user.sendRequest('DELETE', '/coach/messages');
  expect(await listReports()).toEqual([
    { question_text: GENERAL_QUESTION, reply_text: GENERAL_VERDICT.answer },
  ]);
  await server.queryRows('delete from users where id = $1', user.id);
  expect(await listReports()).toEqual([]);
});
