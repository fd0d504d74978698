import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ActionButton, NoticeBanner, ScreenLayout, StatusMessage, SurfaceCard } from '@/design';
import { speakText } from '@/i18n/speak';

interface PermissionExplainerProps {
  onContinue: () => unknown;
  onTypeInstead: () => void;
}

export function PermissionExplainer({
  onContinue,
  onTypeInstead,
}: PermissionExplainerProps): ReactElement {
  const text = speakText.explainer;
  // App Review guideline 5.1.1(iv): an explanation must lead only to the system prompt.
  const canDecline = Platform.OS !== 'ios';
  return (
    <ScreenLayout
      title={speakText.title}
      onBack={canDecline ? undefined : null}
      footer={
        <>
          <ActionButton label={text.allow} onPress={onContinue} />
          {canDecline && (
            <ActionButton label={text.typeInstead} variant="outlined" onPress={onTypeInstead} />
          )}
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
