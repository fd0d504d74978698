import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/design';
import { openAppSettings } from '@/features/common';
import { commonText } from '@/i18n/common';
import { recordingText } from '@/i18n/movement';
import { useServices } from '@/services';
import { useRecorderState } from './useRecorder';

export function LocationNotice(): ReactElement | null {
  const services = useServices();
  if (!useRecorderState((state) => state.isLocationDenied)) return null;
  return (
    <NoticeBanner
      icon={MapPinOff}
      message={recordingText.locationDenied}
      action={{ label: commonText.openSettings, onPress: () => openAppSettings(services) }}
    />
  );
}
