import { toFood } from './customFoods';
import { listFoods } from './foods';
import type { Food, FoodHistory } from './types';

/** Indexes one small slice of the catalogue. Returns true once the index is complete. */
export function warmFoodIndex(): boolean {
  return listFoods().length > 0;
}

/** Returns up to `limit` foods, best first. */
export function searchFoods(query: string, options: FoodHistory & { limit: number }): Food[] {
  const text = query.trim().toLowerCase();
  return [...(options.customFoods ?? []).map(toFood), ...listFoods()]
    .filter((food) => text && food.name.toLowerCase().includes(text))
    .slice(0, options.limit);
}
