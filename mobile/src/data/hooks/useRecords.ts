import {
  countFutureEntries,
  type EntityName,
  type EntityRecord,
  type Profile,
  type Tracker,
} from '@cairnwell/core/entities';
import type { LocalDate } from '@cairnwell/core/time';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectIsHistoryComplete } from '../store/historyState';
import { StoreClosedError } from '../store/localStore';
import {
  buildReadResult,
  filterByDateRange,
  listNewestLoadedKeys,
  listNextOlderKeys,
  listPartitionKeys,
  listRecordKeys,
  selectDeviceValue,
  selectProfile,
  type RecordQuery,
} from '../store/queries';
import { getItems, type StoreState } from '../store/storeState';
import { subscribeToClock, useToday } from './useClock';
import { useCompleteHistory } from './useCompleteHistory';
import { useActiveSession, useStoreState } from './useSession';

export interface RecordsResult<Name extends EntityName> {
  /** Log entities are in ascending time order. The array changes identity only with its data. */
  records: readonly EntityRecord<Name>[];
  /** Older months are still being read; `records` already holds the newest ones. */
  isLoading: boolean;
}

/** Subscribes to the selected partitions and loads them. A read failure goes to the error boundary. */
export function usePartitions<Item>(selectKeys: (state: StoreState) => readonly string[]): {
  keys: readonly string[];
  partitions: (readonly Item[])[];
  isLoading: boolean;
} {
  const { store } = useActiveSession();
  const keys = useStoreState(useShallow(selectKeys));
  const partitions = useStoreState(
    useShallow((state) => keys.map((key) => getItems<Item>(state.documents, key))),
  );
  const [loadFailure, setLoadFailure] = useState<{ error: unknown } | null>(null);
  // A stored partition is never empty, so an empty one has not been read yet.
  const isLoading = partitions.some((partition) => partition.length === 0);

  useEffect(() => {
    if (!isLoading) return;
    store.loadDocuments(keys).catch((error: unknown) => {
      if (!(error instanceof StoreClosedError)) setLoadFailure({ error });
    });
  }, [store, keys, isLoading]);

  if (loadFailure) throw loadFailure.error;
  return { keys, partitions, isLoading };
}

/** Follows the clock, and renders only when the count changes. */
function useFutureCount<Name extends EntityName>(
  entity: Name,
  records: readonly EntityRecord<Name>[],
): number {
  return useSyncExternalStore(subscribeToClock, () =>
    countFutureEntries(entity, records, Date.now()),
  );
}

/** Returns every stored record in the date range, in stored order. */
function useStoredRecords<Name extends EntityName>(
  entity: Name,
  { startDate, endDate }: RecordQuery,
): { storedRecords: EntityRecord<Name>[]; isLoading: boolean } {
  const { partitions, isLoading } = usePartitions<EntityRecord<Name>>((state) =>
    listPartitionKeys(state, entity, { startDate, endDate }),
  );
  const storedRecords = useMemo(
    () =>
      filterByDateRange(
        entity,
        partitions.flatMap((partition) => partition),
        { startDate, endDate },
      ),
    [entity, partitions, startDate, endDate],
  );
  return { storedRecords, isLoading };
}

/**
 * Returns the records of `entity` in the date range, or all of them. Prefer the smallest range.
 * It omits entries dated more than 24 hours ahead, and suspends until the first pull has ended.
 */
export function useRecords<Name extends EntityName>(
  entity: Name,
  query: RecordQuery = {},
): RecordsResult<Name> {
  useCompleteHistory();
  const { storedRecords, isLoading } = useStoredRecords(entity, query);
  const futureCount = useFutureCount(entity, storedRecords);
  const omittedCount = query.includeFuture ? 0 : futureCount;
  const records = useMemo(
    () => buildReadResult(entity, storedRecords, omittedCount),
    [entity, storedRecords, omittedCount],
  );
  return { records, isLoading };
}

/** Returns the entries dated more than 24 hours ahead, which the other hooks omit. */
export function useFutureRecords<Name extends EntityName>(
  entity: Name,
): readonly EntityRecord<Name>[] {
  const { storedRecords } = useStoredRecords(entity, { startDate: useToday() });
  return storedRecords.slice(storedRecords.length - useFutureCount(entity, storedRecords));
}

/**
 * Like `readLatestRecords`. `isLoading` is true while `isSufficient` is unmet and more can load. A
 * partial history has no latest record, so a form that is open during the first pull receives none.
 */
export function useLatestRecords<Name extends EntityName>(
  entity: Name,
  isSufficient: (records: readonly EntityRecord<Name>[]) => boolean,
): RecordsResult<Name> {
  const isHistoryComplete = useCompleteHistory();
  const { partitions } = usePartitions<EntityRecord<Name>>((state) =>
    isHistoryComplete ? listNewestLoadedKeys(state, entity) : [],
  );
  const storedRecords = useMemo(() => partitions.flatMap((partition) => partition), [partitions]);
  const futureCount = useFutureCount(entity, storedRecords);
  const records = useMemo(
    () => buildReadResult(entity, storedRecords, futureCount),
    [entity, storedRecords, futureCount],
  );
  const hasEnoughRecords = !isHistoryComplete || isSufficient(records);
  const { isLoading } = usePartitions((state) =>
    hasEnoughRecords ? [] : listNextOlderKeys(state, entity),
  );
  return { records, isLoading };
}

export function useDayRecords<Name extends EntityName>(
  entity: Name,
  date: LocalDate,
): RecordsResult<Name> {
  return useRecords(entity, { startDate: date, endDate: date });
}

export function useRecord<Name extends EntityName>(
  entity: Name,
  id: string | undefined,
): { record: EntityRecord<Name> | undefined; isLoading: boolean } {
  const { partitions, isLoading } = usePartitions<EntityRecord<Name>>((state) =>
    id ? listRecordKeys(state, entity, id) : [],
  );
  const record = useMemo(
    () => partitions.flatMap((partition) => partition).find((item) => item.id === id),
    [partitions, id],
  );
  return { record, isLoading: isLoading && !record };
}

/** Returns whether the whole history of `entities` is in memory. It loads nothing. */
export function useAreEntitiesLoaded(entities: readonly EntityName[]): boolean {
  return useStoreState(
    (state) =>
      selectIsHistoryComplete(state) &&
      entities.every((entity) => listNextOlderKeys(state, entity).length === 0),
  );
}

export function useProfile(): Profile {
  return useStoreState(selectProfile);
}

export function useIsTrackerEnabled(tracker: Tracker): boolean {
  return useStoreState((state) => selectProfile(state).enabledFeatures.includes(tracker));
}

/** Returns an unsynchronised value that was committed through `deviceValues`. */
export function useDeviceValue<Value>(name: string): Value | undefined {
  return useStoreState((state) => selectDeviceValue<Value>(state, name));
}
