import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import { WorkoutLoader } from '../WorkoutLoader';
import { ActiveSessionView } from './ActiveSessionView';
import { SetsForm } from './SetsForm';

/** With `id`, edits that workout's sets. With `repeatId`, starts a session from that workout. */
export function StrengthSessionScreen(): ReactElement {
  const { id, repeatId } = useLocalSearchParams<{ id?: string; repeatId?: string }>();
  const { records } = useRecords('workout');
  if (!id && !repeatId) return <ActiveSessionView workouts={records} repeatedWorkout={undefined} />;
  return (
    <WorkoutLoader
      key={id ?? repeatId}
      id={id ?? repeatId}
      renderWorkout={(workout) =>
        id ? (
          <SetsForm workout={workout} workouts={records} />
        ) : (
          <ActiveSessionView workouts={records} repeatedWorkout={workout} />
        )
      }
    />
  );
}
