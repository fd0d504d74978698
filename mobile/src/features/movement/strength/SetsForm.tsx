import type { Workout } from '@cairnwell/core/entities';
import type { MergedWorkout } from '@cairnwell/core/movement';
import {
  createDraftExercises,
  parseDraftExercises,
  type DraftExercise,
} from '@cairnwell/core/strength';
import { useState, type ReactElement } from 'react';
import { patchRecord } from '@/data';
import { ActionButton, NoticeBanner, ScreenLayout, showToast } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { strengthText } from '@/i18n/strength';
import { ExerciseEditor } from './ExerciseEditor';

interface SetsFormProps {
  workout: MergedWorkout;
  workouts: readonly Workout[];
}

/** Edits the sets of a saved workout. */
export function SetsForm({ workout, workouts }: SetsFormProps): ReactElement {
  const [editedExercises, setEditedExercises] = useState<DraftExercise[]>();
  const closeForm = useDiscardGuard(editedExercises !== undefined);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const exercises = editedExercises ?? createDraftExercises(workout.exercises, true);
  const result = parseDraftExercises(exercises);

  async function saveSets(): Promise<void> {
    if (!result) return showToast({ message: strengthText.invalidSet });
    const changes = workout.records.map(({ id }) =>
      patchRecord('workout', id, { exercises: id === workout.id ? result.exercises : [] }),
    );
    await saveAndClose(changes, { message: strengthText.setsSaved });
  }

  const footer = (
    <>
      {result && result.omittedSetCount > 0 && (
        <NoticeBanner message={strengthText.formatOmittedSets(result.omittedSetCount)} />
      )}
      <ActionButton label={commonText.save} onPress={saveSets} />
    </>
  );
  return (
    <ScreenLayout title={strengthText.editSets} footer={footer}>
      <ExerciseEditor
        exercises={exercises}
        earlierWorkouts={workouts.filter(({ end }) => end <= workout.start)}
        onChange={setEditedExercises}
      />
    </ScreenLayout>
  );
}
