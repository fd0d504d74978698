import { subscribeToResume } from '@/data';
import type { BackgroundTask } from '@/features/common';

/** Synchronises at start, on resume and when the connection returns. */
export const syncTask: BackgroundTask = {
  startTask({ syncEngine }, { network }) {
    const requestSync = (): void => void syncEngine.requestSync();
    requestSync();
    const unsubscribeFromResume = subscribeToResume(requestSync);
    const unsubscribeFromNetwork = network.subscribe(requestSync);
    return () => {
      unsubscribeFromResume();
      unsubscribeFromNetwork();
    };
  },
};
