import type { LocalTime } from '../../time';

export interface ClockTime {
  time: LocalTime;
  /** Null when the cell states no zone. */
  utcOffsetMinutes: number | null;
}

const MINUTES_PER_DAY = 1440;
const MAX_OFFSET_MINUTES = 14 * 60;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h]?(\d\d)(?:[:.]?[0-5]\d(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m\.?|hrs?)? ?(z|utc|gmt|bst)? ?(?:([+-])(\d{1,2}):?([0-5]\d)?)?$/;

export const padNumber = (value: number): string => String(value).padStart(2, '0');

/** Converts a spreadsheet time, which is a fraction of a day. */
export function convertDayFraction(fraction: number): ClockTime {
  const minuteCount = Math.min(Math.floor(fraction * MINUTES_PER_DAY + 0.01), MINUTES_PER_DAY - 1);
  const time = `${padNumber(Math.floor(minuteCount / 60))}:${padNumber(minuteCount % 60)}`;
  return { time, utcOffsetMinutes: null };
}

/** Parses "8:30", "8.30pm", "0830" or "08:30:15+01:00", dropping seconds. Null for other text. */
export function parseTime(cell: string): ClockTime | null {
  const text = cell.toLowerCase().replace('midnight', '12am');
  if (/^0\.\d{3,}$/.test(text)) return convertDayFraction(Number(text));
  const match = TIME_PATTERN.exec(text.replace(/^(noon|midday)$/, '12pm'));
  const [, hourText, minuteText, meridiem, zone, sign, offsetHours, offsetMinutes] = match ?? [];
  if (!minuteText && !meridiem) return null;

  const statedHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (statedHour > (meridiem === 'a' ? 12 : 23) || minute > 59) return null;
  const hour = meridiem ? (statedHour % 12) + (meridiem === 'p' ? 12 : 0) : statedHour;
  const time = `${padNumber(hour)}:${padNumber(minute)}`;

  if (!sign && !zone) return { time, utcOffsetMinutes: null };
  if (!sign) return { time, utcOffsetMinutes: zone === 'bst' ? 60 : 0 };
  const magnitude = Number(offsetHours) * 60 + Number(offsetMinutes ?? 0);
  if (magnitude > MAX_OFFSET_MINUTES) return null;
  return { time, utcOffsetMinutes: sign === '-' ? 0 - magnitude : magnitude };
}
