import type { StoreApi } from 'zustand/vanilla';
import type { NetworkService } from '@/services';
import { createPersistedStore, type StateStorage } from './stateStorage';

interface NetworkState {
  /** The offline switch. */
  isOffline: boolean;
  /** The connectivity of the browser that runs the app. */
  isHostOnline: boolean;
}

export interface FakeNetwork extends NetworkService {
  state: StoreApi<NetworkState>;
  setOffline(isOffline: boolean): void;
}

function isConnected({ isOffline, isHostOnline }: NetworkState): boolean {
  return isHostOnline && !isOffline;
}

export function createFakeNetwork(
  storage: StateStorage,
  transport: Pick<NetworkService, 'apiUrl' | 'fetch'>,
): FakeNetwork {
  const state = createPersistedStore<NetworkState>(storage, 'network', {
    isOffline: false,
    isHostOnline: true,
  });
  return {
    state,
    apiUrl: transport.apiUrl,
    setOffline: (isOffline) => void state.setState({ isOffline }),
    async fetch(url, init) {
      if (!isConnected(state.getState())) throw new TypeError('Network request failed');
      return transport.fetch(url, init);
    },
    subscribe(listener) {
      listener(isConnected(state.getState()));
      return state.subscribe((current, previous) => {
        if (isConnected(current) !== isConnected(previous)) listener(isConnected(current));
      });
    },
  };
}
