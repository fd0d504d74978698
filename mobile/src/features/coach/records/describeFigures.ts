import type { WeightReading, WeightUnit } from '@cairnwell/core/entities';
import { getReadingDate, getReadingValue } from '@cairnwell/core/measurements';
import { formatDuration } from '@cairnwell/core/movement';
import type { DailySummary, SummaryRange, WeightChange } from '@cairnwell/core/progress';
import {
  formatDayAndMonth,
  formatEntryTime,
  formatRelativeDate,
  type LocalDate,
} from '@cairnwell/core/time';
import { formatBodyWeight, formatWeightChange } from '@cairnwell/core/units';
import { coachText } from '@/i18n/coach';
import { joinDetails } from '@/i18n/common';
import { progressText } from '@/i18n/progress';

const text = coachText.records;
const { formatDailyAverage, formatLoggedDays, formatLowerBound } = progressText.weekly;

export interface Figure {
  title: string;
  /** The dates that were asked about. A summary states them once for all its figures. */
  period?: string;
  detail?: string;
}

export function describeRange({ startDate, endDate }: SummaryRange, today: LocalDate): string {
  if (startDate && startDate >= endDate) return formatRelativeDate(startDate, today);
  const end = formatDayAndMonth(endDate, today);
  return startDate
    ? text.formatRange(formatDayAndMonth(startDate, today), end)
    : text.formatUpTo(end);
}

export function describeWeight(reading: WeightReading, unit: WeightUnit, today: LocalDate): Figure {
  return {
    title: formatBodyWeight(getReadingValue(reading), unit),
    detail: formatEntryTime(reading.measuredAt, reading, today),
  };
}

/** The detail gives the dates of the two weigh-ins, which may differ from `range`. */
export function describeWeightChange(
  change: WeightChange | null,
  range: SummaryRange,
  unit: WeightUnit,
  today: LocalDate,
): Figure {
  if (!change) return { title: text.noWeight, period: describeRange(range, today) };
  const { startReading, endReading, changeKg } = change;
  if (changeKg === null) {
    const { title, detail } = describeWeight(endReading, unit, today);
    return { title, detail: joinDetails(detail, text.oneWeight) };
  }
  return {
    title: formatWeightChange(changeKg, unit),
    detail: describeRange(
      { startDate: getReadingDate(startReading), endDate: getReadingDate(endReading) },
      today,
    ),
  };
}

/** Gives one day's total, or the average and the number of days that it rests on. */
export function describeDailyAmount(
  { days, average, isPartial }: DailySummary,
  range: SummaryRange,
  formatValue: (value: number) => string,
  today: LocalDate,
): Figure {
  const period = describeRange(range, today);
  if (average === null) return { title: days.length === 0 ? text.notLogged : text.unknown, period };
  const amount = isPartial ? formatLowerBound(formatValue(average)) : formatValue(average);
  if (range.startDate === range.endDate) return { title: amount, period };
  return { title: formatDailyAverage(amount), period, detail: formatLoggedDays(days.length) };
}

export function describeWorkouts(
  { entryCount, total }: DailySummary,
  range: SummaryRange,
  today: LocalDate,
): Figure {
  const period = describeRange(range, today);
  if (total === null) return { title: text.noWorkouts, period };
  return { title: text.formatWorkoutCount(entryCount), period, detail: formatDuration(total) };
}
