import {
  entityRegistry,
  isEntityName,
  type EntityName,
  type EntityRecord,
} from '@cairnwell/core/entities';
import { toLocalDate, type Timestamp } from '@cairnwell/core/time';

// These keys are the stored format. A change needs a new SCHEMA_VERSION and a migration.

export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const RECORD_SCHEMA_VERSION_KEY = 'recordSchemaVersion';
export const CURSOR_KEY = 'cursor';
export const REJECTED_WRITES_KEY = 'rejectedWrites';
export const PROVISIONAL_PLANS_KEY = 'provisionalPlans';
export const OUTBOX_PREFIX = 'outbox/';
export const DEVICE_VALUE_PREFIX = 'device/';
export const UNDONE_ROWS_PREFIX = 'undoneRows/';
export const QUARANTINE_PREFIX = 'quarantine/';

export function getRecordPrefix(entity: EntityName): string {
  return `records/${entity}/`;
}

/** Returns the entity whose records `key` holds, if it holds any. */
export function getRecordKeyEntity(key: string): EntityName | undefined {
  const [, name = ''] = key.split('/');
  return isEntityName(name) && key.startsWith(getRecordPrefix(name)) ? name : undefined;
}

export function isLargeRecordKey(key: string): boolean {
  const entity = getRecordKeyEntity(key);
  return entity !== undefined && entityRegistry[entity].isLarge === true;
}

export function getTombstonePrefix(entity: EntityName): string {
  return `tombstones/${entity}/`;
}

/** Returns the text of `key` up to and including its last slash. */
export function getKeyPrefix(key: string): string {
  return key.slice(0, key.lastIndexOf('/') + 1);
}

/** Months are in UTC, so that a record's partition does not depend on the device's zone. */
export function getMonthKey(entity: EntityName, timestamp: Timestamp): string {
  return getRecordPrefix(entity) + toLocalDate(timestamp, 0).slice(0, 7);
}

export function getRecordKey<Name extends EntityName>(
  entity: Name,
  record: EntityRecord<Name>,
): string {
  const { getTimestamp, isLarge } = entityRegistry[entity];
  if (getTimestamp) return getMonthKey(entity, getTimestamp(record));
  return getRecordPrefix(entity) + (isLarge ? record.id : 'all');
}

export function getTombstoneKey(entity: EntityName, id: string): string {
  return getTombstonePrefix(entity) + id.charAt(0);
}

/** Zero-padded, so that key order equals queue order. */
export function getOutboxKey(sequenceNumber: number): string {
  return OUTBOX_PREFIX + String(sequenceNumber).padStart(12, '0');
}
