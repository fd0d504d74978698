import * as z from 'zod';
import {
  DRINK_ML_RANGE,
  FOOD_ORIGINS,
  MAX_NAME_LENGTH,
  MAX_SAVED_MEAL_ITEM_COUNT,
  MEALS,
  PORTION_GRAMS_RANGE,
} from '../constants';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

const gramsSchema = createRangeSchema(PORTION_GRAMS_RANGE);
/** Null means unknown, which differs from zero. */
const nutrientGramsSchema = z.number().min(0).max(PORTION_GRAMS_RANGE.max).nullable();
const nutrientPer100gSchema = z.number().min(0).max(100).nullable();

const fluidMlSchema = createRangeSchema(DRINK_ML_RANGE).int();

/** One portion with its nutrients copied in, so that a catalogue change never rewrites history. */
export const mealItemSchema = z.object({
  foodRef: createTextSchema(MAX_NAME_LENGTH),
  name: createTextSchema(MAX_NAME_LENGTH),
  /** Null for a quick add, which has no weight. */
  grams: gramsSchema.nullable(),
  portionLabel: createTextSchema(MAX_NAME_LENGTH).nullable(),
  kcal: z.number().min(0).max(50_000),
  proteinG: nutrientGramsSchema,
  fibreG: nutrientGramsSchema,
  carbohydrateG: nutrientGramsSchema,
  fatG: nutrientGramsSchema,
  isEstimate: z.boolean(),
  /** What the portion adds to the day's fluids. Present on a non-alcoholic drink only. */
  fluidMl: fluidMlSchema.nullish(),
  /** The weight of one serving, for a food that the phone cannot look up, such as a shared recipe. */
  servingGrams: gramsSchema.nullish(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

export const foodEntrySchema = z.object({
  ...recordShape,
  ...mealItemSchema.shape,
  meal: z.enum(MEALS),
  at: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  viaVoice: z.boolean(),
  /** Null when unknown. */
  createdAt: timestampSchema.nullable(),
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

export const customFoodSchema = z.object({
  ...recordShape,
  name: createTextSchema(MAX_NAME_LENGTH),
  brand: createTextSchema(MAX_NAME_LENGTH).nullable(),
  /** Normalised, so that every symbology of one product gives the same digits. */
  barcode: z
    .string()
    .regex(/^\d{1,24}$/)
    .nullable(),
  /** `openFoodFacts` marks an unedited copy of a product, which keeps it available offline. */
  origin: z.enum(FOOD_ORIGINS),
  /** Its amounts are in millilitres. */
  isDrink: z.boolean(),
  isAlcoholic: z.boolean(),
  /** False when the label gives no serving; `servingGrams` is then only a starting amount. */
  hasServing: z.boolean(),
  servingGrams: gramsSchema,
  packGrams: z.number().positive().max(100_000).nullable(),
  kcalPer100g: z.number().min(0).max(900),
  proteinPer100g: nutrientPer100gSchema,
  fibrePer100g: nutrientPer100gSchema,
  carbohydratePer100g: nutrientPer100gSchema,
  fatPer100g: nutrientPer100gSchema,
});
export type CustomFood = z.infer<typeof customFoodSchema>;

export const savedMealSchema = z.object({
  ...recordShape,
  name: createTextSchema(MAX_NAME_LENGTH),
  items: z.array(mealItemSchema).min(1).max(MAX_SAVED_MEAL_ITEM_COUNT),
});
export type SavedMeal = z.infer<typeof savedMealSchema>;

export const privateRecipeSchema = z.object({
  ...recordShape,
  title: createTextSchema(MAX_NAME_LENGTH),
  ingredients: z.array(mealItemSchema).max(MAX_SAVED_MEAL_ITEM_COUNT),
  /** Ingredients without figures, such as "a pinch of salt". */
  textIngredients: z.array(createTextSchema(MAX_NAME_LENGTH)).max(MAX_SAVED_MEAL_ITEM_COUNT),
  steps: createTextSchema(10_000).nullable(),
  /** Null when the recipe is divided by `cookedGrams` alone. */
  servingCount: z.int().min(1).max(100).nullable(),
  cookedGrams: z.number().positive().max(100_000).nullable(),
  sharedRecipeId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type PrivateRecipe = z.infer<typeof privateRecipeSchema>;

/** One of the user's own drinks. With `item` it logs a food entry of `ml` fluid, otherwise water. */
export const drinkPresetSchema = z.object({
  ...recordShape,
  name: createTextSchema(MAX_NAME_LENGTH),
  ml: fluidMlSchema,
  item: mealItemSchema.nullable(),
  createdAt: timestampSchema,
});
export type DrinkPreset = z.infer<typeof drinkPresetSchema>;
