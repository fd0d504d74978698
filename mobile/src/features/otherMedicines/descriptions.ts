import {
  compareByCreation,
  type MedicineDose,
  type MedicineSchedule,
} from '@cairnwell/core/entities';
import { getMedicineDoseDate } from '@cairnwell/core/otherMedicines';
import { formatWeekday, toLocalDate, toLocalTime } from '@cairnwell/core/time';
import { joinDetails } from '@/i18n/common';
import { otherMedicinesText as text } from '@/i18n/otherMedicines';
import { formatIsoWeekday } from '@/i18n/reminders';

const DAYS_PER_WEEK = 7;

/** Returns "Every day · 08:00, 20:00", "Mon, Thu · 21:00" or "As needed". */
export function describeFrequency(schedule: MedicineSchedule): string {
  const { frequency, weekdays, intervalDays, times } = schedule;
  if (frequency === 'asNeeded') return text.frequencies.asNeeded;
  const weekdayText =
    weekdays.length === DAYS_PER_WEEK
      ? text.frequencies.daily
      : weekdays.map(formatIsoWeekday).join(', ');
  return joinDetails(
    frequency === 'interval' && intervalDays ? text.formatInterval(intervalDays) : weekdayText,
    times.join(', '),
  );
}

/** Returns "Skipped", "Taken 08:10", or "Taken Friday 00:20" for a dose due on another day. */
export function describeOutcome(dose: MedicineDose): string {
  if (dose.status === 'skipped') return text.statuses.skipped;
  const date = toLocalDate(dose.at, dose.utcOffsetMinutes);
  const time = toLocalTime(dose.at, dose.utcOffsetMinutes);
  return text.checklist.formatTaken(
    date === getMedicineDoseDate(dose) ? time : `${formatWeekday(date)} ${time}`,
  );
}

/** Returns the name for discreet mode, "Medicine 2". Adding a medicine renumbers no other. */
export function getMedicineAlias(
  schedules: readonly MedicineSchedule[],
  medicineId: string,
): string {
  const ids = new Set([...schedules].sort(compareByCreation).map((row) => row.medicineId));
  return ids.has(medicineId)
    ? text.formatAlias([...ids].indexOf(medicineId) + 1)
    : text.genericName;
}
