import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WorkoutLoader } from '../WorkoutLoader';
import { WorkoutForm } from './WorkoutForm';

/** With `id`, edits that workout. Without it, adds one. */
export function WorkoutEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <WorkoutForm />;
  return (
    <WorkoutLoader
      key={id}
      id={id}
      renderWorkout={(workout) => <WorkoutForm workout={workout} />}
    />
  );
}
