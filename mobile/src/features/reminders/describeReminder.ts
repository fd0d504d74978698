import type { Reminder } from '@cairnwell/core/reminders';
import { notificationText } from '@/i18n/reminders';
import type { NotificationText } from '@/services';

export function describeReminder({
  topic,
  medicine,
}: Pick<Reminder, 'topic' | 'medicine'>): NotificationText {
  if (!medicine) return notificationText[topic];
  return topic === 'reorder'
    ? notificationText.formatNamedReorder(medicine)
    : notificationText.formatNamedDose(medicine);
}
