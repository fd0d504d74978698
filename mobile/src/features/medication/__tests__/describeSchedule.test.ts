import type { MedicationPlan } from '@cairnwell/core/entities';
import { calculateSchedule } from '@cairnwell/core/medication';
import { describeSchedule } from '../describeSchedule';

const plan: MedicationPlan = {
  id: 'plan-1',
  drugName: 'Wegovy',
  doseMg: 1,
  form: 'injection',
  intervalDays: 7,
  startDate: '2027-03-15',
  doseTime: '20:00',
  remindersOn: true,
  active: true,
  createdAt: 1,
  updatedAt: 1,
};

describe('describeSchedule', () => {
  it.each([
    ['2027-03-09T23:00', 'Monday 15 March, 20:00', 'in 6 days'],
    ['2027-03-14T08:00', 'Tomorrow, 20:00', 'in 1 day'],
    ['2027-03-15T11:00', 'Today, 20:00', 'in 9 hours'],
    ['2027-03-15T19:59:30', 'Today, 20:00', 'in 1 minute'],
    ['2027-03-16T08:00', 'Yesterday, 20:00', 'due, not logged'],
  ])('at %s shows %s, %s', (now, headline, countdown) => {
    expect(describeSchedule(calculateSchedule([plan], [], '2027-03-09'), Date.parse(now))).toEqual({
      headline,
      countdown,
    });
  });

  it('points an overdue dose to the leaflet or clinician', () => {
    expect(
      describeSchedule(calculateSchedule([plan], [], '2027-03-09'), Date.parse('2027-03-16T20:01')),
    ).toEqual({
      headline: 'Overdue',
      note: 'The dose planned for Monday 15 March, 20:00 is not logged. If you missed it, check your medicine’s leaflet or ask your clinician.',
    });
  });

  it.each([
    [true, 'Skipped on 8 March. Next reminder 15 March, 20:00'],
    [false, 'Skipped on 8 March. Next on your plan 15 March, 20:00'],
  ])('describes a skip with remindersOn=%s', (remindersOn, expected) => {
    const schedule = {
      ...calculateSchedule([{ ...plan, remindersOn }], [], '2027-03-09'),
      skippedDate: '2027-03-08',
    };
    expect(describeSchedule(schedule, Date.parse('2027-03-10T09:00')).note).toBe(expected);
  });
});
