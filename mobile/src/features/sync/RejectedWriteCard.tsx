import type { LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  deleteRecord,
  isQuotaRejection,
  retryVersion,
  useProfile,
  useSyncStatus,
  type RejectedWrite,
} from '@/data';
import { ActionButton, AdaptiveRow, requestConfirmation, SurfaceCard, Typography } from '@/design';
import { describeRecord, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { entityLabels, syncText } from '@/i18n/sync';

interface RejectedWriteCardProps {
  rejectedWrite: RejectedWrite;
  today: LocalDate;
}

export function RejectedWriteCard({ rejectedWrite, today }: RejectedWriteCardProps): ReactElement {
  const profile = useProfile();
  const saveChanges = useSaveChanges();
  const { rejectedWrites } = useSyncStatus();
  const { entity, id, record } = rejectedWrite.version;
  const isStoredLocally = isQuotaRejection(rejectedWrite);

  function retryWrite(): Promise<boolean> {
    // Freed storage serves every entry that the quota refused.
    const writes = isStoredLocally ? rejectedWrites.filter(isQuotaRejection) : [rejectedWrite];
    const changes = writes.map(({ version }) => retryVersion(version));
    return saveChanges(changes, { resolvedRejection: rejectedWrite });
  }

  async function discardWrite(): Promise<void> {
    const changes = isStoredLocally ? [deleteRecord(entity, id)] : [];
    if (await requestConfirmation({ ...syncText.discard, isDestructive: true }))
      await saveChanges(changes, { resolvedRejection: rejectedWrite });
  }

  return (
    <SurfaceCard role="group" aria-label={entityLabels[entity]}>
      <View>
        <Typography variant="label">{entityLabels[entity]}</Typography>
        <Typography>
          {record ? describeRecord(entity, record, profile, today) : syncText.removal}
        </Typography>
        <Typography variant="caption">{rejectedWrite.error.message}</Typography>
      </View>
      <AdaptiveRow>
        <ActionButton
          label={syncText.discard.confirmLabel}
          variant="outlined"
          size="compact"
          onPress={discardWrite}
        />
        <ActionButton
          label={commonText.retry}
          variant="tonal"
          size="compact"
          onPress={retryWrite}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}
