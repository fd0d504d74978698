import type { Workout } from '@cairnwell/core/entities';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { MenuRow, RowGroup } from '@/design';
import { strengthText } from '@/i18n/strength';
import { ExerciseRow } from '../strength/ExerciseRow';

export function WorkoutExercises({
  workout: { id, type, exercises },
}: {
  workout: Workout;
}): ReactElement | null {
  const hasExercises = exercises.length > 0;
  if (type !== 'strength' && !hasExercises) return null;
  return (
    <RowGroup title={strengthText.exercises}>
      {exercises.map((exercise, index) => (
        <ExerciseRow key={index} exercise={exercise} />
      ))}
      <MenuRow
        icon={Pencil}
        color="movement"
        title={hasExercises ? strengthText.editSets : strengthText.addSets}
        onPress={() => router.navigate({ pathname: '/movement/strength', params: { id } })}
      />
      {hasExercises && (
        <MenuRow
          icon={Repeat}
          color="movement"
          title={strengthText.repeat}
          onPress={() =>
            router.navigate({ pathname: '/movement/strength', params: { repeatId: id } })
          }
        />
      )}
    </RowGroup>
  );
}
