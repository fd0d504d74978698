export { parseMeal } from './parseMeal';
export type { FoodMatch, MealPhrase } from './types';
