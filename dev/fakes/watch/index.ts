import type { StoreApi } from 'zustand/vanilla';
import type { HealthStore, InboxMessage, WatchService } from '@/services';
import type { FakePermissions } from '../permissions';
import { createPersistedStore, type StateStorage } from '../stateStorage';
import { listCourseFixes } from './simulatedCourse';
import { createWatchDevice, type WatchDevice } from './watchDevice';
import { createWatchRecorder, type WatchRecorder } from './watchRecorder';

interface BridgeState {
  isInRange: boolean;
  inbox: InboxMessage[];
  undeliveredSnapshotJson: string | null;
}

/** Stands in for the native bridge, and holds the watch at its other end. */
export interface FakeWatch extends WatchService {
  state: StoreApi<BridgeState>;
  device: WatchDevice;
  recorder: WatchRecorder;
  setInRange(isInRange: boolean): void;
  addInboxMessage(json: string): void;
}

export function createFakeWatch(
  storage: StateStorage,
  permissions: FakePermissions,
  healthStore: HealthStore,
): FakeWatch {
  const state = createPersistedStore<BridgeState>(storage, 'watchBridge', {
    isInRange: true,
    inbox: [],
    undeliveredSnapshotJson: null,
  });

  function addInboxMessage(json: string): void {
    state.setState(({ inbox }) => ({ inbox: [...inbox, { name: crypto.randomUUID(), json }] }));
  }

  const device = createWatchDevice(storage, (event) => {
    if (state.getState().isInRange) addInboxMessage(JSON.stringify(event));
  });

  return {
    state,
    device,
    recorder: createWatchRecorder(storage, device, {
      requestPermissions() {
        permissions.requestPermission('health');
        permissions.requestPermission('location');
      },
      listNewFixes: (recording, now) =>
        permissions.getStatus('location') === 'granted' ? listCourseFixes(recording, now) : [],
      saveWorkout: (workout) => healthStore.saveWorkout(workout),
    }),
    addInboxMessage,
    setInRange(isInRange) {
      state.setState({ isInRange });
      if (!isInRange) return;
      const { undeliveredSnapshotJson } = state.getState();
      state.setState({ undeliveredSnapshotJson: null });
      if (undeliveredSnapshotJson) device.receiveSnapshot(undeliveredSnapshotJson);
      device.resendOutbox();
    },
    isPaired: async () => true,
    async publishSnapshot(snapshot) {
      const json = JSON.stringify(snapshot);
      if (state.getState().isInRange) device.receiveSnapshot(json);
      else state.setState({ undeliveredSnapshotJson: json });
    },
    listInboxMessages: async () => state.getState().inbox,
    async removeInboxMessage(name) {
      state.setState(({ inbox }) => ({ inbox: inbox.filter((message) => message.name !== name) }));
    },
    subscribeToInbox: (listener) =>
      state.subscribe(({ inbox }, previous) => {
        if (inbox.length > previous.inbox.length) listener();
      }),
  };
}
