import {
  matchRows,
  type ImportRow,
  type ReadResult,
  type RowError,
  type RowMatch,
} from '@cairnwell/core/csvImport';
import { useMemo, useState } from 'react';
import { useRecords } from '@/data';

export interface RowItem {
  key: string;
  category: 'new' | 'matched';
  row: ImportRow;
  match: RowMatch;
  isSelected: boolean;
}
export type ReviewItem = RowItem | { key: string; category: 'problem'; error: RowError };

interface Review {
  /** Problems first, then rows in file order. */
  items: ReviewItem[];
  selectedRows: ImportRow[];
  isLoading: boolean;
  setSelected: (key: string, isSelected: boolean) => void;
}

/** A row is selected unless it has a match, until the user switches it. */
export function useReviewItems({ rows, errors }: ReadResult): Review {
  const { records: doses, isLoading: areDosesLoading } = useRecords('doseEntry');
  const { records: readings, isLoading: areReadingsLoading } = useRecords('weightReading');
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const isLoading = areDosesLoading || areReadingsLoading;
  const matches = useMemo(
    () => (isLoading ? [] : matchRows(rows, doses, readings)),
    [isLoading, rows, doses, readings],
  );

  const rowItems = rows.map((row, index): RowItem => {
    const key = `row-${index}`;
    const match = matches[index] ?? null;
    return {
      key,
      category: match ? 'matched' : 'new',
      row,
      match,
      isSelected: overrides[key] ?? !match,
    };
  });
  return {
    items: [
      ...errors.map((error, index): ReviewItem => ({
        key: `error-${index}`,
        category: 'problem',
        error,
      })),
      ...rowItems,
    ],
    selectedRows: rowItems.filter(({ isSelected }) => isSelected).map(({ row }) => row),
    isLoading,
    setSelected: (key, isSelected) =>
      setOverrides((current) => ({ ...current, [key]: isSelected })),
  };
}
