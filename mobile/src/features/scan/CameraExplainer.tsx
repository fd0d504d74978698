import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { ActionButton, NoticeBanner, ScreenLayout, StatusMessage, SurfaceCard } from '@/design';
import { canSkipSystemPrompt } from '@/features/common';
import { commonText } from '@/i18n/common';
import { scanText } from '@/i18n/scan';

const ACTION_LABELS = {
  undetermined: scanText.allow,
  denied: commonText.openSettings,
  unavailable: commonText.retry,
};

interface CameraExplainerProps {
  access: keyof typeof ACTION_LABELS;
  onEnableCamera: () => unknown;
  onTypeNumber: () => void;
  /** Replaces the explanation. */
  progress: ReactNode;
}

export function CameraExplainer({
  access,
  onEnableCamera,
  onTypeNumber,
  progress,
}: CameraExplainerProps): ReactElement {
  const isFirstUse = access === 'undetermined';
  const canDecline = !isFirstUse || canSkipSystemPrompt();
  const privacyMessage =
    Platform.OS === 'android' ? `${scanText.privacy} ${scanText.androidPrivacy}` : scanText.privacy;
  return (
    <ScreenLayout
      title={scanText.title}
      onBack={canDecline ? undefined : null}
      footer={
        <>
          <ActionButton label={ACTION_LABELS[access]} onPress={onEnableCamera} />
          {canDecline && (
            <ActionButton label={scanText.typeNumber} variant="outlined" onPress={onTypeNumber} />
          )}
        </>
      }
    >
      {progress || (
        <SurfaceCard>
          <StatusMessage
            icon={isFirstUse ? ScanBarcode : CameraOff}
            color="food"
            {...scanText.access[access]}
          />
          {isFirstUse && <NoticeBanner icon={ShieldCheck} message={privacyMessage} />}
        </SurfaceCard>
      )}
    </ScreenLayout>
  );
}
