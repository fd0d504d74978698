export {
  createBackdatedDrinkTime,
  createDrinkFields,
  createQuickDrinkTime,
  DRINK_SIZES,
  findLastAddedDrink,
  listDrinks,
  QUICK_DRINK_ML,
  type Drink,
} from './drinks';
export { createDrinkFormSchema, createWaterGoalFormSchema } from './forms';
export {
  buildBuiltInPreset,
  BUILT_IN_DRINKS,
  createDrinkPresetFormSchema,
  type BuiltInDrink,
  type DrinkPresetFields,
} from './presets';
export { calculateRemainingMl, sumWaterMl } from './totals';
