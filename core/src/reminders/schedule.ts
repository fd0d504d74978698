import type { Appointment, Profile } from '../entities';
import { formatMedicine, listUpcomingDoses, type DoseSchedule } from '../medication';
import { addDays, type LocalDate, type LocalTime, type Timestamp } from '../time';
import { getDoseReminderId, type ReminderTopic } from './reminderId';
import { getReorderTime } from './reorder';
import { ISO_WEEKDAYS, listHabitSettings, type HabitSetting } from './settings';

/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;
/** Six weeks of a daily plan. It leaves room for every habit routine that the app can set. */
const MAX_DOSE_REMINDER_COUNT = 42;
const DOSE_HORIZON_DAYS = 182;

/** `weekday` is ISO: 1 is Monday. Daily and weekly triggers repeat without the app running. */
export type ReminderTrigger =
  | { type: 'date'; timestamp: Timestamp }
  | { type: 'daily'; time: LocalTime }
  | { type: 'weekly'; weekday: number; time: LocalTime };

export interface Reminder {
  /** Determined by `topic` and `trigger`, so that a changed trigger has a different id. */
  id: string;
  topic: ReminderTopic;
  trigger: ReminderTrigger;
  /** Present only when the user lets notifications name the medicine. */
  medicine?: string;
}

export interface ReminderSources {
  profile: Pick<Profile, 'enabledFeatures' | 'showMedicineInReminders'>;
  habitSettings: readonly HabitSetting[];
  doseSchedule?: DoseSchedule;
  reorderDate?: LocalDate | null;
  appointments?: readonly Appointment[];
}

function listMedicationReminders(
  { profile, doseSchedule, reorderDate }: ReminderSources,
  now: Timestamp,
): Reminder[] {
  if (!doseSchedule || !profile.enabledFeatures.includes('medication')) return [];
  const { drugName, intervalDays } = doseSchedule.plan;
  const isNamed = profile.showMedicineInReminders;
  const count = Math.min(MAX_DOSE_REMINDER_COUNT, Math.ceil(DOSE_HORIZON_DAYS / intervalDays));
  const reminders = listUpcomingDoses(doseSchedule, now, count)
    .filter(({ plan }) => plan.remindersOn)
    .map(({ plan, timestamp }): Reminder => ({
      id: getDoseReminderId(timestamp),
      topic: 'dose',
      trigger: { type: 'date', timestamp },
      medicine: isNamed ? formatMedicine(plan) : undefined,
    }));
  const reorderAt = reorderDate ? getReorderTime(reorderDate) : undefined;
  if (reorderAt !== undefined && reorderAt > now) {
    reminders.push({
      id: `reorder-${reorderAt}`,
      topic: 'reorder',
      trigger: { type: 'date', timestamp: reorderAt },
      medicine: isNamed ? drugName : undefined,
    });
  }
  return reminders;
}

function listAppointmentReminders(
  { profile, appointments = [] }: ReminderSources,
  now: Timestamp,
): Reminder[] {
  if (!profile.enabledFeatures.includes('medication')) return [];
  const timestamps = appointments.flatMap(({ date, reminderLeadDays }) =>
    reminderLeadDays === null ? [] : getReorderTime(addDays(date, -reminderLeadDays)),
  );
  return [...new Set(timestamps)]
    .filter((timestamp) => timestamp > now)
    .map((timestamp) => ({
      id: `appointment-${timestamp}`,
      topic: 'appointment',
      trigger: { type: 'date', timestamp },
    }));
}

function listHabitReminders({ kind: topic, times, weekdays }: HabitSetting): Reminder[] {
  return times.flatMap((time): Reminder[] =>
    weekdays.length === ISO_WEEKDAYS.length
      ? [{ id: `${topic}-${time}`, topic, trigger: { type: 'daily', time } }]
      : weekdays.map((weekday) => ({
          id: `${topic}-${weekday}-${time}`,
          topic,
          trigger: { type: 'weekly', weekday, time },
        })),
  );
}

/** Returns every notification that should be pending at `now`, highest priority first. */
export function calculateReminders(sources: ReminderSources, now: Timestamp): Reminder[] {
  const habitReminders = listHabitSettings(sources.habitSettings, sources.profile.enabledFeatures)
    .filter(({ enabled }) => enabled)
    .flatMap(listHabitReminders);
  return [
    ...listMedicationReminders(sources, now),
    ...listAppointmentReminders(sources, now),
    ...habitReminders,
  ].slice(0, MAX_PENDING_COUNT);
}
