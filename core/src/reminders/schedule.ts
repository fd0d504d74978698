import { toLocalDate, type Timestamp } from '../time';
import { allocateReminders } from './allocation';
import { getFollowUpStartDate } from './followUps';
import { listHabitSeries } from './habitSeries';
import { listCoveredDoses, listMedicineSeries } from './medicineSeries';
import type { Reminder, ReminderSources } from './reminder';
import { findReminderTopic, parseDoseNotificationId } from './reminderId';
import { listTreatmentSeries } from './treatmentSeries';

/** Returns every notification that should be pending at `now`, highest priority first. */
export function calculateReminders(sources: ReminderSources, now: Timestamp): Reminder[] {
  return allocateReminders([
    ...listTreatmentSeries(sources, now),
    ...listMedicineSeries(sources, now),
    ...listHabitSeries(sources, now),
  ]);
}

/** True for a delivered notification whose subject has been logged or is no longer planned. */
export function isObsoleteReminder(
  reminderId: string,
  { doseSchedule, otherMedicines, loggedHabits = [] }: ReminderSources,
  now: Timestamp,
): boolean {
  const dose = parseDoseNotificationId(reminderId);
  if (!dose) return loggedHabits.some((kind) => kind === findReminderTopic(reminderId));
  if (dose.topic === 'dose') return !doseSchedule || dose.dueAt < doseSchedule.dueAt;
  if (!otherMedicines || toLocalDate(dose.dueAt) < getFollowUpStartDate(now)) return true;
  return listCoveredDoses(otherMedicines, dose.dueAt).length === 0;
}
