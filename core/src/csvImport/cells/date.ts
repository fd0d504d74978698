import { addDays, SECOND_MS, type LocalDate } from '../../time';
import type { DateOrder } from '../types';
import { convertDayFraction, padNumber, parseTime, type ClockTime } from './time';

export interface DateParts {
  year: number;
  month: number;
  day: number;
  /** True for 01/02/2026, where `day` and `month` assume day-first order. */
  isOrderDependent: boolean;
  /** Undefined when the cell has no time, and null when its time is invalid. */
  clockTime?: ClockTime | null;
}

const MAX_DATE_LENGTH = 80;
const MIN_YEAR = 1971;
const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_NAMES = `january february march april may june july august september october
  november december`.split(/\s+/);
const FILLER_PATTERN =
  /\b(?:(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|the|of|at|on|w\/[ce])\b\.?|\([^()]*\)|\[[^[\]]*\]|[,@]/g;
const WEEK_LABEL_PATTERN = /^(week|wk) ?\d{1,3} ?[:–-] /;
const SAME_DAY_RANGE_PATTERN = /^(\S{8,} )(\S+) - \1.*$/;
const TIME_PATTERN =
  /(?:^| )((?:\d{1,2}[:h]\d\d[\d:.]*(?: ?[ap]\.? ?m\b\.?)?|\d{1,2}(?:\.\d\d)? ?[ap]\.?m\b\.?|\d{1,2}\.\d\d$|\d{6}(?=z|$))(?: ?(?:z|utc|gmt|bst))?(?: ?[+-]\d[\d:]*)?)(?= |$)/;

function parseNumericDate(text: string): DateParts | null {
  const match = /^(\d{4}|\d\d?)[ ./-](\d\d?)[ ./-](\d{4}|\d\d?)$/.exec(text);
  if (!match?.[1] || !match[3]) return null;
  const month = Number(match[2]);
  if (match[1].length === 4)
    return { year: Number(match[1]), month, day: Number(match[3]), isOrderDependent: false };
  if (match[3].length === 1) return null;
  const year = Number(match[3].padStart(4, '20'));
  return { year, month, day: Number(match[1]), isOrderDependent: true };
}

function parseCalendarDate(text: string): DateParts | null {
  const tokens = /^[a-z\d ./'’–-]+$/.test(text) ? text.match(/\d+|[a-z]+/g) : null;
  if (tokens?.length !== 3) return null;
  const monthName = tokens.find((token) => /^[a-z]{3}/.test(token));
  if (!monthName) return parseNumericDate(tokens.join('-'));
  const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
  const parts = parseNumericDate(tokens.filter((token) => token !== monthName).join(`-${month}-`));
  return parts && month > 0 ? { ...parts, isOrderDependent: false } : null;
}

/** Parses a date that is written with separators or a month name, and the time beside it. */
export function parseWrittenDate(cell: string): DateParts | null {
  if (cell.length < 6 || cell.length > MAX_DATE_LENGTH) return null;
  const numericParts = parseNumericDate(cell);
  if (numericParts) return numericParts;
  const text = cell
    .toLowerCase()
    .replace(WEEK_LABEL_PATTERN, '')
    .replace(/^(20\d{6})(\d{6})$/, '$1 $2')
    .replace(SAME_DAY_RANGE_PATTERN, '$1$2')
    .replace(/(\d)(?:t(?=\d)|(?:st|nd|rd|th)\b)/g, '$1 ')
    .replace(FILLER_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .trim();
  const timeMatch = TIME_PATTERN.exec(text);
  if (!timeMatch?.[1]) return parseCalendarDate(text);
  const parts = parseCalendarDate(separateCompactDate(text.replace(timeMatch[0], '')));
  return parts && Object.assign(parts, { clockTime: parseTime(timeMatch[1]) });
}

const separateCompactDate = (text: string): string =>
  text.replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');

/** Also accepts a bare number: YYYYMMDD, a spreadsheet serial, or Unix seconds or milliseconds. */
export function parseDate(cell: string): DateParts | null {
  if (/^1\d{9}(\d{3}|\.\d+)?$/.test(cell)) {
    const timestamp = Number(cell) * (/^\d{13}$/.test(cell) ? 1 : SECOND_MS);
    return parseWrittenDate(new Date(timestamp).toISOString());
  }
  const [, dayCount, fraction] = /^([345]\d{4})(?:[.,](\d+))?$/.exec(cell) ?? [];
  if (!dayCount) return parseWrittenDate(separateCompactDate(cell));
  const parts = parseWrittenDate(addDays(SPREADSHEET_EPOCH, Number(dayCount)));
  const dayFraction = Number(`0.${fraction ?? 0}`);
  return parts && dayFraction ? { ...parts, clockTime: convertDayFraction(dayFraction) } : parts;
}

/** Returns null when `parts` name no calendar day in `dateOrder`. */
export function resolveDate(parts: DateParts, dateOrder: DateOrder): LocalDate | null {
  const isSwapped = parts.isOrderDependent && dateOrder === 'monthFirst';
  const [month, day] = isSwapped ? [parts.day, parts.month] : [parts.month, parts.day];
  const dayCount = new Date(Date.UTC(parts.year, month, 0)).getUTCDate();
  if (parts.year < MIN_YEAR || month < 1 || month > 12 || day < 1 || day > dayCount) return null;
  return `${parts.year}-${padNumber(month)}-${padNumber(day)}`;
}
