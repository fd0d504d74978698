import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices, type AppServices } from '@/services';
import { isRequestError } from '../api/apiError';
import { subscribeToResume } from '../appLifecycle';
import type { LocalStore } from '../store/localStore';

const STALE_TIME_MS = 15_000;

const queryClientsByOwner = new WeakMap<LocalStore | AppServices, QueryClient>();

/**
 * Returns the client of `store`, which belongs to one user and ends at sign-out, or without it the
 * app's own. Neither has a provider, so a signed-in launch does not evaluate the library.
 */
export function getQueryClient(services: AppServices, store?: LocalStore): QueryClient {
  const existingClient = queryClientsByOwner.get(store ?? services);
  if (existingClient) return existingClient;
  onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline));
  focusManager.setEventListener((handleFocus) => subscribeToResume(() => handleFocus()));
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (!isRequestError(error)) services.crashReporter.reportError(error);
      },
    }),
    // With `networkMode: 'always'` an offline request fails at once instead of waiting unseen.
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
  queryClientsByOwner.set(store ?? services, queryClient);
  return queryClient;
}

/** The client for public endpoints and device statuses. It needs no session. */
export function useAppQueryClient(): QueryClient {
  const queryClient = getQueryClient(useServices());
  useEffect(() => mountQueryClient(queryClient), [queryClient]);
  return queryClient;
}

/** Makes `queryClient` refetch on resume and reconnection until the result is called. */
export function mountQueryClient(queryClient: QueryClient): () => void {
  queryClient.mount();
  return () => queryClient.unmount();
}
