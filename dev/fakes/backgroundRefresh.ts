import type { StoreApi } from 'zustand/vanilla';
import type { BackgroundRefreshService } from '@/services';
import { simulateCall, type CallBehavior } from './callBehavior';
import { createPersistedStore, type StateStorage } from './stateStorage';

interface BackgroundRefreshState {
  isEnabled: boolean;
  /** The system refuses background work. */
  isRestricted: boolean;
  behavior: CallBehavior;
}

export interface FakeBackgroundRefresh extends BackgroundRefreshService {
  state: StoreApi<BackgroundRefreshState>;
  /** Runs the refresh as the system would. Resolves with false if it failed or is not enabled. */
  runRefresh(): Promise<boolean>;
}

export function createFakeBackgroundRefresh(storage: StateStorage): FakeBackgroundRefresh {
  const state = createPersistedStore<BackgroundRefreshState>(storage, 'backgroundRefresh', {
    isEnabled: false,
    isRestricted: false,
    behavior: 'succeed',
  });
  let handleRefresh: (() => Promise<boolean>) | undefined;
  return {
    state,
    runRefresh: async () => (state.getState().isEnabled && handleRefresh?.()) ?? false,
    setRefreshHandler(handler) {
      handleRefresh = handler;
    },
    async enableRefresh() {
      await simulateCall(state.getState().behavior, 'enableRefresh');
      state.setState(({ isRestricted }) => ({ isEnabled: !isRestricted }));
    },
    disableRefresh: async () => void state.setState({ isEnabled: false }),
  };
}
