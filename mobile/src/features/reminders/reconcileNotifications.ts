import type { LocalNotification, NotificationContent, NotificationService } from '@/services';

/** The id encodes the trigger, so equal keys mean equal notifications. */
function getContentKey({ id, title, body, hasActions }: NotificationContent): string {
  return JSON.stringify([id, title, body, hasActions]);
}

/**
 * Makes the pending notifications equal `expectedNotifications`, changing only those that differ.
 * Unless `canSchedule`, it only cancels. A failed call does not stop the others; the first failure
 * is thrown once all have settled. One that `isDelayed` is past due, and is left to fire.
 */
export async function reconcileNotifications(
  service: NotificationService,
  expectedNotifications: readonly LocalNotification[],
  canSchedule: boolean,
  isDelayed: (pending: NotificationContent) => boolean,
): Promise<void> {
  const pendingNotifications = await service.listPending();
  const expectedKeys = new Set(expectedNotifications.map(getContentKey));
  const scheduledKeys = new Set(
    pendingNotifications.filter((pending) => !pending.needsRescheduling).map(getContentKey),
  );
  // Cancellations finish first, so that the pending count never exceeds the system's limit.
  const cancelResults = await Promise.allSettled(
    pendingNotifications
      .filter((pending) => !expectedKeys.has(getContentKey(pending)) && !isDelayed(pending))
      .map(({ id }) => service.cancelNotification(id)),
  );
  const scheduleResults = await Promise.allSettled(
    expectedNotifications
      .filter((expected) => canSchedule && !scheduledKeys.has(getContentKey(expected)))
      .map((expected) => service.scheduleNotification(expected)),
  );
  const failure = [...cancelResults, ...scheduleResults].find(
    (result) => result.status === 'rejected',
  );
  if (failure) throw failure.reason;
}
