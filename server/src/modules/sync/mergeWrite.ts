import { entityRegistry, getFieldDefaults, type EntityName } from '@cairnwell/core/entities';
import {
  compactFieldStamps,
  fieldStampsSchema,
  getFieldStamps,
  mergeVersions,
  shouldReplaceVersion,
  type FieldStamps,
  type RecordVersion,
} from '@cairnwell/core/sync';
import { omit } from 'es-toolkit/object/omit';
import * as z from 'zod';

/** A null `record` is a deletion. */
export interface Write {
  id: string;
  updatedAt: number;
  record: unknown;
  fieldStamps?: FieldStamps;
}

type MergeResult =
  | { version: RecordVersion; issues?: undefined }
  | { version?: undefined; issues: readonly Pick<z.core.$ZodIssue, 'path' | 'message'>[] };

const fieldValuesSchema = z.looseObject({});

/** Completes `write` from the stored record, or else from the defaults, and validates the result. */
function completeWrite(
  entity: EntityName,
  stored: RecordVersion | undefined,
  write: Write,
): MergeResult {
  const { getSchema, fieldMerge } = entityRegistry[entity];
  const { id, updatedAt } = write;
  const envelope = { entity, id, updatedAt, ...(fieldMerge && { fieldStamps: write.fieldStamps }) };
  if (write.record === null) return { version: { ...envelope, record: null } };

  const { data: fields, error } = fieldValuesSchema.safeParse(write.record);
  if (error) return { issues: error.issues };
  const result = getSchema().safeParse({
    ...(stored?.record ?? getFieldDefaults(entity)),
    ...fields,
  });
  if (result.error) return { issues: result.error.issues };
  const issues = (['id', 'updatedAt'] as const)
    .filter((key) => fields[key] !== write[key])
    .map((key) => ({ path: [key], message: `record.${key} must equal ${write[key]}` }));
  if (issues.length > 0) return { issues };
  if (fieldMerge) {
    // In a new record a null consent is the default, not a withdrawal.
    const unsetConsents = fieldMerge.consents?.filter((field) => !stored && fields[field] === null);
    envelope.fieldStamps = getFieldStamps({
      ...envelope,
      record: omit(fields, unsetConsents ?? []),
    });
  }
  return { version: { ...envelope, record: result.data } };
}

/** Returns the version to hold after `write`, or the issues for which it is rejected. */
export function mergeWrite(
  entity: EntityName,
  stored: RecordVersion | undefined,
  write: Write,
): MergeResult {
  const { getSchema, fieldMerge } = entityRegistry[entity];
  const { version, issues } = completeWrite(entity, stored, write);
  if (issues) return { issues };
  if (!fieldMerge)
    return { version: !stored || shouldReplaceVersion(stored, version) ? version : stored };

  // Two valid versions can merge into an invalid one.
  const merged = mergeVersions(stored, version);
  const record = z.nullable(getSchema()).safeParse(merged.record);
  if (record.error) return { issues: record.error.issues };
  const stamps = fieldStampsSchema.safeParse(merged.fieldStamps ?? {});
  if (stamps.error) return { issues: stamps.error.issues };
  return { version: compactFieldStamps({ ...merged, record: record.data }) };
}
