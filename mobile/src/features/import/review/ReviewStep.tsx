import type { CsvDocument, ImportRow, ReadResult, RowError } from '@cairnwell/core/csvImport';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useState, useTransition, type ReactElement } from 'react';
import {
  ActionButton,
  LoadingIndicator,
  OptionGroup,
  ScreenLayout,
  StatusMessage,
  VirtualList,
} from '@/design';
import { importReviewText as text } from '@/i18n/importReview';
import { DisabledTrackersNotice } from '../DisabledTrackersNotice';
import { StepCounter } from '../StepCounter';
import { CorrectionSheet } from './CorrectionSheet';
import { correctRow, selectRows, type ReviewDecisions } from './reviewDecisions';
import { EntryRow, ProblemRow, UnreadLineRow } from './ReviewRows';
import { ReviewSummary } from './ReviewSummary';
import { useReviewItems, type ReviewItem } from './useReviewItems';
import { useSaveBatch } from './useSaveBatch';

interface ReviewStepProps {
  fileName: string;
  document: CsvDocument;
  result: ReadResult;
  defaultDrugName: string;
  decisions: ReviewDecisions;
  onChangeDecisions: (decisions: ReviewDecisions) => void;
  onBack: () => void;
  onImported: (rowCount: number) => void;
}

export function ReviewStep({
  fileName,
  document,
  result,
  defaultDrugName,
  decisions,
  onChangeDecisions,
  onBack,
  onImported,
}: ReviewStepProps): ReactElement {
  const saveBatch = useSaveBatch(fileName);
  const review = useReviewItems(document, result, decisions);
  const { items, selectedRows, counts } = review;
  const [filter, setFilter] = useState<ReviewItem['category'] | 'all'>('all');
  const [editedSource, setEditedSource] = useState<ImportRow | RowError | null>(null);
  const [isSaving, startSaving] = useTransition();
  const filters = text.filters.filter(
    ({ value }) =>
      value === 'all' || value === filter || items.some(({ category }) => category === value),
  );

  async function confirmImport(): Promise<void> {
    const omittedCount = counts.skipped + counts.undecided + counts.problem;
    if (await saveBatch?.(selectedRows, omittedCount)) onImported(counts.selected);
  }

  function renderItem(item: ReviewItem): ReactElement {
    if ('line' in item) return <UnreadLineRow line={item.line} />;
    if ('error' in item)
      return <ProblemRow error={item.error} onOpenCorrection={() => setEditedSource(item.error)} />;
    return (
      <EntryRow
        item={item}
        onSelect={(isSelected) => onChangeDecisions(selectRows(decisions, [item.key], isSelected))}
        onCorrect={(correction) => onChangeDecisions(correctRow(decisions, item.key, correction))}
        onOpenCorrection={() => setEditedSource(item.row)}
      />
    );
  }

  const header = (
    <>
      <ReviewSummary
        fileName={fileName}
        tables={document.tables}
        review={review}
        onAcceptAll={() => onChangeDecisions(selectRows(decisions, review.undecidedKeys, true))}
      />
      <DisabledTrackersNotice rows={result.rows} />
      {filters.length > 2 && (
        <OptionGroup
          label={text.filterLabel}
          appearance="segments"
          options={filters}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  // During the save the rows would match their own records.
  const isBusy = review.isLoading || !saveBatch || isSaving;
  return (
    <ScreenLayout
      title={text.title}
      onBack={onBack}
      headerTrailing={<StepCounter stepNumber={3} />}
      isScrollable={false}
      footer={
        !isBusy && (
          <ActionButton
            label={text.formatConfirm(counts.selected)}
            isDisabled={counts.selected === 0}
            onPress={() => startSaving(confirmImport)}
          />
        )
      }
    >
      {isBusy ? (
        <LoadingIndicator />
      ) : (
        <VirtualList
          items={items.filter(({ category }) => filter === 'all' || category === filter)}
          getKey={({ key }) => key}
          header={header}
          renderItem={renderItem}
          emptyContent={<StatusMessage icon={FileSearch} {...text.empty} />}
        />
      )}
      {editedSource && (
        <CorrectionSheet
          defaultDrugName={defaultDrugName}
          source={editedSource}
          onSubmit={(correction) => {
            onChangeDecisions(correctRow(decisions, editedSource.key, correction));
            setEditedSource(null);
          }}
          onClose={() => setEditedSource(null)}
        />
      )}
    </ScreenLayout>
  );
}
