import type { EntityFields, EntityName } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';

/** One step of a user action. Build it with the functions below and pass it to `commitChanges`. */
export type RecordChange = { entity: EntityName } & (
  | { type: 'create'; id?: string; fields: object }
  | { type: 'put' | 'patch' | 'insert'; id: string; fields: object }
  | { type: 'edit'; id: string; initialFields: object; fields: object }
  | { type: 'delete'; id: string }
  | { type: 'restore' | 'retry'; id: string; version: RecordVersion }
  | { type: 'revert'; id: string; previous: RecordVersion | undefined; next: RecordVersion }
);

/** Adds a record. Pass `id`, fresh from `createId`, only when another record must refer to it. */
export function createRecord<Name extends EntityName>(
  entity: Name,
  fields: EntityFields<Name>,
  id?: string,
): RecordChange {
  return { type: 'create', entity, id, fields };
}

/** Adds or replaces the record with a fixed or derived `id`. */
export function putRecord<Name extends EntityName>(
  entity: Name,
  id: string,
  fields: EntityFields<Name>,
): RecordChange {
  return { type: 'put', entity, id, fields };
}

/** Changes `fields` of the record as it is at commit time. */
export function patchRecord<Name extends EntityName>(
  entity: Name,
  id: string,
  fields: Partial<EntityFields<Name>>,
): RecordChange {
  return { type: 'patch', entity, id, fields };
}

/**
 * Saves a form that opened with `initialFields`, changing only what differs in `fields`, so that
 * another device's changes survive. If there is no record, it creates one from both.
 */
export function editRecord<Name extends EntityName>(
  entity: Name,
  id: string,
  initialFields: Partial<EntityFields<Name>>,
  fields: Partial<EntityFields<Name>>,
): RecordChange {
  return { type: 'edit', entity, id, initialFields, fields };
}

/** Repeats the write of a `version` that the server rejected. */
export function retryVersion(version: RecordVersion): RecordChange {
  const { entity, id, record } = version;
  return record ? { type: 'retry', entity, id, version } : deleteRecord(entity, id);
}

/**
 * Adds a record from a source that may deliver it again, such as a health store or the watch. It
 * has no effect if `id` has ever been stored or deleted, on this device or on another.
 */
export function insertRecord<Name extends EntityName>(
  entity: Name,
  id: string,
  fields: EntityFields<Name>,
): RecordChange {
  return { type: 'insert', entity, id, fields };
}

/** Writes a tombstone, also when `id` has not been stored yet. */
export function deleteRecord(entity: EntityName, id: string): RecordChange {
  return { type: 'delete', entity, id };
}

/** Marks the batch as undone and deletes its records. It cannot be reversed. */
export function undoImportBatch(id: string): RecordChange {
  return patchRecord('importBatch', id, { status: 'undone' });
}
