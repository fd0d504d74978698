import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices, type NetworkService } from '@/services';
import { subscribeToResume } from '../appLifecycle';
import { useActiveSession } from '../hooks/useSession';
import type { LocalStore } from '../store/localStore';

const STALE_TIME_MS = 15_000;

/** A store belongs to one user and ends at sign-out, so no cache outlives or crosses users. */
const queryClientsByStore = new WeakMap<LocalStore, QueryClient>();

function getQueryClient(store: LocalStore, network: NetworkService): QueryClient {
  const existingClient = queryClientsByStore.get(store);
  if (existingClient) return existingClient;
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((handleFocus) => subscribeToResume(() => handleFocus()));
  // With `networkMode: 'always'` an offline request fails at once instead of waiting unseen.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClientsByStore.set(store, queryClient);
  return queryClient;
}

/** The signed-in user's client. It has no provider, so the library is not evaluated at launch. */
export function useUserQueryClient(): QueryClient {
  const { store, token } = useActiveSession();
  const queryClient = getQueryClient(store, useServices().network);
  const requestToken = useRef(token);
  useEffect(() => {
    queryClient.mount();
    return () => queryClient.unmount();
  }, [queryClient]);
  // Signing in again replaces the token that earlier requests were refused with.
  useEffect(() => {
    if (requestToken.current === token) return;
    requestToken.current = token;
    // Deferred until the observers' effects have adopted the new token.
    queueMicrotask(() => void queryClient.invalidateQueries({}, { cancelRefetch: false }));
  }, [queryClient, token]);
  return queryClient;
}
