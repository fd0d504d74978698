import { addDays, countDaysBetween, getWeekStart, type LocalDate } from '@cairnwell/core/time';
import dayjs from 'dayjs';

/** Six weeks hold any month, and keep the calendar's height constant. */
const MONTH_GRID_DAY_COUNT = 42;

function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the page of `dayCount` dates that holds `date`. The last page ends on `today`. */
export function listStripDates(date: LocalDate, today: LocalDate, dayCount: number): LocalDate[] {
  const pageCount = Math.floor(countDaysBetween(date, today) / dayCount) + 1;
  return listDates(addDays(today, 1 - pageCount * dayCount), dayCount);
}

/** Returns the first day of the month that is `monthOffset` months from that of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return dayjs(date).add(monthOffset, 'month').format('YYYY-MM-01');
}

/** Returns whole weeks, from the Monday on or before `monthStart`. */
export function listMonthGridDates(monthStart: LocalDate): LocalDate[] {
  return listDates(getWeekStart(monthStart), MONTH_GRID_DAY_COUNT);
}

/** Returns "March", with the year when it differs from that of `today`. */
export function formatMonth(date: LocalDate, today: LocalDate): string {
  return dayjs(date).format(dayjs(date).isSame(today, 'year') ? 'MMMM' : 'MMMM YYYY');
}
