import { getSortTimestamp, isFarFuture, type EntryTime, type Timestamp } from '../time';
import type { EntityName, EntityRecord } from './recordTypes';
import { entityRegistry } from './registry';

/** The fields in which log entities say when an entry happened. */
const TIME_FIELDS = ['at', 'takenAt', 'measuredAt', 'start', 'end'];

/** Returns how many of `records`, which are in ascending time order, are more than 24 hours ahead. */
export function countFutureEntries<Name extends EntityName>(
  entity: Name,
  records: readonly EntityRecord<Name>[],
  now: Timestamp,
): number {
  const { getTimestamp } = entityRegistry[entity];
  if (!getTimestamp) return 0;
  const lastIndex = records.findLastIndex((record) => !isFarFuture(getTimestamp(record), now));
  return records.length - 1 - lastIndex;
}

function isDateOnly(record: EntityRecord): boolean {
  return 'hasTime' in record && !record.hasTime;
}

/** Reorders `records`, given in ascending time order, so that a date-only one is first in its day. */
export function sortDateOnlyFirst<Name extends EntityName>(
  entity: Name,
  records: EntityRecord<Name>[],
): EntityRecord<Name>[] {
  const { getTimestamp } = entityRegistry[entity];
  if (!getTimestamp || !records.some(isDateOnly)) return records;
  const getSortKey = (record: EntityRecord<Name>): Timestamp =>
    getSortTimestamp(getTimestamp(record), !isDateOnly(record));
  return [...records].sort((left, right) => getSortKey(left) - getSortKey(right));
}

/** Returns `record` as it would be had it been made at `entryTime`. A duration keeps its length. */
export function moveEntry<Name extends EntityName>(
  entity: Name,
  record: EntityRecord<Name>,
  { timestamp, utcOffsetMinutes }: EntryTime,
): EntityRecord<Name> {
  const { getTimestamp } = entityRegistry[entity];
  if (!getTimestamp || !TIME_FIELDS.some((field) => field in record))
    throw new TypeError(`entity=${entity} id=${record.id} has no time that can change`);
  const shiftMs = timestamp - getTimestamp(record);
  const times = Object.entries(record).flatMap(([field, value]) =>
    TIME_FIELDS.includes(field) && typeof value === 'number' ? [[field, value + shiftMs]] : [],
  );
  return {
    ...record,
    ...Object.fromEntries(times),
    ...(isDateOnly(record) && { hasTime: true }),
    utcOffsetMinutes,
  };
}
