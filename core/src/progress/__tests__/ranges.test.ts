import { describe, expect, it } from 'vitest';
import { convertStonesToKg, formatWeightChange } from '../../units';
import {
  calculateDisplayedChangeKg,
  resolvePeriod,
  summarizeFluids,
  summarizeNutrient,
  summarizeWeightChange,
} from '..';
import { createWeight } from './fixtures';

const TODAY = '2027-03-11';
const WEEK = { startDate: '2027-03-08', endDate: TODAY };
const getNoon = (date) => Date.parse(`${date}T12:00:00Z`);
const createEntry = (date, fields) => ({ at: getNoon(date), utcOffsetMinutes: 0, ...fields });

it.each([
  ['today', TODAY, TODAY],
  ['yesterday', '2027-03-10', '2027-03-10'],
  ['thisWeek', '2027-03-08', TODAY],
  ['lastWeek', '2027-03-01', '2027-03-07'],
  ['last7Days', '2027-03-05', TODAY],
  ['thisMonth', '2027-03-01', TODAY],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['last30Days', '2027-02-10', TODAY],
  ['allTime', undefined, TODAY],
  [{ startDate: '2026-12-25', endDate: null }, '2026-12-25', TODAY],
  [{ startDate: '2027-01-01', endDate: '2027-12-31' }, '2027-01-01', TODAY],
])('resolves the period %j', (period, startDate, endDate) => {
  expect(resolvePeriod(period, TODAY)).toEqual({ startDate, endDate });
});

it.each([
  ['thisWeek', '2027-03-06', TODAY],
  ['lastWeek', '2027-02-25', '2027-03-05'],
])('resolves %s within the given weeks', (period, startDate, endDate) => {
  const weekStartDates = ['2027-02-18', '2027-02-25', '2027-03-06', '2027-03-13'];
  expect(resolvePeriod(period, TODAY, weekStartDates)).toEqual({ startDate, endDate });
});

describe('daily summaries', () => {
  const foods = [
    createEntry('2027-03-07', { kcal: 900, proteinG: 90, fibreG: 9 }),
    createEntry('2027-03-08', { kcal: 500, proteinG: 40, fibreG: null }),
    createEntry('2027-03-08', { kcal: 700, proteinG: null, fibreG: null }),
    createEntry(TODAY, { kcal: 1400, proteinG: 80, fibreG: null }),
    createEntry('2027-03-14', { kcal: 900, proteinG: 90, fibreG: 9 }),
  ];

  it('averages only the logged days within the range', () => {
    expect(summarizeNutrient(foods, WEEK, 'kcal')).toEqual({
      days: [
        { date: '2027-03-08', value: 1200 },
        { date: TODAY, value: 1400 },
      ],
      entryCount: 3,
      total: 2600,
      average: 1300,
      isPartial: false,
    });
    expect(summarizeFluids([createEntry(TODAY, { ml: 750 })], WEEK, 'ml').average).toBe(750);
  });

  it('does not average a day with only snack drinks as a day of food', () => {
    const tea = { kcal: 18, meal: 'snack', fluidMl: 260 };
    const entries = [
      createEntry('2027-03-08', { kcal: 1382, meal: 'dinner' }),
      createEntry('2027-03-08', tea),
      createEntry('2027-03-09', { kcal: 800, meal: 'lunch', fluidMl: 1000 }),
      createEntry(TODAY, tea),
    ];
    expect(summarizeNutrient(entries, WEEK, 'kcal').average).toBe(1100);
    expect(summarizeNutrient(entries, { startDate: TODAY, endDate: TODAY }, 'kcal').total).toBe(18);
  });

  it('marks a lower bound, and never gives zero for an unknown', () => {
    expect(summarizeNutrient(foods, WEEK, 'proteinG')).toMatchObject({
      average: 60,
      isPartial: true,
    });
    expect(summarizeNutrient(foods, WEEK, 'fibreG')).toMatchObject({
      average: null,
      entryCount: 3,
    });
    expect(summarizeFluids([], WEEK, 'ml')).toMatchObject({ average: null, days: [] });
  });
});

it.each([
  [88.04, 87.96, 'kg', 'No change'],
  [88.06, 88.04, 'kg', '0.1 kg down'],
  [convertStonesToKg(15, 9.11), convertStonesToKg(15), 'stLb', '9.1 lb down'],
  [convertStonesToKg(14, 3), convertStonesToKg(16, 3), 'stLb', '2 stone up'],
])('gives the displayed difference of %d and %d in %s', (startKg, endKg, unit, expected) => {
  expect(formatWeightChange(calculateDisplayedChangeKg(startKg, endKg, unit), unit)).toBe(expected);
});

describe('summarizeWeightChange', () => {
  const readings = [
    createWeight('2026-11-01', 100),
    createWeight('2026-12-23', 95),
    createWeight('2027-01-04', 96),
    createWeight('2027-03-01', 91),
    createWeight('2027-03-08', 90),
    { ...createWeight('2027-03-09', 101), kind: 'waist' },
    createWeight('2028-03-08', 60),
  ];

  it.each([
    [{ endDate: TODAY }, -10],
    [{ startDate: '2026-12-25', endDate: TODAY }, -5],
    [{ startDate: '2027-01-01', endDate: '2027-03-07' }, -5],
    [WEEK, -1],
    [{ endDate: '2026-11-30' }, null],
    [{ startDate: '2027-02-01', endDate: '2027-02-28' }, undefined],
  ])('over %j is %s kg', (range, expectedKg) => {
    expect(summarizeWeightChange(readings, range, 'kg')?.changeKg).toBe(expectedKg);
  });
});
