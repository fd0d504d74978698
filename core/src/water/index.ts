export {
  createBackdatedDrinkTime,
  createDrinkFields,
  DRINK_PRESETS,
  findLastWrittenDrink,
  QUICK_DRINK_ML,
} from './drinks';
export { createDrinkFormSchema, createWaterGoalFormSchema } from './forms';
export {
  calculateWaterAverage,
  listDailyWaterTotals,
  sumWaterMl,
  type DailyWaterTotal,
} from './totals';
