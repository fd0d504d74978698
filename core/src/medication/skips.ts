import type { DoseEntry } from '../entities';
import { addDays, type LocalDate } from '../time';
import { findPeriodOnDate, type Course } from './periods';

/** A late, early or corrected dose can move the next one by these days, and its skip still applies. */
const SHIFT_DAY_COUNTS = [-3, -2, -1, 0, 1, 2, 3];

/** Maps each date on which a planned dose is cancelled to the `plannedDate` of its skip. */
export type SkippedDates = ReadonlyMap<LocalDate, LocalDate>;

/** Returns the largest number of days that is less than half of `intervalDays`. */
export function getMarginDayCount(intervalDays: number = 1): number {
  return Math.ceil(intervalDays / 2) - 1;
}

export function mapSkippedDates(course: Course, courseDoses: readonly DoseEntry[]): SkippedDates {
  const getMarginOnDate = (date: LocalDate): number =>
    getMarginDayCount(findPeriodOnDate(course, date)?.plan.intervalDays);
  const skippedDates = new Map<LocalDate, LocalDate>();
  for (const { status, plannedDate } of courseDoses) {
    if (status !== 'skipped' || !plannedDate) continue;
    for (const dayCount of SHIFT_DAY_COUNTS) {
      const date = addDays(plannedDate, dayCount);
      // No plan that starts after `date` enters the result for that date.
      if (Math.abs(dayCount) <= getMarginOnDate(date) && dayCount <= getMarginOnDate(plannedDate))
        skippedDates.set(date, plannedDate);
    }
  }
  return skippedDates;
}
