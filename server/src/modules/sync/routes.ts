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
  VERSIONED_BATCH_TYPE,
} from '@cairnwell/core/sync';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { createTooLargeError, HttpError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { applyWrites } from './applyWrites';
import { listChanges } from './listChanges';
import { applySingleWrite, undoImportBatch } from './singleWrites';
import { createUploadLimiter, type UploadLimiter } from './uploadLimiter';

const MEGABYTE_BYTES = 1_000_000;
/** A write to these can withdraw a consent or undo an import. */
const ERASING_ENTITY_NAMES: readonly EntityName[] = ['profile', 'importBatch'];

function isDeletion({ record }: { record: unknown }): boolean {
  return record === null;
}

function registerEntityRoutes(
  app: FastifyInstance,
  { config, database, getNow }: AppDependencies,
  entity: EntityName,
  consumeUpload: UploadLimiter,
): void {
  const endpoints = getRecordEndpoints(entity);
  const quotaBytes = config.STORAGE_QUOTA_MB * MEGABYTE_BYTES;
  const isErasingEntity = ERASING_ENTITY_NAMES.includes(entity);

  registerEndpoint(app, endpoints.list, async ({ query, session }) => {
    const { changes, cursor, hasMore } = await listChanges(database, session, { ...query, entity });
    return { records: changes.flatMap(({ record }) => record ?? []), cursor, hasMore };
  });

  registerEndpoint(
    app,
    endpoints.put,
    async ({ params, body, session, request }) => {
      await consumeUpload(session.userId, request);
      const write = { id: params.id, updatedAt: body.updatedAt, record: body };
      return applySingleWrite(database, session.userId, entity, write, quotaBytes);
    },
    { bodyLimit: MAX_SYNC_BODY_BYTES, canErase: () => isErasingEntity },
  );

  registerEndpoint(app, endpoints.delete, ({ params, query, session }) => {
    const write = { id: params.id, updatedAt: query.updatedAt ?? getNow(), record: null };
    return applySingleWrite(database, session.userId, entity, write, quotaBytes);
  });

  registerEndpoint(
    app,
    getBatchWriteEndpoint(entity),
    async ({ body: { schemaVersion = RECORD_SCHEMA_VERSION, writes }, session, request }) => {
      // Storing a newer app's write would drop its new fields, and its retry would then be a no-op.
      if (schemaVersion > RECORD_SCHEMA_VERSION) {
        throw new HttpError(503, 'server_outdated', 'We’re updating our service. Try again soon.');
      }
      if (entityRegistry[entity].isLarge && writes.length > MAX_LARGE_BATCH_WRITE_COUNT) {
        throw createTooLargeError();
      }
      if (!writes.every(isDeletion)) await consumeUpload(session.userId, request);
      const results = await applyWrites(database, session.userId, entity, writes, quotaBytes);
      return { schemaVersion: RECORD_SCHEMA_VERSION, results };
    },
    {
      bodyLimit: MAX_SYNC_BODY_BYTES,
      canErase: ({ writes }) => isErasingEntity || writes.some(isDeletion),
    },
  );
}

export function registerSyncRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { config, database, getNow } = dependencies;
  app.addContentTypeParser(
    VERSIONED_BATCH_TYPE,
    { parseAs: 'string' },
    app.getDefaultJsonParser('error', 'error'),
  );
  const consumeUpload = createUploadLimiter(config.UPLOAD_LIMIT_MB * MEGABYTE_BYTES);
  for (const entity of ENTITY_NAMES) registerEntityRoutes(app, dependencies, entity, consumeUpload);

  registerEndpoint(app, undoImportBatchEndpoint, ({ params, session }) =>
    undoImportBatch(database, session.userId, params.id, getNow()),
  );

  registerEndpoint(app, listChangesEndpoint, async ({ query, session }) => ({
    schemaVersion: RECORD_SCHEMA_VERSION,
    ...(await listChanges(database, session, query)),
  }));
}
