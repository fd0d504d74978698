import type { WeightReading } from '../entities';
import { addDays, type LocalDate } from '../time';
import { filterReadingsByKind, getReadingDate, getReadingValue } from './readings';

export const WEIGHT_SUMMARY_DAY_COUNT = 30;

export const CHART_RANGES = [7, 30, 90, 'all'] as const;
/** A number of days, or the whole history. */
export type ChartRange = (typeof CHART_RANGES)[number];

/** Returns the first of `range` days that end with `today`. `all` has none. */
export function getRangeStartDate(range: number | 'all', today: LocalDate): LocalDate | undefined {
  return range === 'all' ? undefined : addDays(today, 1 - range);
}

/** Returns the last value minus the first, or null for fewer than two `readings`. */
export function calculateChange(readings: readonly WeightReading[]): number | null {
  const first = readings[0];
  const last = readings.at(-1);
  return first && last && first !== last ? getReadingValue(last) - getReadingValue(first) : null;
}

export interface WeightSummary {
  latestReading: WeightReading;
  latestKg: number;
  /** The weights of the last 30 days, oldest first. */
  recentReadings: WeightReading[];
  /** The change across `recentReadings`; negative for a loss. */
  changeKg: number | null;
}

/** Returns null without a weight. `readings` are of any kind, in ascending time order. */
export function summarizeWeight(
  readings: readonly WeightReading[],
  today: LocalDate,
): WeightSummary | null {
  const weights = filterReadingsByKind(readings, 'weight');
  const latestReading = weights.at(-1);
  if (!latestReading) return null;
  const startDate = addDays(today, -WEIGHT_SUMMARY_DAY_COUNT);
  const recentReadings = weights.slice(
    weights.findLastIndex((reading) => getReadingDate(reading) < startDate) + 1,
  );
  return {
    latestReading,
    latestKg: getReadingValue(latestReading),
    recentReadings,
    changeKg: calculateChange(recentReadings),
  };
}

/** Whether the newest months are enough for `summarizeWeight`. */
export function hasWeightReading(readings: readonly WeightReading[]): boolean {
  return readings.some((reading) => reading.kind === 'weight');
}
