import type { DoseEntry } from '@cairnwell/core/entities';
import { formatEntryTime, type LocalDate } from '@cairnwell/core/time';

export function formatDoseTime(dose: DoseEntry, today: LocalDate): string {
  return formatEntryTime(dose.takenAt, dose, today);
}
