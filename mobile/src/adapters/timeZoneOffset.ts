import { MINUTE_MS, type Timestamp } from '@cairnwell/core/time';

/** NSTimeZone names a fixed offset "GMT+0400" or "GMT-5", which `Intl` rejects. */
const FIXED_ZONE_PATTERN = /^(?:GMT|UTC)(?:([+-])(\d{1,2})(?::?([0-5]\d))?)?$/;
const WALL_CLOCK_PATTERN = /^(\d+)\/(\d+)\/(\d{4})\D+(\d+):(\d+)$/;
const MAX_OFFSET_MINUTES = 18 * 60;

/** A formatter is slow to construct. Null marks a zone that the engine does not know. */
const formatters = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function parseFixedOffsetMinutes(timeZone: string): number | undefined {
  const match = FIXED_ZONE_PATTERN.exec(timeZone);
  if (!match) return undefined;
  const [, sign, hours = '0', minutes = '0'] = match;
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - offsetMinutes : offsetMinutes;
}

/** Parses `format`, because Hermes on iOS has defects in `formatToParts` and `timeZoneName`. */
function calculateNamedOffsetMinutes(timeZone: string, timestamp: Timestamp): number | undefined {
  if (!formatters.has(timeZone)) formatters.set(timeZone, createFormatter(timeZone));
  const match = WALL_CLOCK_PATTERN.exec(formatters.get(timeZone)?.format(timestamp) ?? '');
  if (!match) return undefined;
  const [, month = 1, day, year = 0, hour, minute] = match.map(Number);
  return (
    Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS - Math.floor(timestamp / MINUTE_MS)
  );
}

/** Returns the offset east of UTC of an NSTimeZone name at `timestamp`, or undefined if unknown. */
export function findZoneOffsetMinutes(timeZone: string, timestamp: Timestamp): number | undefined {
  const offsetMinutes =
    parseFixedOffsetMinutes(timeZone) ?? calculateNamedOffsetMinutes(timeZone, timestamp);
  return offsetMinutes !== undefined && Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES
    ? offsetMinutes
    : undefined;
}
