import { countBatchRecords } from '@cairnwell/core/csvImport';
import type { ImportBatch } from '@cairnwell/core/entities';
import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { undoImportBatch, useRecords } from '@/data';
import {
  LoadingIndicator,
  requestConfirmation,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
  VirtualList,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { importText } from '@/i18n/import';
import { BatchCard } from './BatchCard';

export function BatchesScreen(): ReactElement {
  const text = importText.batches;
  const saveChanges = useSaveChanges();
  const batches = useRecords('importBatch');
  const doses = useRecords('doseEntry', { includeFuture: true });
  const readings = useRecords('weightReading', { includeFuture: true });
  const symptoms = useRecords('symptomEntry');
  const isLoading = [batches, doses, readings, symptoms].some((query) => query.isLoading);

  async function confirmUndo(batch: ImportBatch): Promise<void> {
    const { recordCount, editedCount } = countBatchRecords(batch, [
      ...doses.records,
      ...readings.records,
      ...symptoms.records,
    ]);
    const isConfirmed = await requestConfirmation({
      title: text.formatConfirmTitle(recordCount),
      message: text.formatConfirmMessage(editedCount),
      confirmLabel: commonText.remove,
      isDestructive: true,
    });
    if (isConfirmed)
      await saveChanges([undoImportBatch(batch.id)], { message: text.undone, canUndo: false });
  }

  const emptyMessage = (
    <SurfaceCard>
      <StatusMessage
        icon={FileClock}
        {...text.empty}
        action={{ label: importText.title, onPress: () => router.dismissTo('/import') }}
      />
    </SurfaceCard>
  );
  return (
    <ScreenLayout title={text.title} isScrollable={false}>
      <VirtualList
        appearance="cards"
        items={
          isLoading
            ? []
            : [...batches.records].sort((first, second) => second.createdAt - first.createdAt)
        }
        getKey={(batch) => batch.id}
        renderItem={(batch) => <BatchCard batch={batch} onUndo={() => confirmUndo(batch)} />}
        emptyContent={isLoading ? <LoadingIndicator /> : emptyMessage}
      />
    </ScreenLayout>
  );
}
