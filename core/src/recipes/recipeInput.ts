import { partition } from 'es-toolkit/array/partition';
import * as z from 'zod';
import { buildMealItem, createMetricSelection, findFoodById } from '../catalogue';
import { createTextSchema, mealItemSchema, type MealItem, type PrivateRecipe } from '../entities';
import { buildSuggestedItem } from '../food';
import { postInputSchema } from '../moderation';

export const SERVING_COUNT_RANGE = { min: 1, max: 20 } as const;
const MAX_INGREDIENT_COUNT = 40;
const MAX_STEPS_LENGTH = 4000;
const LIST_MARKER_PATTERN = /^(?:(?:step\s*)?\d{1,2}[.):](?!\d)\s*|[-*•]\s+)(?=\S)/i;

export type IngredientLists = Pick<PrivateRecipe, 'ingredients' | 'textIngredients'>;

/** The `foodRef` of an ingredient whose name and figures are the author's. */
const AUTHOR_FOOD_REF = 'author';
/** The `foodRef` of an ingredient that has a name and no figures. */
const TEXT_FOOD_REF = 'text';

const ingredientInputSchema = z.union([
  mealItemSchema
    .omit({ fluidMl: true, servingGrams: true, isEstimate: true })
    .extend({ foodRef: z.literal(AUTHOR_FOOD_REF), grams: mealItemSchema.shape.grams.unwrap() }),
  z.object({ foodRef: z.literal(TEXT_FOOD_REF), text: mealItemSchema.shape.name }),
  mealItemSchema.pick({ foodRef: true, grams: true, portionLabel: true }),
]);
type IngredientInput = z.infer<typeof ingredientInputSchema>;

/** Omits the ids of the user's own foods, which stay private. */
export function toIngredientInputs({
  ingredients,
  textIngredients,
}: IngredientLists): IngredientInput[] {
  return [
    ...ingredients.map((item) =>
      findFoodById(item.foodRef) ? item : { ...item, foodRef: AUTHOR_FOOD_REF },
    ),
    ...textIngredients.map((text) => ({ foodRef: TEXT_FOOD_REF, text }) as const),
  ];
}

/** Splits the ingredients of a shared recipe into the two lists that a private one has. */
export function toIngredientLists(items: readonly MealItem[]): IngredientLists {
  const [textItems, ingredients] = partition(items, ({ foodRef }) => foodRef === TEXT_FOOD_REF);
  return { ingredients, textIngredients: textItems.map(({ name }) => name) };
}

/** Returns the words in `inputs` that the author wrote, which moderation must check. */
export function joinAuthorText(inputs: readonly IngredientInput[]): string {
  return resolveIngredients(inputs)
    .filter(({ foodRef }) => !findFoodById(foodRef))
    .map(({ name, portionLabel }) => `${name} ${portionLabel ?? ''}`)
    .join('\n');
}

function createTextItem(name: string): MealItem {
  const figures = { kcal: 0, proteinG: 0, fibreG: 0, carbohydrateG: 0, fatG: 0 };
  return {
    foodRef: TEXT_FOOD_REF,
    name,
    grams: null,
    portionLabel: null,
    isEstimate: false,
    ...figures,
  };
}

/**
 * Takes the name and nutrients of a catalogue food from the catalogue, and replaces a `portionLabel`
 * that does not describe its `grams`. The author's figures count as estimates. Omits an unknown food.
 */
export function resolveIngredients(inputs: readonly IngredientInput[]): MealItem[] {
  return inputs.flatMap((input) => {
    if ('text' in input) return createTextItem(input.text);
    if ('kcal' in input && input.foodRef === AUTHOR_FOOD_REF) return { ...input, isEstimate: true };
    const { foodRef, grams, portionLabel } = input;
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
    .max(MAX_INGREDIENT_COUNT, `Use ${MAX_INGREDIENT_COUNT} ingredients or fewer.`)
    .refine((inputs) => inputs.some((input) => !('text' in input)), 'Add at least one ingredient.')
    .refine(
      (inputs) => resolveIngredients(inputs).length === inputs.length,
      'Choose each ingredient from the food list.',
    ),
  steps: createTextSchema(MAX_STEPS_LENGTH, 'Describe how to make it.'),
});
export type RecipeInput = z.infer<typeof recipeInputSchema>;
