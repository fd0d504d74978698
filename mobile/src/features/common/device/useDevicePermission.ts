import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { subscribeToResume } from '@/data';
import { useServices, type PermissionService, type PermissionStatus } from '@/services';

export interface DevicePermission {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  refreshStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the permission again on resume, since the user may have changed it in the settings. */
export function useDevicePermission(service: PermissionService): DevicePermission {
  const { crashReporter } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const adoptStatus = useCallback(
    (pendingStatus: Promise<PermissionStatus>) =>
      pendingStatus
        .catch((error: unknown): PermissionStatus => {
          crashReporter.reportError(error);
          return 'denied';
        })
        .then((nextStatus) => {
          // Android's prompt causes a resume, on which a first refusal reads as undetermined.
          setStatus((current) =>
            current === 'denied' && nextStatus === 'undetermined' ? current : nextStatus,
          );
          return nextStatus;
        }),
    [crashReporter],
  );
  const refreshStatus = useCallback(
    () => adoptStatus(service.getPermission()),
    [adoptStatus, service],
  );

  useEffect(() => {
    void refreshStatus();
    return subscribeToResume(() => void refreshStatus());
  }, [refreshStatus]);

  return {
    status,
    refreshStatus,
    requestPermission: () => adoptStatus(service.requestPermission()),
  };
}

/** App Review guideline 5.1.1(iv): on iOS, an explanation must lead only to the system prompt. */
export function canSkipSystemPrompt(): boolean {
  return Platform.OS !== 'ios';
}
