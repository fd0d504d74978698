import { expect, test } from 'vitest';
import { clampNumber, formatNumber, parseTypedNumber } from '..';

test.each([
  ['93,5', 93.5],
  ['2,5', 2.5],
  ['70.5', 70.5],
  ['1,000', 1000],
  ['1 000', 1000],
  ['1,250.5', 1250.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['93.', 93],
  [' 7 ', 7],
])('parses "%s" as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each(['', ' ', '.', '-5', '1e3', '0x10', '1.2.3', '9 3', 'Infinity', 'ten'])(
  'refuses "%s"',
  (text) => {
    expect(parseTypedNumber(text)).toBeNull();
  },
);

test.each([
  [1250, 0, '1,250'],
  [1234567.89, 1, '1,234,567.9'],
  [7.5, 2, '7.5'],
  [999.96, 1, '1,000'],
  [-0.01, 1, '0'],
  [-1250, 0, '-1,250'],
])('formats %d with at most %d decimals as %s', (value, digitCount, expected) => {
  expect(formatNumber(value, digitCount)).toBe(expected);
});

test('clamps to both bounds', () => {
  expect([-1, 5, 11].map((value) => clampNumber(value, 0, 10))).toEqual([0, 5, 10]);
});
