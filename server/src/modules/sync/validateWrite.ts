import type { ErrorDetail } from '@cairnwell/core/api';
import { entityRegistry, type EntityName } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import { createValidationError } from '../../http/httpError';

/** A null `record` is a deletion. */
export interface Write {
  id: string;
  updatedAt: number;
  record: unknown;
}

export type ValidatedWrite =
  | { id: string; version: RecordVersion; error?: undefined }
  | { id: string; version?: undefined; error: ErrorDetail };

export function validateWrite(entity: EntityName, write: Write): ValidatedWrite {
  const { id, updatedAt } = write;
  if (write.record === null) return { id, version: { entity, id, updatedAt, record: null } };

  const result = entityRegistry[entity].getSchema().safeParse(write.record);
  if (!result.success) return { id, error: createValidationError(result.error.issues).detail };
  const record = result.data;
  const issues = (['id', 'updatedAt'] as const)
    .filter((key) => record[key] !== write[key])
    .map((key) => ({ path: [key], message: `record.${key} must equal ${write[key]}` }));
  if (issues.length > 0) return { id, error: createValidationError(issues).detail };
  return { id, version: { entity, id, updatedAt, record } };
}
