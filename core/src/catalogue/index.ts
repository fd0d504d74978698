export { toFood } from './customFoods';
export { warmFoodIndex } from './foodIndex';
export { findFoodById, listFoods } from './foods';
export * from './portions';
export { searchFoods } from './search';
export type * from './types';
