import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import { LoadingIndicator, ScreenLayout, VirtualList } from '@/design';
import { strengthText } from '@/i18n/strength';
import { ExerciseRow } from './ExerciseRow';
import { NoSetsCard } from './NoSetsCard';

/** Lists each exercise with its latest sets, the most recent first. */
export function ExerciseListScreen(): ReactElement {
  const { records: workouts, isLoading } = useRecords('workout');
  const { records: customExercises } = useRecords('customExercise');
  const exercises = [
    ...[...workouts].reverse().flatMap((workout) => workout.exercises),
    ...customExercises.flatMap(({ id, name, isRetired }) =>
      isRetired ? [] : { exerciseId: id, name, sets: [] },
    ),
  ];
  return (
    <ScreenLayout title={strengthText.yourExercises} isScrollable={false}>
      <VirtualList
        items={uniqBy(exercises, ({ exerciseId }) => exerciseId)}
        getKey={({ exerciseId }) => exerciseId}
        renderItem={(exercise) => <ExerciseRow exercise={exercise} />}
        emptyContent={isLoading ? <LoadingIndicator /> : <NoSetsCard />}
      />
    </ScreenLayout>
  );
}
