import type { MealItem } from '../entities';
import { PORTION_GRAMS_RANGE } from '../entities/constants';
import { formatNumber, roundTo } from '../numbers';
import type { Food, PortionSelection } from './types';

const FRACTION_SYMBOLS = new Map([
  [0.25, '¼'],
  [0.5, '½'],
  [0.75, '¾'],
]);

/** A selection is unusual above `grams` or `kcal`, or above both `defaultRatio` and `ratioKcal`. */
const USUAL_MAXIMUMS = { grams: 2000, kcal: 2000, defaultRatio: 4, ratioKcal: 300 };
/** A weight under this share of a food's smallest portion is probably a misheard number. */
const MIN_USUAL_PORTION_RATIO = 0.15;

/** Returns a selection of `grams` g, or ml for a drink. */
export function createMetricSelection(
  food: Pick<Food, 'isDrink'>,
  grams: number,
): PortionSelection {
  return { portion: { label: food.isDrink ? 'ml' : 'g', grams: 1 }, count: grams };
}

export function getSelectionGrams({ portion, count }: PortionSelection): number {
  return roundTo(portion.grams * count, 1);
}

export function isSelectionInRange(selection: PortionSelection): boolean {
  const grams = getSelectionGrams(selection);
  return grams >= PORTION_GRAMS_RANGE.min && grams <= PORTION_GRAMS_RANGE.max;
}

/** True when `selection` is far from what people usually have of `food`. */
export function isSelectionUnusual(food: Food, selection: PortionSelection): boolean {
  const grams = getSelectionGrams(selection);
  const kcal = (food.kcalPer100g * grams) / 100;
  const defaultGrams = getSelectionGrams(food.defaultSelection);
  const portionWeights = [defaultGrams, ...food.portions.map((portion) => portion.grams)];
  if (grams <= Math.max(...portionWeights))
    return grams < Math.min(...portionWeights) * MIN_USUAL_PORTION_RATIO;
  return (
    grams > USUAL_MAXIMUMS.grams ||
    kcal > USUAL_MAXIMUMS.kcal ||
    (grams > defaultGrams * USUAL_MAXIMUMS.defaultRatio && kcal > USUAL_MAXIMUMS.ratioKcal)
  );
}

/** Returns "2 biscuits", "½ tin" or "220 ml". */
export function formatSelection({ portion, count }: PortionSelection): string {
  if (!portion.pluralLabel) return `${formatNumber(count, 1)} ${portion.label}`;
  const fractionSymbol = FRACTION_SYMBOLS.get(count % 1);
  const countText = fractionSymbol
    ? `${Math.floor(count) || ''}${fractionSymbol}`
    : formatNumber(count, 2);
  return `${countText} ${count > 1 || count === 0 ? portion.pluralLabel : portion.label}`;
}

/** Scales the nutrients of `food` to `selection`. Check `isSelectionInRange` before saving. */
export function buildMealItem(food: Food, selection: PortionSelection): MealItem {
  const grams = getSelectionGrams(selection);
  const scaleNutrient = (amountPer100g: number | null): number | null =>
    amountPer100g === null ? null : roundTo((amountPer100g * grams) / 100, 1);
  return {
    foodRef: food.id,
    name: food.name,
    grams,
    portionLabel: formatSelection(selection),
    kcal: Math.round((food.kcalPer100g * grams) / 100),
    proteinG: scaleNutrient(food.proteinPer100g),
    fibreG: scaleNutrient(food.fibrePer100g),
    carbohydrateG: scaleNutrient(food.carbohydratePer100g),
    fatG: scaleNutrient(food.fatPer100g),
    isEstimate: food.isEstimate,
    ...(food.isFluid && { fluidMl: Math.round(grams) }),
    ...(food.servingGrams !== undefined && { servingGrams: food.servingGrams }),
  };
}
