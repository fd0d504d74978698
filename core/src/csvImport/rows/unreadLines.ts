import { isUnrelatedLabel, normalizeLabel } from '../layout/synonyms';
import type { CsvLine, ImportRow, RowError } from '../types';

const DOSE_PATTERN = /\d ?(mg|clicks)\b(?! ?\/ ?d?l)/i;
/** At least 30 kg, 100 lb or 6 st, so that a loss such as "3 lb" is no weight. */
const WEIGHT_PATTERN =
  /(^|[^\d.,])(([3-9]\d|[1-3]\d\d)([.,]\d+)? ?kgs?|[1-7]\d\d([.,]\d+)? ?lbs?|([6-9]|[1-4]\d)([.,]\d+)? ?(st|stones?))(?![a-z/])/i;

export interface UnreadLine extends CsvLine {
  /** The line states an amount that looks like a dose or a body weight, and no row holds it. */
  hasPlausibleEntry: boolean;
}

export function collectLineNumbers(items: readonly { lineNumber: number }[]): Set<number> {
  return new Set(items.map(({ lineNumber }) => lineNumber));
}

/**
 * Returns each of `lines` that has a digit but gave no row or error, or that gave only one of a
 * dose and a weight and mentions the other. It ignores the mapping, so it exposes a wrong one.
 * The lines in `conflictingLineNumbers` hold a second weight and are returned too.
 */
export function listUnreadLines(
  lines: readonly CsvLine[],
  rows: readonly ImportRow[],
  errors: readonly RowError[],
  conflictingLineNumbers: ReadonlySet<number>,
): UnreadLine[] {
  const errorLineNumbers = collectLineNumbers(errors);
  const doseLineNumbers = collectLineNumbers(rows.filter(({ type }) => type === 'dose'));
  const weightLineNumbers = collectLineNumbers(rows.filter(({ type }) => type === 'weight'));
  return lines.flatMap((line) => {
    if (errorLineNumbers.has(line.lineNumber)) return [];
    const hasDose = doseLineNumbers.has(line.lineNumber);
    const hasWeight = weightLineNumbers.has(line.lineNumber);
    const text = line.cells.join(' ');
    const hasUnreadAmount =
      conflictingLineNumbers.has(line.lineNumber) ||
      (!hasDose && DOSE_PATTERN.test(text)) ||
      (!hasWeight && WEIGHT_PATTERN.test(text));
    if (hasDose || hasWeight) return hasUnreadAmount ? { ...line, hasPlausibleEntry: true } : [];
    const hasPlausibleEntry = hasUnreadAmount && !isUnrelatedLabel(normalizeLabel(text));
    return /\d/.test(text) ? { ...line, hasPlausibleEntry } : [];
  });
}
