export {
  createCustomFoodFormSchema,
  createFoodGoalsFormSchema,
  createMealTimeFormSchema,
  createPortionFormSchema,
  createQuickAddFormSchema,
  createSavedMealFormSchema,
  formatPortionRangeMessage,
  isPortionInRange,
} from './forms';
export { listRecentItems, QUICK_ADD_FOOD_REF, summarizeFoodUsage, type FoodUsage } from './history';
export {
  createMealEntries,
  findSpokenMeal,
  getMealAt,
  subtractItems,
  toMealItem,
  type MealTarget,
} from './meals';
export {
  isPhraseResolved,
  listReviewedItems,
  mergePhraseReviews,
  type PhraseReview,
} from './phraseReview';
export {
  buildSuggestedItem,
  convertCount,
  findFood,
  hasWeight,
  isMetricPortion,
  listPortions,
  resolveFood,
  restoreSelection,
  stepCount,
  type WeighedMealItem,
} from './portionEditing';
export { sumKcal, sumNutrient, type NutrientTotal } from './totals';
