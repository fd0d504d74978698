import type { Workout } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import { useRecord } from '@/data';
import { LoadingIndicator, ScreenLayout, StatusMessage, trackerIcons } from '@/design';
import { movementText } from '@/i18n/movement';

interface WorkoutLoaderProps {
  id: string | undefined;
  renderWorkout: (workout: Workout) => ReactElement;
}

export function WorkoutLoader({ id, renderWorkout }: WorkoutLoaderProps): ReactElement {
  const { record, isLoading } = useRecord('workout', id);
  // Kept after a removal, so that the screen does not change while it closes.
  const [workout, setWorkout] = useState(record);
  if (record && record !== workout) setWorkout(record);

  if (workout) return renderWorkout(workout);
  return (
    <ScreenLayout title={movementText.workout}>
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <StatusMessage icon={trackerIcons.movement} color="movement" {...movementText.missing} />
      )}
    </ScreenLayout>
  );
}
