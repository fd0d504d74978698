import * as z from 'zod';
import {
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_SAVED_MEAL_ITEM_COUNT,
  mealItemSchema,
  privateRecipeSchema,
  type MealItem,
  type PrivateRecipe,
} from '../entities';
import { createAmountSchema, NUTRIENTS, sumKcal, sumNutrient } from '../food';
import { allowBlank, createTypedNumberSchema } from '../forms';
import {
  recipeInputSchema,
  SERVING_COUNT_RANGE,
  toIngredientInputs,
  type RecipeInput,
} from './recipeInput';

const DEFAULT_SERVING_COUNT = 2;
const FAT_KCAL_PER_GRAM = 9;

export type RecipeFields = Omit<PrivateRecipe, 'id' | 'updatedAt' | 'createdAt' | 'sharedRecipeId'>;

/** The input of the recipe editor, for a private recipe and for a shared one. */
export interface RecipeFormValues {
  title: string;
  servingCount: string;
  /** Private recipes only. */
  cookedGrams: string;
  ingredients: MealItem[];
  /** One per line. */
  textIngredients: string;
  steps: string;
  /** Shared recipes only. */
  authorName: string | null;
}

export function toRecipeFormValues(recipe?: RecipeFields): RecipeFormValues {
  return {
    title: recipe?.title ?? '',
    servingCount: String(recipe ? (recipe.servingCount ?? '') : DEFAULT_SERVING_COUNT),
    cookedGrams: String(recipe?.cookedGrams ?? ''),
    ingredients: recipe?.ingredients ?? [],
    textIngredients: recipe?.textIngredients.join('\n') ?? '',
    steps: recipe?.steps ?? '',
    authorName: null,
  };
}

const { shape } = privateRecipeSchema;

const textIngredientsSchema = allowBlank(
  createTextSchema(MAX_SAVED_MEAL_ITEM_COUNT * MAX_NAME_LENGTH),
)
  .transform((text) =>
    (text ?? '')
      .split(/[\r\n]+/)
      .map((line) => line.trim())
      .filter(Boolean),
  )
  .refine(
    (lines) => shape.textIngredients.safeParse(lines).success,
    `Use up to ${MAX_SAVED_MEAL_ITEM_COUNT} lines, each of ${MAX_NAME_LENGTH} characters or fewer.`,
  );

/** The fields by which a recipe is divided. */
export const recipeYieldSchema = z
  .object({
    servingCount: allowBlank(createAmountSchema(shape.servingCount.unwrap(), 'servings')),
    cookedGrams: allowBlank(createAmountSchema(shape.cookedGrams.unwrap().min(1), 'g')),
    ingredients: z
      .array(mealItemSchema)
      .min(1, 'Add at least one ingredient.')
      .max(MAX_SAVED_MEAL_ITEM_COUNT, `Use ${MAX_SAVED_MEAL_ITEM_COUNT} ingredients or fewer.`),
  })
  .refine(({ servingCount, cookedGrams }) => (servingCount ?? cookedGrams) !== null, {
    path: ['servingCount'],
    message: 'Enter the servings or the cooked weight.',
  })
  .refine(
    ({ cookedGrams, ingredients }) =>
      cookedGrams === null || cookedGrams >= calculateMinCookedGrams(ingredients),
    {
      path: ['cookedGrams'],
      message: 'That is too light for these ingredients. Enter the whole dish in grams.',
    },
  );

/** Cooking removes water only, so a dish outweighs each of its nutrients and is no richer than fat. */
function calculateMinCookedGrams(ingredients: readonly MealItem[]): number {
  const nutrientGrams = NUTRIENTS.map((nutrient) => sumNutrient(ingredients, nutrient).grams ?? 0);
  return Math.max(...nutrientGrams, sumKcal(ingredients) / FAT_KCAL_PER_GRAM);
}

export const privateRecipeFormSchema: z.ZodType<RecipeFields, RecipeFormValues> = recipeYieldSchema
  .safeExtend({
    title: createTextSchema(MAX_NAME_LENGTH, 'Give it a title.'),
    textIngredients: textIngredientsSchema,
    steps: allowBlank(shape.steps.unwrap()),
    authorName: z.string().nullable(),
  })
  .transform(({ authorName, ...fields }) => fields);

export const sharedRecipeFormSchema: z.ZodType<RecipeInput, RecipeFormValues> = recipeInputSchema
  .extend({
    servingCount: createTypedNumberSchema(
      recipeInputSchema.shape.servingCount,
      `Enter a whole number from ${SERVING_COUNT_RANGE.min} to ${SERVING_COUNT_RANGE.max}.`,
    ),
    cookedGrams: z.string(),
    ingredients: recipeYieldSchema.shape.ingredients,
    textIngredients: textIngredientsSchema,
  })
  .transform((values): RecipeInput => ({ ...values, ingredients: toIngredientInputs(values) }))
  .pipe(recipeInputSchema);
