export {
  createCustomFoodFormSchema,
  FOOD_KINDS,
  getFoodKind,
  type CustomFoodFormValues,
} from './customFoodForm';
export {
  createAmountSchema,
  createFoodGoalsFormSchema,
  createMealTimeFormSchema,
  createPortionFormSchema,
  createQuickAddFormSchema,
  createSavedMealFormSchema,
  formatPortionRangeMessage,
  isPortionInRange,
  type PortionFormValues,
} from './forms';
export { listRecentItems, QUICK_ADD_FOOD_REF, summarizeFoodUsage, type FoodUsage } from './history';
export {
  createMealEntries,
  getMealAt,
  listRepeatableEntries,
  subtractItems,
  toMealItem,
  type MealTarget,
} from './meals';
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
  type FoodLibrary,
  type WeighedMealItem,
} from './portionEditing';
export { listPortionPresets, type PortionPreset } from './portionPresets';
export { rebuildItems, toSavedMealFood } from './savedMealFood';
export { searchSavedMeals } from './savedMealSearch';
export { findSpokenTarget } from './spokenTarget';
export {
  isSnackDrink,
  NUTRIENTS,
  sumKcal,
  sumNutrient,
  type Nutrient,
  type NutrientTotal,
} from './totals';
