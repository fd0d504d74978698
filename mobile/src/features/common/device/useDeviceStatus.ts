import { useEffect, useState } from 'react';
import { subscribeToResume } from '@/data';
import { useServices, type AppServices, type Unsubscribe } from '@/services';

export interface DeviceStatusSource<Status> {
  readStatus: (services: AppServices) => Promise<Status>;
  /** For a status that can also change while the app is in the foreground. */
  subscribeToChanges?: (services: AppServices, listener: () => void) => Unsubscribe;
}

/**
 * Reads a status that can change outside the app, on mount and on resume. It is undefined until the
 * first read succeeds. `source` must be a constant.
 */
export function useDeviceStatus<Status>(source: DeviceStatusSource<Status>): Status | undefined {
  const services = useServices();
  const [status, setStatus] = useState<Status>();
  useEffect(() => {
    function refreshStatus(): void {
      source
        .readStatus(services)
        .then(setStatus, (error: unknown) => services.crashReporter.reportError(error));
    }
    refreshStatus();
    const unsubscribeFromResume = subscribeToResume(refreshStatus);
    const unsubscribeFromChanges = source.subscribeToChanges?.(services, refreshStatus);
    return () => {
      unsubscribeFromResume();
      unsubscribeFromChanges?.();
    };
  }, [services, source]);
  return status;
}
