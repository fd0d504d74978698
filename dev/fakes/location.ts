import { HOUR_MS, SECOND_MS } from '@cairnwell/core/time';
import type { StoreApi } from 'zustand/vanilla';
import type { FixHandler, LocationService } from '@/services';
import { createDemoRoute } from '../demoHealthData';
import type { FakePermissions } from './permissions';
import { createPersistedStore, type StateStorage } from './stateStorage';

const REPLAY_SPEEDS_M_PER_HOUR = { walk: 5500, run: 10_000, ride: 20_000 };
const REPLAY_POINT_COUNT = HOUR_MS / SECOND_MS;

interface LocationState {
  /** The speed at which the demo route is replayed, in real time, while updates run. */
  replay: keyof typeof REPLAY_SPEEDS_M_PER_HOUR | 'off';
  replayIndex: number;
}

export interface FakeLocation extends LocationService {
  state: StoreApi<LocationState>;
  isUpdating(): boolean;
  /** As on a phone, fixes are delivered only while updates run. */
  sendFixes: FixHandler;
}

export function createFakeLocation(
  storage: StateStorage,
  permissions: FakePermissions,
): FakeLocation {
  const state = createPersistedStore<LocationState>(storage, 'location', {
    replay: 'walk',
    replayIndex: 0,
  });
  let handleFixes: FixHandler | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  const sendFixes: FixHandler = async (fixes) => {
    if (timer !== undefined) await handleFixes?.(fixes);
  };

  function replayNextFix(): void {
    const { replay, replayIndex } = state.getState();
    if (replay === 'off') return;
    const point = createDemoRoute(
      { start: 0, end: HOUR_MS },
      REPLAY_SPEEDS_M_PER_HOUR[replay],
      REPLAY_POINT_COUNT,
    )[replayIndex];
    state.setState({ replayIndex: (replayIndex + 1) % REPLAY_POINT_COUNT });
    if (point)
      void sendFixes([
        { latitude: point[0], longitude: point[1], timestamp: Date.now(), accuracyM: 5 },
      ]);
  }

  return {
    state,
    sendFixes,
    isUpdating: () => timer !== undefined,
    getPermission: async () => permissions.getStatus('location'),
    requestPermission: async () => permissions.requestPermission('location'),
    async startUpdates() {
      timer ??= setInterval(replayNextFix, SECOND_MS);
    },
    async stopUpdates() {
      clearInterval(timer);
      timer = undefined;
    },
    setFixHandler(handler) {
      handleFixes = handler;
    },
  };
}
