export { toFood } from './customFoods';
export { findFoodById, listFoods } from './foods';
export * from './portions';
export { searchFoods, warmFoodIndex } from './search';
export type * from './types';
