import { randomUUID } from 'node:crypto';
import { createFakeDatabases, createMemoryDatabaseFactory } from '../../../../dev/fakes/databases';
import { LocalStore } from '../store/localStore';

export const NOW = Date.parse('2027-06-10T12:00:00Z');

export function createWaterFields(ml: number, at = NOW, utcOffsetMinutes = 60) {
  return { ml, at, utcOffsetMinutes, source: 'app' as const, name: null, createdAt: null };
}

export function createWeightFields(value: number, overrides = {}) {
  return {
    kind: 'weight' as const,
    value,
    correctedValue: null,
    unit: 'kg',
    measuredAt: NOW,
    utcOffsetMinutes: 60,
    originalMeasuredAt: null,
    hasTime: true,
    isEstimate: false,
    importBatchId: null,
    source: 'app',
    sourceLabel: null,
    externalId: null,
    ...overrides,
  };
}

/** A device whose storage outlives its store, so that `openStore` simulates a relaunch. */
export async function createDevice() {
  const databases = createFakeDatabases(createMemoryDatabaseFactory());
  const database = databases.openDatabase('user');
  const clock = { now: NOW };
  const reportedErrors: unknown[] = [];
  const openStore = () =>
    LocalStore.open({
      database,
      createId: randomUUID,
      getNow: () => clock.now,
      reportError: (error) => reportedErrors.push(error),
    });
  return { databases, database, clock, reportedErrors, openStore, store: await openStore() };
}

/** Returns a `fetch` that calls the Fastify `app` in process. */
export function createInjectingFetch(app) {
  return async (url: string, { method, headers, body }: RequestInit) => {
    const { pathname, search } = new URL(url);
    const response = await app.inject({ url: pathname + search, method, headers, payload: body });
    return new Response(response.body, { status: response.statusCode });
  };
}
