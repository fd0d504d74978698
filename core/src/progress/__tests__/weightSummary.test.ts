import { expect, test } from 'vitest';
import { calculateChange, formatMeasurementChange } from '../../measurements';
import { convertStonesToKg, formatWeightChange } from '../../units';
import { isNearSummaryStart, summarizeWeight } from '..';
import { createWeight } from './fixtures';

const TODAY = '2027-06-10';

test('compares the corrected latest weight with the one nearest to 30 days ago', () => {
  const readings = [
    createWeight('2027-05-10', 99),
    createWeight('2027-05-11', 95),
    { ...createWeight('2027-06-09', 39), correctedValue: 93 },
    { ...createWeight(TODAY, 101), kind: 'waist' },
  ];
  expect(summarizeWeight(readings, TODAY, 'kg')).toMatchObject({
    latestKg: 93,
    change: { changeKg: -2, startDate: '2027-05-11' },
  });
});

test('starts from a weight of 31 days ago rather than from yesterday', () => {
  const readings = [
    createWeight('2027-05-10', convertStonesToKg(16)),
    createWeight('2027-06-09', convertStonesToKg(15)),
    createWeight(TODAY, convertStonesToKg(15, 0.5)),
  ];
  const { change } = summarizeWeight(readings, TODAY, 'stLb');
  expect(formatWeightChange(change.changeKg, 'stLb')).toBe('13.5 lb down');
});

test('reports no change without a recent weight, and nothing without a weight', () => {
  const readings = [createWeight('2026-01-01', 99), createWeight('2026-01-08', 98)];
  expect(summarizeWeight(readings, TODAY, 'kg')).toMatchObject({ latestKg: 98, change: null });
  expect(summarizeWeight([{ ...createWeight(TODAY, 30), kind: 'bmi' }], TODAY, 'kg')).toBeNull();
});

test.each([
  ['2027-05-07', false],
  ['2027-05-08', true],
  ['2027-05-14', true],
  ['2027-05-15', false],
])('isNearSummaryStart(%s) is %s', (startDate, expected) => {
  expect(isNearSummaryStart(startDate, TODAY)).toBe(expected);
});

test.each([
  ['weight', 88.04, 87.96, 'kg', 'No change'],
  ['weight', 95.2545, 93.4402, 'kg', '1.9 kg down'],
  ['weight', convertStonesToKg(14, 9.11), convertStonesToKg(14), 'stLb', '9.1 lb down'],
  ['bodyFat', 34.56, 34.44, 'kg', '0.2% down'],
  ['hips', 110.04, 109.96, 'kg', 'No change'],
  ['thigh', 60.96, 58.42, 'stLb', '1 in down'],
] as const)('%s from %d to %d in %s reads %s', (kind, first, last, unit, expected) => {
  const readings = [first, last].map((value) => ({ ...createWeight(TODAY, value), kind }));
  expect(formatMeasurementChange(kind, calculateChange(readings, unit), unit)).toBe(expected);
});
