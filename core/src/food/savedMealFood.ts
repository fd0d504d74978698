import { sumBy } from 'es-toolkit/math/sumBy';
import { buildMealItem, getSelectionGrams, type Food } from '../catalogue';
import type { CustomFood, MealItem, SavedMeal } from '../entities';
import { roundTo } from '../numbers';
import { findFood, hasWeight, resolveFood, restoreSelection } from './portionEditing';

/** Stands for the weight of a quick add, which has none, so that a meal can be scaled. */
const NOMINAL_ITEM_GRAMS = 100;

/** The user's own foods, as they are matched and as they are stored. */
export interface FoodLibrary {
  ownFoods: readonly Food[];
  customFoods: readonly CustomFood[];
}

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

/** Multiplies `item` by `factor`, with its food's current figures if that food still exists. */
function scaleItem(item: MealItem, factor: number, customFoods: readonly CustomFood[]): MealItem {
  if (factor === 1 && !findFood(item.foodRef, customFoods)) return item;
  if (hasWeight(item)) {
    const food = resolveFood(item, customFoods);
    const { portion, count } = restoreSelection(food, item);
    return buildMealItem(food, { portion, count: count * factor });
  }
  const nutrients = mapNutrients((field) =>
    item[field] === null ? null : roundTo(item[field] * factor, 1),
  );
  return { ...item, ...nutrients, kcal: Math.round(item.kcal * factor) };
}

/** Presents `savedMeal` as one food, which the meal parser can match. */
export function toSavedMealFood(
  { id, name, items }: SavedMeal,
  customFoods: readonly CustomFood[],
): Food {
  const components = items.map((item) => scaleItem(item, 1, customFoods));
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
  return { ...resolveFood(totalItem, []), aliases: [`usual ${name}`], components };
}

/** Replaces an item of a saved meal in `ownFoods` by that share of each of its foods. */
export function expandSavedMeal(
  item: MealItem,
  { ownFoods, customFoods }: FoodLibrary,
): MealItem[] {
  const food = ownFoods.find(({ id }) => id === item.foodRef);
  if (!food?.components || !hasWeight(item)) return [item];
  const factor = roundTo(item.grams / getSelectionGrams(food.defaultSelection), 2);
  return food.components.map((component) => scaleItem(component, factor, customFoods));
}
