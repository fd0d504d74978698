import type { Workout } from '@cairnwell/core/entities';
import type { WorkoutFormOutput } from '@cairnwell/core/movement';
import {
  createDraftExercises,
  parseDraftExercises,
  type DraftExercise,
  type SessionDraft,
} from '@cairnwell/core/strength';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  navigateBack,
  NoticeBanner,
  requestConfirmation,
  ScreenLayout,
  showToast,
} from '@/design';
import { useDraftStorage, useEntryDay, useSaveChanges } from '@/features/common';
import { strengthText } from '@/i18n/strength';
import { useWorkoutCreation } from '../entry/useWorkoutCreation';
import { ExerciseEditor } from './ExerciseEditor';
import { FinishSessionSheet } from './FinishSessionSheet';
import { RecentSessions } from './RecentSessions';
import { SESSION_DRAFT_KEY } from './sessionDraftKey';

interface ActiveSessionViewProps {
  workouts: readonly Workout[];
  repeatedWorkout: Workout | undefined;
}

function createDraft(
  exercises: DraftExercise[],
  backdatedTime: SessionDraft['backdatedTime'],
  previous?: SessionDraft,
): SessionDraft {
  const now = Date.now();
  return {
    startedAt: previous?.exercises.length ? previous.startedAt : now,
    changedAt: now,
    backdatedTime,
    exercises,
  };
}

/** Leaving this screen keeps the session. */
export function ActiveSessionView({
  workouts,
  repeatedWorkout,
}: ActiveSessionViewProps): ReactElement {
  const [restoredDraft, storage] = useDraftStorage<SessionDraft>(SESSION_DRAFT_KEY);
  const { initialEntryTime } = useEntryDay();
  const [draft, setDraft] = useState(
    () =>
      restoredDraft ??
      createDraft(createDraftExercises(repeatedWorkout?.exercises ?? [], false), initialEntryTime),
  );
  const [isFinishing, setIsFinishing] = useState(false);
  const saveChanges = useSaveChanges();
  const prepareWorkout = useWorkoutCreation();
  const result = parseDraftExercises(draft.exercises);
  const hasExercises = draft.exercises.length > 0;

  function changeExercises(exercises: DraftExercise[]): void {
    const nextDraft = createDraft(exercises, draft.backdatedTime, draft);
    setDraft(nextDraft);
    if (exercises.length > 0) storage.storeDraft(nextDraft);
    else void storage.deleteDraft();
  }

  function requestFinish(): void {
    if (result?.exercises.length) setIsFinishing(true);
    else showToast({ message: result ? strengthText.noSetsDone : strengthText.invalidSet });
  }

  async function saveSession(fields: WorkoutFormOutput): Promise<void> {
    const change = result && (await prepareWorkout(fields, result.exercises));
    if (!change) return;
    const isSaved = await storage.closeDraft((deletion) =>
      saveChanges([change], { ...deletion, message: strengthText.saved, canUndo: false }),
    );
    if (isSaved) router.replace({ pathname: '/movement/workout', params: { id: change.id } });
  }

  async function discardSession(): Promise<void> {
    if (!(await requestConfirmation({ ...strengthText.discard, isDestructive: true }))) return;
    if (await storage.closeDraft()) navigateBack();
  }

  return (
    <ScreenLayout
      title={strengthText.title}
      footer={hasExercises && <ActionButton label={strengthText.finish} onPress={requestFinish} />}
    >
      {restoredDraft && (repeatedWorkout ?? initialEntryTime) && hasExercises && (
        <NoticeBanner message={strengthText.alreadyInProgress} />
      )}
      {!hasExercises && (
        <RecentSessions
          workouts={workouts}
          onSelect={({ exercises }) => changeExercises(createDraftExercises(exercises, false))}
        />
      )}
      <ExerciseEditor
        exercises={draft.exercises}
        earlierWorkouts={workouts}
        onChange={changeExercises}
      />
      {hasExercises && (
        <ActionButton
          label={strengthText.discardSession}
          icon={Trash}
          variant="destructive"
          onPress={discardSession}
        />
      )}
      {isFinishing && result && (
        <FinishSessionSheet
          draft={draft}
          omittedSetCount={result.omittedSetCount}
          onSubmit={saveSession}
          onClose={() => setIsFinishing(false)}
        />
      )}
    </ScreenLayout>
  );
}
