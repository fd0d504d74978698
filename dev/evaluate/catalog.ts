import { listFoods, type Food } from '@cairnwell/core/catalogue';

export function evaluateCase(): { foods: readonly Food[] } {
  return { foods: listFoods() };
}
