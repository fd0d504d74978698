import { describe, expect, it } from 'vitest';
import {
  buildSuggestedItem,
  convertCount,
  createCustomFoodFormSchema,
  createFoodGoalsFormSchema,
  createMealEntries,
  createPortionFormSchema,
  createQuickAddFormSchema,
  getMealAt,
  listPortions,
  listRecentItems,
  listRepeatableEntries,
  resolveFood,
  restoreSelection,
  searchSavedMeals,
  stepCount,
  subtractItems,
  sumNutrient,
} from '..';
import { buildMealItem, toFood } from '../../catalogue';
import { getRecordDate } from '../../entities';

const OAT_BAR = toFood({
  id: 'oat-bar',
  updatedAt: 0,
  name: 'Oat bar',
  servingGrams: 40,
  kcalPer100g: 400,
  proteinPer100g: 20,
  fibrePer100g: null,
  carbohydratePer100g: 50,
  fatPer100g: 10,
});
const [SERVING, GRAM] = listPortions(OAT_BAR);

function createItem(count = 1, fields = {}) {
  return { ...buildMealItem(OAT_BAR, { portion: SERVING, count }), ...fields };
}

function listMessages(result) {
  return result.error?.issues.map(({ path, message }) => `${path}: ${message}`);
}

it.each([
  [[], { grams: 0, isPartial: false }],
  [[2, 0], { grams: 2, isPartial: false }],
  [[2, null], { grams: 2, isPartial: true }],
  [[null, null], { grams: null, isPartial: false }],
])('sums fibre=%j without treating unknown as zero', (amounts, expected) => {
  expect(
    sumNutrient(
      amounts.map((fibreG) => createItem(1, { fibreG })),
      'fibreG',
    ),
  ).toEqual(expected);
});

describe('meals', () => {
  it.each([
    ['00:30', 'snack'],
    ['04:00', 'breakfast'],
    ['10:59', 'breakfast'],
    ['11:00', 'lunch'],
    ['15:00', 'snack'],
    ['17:00', 'dinner'],
    ['22:00', 'snack'],
  ])('%s BST is %s', (time, expected) => {
    expect(getMealAt(Date.parse(`2027-06-10T${time}+01:00`))).toBe(expected);
  });

  it('keeps a meal saved in the last millisecond of a day on that day', () => {
    const items = [createItem(), createItem(), createItem()];
    const entries = createMealEntries(
      items,
      { meal: 'snack' },
      Date.parse('2027-06-10T23:59:59.999+01:00'),
    );
    expect(entries.map(({ at }) => at % 1000)).toEqual([999, 999, 999]);
    expect(getRecordDate('foodEntry', entries[2])).toBe('2027-06-10');
  });

  it('backdates to the usual time of the meal, with the offset of that date', () => {
    const target = { meal: 'dinner', date: '2027-03-27' };
    expect(
      createMealEntries([createItem()], target, Date.parse('2027-03-29T09:00Z'), true),
    ).toMatchObject([{ at: Date.parse('2027-03-27T18:30Z'), utcOffsetMinutes: 0, viaVoice: true }]);
  });

  it('subtracts a saved meal from a basket and keeps an earlier item of the same food', () => {
    expect(subtractItems([createItem(3), createItem(1)], [createItem(1)])).toEqual([createItem(3)]);
  });
});

it('lists the recent foods of a meal first, each with its last portion and without quick adds', () => {
  const entries = [
    createItem(1, { foodRef: 'toast', meal: 'breakfast' }),
    createItem(2, { foodRef: 'toast', meal: 'snack' }),
    createItem(1, { foodRef: 'soup', meal: 'lunch' }),
    createItem(1, { foodRef: 'rice', meal: 'dinner' }),
    createItem(1, { foodRef: 'quick-add', meal: 'breakfast' }),
  ];
  expect(
    listRecentItems(entries, [], 'breakfast').map(({ foodRef, grams }) => `${foodRef} ${grams}`),
  ).toEqual(['toast 80', 'rice 40', 'soup 40']);
});

it('lists a product once when two phones have each stored its barcode', () => {
  const customFoods = [
    { id: 'own', barcode: '9520000000028', origin: 'user', updatedAt: 1 },
    { id: 'copy', barcode: '9520000000028', origin: 'openFoodFacts', updatedAt: 2 },
  ];
  const entries = ['own', 'toast', 'copy'].map((foodRef) => createItem(1, { foodRef }));
  expect(listRecentItems(entries, customFoods).map(({ foodRef }) => foodRef)).toEqual([
    'copy',
    'toast',
  ]);
});

it.each([
  ['', ['Sam’s lunch', 'Everyday yogurt & berries', 'Café order']],
  ["sam's", ['Sam’s lunch']],
  ['sams lunch', ['Sam’s lunch']],
  ['lunch sam', ['Sam’s lunch']],
  ['every yogu', ['Everyday yogurt & berries']],
  ['yoghurt and berry', ['Everyday yogurt & berries']],
  ['cafe', ['Café order']],
  ['cafe lunch', []],
])('finds saved meals by query=%j', (query, expectedNames) => {
  const savedMeals = ['Sam’s lunch', 'Everyday yogurt & berries', 'Café order'].map((name) => ({
    name,
  }));
  expect(searchSavedMeals(savedMeals, query).map(({ name }) => name)).toEqual(expectedNames);
});

describe('portions', () => {
  it.each([0.25, 0.33, 1, 1.5, 12])('restores count=%d of a household measure', (count) => {
    expect(restoreSelection(OAT_BAR, createItem(count))).toEqual({ portion: SERVING, count });
  });

  it('restores a weight that equals a serving as a weight', () => {
    expect(restoreSelection(OAT_BAR, createItem(1, { portionLabel: '40 g' }))).toEqual({
      portion: GRAM,
      count: 40,
    });
  });

  it('suggests the last portion with the current figures of the food', () => {
    expect(buildSuggestedItem(OAT_BAR, createItem(2, { kcal: 999 }))).toMatchObject({
      portionLabel: '2 servings',
      kcal: 320,
    });
  });

  it('rescales an item whose food has been removed', () => {
    const food = resolveFood(createItem(), { customFoods: [], ownFoods: [] });
    expect(buildMealItem(food, { portion: GRAM, count: 20 })).toMatchObject({
      kcal: 80,
      proteinG: 4,
      fibreG: null,
    });
  });

  it.each([
    [SERVING, 1, 1, 1.5],
    [SERVING, 1.5, 1, 2],
    [SERVING, 2, 1, 3],
    [SERVING, 2.6, -1, 2],
    [SERVING, 0.5, -1, 0.25],
    [SERVING, 0.25, -1, 0.25],
    [GRAM, 125, 1, 130],
    [GRAM, 10, -1, 10],
    [GRAM, 5000, 1, 5000],
  ])('steps %j from %d in direction=%d to %d', (portion, count, direction, expected) => {
    expect(stepCount({ portion, count }, direction)).toBe(expected);
  });

  it('keeps the weight when the measure changes to grams', () => {
    expect(convertCount({ portion: SERVING, count: 2 }, GRAM)).toBe(80);
    expect(convertCount({ portion: GRAM, count: 75 }, SERVING)).toBe(1);
  });
});

describe('forms', () => {
  it.each([
    ['1,5', undefined],
    ['', ['count: Enter an amount, such as 2 or 0.5.']],
    ['0', ['count: Choose a portion from 1 to 5,000 g or ml.']],
    ['126', ['count: Choose a portion from 1 to 5,000 g or ml.']],
  ])('checks a portion of %j servings', (count, expected) => {
    expect(
      listMessages(
        createPortionFormSchema([SERVING]).safeParse({ count, portionLabel: 'serving' }),
      ),
    ).toEqual(expected);
  });

  it('stores blank quick-add nutrients as unknown', () => {
    expect(
      createQuickAddFormSchema().parse({ name: ' ', kcal: '1,200', proteinG: '0', fibreG: '' }),
    ).toEqual({ name: null, kcal: 1200, proteinG: 0, fibreG: null });
  });

  it('refuses kilojoules typed as calories', () => {
    const values = {
      name: 'Oat bar',
      servingGrams: '40',
      kcalPer100g: '1674',
      proteinPer100g: '20',
      fibrePer100g: '',
      carbohydratePer100g: '',
      fatPer100g: '',
      brand: '',
      kind: 'food',
      packGrams: '',
      kjPer100g: '',
    };
    expect(listMessages(createCustomFoodFormSchema().safeParse(values))).toEqual([
      'kcalPer100g: Enter an amount from 0 to 900 kcal.',
    ]);
  });

  it('accepts a blank goal and states the range of an invalid one', () => {
    expect(
      listMessages(
        createFoodGoalsFormSchema().safeParse({
          kcalGoal: '',
          proteinGoalG: '90.5',
          fibreGoalG: '30',
        }),
      ),
    ).toEqual(['proteinGoalG: Enter a whole number from 1 to 500 g.']);
  });
});

it.each([
  ['800', null, true],
  ['799', null, false],
  ['600', 600, true],
  ['650', 600, false],
])(
  'a calorie goal of %s, with %s stored, is accepted: %s',
  (kcalGoal, storedKcalGoal, expected) => {
    const values = { kcalGoal, proteinGoalG: '', fibreGoalG: '' };
    expect(createFoodGoalsFormSchema(storedKcalGoal).safeParse(values).success).toBe(expected);
  },
);

it('repeats a snack without its drinks, until the meal has food', () => {
  const tea = createItem(1, { meal: 'snack', fluidMl: 260 });
  const oatBar = createItem(1, { meal: 'snack' });
  const breakfastTea = { ...tea, meal: 'breakfast' };
  expect(listRepeatableEntries([tea], [tea, oatBar, tea])).toEqual([oatBar]);
  expect(listRepeatableEntries([oatBar], [oatBar])).toEqual([]);
  expect(listRepeatableEntries([], [breakfastTea])).toEqual([breakfastTea]);
});
