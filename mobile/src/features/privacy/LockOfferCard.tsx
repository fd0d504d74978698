import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import { ActionButton, AdaptiveRow, CardHeader, SurfaceCard, Typography } from '@/design';
import { privacyText } from '@/i18n/privacy';
import { useAppLockState, useUpdateLockSettings } from './useAppLock';
import { useSetLockEnabled } from './useSetLockEnabled';

function PendingOffer(): ReactElement | null {
  const text = privacyText.lockOffer;
  const hasPlan = useRecords('medicationPlan').records.length > 0;
  const setLockEnabled = useSetLockEnabled();
  const updateSettings = useUpdateLockSettings();
  if (!hasPlan) return null;
  return (
    <SurfaceCard role="group" aria-label={text.title}>
      <CardHeader icon={Lock} title={text.title} />
      <Typography variant="caption">{text.message}</Typography>
      <AdaptiveRow>
        <ActionButton
          label={text.accept}
          variant="tonal"
          size="compact"
          onPress={() => void setLockEnabled(true)}
        />
        <ActionButton
          label={text.decline}
          variant="plain"
          size="compact"
          onPress={() => updateSettings({ offer: 'answered' })}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}

/** Offers the lock after the account's first plan, until it is answered once on this phone. */
export function LockOfferCard(): ReactElement | null {
  return useAppLockState(({ settings }) => settings.offer === 'pending') ? <PendingOffer /> : null;
}
