import { countUnreadUpdatesEndpoint } from '@cairnwell/core/roadmap';
import { QueryObserver } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  commitChanges,
  getQueryClient,
  mountQueryClient,
  reportTaskError,
  selectDeviceValue,
  useUserQueryClient,
} from '@/data';
import type { BackgroundTask } from '@/features/common';
import { UNREAD_COUNT_KEY } from './useUnreadUpdateCount';

const queryKey = [UNREAD_COUNT_KEY];

export function useRefreshUnreadCount(): () => void {
  const queryClient = useUserQueryClient();
  return useCallback(() => void queryClient.invalidateQueries({ queryKey }), [queryClient]);
}

/** Observes the unread count and stores it for `useUnreadUpdateCount`. */
export const roadmapTask: BackgroundTask = {
  startTask({ api, store, isExpired }, services) {
    const queryClient = getQueryClient(services, store);
    const observer = new QueryObserver(queryClient, {
      queryKey,
      queryFn: async () => (await api.sendRequest(countUnreadUpdatesEndpoint, {})).unreadCount,
      initialData: selectDeviceValue<number>(store.state.getState(), UNREAD_COUNT_KEY) ?? 0,
      enabled: !isExpired,
      staleTime: 0,
      notifyOnChangeProps: ['data'],
    });
    const stopFunctions = [
      mountQueryClient(queryClient),
      observer.subscribe(({ data }) => {
        commitChanges(store, [], { deviceValues: { [UNREAD_COUNT_KEY]: data } }).catch(
          (error: unknown) => reportTaskError(services.crashReporter, error),
        );
      }),
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  },
};
