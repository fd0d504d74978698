import { sortBy } from 'es-toolkit/array/sortBy';
import { compareByCreation, type Appointment, type ReviewQuestion } from '../entities';
import { countDaysBetween, type LocalDate } from '../time';

const NOTICE_DAY_COUNT = 7;

/** Returns those of `today` and later, soonest first. */
export function listUpcomingAppointments(
  appointments: readonly Appointment[],
  today: LocalDate,
): Appointment[] {
  return sortBy(
    appointments.filter(({ date }) => date >= today),
    ['date', ({ time }) => time ?? ''],
  );
}

/** Returns the next appointment once it is in its last week. */
export function findImminentAppointment(
  appointments: readonly Appointment[],
  today: LocalDate,
): Appointment | undefined {
  return listUpcomingAppointments(appointments, today).find(
    ({ date }) => countDaysBetween(today, date) <= NOTICE_DAY_COUNT,
  );
}

/**
 * Returns the unasked questions of `appointment`, which is one of `upcomingAppointments` or, when
 * there is none, undefined. A question that names no upcoming appointment belongs to the next.
 */
export function listOpenQuestions(
  questions: readonly ReviewQuestion[],
  upcomingAppointments: readonly Appointment[],
  appointment: Appointment | undefined,
): ReviewQuestion[] {
  return questions
    .filter(
      ({ isAsked, appointmentId }) =>
        !isAsked &&
        (upcomingAppointments.find(({ id }) => id === appointmentId) ?? upcomingAppointments[0]) ===
          appointment,
    )
    .sort(compareByCreation);
}
