// The sync endpoints as the app reads them: the server may run an older or a newer release.
import * as z from 'zod';
import { errorResponseSchema, type Endpoint } from '../api';
import {
  ENTITY_NAMES,
  entityRegistry,
  getFieldDefaults,
  idSchema,
  timestampSchema,
  type EntityName,
  type EntityRecord,
} from '../entities';
import { getBatchWriteEndpoint, listChangesEndpoint } from './contracts';
import type { FieldValues, RecordVersion } from './recordVersion';
import { toKnownRecord } from './unknownValues';

/** A newer release may widen a limit or relax a rule, and screens can still show such a record. */
const TOLERATED_ISSUE_CODES = ['too_big', 'too_small', 'custom'];

const schemaVersionSchema = z.int().optional();

const versionEnvelopeSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  id: idSchema,
  updatedAt: timestampSchema,
  record: z.looseObject({}).nullable(),
  fieldStamps: z.record(z.string(), z.number()).optional(),
});

const pushResponseSchema = z.object({
  schemaVersion: schemaVersionSchema,
  results: z.array(
    z.object({ stored: z.unknown(), error: errorResponseSchema.shape.error.optional() }),
  ),
});
export type PushResult = z.infer<typeof pushResponseSchema>['results'][number];

/**
 * Only a server that checks a batch's `schemaVersion` accepts this media type. Any other would store
 * the records without their newer fields, and the retry would then lose the tie.
 */
export const VERSIONED_BATCH_TYPE = 'application/vnd.cairnwell.batch+json';

type PushEndpoint = Omit<ReturnType<typeof getBatchWriteEndpoint>, 'response'> & {
  bodyType: string;
  response: typeof pushResponseSchema;
};

export function getPushEndpoint(entity: EntityName): PushEndpoint {
  return {
    ...getBatchWriteEndpoint(entity),
    bodyType: VERSIONED_BATCH_TYPE,
    response: pushResponseSchema,
  };
}

export const pullEndpoint = {
  ...listChangesEndpoint,
  response: listChangesEndpoint.response.extend({
    schemaVersion: schemaVersionSchema,
    changes: z.array(z.unknown()),
  }),
} satisfies Endpoint;

function isReadableRecord(entity: EntityName, record: FieldValues): record is EntityRecord {
  const { error } = entityRegistry[entity].getSchema().safeParse(toKnownRecord(entity, record));
  return !error || error.issues.every(({ code }) => TOLERATED_ISSUE_CODES.includes(code));
}

/**
 * Returns `change` with its unknown fields and values. Returns undefined for an unknown entity and
 * for a record that no screen of this release can show; an upgrade reads those again.
 */
export function parseServerVersion(change: unknown): RecordVersion | undefined {
  const { data: version } = versionEnvelopeSchema.safeParse(change);
  if (!version) return undefined;
  if (!version.record) return { ...version, record: null };
  const record = { ...getFieldDefaults(version.entity), ...version.record };
  return isReadableRecord(version.entity, record) ? { ...version, record } : undefined;
}
