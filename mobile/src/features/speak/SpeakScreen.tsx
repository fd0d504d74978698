import { useState, type ReactElement } from 'react';
import { LoadingIndicator, ScreenLayout } from '@/design';
import { useDevicePermission, type DevicePermission } from '@/features/common';
import { speakText } from '@/i18n/speak';
import { useServices } from '@/services';
import { PermissionExplainer } from './PermissionExplainer';
import { SpokenMealForm, type ListeningSheetState } from './SpokenMealForm';
import { useSpokenMeal } from './useSpokenMeal';

function SpeakFlow({ permission }: { permission: DevicePermission }): ReactElement {
  const spokenMeal = useSpokenMeal();
  // Neither the explainer nor the listening sheet may cover a restored draft.
  const isNewMeal = !spokenMeal.isRestored;
  const [isExplaining, setIsExplaining] = useState(
    isNewMeal && permission.status === 'undetermined',
  );
  const [sheetState, setSheetState] = useState<ListeningSheetState>(
    isNewMeal && permission.status === 'granted' ? 'listening' : 'closed',
  );

  async function requestPermission(): Promise<void> {
    if ((await permission.requestPermission()) === 'granted') setSheetState('ready');
    setIsExplaining(false);
  }

  return isExplaining ? (
    <PermissionExplainer
      onContinue={requestPermission}
      onTypeInstead={() => setIsExplaining(false)}
    />
  ) : (
    <SpokenMealForm
      spokenMeal={spokenMeal}
      permission={permission}
      initialSheetState={sheetState}
    />
  );
}

export function SpeakScreen(): ReactElement {
  const permission = useDevicePermission(useServices().speech);
  if (permission.status !== null) return <SpeakFlow permission={permission} />;
  return (
    <ScreenLayout title={speakText.title}>
      <LoadingIndicator />
    </ScreenLayout>
  );
}
