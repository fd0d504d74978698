import { group } from 'd3-array';
import { describe, expect, it } from 'vitest';
import {
  buildMealItem,
  createMetricSelection,
  findFoodById,
  formatSelection,
  isSelectionInRange,
  listFoods,
} from '..';
import { mealItemSchema } from '../../entities';
import { extractTerms } from '../tokens';

const foods = listFoods();
const listIds = (predicate) => foods.filter(predicate).map((food) => food.id);

describe('catalogue data', () => {
  it('loads every row of every data file under its own id', () => {
    const dataModules = Object.values(import.meta.glob('../data/*.ts', { eager: true }));
    const rows = dataModules.flatMap(Object.values).flatMap((listRows) => listRows());
    expect(rows.length).toBeGreaterThan(2400);
    expect(foods).toHaveLength(rows.length);
  });

  it('cites a CoFID code or is marked as an estimate', () => {
    expect(
      listIds((food) => food.isEstimate === /^\d\d-\d{3,4}$/.test(food.cofidCode ?? '')),
    ).toEqual([]);
  });

  it('gives each name and alias to one food', () => {
    const labels = foods.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].map((text) => ({ id, phrase: extractTerms(text).join(' ') })),
    );
    const sharedLabels = [...group(labels, (label) => label.phrase).values()].filter(
      (group) => new Set(group.map((label) => label.id)).size > 1,
    );
    expect(sharedLabels).toEqual([]);
  });

  it('builds a valid item from every portion', () => {
    const isValid = (food, portion) =>
      mealItemSchema.safeParse(buildMealItem(food, { portion, count: 1 })).success;
    expect(listIds((food) => !food.portions.every((portion) => isValid(food, portion)))).toEqual(
      [],
    );
  });

  it('keeps the energy of each estimated food consistent with its macronutrients', () => {
    const isInconsistent = (food) => {
      const kcal =
        4 * (food.proteinPer100g + food.carbohydratePer100g) +
        9 * food.fatPer100g +
        2 * food.fibrePer100g;
      return Math.abs(kcal - food.kcalPer100g) > Math.max(8, food.kcalPer100g * 0.15);
    };
    // Alcohol and polyols have other energy factors.
    const isComparable = (food) =>
      food.isEstimate && !food.isDrink && !food.id.startsWith('sugar-free');
    expect(listIds((food) => isComparable(food) && isInconsistent(food))).toEqual([]);
  });

  it('counts no drink with energy from alcohol towards fluids', () => {
    const getAlcoholKcal = (food) =>
      food.kcalPer100g - 4 * (food.proteinPer100g + food.carbohydratePer100g) - 9 * food.fatPer100g;
    expect(listIds((food) => food.isFluid && getAlcoholKcal(food) > 6)).toEqual([]);
  });
});

describe('portions', () => {
  it('scales nutrients to the selection', () => {
    const food = findFoodById('digestive-biscuit');
    expect(buildMealItem(food, { portion: food.portions[0], count: 2 })).toMatchObject({
      foodRef: 'digestive-biscuit',
      portionLabel: '2 biscuits',
      grams: 30,
      kcal: 139,
      proteinG: 1.9,
      isEstimate: false,
    });
  });

  it('logs a supplement as a count with no energy', () => {
    const food = findFoodById('vitamin-d');
    expect(buildMealItem(food, { portion: food.portions[0], count: 2 })).toMatchObject({
      portionLabel: '2 tablets',
      kcal: 0,
    });
  });

  it('keeps an unknown nutrient unknown', () => {
    const food = foods.find(({ fibrePer100g }) => fibrePer100g === null);
    expect(buildMealItem(food, food.defaultSelection).fibreG).toBeNull();
  });

  it.each([
    ['tomato', 2, '2 tomatoes'],
    ['red-wine', 1.5, '1½ glasses'],
    ['avocado', 0.5, '½ avocado'],
    ['cornish-pasty', 2, '2 pasties'],
    ['banana', 0.33, '0.33 banana'],
  ])('labels %s times %d as "%s"', (id, count, expected) => {
    expect(formatSelection({ portion: findFoodById(id).portions[0], count })).toBe(expected);
  });

  it('measures drinks in ml and other foods in g', () => {
    expect(formatSelection(createMetricSelection(findFoodById('latte'), 220))).toBe('220 ml');
    expect(formatSelection(createMetricSelection(findFoodById('peas'), 80))).toBe('80 g');
  });

  it.each([
    [0, false],
    [1, true],
    [5000, true],
    [5001, false],
    [NaN, false],
  ])('reports %d g in range as %s', (grams, expected) => {
    expect(isSelectionInRange(createMetricSelection(findFoodById('peas'), grams))).toBe(expected);
  });
});
