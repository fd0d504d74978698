import { expect, it } from 'vitest';
import { findSummaryWeek, listWeeksToDate, summarizeWeekSymptoms, summarizeWeekWeight } from '..';
import { createDose, createPlan } from '../../medication/__tests__/fixtures';
import { createWeight } from '../../progress/__tests__/fixtures';

it.each([
  ['from Monday without doses', 7, [], '03-21', '03-01/03-07 03-08/03-14 03-15/03-21'],
  ['from Monday on a daily plan', 1, ['04', '05'], '03-15', '03-01/03-07 03-08/03-14 03-15/03-15'],
  ['from the first dose before any has ended', 7, ['04'], '03-09', '03-04/03-09'],
  [
    'to the day before the next dose is due',
    7,
    ['04', '11'],
    '03-18',
    '03-04/03-10 03-11/03-17 03-18/03-18',
  ],
  ['to a late dose', 7, ['04', '13'], '03-20', '03-04/03-12 03-13/03-19 03-20/03-20'],
  [
    'over a missed dose',
    7,
    ['04', '18'],
    '03-25',
    '03-04/03-10 03-11/03-17 03-18/03-24 03-25/03-25',
  ],
  [
    'from Monday again after treatment',
    7,
    ['04'],
    '03-29',
    '03-04/03-10 03-11/03-17 03-18/03-21 03-22/03-28 03-29/03-29',
  ],
])('weeks run %s', (_, intervalDays, days, today, expected) => {
  const doses = days.map((day) => createDose(`2027-03-${day}T09:00`));
  const weeks = listWeeksToDate(
    [createPlan({ intervalDays })],
    doses,
    '2027-03-04',
    `2027-${today}`,
  );
  expect(
    weeks.map(({ startDate, endDate }) => `${startDate.slice(5)}/${endDate.slice(5)}`).join(' '),
  ).toBe(expected);
});

it.each([
  ['the day before the first dose', '08', ['09'], '03-09'],
  ['three days before the first dose', '09', ['12'], '03-12'],
  ['the day before the next dose', '08', ['02', '09'], '03-09'],
  ['three days after a dose', '05', ['02', '09'], '03-02'],
  ['a Friday', '05', [], '03-08'],
])(
  'starts with a mostly recorded week when the first entry is on %s',
  (_, firstDay, days, expected) => {
    const doses = days.map((day) => createDose(`2027-03-${day}T09:00`));
    const [week] = listWeeksToDate([createPlan()], doses, `2027-03-${firstDay}`, '2027-03-20');
    expect(week?.startDate).toBe(`2027-${expected}`);
  },
);

it.each([
  ['thisWeek', '03-16', '03-11', '03-16'],
  ['lastWeek', '03-16', '03-04', '03-10'],
  ['thisWeek', '03-11', '03-04', '03-10'],
  ['thisWeek', '03-08', '03-04', '03-08'],
  ['thisWeek', '03-04', '03-04', '03-04'],
])('summarises %s as of %s from %s to %s', (period, day, startDay, endDay) => {
  const doses = ['04', '11'].map((doseDay) => createDose(`2027-03-${doseDay}T09:00`));
  const weeks = listWeeksToDate([createPlan()], doses, '2027-03-04', '2027-03-16');
  expect(findSummaryWeek(weeks, period, `2027-${day}`)).toEqual({
    startDate: `2027-${startDay}`,
    endDate: `2027-${endDay}`,
  });
});

it('compares averages with the last weighed week, and measures the rate over four', () => {
  const weeks = listWeeksToDate([], [], '2027-01-25', '2027-03-14');
  const readings = [
    ['01-26', 105],
    ['02-02', 100],
    ['02-17', 99],
    ['03-01', 98.2],
    ['03-07', 97.8],
  ].map(([date, kg]) => createWeight(`2027-${date}`, kg));
  expect(summarizeWeekWeight(readings, weeks, 'kg')).toBeUndefined();
  expect(summarizeWeekWeight(readings, weeks.slice(0, -1), 'kg')).toMatchObject({
    averageKg: 98,
    readingCount: 2,
    change: { changeKg: -1, week: { startDate: '2027-02-15' } },
    rate: { weekCount: 4, kgPerWeek: -0.5 },
  });
});

it('gives each symptom its days, ratings and days after the dose', () => {
  const days = [
    ['05', ['moderate']],
    ['06', ['mild']],
  ].map(([day, severities]) => ({
    date: `2027-03-${day}`,
    symptom: 'nausea',
    customSymptomId: null,
    severities,
  }));
  expect(summarizeWeekSymptoms(days, '2027-03-04')).toMatchObject([
    { dayCount: 2, severities: ['mild', 'moderate'], dayOffsets: [1, 2] },
  ]);
});
