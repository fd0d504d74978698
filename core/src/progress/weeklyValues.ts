import type { EntityRecord, VolumeUnit } from '../entities';
import { addDays, getWeekStart, type LocalDate } from '../time';
import type { Drink } from '../water';
import {
  summarizeActivity,
  summarizeFluids,
  summarizeNutrient,
  type DailySummary,
} from './dailySummaries';
import type { SummaryRange } from './periods';

const PROGRESS_WEEK_COUNT = 6;

export interface WeeklyValue {
  weekStart: LocalDate;
  /** Null when unknown: a week without entries is not a week of zeros. */
  value: number | null;
  loggedDayCount: number;
  /** Some entries do not state the quantity, so `value` is a lower bound. */
  isPartial?: boolean;
}

export function getFirstWeekStart(today: LocalDate): LocalDate {
  return addDays(getWeekStart(today), -7 * (PROGRESS_WEEK_COUNT - 1));
}

/** The oldest week comes first. */
function listWeeklyValues(
  today: LocalDate,
  figure: 'average' | 'total',
  summarizeRange: (range: SummaryRange) => DailySummary,
): WeeklyValue[] {
  return Array.from({ length: PROGRESS_WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addDays(getFirstWeekStart(today), 7 * weekIndex);
    const summary = summarizeRange({ startDate: weekStart, endDate: addDays(weekStart, 6) });
    const { days, isPartial } = summary;
    return {
      weekStart,
      loggedDayCount: days.length,
      value: summary[figure],
      ...(isPartial && { isPartial }),
    };
  });
}

/** Values are ml per logged day. */
export function listWeeklyWater(
  entries: readonly Drink[],
  today: LocalDate,
  unit: VolumeUnit,
): WeeklyValue[] {
  return listWeeklyValues(today, 'average', (range) => summarizeFluids(entries, range, unit));
}

/** Values are grams per logged day. */
export function listWeeklyProtein(
  entries: readonly EntityRecord<'foodEntry'>[],
  today: LocalDate,
): WeeklyValue[] {
  return listWeeklyValues(today, 'average', (range) =>
    summarizeNutrient(entries, range, 'proteinG'),
  );
}

/** Values are the week's total workout seconds. */
export function listWeeklyActivity(
  workouts: readonly EntityRecord<'workout'>[],
  today: LocalDate,
): WeeklyValue[] {
  return listWeeklyValues(today, 'total', (range) => summarizeActivity(workouts, range));
}
