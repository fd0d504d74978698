import { selectDeviceValue, type LocalStore } from '@/data';
import type { AppServices } from '@/services';
import { getWorkoutRecorder } from './recording/workoutRecorder';
import { SESSION_DRAFT_KEY } from './strength/sessionDraftKey';

/** Whether a sign-out would erase a recording or a strength session. */
export function hasUnsavedWorkout(services: AppServices, store: LocalStore | undefined): boolean {
  const draft = store && selectDeviceValue(store.state.getState(), SESSION_DRAFT_KEY);
  return draft !== undefined || getWorkoutRecorder(services).state.getState().active !== null;
}
