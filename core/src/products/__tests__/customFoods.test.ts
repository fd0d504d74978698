import { expect, it } from 'vitest';
import { findFoodByBarcode, listPreferredFoods, toCustomFood } from '..';
import { formatSelection, searchCatalogue, toFood } from '../../catalogue';
import { customFoodSchema } from '../../entities';
import { findFood, listPortionPresets } from '../../food';
import { parseMeal } from '../../mealParser';

const BARCODE = '0012345678905';
const createCopy = (id: string, fields = {}) =>
  toCustomFood(
    {
      barcode: BARCODE,
      name: 'Granola',
      brand: 'Kilnside',
      kcalPer100g: 300,
      proteinPer100g: 11,
      fibrePer100g: null,
      carbohydratePer100g: null,
      fatPer100g: null,
      servingGrams: null,
      packGrams: null,
      isDrink: false,
      isAlcoholic: false,
      ...fields,
    },
    id,
  );

it('makes a storable copy of a product, which its brand finds', () => {
  const copy = createCopy('6f1c0b9e-52d4-4a37-9c1d-3e8a7b40c2f5');
  expect(customFoodSchema.parse(copy)).toMatchObject({
    origin: 'openFoodFacts',
    hasServing: false,
    fibrePer100g: null,
  });
  expect(searchCatalogue('kilnside granola', { ownFoods: [toFood(copy)], limit: 1 })).toMatchObject(
    [{ id: copy.id }],
  );
});

it('prefers the user’s version to a later copy from another phone', () => {
  const ownFood = { ...createCopy('own', { kcalPer100g: 410 }), origin: 'user', updatedAt: 1 };
  const otherFoods = ['first', 'second'].map((id) => ({ ...createCopy(id), barcode: null }));
  const foods = [{ ...createCopy('copy'), updatedAt: 2 }, ownFood, ...otherFoods];
  expect(findFoodByBarcode(foods, BARCODE)).toBe(ownFood);
  expect(findFood('copy', { customFoods: foods, ownFoods: [] })).toMatchObject({
    id: 'own',
    kcalPer100g: 410,
  });
  expect(listPreferredFoods(foods).map(({ id }) => id)).toEqual(['own', 'first', 'second']);
});

it('finds a food that is sold by weight at another price', () => {
  const foods = [createCopy('ham', { barcode: '0212345002994' })];
  expect(findFoodByBarcode(foods, '0212345004158')?.id).toBe('ham');
  expect(findFoodByBarcode(foods, BARCODE)).toBeUndefined();
});

it.each([
  [
    { servingGrams: 45, packGrams: 500 },
    '1 serving',
    'serving wholePack halfPack quarterPack metric',
  ],
  [{ servingGrams: 200, packGrams: 200 }, '1 pack', 'wholePack halfPack metric'],
  [{ packGrams: 196 }, '1 pack', 'wholePack halfPack metric'],
  [{ packGrams: 500 }, '100 g', 'wholePack halfPack quarterPack metric'],
  [{ isDrink: true }, '100 ml', 'metric'],
])('offers portions of %j', (fields, expectedDefault, expectedPresets) => {
  const food = toFood(createCopy('copy', fields));
  expect(formatSelection(food.defaultSelection)).toBe(expectedDefault);
  expect(
    listPortionPresets(food)
      .map(({ name }) => name)
      .join(' '),
  ).toBe(expectedPresets);
});

it('does not read a spoken count of a food without a serving as grams', () => {
  const [phrase] = parseMeal('two kilnside granola', {
    ownFoods: [toFood(createCopy('copy'))],
  }).phrases;
  expect(formatSelection(phrase.match.selection)).toBe('200 g');
});
