import { countUnreadUpdatesEndpoint } from '@cairnwell/core/roadmap';
import { useCallback } from 'react';
import {
  ApiError,
  commitChanges,
  ConnectionError,
  selectDeviceValue,
  StoreClosedError,
  subscribeToResume,
  useActiveSession,
  type ActiveSession,
} from '@/data';
import type { BackgroundTask } from '@/features/common';
import { useServices, type AppServices } from '@/services';
import { UNREAD_COUNT_NAME } from './useUnreadUpdateCount';

/** After one of these the last count stays until the next refresh. */
const EXPECTED_ERROR_TYPES = [ApiError, ConnectionError, StoreClosedError];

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
    const storedCount = selectDeviceValue<number>(store.state.getState(), UNREAD_COUNT_NAME) ?? 0;
    if (requestNumber === latestRequestNumber && unreadCount !== storedCount)
      await commitChanges(store, [], { deviceValues: { [UNREAD_COUNT_NAME]: unreadCount } });
  } catch (error) {
    if (!EXPECTED_ERROR_TYPES.some((ErrorType) => error instanceof ErrorType))
      crashReporter.reportError(error);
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
