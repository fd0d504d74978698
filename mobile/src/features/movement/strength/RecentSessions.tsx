import type { Workout } from '@cairnwell/core/entities';
import { getWorkoutDate } from '@cairnwell/core/movement';
import { formatRelativeDate } from '@cairnwell/core/time';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { MenuRow, RowGroup, StatusMessage, SurfaceCard } from '@/design';
import { strengthText } from '@/i18n/strength';
import { workoutIcons } from '../workoutTypes';

const MAX_SESSION_COUNT = 3;

interface RecentSessionsProps {
  /** In ascending time order. */
  workouts: readonly Workout[];
  onSelect: (workout: Workout) => void;
}

function formatExerciseNames({ exercises }: Workout): string {
  return exercises.map(({ name }) => name).join(', ');
}

export function RecentSessions({ workouts, onSelect }: RecentSessionsProps): ReactElement {
  const today = useToday();
  const sessions = workouts.filter(({ exercises }) => exercises.length > 0).reverse();
  if (sessions.length === 0) {
    return (
      <SurfaceCard>
        <StatusMessage icon={workoutIcons.strength} color="movement" {...strengthText.ready} />
      </SurfaceCard>
    );
  }
  return (
    <RowGroup title={strengthText.repeatTitle}>
      {uniqBy(sessions, formatExerciseNames)
        .slice(0, MAX_SESSION_COUNT)
        .map((workout) => (
          <MenuRow
            key={workout.id}
            icon={Repeat}
            color="movement"
            title={formatRelativeDate(getWorkoutDate(workout), today)}
            subtitle={formatExerciseNames(workout)}
            onPress={() => onSelect(workout)}
          />
        ))}
    </RowGroup>
  );
}
