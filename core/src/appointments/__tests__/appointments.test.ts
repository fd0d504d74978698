import { expect, it } from 'vitest';
import { findImminentAppointment, listOpenQuestions, listUpcomingAppointments } from '..';

const APPOINTMENTS = [
  { id: 'later', date: '2027-04-01', time: null },
  { id: 'next', date: '2027-03-15', time: '14:30' },
  { id: 'past', date: '2027-02-01', time: null },
];

it.each([
  ['2027-03-07', undefined],
  ['2027-03-08', 'next'],
  ['2027-03-15', 'next'],
  ['2027-03-16', undefined],
])('on %s the appointment in its last week is %s', (today, expected) => {
  expect(findImminentAppointment(APPOINTMENTS, today)?.id).toBe(expected);
});

it('gives undated and left-over questions to the next appointment', () => {
  const questions = [null, 'past', 'later', 'next'].map((appointmentId, index) => ({
    id: index,
    createdAt: index,
    appointmentId,
    isAsked: appointmentId === 'next',
  }));
  const upcoming = listUpcomingAppointments(APPOINTMENTS, '2027-03-08');
  const listIds = (appointments, appointment) =>
    listOpenQuestions(questions, appointments, appointment).map(({ id }) => id);
  expect(upcoming.map((appointment) => listIds(upcoming, appointment))).toEqual([[0, 1], [2]]);
  expect(listIds([], undefined)).toEqual([0, 1, 2]);
});
