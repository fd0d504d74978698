import { subscribeToResume } from '@/data';
import { subscribeToRefresh, type BackgroundTask } from '@/features/common';

/** Synchronises at start, on resume, on pull to refresh and when connectivity changes. */
export const syncTask: BackgroundTask = {
  startsBeforeFirstPull: true,
  startTask({ syncEngine }, { network }) {
    const requestSync = (): void => void syncEngine.requestSync();
    requestSync();
    const unsubscribeFromResume = subscribeToResume(requestSync);
    // The first report is the current state, which the request above covers if it is online.
    let wasOnline = true;
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (isOnline !== wasOnline) requestSync();
      wasOnline = isOnline;
    });
    const unsubscribeFromRefresh = subscribeToRefresh(() => syncEngine.requestSync());
    return () => {
      unsubscribeFromRefresh();
      unsubscribeFromResume();
      unsubscribeFromNetwork();
    };
  },
};
