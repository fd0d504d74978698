import { DAY_MS } from '../time';
import type { ImportRow } from './types';

/** The largest ratio between two weights that passes, on one day and for each further day. */
const MAX_WEIGHT_RATIO = 1.05;
const MAX_RATIO_INCREASE_PER_DAY = 0.002;

type WeightRow = Extract<ImportRow, { type: 'weight' }>;

function isConsistent(first: WeightRow, second: WeightRow): boolean {
  const dayCount = Math.abs(first.timestamp - second.timestamp) / DAY_MS;
  const ratio = Math.max(first.weightKg / second.weightKg, second.weightKg / first.weightKg);
  return ratio <= MAX_WEIGHT_RATIO + dayCount * MAX_RATIO_INCREASE_PER_DAY;
}

/**
 * Returns each weight that disagrees with its two neighbours in time while they agree: a typing
 * mistake, another unit, or someone else on the scales.
 */
export function findOutlierWeights(rows: readonly ImportRow[]): Set<ImportRow> {
  const weights = rows
    .filter((row) => row.type === 'weight')
    .sort((first, second) => first.timestamp - second.timestamp);
  return new Set(
    weights.filter((row, index) => {
      const previous = weights[index - 1] ?? weights[index + 2];
      const next = weights[index + 1] ?? weights[index - 2];
      if (!previous || !next) return false;
      return (
        isConsistent(previous, next) && !isConsistent(row, previous) && !isConsistent(row, next)
      );
    }),
  );
}
