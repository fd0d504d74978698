export {
  createBackdatedDrinkTime,
  createDrinkFields,
  DRINK_SIZES,
  findLastAddedDrink,
  listDrinks,
  QUICK_DRINK_ML,
  type Drink,
} from './drinks';
export { createDrinkFormSchema, createWaterGoalFormSchema } from './forms';
export {
  calculateRemainingMl,
  calculateWaterAverage,
  listDailyWaterTotals,
  sumWaterMl,
  type DailyWaterTotal,
} from './totals';
