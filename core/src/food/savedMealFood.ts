import { sumBy } from 'es-toolkit/math/sumBy';
import { buildMealItem, createMetricSelection, getSelectionGrams, type Food } from '../catalogue';
import type { MealItem, SavedMeal } from '../entities';
import { PORTION_GRAMS_RANGE } from '../entities/constants';
import { roundTo } from '../numbers';
import {
  findFood,
  hasWeight,
  resolveFood,
  restoreSelection,
  type FoodLibrary,
} from './portionEditing';

/** Stands for the weight of a quick add, which has none, so that a meal can be scaled. */
const NOMINAL_ITEM_GRAMS = 100;

type NutrientField = 'proteinG' | 'fibreG' | 'carbohydrateG' | 'fatG';

function mapNutrients(
  getAmount: (field: NutrientField) => number | null,
): Pick<MealItem, NutrientField> {
  return {
    proteinG: getAmount('proteinG'),
    fibreG: getAmount('fibreG'),
    carbohydrateG: getAmount('carbohydrateG'),
    fatG: getAmount('fatG'),
  };
}

function scaleItem(item: MealItem, factor: number, library: FoodLibrary): MealItem {
  if (factor === 1 && !findFood(item.foodRef, library)) return item;
  if (hasWeight(item)) {
    const food = resolveFood(item, library);
    const { portion, count } = restoreSelection(food, item);
    return buildMealItem(
      food,
      item.grams * factor < PORTION_GRAMS_RANGE.min
        ? createMetricSelection(food, PORTION_GRAMS_RANGE.min)
        : { portion, count: count * factor },
    );
  }
  const nutrients = mapNutrients((field) =>
    item[field] === null ? null : roundTo(item[field] * factor, 1),
  );
  return { ...item, ...nutrients, kcal: Math.round(item.kcal * factor) };
}

/** Multiplies `items` by `factor`, each with its food's current figures if that food still exists. */
export function rebuildItems(
  items: readonly MealItem[],
  library: FoodLibrary,
  factor = 1,
): MealItem[] {
  return items.map((item) => scaleItem(item, factor, library));
}

/** Presents `savedMeal` as one food, which the meal parser can match. */
export function toSavedMealFood({ id, name, items }: SavedMeal, library: FoodLibrary): Food {
  const components = rebuildItems(items, library);
  const totalItem = {
    foodRef: id,
    name,
    grams: sumBy(components, ({ grams }) => grams ?? NOMINAL_ITEM_GRAMS),
    portionLabel: null,
    kcal: sumBy(components, ({ kcal }) => kcal),
    isEstimate: components.some(({ isEstimate }) => isEstimate),
    ...mapNutrients((field) =>
      components.some((item) => item[field] === null)
        ? null
        : sumBy(components, (item) => item[field] ?? 0),
    ),
  };
  return {
    ...resolveFood(totalItem, { ownFoods: [], customFoods: [] }),
    aliases: [`usual ${name}`],
    components,
  };
}

/** Replaces an item of a saved meal in `library` by that share of each of its foods. */
export function expandSavedMeal(item: MealItem, library: FoodLibrary): MealItem[] {
  const food = library.ownFoods.find(({ id }) => id === item.foodRef);
  if (!food?.components || !hasWeight(item)) return [item];
  const factor = roundTo(item.grams / getSelectionGrams(food.defaultSelection), 2);
  return rebuildItems(food.components, library, factor);
}
