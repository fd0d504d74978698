import { formatOtherMedicine } from '@cairnwell/core/otherMedicines';
import {
  isObsoleteReminder,
  listCoveredDoses,
  parseDoseNotificationId,
  type ReminderSources,
} from '@cairnwell/core/reminders';
import type { Timestamp } from '@cairnwell/core/time';
import type { NotificationContent, NotificationService } from '@/services';
import { describeReminder, hasHiddenDetails } from './describeReminder';

export function shouldDismiss(
  notification: NotificationContent,
  sources: ReminderSources,
  now: Timestamp,
): boolean {
  return (
    isObsoleteReminder(notification.id, sources, now) ||
    hasHiddenDetails(notification, sources.profile)
  );
}

/** Returns the body that covers only the unlogged medicines of a shared notification. */
function buildCurrentBody(
  { id, body, hasActions }: NotificationContent,
  { otherMedicines, profile }: ReminderSources,
): string {
  const dose = parseDoseNotificationId(id);
  if (!hasActions || dose?.topic !== 'medicine' || !otherMedicines) return body;
  const medicines = listCoveredDoses(otherMedicines, dose.dueAt).map(({ schedule }) =>
    formatOtherMedicine(schedule),
  );
  return describeReminder({ topic: 'medicine', medicines }, profile).body;
}

/** Keeps the notifications in the tray true to what has been logged since they were delivered. */
export async function reconcileDelivered(
  service: NotificationService,
  sources: ReminderSources,
  now: Timestamp,
): Promise<void> {
  for (const notification of await service.listDelivered()) {
    if (shouldDismiss(notification, sources, now)) {
      await service.dismissDelivered(notification.id);
      continue;
    }
    const body = buildCurrentBody(notification, sources);
    if (body !== notification.body) await service.updateDelivered({ ...notification, body });
  }
}
