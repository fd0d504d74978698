import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ActionButton, NoticeBanner, ScreenLayout, StatusMessage, SurfaceCard } from '@/design';
import { canSkipSystemPrompt } from '@/features/common';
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
  const canDecline = canSkipSystemPrompt();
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
