import {
  buildMealItem,
  createMetricSelection,
  findFoodById,
  formatSelection,
  getSelectionGrams,
  isSelectionInRange,
  toFood,
  type Food,
  type Portion,
  type PortionSelection,
} from '../catalogue';
import type { CustomFood, MealItem } from '../entities';
import { roundTo } from '../numbers';
import { findCustomFood } from '../products';

const METRIC_STEP = 10;
const FRACTIONAL_COUNTS = [0.25, 0.5, 1, 1.5];
/** A count carries over between portions whose weights are within this ratio: a slice, a crumpet. */
const MAX_SIMILAR_PORTION_RATIO = 2;

export type WeighedMealItem = MealItem & { grams: number };

export function hasWeight(item: MealItem): item is WeighedMealItem {
  return item.grams !== null;
}

export function isMetricPortion(portion: Portion): boolean {
  return portion.pluralLabel === undefined;
}

/** The user's own foods, as they are matched and as they are stored. */
export interface FoodLibrary {
  ownFoods: readonly Food[];
  customFoods: readonly CustomFood[];
}

export function findFood(
  foodRef: string,
  { ownFoods, customFoods }: FoodLibrary,
): Food | undefined {
  const customFood = findCustomFood(customFoods, foodRef);
  if (customFood) return toFood(customFood);
  return ownFoods.find(({ id }) => id === foodRef) ?? findFoodById(foodRef);
}

/** Returns the food of `item`. A shared recipe or a removed food is derived from `item` itself. */
export function resolveFood(item: WeighedMealItem, library: FoodLibrary): Food {
  const scaleTo100g = (amount: number | null): number | null =>
    amount === null ? null : (amount * 100) / item.grams;
  const portion = item.servingGrams
    ? { label: 'serving', pluralLabel: 'servings', grams: item.servingGrams }
    : { label: 'portion', pluralLabel: 'portions', grams: item.grams };
  const isFluid = Boolean(item.fluidMl);
  return (
    findFood(item.foodRef, library) ?? {
      id: item.foodRef,
      name: item.name,
      group: 'custom',
      aliases: [],
      portions: [portion],
      defaultSelection: { portion, count: 1 },
      commonness: 1,
      kcalPer100g: (item.kcal * 100) / item.grams,
      proteinPer100g: scaleTo100g(item.proteinG),
      fibrePer100g: scaleTo100g(item.fibreG),
      carbohydratePer100g: scaleTo100g(item.carbohydrateG),
      fatPer100g: scaleTo100g(item.fatG),
      isEstimate: item.isEstimate,
      isDrink: isFluid,
      isFluid,
      servingGrams: item.servingGrams ?? undefined,
    }
  );
}

/** Recovers the household measure of `item`, or its weight if `food` has no such measure. */
export function restoreSelection(food: Food, item: WeighedMealItem): PortionSelection {
  // Two servings stay two servings after the recipe is divided differently.
  const getLoggedGrams = ({ label, grams }: Portion): number =>
    label === 'serving' ? (item.servingGrams ?? grams) : grams;
  return (
    food.portions
      .map((portion) => ({ portion, count: roundTo(item.grams / getLoggedGrams(portion), 2) }))
      .find((selection) => formatSelection(selection) === item.portionLabel) ??
    createMetricSelection(food, item.grams)
  );
}

/**
 * Expresses `selection` of `sourceFood` for `targetFood`: the same count of a like portion, or else
 * the same weight. Returns undefined for a default amount that `targetFood` has no measure for.
 */
export function transferSelection(
  selection: PortionSelection,
  sourceFood: Food,
  targetFood: Food,
): PortionSelection | undefined {
  const { portion, count } = selection;
  const metricSelection = createMetricSelection(targetFood, getSelectionGrams(selection));
  if (isMetricPortion(portion)) return metricSelection;
  const samePortion = targetFood.portions.find(({ label }) => label === portion.label);
  if (samePortion) return { portion: samePortion, count };
  if (count <= 1 && formatSelection(selection) === formatSelection(sourceFood.defaultSelection))
    return undefined;
  const targetPortion = targetFood.defaultSelection.portion;
  const weightRatio = Math.max(
    targetPortion.grams / portion.grams,
    portion.grams / targetPortion.grams,
  );
  return weightRatio <= MAX_SIMILAR_PORTION_RATIO
    ? { portion: targetPortion, count }
    : metricSelection;
}

/** Returns `food` with its current nutrients, in the portion of `lastItem` or else its default. */
export function buildSuggestedItem(food: Food, lastItem?: MealItem): MealItem {
  return buildMealItem(
    food,
    lastItem && hasWeight(lastItem) ? restoreSelection(food, lastItem) : food.defaultSelection,
  );
}

/** Returns the household measures of `food`, then g or ml. */
export function listPortions(food: Food): Portion[] {
  return [...food.portions, createMetricSelection(food, 1).portion];
}

/** Returns the count to show when the measure of `selection` changes to `portion`. */
export function convertCount(selection: PortionSelection, portion: Portion): number {
  if (isMetricPortion(portion)) return getSelectionGrams(selection);
  return isMetricPortion(selection.portion) ? 1 : selection.count;
}

/** Returns the next round count above or below, or the same count at either end of the range. */
export function stepCount({ portion, count }: PortionSelection, direction: 1 | -1): number {
  const step = isMetricPortion(portion) ? METRIC_STEP : 1;
  const nearestCount = Math.round(count / step) * step;
  const candidates = [nearestCount - step, nearestCount, nearestCount + step]
    .concat(isMetricPortion(portion) ? [] : FRACTIONAL_COUNTS)
    .filter((candidate) => Math.sign(candidate - count) === direction)
    .filter((candidate) => isSelectionInRange({ portion, count: candidate }));
  if (candidates.length === 0) return count;
  return direction === 1 ? Math.min(...candidates) : Math.max(...candidates);
}
