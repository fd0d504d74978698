import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { ActionButton, CardHeader, SurfaceCard, Typography } from '@/design';
import { openAppSettings } from '@/features/common';
import { commonText } from '@/i18n/common';
import { speakText } from '@/i18n/speak';
import { useServices } from '@/services';

export function PermissionDeniedCard(): ReactElement {
  const services = useServices();

  return (
    <SurfaceCard>
      <CardHeader title={speakText.denied.title} icon={MicOff} color="food" />
      <Typography color="textSecondary">{speakText.denied.message}</Typography>
      <ActionButton
        label={commonText.openSettings}
        variant="tonal"
        size="compact"
        onPress={() => openAppSettings(services)}
      />
    </SurfaceCard>
  );
}
