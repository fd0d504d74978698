import { sumBy } from 'es-toolkit/math/sumBy';
import { buildMealItem, toFood, type Food } from '../catalogue';
import { PORTION_GRAMS_RANGE, type MealItem } from '../entities';
import { sumKcal, type WeighedMealItem } from '../food';
import { roundTo } from '../numbers';

/** Per serving. A pinch of seasoning that lacks a nutrient does not make the dish's total unknown. */
const MAX_UNKNOWN_INGREDIENT_GRAMS = 2;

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

/** Presents a recipe as a food whose one portion is a serving. */
export function createRecipeFood({ id, title, servingCount, ingredients }: RecipeContents): Food {
  const exactGrams = sumGrams(ingredients) / servingCount;
  const servingGrams = Math.max(1, roundTo(exactGrams, 0));
  const scaleTo100g = (total: number): number => (total * 100) / servingCount / servingGrams;

  function calculateNutrient(
    nutrient: 'proteinG' | 'fibreG' | 'carbohydrateG' | 'fatG',
  ): number | null {
    const unknownGrams = sumGrams(ingredients.filter((item) => item[nutrient] === null));
    if (unknownGrams / servingCount > Math.min(MAX_UNKNOWN_INGREDIENT_GRAMS, exactGrams / 2))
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
    servingGrams: Math.min(servingGrams, PORTION_GRAMS_RANGE.max),
    isEstimate: ingredients.some((item) => item.isEstimate),
  };
}

/** The server, the form's preview and the food log all take a serving's figures from here. */
export function calculateServing(recipe: RecipeContents): WeighedMealItem {
  const food = createRecipeFood(recipe);
  const selection = food.defaultSelection;
  return { ...buildMealItem(food, selection), grams: selection.portion.grams };
}
