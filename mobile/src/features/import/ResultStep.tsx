import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useSyncStatus } from '@/data';
import {
  ActionButton,
  navigateBack,
  ProgressBar,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
  Typography,
  useAnnouncement,
} from '@/design';
import { commonText } from '@/i18n/common';
import { importText } from '@/i18n/import';
import { syncText } from '@/i18n/sync';
import { BatchesLink } from './batches/BatchesLink';
import { useScopeText } from './useScopeText';

function SyncProgress({ rowCount }: { rowCount: number }): ReactElement {
  const { phase, pendingWriteCount, rejectedWrites } = useSyncStatus();
  const text = importText.result;
  const savedCount = Math.max(rowCount - pendingWriteCount, 0);

  function describeProgress(): string {
    if (rejectedWrites.length > 0) return syncText.formatRejectedNotice(rejectedWrites.length);
    if (pendingWriteCount === 0) return text.synced;
    return phase === 'syncing' ? text.formatProgress(savedCount, rowCount) : text.waiting;
  }

  return (
    <>
      <ProgressBar label={text.syncLabel} fraction={savedCount / rowCount} />
      <Typography variant="caption" isCentered>
        {describeProgress()}
      </Typography>
    </>
  );
}

export function ResultStep({ rowCount }: { rowCount: number }): ReactElement {
  const text = importText.result;
  const { resultMessage } = useScopeText();
  useAnnouncement(text.formatTitle(rowCount));
  return (
    <ScreenLayout
      title={importText.title}
      footer={
        <>
          <ActionButton label={text.openProgress} onPress={() => router.dismissTo('/progress')} />
          <ActionButton label={commonText.done} variant="outlined" onPress={navigateBack} />
        </>
      }
    >
      <SurfaceCard>
        <StatusMessage
          icon={CircleCheck}
          title={text.formatTitle(rowCount)}
          message={resultMessage}
        />
        <SyncProgress rowCount={rowCount} />
      </SurfaceCard>
      {/* An undo there would make this screen untrue, so the list replaces it. */}
      <BatchesLink navigationMethod="replace" />
    </ScreenLayout>
  );
}
