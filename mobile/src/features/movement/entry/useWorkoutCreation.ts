import { createWorkoutFields, type WorkoutFormOutput } from '@cairnwell/core/movement';
import type { StrengthExercise } from '@cairnwell/core/strength';
import { createRecord, useActiveSession, type RecordChange } from '@/data';
import { scheduleWorkoutExport } from '@/features/health';
import { useServices } from '@/services';
import { useDistanceUnit } from '../useDistanceUnit';
import { confirmWorkout } from './confirmWorkout';

/** Resolves with the change to save, or null if the user rejects an implausible workout. */
type PrepareWorkout = (
  fields: WorkoutFormOutput,
  exercises?: StrengthExercise[],
) => Promise<RecordChange | null>;

export function useWorkoutCreation(): PrepareWorkout {
  const session = useActiveSession();
  const services = useServices();
  const unit = useDistanceUnit();
  return async ({ activityName, ...fields }, exercises = []) => {
    const workout = createWorkoutFields({ ...fields, pauses: [] }, fields.utcOffsetMinutes);
    if (!(await confirmWorkout(workout, unit))) return null;
    const id = services.system.createId();
    // Scheduled first, so that termination after the save cannot lose the copy.
    await scheduleWorkoutExport(session, services, id);
    return createRecord('workout', { ...workout, activityName, exercises }, id);
  };
}
