import { expect, it } from 'vitest';
import { buildMealItem } from '../../catalogue';
import { calculateServing, createRecipeFood, resolveIngredients, splitSteps } from '..';

const resolveEggs = (grams, portionLabel = null) =>
  resolveIngredients([{ foodRef: 'boiled-egg', grams, portionLabel }])[0];
const createRecipe = (...ingredients) => ({ id: 'a', title: 'Eggs', servingCount: 2, ingredients });

it('divides the ingredients between servings, and scales to any number of them', () => {
  const recipe = createRecipe(resolveEggs(200));
  expect(calculateServing(recipe)).toMatchObject({
    grams: 100,
    kcal: 143,
    proteinG: 14.1,
    portionLabel: '1 serving',
  });
  const food = createRecipeFood(recipe);
  expect(buildMealItem(food, { ...food.defaultSelection, count: 3 })).toMatchObject({
    kcal: 429,
    proteinG: 42.3,
    portionLabel: '3 servings',
  });
});

it.each([
  [4, 0],
  [50, null],
])('with %d g of an ingredient whose fibre is unknown, reports fibre as %s', (grams, fibreG) => {
  const recipe = createRecipe(resolveEggs(200), { ...resolveEggs(grams), fibreG: null });
  expect(calculateServing(recipe).fibreG).toBe(fibreG);
});

it('keeps a portion label only when it describes the weight', () => {
  expect(resolveEggs(104, '2 eggs').portionLabel).toBe('2 eggs');
  expect(resolveEggs(104, 'visit my shop').portionLabel).toBe('104 g');
});

it('splits steps and removes list markers, but not quantities', () => {
  expect(
    splitSteps('1. Boil\r\n\n2) Peel\n- Slice\nStep 4: Serve\n1.5 litres is enough\n2 eggs next'),
  ).toEqual(['Boil', 'Peel', 'Slice', 'Serve', '1.5 litres is enough', '2 eggs next']);
});
