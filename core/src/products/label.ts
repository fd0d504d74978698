import type { CustomFood } from '../entities';

const KJ_PER_KCAL = 4.184;
/** Above 100, since labels round and 100 ml of syrup weighs more than 100 g. */
const MAX_NUTRIENT_TOTAL_GRAMS = 105;
const ENERGY_TOLERANCE = { fraction: 0.2, kcal: 20 };
/** The conversion factors of Regulation 1169/2011. */
const KCAL_PER_GRAM = { protein: 4, carbohydrate: 4, fat: 9, fibre: 2, polyol: 2.4, alcohol: 7 };

export type NutritionLabel = Pick<CustomFood, Extract<keyof CustomFood, `${string}Per100g`>>;

/** Grams per 100 g. Polyols are part of the carbohydrate, and erythritol of the polyols. */
interface OtherEnergySources {
  /** Null when the product has an unknown amount. */
  alcoholGrams?: number | null;
  polyolGrams?: number;
  erythritolGrams?: number;
}

export type LabelProblem =
  | { type: 'excessWeight'; totalGrams: number }
  | { type: 'energyMismatch'; statedKcal: number; expectedKcal: number };

export function convertKjToKcal(kj: number): number {
  return kj / KJ_PER_KCAL;
}

/** Returns why the figures of `label` cannot all be right, or null. */
export function findLabelProblem(
  label: NutritionLabel,
  { alcoholGrams = 0, polyolGrams = 0, erythritolGrams = 0 }: OtherEnergySources = {},
): LabelProblem | null {
  const protein = label.proteinPer100g ?? 0;
  const carbohydrate = label.carbohydratePer100g ?? 0;
  const fat = label.fatPer100g ?? 0;
  const fibre = label.fibrePer100g ?? 0;
  const totalGrams = protein + carbohydrate + fat + fibre;
  if (totalGrams > MAX_NUTRIENT_TOTAL_GRAMS) return { type: 'excessWeight', totalGrams };

  const polyols = Math.min(carbohydrate, Math.max(polyolGrams, erythritolGrams));
  const expectedKcal =
    protein * KCAL_PER_GRAM.protein +
    (carbohydrate - polyols) * KCAL_PER_GRAM.carbohydrate +
    Math.max(0, polyols - erythritolGrams) * KCAL_PER_GRAM.polyol +
    fat * KCAL_PER_GRAM.fat +
    fibre * KCAL_PER_GRAM.fibre +
    (alcoholGrams ?? 0) * KCAL_PER_GRAM.alcohol;
  const statedKcal = label.kcalPer100g;
  const toleranceKcal = Math.max(
    ENERGY_TOLERANCE.kcal,
    ENERGY_TOLERANCE.fraction * Math.max(statedKcal, expectedKcal),
  );
  // An unknown nutrient can explain more energy than expected, but not less.
  const isLowerBound = [
    label.proteinPer100g,
    label.carbohydratePer100g,
    label.fatPer100g,
    alcoholGrams,
  ].includes(null);
  const difference = isLowerBound ? expectedKcal - statedKcal : Math.abs(expectedKcal - statedKcal);
  return difference > toleranceKcal ? { type: 'energyMismatch', statedKcal, expectedKcal } : null;
}
