import { describe, expect, test } from 'vitest';
import {
  convertFeetToCm,
  convertPoundsToKg,
  convertStonesToKg,
  convertVolumeToMl,
  createOptionalWeightInputSchema,
  createWeightInput,
  createWeightInputSchema,
  formatBodyHeight,
  formatDrinkVolume,
  formatBodyWeight,
  formatWeightChange,
  splitIntoStonesAndPounds,
} from '..';

describe('weight', () => {
  test('converts pounds and stones with the fixed factors', () => {
    expect(convertPoundsToKg(200)).toBe(90.72);
    expect(convertStonesToKg(14)).toBe(88.9042);
    expect(convertStonesToKg(13, 9)).toBe(86.6363);
  });

  test.each([
    [88.89, 'stLb', '14 st 0 lb'],
    [86.6363, 'stLb', '13 st 9 lb'],
    [90.72, 'stLb', '14 st 4 lb'],
    [86.6363, 'kg', '86.6 kg'],
  ] as const)('formats %d kg in %s as %s', (kg, unit, expected) => {
    expect(formatBodyWeight(kg, unit)).toBe(expected);
  });

  test('pounds stay from 0 to below 14, and within 0.05 lb, from 25 to 350 kg', () => {
    const failures = Array.from({ length: 32_501 }, (_, index) => 25 + index / 100).filter((kg) => {
      const { stones, pounds } = splitIntoStonesAndPounds(kg);
      return pounds < 0 || pounds >= 14 || Math.abs(stones * 6.3503 + pounds * 0.4536 - kg) > 0.023;
    });
    expect(failures).toEqual([]);
  });

  test('typed stones and pounds display unchanged, to a hundredth of a pound', () => {
    const schema = createWeightInputSchema('stLb');
    const failures = [];
    for (let stones = 4; stones < 55; stones += 1) {
      for (let hundredths = 0; hundredths < 1400; hundredths += 1) {
        const expected = `${stones} st ${hundredths / 100} lb`;
        const kg = schema.parse({ kg: '', stones: `${stones}`, pounds: `${hundredths / 100}` });
        if (formatBodyWeight(kg, 'stLb') !== expected) failures.push(expected);
      }
    }
    expect(failures).toEqual([]);
  });

  test.each([
    [-1.8144, 'stLb', '4 lb down'],
    [-18.5974, 'stLb', '2 st 13 lb down'],
    [-6.3503, 'stLb', '1 stone down'],
    [86.7497 - 88.9042, 'stLb', '4.8 lb down'],
    [-4.132296, 'stLb', '9.1 lb down'],
    [-6.332256, 'stLb', '1 stone down'],
    [1.84, 'kg', '1.8 kg up'],
    [-0.04, 'kg', 'No change'],
    [0.01, 'stLb', 'No change'],
  ] as const)('formats a change of %d kg in %s as %s', (changeKg, unit, expected) => {
    expect(formatWeightChange(changeKg, unit)).toBe(expected);
  });
});

describe('weight input', () => {
  const blankInput = createWeightInput(null);

  test.each([
    ['kg', { kg: '93,5' }, 93.5],
    ['kg', { kg: ' 70.5 ' }, 70.5],
    ['stLb', { stones: '14' }, 88.9042],
    ['stLb', { pounds: '200' }, 90.72],
  ] as const)('accepts %s %o', (unit, input, expected) => {
    expect(createWeightInputSchema(unit).parse({ ...blankInput, ...input })).toBe(expected);
  });

  test.each([
    ['kg', { kg: '9,999' }, 'Enter a weight between 25 and 350 kg.'],
    ['kg', { kg: '24.9' }, 'Enter a weight between 25 and 350 kg.'],
    ['kg', { stones: '14' }, 'Enter a weight.'],
    ['stLb', { stones: '13', pounds: '14' }, 'Enter fewer than 14 pounds.'],
    ['stLb', { stones: '13.5' }, 'Enter whole stones, and the rest in pounds.'],
    ['stLb', { stones: '13', pounds: '.5' }, 'Enter whole stones, and the rest in pounds.'],
    ['stLb', { stones: '13', pounds: 'x' }, 'Enter a weight between 4 and 55 st.'],
  ] as const)('refuses %s %o', (unit, input, message) => {
    const { error } = createWeightInputSchema(unit).safeParse({ ...blankInput, ...input });
    expect(error?.issues).toMatchObject([{ message }]);
  });

  test('an optional weight may be blank', () => {
    expect(createOptionalWeightInputSchema('stLb').parse(blankInput)).toBeNull();
  });
});

test('fluid ounces are imperial', () => {
  expect(convertVolumeToMl(20, 'flOz')).toBe(568);
  expect(formatDrinkVolume(250, 'flOz')).toBe('8.8 fl\u00A0oz');
  expect(formatDrinkVolume(1250, 'ml')).toBe('1,250 ml');
});

test('heights convert both ways, with inches below 12', () => {
  expect(convertFeetToCm(5, 6)).toBe(167.64);
  expect(formatBodyHeight(167.64, 'kg')).toBe('167.6 cm');
  expect(formatBodyHeight(182.8, 'stLb')).toBe('6 ft 0 in');
});
