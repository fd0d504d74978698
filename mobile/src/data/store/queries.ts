import {
  countFutureEntries,
  DEFAULT_PROFILE,
  entityRegistry,
  getRecordDate,
  sortDateOnlyFirst,
  type EntityName,
  type EntityRecord,
  type Profile,
} from '@cairnwell/core/entities';
import { DAY_MS, type LocalDate } from '@cairnwell/core/time';
import type { LocalStore } from './localStore';
import { DEVICE_VALUE_PREFIX, getMonthKey, getRecordPrefix } from './storageKeys';
import { getItems, getValue, listKeys, type StoreState } from './storeState';

const OLDER_PARTITION_BATCH_SIZE = 12;

/** Inclusive range of the records' own calendar dates. An absent bound is open. */
interface DateRange {
  startDate?: LocalDate;
  endDate?: LocalDate;
}

export interface RecordQuery extends DateRange {
  /** Also returns entries dated more than 24 hours ahead. Derive no figure from the result. */
  includeFuture?: boolean;
}

/** Bounds that contain the range in every UTC offset. */
function getTimestampBounds({ startDate, endDate }: DateRange): [number, number] {
  return [
    startDate ? Date.parse(startDate) - DAY_MS : -Infinity,
    endDate ? Date.parse(endDate) + 2 * DAY_MS : Infinity,
  ];
}

export function listPartitionKeys(
  state: StoreState,
  entity: EntityName,
  range: DateRange = {},
): readonly string[] {
  const keys = listKeys(state, getRecordPrefix(entity));
  if (!range.startDate && !range.endDate) return keys;
  const [lowerBound, upperBound] = getTimestampBounds(range);
  const firstKey = range.startDate && getMonthKey(entity, lowerBound);
  const lastKey = range.endDate && getMonthKey(entity, upperBound);
  return keys.filter((key) => (!firstKey || key >= firstKey) && (!lastKey || key <= lastKey));
}

export function filterByDateRange<Name extends EntityName>(
  entity: Name,
  records: EntityRecord<Name>[],
  range: DateRange,
): EntityRecord<Name>[] {
  const { getTimestamp } = entityRegistry[entity];
  const { startDate, endDate } = range;
  if (!getTimestamp || (!startDate && !endDate)) return records;
  const [lowerBound, upperBound] = getTimestampBounds(range);
  return records.filter((record) => {
    // Only records within a day of a bound need their calendar date computed.
    const timestamp = getTimestamp(record);
    if (timestamp < lowerBound || timestamp > upperBound) return false;
    if (timestamp > lowerBound + 2 * DAY_MS && timestamp < upperBound - 2 * DAY_MS) return true;
    const date = getRecordDate(entity, record);
    return (!startDate || date >= startDate) && (!endDate || date <= endDate);
  });
}

/** Turns `records`, in stored order, into a read's result, without the last `futureCount`. */
export function buildReadResult<Name extends EntityName>(
  entity: Name,
  records: EntityRecord<Name>[],
  futureCount: number,
): EntityRecord<Name>[] {
  return sortDateOnlyFirst(entity, futureCount === 0 ? records : records.slice(0, -futureCount));
}

/** Returns the loaded records of `entity` in `range`; log entities are in ascending time order. */
export function selectRecords<Name extends EntityName>(
  state: StoreState,
  entity: Name,
  range: DateRange = {},
): EntityRecord<Name>[] {
  const records = listPartitionKeys(state, entity, range).flatMap((key) =>
    getItems<EntityRecord<Name>>(state.documents, key),
  );
  return filterByDateRange(entity, records, range);
}

/** Loads and returns the records of `entity` in `range`, for code outside React. */
export async function readRecords<Name extends EntityName>(
  store: LocalStore,
  entity: Name,
  { includeFuture, ...range }: RecordQuery = {},
): Promise<EntityRecord<Name>[]> {
  await store.loadDocuments(listPartitionKeys(store.state.getState(), entity, range));
  const records = selectRecords(store.state.getState(), entity, range);
  const futureCount = includeFuture
    ? 0
    : countFutureEntries(entity, records, store.options.getNow());
  return buildReadResult(entity, records, futureCount);
}

/** Returns the partitions that can hold the record `id`. A large record has one of its own. */
export function listRecordKeys(
  state: StoreState,
  entity: EntityName,
  id: string,
): readonly string[] {
  const keys = listPartitionKeys(state, entity);
  return entityRegistry[entity].isLarge
    ? keys.filter((key) => key === getRecordPrefix(entity) + id)
    : keys;
}

export async function readRecord<Name extends EntityName>(
  store: LocalStore,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name> | undefined> {
  const keys = listRecordKeys(store.state.getState(), entity, id);
  await store.loadDocuments(keys);
  const { documents } = store.state.getState();
  return keys
    .flatMap((key) => getItems<EntityRecord<Name>>(documents, key))
    .find((record) => record.id === id);
}

/** Returns the newest partitions up to the first that has not been loaded. */
export function listNewestLoadedKeys(state: StoreState, entity: EntityName): readonly string[] {
  const keys = listPartitionKeys(state, entity);
  return keys.slice(keys.findLastIndex((key) => !state.documents.has(key)) + 1);
}

/** Returns the partitions to load next when the newest ones are not enough. */
export function listNextOlderKeys(state: StoreState, entity: EntityName): readonly string[] {
  return listPartitionKeys(state, entity)
    .filter((key) => !state.documents.has(key))
    .slice(-OLDER_PARTITION_BATCH_SIZE);
}

/** Returns every record after some instant, going back until `isSufficient` accepts them or none remain. */
export async function readLatestRecords<Name extends EntityName>(
  store: LocalStore,
  entity: Name,
  isSufficient: (records: readonly EntityRecord<Name>[]) => boolean,
): Promise<EntityRecord<Name>[]> {
  for (;;) {
    const state = store.state.getState();
    const storedRecords = listNewestLoadedKeys(state, entity).flatMap((key) =>
      getItems<EntityRecord<Name>>(state.documents, key),
    );
    const futureCount = countFutureEntries(entity, storedRecords, store.options.getNow());
    const records = buildReadResult(entity, storedRecords, futureCount);
    const olderKeys = listNextOlderKeys(state, entity);
    if (olderKeys.length === 0 || isSufficient(records)) return records;
    await store.loadDocuments(olderKeys);
  }
}

/** Calls `listener` when records of any of `entities` change or load. */
export function subscribeToRecords(
  store: LocalStore,
  entities: readonly EntityName[],
  listener: () => void,
): () => void {
  return store.state.subscribe((state, previousState) => {
    const hasChanged = entities.some((entity) => {
      const keys = listPartitionKeys(state, entity);
      return (
        keys !== listPartitionKeys(previousState, entity) ||
        keys.some((key) => state.documents.get(key) !== previousState.documents.get(key))
      );
    });
    if (hasChanged) listener();
  });
}

/** Returns the stored profile, or `DEFAULT_PROFILE` itself before the Feature Picker creates one. */
export function selectProfile(state: StoreState): Profile {
  return selectRecords(state, 'profile')[0] ?? DEFAULT_PROFILE;
}

export function selectDeviceValue<Value>(state: StoreState, name: string): Value | undefined {
  return getValue<Value>(state.documents, DEVICE_VALUE_PREFIX + name);
}

/** Names a device value that holds unsaved input. */
export type DraftName = `${string}Draft` | `${string}Draft.${string}`;

export function selectHasDraft(state: StoreState): boolean {
  return listKeys(state, DEVICE_VALUE_PREFIX).some((key) => /Draft(\.|$)/.test(key));
}
