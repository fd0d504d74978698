import type { ReadResult } from '@cairnwell/core/csvImport';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, useTransition, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile, useToday } from '@/data';
import {
  ActionButton,
  CardHeader,
  LoadingIndicator,
  OptionGroup,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
  Typography,
  VirtualList,
} from '@/design';
import { importText } from '@/i18n/import';
import { StepCounter } from '../StepCounter';
import { EntryRow, ProblemRow, UnreadLineRow } from './ReviewRows';
import { useReviewItems, type ReviewItem, type RowSelections } from './useReviewItems';
import { useSaveBatch } from './useSaveBatch';

interface ReviewStepProps {
  fileName: string;
  result: ReadResult;
  selections: RowSelections;
  onChangeSelections: (selections: RowSelections) => void;
  onBack: () => void;
  onImported: (rowCount: number) => void;
}

export function ReviewStep({
  fileName,
  result,
  selections,
  onChangeSelections,
  onBack,
  onImported,
}: ReviewStepProps): ReactElement {
  const text = importText.review;
  const today = useToday();
  const { weightUnit } = useProfile();
  const saveBatch = useSaveBatch(fileName);
  const { items, selectedRows, uncertainCount, otherLineCount, isLoading } = useReviewItems(
    result,
    selections,
  );
  const [filter, setFilter] = useState<ReviewItem['category'] | 'all'>('all');
  const [isSaving, startSaving] = useTransition();

  const selectedCount = selectedRows.length;
  const skippedCount = result.rows.length - selectedCount;
  const errorCount = result.errors.length;
  const doseCount = selectedRows.filter(({ type }) => type === 'dose').length;
  const filters = text.filters.filter(
    ({ value }) =>
      value === 'all' || value === filter || items.some(({ category }) => category === value),
  );

  async function confirmImport(): Promise<void> {
    if (await saveBatch(selectedRows, skippedCount + errorCount)) onImported(selectedCount);
  }

  const header = (
    <>
      <SurfaceCard>
        <CardHeader icon={FileSpreadsheet} title={fileName} />
        <View>
          <Typography variant="title">
            {text.formatSelected(doseCount, selectedCount - doseCount)}
          </Typography>
          <Typography color="textSecondary">
            {text.formatCounts(selectedCount, skippedCount, errorCount)}
          </Typography>
        </View>
        {errorCount > 0 && <Typography variant="caption">{text.problemHint}</Typography>}
        {uncertainCount > 0 && (
          <Typography variant="captionStrong">{text.formatUncertain(uncertainCount)}</Typography>
        )}
        {otherLineCount > 0 && (
          <Typography variant="caption">{text.formatUnread(otherLineCount)}</Typography>
        )}
      </SurfaceCard>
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
  const isBusy = isLoading || isSaving;
  return (
    <ScreenLayout
      title={text.title}
      onBack={onBack}
      headerTrailing={<StepCounter stepNumber={3} />}
      isScrollable={false}
      footer={
        !isBusy && (
          <ActionButton
            label={text.formatConfirm(selectedCount)}
            isDisabled={selectedCount === 0}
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
          renderItem={(item) =>
            'error' in item ? (
              <ProblemRow error={item.error} />
            ) : 'line' in item ? (
              <UnreadLineRow line={item.line} />
            ) : (
              <EntryRow
                item={item}
                weightUnit={weightUnit}
                today={today}
                onChange={(isSelected) =>
                  onChangeSelections(new Map(selections).set(item.row, isSelected))
                }
              />
            )
          }
          emptyContent={<StatusMessage icon={FileSearch} {...text.empty} />}
        />
      )}
    </ScreenLayout>
  );
}
