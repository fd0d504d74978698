export { toFood } from './customFoods';
export { warmFoodIndex } from './foodIndex';
export { findFoodById, listFoods } from './foods';
export {
  buildFoodItem,
  createMetricSelection,
  formatSelection,
  getSelectionGrams,
  isSelectionInRange,
} from './portions';
export { searchFoods } from './search';
export type { Food, FoodGroup, FoodHistory, Portion, PortionSelection } from './types';
