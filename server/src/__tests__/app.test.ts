import { errorResponseSchema } from '@cairnwell/core/api';
import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { migrateDatabase } from '../db/migrate';
import { createTestServer } from './harness';
import { createSampleRecord } from './sampleRecords';

const PRIVATE_NOTE = 'private-note\n    at private-note (92.4 kg)';

const server = await createTestServer({ settings: { CORS_ORIGINS: 'https://app.example.test/' } });
server.app.get('/failure', () => server.database.execute(sql`select ${PRIVATE_NOTE}::integer`));
const user = await server.createActiveUser();

it.each([
  ['malformed JSON', '{"writes":', 400],
  ['an empty body', '', 400],
  ['a null body', 'null', 400],
  ['a prototype key', '{"__proto__":{}}', 400],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 413],
  ['too many values', JSON.stringify({ writes: Array(300_000).fill(0) }), 413],
  ['too many bytes', JSON.stringify('x'.repeat(4 * 1024 * 1024)), 413],
])('refuses %s', async (_, payload, expectedStatus) => {
  const headers = { 'content-type': 'application/json' };
  const { status, body } = await user.sendRequest('POST', '/workouts/batch', payload, { headers });
  expect(status).toBe(expectedStatus);
  expect(errorResponseSchema.parse(body)).toEqual(body);
});

it.each([
  ['/unknown', 'not_found'],
  ['/workouts/%zz', 'bad_request'],
  ['/workouts/1', 'validation_failed'],
])('answers DELETE %s with %s', async (url, expectedCode) => {
  expect((await user.sendRequest('DELETE', url)).errorCode).toBe(expectedCode);
});

it('allows only configured origins and forbids caching', async () => {
  const readHeaders = async (origin) =>
    (await user.sendRequest('GET', '/changes', undefined, { headers: { origin } })).headers;
  expect(await readHeaders('https://app.example.test')).toMatchObject({
    'access-control-allow-origin': 'https://app.example.test',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect(await readHeaders('https://other.example.test')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

it('describes its routes in OpenAPI with resolvable references', async () => {
  const { body } = await server.sendRequest('GET', '/openapi.json');
  expect(Object.keys(body.paths['/water-entries/{id}'])).toEqual(['put', 'delete']);
  expect(body.paths['/changes'].get.security).toEqual([{ bearerToken: [] }]);
  const references = [...JSON.stringify(body).matchAll(/#\/components\/schemas\/(\w+)/g)];
  expect(references.length).toBeGreaterThan(0);
  expect(references.filter(([, name]) => !body.components.schemas[name])).toEqual([]);
});

it('logs a failure without values, tokens or query strings', async () => {
  await user.pushRecords('wellbeingCheckin', [
    createSampleRecord('wellbeingCheckin', { note: PRIVATE_NOTE }),
  ]);
  await user.sendRequest('GET', '/private-note');
  const response = await user.sendRequest('GET', `/failure?email=${user.email}`);
  expect(response).toMatchObject({ status: 500, errorCode: 'internal_error' });

  const output = server.logLines.join() + JSON.stringify(response.body);
  expect(output).toContain('"code":"22P02"');
  for (const value of ['private-note', user.email, user.token]) expect(output).not.toContain(value);
});

it('logs one line per request, with its route pattern and status', async () => {
  const initialLineCount = server.logLines.length;
  await user.sendRequest('DELETE', '/workouts/1');
  expect(server.logLines.slice(initialLineCount).map((line) => JSON.parse(line))).toMatchObject([
    { req: { method: 'DELETE', url: '/workouts/:id' }, res: { statusCode: 400 } },
  ]);
});

it('reports an unreachable database in the health check', async () => {
  vi.spyOn(server.database.$client, 'query').mockRejectedValueOnce(new Error('connection refused'));
  expect((await server.sendRequest('GET', '/health')).status).toBe(503);
  expect((await server.sendRequest('GET', '/health')).body).toEqual({ status: 'ok' });
});

it('recovers after its database connections are cut', async () => {
  const pool = server.database.$client;
  const clients = [await pool.connect(), await pool.connect()];
  clients[0].release();
  for (const client of clients) client.connection.stream.destroy();
  await expect.poll(() => server.logLines.join()).toContain('database connection lost');
  clients[1].release();
  await expect.poll(async () => (await user.sendRequest('GET', '/changes')).status).toBe(200);
});

it('keeps data and cursors when migrations run again', async () => {
  const expectedPage = await user.pullChanges();
  await Promise.all([migrateDatabase(server.database), migrateDatabase(server.database)]);
  expect(await user.pullChanges()).toEqual(expectedPage);
});
