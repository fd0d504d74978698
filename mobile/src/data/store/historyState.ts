import { selectPullPosition } from './cursor';
import type { LocalStore } from './localStore';
import type { StoreState } from './storeState';

const completionPromises = new WeakMap<LocalStore, Promise<void>>();

export function selectIsHistoryComplete(state: StoreState): boolean {
  return selectPullPosition(state).hasCompletedPull;
}

export function selectReceivedRecordCount(state: StoreState): number {
  return selectPullPosition(state).receivedCount ?? 0;
}

/** Returns one promise per store. It stays pending if `store` closes before its first pull ends. */
export function waitForCompleteHistory(store: LocalStore): Promise<void> {
  const promise =
    completionPromises.get(store) ??
    new Promise<void>((resolve) => {
      function resolveIfComplete(state: StoreState): void {
        if (!selectIsHistoryComplete(state)) return;
        unsubscribe();
        resolve();
      }
      const unsubscribe = store.state.subscribe(resolveIfComplete);
      resolveIfComplete(store.state.getState());
    });
  completionPromises.set(store, promise);
  return promise;
}
