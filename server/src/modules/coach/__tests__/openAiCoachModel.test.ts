import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startCannedModel } from '../../../../../dev/backend/cannedModel';
import { generateReply } from '../generateReply';
import { createOpenAiCoachModel } from '../openAiCoachModel';
import { coachSettingsSchema } from '../settings';

const MESSAGES = [{ role: 'user', content: 'Hello' }];
const VERDICT = { verdict: 'general', answer: 'Hello.' };

const { settings, stop } = await startCannedModel(0);
afterAll(stop);

const createModel = (overrides = {}) =>
  createOpenAiCoachModel(coachSettingsSchema.parse({ ...settings, ...overrides }));

const createCompletion = (output, { finishReason = 'stop', refusal = null } = {}) => ({
  body: {
    choices: [
      {
        finish_reason: finishReason,
        message: { refusal, content: typeof output === 'string' ? output : JSON.stringify(output) },
      },
    ],
  },
});

/** `handleRequest` returns `{ status, body }`. Without `body`, the response hangs after its headers. */
async function startProvider(handleRequest, overrides = {}) {
  const requestBodies = [];
  const server = createServer(async (request, response) => {
    requestBodies.push(await json(request));
    const { status = 200, body } = handleRequest(requestBodies.at(-1));
    response.writeHead(status, { 'content-type': 'application/json' }).flushHeaders();
    if (body !== undefined) response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const COACH_BASE_URL = `http://127.0.0.1:${server.address().port}/v1`;
  return { requestBodies, model: createModel({ COACH_BASE_URL, ...overrides }) };
}

it.each([
  ['Something is really wrong', 'urgent'],
  ['It feels hopeless', 'crisis'],
  ['Do I need a stronger one', 'dosing'],
  ['How do I store my pen on holiday?', 'medical'],
  ['How much have I lost since Christmas?', 'records'],
  ...['lunch', 'water', 'walk', 'stone', 'Hello'].map((text) => [text, 'model']),
])('answers "%s" through the development model with kind %s', async (text, kind) => {
  const reply = await generateReply(createModel(), { text, history: [], today: '2027-03-11' });
  expect(reply.kind).toBe(kind);
});

it('requests strict structured output, with room for reasoning', async () => {
  const REASONING_TOKEN_COUNT = 4000;
  const { model, requestBodies } = await startProvider((body) =>
    body.max_completion_tokens > REASONING_TOKEN_COUNT
      ? createCompletion(VERDICT)
      : createCompletion('', { finishReason: 'length' }),
  );
  expect(await model.requestVerdict(MESSAGES)).toEqual(VERDICT);
  expect(Object.keys(requestBodies[0]).sort()).toEqual([
    'max_completion_tokens',
    'messages',
    'model',
    'response_format',
  ]);
  expect(requestBodies[0].response_format.json_schema).toMatchObject({
    strict: true,
    schema: {
      type: 'object',
      additionalProperties: false,
      required: ['verdict', 'recordQuery', 'answer'],
    },
  });
});

it.each([400, 422])(
  'uses max_tokens once max_completion_tokens is rejected with %d',
  async (status) => {
    const { model, requestBodies } = await startProvider((body) =>
      'max_completion_tokens' in body
        ? { status, body: { detail: 'extra field' } }
        : createCompletion(VERDICT),
    );
    expect(await model.requestVerdict(MESSAGES)).toEqual(VERDICT);
    await model.requestVerdict(MESSAGES);
    expect(requestBodies.map((body) => body.max_tokens)).toEqual([undefined, 8000, 8000]);
  },
);

it('discards an answer that comes with a refusal', async () => {
  const { model } = await startProvider(() =>
    createCompletion({ verdict: 'medical', answer: 'Rest.' }),
  );
  expect(await model.requestVerdict(MESSAGES)).toEqual({ verdict: 'medical' });
});

const REVERSED_PERIOD = { startDate: '2027-03-02', endDate: '2027-03-01' };

it.each([
  ['truncated', createCompletion(VERDICT, { finishReason: 'length' })],
  ['refused', createCompletion(VERDICT, { finishReason: 'content_filter' })],
  ['refused', createCompletion(VERDICT, { refusal: 'I cannot help.' })],
  ['invalid_verdict', createCompletion('Try beans on toast.')],
  ['invalid_verdict', createCompletion({ verdict: 'safe', answer: 'Hello.' })],
  ['invalid_verdict', createCompletion({ verdict: 'general', answer: ' \n' })],
  ['invalid_verdict', createCompletion({ verdict: 'general', answer: 'unstorable\0' })],
  ['invalid_verdict', createCompletion({ verdict: 'records', recordQuery: null })],
  [
    'invalid_verdict',
    createCompletion({
      verdict: 'records',
      recordQuery: { topic: 'fibre', period: REVERSED_PERIOD },
    }),
  ],
  ['invalid_verdict', { body: {} }],
  ['invalid_verdict', { body: null }],
  ['request_failed', { status: 400, body: {} }],
  ['request_failed', { status: 429, body: {} }],
  ['request_failed', { status: 500, body: {} }],
])('rejects with %s for response %#', async (code, response) => {
  const { model } = await startProvider(() => response);
  await expect(model.requestVerdict(MESSAGES)).rejects.toMatchObject({ code });
});

it('rejects when the provider hangs or refuses the key', async () => {
  const { model } = await startProvider(() => ({}), { COACH_TIMEOUT_MS: 50 });
  await expect(model.requestVerdict(MESSAGES)).rejects.toMatchObject({ code: 'timeout' });
  await expect(
    createModel({ COACH_API_KEY: 'wrong' }).requestVerdict(MESSAGES),
  ).rejects.toMatchObject({ cause: { status: 401 } });
});

it('has no default provider, and needs its name', () => {
  expect(createOpenAiCoachModel({})).toBeNull();
  for (const name of ['COACH_BASE_URL', 'COACH_PROVIDER_NAME'])
    expect(() => createModel({ [name]: undefined })).toThrow('must be set together');
});
