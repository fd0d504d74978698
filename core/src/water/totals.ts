import { group } from 'd3-array';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { VolumeUnit, WaterEntry } from '../entities';
import { addDays, toLocalDate, type LocalDate } from '../time';
import { convertMlToVolume, convertVolumeToMl } from '../units/volume';

export interface DailyWaterTotal {
  date: LocalDate;
  totalMl: number;
}

/** Adds the amounts as `unit` displays them: in stored whole ml, 8 × 8 fl oz is 63.9 fl oz. */
export function sumWaterMl(entries: readonly WaterEntry[], unit: VolumeUnit): number {
  const amount = sumBy(entries, ({ ml }) => convertMlToVolume(ml, unit));
  return convertVolumeToMl(amount, unit);
}

/** Returns `dayCount` consecutive totals from `startDate`; a day without entries has 0. */
export function listDailyWaterTotals(
  entries: readonly WaterEntry[],
  startDate: LocalDate,
  dayCount: number,
  unit: VolumeUnit,
): DailyWaterTotal[] {
  const entriesByDate = group(entries, (entry) => toLocalDate(entry.at, entry.utcOffsetMinutes));
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return { date, totalMl: sumWaterMl(entriesByDate.get(date) ?? [], unit) };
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
