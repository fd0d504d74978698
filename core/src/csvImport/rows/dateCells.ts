import { pairs, sum } from 'd3-array';
import { parseDate, parseWrittenDate, resolveDate } from '../cells/date';
import type { CsvDocument, CsvTable, DateOrder } from '../types';
import { getCell, getHeader, type RequestOption } from './context';

const MONTH_COUNT = 12;
/** A few contrary dates are typing mistakes and become row errors; more make the order unknown. */
const MIN_EVIDENCE_RATIO = 3;

/** Returns the position in the year, in months, of a date without a year such as "06-Jan". */
function parseYearlessDate(cell: string): number | undefined {
  const parts = /[a-z]{3}|\//i.test(cell) ? parseWrittenDate(`${cell} 2000`) : null;
  return parts ? parts.month + parts.day / 32 : undefined;
}

/** When no date has a year, asks for the first and changes year wherever the months wrap round. */
function completeYears(cells: string[], requestOption: RequestOption): string[] {
  // Excel saves a month as "Jan-26", which has a year and no day.
  if (cells.every((cell) => /^([a-z]+-2\d|\D*)$/i.test(cell))) return cells;
  const example = cells.some(parseDate) ? undefined : cells.find(parseYearlessDate);
  let year = Number(example && requestOption('firstYear', example));
  if (!year) return cells;
  // Each step takes the shorter way round the year, so December to January is a step forward.
  const steps = pairs(cells.flatMap((cell) => parseYearlessDate(cell) ?? []));
  const trend = sum(steps, ([from, to]) => Math.sign(((to - from + 18) % MONTH_COUNT) - 6));
  const direction = trend < 0 ? -1 : 1;
  let previous: number | undefined;
  return cells.map((cell) => {
    const position = parseYearlessDate(cell);
    if (!position) return cell;
    // A step back of up to two months is a line out of order, not a gap of ten months.
    if ((position - (previous ?? position)) * direction < -2) year += direction;
    previous = position;
    return `${cell} ${year}`;
  });
}

/** Returns each line's date, with its month and year. A blank year continues the one above. */
export function listDateCells(table: CsvTable, requestOption: RequestOption): string[] {
  let [year, month] = ['', ''];
  const cells = table.lines.map((line) => {
    const date = getCell(table, line, 'date') || getCell(table, line, 'scheduledDate');
    year = getCell(table, line, 'year').replace(/^\d\d$/, '20$&') || year;
    month = getCell(table, line, 'month') || month;
    if (!year || !date) return date;
    return month ? `${year}-${month}-${date}` : `${date} ${year}`;
  });
  return completeYears(cells, requestOption);
}

/** True when a date of `cells` reads only in `order`, or then equals an unambiguous one of them. */
function isEvidenceOfOrder(cells: readonly string[], order: DateOrder): boolean {
  const dates = cells.flatMap((cell) => parseWrittenDate(cell) ?? []);
  const fixedDates = dates.map((parts) => !parts.isOrderDependent && resolveDate(parts, order));
  return dates.some((parts) => {
    const date = parts.isOrderDependent && parts.day !== parts.month && resolveDate(parts, order);
    return date && (Math.max(parts.day, parts.month) > MONTH_COUNT || fixedDates.includes(date));
  });
}

/** Returns undefined without evidence, and null when the evidence conflicts. */
function inferOrder(cellsByLine: (readonly string[])[]): DateOrder | null | undefined {
  const dayCount = cellsByLine.filter((cells) => isEvidenceOfOrder(cells, 'dayFirst')).length;
  const monthCount = cellsByLine.filter((cells) => isEvidenceOfOrder(cells, 'monthFirst')).length;
  if (dayCount >= monthCount * MIN_EVIDENCE_RATIO) return dayCount > 0 ? 'dayFirst' : undefined;
  return monthCount >= dayCount * MIN_EVIDENCE_RATIO ? 'monthFirst' : null;
}

/** Returns the order that `dateCells`, a stated format or any other date of the file proves. */
export function detectDateOrder(document: CsvDocument, dateCells: string[]): DateOrder | null {
  const order = inferOrder(dateCells.map((cell) => [cell]));
  if (order !== undefined || dateCells.every((cell) => /^\d{4}/.test(cell))) return order ?? null;
  const text = document.tables.map((table) => [getHeader(table, 'date'), table.preamble]).join();
  if (/\bdd?[ ./-]mm?[ ./-]yy/i.test(text)) return 'dayFirst';
  if (/\bmm?[ ./-]dd?[ ./-]yy/i.test(text)) return 'monthFirst';
  return inferOrder(document.lines.map(({ cells }) => cells)) ?? null;
}
