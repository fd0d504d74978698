import type { DoseEntry } from '@cairnwell/core/entities';
import { formatEntryTime, formatRelativeDate, type LocalDate } from '@cairnwell/core/time';

/** A skip shows the date of the dose that it cancels. */
export function formatDoseTime(dose: DoseEntry, today: LocalDate): string {
  return dose.plannedDate
    ? formatRelativeDate(dose.plannedDate, today)
    : formatEntryTime(dose.takenAt, dose, today);
}
