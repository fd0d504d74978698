export { toFood } from './customFoods';
export { warmFoodIndex } from './foodIndex';
export { findFoodById, listFoods } from './foods';
export {
  buildMealItem,
  createMetricSelection,
  formatSelection,
  getSelectionGrams,
  isSelectionInRange,
  isSelectionUnusual,
} from './portions';
export { searchCatalogue } from './search';
export { listSpellings } from './vocabulary';
export type { Food, FoodGroup, FoodHistory, Portion, PortionSelection } from './types';
