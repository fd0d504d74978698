import type { CrashReporter, Unsubscribe } from '@/services';

type RefreshListener = () => Promise<unknown>;

const listeners = new Set<RefreshListener>();

/** Calls `listener` when the user pulls to refresh. The indicator shows until it settles. */
export function subscribeToRefresh(listener: RefreshListener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Resolves when every listener has settled. A rejection is reported and stops no other listener. */
export async function runRefreshListeners(crashReporter: CrashReporter): Promise<void> {
  const results = await Promise.allSettled([...listeners].map(async (listener) => listener()));
  for (const result of results) {
    if (result.status === 'rejected') crashReporter.reportError(result.reason);
  }
}
