import type { Workout } from '@cairnwell/core/entities';
import {
  getWorkoutDate,
  mergeOverlappingWorkouts,
  type MergedWorkout,
} from '@cairnwell/core/movement';
import type { ReactElement } from 'react';
import { RecordLoader } from '@/features/common';
import { movementText } from '@/i18n/movement';
import { useNearbyWorkoutRecords } from './useWorkouts';

interface WorkoutLoaderProps {
  id: string | undefined;
  renderWorkout: (workout: MergedWorkout) => ReactElement;
}

function MergedWorkoutView({
  record,
  renderWorkout,
}: Pick<WorkoutLoaderProps, 'renderWorkout'> & { record: Workout }): ReactElement {
  const workouts = mergeOverlappingWorkouts(useNearbyWorkoutRecords(getWorkoutDate(record)));
  const workout = workouts.find(({ records }) => records.some(({ id }) => id === record.id));
  // Reads omit a record that is dated in the future.
  return renderWorkout(workout ?? { ...record, records: [record] });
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
      renderRecord={(record) => <MergedWorkoutView record={record} renderWorkout={renderWorkout} />}
    />
  );
}
