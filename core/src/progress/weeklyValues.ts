import { group } from 'd3-array';
import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { getRecordDate, type EntityName, type EntityRecord, type VolumeUnit } from '../entities';
import { sumNutrient } from '../food/totals';
import { getWorkoutDurationSec } from '../movement/workouts';
import { addDays, getWeekStart, type LocalDate } from '../time';
import { sumWaterMl } from '../water/totals';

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

/** Calls `summarizeDays` with the records of each logged day of a week. The oldest week comes first. */
function listWeeklyValues<Name extends EntityName>(
  entity: Name,
  records: readonly EntityRecord<Name>[],
  today: LocalDate,
  summarizeDays: (days: EntityRecord<Name>[][]) => Pick<WeeklyValue, 'value' | 'isPartial'>,
): WeeklyValue[] {
  const recordsByDate = [...group(records, (record) => getRecordDate(entity, record))];
  const daysByWeek = group(recordsByDate, ([date]) => getWeekStart(date));
  return Array.from({ length: PROGRESS_WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addDays(getFirstWeekStart(today), 7 * weekIndex);
    const days = daysByWeek.get(weekStart)?.map(([, dayRecords]) => dayRecords);
    return days
      ? { weekStart, loggedDayCount: days.length, ...summarizeDays(days) }
      : { weekStart, loggedDayCount: 0, value: null };
  });
}

/** Values are ml per logged day. */
export function listWeeklyWater(
  entries: readonly EntityRecord<'waterEntry'>[],
  today: LocalDate,
  unit: VolumeUnit,
): WeeklyValue[] {
  return listWeeklyValues('waterEntry', entries, today, (days) => ({
    value: meanBy(days, (drinks) => sumWaterMl(drinks, unit)),
  }));
}

/** Values are grams per logged day. */
export function listWeeklyProtein(
  entries: readonly EntityRecord<'foodEntry'>[],
  today: LocalDate,
): WeeklyValue[] {
  return listWeeklyValues('foodEntry', entries, today, (days) => {
    const { grams, isPartial } = sumNutrient(days.flat(), 'proteinG');
    return { value: grams === null ? null : grams / days.length, isPartial };
  });
}

/** Values are the week's total workout seconds. */
export function listWeeklyActivity(
  workouts: readonly EntityRecord<'workout'>[],
  today: LocalDate,
): WeeklyValue[] {
  return listWeeklyValues('workout', workouts, today, (days) => ({
    value: sumBy(days.flat(), getWorkoutDurationSec),
  }));
}
