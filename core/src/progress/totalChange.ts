import { minBy } from 'es-toolkit/array/minBy';
import type { Profile, WeightReading } from '../entities';
import { filterReadingsByKind, getReadingDate } from '../measurements';
import { countDaysBetween, type LocalDate } from '../time';
import { summarizeWeightChange, type WeightChange } from './weightChange';

/**
 * Returns the weight nearest to `progressStartDate`, on either side, or the first weight when that
 * date is null. `readings` are of any kind, in ascending time order.
 */
export function findStartingWeight(
  readings: readonly WeightReading[],
  progressStartDate: LocalDate | null,
): WeightReading | undefined {
  const weights = filterReadingsByKind(readings, 'weight');
  if (progressStartDate === null) return weights[0];
  return minBy(weights, (weight) =>
    Math.abs(countDaysBetween(progressStartDate, getReadingDate(weight))),
  );
}

/** Compares the starting weight with the last one up to `endDate`. Returns null without either. */
export function summarizeTotalChange(
  readings: readonly WeightReading[],
  { progressStartDate, weightUnit }: Pick<Profile, 'progressStartDate' | 'weightUnit'>,
  endDate: LocalDate,
): WeightChange | null {
  const startReading = findStartingWeight(readings, progressStartDate);
  if (!startReading) return null;
  const laterReadings = readings.slice(readings.indexOf(startReading));
  return summarizeWeightChange(laterReadings, { endDate }, weightUnit);
}
