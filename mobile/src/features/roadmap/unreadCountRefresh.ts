import { countUnreadUpdatesEndpoint } from '@cairnwell/core/roadmap';
import { useCallback } from 'react';
import {
  commitChanges,
  isRequestError,
  reportTaskError,
  selectDeviceValue,
  subscribeToResume,
  useActiveSession,
  type ActiveSession,
} from '@/data';
import type { BackgroundTask } from '@/features/common';
import { useServices, type AppServices } from '@/services';
import { UNREAD_COUNT_KEY } from './useUnreadUpdateCount';

let latestRequestNumber = 0;

async function refreshUnreadCount(
  { api, store, isExpired }: ActiveSession,
  { crashReporter }: AppServices,
): Promise<void> {
  if (isExpired) return;
  latestRequestNumber += 1;
  const requestNumber = latestRequestNumber;
  try {
    const { unreadCount } = await api.sendRequest(countUnreadUpdatesEndpoint, {});
    const storedCount = selectDeviceValue<number>(store.state.getState(), UNREAD_COUNT_KEY) ?? 0;
    if (requestNumber === latestRequestNumber && unreadCount !== storedCount)
      await commitChanges(store, [], { deviceValues: { [UNREAD_COUNT_KEY]: unreadCount } });
  } catch (error) {
    // After a failed request the last count stays until the next refresh.
    if (!isRequestError(error)) reportTaskError(crashReporter, error);
  }
}

export function useRefreshUnreadCount(): () => void {
  const session = useActiveSession();
  const services = useServices();
  return useCallback(() => void refreshUnreadCount(session, services), [session, services]);
}

/** Fetches the unread count at start and on resume. */
export const roadmapTask: BackgroundTask = {
  startTask(session, services) {
    const requestRefresh = (): void => void refreshUnreadCount(session, services);
    requestRefresh();
    return subscribeToResume(requestRefresh);
  },
};
