import { searchCatalogue } from '@cairnwell/core/catalogue';
import type { MealItem, Meal } from '@cairnwell/core/entities';
import { buildSuggestedItem, findFood, listRecentItems } from '@cairnwell/core/food';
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
  { entries, customFoods }: RecentFoodHistory,
  limit: number,
): MealItem[] {
  return listRecentItems(entries, meal)
    .slice(0, limit)
    .map((item) => {
      const food = findFood(item.foodRef, customFoods);
      return food ? buildSuggestedItem(food, item) : item;
    });
}
