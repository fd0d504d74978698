import { randomUUID } from 'node:crypto';
import { credentialsSchema, type Credentials } from '@cairnwell/core/accounts';
import type { Endpoint } from '@cairnwell/core/api';
import {
  ENTITY_NAMES,
  entityRegistry,
  type EntityFields,
  type EntityName,
  type EntityRecord,
} from '@cairnwell/core/entities';
import {
  getBatchWriteEndpoint,
  getRecordEndpoints,
  MAX_BATCH_WRITE_COUNT,
} from '@cairnwell/core/sync';
import type { Timestamp } from '@cairnwell/core/time';
import { chunk } from 'es-toolkit/array/chunk';
import { TEST_PASSWORD } from '../../dev/testPasswords';
import { API_URL, PREVIEW_URL, SEED_PATH } from './environment';

/** A Monday. */
const DEFAULT_NOW = '2027-03-08T11:00';

export interface AccountOptions {
  /** The end of the seeded history and the start of the browser's clock. Text is London time. */
  now?: string | Timestamp;
  /** Days of demo history. The default, 0, seeds only the demo profile. */
  dayCount?: number;
  /** As in the demo account, also enables and seeds the trackers that are off by default. */
  hasAllTrackers?: boolean;
  profile?: Partial<EntityFields<'profile'>>;
  records?: SeedRecords;
  email?: string;
  password?: string;
}

type SeedRecords = {
  [Name in EntityName]?: readonly (EntityFields<Name> & { id?: string; updatedAt?: Timestamp })[];
};

type RequestSender = (method: Endpoint['method'], path: string, body?: unknown) => Promise<unknown>;

export interface TestAccount {
  email: string;
  password: string;
  now: Timestamp;
  credentials: Credentials;
  /** Calls the API with this account's token. Rejects unless the status is 2xx. */
  sendRequest: RequestSender;
  /** Returns the server's records, least recently written first. */
  listRecords<Name extends EntityName>(entity: Name): Promise<EntityRecord<Name>[]>;
  /** Writes to the server, as another device would. */
  putRecords(records: SeedRecords): Promise<void>;
}

function createRequestSender(token: string): RequestSender {
  return async (method, path, body) => {
    const headers = new Headers({ authorization: `Bearer ${token}` });
    if (body !== undefined) headers.set('content-type', 'application/json');
    const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    const payload: unknown = await response.json();
    return payload;
  };
}

async function listRecords<Name extends EntityName>(
  sendRequest: RequestSender,
  entity: Name,
  cursor?: string,
): Promise<EntityRecord<Name>[]> {
  const { method, path, response } = getRecordEndpoints(entity).list;
  const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
  const page = response.parse(await sendRequest(method, path + query));
  const records = page.records.map((record) => entityRegistry[entity].getSchema().parse(record));
  return page.hasMore
    ? [...records, ...(await listRecords(sendRequest, entity, page.cursor))]
    : records;
}

async function putRecords(
  sendRequest: RequestSender,
  records: SeedRecords,
  now: Timestamp,
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const allWrites = (records[entity] ?? []).map((fields) => {
      const record = { id: randomUUID(), updatedAt: now, ...fields };
      return { id: record.id, updatedAt: record.updatedAt, record };
    });
    for (const writes of chunk(allWrites, MAX_BATCH_WRITE_COUNT)) {
      const { method, path, response } = getBatchWriteEndpoint(entity);
      const { results } = response.parse(await sendRequest(method, path, { writes }));
      const error = results.find((result) => result.error)?.error;
      if (error) throw new Error(`server rejected entity=${entity}: ${JSON.stringify(error)}`);
    }
  }
}

/** Returns a new session, after creating and seeding the account if `email` has none. */
export async function requestCredentials(
  { email, password, now }: Pick<TestAccount, 'email' | 'password' | 'now'>,
  dayCount = 0,
  hasAllTrackers = false,
): Promise<Credentials> {
  const body = JSON.stringify({ email, password, now, dayCount, hasAllTrackers });
  const response = await fetch(PREVIEW_URL + SEED_PATH, { method: 'POST', body });
  if (!response.ok) throw new Error(`seeding email=${email} failed: ${await response.text()}`);
  return credentialsSchema.parse(await response.json());
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@cairnwell.test`;
}

/** Creates an account that has passed the age gate and consent. It opens no browser. */
export async function createAccount(options: AccountOptions = {}): Promise<TestAccount> {
  const { email = createEmailAddress(), password = TEST_PASSWORD } = options;
  const now = new Date(options.now ?? DEFAULT_NOW).getTime();
  const credentials = await requestCredentials(
    { email, password, now },
    options.dayCount,
    options.hasAllTrackers,
  );
  const sendRequest = createRequestSender(credentials.token);
  if (options.profile) {
    const profile = (await listRecords(sendRequest, 'profile')).map((seeded) => ({
      ...seeded,
      ...options.profile,
      updatedAt: seeded.updatedAt + 1,
    }));
    await putRecords(sendRequest, { profile }, now);
  }
  await putRecords(sendRequest, options.records ?? {}, now);
  return {
    email,
    password,
    now,
    credentials,
    sendRequest,
    listRecords: (entity) => listRecords(sendRequest, entity),
    putRecords: (records) => putRecords(sendRequest, records, now),
  };
}
