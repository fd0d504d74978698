export { parseMeal, parsePortion } from './parseMeal';
export type { MealPhrase, ParsedMeal } from './types';
