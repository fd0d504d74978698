import { createEntryTime, DAY_MS, isAfterNow, MINUTE_MS, toTimestamp } from '../../time';
import type { LocalDate, Timestamp } from '../../time';
import { parseDate, resolveDate } from '../cells/date';
import { parseTime, type ClockTime } from '../cells/time';
import type { CsvTable, DateOrder, RowProblem, RowTime } from '../types';
import { getHeader, type RequestOption } from './context';

const INVALID_DATE: RowProblem = { field: 'date', code: 'invalid_date' };

/** Returns the local date as a count of days since the Unix epoch. */
export function getDayNumber({ timestamp, utcOffsetMinutes }: RowTime): number {
  return Math.floor((timestamp + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

export function createRowTime(date: LocalDate, clockTime?: ClockTime, isUtc = false): RowTime {
  if (!clockTime) return { ...createEntryTime(toTimestamp(date, '12:00')), hasTime: false };
  const offsetMinutes = clockTime.utcOffsetMinutes ?? (isUtc ? 0 : null);
  if (offsetMinutes === null)
    return { ...createEntryTime(toTimestamp(date, clockTime.time)), hasTime: true };
  const timestamp = Date.parse(`${date}T${clockTime.time}:00Z`) - offsetMinutes * MINUTE_MS;
  // Exports write UTC wherever the user was, so only a non-zero offset states a location.
  const utcOffsetMinutes = offsetMinutes || createEntryTime(timestamp).utcOffsetMinutes;
  return { timestamp, utcOffsetMinutes, hasTime: true };
}

/** The reader returns null for a date whose order the user has yet to give. */
export function createTimeReader(
  table: CsvTable,
  provenOrder: DateOrder | null,
  requestOption: RequestOption,
  now: Timestamp,
  dateOfBirth: LocalDate | undefined,
): (dateCell: string, timeCell: string) => RowTime | RowProblem | null {
  const headers = `${getHeader(table, 'date')} ${getHeader(table, 'time')}`;
  const isUtc = /(utc|gmt)(?![a-z/+-])/i.test(headers);
  const century = /\byy[./-]mm[./-]dd\b/i.test(headers) ? '20' : '';
  return (dateCell, timeCell) => {
    const parts = parseDate(century + dateCell);
    if (!parts) return INVALID_DATE;
    const isAmbiguous = parts.isOrderDependent && parts.day !== parts.month;
    const order = isAmbiguous ? (provenOrder ?? requestOption('dateOrder', dateCell)) : 'dayFirst';
    if (!order) return null;
    const date = resolveDate(parts, order);
    // A word such as "morning" is no time, whereas a malformed number is an error.
    const clockTime = parseTime(timeCell) ?? (/\d/.test(timeCell) ? null : parts.clockTime);
    if (!date || clockTime === null) return INVALID_DATE;
    if (dateOfBirth && date < dateOfBirth) return { field: 'date', code: 'before_birth' };
    const time = createRowTime(date, clockTime, isUtc);
    return isAfterNow(time, now) ? { field: 'date', code: 'future_date' } : time;
  };
}
