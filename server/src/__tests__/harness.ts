import { randomUUID } from 'node:crypto';
import { entityRegistry, type EntityName } from '@cairnwell/core/entities';
import type { InjectOptions } from 'fastify';
import { afterAll, expect } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/testPasswords';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/backend/databases';
import { getDatabaseName } from '../../../dev/backend/environment';
import { DEV_SERVER_SETTINGS } from '../../../dev/backend/serverSettings';
import { buildApp } from '../app';
import { parseConfig } from '../config';
import { openDatabase, REQUEST_TIMEOUTS } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import type { AppDependencies } from '../dependencies';
import { JobQueue } from '../jobs/jobQueue';
import { createSession } from '../modules/accounts/sessions';
import { createUser } from '../modules/accounts/userQueries';

export const PASSWORD = TEST_PASSWORD;

export const createEmail = () => `${randomUUID()}@example.test`;

export const createTestDatabaseName = () =>
  `${getDatabaseName('cairnwell')}_test_${randomUUID().slice(0, 8)}`;

/**
 * Builds the app on a new database, which is dropped after the file's tests. Call it once, at the
 * top level of a test file; tests stay independent by creating their own users.
 */
export async function createTestServer({
  settings = {},
  ...overrides
}: { settings?: Record<string, string> } & Partial<AppDependencies> = {}) {
  const databaseName = createTestDatabaseName();
  await createDatabaseIfMissing(databaseName);
  const config = parseConfig({
    ...DEV_SERVER_SETTINGS,
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: 'smtp://unused.invalid',
    LOG_LEVEL: 'info',
    ...settings,
  });
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, REQUEST_TIMEOUTS);
  const clock = { now: Date.parse('2027-03-01T09:00:00Z') };
  const logLines: string[] = [];
  const sentMails: { recipient: string; subject: string; text: string }[] = [];
  const dependencies: AppDependencies = {
    config,
    database,
    jobQueue: new JobQueue(config.DATABASE_URL),
    mailer: { sendMail: async (recipient, mail) => void sentMails.push({ recipient, ...mail }) },
    coachModel: null,
    getNow: () => clock.now,
    logStream: { write: (line) => logLines.push(line) },
    ...overrides,
  };
  const app = await buildApp(dependencies);
  afterAll(async () => {
    await app.close();
    await dependencies.jobQueue.close();
    await database.$client.end();
    await dropDatabase(databaseName);
  });
  await migrateDatabase(database);

  function createClient(token?: string) {
    return async (
      method: InjectOptions['method'],
      url: string,
      payload?: InjectOptions['payload'],
      options: InjectOptions = {},
    ) => {
      const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options.headers };
      const response = await app.inject({ ...options, method, url, payload, headers });
      const body = response.json();
      return {
        status: response.statusCode,
        headers: response.headers,
        body,
        errorCode: body.error?.code,
      };
    };
  }
  const sendRequest = createClient();

  const listMails = (email: string) => sentMails.filter((mail) => mail.recipient === email);
  const readLatestCode = (email: string) => listMails(email).at(-1)?.text.match(/\d{6}/)?.[0];

  async function startRegistration(email = createEmail(), password = PASSWORD) {
    const { status, body } = await sendRequest('POST', '/auth/register', { email, password });
    expect(status).toBe(200);
    return { email, challengeId: body.challengeId, code: readLatestCode(email) };
  }

  /** Registers through the API with `PASSWORD`, and stops before the age gate. */
  async function createPendingUser() {
    const { email, ...challenge } = await startRegistration();
    const { body } = await sendRequest('POST', '/auth/verify-code', challenge);
    return { id: body.account.id, email, token: body.token, sendRequest: createClient(body.token) };
  }

  /** Inserts an active account without a password, which costs no hashing. */
  async function createActiveUser({ email = createEmail() } = {}) {
    const user = await createUser(
      database,
      { email, dob: '1980-01-01', consentedAt: clock.now, createdAt: clock.now },
      { provider: 'email', subject: email },
    );
    const { token, account } = await createSession(database, user!, clock.now);
    const sendUserRequest = createClient(token);

    async function pushWrites(entity: EntityName, writes: object[]) {
      const path = `/${entityRegistry[entity].path}/batch`;
      const { status, body } = await sendUserRequest('POST', path, { writes });
      expect(status).toBe(200);
      return body.results;
    }

    return {
      id: account.id,
      email,
      token,
      sendRequest: sendUserRequest,
      pushWrites,
      pushRecords: (entity: EntityName, records: { id: string; updatedAt: number }[]) =>
        pushWrites(
          entity,
          records.map((record) => ({ id: record.id, updatedAt: record.updatedAt, record })),
        ),
      async pullChanges(query: Record<string, string> = {}) {
        const { status, body } = await sendUserRequest('GET', '/changes', undefined, { query });
        expect(status).toBe(200);
        return body;
      },
    };
  }

  const queryRows = async (text: string, ...values: unknown[]) =>
    (await database.$client.query(text, values)).rows;

  return {
    ...dependencies,
    app,
    clock,
    logLines,
    sendRequest,
    createClient,
    listMails,
    readLatestCode,
    startRegistration,
    createPendingUser,
    createActiveUser,
    queryRows,
  };
}
