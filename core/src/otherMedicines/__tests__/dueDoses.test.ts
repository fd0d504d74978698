import { describe, expect, it } from 'vitest';
import {
  buildMedicineDoseFields,
  formatOtherMedicine,
  listDueMedicineDoses,
  listSchedulesOnDate,
  listUnloggedMedicineDoses,
} from '..';
import { createDoses, createSchedule } from './fixtures';

describe('listSchedulesOnDate', () => {
  const schedules = [
    createSchedule({ startDate: '2027-03-10', endDate: '2027-03-20', amount: 1000 }),
    createSchedule(),
  ];

  it.each([
    ['2027-02-28', []],
    ['2027-03-09', [500]],
    ['2027-03-10', [1000]],
    ['2027-03-20', [1000]],
    ['2027-03-21', []],
  ])('on %s has the amounts %j', (date, expected) => {
    expect(listSchedulesOnDate(schedules, date).map(({ amount }) => amount)).toEqual(expected);
  });

  it('prefers the later of two changes from the same date', () => {
    const later = createSchedule({ id: 'a', createdAt: 5, amount: 850 });
    expect(listSchedulesOnDate([later, createSchedule()], '2027-03-02')).toEqual([later]);
  });
});

describe('listDueMedicineDoses', () => {
  const schedules = [
    createSchedule(),
    createSchedule({ medicineId: 'e', name: 'Evorel', weekdays: [1, 4], times: ['20:00'] }),
    createSchedule({
      medicineId: 'i',
      name: 'Iron',
      frequency: 'interval',
      intervalDays: 2,
      times: ['12:00'],
    }),
    createSchedule({ medicineId: 'p', name: 'Paracetamol', frequency: 'asNeeded' }),
  ];

  it.each([
    ['2027-03-02', ['08:00 Metformin', '20:00 Metformin']],
    ['2027-03-04', ['08:00 Metformin', '20:00 Evorel', '20:00 Metformin']],
    ['2027-03-29', ['08:00 Metformin', '12:00 Iron', '20:00 Evorel', '20:00 Metformin']],
  ])('lists the doses of %s', (date, expected) => {
    const doses = listDueMedicineDoses(schedules, date);
    expect(doses.map(({ time, schedule }) => `${time} ${schedule.name}`)).toEqual(expected);
  });

  it('derives ids from the medicine, date and time only', () => {
    const listIds = (date: string, fields = {}) =>
      listDueMedicineDoses([createSchedule(fields)], date).map(({ id }) => id);
    expect(listIds('2027-03-02', { id: 'other', amount: 1 })).toEqual(listIds('2027-03-02'));
    expect(new Set([...listIds('2027-03-02'), ...listIds('2027-03-03')]).size).toBe(4);
  });
});

describe('listUnloggedMedicineDoses', () => {
  const morningDoses = createDoses(createSchedule(), '2027-03-02').slice(0, 1);

  it.each([
    [['08:00', '20:00'], '2027-03-02', ['20:00']],
    [['08:00', '20:00'], '2027-03-03', ['08:00', '20:00']],
    [['09:00', '20:00'], '2027-03-02', ['20:00']],
    [['07:00', '08:00'], '2027-03-02', ['07:00']],
  ])('with times %j on %s leaves %j', (times, date, expected) => {
    const doses = listUnloggedMedicineDoses([createSchedule({ times })], morningDoses, date);
    expect(doses.map(({ time }) => time)).toEqual(expected);
  });
});

it.each([
  ['taken', '2027-03-02T19:10Z', '2027-03-02T19:10Z'],
  ['taken', '2027-03-03T00:20Z', '2027-03-03T00:20Z'],
  ['taken', '2027-03-03T09:00Z', '2027-03-02T22:00Z'],
  ['skipped', '2027-03-03T00:20Z', '2027-03-02T22:00Z'],
  ['skipped', '2027-03-02T09:00Z', '2027-03-02T09:00Z'],
] as const)('times a 22:00 dose that is marked %s at %s', (status, now, expected) => {
  const fields = listDueMedicineDoses([createSchedule({ times: ['22:00'] })], '2027-03-02').map(
    (due) => buildMedicineDoseFields(due, status, Date.parse(now)),
  );
  expect(fields).toMatchObject([
    { status, at: Date.parse(expected), scheduledDate: '2027-03-02', scheduledTime: '22:00' },
  ]);
});

it.each([
  ['Metformin', 1000, 'mg', 'Metformin 1,000 mg'],
  ['Digoxin', 0.0625, 'mg', 'Digoxin 0.0625 mg'],
  ['Vitamin B12', 50, 'mcg', 'Vitamin B12, 50 mcg'],
  ['Evorel 50', 1, 'patches', 'Evorel 50, 1 patch'],
  ['Senna', null, 'tablets', 'Senna'],
] as const)('formats %s', (name, amount, unit, expected) => {
  expect(formatOtherMedicine({ name, amount, unit })).toBe(expected);
});
