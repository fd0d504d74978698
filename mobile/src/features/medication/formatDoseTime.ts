import type { DoseEntry } from '@cairnwell/core/entities';
import { getDoseDate } from '@cairnwell/core/medication';
import { formatRelativeDate, formatRelativeDateTime, type LocalDate } from '@cairnwell/core/time';

/** Returns the date and time where the dose was logged, or only the date when it has no time. */
export function formatDoseTime(dose: DoseEntry, today: LocalDate): string {
  return dose.hasTime
    ? formatRelativeDateTime(dose.takenAt, today, dose.utcOffsetMinutes)
    : formatRelativeDate(getDoseDate(dose), today);
}
