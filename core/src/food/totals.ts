import { sumBy } from 'es-toolkit/math/sumBy';
import type { FoodEntry, MealItem } from '../entities';

export const NUTRIENTS = ['proteinG', 'fibreG', 'carbohydrateG', 'fatG'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

export interface NutrientTotal {
  /** Null when no item states the nutrient. */
  grams: number | null;
  /** Some items do not state the nutrient, so `grams` is a lower bound. */
  isPartial: boolean;
}

/** True for a drink outside the main meals, which is how Water's presets are logged. */
export function isSnackDrink({ meal, fluidMl }: FoodEntry): boolean {
  return meal === 'snack' && Boolean(fluidMl);
}

export function sumKcal(items: readonly MealItem[]): number {
  return sumBy(items, (item) => item.kcal);
}

export function sumNutrient(items: readonly MealItem[], nutrient: Nutrient): NutrientTotal {
  const unknownCount = items.filter((item) => item[nutrient] === null).length;
  const grams = sumBy(items, (item) => item[nutrient] ?? 0);
  if (unknownCount > 0 && unknownCount === items.length) return { grams: null, isPartial: false };
  return { grams, isPartial: unknownCount > 0 };
}
