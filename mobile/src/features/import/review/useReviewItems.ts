import {
  listUnreadLines,
  reviewRows,
  type CsvDocument,
  type CsvLine,
  type ImportRow,
  type ReadResult,
  type ReviewedRow,
  type RowError,
} from '@cairnwell/core/csvImport';
import { useMemo } from 'react';
import type { ReviewCounts } from '@/i18n/importReview';
import type { ReviewDecisions } from './reviewDecisions';
import { useStoredEntries } from './useStoredEntries';

export interface RowItem extends ReviewedRow {
  key: string;
  category: 'check' | 'new' | 'matched';
  /** Undefined for a row that needs review, until the user decides. */
  isSelected: boolean | undefined;
  isCorrected: boolean;
}
export type ReviewItem =
  | RowItem
  | { key: string; category: 'check'; error: RowError }
  | { key: string; category: 'unread'; line: CsvLine };

export interface Review {
  /** The rows that need review, the errors, the other rows, and then the unread lines. */
  items: ReviewItem[];
  selectedRows: ImportRow[];
  undecidedKeys: string[];
  counts: ReviewCounts;
  unreadLineCount: number;
  isLoading: boolean;
}

function createRowItem(item: ReviewedRow, { selections, corrections }: ReviewDecisions): RowItem {
  const { row, match, reason } = item;
  const isCorrected = corrections.has(row.key);
  return {
    ...item,
    key: row.key,
    category: reason ? 'check' : match ? 'matched' : 'new',
    isSelected: selections.get(row.key) ?? (reason && !isCorrected ? undefined : !match),
    isCorrected,
  };
}

export function useReviewItems(
  document: CsvDocument,
  result: ReadResult,
  decisions: ReviewDecisions,
): Review {
  const storedEntries = useStoredEntries();
  const reviewedRows = useMemo(
    () => (storedEntries ? reviewRows(result, decisions.corrections, storedEntries) : []),
    [result, decisions.corrections, storedEntries],
  );
  const unreadLines = useMemo(() => listUnreadLines(document, result), [document, result]);

  const entryItems = reviewedRows.map((item): ReviewItem =>
    'row' in item
      ? createRowItem(item, decisions)
      : { key: item.key, category: 'check', error: item },
  );
  const lineItems = unreadLines.map((line, index): ReviewItem => ({
    key: `line ${index}`,
    category: 'unread',
    line,
  }));
  const rowItems = entryItems.filter((item) => 'row' in item);
  const listRows = (isSelected: boolean | undefined): ImportRow[] =>
    rowItems.filter((item) => item.isSelected === isSelected).map(({ row }) => row);
  const selectedRows = listRows(true);
  const undecidedKeys = listRows(undefined).map(({ key }) => key);
  return {
    items: [...entryItems, ...lineItems],
    selectedRows,
    undecidedKeys,
    counts: {
      selected: selectedRows.length,
      skipped: listRows(false).length,
      undecided: undecidedKeys.length,
      problem: entryItems.length - rowItems.length,
    },
    unreadLineCount: unreadLines.length,
    isLoading: storedEntries === null,
  };
}
