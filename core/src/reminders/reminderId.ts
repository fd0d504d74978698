import { REMINDER_KINDS } from '../entities/constants';
import type { DoseSchedule } from '../medication';

const DOSE_ID_PREFIX = 'dose-';
const REMINDER_TOPICS = ['dose', 'reorder', 'appointment', ...REMINDER_KINDS] as const;
export type ReminderTopic = (typeof REMINDER_TOPICS)[number];

/**
 * Returns the notification identifier of the dose due at `timestamp`, in epoch milliseconds.
 * The native watch bridge uses it to cancel a reminder while the app is closed.
 */
export function getDoseReminderId(timestamp: number): string {
  return `${DOSE_ID_PREFIX}${timestamp}`;
}

/** True for the reminder of a dose that has been logged or skipped, or whose plan has stopped. */
export function isObsoleteDoseReminder(
  reminderId: string,
  schedule: DoseSchedule | undefined,
): boolean {
  if (!reminderId.startsWith(DOSE_ID_PREFIX)) return false;
  return !schedule || Number(reminderId.slice(DOSE_ID_PREFIX.length)) < schedule.dueAt;
}

/** An identifier is its topic, a hyphen and its trigger. */
export function findReminderTopic(reminderId: string): ReminderTopic | undefined {
  return REMINDER_TOPICS.find((topic) => reminderId.startsWith(`${topic}-`));
}
