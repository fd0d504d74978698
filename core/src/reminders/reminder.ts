import type {
  Appointment,
  MedicineDose,
  MedicineSchedule,
  Profile,
  ReminderKind,
} from '../entities';
import type { DoseSchedule } from '../medication';
import type { LocalDate, LocalTime, Timestamp } from '../time';
import type { DoseReference, ReminderTopic } from './reminderId';
import type { HabitSetting } from './settings';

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
  /** What it is about. Show the names only if `canNameMedicines`. */
  medicines?: readonly string[];
  /** Later reminders of this topic exist, and are not scheduled. */
  isLastScheduled?: boolean;
}

export interface Snooze extends DoseReference {
  triggerAt: Timestamp;
}

export type ReminderProfile = Pick<
  Profile,
  'enabledFeatures' | 'showMedicineInReminders' | 'discreetMode' | 'reminderRepeatMinutes'
>;

export interface OtherMedicineRecords {
  schedules: readonly MedicineSchedule[];
  doses: readonly MedicineDose[];
}

export interface ReminderSources {
  profile: ReminderProfile;
  habitSettings: readonly HabitSetting[];
  /** The habits that need no further reminder today. */
  loggedHabits?: readonly ReminderKind[];
  doseSchedule?: DoseSchedule;
  reorderDate?: LocalDate | null;
  appointments?: readonly Appointment[];
  otherMedicines?: OtherMedicineRecords;
  snoozes?: readonly Snooze[];
}

export function canNameMedicines(profile: ReminderProfile): boolean {
  return profile.showMedicineInReminders && !profile.discreetMode;
}
