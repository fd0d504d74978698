import type { CompletedWorkout } from '@cairnwell/core/health';
import {
  commitChanges,
  patchRecord,
  RecordDeletedError,
  reportTaskError,
  type ActiveSession,
} from '@/data';
import type { AppServices } from '@/services';
import { claimHealthStore } from './healthAccess';

/** Copies a stored workout to the health store where permitted. It never rejects. */
export async function exportWorkout(
  { account, store }: ActiveSession,
  services: AppServices,
  workout: CompletedWorkout,
): Promise<void> {
  try {
    const isSaved =
      (await claimHealthStore(services, account.id)) &&
      (await services.healthStore.saveWorkout(workout));
    if (isSaved)
      await commitChanges(store, [patchRecord('workout', workout.id, { savedToHealth: true })]);
  } catch (error) {
    if (!(error instanceof RecordDeletedError)) reportTaskError(services.crashReporter, error);
  }
}
