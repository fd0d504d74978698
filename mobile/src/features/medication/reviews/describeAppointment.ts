import type { Appointment } from '@cairnwell/core/entities';
import { formatRelativeDate, type LocalDate } from '@cairnwell/core/time';

/** Returns "Tomorrow, 14:30" or "Monday 15 March". */
export function formatAppointmentTime({ date, time }: Appointment, today: LocalDate): string {
  return [formatRelativeDate(date, today), time].filter(Boolean).join(', ');
}
