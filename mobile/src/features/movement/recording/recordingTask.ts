import { selectProfile, subscribeToRecords, subscribeToResume } from '@/data';
import type { BackgroundTask } from '@/features/common';
import { getWorkoutRecorder } from './workoutRecorder';

/** Recovers a workout in progress at start, and applies a changed location permission on resume. */
export const recordingTask: BackgroundTask = {
  startsBeforeFirstPull: true,
  startTask({ store }, services) {
    const recorder = getWorkoutRecorder(services);
    void recorder.restoreWorkout();
    const stopHeartbeat = recorder.startHeartbeat();
    const unsubscribeFromResume = subscribeToResume(() => void recorder.restoreWorkout());
    // With Movement off no screen shows the recording, so location updates must not continue.
    const unsubscribeFromProfile = subscribeToRecords(store, ['profile'], () => {
      if (selectProfile(store.state.getState()).enabledFeatures.includes('movement')) return;
      recorder.pauseWorkout().catch(store.options.reportError);
    });
    return () => {
      stopHeartbeat();
      unsubscribeFromResume();
      unsubscribeFromProfile();
    };
  },
  clearUserData: (services) => getWorkoutRecorder(services).clearWorkout(),
};
