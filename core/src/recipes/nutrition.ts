import { sumBy } from 'es-toolkit/math/sumBy';
import {
  buildMealItem,
  createMetricSelection,
  getSelectionGrams,
  isSelectionInRange,
  toFood,
  type Food,
} from '../catalogue';
import type { CustomFood, MealItem, PrivateRecipe } from '../entities';
import { hasWeight, rebuildItems, sumKcal, type Nutrient, type WeighedMealItem } from '../food';
import { roundTo } from '../numbers';

/** Per serving. A pinch of seasoning that lacks a nutrient does not make the dish's total unknown. */
const MAX_UNKNOWN_INGREDIENT_GRAMS = 2;
const MAIN_INGREDIENT_COUNT = 5;

interface RecipeContents {
  id: string;
  title: string;
  servingCount: number;
  /** Not empty. */
  ingredients: readonly MealItem[];
}

function sumGrams(items: readonly MealItem[]): number {
  return sumBy(items, (item) => item.grams ?? 0);
}

/** `servingGrams` is what one serving weighs as eaten. */
function createServedFood(
  { id, title, servingCount, ingredients }: RecipeContents,
  servingGrams: number,
): Food {
  const rawServingGrams = sumGrams(ingredients) / servingCount;
  const scaleTo100g = (total: number): number => (total * 100) / servingCount / servingGrams;

  function calculateNutrient(nutrient: Nutrient): number | null {
    const unknownGrams = sumGrams(ingredients.filter((item) => item[nutrient] === null));
    if (unknownGrams / servingCount > Math.min(MAX_UNKNOWN_INGREDIENT_GRAMS, rawServingGrams / 2))
      return null;
    return scaleTo100g(sumBy(ingredients, (item) => item[nutrient] ?? 0));
  }

  const food = toFood({
    id: `recipe:${id}`,
    name: title,
    servingGrams,
    kcalPer100g: scaleTo100g(sumKcal(ingredients)),
    proteinPer100g: calculateNutrient('proteinG'),
    fibrePer100g: calculateNutrient('fibreG'),
    carbohydratePer100g: calculateNutrient('carbohydrateG'),
    fatPer100g: calculateNutrient('fatG'),
  });
  return {
    ...food,
    servingGrams: isSelectionInRange(food.defaultSelection) ? servingGrams : undefined,
    isEstimate: ingredients.some((item) => item.isEstimate),
  };
}

/** Presents a shared recipe as a food whose one portion is a serving. */
export function createRecipeFood(recipe: RecipeContents): Food {
  const servingGrams = roundTo(sumGrams(recipe.ingredients) / recipe.servingCount, 0);
  return createServedFood(recipe, Math.max(1, servingGrams));
}

/**
 * Presents a private recipe as a food that is logged by the serving, as a fraction of the batch or by
 * weight. Ingredients take their current figures. Without `cookedGrams` the batch weighs what they do.
 */
export function toPrivateRecipeFood(
  recipe: Pick<PrivateRecipe, 'id' | 'title' | 'ingredients' | 'servingCount' | 'cookedGrams'>,
  customFoods: readonly CustomFood[],
): Food {
  const ingredients = rebuildItems(recipe.ingredients, { customFoods, ownFoods: [] });
  const servingCount = recipe.servingCount ?? 1;
  const batchGrams = recipe.cookedGrams ?? Math.max(1, sumGrams(ingredients));
  const batch = { label: 'batch', pluralLabel: 'batches', grams: batchGrams };
  const food = createServedFood(
    { ...recipe, ingredients, servingCount },
    Math.max(1, roundTo(batchGrams / servingCount, 1)),
  );
  if (recipe.servingCount !== null && food.servingGrams !== undefined)
    return { ...food, portions: [...food.portions, batch] };
  return {
    ...food,
    servingGrams: undefined,
    portions: [batch],
    defaultSelection: createMetricSelection(food, 100),
  };
}

/** Returns one serving of a recipe's `food`, or 100 g if it has no servings. */
export function buildDefaultItem(food: Food): WeighedMealItem {
  const selection = food.defaultSelection;
  return { ...buildMealItem(food, selection), grams: getSelectionGrams(selection) };
}

/** The server and the food log both take a shared recipe's figures from here. */
export function calculateServing(recipe: RecipeContents): WeighedMealItem {
  return buildDefaultItem(createRecipeFood(recipe));
}

/** Returns the `foodRef` of the heaviest ingredients, heaviest first. */
export function listMainFoodRefs(ingredients: readonly MealItem[]): string[] {
  return ingredients
    .filter(hasWeight)
    .sort((first, second) => second.grams - first.grams)
    .slice(0, MAIN_INGREDIENT_COUNT)
    .map(({ foodRef }) => foodRef);
}
