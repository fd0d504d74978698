import { parseWrittenDate, resolveDate, type DateParts } from '../cells/date';
import type { CsvDocument, DateOrder } from '../types';
import { getCell, getHeader } from './context';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
const DATE_ROLES = ['date', 'weightDate', 'scheduledDate'] as const;
const MONTH_COUNT = 12;
/** A few contrary dates are typing mistakes and become row errors; more make the order unknown. */
const MIN_EVIDENCE_RATIO = 3;

function isEvidenceOfOrder(
  parts: DateParts,
  dateOrder: DateOrder,
  lineDates: readonly DateParts[],
): boolean {
  if (!parts.isOrderDependent || parts.day === parts.month) return false;
  const [day, month] =
    dateOrder === 'dayFirst' ? [parts.day, parts.month] : [parts.month, parts.day];
  if (month > MONTH_COUNT) return false;
  return (
    day > MONTH_COUNT ||
    lineDates.some(
      (other) =>
        !other.isOrderDependent && resolveDate(other, dateOrder) === resolveDate(parts, dateOrder),
    )
  );
}

function inferMajorityOrder(
  cellsByLine: readonly (readonly string[])[],
): DateOrder | 'conflicting' | undefined {
  const counts = { dayFirst: 0, monthFirst: 0 };
  for (const cells of cellsByLine) {
    if (!cells.some((cell) => /(^|[^\d:./-])\d\d?[ ./-]+\d\d?[ ./-]+\d\d/.test(cell))) continue;
    const dates = cells.flatMap((cell) => parseWrittenDate(cell) ?? []);
    for (const dateOrder of DATE_ORDERS) {
      if (dates.some((parts) => isEvidenceOfOrder(parts, dateOrder, dates))) counts[dateOrder]++;
    }
  }
  if (counts.dayFirst + counts.monthFirst === 0) return undefined;
  if (counts.dayFirst >= counts.monthFirst * MIN_EVIDENCE_RATIO) return 'dayFirst';
  return counts.monthFirst >= counts.dayFirst * MIN_EVIDENCE_RATIO ? 'monthFirst' : 'conflicting';
}

function findStatedOrder({ tables }: CsvDocument): DateOrder | undefined {
  const text = tables.flatMap((table) => [getHeader(table, 'date'), ...table.preamble]).join();
  if (/\bdd?[ ./-]mm?[ ./-]yy/i.test(text)) return 'dayFirst';
  return /\bmm?[ ./-]dd?[ ./-]yy/i.test(text) ? 'monthFirst' : undefined;
}

/** Returns the order that the date columns, a stated format or any other date proves. */
export function detectDateOrder(document: CsvDocument): DateOrder | undefined {
  const dateCells = document.tables.flatMap((table) =>
    table.lines.map((line) => DATE_ROLES.map((role) => getCell(table, line, role))),
  );
  const result =
    inferMajorityOrder(dateCells) ??
    findStatedOrder(document) ??
    inferMajorityOrder(document.lines.map(({ cells }) => cells));
  return result === 'conflicting' ? undefined : result;
}
