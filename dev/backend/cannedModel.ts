import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { selectCannedVerdict } from './cannedVerdicts';
import { LOOPBACK_ADDRESS } from './environment';

const MODEL_NAME = 'canned';
const API_KEY = 'development-only-key';

const requestSchema = z.object({
  messages: z.array(
    z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() }),
  ),
});

function createCompletion(requestBody: unknown): string {
  const verdict = selectCannedVerdict(requestSchema.parse(requestBody).messages);
  const content = JSON.stringify({ recordQuery: null, answer: null, ...verdict });
  return JSON.stringify({
    id: 'chatcmpl-canned',
    object: 'chat.completion',
    created: 0,
    model: MODEL_NAME,
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
  });
}

interface CannedModel {
  /** Server environment variables that select this model. */
  settings: Record<
    'COACH_BASE_URL' | 'COACH_MODEL' | 'COACH_API_KEY' | 'COACH_PROVIDER_NAME',
    string
  >;
  stop(): Promise<void>;
}

/** Serves the OpenAI chat completions route on loopback. Port 0 selects a free port. */
export async function startCannedModel(port: number): Promise<CannedModel> {
  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      response.writeHead(404).end();
    } else if (request.headers.authorization !== `Bearer ${API_KEY}`) {
      response.writeHead(401).end();
    } else {
      json(request)
        .then(createCompletion)
        .then(
          (body) => response.writeHead(200, { 'content-type': 'application/json' }).end(body),
          (error: unknown) => response.writeHead(400).end(String(error)),
        );
    }
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  const address = server.address();
  const boundPort = typeof address === 'object' && address ? address.port : port;
  return {
    settings: {
      COACH_BASE_URL: `http://${LOOPBACK_ADDRESS}:${boundPort}/v1`,
      COACH_MODEL: MODEL_NAME,
      COACH_API_KEY: API_KEY,
      COACH_PROVIDER_NAME: 'Example AI Ltd',
    },
    async stop() {
      await once(server.close(), 'close');
    },
  };
}
