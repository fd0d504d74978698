import type { MergedWorkout } from '@cairnwell/core/movement';
import { formatRelativeDateTime } from '@cairnwell/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { deleteRecord, useToday } from '@/data';
import { ActionButton, CardHeader, requestConfirmation, ScreenLayout, SurfaceCard } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { getWorkoutName, movementText } from '@/i18n/movement';
import { WorkoutLoader } from '../WorkoutLoader';
import { workoutIcons } from '../workoutTypes';
import { WorkoutExercises } from './WorkoutExercises';
import { WorkoutRouteView } from './WorkoutRouteView';
import { WorkoutSources } from './WorkoutSources';
import { WorkoutStatistics } from './WorkoutStatistics';

function WorkoutDetails({ workout }: { workout: MergedWorkout }): ReactElement {
  const { id, type, start, utcOffsetMinutes, records } = workout;
  const text = movementText.detail;
  const today = useToday();
  const closeForm = useDiscardGuard(false);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  async function removeWorkout(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: text.removeTitle,
      message: text.formatRemoveMessage(records.some(({ savedToHealth }) => savedToHealth)),
      confirmLabel: commonText.remove,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const deletions = records.flatMap((record) => [
      deleteRecord('workout', record.id),
      deleteRecord('workoutRoute', record.id),
    ]);
    await saveAndClose(deletions, { message: movementText.formatRemoved(getWorkoutName(workout)) });
  }

  return (
    <ScreenLayout
      title={getWorkoutName(workout)}
      headerTrailing={
        <ActionButton
          label={text.edit}
          variant="tonal"
          size="compact"
          onPress={() => router.navigate({ pathname: '/movement/entry', params: { id } })}
        />
      }
    >
      <WorkoutRouteView records={records} />
      <SurfaceCard>
        <CardHeader
          icon={workoutIcons[type]}
          color="movement"
          title={formatRelativeDateTime(start, today, utcOffsetMinutes)}
        />
        <WorkoutStatistics workout={workout} />
      </SurfaceCard>
      <WorkoutExercises workout={workout} />
      <WorkoutSources workout={workout} />
      <ActionButton
        label={commonText.remove}
        icon={Trash}
        variant="destructive"
        onPress={removeWorkout}
      />
    </ScreenLayout>
  );
}

export function WorkoutDetailsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <WorkoutLoader
      key={id}
      id={id}
      renderWorkout={(workout) => <WorkoutDetails workout={workout} />}
    />
  );
}
