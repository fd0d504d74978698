import type { Recording } from '@cairnwell/core/movement';
import { useStore } from 'zustand';
import { useActiveSession } from '@/data';
import { showToast } from '@/design';
import { commonText } from '@/i18n/common';
import { recordingText } from '@/i18n/movement';
import { useServices } from '@/services';
import { getWorkoutRecorder, type RecorderState, type WorkoutRecorder } from './workoutRecorder';

export function useRecorderState<Value>(selector: (state: RecorderState) => Value): Value {
  return useStore(getWorkoutRecorder(useServices()).state, selector);
}

/** Returns null unless the signed-in user has a workout in progress. */
export function useRecording<Value>(selector: (recording: Recording) => Value): Value | null {
  const { account } = useActiveSession();
  return useRecorderState(({ active }) =>
    active?.ownerId === account.id ? selector(active.recording) : null,
  );
}

/** Selects text, so that a location update does not re-render the caller. */
export function useRecordingStatusText(): string | null {
  return useRecording(({ type, pausedAt }) => recordingText.formatStatus(type, pausedAt !== null));
}

/** Returns a function that runs a recorder command and shows its failure. */
export function useRecorderCommand(): (
  command: (recorder: WorkoutRecorder) => Promise<void>,
) => Promise<void> {
  const services = useServices();
  return (command) =>
    command(getWorkoutRecorder(services)).catch((error: unknown) => {
      services.crashReporter.reportError(error);
      showToast({ message: commonText.errors.saveFailed });
    });
}
