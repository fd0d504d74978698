import { listFruit } from './data/fruit';
import { decodeFoodRow } from './foodRow';
import type { Food } from './types';

let foods: readonly Food[] | undefined;

export function listFoods(): readonly Food[] {
  foods ??= listFruit().map((row) => decodeFoodRow(row, false));
  return foods;
}

export function findFoodById(id: string): Food | undefined {
  return listFoods().find((food) => food.id === id);
}
