import { searchCatalogue } from '@cairnwell/core/catalogue';
import type { MealItem, Meal } from '@cairnwell/core/entities';
import { buildSuggestedItem, listRecentItems, rebuildItems } from '@cairnwell/core/food';
import type { RecentFoodHistory } from './useFoodHistory';

export function listSearchSuggestions(
  query: string,
  { ownFoods, usageCounts, latestEntries }: RecentFoodHistory,
  limit: number,
): MealItem[] {
  return searchCatalogue(query, { ownFoods, usageCounts, limit }).map((food) =>
    buildSuggestedItem(food, latestEntries.get(food.id)),
  );
}

/** A food that still exists gets its current figures, since the user may have corrected them. */
export function listRecentSuggestions(
  meal: Meal | undefined,
  history: RecentFoodHistory,
  limit: number,
): MealItem[] {
  const items = listRecentItems(history.entries, history.customFoods, meal);
  return rebuildItems(items.slice(0, limit), history);
}
