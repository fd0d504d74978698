import { subscribe } from 'node:diagnostics_channel';
import { afterAll, expect, it } from 'vitest';
import { startIdentityServer } from '../../../../dev/backend/identity/identityServer';
import { IDEA_INPUT, RECIPE_INPUT } from '../../modules/moderation/__tests__/support';
import { createTestServer } from '../harness';
import { createSampleRequest, listFields, SAMPLE_ID } from './sampleRequests';

const PLACEHOLDER = 'PLACEHOLDER';
const FORM_TYPE = 'application/x-www-form-urlencoded';
/** Keeps the limits on emailed codes from hiding a route's own answer. */
const REQUEST_INTERVAL_MS = 3 * 60 * 60 * 1000;

const createNestedJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const OVERSIZED_BODY = Buffer.alloc(4 * 1024 * 1024 + 1, '1');
const INVALID_BODIES = [
  'null',
  '[]',
  '{"__proto__":{}}',
  createNestedJson(30_000),
  Buffer.from([0x22, 0xff, 0xfe, 0x00, 0x22]),
];
const INVALID_JSON_VALUES = [
  '"boiled\\u0000egg"',
  '"boiled-egg\\ud800"',
  `"${'x'.repeat(20_000)}"`,
  '1e308',
  '-1e999',
  createNestedJson(17),
];
const INVALID_URL_VALUES = ['a%00b', '%ED%A0%80', '%zz', '1e308', '9'.repeat(30), 'x'.repeat(5000)];
/** A schema may accept these, and PostgreSQL must then accept them too. */
const BOUNDARY_JSON_VALUES = {
  number: ['-1', '0', '5e-324', '1.5', '2147483648', '253370764800000', '9007199254740991'],
  string: ['""', '"0000-01-01"', '"9999-12-31"', `"'\\\\:*&|!(%_\\uffff"`],
};
/** These take any character: they are hashed, or reduced to words, before they reach a query. */
const UNRESTRICTED_TEXT_PATTERN = /\/(password|query|search)$/;

const routes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', (route) => route.method !== 'HEAD' && routes.push(route)),
);
const identityServer = await startIdentityServer(0);
afterAll(identityServer.stop);
const server = await createTestServer({
  settings: { ...identityServer.settings, LOG_LEVEL: 'error' },
});

async function sendRequest(route, token, { params, querystring, body }, rawValue = '') {
  const path = route.url.replace(/:(\w+)/g, (_, name) => params[name]);
  const payload = JSON.stringify(body)?.replace(`"${PLACEHOLDER}"`, () => rawValue);
  server.clock.now += REQUEST_INTERVAL_MS;
  const response = await server.app.inject({
    method: route.method,
    url: `${path}?${new URLSearchParams(querystring)}`.replace(PLACEHOLDER, () => rawValue),
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    payload,
  });
  // A batch succeeds as a whole, and reports an invalid record in that record's result.
  const isRecordRejected = route.url.endsWith('/batch') && response.json().results?.[0].error;
  return isRecordRejected ? 400 : response.statusCode;
}

/** The user owns a post with `SAMPLE_ID`, so that a request reaches the route's queries. */
async function createToken(route) {
  const user = await server.createActiveUser();
  if (/^\/(recipes|roadmap|reports|blocks)/.test(route.url)) {
    await server.queryRows('delete from recipes; delete from roadmap_items');
    await user.sendRequest('PUT', `/recipes/${SAMPLE_ID}`, RECIPE_INPUT);
    await user.sendRequest('PUT', `/roadmap/${SAMPLE_ID}`, IDEA_INPUT);
  }
  return user.token;
}

function expectRefusal(status, description) {
  expect.soft(String(status), description.slice(0, 100)).toMatch(/^4(?!29)/);
}

const hasInput = ({ schema }) => schema?.params || schema?.querystring || schema?.body;

it('reads the route table', () => {
  expect(routes.map(({ url }) => url)).toEqual(
    expect.arrayContaining(['/changes', '/recipes/:id', '/auth/apple', '/auth/apple/callback']),
  );
});

it.each(routes.filter(hasInput))('$method $url refuses invalid fields', async (route) => {
  const token = await createToken(route);
  const fields = listFields(createSampleRequest(route));
  for (const { path, value, replaceValue } of fields.filter(({ path }) => /.\//.test(path))) {
    const sendValue = (rawValue) => sendRequest(route, token, replaceValue(PLACEHOLDER), rawValue);
    const isInBody = path.startsWith('/body/');
    for (const rawValue of isInBody ? INVALID_JSON_VALUES : INVALID_URL_VALUES) {
      const status = await sendValue(rawValue);
      if (status !== 200 || !UNRESTRICTED_TEXT_PATTERN.test(path))
        expectRefusal(status, `${path}=${rawValue}`);
    }
    // A batch stores a record with the same statement as a PUT.
    if (!isInBody || path.includes('/record/')) continue;
    for (const rawValue of BOUNDARY_JSON_VALUES[typeof (value ?? 0)] ?? [])
      expect.soft(await sendValue(rawValue), `${path}=${rawValue}`).toBeLessThan(500);
  }
});

it.each(routes.filter(({ method }) => method === 'POST' || method === 'PUT'))(
  '$method $url refuses invalid bodies',
  async ({ method, url, schema }) => {
    const { token } = await server.createActiveUser();
    async function sendBody(payload, contentType = 'application/json') {
      const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
      const request = { method, url: url.replace(/:\w+/g, SAMPLE_ID), headers, payload };
      return (await server.app.inject(request)).statusCode;
    }
    expect(await sendBody(OVERSIZED_BODY)).toBe(413);
    expect(await sendBody('{"a":')).toBe(400);
    expect(await sendBody('<a/>', 'application/xml')).toBe(415);

    const formText = 'email=a%00&code=%ED%A0%80&challengeId=%zz&state=%0D%0A&error=1&error=2';
    const statuses = [await sendBody(formText, FORM_TYPE)];
    for (const body of INVALID_BODIES) statuses.push(await sendBody(body));
    // A route without a body schema ignores a well-formed body, or relays it.
    for (const [index, status] of statuses.entries()) {
      if (schema?.body) expectRefusal(status, `index=${index}`);
      else expect.soft(status, `index=${index}`).toBeLessThan(500);
    }
  },
);
