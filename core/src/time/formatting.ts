import dayjs from 'dayjs';
import {
  countDaysBetween,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type Timestamp,
} from './calendar';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns "8 March", with the year appended when it differs from the year of `today`. */
export function formatDayAndMonth(date: LocalDate, today: LocalDate): string {
  return dayjs(date).format(date.slice(0, 4) === today.slice(0, 4) ? 'D MMMM' : 'D MMMM YYYY');
}

/** Returns "9 Feb", with the year appended when it differs from the year of `today`. */
export function formatDayAndShortMonth(date: LocalDate, today: LocalDate): string {
  return dayjs(date).format(date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
}

/** Returns "Monday". */
export function formatWeekday(date: LocalDate): string {
  return dayjs(date).format('dddd');
}

/** Returns "Monday 8 March". */
export function formatFullDate(date: LocalDate, today: LocalDate): string {
  return `${formatWeekday(date)} ${formatDayAndMonth(date, today)}`;
}

/** Returns "Yesterday", "Today", "Tomorrow" or "Monday 8 March". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatFullDate(date, today);
}

/** Returns "Today, 09:00" or "Monday 8 March, 09:00". */
export function formatRelativeDateTime(
  timestamp: Timestamp,
  today: LocalDate,
  utcOffsetMinutes?: number,
): string {
  const date = toLocalDate(timestamp, utcOffsetMinutes);
  return `${formatRelativeDate(date, today)}, ${toLocalTime(timestamp, utcOffsetMinutes)}`;
}

/** Returns the date and time where an entry was made, or only the date when it has no time. */
export function formatEntryTime(
  timestamp: Timestamp,
  { utcOffsetMinutes, hasTime }: { utcOffsetMinutes: number; hasTime: boolean },
  today: LocalDate,
): string {
  return hasTime
    ? formatRelativeDateTime(timestamp, today, utcOffsetMinutes)
    : formatRelativeDate(toLocalDate(timestamp, utcOffsetMinutes), today);
}

/** Returns "Today", "Mon 8 Mar" or "8 Mar 2026", for a narrow field. */
export function formatCompactDate(date: LocalDate, today: LocalDate): string {
  const pattern = date.slice(0, 4) === today.slice(0, 4) ? 'ddd D MMM' : 'D MMM YYYY';
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? dayjs(date).format(pattern);
}
