export { parseMeal } from './parseMeal';
export type * from './types';
