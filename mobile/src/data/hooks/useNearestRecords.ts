import { getRecordDate, type EntityName, type EntityRecord } from '@cairnwell/core/entities';
import type { LocalDate } from '@cairnwell/core/time';
import { min } from 'd3-array';
import { useMemo } from 'react';
import { buildReadResult, listPartitionKeys, type RecordQuery } from '../store/queries';
import { getMonthKey, getRecordKeyEntity } from '../store/storageKeys';
import { getItems, type StoreState } from '../store/storeState';
import { useCompleteHistory } from './useCompleteHistory';
import { usePartitions, type RecordsResult } from './useRecords';

/** Lists the month of `date` and, on each side, the months up to a match or an unloaded one. */
function listNearestKeys<Name extends EntityName>(
  state: StoreState,
  entity: Name,
  date: LocalDate | null,
  isMatch: (record: EntityRecord<Name>) => boolean,
  query?: RecordQuery,
): readonly string[] {
  const keys = listPartitionKeys(state, entity, query);
  const dateKey = date ? getMonthKey(entity, Date.parse(date)) : '';
  const isBoundary = (key: string): boolean =>
    !state.documents.has(key) || getItems<EntityRecord<Name>>(state.documents, key).some(isMatch);
  const startIndex = keys.findLastIndex((key) => key < dateKey && isBoundary(key));
  const endIndex = keys.findIndex((key) => key > dateKey && isBoundary(key));
  return keys.slice(Math.max(startIndex, 0), endIndex < 0 ? undefined : endIndex + 1);
}

/**
 * Reads only the months that can hold the matching record nearest to `date`, or the first one when
 * `date` is null. Entries dated in the future are included.
 */
export function useNearestRecords<Name extends EntityName>(
  entity: Name,
  date: LocalDate | null,
  isMatch: (record: EntityRecord<Name>) => boolean,
): RecordsResult<Name> {
  useCompleteHistory();
  const { partitions, isLoading } = usePartitions<EntityRecord<Name>>((state) =>
    listNearestKeys(state, entity, date, isMatch),
  );
  const records = useMemo(
    () =>
      buildReadResult(
        entity,
        partitions.flatMap((partition) => partition),
        0,
      ),
    [entity, partitions],
  );
  return { records, isLoading };
}

/** Returns the date of the oldest matching record of `entities` in the months of `query`. */
export function useFirstRecordDate(
  entities: readonly EntityName[],
  isMatch: (record: EntityRecord<EntityName>) => boolean,
  query: RecordQuery,
): { date: LocalDate | undefined; isLoading: boolean } {
  useCompleteHistory();
  const { keys, partitions, isLoading } = usePartitions<EntityRecord<EntityName>>((state) =>
    entities.flatMap((entity) => listNearestKeys(state, entity, null, isMatch, query)),
  );
  const dates = keys.flatMap((key, index) => {
    const entity = getRecordKeyEntity(key);
    const record = partitions[index]?.find(isMatch);
    return entity && record ? getRecordDate(entity, record) : [];
  });
  return { date: min(dates), isLoading };
}
