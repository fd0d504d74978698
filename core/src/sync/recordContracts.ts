import * as z from 'zod';
import type { Endpoint } from '../api';
import {
  entityRegistry,
  idSchema,
  timestampSchema,
  type EntityName,
  type EntityRecord,
} from '../entities';
import { listChangesEndpoint, recordVersionSchema } from './contracts';

const singleWriteContract = {
  access: 'active',
  params: z.object({ id: idSchema }),
  /** The server's version after the write, which is the earlier one if the write lost. */
  response: z.object({ stored: recordVersionSchema }),
} satisfies Partial<Endpoint>;

/** `updatedAt` defaults to the server's clock. */
const deleteQuerySchema = z.object({
  updatedAt: z.coerce.number().pipe(timestampSchema).optional(),
});

interface RecordEndpoints {
  list: Endpoint & {
    access: 'active';
    query: typeof listChangesEndpoint.query;
    response: z.ZodType<{ records: EntityRecord[]; cursor: string; hasMore: boolean }>;
  };
  put: Endpoint &
    typeof singleWriteContract & { body: z.ZodType<{ id: string; updatedAt: number }> };
  delete: Endpoint & typeof singleWriteContract & { query: typeof deleteQuerySchema };
}

export function getRecordEndpoints(entity: EntityName): RecordEndpoints {
  const path = `/${entityRegistry[entity].path}`;
  const recordSchema: z.ZodType<EntityRecord> = entityRegistry[entity].getSchema();
  const optionalShape: object = z.object(entityRegistry[entity].getSchema().shape).partial().shape;
  return {
    list: {
      method: 'GET',
      path,
      summary: 'List records, least recently written first',
      access: 'active',
      query: listChangesEndpoint.query,
      response: listChangesEndpoint.response
        .omit({ changes: true, schemaVersion: true })
        .extend({ records: z.array(recordSchema) }),
    },
    put: {
      ...singleWriteContract,
      method: 'PUT',
      path: `${path}/:id`,
      summary: 'Write a record; the greater updatedAt wins and an omitted field keeps its value',
      body: z.object({ ...optionalShape, id: idSchema, updatedAt: timestampSchema }),
    },
    delete: {
      ...singleWriteContract,
      method: 'DELETE',
      path: `${path}/:id`,
      summary: 'Replace a record with a tombstone',
      query: deleteQuerySchema,
    },
  };
}

/** Idempotent. Error code: `not_found`. */
export const undoImportBatchEndpoint = {
  ...singleWriteContract,
  method: 'POST',
  path: '/import-batches/:id/undo',
  summary: 'Mark an import as undone and delete its records',
} satisfies Endpoint;
