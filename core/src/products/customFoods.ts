import { greatest, group } from 'd3-array';
import type { CustomFood } from '../entities';
import { getItemCode } from './barcode';
import type { Product } from './contracts';

/** The starting amount of a food whose label gives no serving. */
export const DEFAULT_SERVING_GRAMS = 100;

/** A food that the account has stored, or a product that only the server has. */
export type PackagedFood = CustomFood | Product;

export function isStoredFood(food: PackagedFood): food is CustomFood {
  return 'id' in food;
}

/** Returns a stored food as it is, and for a product the unedited copy to store under `newId`. */
export function toCustomFood(food: PackagedFood, newId: string): CustomFood {
  if (isStoredFood(food)) return food;
  return {
    ...food,
    id: newId,
    updatedAt: 0,
    origin: 'openFoodFacts',
    hasServing: food.servingGrams !== null,
    servingGrams: food.servingGrams ?? DEFAULT_SERVING_GRAMS,
  };
}

/** The user's own version outranks any copy; otherwise the later edit does. */
function comparePrecedence(first: CustomFood, second: CustomFood): number {
  return (
    Number(first.origin === 'user') - Number(second.origin === 'user') ||
    first.updatedAt - second.updatedAt
  );
}

export function findFoodByBarcode(
  customFoods: readonly CustomFood[],
  barcode: string,
): CustomFood | undefined {
  const itemCode = getItemCode(barcode);
  return greatest(
    customFoods.filter((food) => food.barcode && getItemCode(food.barcode) === itemCode),
    comparePrecedence,
  );
}

/** Keeps one food per barcode. Phones that have not synced can each store one. */
export function listPreferredFoods(customFoods: readonly CustomFood[]): CustomFood[] {
  const groups = group(customFoods, ({ id, barcode }) => (barcode ? getItemCode(barcode) : id));
  return [...groups.values()].flatMap((foods) => greatest(foods, comparePrecedence) ?? []);
}

/** Returns the food with `id`, or the one that takes precedence for its barcode. */
export function findCustomFood(
  customFoods: readonly CustomFood[],
  id: string,
): CustomFood | undefined {
  const food = customFoods.find((candidate) => candidate.id === id);
  return food?.barcode ? findFoodByBarcode(customFoods, food.barcode) : food;
}
