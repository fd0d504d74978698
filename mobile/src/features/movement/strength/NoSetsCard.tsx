import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StatusMessage, SurfaceCard } from '@/design';
import { strengthText } from '@/i18n/strength';
import { workoutIcons } from '../workoutTypes';

export function NoSetsCard(): ReactElement {
  return (
    <SurfaceCard>
      <StatusMessage
        icon={workoutIcons.strength}
        color="movement"
        {...strengthText.noExercises}
        action={{ label: strengthText.start, onPress: () => router.navigate('/movement/strength') }}
      />
    </SurfaceCard>
  );
}
