import {
  calculateReminders,
  isAwaitingDelivery,
  parseDoseNotificationId,
  updateReminderZone,
} from '@cairnwell/core/reminders';
import pLimit from 'p-limit';
import { commitChanges, type LocalStore } from '@/data';
import type { AppServices } from '@/services';
import { reconcileDelivered, shouldDismiss } from './deliveredReminders';
import { describeReminder } from './describeReminder';
import { getReminderZone, readReminderSources, ZONE_KEY } from './readReminderSources';
import { reconcileNotifications } from './reconcileNotifications';

/** Shared by all sessions, so that a renewal in progress cannot outlast a sign-out. */
const enqueueTask = pLimit(1);

/**
 * Makes the system's notifications equal the user's reminders. The first pull of `store` must have
 * ended. `needsPermission` is true when a reminder exists and the user has not been asked.
 */
export function renewReminders(
  store: LocalStore,
  { notifications }: AppServices,
  isStopped: () => boolean,
): Promise<{ needsPermission: boolean }> {
  return enqueueTask(async () => {
    const { status, hasExactTiming } = await notifications.getAccess();
    const sources = await readReminderSources(store);
    if (isStopped()) return { needsPermission: false };
    const now = store.options.getNow();
    const reminders = calculateReminders(sources, now);
    const zone = updateReminderZone(getReminderZone(store), now);
    await reconcileNotifications(
      notifications,
      reminders.map(({ id, trigger, ...subject }) => ({
        id,
        trigger,
        hasActions: parseDoseNotificationId(id) !== undefined,
        ...describeReminder(subject, sources.profile),
      })),
      status === 'granted',
      (pending) =>
        !hasExactTiming &&
        isAwaitingDelivery(pending.id, now) &&
        !shouldDismiss(pending, sources, now),
    );
    await reconcileDelivered(notifications, sources, now);
    if (zone !== getReminderZone(store) && reminders.some(({ topic }) => topic === 'medicine'))
      await commitChanges(store, [], { deviceValues: { [ZONE_KEY]: zone } });
    return { needsPermission: status === 'undetermined' && reminders.length > 0 };
  });
}

export function clearReminders({ notifications }: AppServices): Promise<void> {
  return enqueueTask(() => notifications.clearNotifications());
}
