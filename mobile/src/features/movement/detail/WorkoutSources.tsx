import type { Workout } from '@cairnwell/core/entities';
import {
  areWorkoutsOverlapping,
  getWorkoutDate,
  type MergedWorkout,
} from '@cairnwell/core/movement';
import { formatRelativeDateTime } from '@cairnwell/core/time';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { patchRecord, useToday } from '@/data';
import { MenuRow, RowGroup } from '@/design';
import { useSaveChanges } from '@/features/common';
import { joinDetails } from '@/i18n/common';
import { movementText, workoutNames } from '@/i18n/movement';
import { formatWorkoutFigures } from '../formatWorkoutFigures';
import { useDistanceUnit } from '../useDistanceUnit';
import { useNearbyWorkoutRecords } from '../useWorkouts';

export function WorkoutSources({ workout }: { workout: MergedWorkout }): ReactElement {
  const text = movementText.detail;
  const today = useToday();
  const unit = useDistanceUnit();
  const saveChanges = useSaveChanges();
  const { records, original } = workout;
  const isMerged = records.length > 1;
  const separatedRecords = useNearbyWorkoutRecords(getWorkoutDate(workout)).filter(
    (other) => (workout.isSeparate || other.isSeparate) && areWorkoutsOverlapping(workout, other),
  );

  function describeValues(values: NonNullable<Workout['original']>): string {
    return joinDetails(
      workoutNames[values.type],
      formatRelativeDateTime(values.start, today, values.utcOffsetMinutes),
      formatWorkoutFigures(values, unit),
    );
  }

  function saveSeparation(workouts: readonly Workout[], isSeparate: boolean): Promise<boolean> {
    return saveChanges(
      workouts.map(({ id }) => patchRecord('workout', id, { isSeparate })),
      { message: isSeparate ? text.separated : text.merged },
    );
  }

  return (
    <RowGroup title={isMerged ? text.countedOnce : undefined}>
      {records.map((record) => (
        <MenuRow
          key={record.id}
          icon={Smartphone}
          color="movement"
          title={text.formatSource(record)}
          subtitle={
            isMerged
              ? describeValues(record)
              : record.savedToHealth
                ? text.inHealthStore
                : undefined
          }
        />
      ))}
      {original && (
        <MenuRow
          icon={Pencil}
          color="movement"
          title={movementText.edited}
          subtitle={text.formatOriginal(describeValues(original))}
        />
      )}
      {isMerged && (
        <MenuRow
          icon={Split}
          color="movement"
          title={text.separate}
          subtitle={text.separateHint}
          onPress={() => saveSeparation(records.slice(1), true)}
        />
      )}
      {separatedRecords.length > 0 && (
        <MenuRow
          icon={Merge}
          color="movement"
          title={text.merge}
          subtitle={text.formatMergeHint(separatedRecords)}
          onPress={() => saveSeparation([workout, ...separatedRecords], false)}
        />
      )}
    </RowGroup>
  );
}
