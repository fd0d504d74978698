import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ActionButton, SurfaceCard, Typography, useAnnouncement, useAppTheme } from '@/design';
import { scanText } from '@/i18n/scan';

/** A shop's weak signal can take the whole request timeout, so the user need not wait. */
export function LookupProgress({ onSkip }: { onSkip: () => void }): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(scanText.lookingUp);
  return (
    <SurfaceCard>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <Typography variant="label" isCentered>
        {scanText.lookingUp}
      </Typography>
      <ActionButton label={scanText.enterLabel} variant="plain" size="compact" onPress={onSkip} />
    </SurfaceCard>
  );
}
