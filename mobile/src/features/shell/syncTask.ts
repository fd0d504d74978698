import { subscribeToResume } from '@/data';
import { subscribeToRefresh, type BackgroundTask } from '@/features/common';

/** Synchronises at start, on resume, on pull to refresh and when the connection returns. */
export const syncTask: BackgroundTask = {
  startTask({ syncEngine }, { network }) {
    const requestSync = (): void => void syncEngine.requestSync();
    requestSync();
    const unsubscribeFromResume = subscribeToResume(requestSync);
    const unsubscribeFromNetwork = network.subscribe(requestSync);
    const unsubscribeFromRefresh = subscribeToRefresh(() => syncEngine.requestSync());
    return () => {
      unsubscribeFromRefresh();
      unsubscribeFromResume();
      unsubscribeFromNetwork();
    };
  },
};
