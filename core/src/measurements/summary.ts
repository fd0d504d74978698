import type { WeightReading, WeightUnit } from '../entities';
import { addDays, type LocalDate } from '../time';
import { calculateDisplayedChange } from './display';
import { getReadingValue } from './readings';

export const CHART_RANGES = [7, 30, 90, 'all'] as const;
/** A number of days, or the whole history. */
export type ChartRange = (typeof CHART_RANGES)[number];

/** Returns the first of `range` days that end with `today`. `all` has none. */
export function getRangeStartDate(range: number | 'all', today: LocalDate): LocalDate | undefined {
  return range === 'all' ? undefined : addDays(today, 1 - range);
}

/** Returns the last value minus the first as displayed, or null for fewer than two `readings`. */
export function calculateChange(
  readings: readonly WeightReading[],
  weightUnit: WeightUnit,
): number | null {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last || first === last) return null;
  return calculateDisplayedChange(
    last.kind,
    getReadingValue(first),
    getReadingValue(last),
    weightUnit,
  );
}

export function hasWeightReading(readings: readonly WeightReading[]): boolean {
  return readings.some((reading) => reading.kind === 'weight');
}
