import {
  ENTITY_NAMES,
  entityRegistry,
  RECORD_SCHEMA_VERSION,
  type EntityName,
} from '@cairnwell/core/entities';
import {
  getBatchWriteEndpoint,
  getRecordEndpoints,
  listChangesEndpoint,
  MAX_LARGE_BATCH_WRITE_COUNT,
  MAX_SYNC_BODY_BYTES,
  undoImportBatchEndpoint,
} from '@cairnwell/core/sync';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { createTooLargeError, HttpError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { applyWrites } from './applyWrites';
import { listChanges } from './listChanges';
import { applySingleWrite, undoImportBatch } from './singleWrites';

const UPLOAD_OPTIONS = { bodyLimit: MAX_SYNC_BODY_BYTES };

function registerEntityRoutes(
  app: FastifyInstance,
  { database, getNow }: AppDependencies,
  entity: EntityName,
): void {
  const endpoints = getRecordEndpoints(entity);

  registerEndpoint(app, endpoints.list, async ({ query, session }) => {
    const { changes, cursor, hasMore } = await listChanges(database, session, { ...query, entity });
    return { records: changes.flatMap(({ record }) => record ?? []), cursor, hasMore };
  });

  registerEndpoint(
    app,
    endpoints.put,
    ({ params, body, session }) => {
      const write = { id: params.id, updatedAt: body.updatedAt, record: body };
      return applySingleWrite(database, session.userId, entity, write);
    },
    UPLOAD_OPTIONS,
  );

  registerEndpoint(app, endpoints.delete, ({ params, query, session }) => {
    const write = { id: params.id, updatedAt: query.updatedAt ?? getNow(), record: null };
    return applySingleWrite(database, session.userId, entity, write);
  });

  registerEndpoint(
    app,
    getBatchWriteEndpoint(entity),
    async ({ body: { schemaVersion = RECORD_SCHEMA_VERSION, writes }, session }) => {
      // Storing a newer app's write would drop its new fields, and its retry would then be a no-op.
      if (schemaVersion > RECORD_SCHEMA_VERSION) {
        throw new HttpError(503, 'server_outdated', 'We’re updating our service. Try again soon.');
      }
      if (entityRegistry[entity].isLarge && writes.length > MAX_LARGE_BATCH_WRITE_COUNT) {
        throw createTooLargeError();
      }
      const results = await applyWrites(database, session.userId, entity, writes);
      return { schemaVersion: RECORD_SCHEMA_VERSION, results };
    },
    UPLOAD_OPTIONS,
  );
}

export function registerSyncRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { database, getNow } = dependencies;
  for (const entity of ENTITY_NAMES) registerEntityRoutes(app, dependencies, entity);

  registerEndpoint(app, undoImportBatchEndpoint, ({ params, session }) =>
    undoImportBatch(database, session.userId, params.id, getNow()),
  );

  registerEndpoint(app, listChangesEndpoint, async ({ query, session }) => ({
    schemaVersion: RECORD_SCHEMA_VERSION,
    ...(await listChanges(database, session, query)),
  }));
}
