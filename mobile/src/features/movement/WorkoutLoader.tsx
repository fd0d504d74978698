import type { Workout } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { RecordLoader } from '@/features/common';
import { movementText } from '@/i18n/movement';

interface WorkoutLoaderProps {
  id: string | undefined;
  renderWorkout: (workout: Workout) => ReactElement;
}

export function WorkoutLoader({ id, renderWorkout }: WorkoutLoaderProps): ReactElement {
  return (
    <RecordLoader
      entity="workout"
      id={id}
      tracker="movement"
      title={movementText.workout}
      notFoundText={movementText.missing}
      followsUpdates
      renderRecord={renderWorkout}
    />
  );
}
