import { greatest } from 'd3-array';
import { parseDate, parseWrittenDate } from '../cells/date';
import { parseTime } from '../cells/time';
import type { ColumnMapping, CsvLine } from '../types';
import { hasHeader, hasSamples, isConstant, type Column } from './columns';
import { isSynonym } from './synonyms';

export function isDateColumn(column: Column): boolean {
  if (hasHeader(column, 'date', 'scheduled'))
    return column.samples.some(parseWrittenDate) || hasSamples(column, parseDate);
  if (hasHeader(column, 'unrelatedDate', 'notes')) return false;
  return hasSamples(column, column.label || column.index > 0 ? parseWrittenDate : parseDate);
}

/** False when the header has a word that may name another event: "Review date". */
function hasPlainDateHeader({ label }: Column): boolean {
  return label.split(' ').every((word) => isSynonym(word, 'entryDateWord'));
}

function scoreDateColumn(column: Column): number {
  const isPlain = hasPlainDateHeader(column);
  const hasTimes = hasSamples(column, (cell) => parseDate(cell)?.clockTime);
  if (hasHeader(column, 'metadataDate')) return 0;
  if (hasHeader(column, 'scheduled')) return 1;
  if (!isPlain && isConstant(column) && !hasTimes) return -1;
  if (column.label.includes('actual')) return 4;
  return (/date|day/.test(column.label) ? 3 : 2) + (isPlain && column.label ? 0.5 : 0);
}

/** The dose and weight columns may each have a date of their own. */
export function detectDateColumns(columns: Column[], mapping: ColumnMapping): ColumnMapping {
  const { dose, weight } = mapping;
  const candidates = columns.filter(isDateColumn);
  const date = greatest(candidates, scoreDateColumn);
  if (!date) {
    const numeric = columns.filter(({ samples }) => /\d/.test(samples.join()));
    const day = numeric.find(({ label }) => /\bda(te|y)\b/.test(label));
    const month = columns.find((column) => hasHeader(column, 'month'))?.index;
    const year = columns.find((column) => hasHeader(column, 'year'))?.index;
    return { date: day?.index, month: day && hasSamples(day, Number) ? month : undefined, year };
  }
  if (dose !== undefined && weight !== undefined) {
    const actualDates = candidates.filter((column) => scoreDateColumn(column) > 1);
    const findOwnDate = (pattern: RegExp, valueIndex: number): number | undefined =>
      actualDates.find(({ label }) => pattern.test(label))?.index ??
      actualDates.filter(({ index }) => index < valueIndex).pop()?.index;
    const doseDate = findOwnDate(/dose|jab|shot|inject|medic/, dose);
    const weightDate = findOwnDate(/weigh/, weight) ?? doseDate;
    if (doseDate !== undefined && doseDate !== weightDate) return { date: doseDate, weightDate };
  }
  const scheduled = candidates.find((column) => column !== date && hasHeader(column, 'scheduled'));
  return { date: date.index, scheduledDate: scheduled?.index };
}

/** `columns` excludes those that the mapping already uses. */
export function detectTimeColumns(
  columns: Column[],
  { date, dose, weight }: ColumnMapping,
  lines: readonly CsvLine[],
): ColumnMapping {
  function isTimeColumn(column: Column): boolean {
    const isBesideDate = column.index - 1 === date && !hasHeader(column, 'duration', 'derived');
    const isWrittenTime = (cell: string): unknown => /:|[ap]\.?m/i.test(cell) && parseTime(cell);
    if (!hasHeader(column, 'time', 'scheduled'))
      return (column.label === '' || isBesideDate) && hasSamples(column, isWrittenTime);
    // "Last meal time" times another event.
    const isOwn = isBesideDate || hasPlainDateHeader(column) || hasHeader(column, 'scheduled');
    return isOwn && column.samples.some((cell) => parseTime(cell) ?? /^\d+:\d+$/.test(cell));
  }

  function getRole(column: Column): 'time' | 'doseTime' | 'weightTime' | 'scheduledTime' {
    if (hasHeader(column, 'scheduled')) return 'scheduledTime';
    if (dose === undefined || weight === undefined) return 'time';
    if (hasHeader(column, 'doseEvent')) return 'doseTime';
    if (column.label.includes('weigh')) return 'weightTime';
    const weightLines = lines.filter(({ cells }) => cells[weight] && !cells[dose]);
    if (weightLines.some(({ cells }) => cells[column.index])) return 'time';
    const isAfterDose = dose < column.index && column.index < weight;
    return weightLines.length > 0 || isAfterDose ? 'doseTime' : 'time';
  }

  const mapping: ColumnMapping = {};
  for (const column of columns.filter(isTimeColumn)) mapping[getRole(column)] ??= column.index;
  return mapping;
}
