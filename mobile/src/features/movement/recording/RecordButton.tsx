import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/design';
import { movementText, recordingText } from '@/i18n/movement';
import { useWorkoutInProgress } from '../useWorkoutInProgress';

export function RecordButton(): ReactElement {
  const href = useWorkoutInProgress()?.href;
  const isInProgress = href !== undefined;
  return (
    <ActionButton
      label={isInProgress ? recordingText.open : movementText.record}
      accessibilityLabel={isInProgress ? recordingText.openWorkout : movementText.recordWorkout}
      variant={isInProgress ? 'filled' : 'tonal'}
      size="compact"
      onPress={() => router.navigate(href ?? '/movement/record')}
    />
  );
}
