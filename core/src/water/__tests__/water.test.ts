import { describe, expect, test } from 'vitest';
import {
  calculateRemainingMl,
  createBackdatedDrinkTime,
  createDrinkFields,
  createDrinkFormSchema,
  createWaterGoalFormSchema,
  findLastAddedDrink,
  listDrinks,
  sumWaterMl,
} from '..';
import { summarizeFluids } from '../../progress';
import { findFoodById } from '../../catalogue';
import type { VolumeUnit } from '../../entities';
import { buildSuggestedItem, createMealEntries } from '../../food';
import { createEntryTime } from '../../time';
import { formatVolumeAmount } from '../../units';

const NOW = Date.parse('2027-06-10T15:00+01:00');

function createDrink(ml: number, isoTime: string, updatedAt = Date.parse(isoTime)) {
  return { id: isoTime, updatedAt, ...createDrinkFields(ml, createEntryTime(Date.parse(isoTime))) };
}

function parseDrink(amount: string, unit: VolumeUnit, storedMl?: number) {
  const result = createDrinkFormSchema(unit, () => NOW, storedMl).safeParse({
    amount,
    entryTime: null,
  });
  return result.data?.amount ?? result.error?.issues[0]?.message;
}

describe('daily totals', () => {
  const WEEK = { startDate: '2027-06-04', endDate: '2027-06-10' };

  test('count each drink on the date where it was logged', () => {
    const entries = [
      createDrink(300, '2027-06-09T23:59+01:00'),
      createDrink(250, '2027-06-10T00:30+01:00'),
      { ...createDrink(100, '2027-06-10T01:00+04:00'), utcOffsetMinutes: 240 },
    ];
    expect(summarizeFluids(entries, WEEK, 'ml').days).toEqual([
      { date: '2027-06-09', value: 300 },
      { date: '2027-06-10', value: 350 },
    ]);
  });

  test.each([
    [8, '8', '64'],
    [4, '20', '80'],
    [8, '8.8', '70.4'],
  ])('of %i drinks of %s fl oz equal a goal of %s', (drinkCount, amount, goal) => {
    const drink = createDrink(Number(parseDrink(amount, 'flOz')), '2027-06-10T12:00Z');
    const totalMl = sumWaterMl(Array(drinkCount).fill(drink), 'flOz');
    expect(formatVolumeAmount(totalMl, 'flOz')).toBe(goal);
    expect(totalMl).toBe(createWaterGoalFormSchema('flOz', 2000).parse({ amount: goal }).amount);
  });

  test('average only the days that have entries', () => {
    const entries = [
      createDrink(1000, '2027-06-05T12:00Z'),
      createDrink(2000, '2027-06-09T12:00Z'),
    ];
    expect(summarizeFluids(entries, WEEK, 'ml')).toMatchObject({ average: 1500, days: [{}, {}] });
    expect(summarizeFluids([], WEEK, 'ml').average).toBeNull();
  });
});

test('a drink added to an earlier day has the UTC offset of that day', () => {
  expect(createBackdatedDrinkTime('2027-03-27')).toEqual({
    timestamp: Date.parse('2027-03-27T12:00Z'),
    utcOffsetMinutes: 0,
  });
  expect(createBackdatedDrinkTime('2027-03-28')).toEqual({
    timestamp: Date.parse('2027-03-28T11:00Z'),
    utcOffsetMinutes: 60,
  });
});

test('the last added drink can be backdated or inserted, and an edit does not make one last', () => {
  const backdated = {
    ...createDrink(100, '2027-06-10T07:00Z'),
    createdAt: Date.parse('2027-06-10T11:00Z'),
  };
  const edited = createDrink(200, '2027-06-10T10:00Z', NOW);
  const inserted = createDrink(300, '2027-06-10T12:00Z', 0);
  expect(findLastAddedDrink(listDrinks([backdated, edited], []))?.ml).toBe(100);
  expect(findLastAddedDrink(listDrinks([backdated, edited, inserted], []))?.ml).toBe(300);
  expect(findLastAddedDrink([])).toBeUndefined();
});

test.each([
  [5, 200, 1000, 0],
  [3, 330, 990, 0],
  [5, 300, 1500, 0],
  [4, 200, 1000, 199],
])(
  '%i drinks of %i ml leave, of a goal of %i ml shown in fl oz, %i ml',
  (drinkCount, ml, goalMl, expected) => {
    const totalMl = sumWaterMl(Array(drinkCount).fill({ ml }), 'flOz');
    expect(calculateRemainingMl(totalMl, goalMl, 'flOz')).toBe(expected);
  },
);

test('fluids are water and the non-alcoholic drinks among foods, in time order', () => {
  const items = ['tea-with-milk', 'lager', 'alcohol-free-wine', 'banana', 'condensed-milk'].map(
    (id) => buildSuggestedItem(findFoodById(id)),
  );
  const foods = createMealEntries(items, { meal: 'snack' }, NOW);
  const water = [createDrink(100, '2027-06-10T07:00Z'), createDrink(300, '2027-06-10T18:00Z')];
  expect(listDrinks(water, foods).map(({ name, ml }) => [name, ml])).toEqual([
    [undefined, 100],
    ['Tea with milk', 260],
    ['Alcohol-free wine', 175],
    [undefined, 300],
  ]);
});

describe('typed amounts', () => {
  test.each([
    ['1,000', 'ml', 1000],
    [' 330 ', 'ml', 330],
    ['5000', 'ml', 5000],
    ['8', 'flOz', 227],
    ['0,1', 'flOz', 3],
    ['175.9', 'flOz', 4998],
  ] as const)('"%s" %s is %i ml', (amount, unit, expectedMl) => {
    expect(parseDrink(amount, unit)).toBe(expectedMl);
  });

  test.each(['', '0', '-250', '5,001', '1e3', 'a glass'])('"%s" ml is refused', (amount) => {
    expect(parseDrink(amount, 'ml')).toBe('Enter an amount from 1 to 5,000 ml.');
  });

  test('the range is stated in fluid ounces', () => {
    expect(parseDrink('176', 'flOz')).toBe('Enter an amount from 0.1 to 175.9 fl\u00A0oz.');
  });

  test.each([1, 200, 300, 5000])('an unchanged amount in fluid ounces keeps %i ml', (storedMl) => {
    expect(parseDrink(formatVolumeAmount(storedMl, 'flOz'), 'flOz', storedMl)).toBe(storedMl);
  });

  test('the goal has its own range', () => {
    const schema = createWaterGoalFormSchema('ml', 2000);
    expect(schema.parse({ amount: '6,000' })).toEqual({ amount: 6000 });
    expect(schema.safeParse({ amount: '2' }).error?.issues[0]?.message).toBe(
      'Enter an amount from 250 to 6,000 ml.',
    );
  });
});
