import type { CsvTable } from '@cairnwell/core/csvImport';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, CardHeader, SurfaceCard, Typography, useIsStackedLayout } from '@/design';
import { importReviewText as text } from '@/i18n/importReview';
import { formatUnmappedColumns } from '../mapping/formatColumn';
import type { Review } from './useReviewItems';

/** Fewer rows than this are quick to decide one by one. */
const MIN_ACCEPT_ALL_COUNT = 10;

interface ReviewSummaryProps {
  fileName: string;
  tables: readonly CsvTable[];
  review: Review;
  onAcceptAll: () => void;
}

/** Counts the cells of the note column that no dose keeps. */
function countUnusedNotes(tables: readonly CsvTable[], items: Review['items']): number {
  const sources = items.flatMap((item) =>
    'row' in item ? item.row : 'error' in item ? item.error : [],
  );
  const lineNumbers = new Set(
    tables.flatMap(({ lines, mapping: { notes } }) =>
      lines.flatMap(({ cells, lineNumber }) =>
        notes !== undefined && cells[notes] ? lineNumber : [],
      ),
    ),
  );
  for (const { type, lineNumber } of sources) if (type === 'dose') lineNumbers.delete(lineNumber);
  return lineNumbers.size;
}

export function ReviewSummary({
  fileName,
  tables,
  review: { items, selectedRows, counts, unreadLineCount },
  onAcceptAll,
}: ReviewSummaryProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const unmappedText = useMemo(() => formatUnmappedColumns(tables), [tables]);
  const unusedNoteCount = countUnusedNotes(tables, items);
  const flaggedCount = items.filter((item) => 'row' in item && item.reason).length;
  return (
    <SurfaceCard>
      <CardHeader icon={FileSpreadsheet} title={fileName} />
      <View>
        <Typography variant={isStacked ? 'label' : 'title'}>
          {text.formatSelected(selectedRows)}
        </Typography>
        <Typography variant={isStacked ? 'caption' : 'body'} color="textSecondary">
          {text.formatCounts(counts)}
        </Typography>
      </View>
      {flaggedCount > 0 && <Typography variant="captionStrong">{text.undecidedHint}</Typography>}
      {counts.problem > 0 && <Typography variant="caption">{text.problemHint}</Typography>}
      {unmappedText ? <Typography variant="caption">{unmappedText}</Typography> : null}
      {unusedNoteCount > 0 && (
        <Typography variant="caption">{text.formatUnusedNotes(unusedNoteCount)}</Typography>
      )}
      {unreadLineCount > 0 && (
        <Typography variant="caption">{text.formatUnread(unreadLineCount)}</Typography>
      )}
      {flaggedCount >= MIN_ACCEPT_ALL_COUNT && (
        <ActionButton
          label={text.acceptAll}
          variant="tonal"
          size="compact"
          isDisabled={counts.undecided === 0}
          onPress={onAcceptAll}
        />
      )}
    </SurfaceCard>
  );
}
