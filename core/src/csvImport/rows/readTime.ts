import {
  DAY_MS,
  getUtcOffsetMinutes,
  MINUTE_MS,
  toTimestamp,
  type LocalDate,
  type Timestamp,
} from '../../time';
import { parseDate, resolveDate } from '../cells/date';
import { parseTime, type ClockTime } from '../cells/time';
import type { CsvLine, CsvTable, DateOrder, RowProblem, RowTime } from '../types';
import { getCell } from './context';
import { SHORT_DATE_PATTERN, type LeadingYear } from './leadingYears';

const INVALID_DATE: RowProblem = { field: 'date', code: 'invalid_date' };

export interface TimeContext {
  now: Timestamp;
  today: LocalDate;
  /** True when a header says that the times are in UTC. */
  isUtc: boolean;
  leadingYear: LeadingYear;
  /** Returns undefined while the user has yet to say how `dateCell` reads. */
  getDateOrder: (dateCell: string) => DateOrder | undefined;
}

/** Returns the line's date, joining separate day, month and year columns in ISO order. */
export function getDateCell(table: CsvTable, line: CsvLine): string {
  const date = getCell(table, line, 'date') || getCell(table, line, 'scheduledDate');
  const year = getCell(table, line, 'year').replace(/^\d\d$/, '20$&');
  if (!year) return date;
  const month = getCell(table, line, 'month');
  return month ? `${year}-${month}-${date}` : `${date} ${year}`;
}

/** Returns the local date as a count of days since the Unix epoch. */
export function getDayNumber({ timestamp, utcOffsetMinutes }: RowTime): number {
  return Math.floor((timestamp + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

function createRowTime(date: LocalDate, clockTime: ClockTime | undefined, isUtc: boolean): RowTime {
  if (!clockTime) {
    const timestamp = toTimestamp(date, '12:00');
    return { timestamp, utcOffsetMinutes: getUtcOffsetMinutes(timestamp), hasTime: false };
  }
  const offsetMinutes = clockTime.utcOffsetMinutes ?? (isUtc ? 0 : null);
  const timestamp =
    offsetMinutes === null
      ? toTimestamp(date, clockTime.time)
      : Date.parse(`${date}T${clockTime.time}:00Z`) - offsetMinutes * MINUTE_MS;
  // Exports write UTC wherever the user was, so only a non-zero offset states a place.
  return {
    timestamp,
    utcOffsetMinutes: offsetMinutes || getUtcOffsetMinutes(timestamp),
    hasTime: true,
  };
}

/** Returns null until the date order is known. */
export function readTime(
  dateCell: string,
  timeCell: string,
  context: TimeContext,
): RowTime | RowProblem | null {
  const isYearFirst = context.leadingYear !== undefined && SHORT_DATE_PATTERN.test(dateCell);
  if (isYearFirst && context.leadingYear === 'suspected') return INVALID_DATE;
  const parts = parseDate(isYearFirst ? `20${dateCell}` : dateCell);
  if (!parts) return INVALID_DATE;
  const dateOrder =
    parts.isOrderDependent && parts.day !== parts.month
      ? context.getDateOrder(dateCell)
      : 'dayFirst';
  if (!dateOrder) return null;
  const date = resolveDate(parts, dateOrder);
  // A word such as "morning" is no time, whereas a malformed number is an error.
  const clockTime =
    (timeCell ? parseTime(timeCell) : null) ??
    (/\d/.test(timeCell) ? (parseDate(timeCell)?.clockTime ?? null) : parts.clockTime);
  if (!date || clockTime === null) return INVALID_DATE;
  const time = createRowTime(date, clockTime, context.isUtc);
  const isFuture = time.hasTime ? time.timestamp > context.now : date > context.today;
  return isFuture ? { field: 'date', code: 'future_date' } : time;
}
