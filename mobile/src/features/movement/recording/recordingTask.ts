import { subscribeToResume } from '@/data';
import type { BackgroundTask } from '@/features/common';
import { getWorkoutRecorder } from './workoutRecorder';

/** Recovers a workout in progress at start, and applies a changed location permission on resume. */
export const recordingTask: BackgroundTask = {
  startTask(_session, services) {
    const restoreWorkout = (): void => void getWorkoutRecorder(services).restoreWorkout();
    restoreWorkout();
    return subscribeToResume(restoreWorkout);
  },
  clearUserData: (services) => getWorkoutRecorder(services).clearWorkout(),
};
