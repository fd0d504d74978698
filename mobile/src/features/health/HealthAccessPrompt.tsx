import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { ActionButton, CardHeader, SurfaceCard, Typography } from '@/design';
import { healthText } from '@/i18n/health';
import { useHealthStatus, useIsBeforeSystemPrompt } from './healthAccess';
import { useHealthActions, useHealthStoreName } from './useHealthActions';

/** Renders only while access can still be granted. */
export function HealthAccessPrompt(): ReactElement | null {
  const access = useHealthStatus((status) => status.access);
  const storeName = useHealthStoreName();
  const { grantAccess } = useHealthActions();
  const isBeforeSystemPrompt = useIsBeforeSystemPrompt();
  if (access !== 'undetermined' && access !== 'denied') return null;
  return (
    <SurfaceCard>
      <CardHeader icon={HeartPulse} title={healthText.formatPromptTitle(storeName)} />
      <Typography variant="caption">
        {access === 'denied' ? healthText.formatDeniedMessage(storeName) : healthText.promptMessage}
      </Typography>
      <ActionButton
        label={isBeforeSystemPrompt ? healthText.continueToPrompt : healthText.grantAccess}
        variant="tonal"
        size="compact"
        onPress={grantAccess}
      />
    </SurfaceCard>
  );
}
