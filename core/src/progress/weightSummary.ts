import type { WeightReading, WeightUnit } from '../entities';
import { getReadingDate, getReadingValue } from '../measurements';
import { getLaterDate } from '../medication';
import { addDays, countDaysBetween, type LocalDate } from '../time';
import { summarizeWeightChange } from './weightChange';

export const WEIGHT_SUMMARY_DAY_COUNT = 30;
const START_TOLERANCE_DAY_COUNT = 3;

export interface WeightSummary {
  latestReading: WeightReading;
  latestKg: number;
  /** From the weight nearest to 30 days ago, oldest first. */
  recentReadings: WeightReading[];
  /** Across `recentReadings`. Null with one weight, or none in the last 30 days. */
  change: { changeKg: number; startDate: LocalDate } | null;
}

/** Returns null without a weight. `readings` are of any kind, in ascending time order. */
export function summarizeWeight(
  readings: readonly WeightReading[],
  today: LocalDate,
  unit: WeightUnit,
): WeightSummary | null {
  const latestReading = readings.findLast(({ kind }) => kind === 'weight');
  if (!latestReading) return null;
  const startDate = addDays(today, -WEIGHT_SUMMARY_DAY_COUNT);
  const endDate = getLaterDate(today, getReadingDate(latestReading));
  const result = summarizeWeightChange(readings, { startDate, endDate }, unit);
  return {
    latestReading,
    latestKg: getReadingValue(latestReading),
    recentReadings: result?.readings ?? [],
    change:
      result && result.changeKg !== null
        ? { changeKg: result.changeKg, startDate: getReadingDate(result.startReading) }
        : null,
  };
}

/** True when a change from `startDate` may read "in 30 days" without naming that date. */
export function isNearSummaryStart(startDate: LocalDate, today: LocalDate): boolean {
  const offsetDayCount = countDaysBetween(startDate, today) - WEIGHT_SUMMARY_DAY_COUNT;
  return Math.abs(offsetDayCount) <= START_TOLERANCE_DAY_COUNT;
}

/** Whether the newest `readings` reach back far enough for `summarizeWeight`. */
export function hasWeightSummaryHistory(
  readings: readonly WeightReading[],
  today: LocalDate,
): boolean {
  const firstWeight = readings.find(({ kind }) => kind === 'weight');
  return (
    firstWeight !== undefined &&
    getReadingDate(firstWeight) < addDays(today, -WEIGHT_SUMMARY_DAY_COUNT)
  );
}
