import { sort } from 'd3-array';
import type { ReadResult } from '../rows/readRows';
import type { ImportRow, ReviewReason, RowError } from '../types';
import { findReviewReasons } from './checks';
import { applyCorrection, type RowCorrection } from './correction';
import { createRowMatcher, type Entry, type RowMatch } from './matching';

export interface ReviewedRow {
  row: ImportRow;
  match: RowMatch;
  /** A row with a reason needs review, and is left out until the user decides. */
  reason: ReviewReason | undefined;
}

/**
 * Returns the rows that need review, then the errors, then the rest, each in file order. The checks
 * apply to the file as written, so that no row moves when the user corrects one.
 */
export function reviewRows(
  result: ReadResult,
  corrections: ReadonlyMap<string, RowCorrection>,
  storedEntries: readonly Entry[],
): (ReviewedRow | RowError)[] {
  const reasons = findReviewReasons(result, storedEntries);
  const matchRow = createRowMatcher(storedEntries);
  const items = [...result.errors, ...result.rows].map((source): ReviewedRow | RowError => {
    const correction = corrections.get(source.key);
    const row = correction ? applyCorrection(source, correction) : source;
    if ('code' in row) return row;
    const match = matchRow(row);
    const isSettled = 'code' in source || (match && !correction);
    return { row, match, reason: isSettled ? undefined : reasons.get(source) };
  });
  return sort(items, (item) => Number(!('row' in item && item.reason)));
}
