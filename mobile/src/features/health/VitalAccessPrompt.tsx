import type { ReactElement } from 'react';
import { ActionButton, CardHeader, SurfaceCard, trackerIcons, Typography } from '@/design';
import { healthText } from '@/i18n/health';
import { useIsBeforeSystemPrompt, useNeedsVitalAccess } from './healthAccess';
import { useHealthActions } from './useHealthActions';

/** For a health store that was connected before the Readings tracker was turned on. */
export function VitalAccessPrompt(): ReactElement | null {
  const { grantAccess } = useHealthActions();
  const isBeforeSystemPrompt = useIsBeforeSystemPrompt();
  if (!useNeedsVitalAccess()) return null;
  return (
    <SurfaceCard>
      <CardHeader icon={trackerIcons.readings} color="readings" title={healthText.vitals.title} />
      <Typography variant="caption">{healthText.vitals.message}</Typography>
      <ActionButton
        label={isBeforeSystemPrompt ? healthText.continueToPrompt : healthText.grantAccess}
        variant="tonal"
        size="compact"
        onPress={grantAccess}
      />
    </SurfaceCard>
  );
}
