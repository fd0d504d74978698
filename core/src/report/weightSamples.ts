import type { WeightReading } from '../entities';
import { getReadingDate } from '../measurements';
import { getWeekStart, type LocalDate } from '../time';

/** Holds the first reading and one for each week of 90 days. */
const MAX_DETAILED_ROW_COUNT = 16;

export type WeightSampling = 'all' | 'weekly' | 'monthly';

function keepFirstAndLastPerKey(
  weights: readonly WeightReading[],
  getKey: (date: LocalDate) => string,
): WeightReading[] {
  const keys = weights.map((reading) => getKey(getReadingDate(reading)));
  return weights.filter((_, index) => index === 0 || keys[index] !== keys[index + 1]);
}

/** Reduces many `weights` to the first and the last of each week or month. No value is averaged. */
export function sampleWeights(weights: readonly WeightReading[]): {
  sampling: WeightSampling;
  readings: readonly WeightReading[];
} {
  if (weights.length <= MAX_DETAILED_ROW_COUNT) return { sampling: 'all', readings: weights };
  const weeklyReadings = keepFirstAndLastPerKey(weights, getWeekStart);
  return weeklyReadings.length <= MAX_DETAILED_ROW_COUNT
    ? { sampling: 'weekly', readings: weeklyReadings }
    : {
        sampling: 'monthly',
        readings: keepFirstAndLastPerKey(weights, (date) => date.slice(0, 7)),
      };
}
