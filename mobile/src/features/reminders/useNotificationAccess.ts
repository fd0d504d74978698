import { useEffect, useState } from 'react';
import { subscribeToResume } from '@/data';
import { useServices, type NotificationAccess } from '@/services';

/** Undefined until the system has answered. Follows changes made in the system's settings. */
export function useNotificationAccess(): NotificationAccess | undefined {
  const { notifications, crashReporter } = useServices();
  const [access, setAccess] = useState<NotificationAccess>();
  useEffect(() => {
    function refreshAccess(): void {
      notifications
        .getAccess()
        .then(setAccess, (error: unknown) => crashReporter.reportError(error));
    }
    refreshAccess();
    const subscriptions = [
      subscribeToResume(refreshAccess),
      notifications.subscribeToAccess(refreshAccess),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [notifications, crashReporter]);
  return access;
}
