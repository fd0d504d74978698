import { REMINDER_KINDS } from '../entities/constants';
import { HOUR_MS, type Timestamp } from '../time';

/** `dose` is the GLP-1 plan's, and `medicine` covers the other medicines due at one instant. */
const DOSE_TOPICS = ['dose', 'medicine'] as const;
const REMINDER_TOPICS = [...DOSE_TOPICS, 'reorder', 'appointment', ...REMINDER_KINDS] as const;
export type ReminderTopic = (typeof REMINDER_TOPICS)[number];
const MAX_DELIVERY_DELAY_MS = 3 * HOUR_MS;

export interface DoseReference {
  topic: (typeof DOSE_TOPICS)[number];
  dueAt: Timestamp;
}

export interface DoseNotification extends DoseReference {
  id: string;
  /** Later than `dueAt` for a follow-up. */
  triggerAt: Timestamp;
}

/**
 * Returns the identifier of the first notification of the dose due at `dueAt`. The native watch
 * bridge builds this and `getFollowUpId` too, to move reminders while the app is closed.
 */
export function getDoseReminderId(
  dueAt: Timestamp,
  topic: DoseReference['topic'] = 'dose',
): string {
  return `${topic}-${dueAt}`;
}

export function getFollowUpId(
  { topic, dueAt }: DoseReference,
  kind: 'repeat' | 'snooze' | 'review',
  triggerAt: Timestamp,
): string {
  return `${getDoseReminderId(dueAt, topic)}-${kind}-${triggerAt}`;
}

/** Returns undefined unless `id` is that of a dose's notification or of a follow-up to it. */
export function parseDoseNotificationId(id: string): DoseNotification | undefined {
  const [, prefix, dueAt, triggerAt = dueAt] = /^(\w+)-(\d+)(?:-\w+-(\d+))?$/.exec(id) ?? [];
  const topic = DOSE_TOPICS.find((candidate) => candidate === prefix);
  return topic && { id, topic, dueAt: Number(dueAt), triggerAt: Number(triggerAt) };
}

/** An identifier is its topic, a hyphen and its trigger. */
export function findReminderTopic(reminderId: string): ReminderTopic | undefined {
  return REMINDER_TOPICS.find((topic) => reminderId.startsWith(`${topic}-`));
}

/** True when the dated trigger in `reminderId` has passed, and an inexact alarm may still fire. */
export function isAwaitingDelivery(reminderId: string, now: Timestamp): boolean {
  const delayMs = now - Number(reminderId.split('-').at(-1));
  return delayMs >= 0 && delayMs <= MAX_DELIVERY_DELAY_MS;
}
