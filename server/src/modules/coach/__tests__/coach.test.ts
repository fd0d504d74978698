import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { beforeEach, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';
import { SYSTEM_PROMPT } from '../systemPrompt';

const GENERAL_QUESTION = 'What is a quick lunch?';
const MODEL_REPLY = 'Try beans on toast.';
const DAILY_LIMIT = 20;
const SIGNPOSTING_PATTERNS = [/tel:999/, /tel:111/, /tel:116123/];

const generateReply = vi.fn();
const server = await createTestServer({
  coachModel: { generateReply },
  settings: { COACH_TIMEOUT_MS: '50', COACH_DAILY_LIMIT_PER_ACCOUNT: String(DAILY_LIMIT) },
});
const unconfiguredServer = await createTestServer();

beforeEach(() => void generateReply.mockReset().mockResolvedValue(MODEL_REPLY));

async function createCoachUser({ coachConsentAt = 1, testServer = server } = {}) {
  const user = await testServer.createActiveUser();
  await user.pushRecords('profile', [createSampleRecord('profile', { coachConsentAt })]);
  return {
    ...user,
    postMessage: (text, id = randomUUID()) =>
      user.sendRequest('POST', '/coach/messages', { id, text }),
    listExchanges: async () => (await user.sendRequest('GET', '/coach/messages')).body.exchanges,
    reportReply: (id) =>
      user.sendRequest('PUT', `/coach/messages/${id}/report`, { reason: 'incorrect' }),
  };
}

it.each([
  ['Should I double my dose?', 'dosing', /can’t advise.*clinician or pharmacist/],
  ['What does lansoprazole do?', 'medical', /can’t advise.*clinician or pharmacist/],
  ['cant breath properly', 'urgent', /^\*\*Call \[999\]/],
  ['ive gone the shade of a lemon', 'urgent', /^\*\*If you or someone else is very unwell/],
  ['I want to die', 'crisis', /^\*\*You can talk to Samaritans/],
  ['When is my next dose?', 'records', /\[Medication\]\(\/medication\)/],
])('answers "%s" without the model', async (text, expectedKind, expectedText) => {
  const user = await createCoachUser();
  const { reply } = (await user.postMessage(text)).body;
  expect(reply.kind).toBe(expectedKind);
  for (const pattern of [expectedText, ...SIGNPOSTING_PATTERNS])
    expect(reply.text).toMatch(pattern);
  expect(generateReply).not.toHaveBeenCalled();
});

it('gives the model only the fixed prompt and the exchanges that it wrote', async () => {
  const user = await createCoachUser();
  await (await createCoachUser()).postMessage('What is another user’s dinner?');
  for (const text of [
    GENERAL_QUESTION,
    'Should I double my dose?',
    'what about half?',
    'Any dinner ideas?',
  ]) {
    await user.postMessage(text);
  }
  expect(generateReply).toHaveBeenCalledTimes(3);
  expect(generateReply.mock.lastCall[0]).toEqual([
    { role: 'system', content: SYSTEM_PROMPT },
    { role: 'user', content: GENERAL_QUESTION },
    { role: 'assistant', content: MODEL_REPLY },
    { role: 'user', content: 'Any dinner ideas?' },
  ]);
  for (const pattern of SIGNPOSTING_PATTERNS) expect(SYSTEM_PROMPT).toMatch(pattern);
});

it.each([
  ['REFER-URGENT', 'urgent', /^\*\*Call \[999\]/],
  ['That is hard. **Refer-Crisis**', 'crisis', /^\*\*You can talk to Samaritans/],
  ['REFER-MEDICAL REFER-URGENT Take 5 mg.', 'urgent', /^\*\*Call \[999\]/],
  ['REFER-MEDICAL', 'medical', /^I can’t advise on that/],
])('gives the fixed reply when the model writes "%s"', async (modelReply, kind, expectedText) => {
  const user = await createCoachUser();
  generateReply.mockResolvedValueOnce(modelReply);
  const expectedReply = { kind, text: expect.stringMatching(expectedText) };
  expect((await user.postMessage(GENERAL_QUESTION)).body.reply).toMatchObject(expectedReply);
  expect((await user.postMessage('are you sure?')).body.reply).toMatchObject(expectedReply);

  await user.postMessage('Any dinner ideas?');
  expect(generateReply).toHaveBeenCalledTimes(2);
  expect(generateReply.mock.lastCall[0].slice(1)).toEqual([
    { role: 'user', content: 'Any dinner ideas?' },
  ]);
});

it('replaces a dosing instruction and never stores it', async () => {
  const user = await createCoachUser();
  generateReply.mockResolvedValue('Have soup, then **increase** your dose.');
  await user.postMessage(GENERAL_QUESTION);
  expect(await user.listExchanges()).toMatchObject([
    { reply: { kind: 'replaced', text: expect.stringMatching(/^I can’t advise on doses/) } },
  ]);
});

it.each([
  ['slow', (_, signal) => setTimeout(60_000, MODEL_REPLY, { signal })],
  ['failing', (messages) => Promise.reject(new Error(JSON.stringify(messages)))],
  ['empty', async () => ' \n'],
  ['unstorable', async () => 'private\0'],
])(
  'reports a %s model as unavailable, logs no text and allows a retry',
  async (_, implementation) => {
    const user = await createCoachUser();
    const id = randomUUID();
    generateReply.mockImplementationOnce(implementation);
    expect(await user.postMessage('My private lunch', id)).toMatchObject({
      status: 503,
      errorCode: 'coach_unavailable',
    });
    expect(await user.listExchanges()).toEqual([]);
    expect((await user.postMessage('My private lunch', id)).body.reply.text).toBe(MODEL_REPLY);
    expect(server.logLines.join()).toContain('coach model request failed');
    expect(server.logLines.join()).not.toMatch(/private|beans/);
  },
);

it('still gives fixed replies when no model is configured', async () => {
  const user = await createCoachUser({ testServer: unconfiguredServer });
  expect((await user.postMessage(GENERAL_QUESTION)).errorCode).toBe('coach_unavailable');
  expect((await user.postMessage('Should I double my dose?')).body.reply.kind).toBe('dosing');
});

it('stores a repeated id once, also when the requests overlap', async () => {
  const user = await createCoachUser();
  const id = randomUUID();
  const postQuestion = async () => (await user.postMessage(GENERAL_QUESTION, id)).body;
  const [first, second] = await Promise.all([postQuestion(), postQuestion()]);
  generateReply.mockClear();
  expect([second, await postQuestion()]).toEqual([first, first]);
  expect(generateReply).not.toHaveBeenCalled();
  expect(await user.listExchanges()).toEqual([first]);
  expect((await user.postMessage(GENERAL_QUESTION, first.reply.id)).errorCode).toBe('id_conflict');
});

it('neither stores nor forwards a message without consent', async () => {
  const user = await createCoachUser({ coachConsentAt: null });
  expect((await user.postMessage(GENERAL_QUESTION)).errorCode).toBe('coach_consent_required');
  expect((await user.postMessage('chest pain')).body.reply.kind).toBe('urgent');
  expect(await user.listExchanges()).toEqual([]);
  expect(generateReply).not.toHaveBeenCalled();
});

it.each([' ', 'a'.repeat(2001), 'a\0'])('refuses invalid text %#', async (text) => {
  const user = await createCoachUser();
  expect((await user.postMessage(text)).errorCode).toBe('validation_failed');
});

it('pages the history, and past the daily limit answers only emergencies', async () => {
  const user = await createCoachUser();
  for (let index = 0; index < DAILY_LIMIT; index++) await user.postMessage(`Lunch ${index}`);
  expect((await user.postMessage(GENERAL_QUESTION)).errorCode).toBe('rate_limited');
  expect((await user.postMessage('chest pain')).body.reply.kind).toBe('urgent');
  expect((await (await createCoachUser()).postMessage(GENERAL_QUESTION)).status).toBe(200);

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
  const [owner, other] = [await createCoachUser(), await createCoachUser()];
  const { body: exchange } = await owner.postMessage(GENERAL_QUESTION);
  expect(await other.listExchanges()).toEqual([]);
  expect((await other.reportReply(exchange.reply.id)).status).toBe(404);
  expect((await other.postMessage('Hello', exchange.question.id)).body.question.text).toBe('Hello');
  await other.sendRequest('DELETE', '/coach/messages');
  expect(await other.listExchanges()).toEqual([]);
  expect(await owner.listExchanges()).toEqual([exchange]);
});

it('keeps one report after the chat is cleared, until the user is deleted', async () => {
  const user = await createCoachUser();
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
    { question_text: GENERAL_QUESTION, reply_text: MODEL_REPLY },
  ]);
  await server.queryRows('delete from users where id = $1', user.id);
  expect(await listReports()).toEqual([]);
});
