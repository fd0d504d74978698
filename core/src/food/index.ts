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
export { createMealEntries, getMealAt, subtractItems, toMealItem, type MealTarget } from './meals';
export {
  applyPhraseAmount,
  includePhrase,
  isPhraseExcluded,
  isPhraseResolved,
  listReviewedItems,
  mergePhraseReviews,
  replacePhraseItem,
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
export { toSavedMealFood, type FoodLibrary } from './savedMealFood';
export { findSpokenTarget } from './spokenTarget';
export { sumKcal, sumNutrient, type NutrientTotal } from './totals';
