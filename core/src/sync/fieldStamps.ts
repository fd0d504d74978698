import { isEqual } from 'es-toolkit/predicate/isEqual';
import { entityRegistry, MAX_TIMESTAMP, type EntityName, type FieldMergePolicy } from '../entities';
import type { FieldStamps, FieldValues, RecordVersion, UnvalidatedVersion } from './recordVersion';

/** A tie keeps the stored value, except at `MAX_TIMESTAMP`, which no edit could exceed. */
export function isLaterStamp(incomingStamp: number, storedStamp: number): boolean {
  return incomingStamp > storedStamp || incomingStamp === MAX_TIMESTAMP;
}

/** Returns a stamp that beats `previousStamp` whatever the clock says. */
export function getNextStamp(previousStamp: number, now: number): number {
  return Math.min(Math.max(now, previousStamp + 1), MAX_TIMESTAMP);
}

export function getMergePolicy(entity: EntityName): FieldMergePolicy {
  return entityRegistry[entity].fieldMerge ?? {};
}

export function listFieldNames(record: FieldValues | null): string[] {
  return Object.keys(record ?? {}).filter((field) => field !== 'id' && field !== 'updatedAt');
}

export function listMembers(value: unknown): string[] {
  return Array.isArray(value) ? value.map(String) : [];
}

function getStampField(key: string): string {
  return key.split('.', 1)[0] ?? key;
}

export function getStamp(stamps: FieldStamps, key: string): number {
  return Math.max(stamps[key] ?? 0, stamps[getStampField(key)] ?? 0);
}

/** True when `stamps` includes every change in `otherStamps`, or every change to `field`. */
export function hasSeenStamps(
  stamps: FieldStamps,
  otherStamps: FieldStamps,
  field?: string,
): boolean {
  return Object.entries(otherStamps)
    .filter(([key]) => field === undefined || getStampField(key) === field)
    .every(([key, stamp]) => getStamp(stamps, key) >= stamp);
}

/** In a record that was written whole, each field has `updatedAt` and a consent its own time. */
export function getFieldStamps(version: UnvalidatedVersion): FieldStamps {
  const { entity, updatedAt, record, fieldStamps } = version;
  if (fieldStamps) return fieldStamps;
  const { consents } = getMergePolicy(entity);
  return Object.fromEntries(
    listFieldNames(record).map((field) => {
      const value = record?.[field];
      const isConsent = consents?.includes(field) && typeof value === 'number';
      return [field, isConsent ? Math.min(value, updatedAt) : updatedAt];
    }),
  );
}

/** Drops `fieldStamps` from a tombstone, and from a record for which they are implied. */
export function compactFieldStamps({ fieldStamps, ...version }: RecordVersion): RecordVersion {
  const isNeeded = fieldStamps && version.record && !isEqual(fieldStamps, getFieldStamps(version));
  return isNeeded ? { ...version, fieldStamps } : version;
}
