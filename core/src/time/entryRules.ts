import { DAY_MS, toLocalDate, type EntryTime, type Timestamp } from './calendar';

/** True more than 24 hours after `now`. Such an entry enters no schedule, value, total or chart. */
export function isFarFuture(timestamp: Timestamp, now: Timestamp): boolean {
  return timestamp > now + DAY_MS;
}

/** An entry with `hasTime=false` is stored at noon, and is not in the future on its own date. */
export function isAfterNow(
  { timestamp, utcOffsetMinutes, hasTime = true }: EntryTime,
  now: Timestamp,
): boolean {
  return hasTime
    ? timestamp > now
    : toLocalDate(timestamp, utcOffsetMinutes) > toLocalDate(now, utcOffsetMinutes);
}

/** Orders a date-only entry, stored at noon, before every timed entry of its date. */
export function getSortTimestamp(timestamp: Timestamp, hasTime: boolean): Timestamp {
  return hasTime ? timestamp : timestamp - DAY_MS / 2 - 1;
}
