import { expect, it } from 'vitest';
import { createCustomFoodFormSchema } from '..';

const parseForm = (values) =>
  createCustomFoodFormSchema().safeParse({
    name: 'Cola',
    brand: '',
    kind: 'drink',
    servingGrams: '',
    packGrams: '330',
    kcalPer100g: '',
    kjPer100g: '',
    proteinPer100g: '',
    fibrePer100g: '',
    carbohydratePer100g: '',
    fatPer100g: '',
    ...values,
  });

it('converts kilojoules, and keeps a blank serving and blank nutrients unknown', () => {
  expect(parseForm({ kjPer100g: '176' }).data).toMatchObject({
    kcalPer100g: 42.1,
    origin: 'user',
    isDrink: true,
    isAlcoholic: false,
    hasServing: false,
    packGrams: 330,
    fatPer100g: null,
  });
});

it.each([
  [{ kjPer100g: '180', kcalPer100g: '42' }, 42],
  [{ kjPer100g: '3,700', kcalPer100g: '900' }, 900],
  [{ kjPer100g: '0' }, 0],
])('reads the energy of %j', (values, expectedKcal) =>
  expect(parseForm(values).data?.kcalPer100g).toBe(expectedKcal),
);

it.each([
  [{}, 'kcalPer100g', 'Enter the calories or the kilojoules.'],
  [
    { kjPer100g: '42', kcalPer100g: '176' },
    'kjPer100g',
    'That is 10 kcal. Correct or clear one of the two.',
  ],
])('refuses the energy of %j', (values, field, message) =>
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [field], message }]),
);
