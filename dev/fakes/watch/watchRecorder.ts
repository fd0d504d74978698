import {
  MAX_ROUTE_POINT_COUNT,
  type TrackPoint,
  type RecordedWorkoutKind,
} from '@cairnwell/core/entities';
import type { CompletedWorkout } from '@cairnwell/core/health';
import {
  completeRecording,
  createRecording,
  downsampleRoute,
  getElapsedSec,
  listActiveIntervals,
  pauseRecording,
  resumeRecording,
  sumPausedSec,
  type Recording,
} from '@cairnwell/core/movement';
import { SECOND_MS, type Timestamp } from '@cairnwell/core/time';
import type { StoreApi } from 'zustand/vanilla';
import type { HealthStore } from '@/services';
import type { FakePermissions } from '../permissions';
import { createPersistedStore, type StateStorage } from '../stateStorage';
import type { WatchDevice } from './watchDevice';

const METRES_PER_SECOND: Record<RecordedWorkoutKind, number> = { walk: 1.4, run: 2.8, ride: 5.5 };
const FIX_INTERVAL_SEC = 5;
/** A circle in Hyde Park. */
const COURSE = { latitude: 51.5085, longitude: -0.165, radiusM: 300 };
const METRES_PER_DEGREE = { latitude: 111_250, longitude: 69_400 };

interface RecorderState {
  recording: Recording | null;
  /** The account that started `recording`, and receives it also after a sign-out. */
  accountId: string | null;
  /** Set between End and Save. */
  endedAt: Timestamp | null;
}

/** Stands in for the watch app's `WorkoutRecorder`, moving at a steady speed round `COURSE`. */
export interface WatchRecorder {
  state: StoreApi<RecorderState>;
  /** Null without location permission. */
  getDistanceM(recording: Recording, now: Timestamp): number | null;
  startWorkout(type: RecordedWorkoutKind): void;
  setPaused(isPaused: boolean): void;
  endWorkout(): void;
  saveWorkout(): Promise<void>;
  discardWorkout(): void;
}

function buildRoute(workout: CompletedWorkout & { type: RecordedWorkoutKind }): TrackPoint[] {
  const stepRadians = (METRES_PER_SECOND[workout.type] * FIX_INTERVAL_SEC) / COURSE.radiusM;
  const points: TrackPoint[] = [];
  for (const { start, end } of listActiveIntervals(workout)) {
    for (let timestamp = start; timestamp < end; timestamp += FIX_INTERVAL_SEC * SECOND_MS) {
      const angle = points.length * stepRadians;
      points.push([
        COURSE.latitude + (COURSE.radiusM * Math.sin(angle)) / METRES_PER_DEGREE.latitude,
        COURSE.longitude + (COURSE.radiusM * Math.cos(angle)) / METRES_PER_DEGREE.longitude,
        timestamp,
      ]);
    }
  }
  return downsampleRoute(points, MAX_ROUTE_POINT_COUNT);
}

export function createWatchRecorder(
  storage: StateStorage,
  device: WatchDevice,
  permissions: FakePermissions,
  healthStore: HealthStore,
): WatchRecorder {
  const idleState: RecorderState = { recording: null, accountId: null, endedAt: null };
  const state = createPersistedStore(storage, 'watchRecorder', idleState);

  function getDistanceM(recording: Recording, now: Timestamp): number | null {
    if (permissions.getStatus('location') !== 'granted') return null;
    return getElapsedSec(recording, now) * METRES_PER_SECOND[recording.type];
  }

  device.state.subscribe(({ snapshot }) => {
    const { accountId } = state.getState();
    if (accountId && snapshot?.deletedAccountIds?.includes(accountId)) state.setState(idleState);
  });

  return {
    state,
    getDistanceM,
    startWorkout(type) {
      permissions.requestPermission('health');
      permissions.requestPermission('location');
      state.setState({
        recording: createRecording(crypto.randomUUID(), type, Date.now()),
        accountId: device.state.getState().snapshot?.accountId ?? null,
      });
    },
    setPaused(isPaused) {
      const updateRecording = isPaused ? pauseRecording : resumeRecording;
      state.setState(({ recording }) => ({
        recording: recording && updateRecording(recording, Date.now()),
      }));
    },
    endWorkout: () => void state.setState({ endedAt: Date.now() }),
    discardWorkout: () => void state.setState(idleState),
    async saveWorkout() {
      const { recording, accountId, endedAt } = state.getState();
      if (!recording || !accountId || !endedAt) return;
      state.setState(idleState);
      const workout = completeRecording(recording, endedAt);
      const { id, type, start, end, pauses } = workout;
      const distanceM = getDistanceM(recording, endedAt);
      const route = distanceM === null ? [] : buildRoute(workout);
      const savedToHealth = await healthStore.saveWorkout({ ...workout, distanceM, route });
      const pausedSec = sumPausedSec(pauses);
      device.saveWorkout(id, accountId, {
        type,
        start,
        end,
        pausedSec,
        distanceM,
        savedToHealth,
        route,
      });
    },
  };
}
