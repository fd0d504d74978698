import * as z from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_SAVED_MEAL_ITEM_COUNT,
  MEALS,
  PORTION_GRAMS_RANGE,
} from '../constants';
import {
  createRangeSchema,
  createTextSchema,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

const gramsSchema = createRangeSchema(PORTION_GRAMS_RANGE);
/** Null means unknown, which differs from zero. */
const nutrientGramsSchema = z.number().min(0).max(PORTION_GRAMS_RANGE.max).nullable();
const nutrientPer100gSchema = z.number().min(0).max(100).nullable();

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
});
export type MealItem = z.infer<typeof mealItemSchema>;

export const foodEntrySchema = z.object({
  ...recordShape,
  ...mealItemSchema.shape,
  meal: z.enum(MEALS),
  at: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  viaVoice: z.boolean(),
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

export const customFoodSchema = z.object({
  ...recordShape,
  name: createTextSchema(MAX_NAME_LENGTH),
  servingGrams: gramsSchema,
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
