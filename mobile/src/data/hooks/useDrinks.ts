import { listDrinks, type Drink } from '@cairnwell/core/water';
import { useMemo } from 'react';
import type { RecordQuery } from '../store/queries';
import { useRecords } from './useRecords';

/** Like `useRecords`, for everything that counts towards fluids: water, and drinks logged as food. */
export function useDrinks(query: RecordQuery): { records: readonly Drink[]; isLoading: boolean } {
  const water = useRecords('waterEntry', query);
  const foods = useRecords('foodEntry', query);
  const records = useMemo(
    () => listDrinks(water.records, foods.records),
    [water.records, foods.records],
  );
  return { records, isLoading: water.isLoading || foods.isLoading };
}
