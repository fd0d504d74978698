import type { Workout } from '@cairnwell/core/entities';
import { formatRelativeDateTime } from '@cairnwell/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { deleteRecord, useToday } from '@/data';
import {
  ActionButton,
  CardHeader,
  MenuRow,
  requestConfirmation,
  RowGroup,
  ScreenLayout,
  SurfaceCard,
} from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { movementText, workoutNames } from '@/i18n/movement';
import { WorkoutLoader } from '../WorkoutLoader';
import { workoutIcons } from '../workoutTypes';
import { WorkoutRouteView } from './WorkoutRouteView';
import { WorkoutStatistics } from './WorkoutStatistics';

function WorkoutDetails({ workout }: { workout: Workout }): ReactElement {
  const { id, type, start, utcOffsetMinutes, savedToHealth } = workout;
  const text = movementText.detail;
  const today = useToday();
  const closeForm = useDiscardGuard(false);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  async function removeWorkout(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: text.removeTitle,
      message: text.formatRemoveMessage(savedToHealth),
      confirmLabel: commonText.remove,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveAndClose([deleteRecord('workout', id), deleteRecord('workoutRoute', id)], {
      message: movementText.formatRemoved(type),
    });
  }

  return (
    <ScreenLayout
      title={workoutNames[type]}
      headerTrailing={
        <ActionButton
          label={text.edit}
          variant="tonal"
          size="compact"
          onPress={() => router.navigate({ pathname: '/movement/entry', params: { id } })}
        />
      }
    >
      <WorkoutRouteView workout={workout} />
      <SurfaceCard>
        <CardHeader
          icon={workoutIcons[type]}
          color="movement"
          title={formatRelativeDateTime(start, today, utcOffsetMinutes)}
        />
        <WorkoutStatistics workout={workout} />
      </SurfaceCard>
      <RowGroup>
        <MenuRow
          title={text.formatSource(workout)}
          subtitle={savedToHealth ? text.inHealthStore : undefined}
        />
      </RowGroup>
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
