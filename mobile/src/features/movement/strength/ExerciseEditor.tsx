import type { Workout } from '@cairnwell/core/entities';
import {
  createDraftExercise,
  groupExerciseHistory,
  MAX_EXERCISE_COUNT,
  type DraftExercise,
} from '@cairnwell/core/strength';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/design';
import { strengthText } from '@/i18n/strength';
import { ExerciseCard } from './ExerciseCard';
import { ExerciseSheet } from './ExerciseSheet';

interface ExerciseEditorProps {
  exercises: readonly DraftExercise[];
  /** In ascending time order. */
  earlierWorkouts: readonly Workout[];
  onChange: (exercises: DraftExercise[]) => void;
}

export function ExerciseEditor({
  exercises,
  earlierWorkouts,
  onChange,
}: ExerciseEditorProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const history = groupExerciseHistory(earlierWorkouts);
  return (
    <>
      {exercises.map((exercise) => (
        <ExerciseCard
          key={exercise.exerciseId}
          exercise={exercise}
          previousSets={history.get(exercise.exerciseId)?.at(-1)?.sets}
          onChange={(sets) =>
            onChange(exercises.map((other) => (other === exercise ? { ...exercise, sets } : other)))
          }
          onRemove={() => onChange(exercises.filter((other) => other !== exercise))}
        />
      ))}
      <ActionButton
        label={strengthText.addExercise}
        icon={Plus}
        variant={exercises.length > 0 ? 'outlined' : 'filled'}
        isDisabled={exercises.length >= MAX_EXERCISE_COUNT}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ExerciseSheet
          history={history}
          excludedIds={exercises.map(({ exerciseId }) => exerciseId)}
          onSelect={(exercise) => {
            onChange([...exercises, createDraftExercise(exercise)]);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
