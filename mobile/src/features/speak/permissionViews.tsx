import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import {
  ActionButton,
  CardHeader,
  NoticeBanner,
  ScreenLayout,
  showToast,
  StatusMessage,
  SurfaceCard,
  Typography,
} from '@/design';
import { commonText } from '@/i18n/common';
import { speakText } from '@/i18n/speak';
import { useServices } from '@/services';

interface PermissionExplainerProps {
  onContinue: () => unknown;
  onTypeInstead: () => void;
}

export function PermissionExplainer({
  onContinue,
  onTypeInstead,
}: PermissionExplainerProps): ReactElement {
  const text = speakText.explainer;
  return (
    <ScreenLayout
      title={speakText.title}
      footer={
        <>
          <ActionButton label={text.allow} onPress={onContinue} />
          <ActionButton label={text.typeInstead} variant="outlined" onPress={onTypeInstead} />
        </>
      }
    >
      <SurfaceCard>
        <StatusMessage icon={Mic} color="food" title={text.title} message={text.message} />
        <NoticeBanner icon={ShieldCheck} message={text.privacy} />
      </SurfaceCard>
    </ScreenLayout>
  );
}

export function PermissionDeniedCard(): ReactElement {
  const { system, crashReporter } = useServices();

  function openSettings(): void {
    system.openAppSettings().catch((error: unknown) => {
      crashReporter.reportError(error);
      showToast({ message: commonText.errors.unexpected });
    });
  }

  return (
    <SurfaceCard>
      <CardHeader title={speakText.denied.title} icon={MicOff} color="food" />
      <Typography color="textSecondary">{speakText.denied.message}</Typography>
      <ActionButton
        label={commonText.openSettings}
        variant="tonal"
        size="compact"
        onPress={openSettings}
      />
    </SurfaceCard>
  );
}
