import type { CsvTable } from '../types';
import { getCell, getHeader } from './context';

export const SHORT_DATE_PATTERN = /^(\d\d)[./-]\d\d?[./-](\d\d)(?!\d)/;
const MIN_DATE_COUNT = 3;
const MIN_LEADING_YEAR = 15;

export type LeadingYear = 'stated' | 'suspected' | undefined;

/**
 * Detects dates such as 26-03-14 that start with the year. It is `suspected` when the first number
 * hardly changes and the last, which would be the year, changes on most lines.
 */
export function detectLeadingYear(table: CsvTable): LeadingYear {
  const formatText = [getHeader(table, 'date'), ...table.preamble].join();
  if (/\byy[./-]mm[./-]dd\b/i.test(formatText)) return 'stated';
  const matches = table.lines.flatMap((line) => {
    const match = SHORT_DATE_PATTERN.exec(getCell(table, line, 'date'));
    return match ? [[match[0], { first: Number(match[1]), last: Number(match[2]) }] as const] : [];
  });
  const dates = [...new Map(matches).values()];
  const changeCount = dates.filter(({ first, last }, index) => {
    const previous = dates[index - 1];
    return first === previous?.first && last !== previous.last;
  }).length;
  const isSuspected =
    dates.length >= MIN_DATE_COUNT &&
    changeCount * 2 > dates.length &&
    dates.every(({ first }) => first >= MIN_LEADING_YEAR);
  return isSuspected ? 'suspected' : undefined;
}
