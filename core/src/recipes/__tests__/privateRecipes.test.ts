import { expect, it } from 'vitest';
import { buildMealItem, createMetricSelection, searchCatalogue, toFood } from '../../catalogue';
import { rebuildItems, resolveFood, restoreSelection } from '../../food';
import { parseMeal } from '../../mealParser';
import {
  buildDefaultItem,
  privateRecipeFormSchema,
  sharedRecipeFormSchema,
  toPrivateRecipeFood,
  toRecipeFormValues,
} from '..';

const MINCE = {
  id: 'mince',
  name: 'Mince',
  servingGrams: 1200,
  kcalPer100g: 150,
  proteinPer100g: 20,
  fibrePer100g: null,
  carbohydratePer100g: 0,
  fatPer100g: 8,
};
const RECIPE = {
  id: 'a',
  title: 'Nan’s hotpot',
  ingredients: [buildDefaultItem(toFood(MINCE))],
  textIngredients: ['Salt'],
  steps: 'Bake.',
  servingCount: 3,
  cookedGrams: 1000,
};
const FOOD = toPrivateRecipeFood(RECIPE, []);
const TWO_SERVINGS = buildMealItem(FOOD, { ...FOOD.defaultSelection, count: 2 });

it('is logged by the serving, as a fraction of the batch, or by cooked weight', () => {
  expect(buildDefaultItem(FOOD)).toMatchObject({ kcal: 600, proteinG: 80, fibreG: null });
  expect(buildMealItem(FOOD, { portion: FOOD.portions[1], count: 0.25 })).toMatchObject({
    portionLabel: '¼ batch',
    kcal: 450,
  });
  expect(buildMealItem(FOOD, createMetricSelection(FOOD, 150)).kcal).toBe(270);
  expect(
    buildDefaultItem(toPrivateRecipeFood({ ...RECIPE, servingCount: null }, [])),
  ).toMatchObject({ portionLabel: '100 g', kcal: 180 });
});

it('is found by search and by the meal parser', () => {
  const history = { ownFoods: [FOOD] };
  expect(searchCatalogue('nans hotpot', history)[0].id).toBe('recipe:a');
  expect(parseMeal("two servings of nan's hotpot", history).phrases).toMatchObject([
    { match: { food: { id: 'recipe:a' }, selection: { count: 2 } } },
  ]);
});

it('follows a corrected ingredient, and a repeat follows a new serving count', () => {
  expect(buildDefaultItem(toPrivateRecipeFood(RECIPE, [{ ...MINCE, kcalPer100g: 100 }])).kcal).toBe(
    400,
  );
  const ownFoods = [toPrivateRecipeFood({ ...RECIPE, servingCount: 6 }, [])];
  expect(rebuildItems([TWO_SERVINGS], { ownFoods, customFoods: [] })).toMatchObject([
    { portionLabel: '2 servings', kcal: 600 },
  ]);
});

it('keeps the serving size of an entry whose recipe is out of reach', () => {
  const food = resolveFood(TWO_SERVINGS, { ownFoods: [], customFoods: [] });
  const selection = restoreSelection(food, TWO_SERVINGS);
  expect(selection.count).toBe(2);
  expect(buildMealItem(food, { ...selection, count: 1 })).toMatchObject({
    portionLabel: '1 serving',
    kcal: 600,
  });
});

it.each([
  [{ servingCount: '', cookedGrams: '' }, 'Enter the servings or the cooked weight.'],
  [{ servingCount: '2.5' }, 'Enter a whole number from 1 to 100 servings.'],
  [
    { cookedGrams: '1.2' },
    'That is too light for these ingredients. Enter the whole dish in grams.',
  ],
  [{ ingredients: [] }, 'Add at least one ingredient.'],
  [{ textIngredients: 'x'.repeat(121) }, 'Use up to 50 lines, each of 120 characters or fewer.'],
])('refuses invalid input (case %#)', (values, expectedMessage) => {
  const { error } = privateRecipeFormSchema.safeParse({ ...toRecipeFormValues(RECIPE), ...values });
  expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

it('shares an own food without its id', () => {
  expect(sharedRecipeFormSchema.parse(toRecipeFormValues(RECIPE)).ingredients).toMatchObject([
    { foodRef: 'author', name: 'Mince', kcal: 1800 },
    { foodRef: 'text', text: 'Salt' },
  ]);
});
