import {
  findOutlierWeights,
  matchRows,
  type ImportRow,
  type ReadResult,
  type RowError,
  type RowMatch,
  type UnreadLine,
} from '@cairnwell/core/csvImport';
import { useMemo } from 'react';
import { useRecords } from '@/data';

/** The rows that the user has switched on or off. */
export type RowSelections = ReadonlyMap<ImportRow, boolean>;

export interface RowItem {
  key: string;
  category: 'new' | 'matched';
  row: ImportRow;
  match: RowMatch;
  isOutlier: boolean;
  isSelected: boolean;
}
export type ReviewItem =
  | RowItem
  | { key: string; category: 'problem'; error: RowError }
  | { key: string; category: 'problem' | 'unread'; line: UnreadLine };

interface Review {
  /** Errors, then what needs checking, then rows in file order, then the other lines. */
  items: ReviewItem[];
  selectedRows: ImportRow[];
  uncertainCount: number;
  otherLineCount: number;
  isLoading: boolean;
}

/** A row is selected unless it has a match, until the user switches it. */
export function useReviewItems(
  { rows, errors, unreadLines }: ReadResult,
  selections: RowSelections,
): Review {
  const { records: doses, isLoading: areDosesLoading } = useRecords('doseEntry');
  const { records: readings, isLoading: areReadingsLoading } = useRecords('weightReading');
  const isLoading = areDosesLoading || areReadingsLoading;
  const matches = useMemo(
    () => (isLoading ? [] : matchRows(rows, doses, readings)),
    [isLoading, rows, doses, readings],
  );
  const outliers = useMemo(() => findOutlierWeights(rows), [rows]);

  const rowItems = rows.map((row, index): RowItem => {
    const match = matches[index] ?? null;
    return {
      key: `row-${index}`,
      category: match ? 'matched' : 'new',
      row,
      match,
      isOutlier: !match && outliers.has(row),
      isSelected: selections.get(row) ?? !match,
    };
  });
  const lineItems = unreadLines.map((line, index): ReviewItem => ({
    key: `line-${index}`,
    category: line.hasPlausibleEntry ? 'problem' : 'unread',
    line,
  }));
  const uncertainItems = [
    ...rowItems.filter(({ isOutlier }) => isOutlier),
    ...lineItems.filter(({ category }) => category === 'problem'),
  ];
  const otherLineItems = lineItems.filter(({ category }) => category === 'unread');
  return {
    items: [
      ...errors.map((error, index): ReviewItem => ({
        key: `error-${index}`,
        category: 'problem',
        error,
      })),
      ...uncertainItems,
      ...rowItems.filter(({ isOutlier }) => !isOutlier),
      ...otherLineItems,
    ],
    selectedRows: rowItems.filter(({ isSelected }) => isSelected).map(({ row }) => row),
    uncertainCount: uncertainItems.length,
    otherLineCount: otherLineItems.length,
    isLoading,
  };
}
