import { group } from 'd3-array';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { VolumeUnit, WaterEntry } from '../entities';
import { addDays, toLocalDate, type LocalDate } from '../time';
import { convertMlToVolume, convertVolumeToMl, ML_PER_FLUID_OUNCE } from '../units/volume';

export interface DailyWaterTotal {
  date: LocalDate;
  totalMl: number;
}

/**
 * An amount that was typed in fl oz counts with its exact volume, since in stored whole ml 8 × 8 fl oz
 * is 63.9 fl oz. Any other amount, such as a 200 ml glass, counts as stored.
 */
export function sumWaterMl(drinks: readonly { ml: number }[], unit: VolumeUnit): number {
  const totalMl = sumBy(drinks, ({ ml }) => {
    const exactMl = unit === 'ml' ? ml : convertMlToVolume(ml, unit) * ML_PER_FLUID_OUNCE;
    return Math.round(exactMl) === ml ? exactMl : ml;
  });
  return Math.round(totalMl);
}

/** The difference of both figures as `unit` displays them, or 0 once the goal is reached. */
export function calculateRemainingMl(totalMl: number, goalMl: number, unit: VolumeUnit): number {
  const amount = convertMlToVolume(goalMl, unit) - convertMlToVolume(totalMl, unit);
  return Math.max(0, convertVolumeToMl(amount, unit));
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
