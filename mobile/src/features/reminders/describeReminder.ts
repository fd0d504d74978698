import {
  canNameMedicines,
  findReminderTopic,
  type Reminder,
  type ReminderProfile,
} from '@cairnwell/core/reminders';
import { namedNotificationText, notificationText } from '@/i18n/reminders';
import type { NotificationContent, NotificationText } from '@/services';

export type ReminderSubject = Omit<Reminder, 'id' | 'trigger'>;

function describeSubject(
  { topic, medicines = [] }: ReminderSubject,
  profile: ReminderProfile,
): NotificationText {
  if (topic === 'weighIn' && profile.discreetMode) return notificationText.discreetWeighIn;
  const hasNamedText = topic === 'dose' || topic === 'medicine' || topic === 'reorder';
  if (hasNamedText && canNameMedicines(profile)) {
    const { title, formatBody } = namedNotificationText[topic];
    return { title, body: formatBody(medicines.join(' · ')) };
  }
  const { title, body } = notificationText[topic];
  return {
    title,
    body: medicines.length > 1 ? notificationText.formatPlannedCount(medicines.length) : body,
  };
}

export function describeReminder(
  subject: ReminderSubject,
  profile: ReminderProfile,
): NotificationText {
  const { title, body } = describeSubject(subject, profile);
  return {
    title,
    body: subject.isLastScheduled ? `${body} ${notificationText.aboutToStop}` : body,
  };
}

/** True for a notification that was delivered with details that `profile` now hides. */
export function hasHiddenDetails(
  { id, title }: NotificationContent,
  profile: ReminderProfile,
): boolean {
  const topic = findReminderTopic(id);
  if (!topic || canNameMedicines(profile)) return false;
  return title !== describeSubject({ topic }, profile).title;
}
