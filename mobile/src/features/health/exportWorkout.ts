import type { Workout } from '@cairnwell/core/entities';
import type { TimeInterval } from '@cairnwell/core/health';
import { toExportedWorkout } from '@cairnwell/core/movement';
import {
  commitChanges,
  patchRecord,
  readRecord,
  RecordDeletedError,
  reportTaskError,
  type ActiveSession,
} from '@/data';
import type { AppServices } from '@/services';
import { claimHealthStore } from './healthAccess';

/** Copies a stored workout to the health store. Resolves with false if that is refused or fails. */
export async function exportWorkout(
  { account, store }: ActiveSession,
  services: AppServices,
  workout: Workout,
  pauses: readonly TimeInterval[],
): Promise<boolean> {
  try {
    if (!(await claimHealthStore(services, account.id))) return false;
    const route = (await readRecord(store, 'workoutRoute', workout.id))?.points ?? [];
    const isSaved = await services.healthStore.saveWorkout(
      toExportedWorkout(workout, pauses, route),
    );
    if (isSaved)
      await commitChanges(store, [patchRecord('workout', workout.id, { savedToHealth: true })]);
    return isSaved;
  } catch (error) {
    if (!(error instanceof RecordDeletedError)) reportTaskError(services.crashReporter, error);
    return false;
  }
}
