import type { StrengthExercise } from '@cairnwell/core/strength';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { formatSets, strengthText } from '@/i18n/strength';

export function ExerciseRow({
  exercise: { exerciseId, name, sets },
}: {
  exercise: StrengthExercise;
}): ReactElement {
  return (
    <MenuRow
      title={name}
      titleVariant="label"
      subtitle={sets.length > 0 ? formatSets(sets) : strengthText.notLogged}
      onPress={() =>
        router.navigate({ pathname: '/movement/exercise', params: { id: exerciseId } })
      }
    />
  );
}
