import { addDays, MINUTE_MS, toLocalDate, type LocalDate, type Timestamp } from '../time';
import type { Occurrence } from './allocation';
import type { ReminderSources, Snooze } from './reminder';
import { getDoseReminderId, getFollowUpId, type DoseReference } from './reminderId';

export const SNOOZE_MINUTES = 15;
export const REPEAT_MINUTE_OPTIONS = [15, 30, 60] as const;
export const DEFAULT_REPEAT_MINUTES = 30;
const FOLLOW_UP_DAY_COUNT = 7;

/** Returns the earliest date whose unlogged doses can still have a notification. */
export function getFollowUpStartDate(now: Timestamp): LocalDate {
  return addDays(toLocalDate(now), -FOLLOW_UP_DAY_COUNT);
}

function isSameDose(first: DoseReference, second: DoseReference): boolean {
  return first.topic === second.topic && first.dueAt === second.dueAt;
}

/** Replaces any snooze of `dose`, and drops those that have elapsed. */
export function addSnooze(
  snoozes: readonly Snooze[],
  dose: DoseReference,
  now: Timestamp,
): Snooze[] {
  return [
    ...snoozes.filter((snooze) => snooze.triggerAt > now && !isSameDose(snooze, dose)),
    { topic: dose.topic, dueAt: dose.dueAt, triggerAt: now + SNOOZE_MINUTES * MINUTE_MS },
  ];
}

/** Returns an unlogged dose's notifications after `now`. A snooze replaces the repeat. */
export function buildDoseOccurrence(
  dose: DoseReference,
  medicines: readonly string[],
  { profile: { reminderRepeatMinutes }, snoozes = [] }: ReminderSources,
  now: Timestamp,
): Occurrence {
  const { topic, dueAt } = dose;
  const triggers = [{ id: getDoseReminderId(dueAt, topic), timestamp: dueAt }];
  const snooze = snoozes.find((candidate) => isSameDose(candidate, dose));
  if (snooze) {
    const timestamp = snooze.triggerAt;
    triggers.push({ id: getFollowUpId(dose, 'snooze', timestamp), timestamp });
  } else if (reminderRepeatMinutes !== null) {
    const timestamp = dueAt + reminderRepeatMinutes * MINUTE_MS;
    triggers.push({ id: getFollowUpId(dose, 'repeat', timestamp), timestamp });
  }
  return triggers
    .filter(({ timestamp }) => timestamp > now)
    .map(({ id, timestamp }) => ({ id, topic, trigger: { type: 'date', timestamp }, medicines }));
}
