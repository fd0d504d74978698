import type { Food } from '../catalogue';
import { findFoodByTerms, type FoodIndex } from '../catalogue/foodIndex';
import { listTerms } from '../catalogue/tokens';
import { getHeadTerm, type Clause } from './clauses';
import { isQuantityStated, type Quantity } from './quantity';
import { removeIngredient } from './revisions';

const CEREAL_MILK_ML = 125;
const MIXER_ML = 150;
const MAX_SPREAD_GRAMS = 20;
const MAX_SPREAD_COUNT = 4;

function getDefaultLabel(food: Food): string {
  return food.defaultSelection.portion.label;
}

function isMilk(food: Food): boolean {
  return food.isDrink && food.portions.some(({ label }) => label === 'splash');
}

/** Returns the usual amount of `food` beside `main`, where it differs from the food's default. */
function inferQuantity(food: Food, mainFood: Food, mainQuantity: Quantity): Quantity | undefined {
  const { count } = mainQuantity;
  if (isMilk(food) && ['mug', 'cup', 'shot'].includes(getDefaultLabel(mainFood))) {
    return { count, measure: { labels: ['splash'] } };
  }
  if (food.isDrink && getDefaultLabel(mainFood) === 'single') return { count, grams: MIXER_ML };
  if (mainFood.group !== 'breadsAndGrains') return undefined;
  if (isMilk(food)) return { grams: CEREAL_MILK_ML };
  const isSpread =
    getDefaultLabel(food) === 'portion' && food.defaultSelection.portion.grams <= MAX_SPREAD_GRAMS;
  const isSliceSized = mainFood.defaultSelection.portion.grams > MAX_SPREAD_GRAMS;
  return isSpread && isSliceSized && count
    ? { count: Math.min(count, MAX_SPREAD_COUNT), measure: { labels: [] } }
    : undefined;
}

/** Returns the single food that `main` and `addition` describe together, if there is one. */
function findCombinedFood(
  main: Clause,
  addition: Clause,
  indexes: readonly FoodIndex[],
): Food | undefined {
  if (!main.food || !addition.food) return undefined;
  // "A latte with oat milk".
  const drinkTerms = listTerms([...addition.nameTokens, ...main.nameTokens.slice(-1)]);
  if (main.food.isDrink && isMilk(addition.food) && addition.link === 'with')
    return findFoodByTerms(drinkTerms, indexes);
  // "A ham sandwich on brown bread", "a burger in a bun".
  const includesBread =
    ['sandwich', 'toastie', 'burger'].includes(getDefaultLabel(main.food)) &&
    ['soupsSaladsAndSandwiches', 'takeawaysAndWorldDishes'].includes(main.food.group ?? '');
  const isBread =
    addition.food.group === 'breadsAndGrains' &&
    (addition.link === 'on' || getHeadTerm(addition) === 'bun');
  return includesBread && isBread ? main.food : undefined;
}

/** Adjusts each food that is served with or on another: milk in tea, butter on two slices. */
export function applyAccompaniments(
  clauses: readonly Clause[],
  indexes: readonly FoodIndex[],
): Clause[] {
  const result: Clause[] = [];
  let main: Clause | undefined;
  for (const original of clauses) {
    const clause = { ...original };
    const { food, link, quantity } = clause;
    const combinedFood = main === result.at(-1) && main && findCombinedFood(main, clause, indexes);
    if (main && combinedFood) {
      main.food = combinedFood;
      main.end = clause.end;
      continue;
    }
    result.push(clause);
    const isAmountUnspecified =
      !isQuantityStated({ ...quantity, size: undefined }) &&
      (!quantity.hasArticle || !!quantity.size);
    const inferredQuantity =
      food && main?.food && isAmountUnspecified
        ? inferQuantity(food, main.food, main.quantity)
        : undefined;
    if (inferredQuantity) clause.quantity = { ...inferredQuantity, size: quantity.size };
    if (link === 'on' && isAmountUnspecified && getHeadTerm(clause) === 'toast')
      clause.quantity = { count: 2 };
    if (main && food && isMilk(food) && (inferredQuantity || link === 'with'))
      removeIngredient(main, 'milk', indexes);
    // "Two teas with one sugar" is one in each.
    if (main?.food?.isDrink && link === 'with' && food && getDefaultLabel(food) === 'teaspoon') {
      clause.quantity = {
        ...quantity,
        count: (quantity.count ?? 1) * Math.ceil(main.quantity.count ?? 1),
      };
    }
    const isAddition =
      !!inferredQuantity ||
      food?.group === 'saucesAndSpreads' ||
      (link === 'with' && food?.group === 'fruit');
    if (!isAddition) main = clause;
  }
  return result;
}
