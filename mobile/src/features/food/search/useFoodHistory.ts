import { searchCatalogue, warmFoodIndex } from '@cairnwell/core/catalogue';
import type { FoodEntry } from '@cairnwell/core/entities';
import { summarizeFoodUsage, type FoodLibrary, type FoodUsage } from '@cairnwell/core/food';
import { addDays } from '@cairnwell/core/time';
import { useEffect, useMemo } from 'react';
import { useRecords, useToday } from '@/data';
import { useFoodLibrary } from '../useFoodLibrary';

/** Bounds the entries that rank foods and supply last portions. */
const HISTORY_DAY_COUNT = 120;

interface RecentFoodUsage extends FoodUsage {
  entries: readonly FoodEntry[];
}

export type RecentFoodHistory = RecentFoodUsage & FoodLibrary;

/** A discarded search evaluates the ranking modules, which the first keystroke would otherwise do. */
function loadSearchCode(): void {
  searchCatalogue('b', { limit: 1 });
}

/** Builds the search index one slice per task, so that input is handled between slices. */
function startIndexWarmUp(): () => void {
  let timer = setTimeout(indexNextSlice);
  function indexNextSlice(): void {
    timer = setTimeout(warmFoodIndex() ? loadSearchCode : indexNextSlice);
  }
  return () => clearTimeout(timer);
}

export function useFoodUsage(): RecentFoodUsage {
  const startDate = addDays(useToday(), -HISTORY_DAY_COUNT);
  const entries = useRecords('foodEntry', { startDate }).records;
  return useMemo(() => ({ entries, ...summarizeFoodUsage(entries) }), [entries]);
}

/** Returns the user's data that search and the meal parser rank first, and prepares their index. */
export function useFoodHistory(): RecentFoodHistory {
  const usage = useFoodUsage();
  const library = useFoodLibrary();
  useEffect(() => startIndexWarmUp(), []);
  return useMemo(() => ({ ...usage, ...library }), [usage, library]);
}
