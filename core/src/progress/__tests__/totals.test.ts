import { describe, expect, test } from 'vitest';
import { calculateBmi, listChartReadings } from '../../measurements';
import { createDose, createPlan } from '../../medication/__tests__/fixtures';
import {
  calculateTreatmentWeek,
  calculateWeekNumber,
  summarizeMaintenance,
  summarizeTotalChange,
} from '..';
import { createWeight } from './fixtures';

describe('summarizeTotalChange', () => {
  const weights = [
    createWeight('2025-01-01', 90),
    createWeight('2027-02-27', 100.04),
    createWeight('2027-03-09', 99),
    createWeight('2027-06-01', 93.36),
  ];

  test.each([
    [null, '2025-01-01', 3.4],
    ['2027-03-01', '2027-02-27', -6.6],
    ['2027-03-08', '2027-03-09', -5.6],
    ['2027-06-01', '2027-06-01', null],
  ])('with progressStartDate=%s starts on %s', (progressStartDate, id, changeKg) => {
    const profile = { progressStartDate, weightUnit: 'kg' } as const;
    expect(summarizeTotalChange(weights, profile, '2027-06-10')).toMatchObject({
      startReading: { id },
      changeKg,
    });
  });

  test('returns null before the starting weight', () => {
    const profile = { progressStartDate: '2027-03-08', weightUnit: 'kg' } as const;
    expect(summarizeTotalChange(weights, profile, '2027-03-01')).toBeNull();
  });
});

describe('calculateTreatmentWeek', () => {
  const history = { plans: [createPlan()], doses: [], progressStartDate: null };

  test.each([
    ['2027-02-28', null],
    ['2027-03-01', 1],
    ['2027-03-07', 1],
    ['2027-03-08', 2],
  ])('on %s is %s', (date, expected) => {
    expect(calculateTreatmentWeek(history, date)).toBe(expected);
  });

  test('counts from an earlier dose, or from progressStartDate', () => {
    const doses = [createDose('2027-02-01T09:00Z')];
    expect(calculateTreatmentWeek({ ...history, doses }, '2027-03-01')).toBe(5);
    expect(
      calculateTreatmentWeek({ ...history, doses, progressStartDate: '2027-01-04' }, '2027-03-01'),
    ).toBe(9);
  });

  test('is null without a plan and after the end', () => {
    const plans = [createPlan({ active: false, endDate: '2027-03-20', endReason: 'finished' })];
    expect(calculateTreatmentWeek({ ...history, plans }, '2027-03-21')).toBeNull();
    expect(calculateTreatmentWeek({ ...history, plans: [] }, '2027-03-21')).toBeNull();
  });
});

describe('summarizeMaintenance', () => {
  const range = { minKg: 70, maxKg: 73, startDate: '2027-03-01' };
  const weights = [
    createWeight('2027-02-28', 72),
    createWeight('2027-03-01', 74),
    createWeight('2027-03-07', 72.08),
    createWeight('2027-03-15', 73.1),
    createWeight('2027-03-22', 70),
  ];

  test.each([
    ['2027-03-06', 0, 0],
    ['2027-03-27', 1, 2],
    ['2027-03-28', 2, 3],
    ['2029-03-28', 2, 3],
  ])('up to %s counts %i of %i weeks', (endDate, insideWeekCount, weighedWeekCount) => {
    expect(summarizeMaintenance(weights, range, endDate, 'kg')).toEqual({
      insideWeekCount,
      weighedWeekCount,
    });
  });
});

test('calculates BMI to one decimal place', () => {
  expect(calculateBmi(86.6, 168)).toBe(30.7);
});

test('derives BMI from each weight, and keeps a stored one on a date without a weight', () => {
  const readings = [
    { ...createWeight('2027-03-01', 33), kind: 'bmi' },
    { ...createWeight('2027-03-02', 32), kind: 'bmi' },
    { ...createWeight('2027-03-02', 68.6), correctedValue: 86.6 },
  ];
  const listValues = (heightCm) =>
    listChartReadings(readings, 'bmi', heightCm).map(({ value }) => value);
  expect([listValues(168), listValues(null)]).toEqual([
    [33, 30.7],
    [33, 32],
  ]);
});

test.each([
  ['a treatment week', '03-12', '03-18', 2],
  ['an unfinished week', '03-12', '03-14', 2],
  ['a week that a late dose ended', '03-12', '03-20', null],
  ['the shorter week after it', '03-21', '03-25', 3],
  ['a week from Monday', '03-08', '03-14', null],
])('calculateWeekNumber of %s, %s to %s, is %s after a Friday start', (_, start, end, expected) => {
  const history = {
    plans: [createPlan({ startDate: '2027-03-05' })],
    doses: [],
    progressStartDate: null,
  };
  expect(calculateWeekNumber(history, { startDate: `2027-${start}`, endDate: `2027-${end}` })).toBe(
    expected,
  );
});
