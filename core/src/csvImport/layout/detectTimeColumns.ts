import { parseDate, parseWrittenDate } from '../cells/date';
import { parseTime } from '../cells/time';
import type { ColumnMapping, CsvLine } from '../types';
import { findBestColumn, hasHeader, hasMatchingSamples, isConstant, type Column } from './columns';
import { isSynonym } from './synonyms';

const WEIGHT_LABEL_PATTERN = /weigh/;
export const DOSE_LABEL_PATTERN = /dose|jab|shot|inject|medic/;

function isWrittenTime(cell: string): boolean {
  return /:|[ap]\.?m/i.test(cell) && parseTime(cell) !== null;
}

export function isDateColumn(column: Column): boolean {
  if (!hasHeader(column, 'date', 'scheduled')) {
    return (
      !hasHeader(column, 'unrelatedDate', 'notes') && hasMatchingSamples(column, parseWrittenDate)
    );
  }
  return column.samples.some(parseWrittenDate) || hasMatchingSamples(column, parseDate);
}

/** False when the header has a word that may name another event: "Review date". */
function hasPlainDateHeader({ label }: Column): boolean {
  return label.split(' ').every((word) => isSynonym(word, 'entryDateWord'));
}

function scoreDateColumn(column: Column): number {
  const isPlain = hasPlainDateHeader(column);
  if (hasHeader(column, 'metadataDate')) return 0;
  if (hasHeader(column, 'scheduled')) return 1;
  if (!isPlain && isConstant(column) && !hasTimes(column)) return -1;
  if (column.label.includes('actual')) return 4;
  return (/date|day/.test(column.label) ? 3 : 2) + (isPlain && column.label ? 0.5 : 0);
}

function hasTimes(column: Column): boolean {
  return hasMatchingSamples(column, (cell) => parseWrittenDate(cell)?.clockTime);
}

/** Identifies the column's days whichever way round day and month are written. */
function getDaySignature({ samples }: Column): string {
  return samples
    .map(parseDate)
    .map((parts) => parts && [parts.day, parts.month].sort())
    .join();
}

/** `values` holds the dose and weight columns, each of which may have a date of its own. */
export function detectDateColumns(
  columns: readonly Column[],
  values: ColumnMapping,
): ColumnMapping {
  const candidates = columns.filter(isDateColumn);
  if (candidates.length === 0) {
    const [day, month, year] = (['day', 'month', 'year'] as const).map(
      (concept) => columns.find((column) => hasHeader(column, concept))?.index,
    );
    if (day !== undefined && year !== undefined) return { date: day, month, year };
    return { date: columns.find(({ label }) => /^date\b/.test(label))?.index };
  }

  const { dose, weight } = values;
  if (dose !== undefined && weight !== undefined) {
    const actualDates = candidates.filter((column) => scoreDateColumn(column) > 1);
    const findOwnDate = (pattern: RegExp, valueIndex: number): Column | undefined =>
      actualDates.find(({ label }) => pattern.test(label)) ??
      actualDates.filter(({ index }) => index < valueIndex).pop();
    const doseDate = findOwnDate(DOSE_LABEL_PATTERN, dose);
    const weightDate = findOwnDate(WEIGHT_LABEL_PATTERN, weight);
    if (doseDate && weightDate && doseDate !== weightDate) {
      return { date: doseDate.index, weightDate: weightDate.index };
    }
  }

  const bestDate = findBestColumn(candidates, scoreDateColumn);
  const others = candidates.filter((column) => scoreDateColumn(column) > 0);
  const timedDate =
    bestDate && !hasTimes(bestDate)
      ? others.find(
          (column) =>
            scoreDateColumn(column) > 1 &&
            hasTimes(column) &&
            getDaySignature(column) === getDaySignature(bestDate),
        )
      : undefined;
  const date = timedDate ?? bestDate;
  const fallback = others.find(
    (column) => column !== date && (hasHeader(column, 'scheduled') || hasPlainDateHeader(column)),
  );
  return { date: date?.index, scheduledDate: fallback?.index };
}

function getTimeRole(
  column: Column,
  { dose, weight }: ColumnMapping,
  lines: readonly CsvLine[],
): 'time' | 'doseTime' | 'weightTime' {
  if (dose === undefined || weight === undefined) return 'time';
  if (DOSE_LABEL_PATTERN.test(column.label)) return 'doseTime';
  if (WEIGHT_LABEL_PATTERN.test(column.label)) return 'weightTime';
  const listLinesWithOnly = (index: number, otherIndex: number): CsvLine[] =>
    lines.filter(({ cells }) => cells[index] && !cells[otherIndex]);
  const hasTime = ({ cells }: CsvLine): boolean => Boolean(cells[column.index]);
  const weightLines = listLinesWithOnly(weight, dose);
  const hasTimedWeight = weightLines.some(hasTime);
  if (weightLines.length > 0 && !hasTimedWeight) return 'doseTime';
  // Between the two columns, a time describes the one on its left.
  if (dose < column.index && column.index < weight && !hasTimedWeight) return 'doseTime';
  const hasTimedDose = listLinesWithOnly(dose, weight).some(hasTime);
  return weight < column.index && column.index < dose && !hasTimedDose ? 'weightTime' : 'time';
}

/** `columns` excludes those that `mapping` already uses. */
export function detectTimeColumns(
  columns: readonly Column[],
  mapping: ColumnMapping,
  lines: readonly CsvLine[],
): ColumnMapping {
  const candidates = columns.filter((column) => {
    const isBesideDate =
      column.index - 1 === mapping.date && !hasHeader(column, 'duration', 'derived');
    if (hasHeader(column, 'time', 'scheduled')) {
      // "Last meal time" times another event.
      const isEntryTime =
        isBesideDate || hasPlainDateHeader(column) || hasHeader(column, 'scheduled');
      return (
        isEntryTime && column.samples.some((cell) => parseTime(cell) ?? /^\d+:\d+$/.test(cell))
      );
    }
    return (column.label === '' || isBesideDate) && hasMatchingSamples(column, isWrittenTime);
  });
  const actualTimes = candidates.filter((column) => !hasHeader(column, 'scheduled'));
  const times: ColumnMapping = {};
  for (const column of actualTimes) times[getTimeRole(column, mapping, lines)] ??= column.index;
  const scheduledTime = candidates.find((column) => hasHeader(column, 'scheduled'));
  return { ...times, scheduledTime: scheduledTime?.index };
}
