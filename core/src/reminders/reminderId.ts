import { REMINDER_KINDS } from '../entities/constants';

const REMINDER_TOPICS = ['dose', 'reorder', ...REMINDER_KINDS] as const;
export type ReminderTopic = (typeof REMINDER_TOPICS)[number];

/**
 * Returns the notification identifier of the dose due at `timestamp`, in epoch milliseconds.
 * The native watch bridge uses it to cancel a reminder while the app is closed.
 */
export function getDoseReminderId(timestamp: number): string {
  return `dose-${timestamp}`;
}

/** An identifier is its topic, a hyphen and its trigger. */
export function findReminderTopic(reminderId: string): ReminderTopic | undefined {
  return REMINDER_TOPICS.find((topic) => reminderId.startsWith(`${topic}-`));
}
