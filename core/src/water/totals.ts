import { groupBy, sumBy } from '../collections';
import type { WaterEntry } from '../entities';
import { addDays, toLocalDate, type LocalDate } from '../time';

export interface DailyWaterTotal {
  date: LocalDate;
  totalMl: number;
}

export function sumWaterMl(entries: readonly WaterEntry[]): number {
  return sumBy(entries, (entry) => entry.ml);
}

/** Returns `dayCount` consecutive totals from `startDate`; a day without entries has 0. */
export function listDailyWaterTotals(
  entries: readonly WaterEntry[],
  startDate: LocalDate,
  dayCount: number,
): DailyWaterTotal[] {
  const entriesByDate = groupBy(entries, (entry) => toLocalDate(entry.at, entry.utcOffsetMinutes));
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return { date, totalMl: sumWaterMl(entriesByDate.get(date) ?? []) };
  });
}

/** Averages the days that have entries: a day without any is unknown, not zero. */
export function calculateWaterAverage(
  totals: readonly DailyWaterTotal[],
): { averageMl: number; loggedDayCount: number } | null {
  const loggedDayCount = totals.filter(({ totalMl }) => totalMl > 0).length;
  if (loggedDayCount === 0) return null;
  return { averageMl: sumBy(totals, ({ totalMl }) => totalMl) / loggedDayCount, loggedDayCount };
}
