import type { StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '@/services';
import { createPersistedStore, type StateStorage } from './stateStorage';

export const PERMISSION_NAMES = [
  'notifications',
  'health',
  'location',
  'microphone',
  'camera',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];
type PermissionAnswer = Exclude<PermissionStatus, 'undetermined'>;

interface PermissionState {
  statuses: Partial<Record<PermissionName, PermissionStatus>>;
  /** The user's answer to the next system prompt. */
  nextAnswer: PermissionAnswer;
}

export interface FakePermissions {
  state: StoreApi<PermissionState>;
  getStatus(name: PermissionName): PermissionStatus;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  setNextAnswer(answer: PermissionAnswer): void;
  /** As on a phone, only an undetermined permission prompts; any other keeps its status. */
  requestPermission(name: PermissionName): PermissionStatus;
}

export function createFakePermissions(storage: StateStorage): FakePermissions {
  const state = createPersistedStore<PermissionState>(storage, 'permissions', {
    statuses: {},
    nextAnswer: 'granted',
  });

  function getStatus(name: PermissionName): PermissionStatus {
    return state.getState().statuses[name] ?? 'undetermined';
  }

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    state.setState(({ statuses }) => ({ statuses: { ...statuses, [name]: status } }));
  }

  return {
    state,
    getStatus,
    setStatus,
    setNextAnswer: (nextAnswer) => void state.setState({ nextAnswer }),
    requestPermission(name) {
      if (getStatus(name) === 'undetermined') setStatus(name, state.getState().nextAnswer);
      return getStatus(name);
    },
  };
}
