import * as z from 'zod';
import { errorResponseSchema, type Endpoint } from '../api';
import {
  ENTITY_NAMES,
  entityRegistry,
  idSchema,
  timestampSchema,
  type EntityName,
} from '../entities';
import { CURSOR_PATTERN } from './cursor';
import { MAX_BATCH_WRITE_COUNT, MAX_CHANGE_PAGE_SIZE, MAX_FIELD_STAMP_COUNT } from './limits';
import type { RecordVersion } from './recordVersion';

export const fieldStampsSchema = z
  .record(z.string().regex(/^\w{1,64}(\.[\w:.-]{1,64})?$/), timestampSchema)
  .refine(
    (stamps) => Object.keys(stamps).length <= MAX_FIELD_STAMP_COUNT,
    `fieldStamps must have at most ${MAX_FIELD_STAMP_COUNT} keys`,
  );

/** The sender's `RECORD_SCHEMA_VERSION`. */
const schemaVersionSchema = z.int().min(1);

const [firstVersionSchema, ...otherVersionSchemas] = ENTITY_NAMES.map((entity) =>
  z.object({
    entity: z.literal(entity),
    id: idSchema,
    updatedAt: timestampSchema,
    record: z.nullable(entityRegistry[entity].getSchema()),
    fieldStamps: fieldStampsSchema.optional(),
  }),
);
if (!firstVersionSchema) throw new Error('entityRegistry has no entries');

export const recordVersionSchema: z.ZodType<RecordVersion> = z.discriminatedUnion('entity', [
  firstVersionSchema,
  ...otherVersionSchemas,
]);

const writeResultSchema = z.object({
  /** The server's version after the write; null only when a rejected id has never been stored. */
  stored: recordVersionSchema.nullable(),
  /** Present when the record was rejected. */
  error: errorResponseSchema.shape.error.optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

/** Fails with status 503 and code `server_outdated` when `schemaVersion` exceeds the server's. */
const batchWriteContract = {
  method: 'POST',
  summary: 'Apply consecutive writes in order; a null record is a deletion',
  access: 'active',
  body: z.object({
    schemaVersion: schemaVersionSchema.optional(),
    // `record` is validated per write, so that one invalid record does not reject the others.
    writes: z
      .array(
        z.object({
          id: idSchema,
          updatedAt: timestampSchema,
          record: z.unknown(),
          fieldStamps: fieldStampsSchema.optional(),
        }),
      )
      .min(1)
      .max(MAX_BATCH_WRITE_COUNT),
  }),
  /** One result per write, in request order. */
  response: z.object({ schemaVersion: schemaVersionSchema, results: z.array(writeResultSchema) }),
} satisfies Omit<Endpoint, 'path'>;

export function getBatchWriteEndpoint(
  entity: EntityName,
): typeof batchWriteContract & { path: string } {
  return { ...batchWriteContract, path: `/${entityRegistry[entity].path}/batch` };
}

/** Fails with status 409 and code `epoch_changed` when `cursor` predates a database restore. */
export const listChangesEndpoint = {
  method: 'GET',
  path: '/changes',
  summary: 'List records and tombstones changed after the cursor, in revision order',
  access: 'active',
  query: z.object({
    cursor: z.string().regex(CURSOR_PATTERN).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_CHANGE_PAGE_SIZE).default(MAX_CHANGE_PAGE_SIZE),
  }),
  response: z.object({
    schemaVersion: schemaVersionSchema,
    changes: z.array(recordVersionSchema),
    cursor: z.string().regex(CURSOR_PATTERN),
    hasMore: z.boolean(),
  }),
} satisfies Endpoint;
export type ChangePage = z.infer<typeof listChangesEndpoint.response>;
