import { group } from 'd3-array';
import { sumBy } from 'es-toolkit/math/sumBy';
import { getRecordDate, type EntityName, type EntityRecord, type VolumeUnit } from '../entities';
import { isSnackDrink, sumKcal, sumNutrient } from '../food/totals';
import { mergeOverlappingWorkouts } from '../movement/overlaps';
import { getWorkoutDurationSec } from '../movement/duration';
import type { LocalDate } from '../time';
import type { Drink } from '../water/drinks';
import { sumWaterMl } from '../water/totals';
import { isDateInRange, type SummaryRange } from './periods';

interface DayTotal {
  /** Null when no entry states the quantity. */
  value: number | null;
  /** Some entries do not state the quantity, so `value` is a lower bound. */
  isPartial?: boolean;
}

export interface DailySummary {
  /** The days that have entries, oldest first. An unlogged day is unknown, never zero. */
  days: (DayTotal & { date: LocalDate })[];
  entryCount: number;
  /** Null when no entry states the quantity. */
  total: number | null;
  /** `total` for each of `days`. */
  average: number | null;
  /** `total` and `average` are lower bounds. */
  isPartial: boolean;
}

function summarizeDays<Name extends EntityName>(
  entity: Name,
  records: readonly EntityRecord<Name>[],
  range: SummaryRange,
  sumDay: (dayRecords: EntityRecord<Name>[]) => DayTotal,
): DailySummary {
  const recordsByDate = [...group(records, (record) => getRecordDate(entity, record))]
    .filter(([date]) => isDateInRange(date, range))
    .sort(([left], [right]) => (left < right ? -1 : 1));
  const days = recordsByDate.map(([date, dayRecords]) => ({ date, ...sumDay(dayRecords) }));
  const total = days.some(({ value }) => value !== null)
    ? sumBy(days, ({ value }) => value ?? 0)
    : null;
  return {
    days,
    entryCount: sumBy(recordsByDate, ([, dayRecords]) => dayRecords.length),
    total,
    average: total === null ? null : total / days.length,
    isPartial: total !== null && days.some(({ value, isPartial }) => isPartial || value === null),
  };
}

/**
 * Values are kcal or grams. In a range of several days, a day with only snack drinks is unlogged:
 * a tea that was logged for its fluid would otherwise be averaged as a whole day's food.
 */
export function summarizeNutrient(
  entries: readonly EntityRecord<'foodEntry'>[],
  range: SummaryRange,
  nutrient: 'kcal' | Parameters<typeof sumNutrient>[1],
): DailySummary {
  const countedEntries = [...group(entries, (entry) => getRecordDate('foodEntry', entry)).values()]
    .filter((dayEntries) => range.startDate === range.endDate || !dayEntries.every(isSnackDrink))
    .flat();
  return summarizeDays('foodEntry', countedEntries, range, (dayEntries) => {
    if (nutrient === 'kcal') return { value: sumKcal(dayEntries) };
    const { grams, isPartial } = sumNutrient(dayEntries, nutrient);
    return { value: grams, isPartial };
  });
}

/** Values are ml. */
export function summarizeFluids(
  entries: readonly Drink[],
  range: SummaryRange,
  unit: VolumeUnit,
): DailySummary {
  return summarizeDays('waterEntry', entries, range, (drinks) => ({
    value: sumWaterMl(drinks, unit),
  }));
}

/** Values are seconds, and `entryCount` is the number of workouts. */
export function summarizeActivity(
  workouts: readonly EntityRecord<'workout'>[],
  range: SummaryRange,
): DailySummary {
  return summarizeDays('workout', mergeOverlappingWorkouts(workouts), range, (dayWorkouts) => ({
    value: sumBy(dayWorkouts, getWorkoutDurationSec),
  }));
}

export function summarizeSteps(
  totals: readonly EntityRecord<'dailySteps'>[],
  range: SummaryRange,
): DailySummary {
  return summarizeDays('dailySteps', totals, range, (dayTotals) => ({
    value: sumBy(dayTotals, ({ stepCount }) => stepCount),
  }));
}
