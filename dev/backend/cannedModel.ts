import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_ADDRESS } from './environment';

const MODEL_NAME = 'canned';
const API_KEY = 'development-only-key';

const CANNED_REPLY = `**This is a canned reply** from the development model, whatever you ask.

- Eggs, Greek yoghurt or beans add protein to breakfast.
- A bottle on your desk makes [Water](/water) easier to keep up.
- The [NHS Eat well pages](https://www.nhs.uk/live-well/eat-well/) have more ideas.`;

const COMPLETION = {
  id: 'chatcmpl-canned',
  object: 'chat.completion',
  created: 0,
  model: MODEL_NAME,
  choices: [
    { index: 0, finish_reason: 'stop', message: { role: 'assistant', content: CANNED_REPLY } },
  ],
};

interface CannedModel {
  /** Server environment variables that select this model. */
  settings: Record<'COACH_BASE_URL' | 'COACH_MODEL' | 'COACH_API_KEY', string>;
  stop(): Promise<void>;
}

/** Serves the OpenAI chat completions route on loopback. Port 0 selects a free port. */
export async function startCannedModel(port: number): Promise<CannedModel> {
  const server = createServer((request, response) => {
    request.resume();
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      response.writeHead(404).end();
    } else if (request.headers.authorization !== `Bearer ${API_KEY}`) {
      response.writeHead(401).end();
    } else {
      response
        .writeHead(200, { 'content-type': 'application/json' })
        .end(JSON.stringify(COMPLETION));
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
    },
    async stop() {
      await once(server.close(), 'close');
    },
  };
}
