import type { RecordedWorkoutKind } from '@cairnwell/core/entities';
import {
  appendFixes,
  completeRecording,
  createRecording,
  pauseRecording,
  recoverRecording,
  resumeRecording,
  sumPausedSec,
  type LocationFix,
  type Recording,
} from '@cairnwell/core/movement';
import type { Timestamp } from '@cairnwell/core/time';
import type { StoreApi } from 'zustand/vanilla';
import type { HealthStore } from '@/services';
import { createPersistedStore, type StateStorage } from '../stateStorage';
import type { WatchDevice } from './watchDevice';

interface RecorderState {
  recording: Recording | null;
  /** The account that started `recording`, and receives it also after a sign-out. */
  accountId: string | null;
  /** Set between End and Save. */
  endedAt: Timestamp | null;
}

interface WatchSensors extends Pick<HealthStore, 'saveWorkout'> {
  requestPermissions(): void;
  /** Returns the fixes up to `now` that `recording` has not received. */
  listNewFixes(recording: Recording, now: Timestamp): LocationFix[];
}

/** Stands in for the watch app's `WorkoutRecorder`, with the phone's recording rules. */
export interface WatchRecorder {
  state: StoreApi<RecorderState>;
  /** Null without a route. */
  getDistanceM(recording: Recording, now: Timestamp): number | null;
  startWorkout(type: RecordedWorkoutKind): void;
  addFixes(fixes: readonly LocationFix[]): void;
  setPaused(isPaused: boolean): void;
  /** What the watch app does at launch. */
  recoverWorkout(): void;
  endWorkout(): void;
  saveWorkout(): Promise<void>;
  discardWorkout(): void;
}

export function createWatchRecorder(
  storage: StateStorage,
  device: WatchDevice,
  sensors: WatchSensors,
): WatchRecorder {
  const idleState: RecorderState = { recording: null, accountId: null, endedAt: null };
  const state = createPersistedStore(storage, 'watchRecorder', idleState);

  function applyNewFixes(recording: Recording, now: Timestamp): Recording {
    return appendFixes(recording, sensors.listNewFixes(recording, now));
  }

  function updateRecording(transform: (recording: Recording, now: Timestamp) => Recording): void {
    const { recording, endedAt } = state.getState();
    const now = Date.now();
    if (recording && !endedAt)
      state.setState({ recording: transform(applyNewFixes(recording, now), now) });
  }

  device.state.subscribe(({ snapshot }) => {
    const { accountId } = state.getState();
    if (accountId && snapshot?.deletedAccountIds?.includes(accountId)) state.setState(idleState);
  });

  return {
    state,
    getDistanceM: (recording, now) =>
      completeRecording(applyNewFixes(recording, now), now).distanceM,
    startWorkout(type) {
      sensors.requestPermissions();
      state.setState({
        recording: createRecording(crypto.randomUUID(), type, Date.now()),
        accountId: device.state.getState().snapshot?.accountId ?? null,
      });
    },
    addFixes: (fixes) => updateRecording((recording) => appendFixes(recording, fixes)),
    setPaused: (isPaused) => updateRecording(isPaused ? pauseRecording : resumeRecording),
    recoverWorkout: () => updateRecording(recoverRecording),
    endWorkout() {
      updateRecording(pauseRecording);
      state.setState({ endedAt: Date.now() });
    },
    discardWorkout: () => void state.setState(idleState),
    async saveWorkout() {
      const { recording, accountId, endedAt } = state.getState();
      if (!recording || !accountId || !endedAt) return;
      state.setState(idleState);
      const workout = completeRecording(recording, endedAt);
      const { id, start, end, pauses, distanceM, route } = workout;
      device.saveWorkout(id, accountId, {
        type: recording.type,
        start,
        end,
        pausedSec: sumPausedSec(pauses),
        pauses: [...pauses],
        distanceM,
        savedToHealth: await sensors.saveWorkout(workout),
        route: [...route],
      });
    },
  };
}
