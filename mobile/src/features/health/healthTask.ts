import { toLocalDate } from '@cairnwell/core/time';
import { subscribeToClock, subscribeToResume } from '@/data';
import { subscribeToRefresh, type BackgroundTask } from '@/features/common';
import { useHealthStatus } from './healthAccess';
import { listImportedTrackers, syncHealthStore } from './healthSync';

/** Imports at start, on resume, on pull to refresh, at midnight and when a tracker is switched. */
export const healthTask: BackgroundTask = {
  startTask(session, services) {
    const { store } = session;
    const requestSync = (): void => void syncHealthStore(session, services);
    const getScopeKey = (): string =>
      [toLocalDate(Date.now()), ...listImportedTrackers(store)].join();
    let scopeKey = '';

    function syncIfScopeChanged(): void {
      if (getScopeKey() === scopeKey) return;
      scopeKey = getScopeKey();
      requestSync();
    }

    syncIfScopeChanged();
    const unsubscribeFunctions = [
      store.state.subscribe(syncIfScopeChanged),
      subscribeToClock(syncIfScopeChanged),
      subscribeToResume(requestSync),
      subscribeToRefresh(() => syncHealthStore(session, services)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  },
  clearUserData: async () => useHealthStatus.setState(useHealthStatus.getInitialState()),
};
