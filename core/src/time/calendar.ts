import dayjs from 'dayjs';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;
/** Calendar date, `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;
/** Wall-clock time, `HH:mm`. */
export type LocalTime = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a time zone's offset at `timestamp`, in minutes east of UTC. */
export type OffsetResolver = (timestamp: Timestamp) => number;

let getZoneOverride: () => OffsetResolver | undefined = () => undefined;

/** For an engine whose `Date` can have a stale zone. `getOverride` returns undefined until it does. */
export function setTimeZoneOverride(getOverride: () => OffsetResolver | undefined): void {
  getZoneOverride = getOverride;
}

/** As `Date` does, uses the offset before a transition for a skipped or repeated time. */
function resolveWallClock(wallClockMs: number, resolveOffset: OffsetResolver): Timestamp {
  const earlierOffset = resolveOffset(wallClockMs - DAY_MS);
  const validOffset = [earlierOffset, resolveOffset(wallClockMs + DAY_MS)].find(
    (offset) => resolveOffset(wallClockMs - offset * MINUTE_MS) === offset,
  );
  return wallClockMs - (validOffset ?? earlierOffset) * MINUTE_MS;
}

/** Returns the device zone's offset east of UTC at `timestamp`. */
export function getUtcOffsetMinutes(timestamp: Timestamp): number {
  const resolveOffset = getZoneOverride();
  if (resolveOffset) return resolveOffset(timestamp);
  // Subtraction from 0 avoids the negative zero that negation yields in GMT.
  return 0 - Math.round(new Date(timestamp).getTimezoneOffset());
}

function toWallClockIsoString(timestamp: Timestamp, utcOffsetMinutes: number): string {
  return new Date(timestamp + utcOffsetMinutes * MINUTE_MS).toISOString();
}

/** Pass an entry's own `utcOffsetMinutes`, so that its date does not change with travel. */
export function toLocalDate(
  timestamp: Timestamp,
  utcOffsetMinutes: number = getUtcOffsetMinutes(timestamp),
): LocalDate {
  return toWallClockIsoString(timestamp, utcOffsetMinutes).slice(0, 10);
}

/** Pass an entry's own `utcOffsetMinutes`, so that its time does not change with travel. */
export function toLocalTime(
  timestamp: Timestamp,
  utcOffsetMinutes: number = getUtcOffsetMinutes(timestamp),
): LocalTime {
  return toWallClockIsoString(timestamp, utcOffsetMinutes).slice(11, 16);
}

/**
 * Resolves `date` and `time` in the device's zone. A time in the missing spring hour moves forward
 * one hour; a time in the repeated autumn hour resolves to its first occurrence.
 */
export function toTimestamp(date: LocalDate, time: LocalTime = '00:00'): Timestamp {
  const resolveOffset = getZoneOverride();
  if (resolveOffset) return resolveWallClock(Date.parse(`${date}T${time}Z`), resolveOffset);
  return dayjs(`${date}T${time}`).valueOf();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * DAY_MS, 0);
}

/** Returns the number of calendar days from `startDate` to `endDate`; negative if reversed. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the ISO weekday of `date`: 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getIsoWeekday(date));
}

/** When an entry was made, and the UTC offset in force there. */
export interface EntryTime {
  timestamp: Timestamp;
  utcOffsetMinutes: number;
  /** False for a stored date-only entry, until `moveEntryTime` moves it. */
  hasTime?: boolean;
}

export function createEntryTime(timestamp: Timestamp): EntryTime {
  return { timestamp, utcOffsetMinutes: getUtcOffsetMinutes(timestamp) };
}

/** Moves `entryTime` to `date` and `time`. An entry made in another zone stays in that zone. */
export function moveEntryTime(entryTime: EntryTime, date: LocalDate, time: LocalTime): EntryTime {
  const { timestamp, utcOffsetMinutes } = entryTime;
  if (utcOffsetMinutes === getUtcOffsetMinutes(timestamp))
    return createEntryTime(toTimestamp(date, time));
  return {
    timestamp: Date.parse(`${date}T${time}Z`) - utcOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes,
  };
}
