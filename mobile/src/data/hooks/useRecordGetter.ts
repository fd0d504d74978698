import { entityRegistry, type EntityName, type EntityRecord } from '@cairnwell/core/entities';
import type { LocalDate } from '@cairnwell/core/time';
import { useCallback } from 'react';
import { filterByDateRange, listPartitionKeys } from '../store/queries';
import { getRecordPrefix } from '../store/storageKeys';
import { useCompleteHistory } from './useCompleteHistory';
import { usePartitions } from './useRecords';

export type RecordGetter = <Name extends EntityName>(entity: Name) => EntityRecord<Name>[];

/** Reads several entities at once, in stored order. A range applies only to a log entity. */
export function useRecordGetter(
  queries: readonly { entity: EntityName; startDate: LocalDate; endDate: LocalDate }[],
): { getRecords: RecordGetter; isLoading: boolean } {
  useCompleteHistory();
  const { keys, partitions, isLoading } = usePartitions<never>((state) =>
    queries.flatMap(({ entity, ...range }) =>
      listPartitionKeys(state, entity, entityRegistry[entity].getTimestamp ? range : {}),
    ),
  );
  const getRecords = useCallback<RecordGetter>(
    (entity) => {
      const query = queries.find((candidate) => candidate.entity === entity);
      if (!query) throw new RangeError(`entity=${entity} is not in queries`);
      const prefix = getRecordPrefix(entity);
      const records = keys.flatMap((key, index) =>
        key.startsWith(prefix) && keys.indexOf(key) === index ? (partitions[index] ?? []) : [],
      );
      return filterByDateRange(entity, records, query);
    },
    [queries, keys, partitions],
  );
  return { getRecords, isLoading };
}
