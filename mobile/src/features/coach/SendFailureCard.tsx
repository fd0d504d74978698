import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConnectionError, hasErrorCode, isOfflineError } from '@/data';
import {
  ActionButton,
  CardHeader,
  Divider,
  SurfaceCard,
  Typography,
  useAnnouncement,
} from '@/design';
import { describeError, useRecoveryAction } from '@/features/common';
import { EmergencyContacts } from '@/features/help';
import { coachText } from '@/i18n/coach';

export function UrgentHelpPrompt(): ReactElement {
  return (
    <View>
      <Typography variant="caption" isCentered>
        {coachText.failure.needHelp}
      </Typography>
      <EmergencyContacts />
    </View>
  );
}

function describeFailure(error: unknown): { title: string; message: string } {
  const { offline, unavailable, refused, draftKept } = coachText.failure;
  const isTimeout = error instanceof ConnectionError && error.reason === 'timeout';
  if (isTimeout || hasErrorCode(error, 'coach_unavailable'))
    return { title: unavailable, message: draftKept };
  // This card shows only with consent, which has therefore not synced yet.
  if (hasErrorCode(error, 'coach_consent_required')) return { title: refused, message: draftKept };
  return {
    title: isOfflineError(error) ? offline : refused,
    message: describeError(error),
  };
}

export function SendFailureCard({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { title, message } = describeFailure(error);
  const recoveryAction = useRecoveryAction(onRetry);
  useAnnouncement(`${title}. ${message}`);
  return (
    <SurfaceCard role="alert">
      <CardHeader icon={isOfflineError(error) ? CloudOff : CircleAlert} title={title} />
      <Typography color="textSecondary">{message}</Typography>
      <ActionButton {...recoveryAction} variant="tonal" size="compact" />
      <Divider />
      <UrgentHelpPrompt />
    </SurfaceCard>
  );
}
