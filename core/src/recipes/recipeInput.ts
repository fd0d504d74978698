import * as z from 'zod';
import { buildMealItem, createMetricSelection, findFoodById } from '../catalogue';
import { createTextSchema, mealItemSchema, type MealItem } from '../entities';
import { buildSuggestedItem } from '../food';
import { createTypedNumberSchema } from '../forms';
import { postInputSchema } from '../moderation';

export const SERVING_COUNT_RANGE = { min: 1, max: 20 } as const;
const MAX_INGREDIENT_COUNT = 40;
const MAX_STEPS_LENGTH = 4000;
const LIST_MARKER_PATTERN = /^(?:(?:step\s*)?\d{1,2}[.):](?!\d)\s*|[-*•]\s+)(?=\S)/i;

const ingredientInputSchema = mealItemSchema.pick({
  foodRef: true,
  grams: true,
  portionLabel: true,
});
type IngredientInput = z.infer<typeof ingredientInputSchema>;

/**
 * Takes names and nutrients from the catalogue, and omits an input that is not in it. A
 * `portionLabel` that does not describe `grams` is replaced by the weight.
 */
export function resolveIngredients(inputs: readonly IngredientInput[]): MealItem[] {
  return inputs.flatMap(({ foodRef, grams, portionLabel }) => {
    const food = findFoodById(foodRef);
    if (!food || grams === null) return [];
    const weighedItem = buildMealItem(food, createMetricSelection(food, grams));
    return buildSuggestedItem(food, { ...weighedItem, portionLabel });
  });
}

/** Returns one step per non-blank line, without the number or bullet that the author typed. */
export function splitSteps(steps: string): string[] {
  return steps
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter(Boolean);
}

const servingCountSchema = z.int().min(SERVING_COUNT_RANGE.min).max(SERVING_COUNT_RANGE.max);

export const recipeInputSchema = postInputSchema.extend({
  servingCount: servingCountSchema,
  ingredients: z
    .array(ingredientInputSchema)
    .min(1, 'Add at least one ingredient.')
    .max(MAX_INGREDIENT_COUNT, `Use ${MAX_INGREDIENT_COUNT} ingredients or fewer.`)
    .refine(
      (inputs) => resolveIngredients(inputs).length === inputs.length,
      'Choose each ingredient from the food list.',
    ),
  steps: createTextSchema(MAX_STEPS_LENGTH, 'Describe how to make it.'),
});
export type RecipeInput = z.infer<typeof recipeInputSchema>;

export const recipeFormSchema = recipeInputSchema.extend({
  servingCount: createTypedNumberSchema(
    servingCountSchema,
    `Enter a whole number from ${SERVING_COUNT_RANGE.min} to ${SERVING_COUNT_RANGE.max}.`,
  ),
});
export type RecipeFormValues = z.input<typeof recipeFormSchema>;
