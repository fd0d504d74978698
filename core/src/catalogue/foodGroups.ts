import type { Food, FoodGroup } from './types';

export const MEAT_GROUPS: readonly FoodGroup[] = ['meat', 'fish'];
export const DISH_GROUPS: readonly FoodGroup[] = [
  'homeDishes',
  'soupsSaladsAndSandwiches',
  'takeawaysAndWorldDishes',
];

export function isInGroups(food: Food | undefined, groups: readonly FoodGroup[]): boolean {
  return !!food?.group && groups.includes(food.group);
}
