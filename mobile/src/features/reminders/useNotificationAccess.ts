import { useDeviceStatus, type DeviceStatusSource } from '@/features/common';
import type { NotificationAccess } from '@/services';

const ACCESS_SOURCE: DeviceStatusSource<NotificationAccess> = {
  readStatus: ({ notifications }) => notifications.getAccess(),
  subscribeToChanges: ({ notifications }, listener) => notifications.subscribeToAccess(listener),
};

/** Undefined until the system has answered. Follows changes made in the system's settings. */
export function useNotificationAccess(): NotificationAccess | undefined {
  return useDeviceStatus(ACCESS_SOURCE);
}
