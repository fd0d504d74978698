import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { CustomFood, FoodEntry, MealItem, Meal } from '../entities';
import { findCustomFood } from '../products';
import { toMealItem } from './meals';

/** The `foodRef` of every quick add, which refers to no food. */
export const QUICK_ADD_FOOD_REF = 'quick-add';

export interface FoodUsage {
  /** Number of entries by `foodRef`. */
  usageCounts: ReadonlyMap<string, number>;
  /** The newest entry by `foodRef`. */
  latestEntries: ReadonlyMap<string, FoodEntry>;
}

/** `entries` must be in ascending time order. */
export function summarizeFoodUsage(entries: readonly FoodEntry[]): FoodUsage {
  const usageCounts = new Map<string, number>();
  const latestEntries = new Map<string, FoodEntry>();
  for (const entry of entries) {
    usageCounts.set(entry.foodRef, (usageCounts.get(entry.foodRef) ?? 0) + 1);
    latestEntries.set(entry.foodRef, entry);
  }
  return { usageCounts, latestEntries };
}

/**
 * Returns each food once, with its last portion: those eaten at `meal` and then the others, newest
 * first. `customFoods` with one barcode are one food. `entries` must be in ascending time order.
 */
export function listRecentItems(
  entries: readonly FoodEntry[],
  customFoods: readonly CustomFood[],
  meal?: Meal,
): MealItem[] {
  const { latestEntries } = summarizeFoodUsage(entries);
  const newestFirst = entries.filter((entry) => entry.foodRef !== QUICK_ADD_FOOD_REF).reverse();
  const rankedEntries = [...newestFirst.filter((entry) => entry.meal === meal), ...newestFirst];
  const recentEntries = new Set(
    rankedEntries.map((entry) => latestEntries.get(entry.foodRef) ?? entry),
  );
  return uniqBy(
    [...recentEntries],
    ({ foodRef }) => findCustomFood(customFoods, foodRef)?.id ?? foodRef,
  ).map(toMealItem);
}
