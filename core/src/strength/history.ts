import { group } from 'd3-array';
import type { Workout } from '../entities';

export type StrengthExercise = Workout['exercises'][number];
export type StrengthSet = StrengthExercise['sets'][number];

export interface ExerciseSession extends StrengthExercise {
  workout: Workout;
}

/** Returns the sessions by `exerciseId`, in the order of `workouts`. */
export function groupExerciseHistory(workouts: readonly Workout[]): Map<string, ExerciseSession[]> {
  return group(
    workouts.flatMap((workout) => workout.exercises.map((exercise) => ({ ...exercise, workout }))),
    ({ exerciseId }) => exerciseId,
  );
}

/** Returns the heaviest set, and of those the longest. `sets` must not be empty. */
export function findBestSet(sets: readonly StrengthSet[]): StrengthSet {
  return sets.reduce((best, set) => {
    const order =
      (set.loadKg ?? 0) - (best.loadKg ?? 0) || set.repetitionCount - best.repetitionCount;
    return order > 0 ? set : best;
  });
}

/** Returns each session's heaviest load, or its most repetitions if no session has a load. */
export function listBestValues(sessions: readonly ExerciseSession[]): {
  measure: keyof StrengthSet;
  values: { session: ExerciseSession; value: number }[];
} {
  const hasLoad = sessions.some(({ sets }) => sets.some(({ loadKg }) => loadKg !== null));
  const measure = hasLoad ? 'loadKg' : 'repetitionCount';
  return {
    measure,
    values: sessions.map((session) => ({
      session,
      value: findBestSet(session.sets)[measure] ?? 0,
    })),
  };
}
