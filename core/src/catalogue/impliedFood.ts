import { findFoodByTerms, type FoodIndex } from './foodIndex';
import { extractTerms } from './tokens';
import type { Food, FoodGroup } from './types';

/** A term that qualifies more foods than this is a flavour: "toffee", but not "hobnob". */
const MAX_QUALIFIED_FOOD_COUNT = 2;

/** Nouns that people append to a name which already implies them. */
const redundantTerms = extractTerms(
  'coffee cereal biscuit crisps curry sauce noodles butter cheese nuts cake chocolate',
);

const GROUP_TERMS: Partial<Record<FoodGroup, string>> = {
  fruit: 'fruit',
  vegetables: 'vegetable',
  fish: 'fish',
};

function isFlavourTerm(term: string, indexes: readonly FoodIndex[]): boolean {
  const qualifiedFoods = indexes
    .flatMap(({ labelsByTerm }) => labelsByTerm.get(term) ?? [])
    .filter(({ terms }) => terms.at(-1) !== term)
    .map(({ food }) => food);
  return new Set(qualifiedFoods).size > MAX_QUALIFIED_FOOD_COUNT;
}

/**
 * Reads `terms` as a food followed by a head noun. Returns that food if the noun gives its kind
 * ("latte coffee") or a drink's flavour ("squash lemon"), or else the dish of its group: "beetroot
 * curry" is a vegetable curry.
 */
export function findImpliedFood(
  terms: readonly string[],
  indexes: readonly FoodIndex[],
): Food | undefined {
  const [firstTerm = ''] = terms;
  const headTerm = terms.at(-1) ?? '';
  const food = findFoodByTerms(terms.slice(0, -1), indexes);
  if (!food?.group) return undefined;
  const groupTerm = GROUP_TERMS[food.group];
  if (groupTerm) return findFoodByTerms([groupTerm, headTerm], indexes);
  const headGroup = findFoodByTerms([headTerm], indexes)?.group;
  if (food.isDrink && headGroup === 'fruit') return food;
  const isHeadRedundant =
    redundantTerms.includes(headTerm) &&
    headGroup === food.group &&
    (terms.length > 2 || !isFlavourTerm(firstTerm, indexes));
  return isHeadRedundant ? food : undefined;
}
