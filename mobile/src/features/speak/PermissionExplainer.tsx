import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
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
