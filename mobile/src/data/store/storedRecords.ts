import {
  getFieldDefaults,
  entityRegistry,
  type EntityName,
  type EntityRecord,
} from '@cairnwell/core/entities';
import {
  getFieldStamps,
  toKnownRecord,
  type FieldStamps,
  type FieldValues,
  type RecordVersion,
} from '@cairnwell/core/sync';
import type { StoredDocument } from './documentDatabase';
import { getRecordKeyEntity } from './storageKeys';

/** A record as screens read it: each enum field has a value that this release knows. */
export type StoredRecord = EntityRecord & {
  fieldStamps?: FieldStamps;
  /** The true value of each field that holds a substitute. */
  unknownValues?: FieldValues;
};

export function toStoredRecord({
  entity,
  record,
  fieldStamps,
}: RecordVersion): StoredRecord | null {
  if (!record) return null;
  const storedRecord = fieldStamps ? { ...record, fieldStamps } : record;
  const knownRecord = toKnownRecord(entity, record);
  if (knownRecord === record) return storedRecord;
  const unknownEntries = Object.entries(record).filter(
    ([field, value]) => knownRecord[field] !== value,
  );
  return { ...storedRecord, ...knownRecord, unknownValues: Object.fromEntries(unknownEntries) };
}

export function toRecordVersion(
  entity: EntityName,
  { fieldStamps, unknownValues, ...record }: StoredRecord,
): RecordVersion {
  const { id, updatedAt } = record;
  return {
    entity,
    id,
    updatedAt,
    record: Object.assign(record, unknownValues),
    ...(fieldStamps && { fieldStamps }),
  };
}

function isStoredRecord(item: unknown): item is StoredRecord {
  return typeof item === 'object' && item !== null && 'id' in item;
}

/** The stamps are taken before the defaults are added, so that each default carries 0. */
function addDefaults(entity: EntityName, record: StoredRecord): StoredRecord {
  const completeRecord = { ...getFieldDefaults(entity), ...record };
  if (!entityRegistry[entity].fieldMerge) return completeRecord;
  return { ...completeRecord, fieldStamps: getFieldStamps(toRecordVersion(entity, record)) };
}

/**
 * Adapts the records that another release stored, as their document is read. Queued writes are
 * left as they are. Only a record with `unknownValues` causes a schema to be evaluated.
 */
export function upgradeDocument(key: string, items: StoredDocument): StoredDocument {
  const entity = getRecordKeyEntity(key);
  if (!entity) return items;
  const defaultedFields = Object.keys(getFieldDefaults(entity));
  return items.map((item) => {
    if (!isStoredRecord(item)) return item;
    const record = defaultedFields.every((field) => field in item)
      ? item
      : addDefaults(entity, item);
    return record.unknownValues ? toStoredRecord(toRecordVersion(entity, record)) : record;
  });
}
