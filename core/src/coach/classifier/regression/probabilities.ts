import { DECLINED_CATEGORIES } from '../../contracts';

/** A feature's weight for each of `DECLINED_CATEGORIES`. `general` is the reference, with weight 0. */
export type FeatureWeights = ReadonlyMap<string, readonly number[]>;

/** The value of each present feature, which gives every message a vector of length 1. */
export function calculateFeatureValue(features: readonly string[]): number {
  return 1 / Math.sqrt(features.length);
}

/** Returns the probability of each of `DECLINED_CATEGORIES`. The remainder is that of `general`. */
export function calculateProbabilities(
  features: readonly string[],
  featureWeights: FeatureWeights,
): number[] {
  const featureValue = calculateFeatureValue(features);
  const weightRows = features.map((feature) => featureWeights.get(feature));
  const odds = DECLINED_CATEGORIES.map((_, index) =>
    Math.exp(featureValue * weightRows.reduce((sum, row) => sum + (row?.[index] ?? 0), 0)),
  );
  const totalOdds = odds.reduce((sum, value) => sum + value, 1);
  return odds.map((value) => value / totalOdds);
}
