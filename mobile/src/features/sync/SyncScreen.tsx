import { formatRelativeDateTime } from '@cairnwell/core/time';
import { router } from 'expo-router';
import { useTransition, type ReactElement } from 'react';
import { selectPullPosition, useActiveSession, useStoreState, useToday } from '@/data';
import {
  ActionButton,
  MenuRow,
  RowGroup,
  ScreenLayout,
  SectionTitle,
  StatusMessage,
  SurfaceCard,
  VirtualList,
} from '@/design';
import { onlineText } from '@/i18n/online';
import { syncText } from '@/i18n/sync';
import { conditionIcons } from './conditionIcons';
import { RejectedWriteCard } from './RejectedWriteCard';
import { useSyncSummary } from './useSyncSummary';

export function SyncScreen(): ReactElement {
  const { syncEngine } = useActiveSession();
  const today = useToday();
  const { condition, lastSyncedAt, pendingWriteCount, rejectedWrites } = useSyncSummary();
  const { lastChangeSyncedAt } = useStoreState(selectPullPosition);
  const syncedAt = lastSyncedAt ?? lastChangeSyncedAt;
  const [isSyncRequested, startSyncRequest] = useTransition();

  const summary = (
    <>
      <SurfaceCard>
        <StatusMessage icon={conditionIcons[condition]} {...syncText.conditions[condition]} />
      </SurfaceCard>
      <RowGroup>
        <MenuRow
          title={lastSyncedAt === null ? syncText.lastChangeSynced : syncText.lastSynced}
          value={
            syncedAt === undefined ? syncText.neverSynced : formatRelativeDateTime(syncedAt, today)
          }
        />
        <MenuRow title={syncText.waiting} value={syncText.formatWaitingCount(pendingWriteCount)} />
      </RowGroup>
      {rejectedWrites.length > 0 && <SectionTitle>{syncText.rejectedTitle}</SectionTitle>}
    </>
  );

  return (
    <ScreenLayout
      title={syncText.title}
      isScrollable={false}
      footer={
        condition === 'expired' ? (
          <ActionButton
            label={onlineText.signInAgain}
            onPress={() => router.navigate('/sign-in-again')}
          />
        ) : (
          <ActionButton
            label={syncText.syncNow}
            isBusy={isSyncRequested}
            onPress={() => startSyncRequest(() => syncEngine.requestSync())}
          />
        )
      }
    >
      <VirtualList
        appearance="cards"
        header={summary}
        items={rejectedWrites}
        getKey={({ version }) => `${version.entity}/${version.id}/${version.updatedAt}`}
        renderItem={(rejectedWrite) => (
          <RejectedWriteCard rejectedWrite={rejectedWrite} today={today} />
        )}
      />
    </ScreenLayout>
  );
}
