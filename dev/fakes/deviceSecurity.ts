import type { StoreApi } from 'zustand/vanilla';
import type { DeviceSecurityService, UnlockMethod } from '@/services';
import { createPersistedStore, type StateStorage } from './stateStorage';

const OUTCOMES = { confirm: 'confirmed', cancel: 'cancelled', refuse: 'failed' } as const;

interface DeviceSecurityState {
  method: UnlockMethod;
  /** How each prompt ends. */
  response: keyof typeof OUTCOMES | 'throw' | 'hang';
  promptCount: number;
  isAppSwitcherProtected: boolean;
}

export interface FakeDeviceSecurity extends DeviceSecurityService {
  state: StoreApi<DeviceSecurityState>;
  /** Leaves the app or returns to it. Absent without a browser. */
  setAppVisibility?: (isVisible: boolean) => void;
}

export function createFakeDeviceSecurity(
  storage: StateStorage,
  setAppVisibility: FakeDeviceSecurity['setAppVisibility'],
): FakeDeviceSecurity {
  const state = createPersistedStore<DeviceSecurityState>(storage, 'deviceSecurity', {
    method: 'faceId',
    response: 'confirm',
    promptCount: 0,
    isAppSwitcherProtected: false,
  });
  return {
    state,
    setAppVisibility,
    getUnlockMethod: async () => state.getState().method,
    async authenticateOwner() {
      const { method, response, promptCount } = state.getState();
      if (method === 'none') return 'noScreenLock';
      state.setState({ promptCount: promptCount + 1 });
      if (response === 'throw') throw new Error('authentication failed with response=throw');
      return response === 'hang' ? new Promise<never>(() => undefined) : OUTCOMES[response];
    },
    async setAppSwitcherProtection(isAppSwitcherProtected) {
      state.setState({ isAppSwitcherProtected });
    },
  };
}
