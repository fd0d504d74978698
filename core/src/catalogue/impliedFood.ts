import { isInGroups } from './foodGroups';
import { findFoodByTerms, hasEveryTerm, type FoodIndex, type FoodLabel } from './foodIndex';
import { findFoodById } from './foods';
import { listContentTerms, type FoodQuery } from './query';
import { extractTerms } from './tokens';
import type { Food, FoodGroup } from './types';
import { MEAT_FREE_TERMS, STOP_WORDS } from './vocabulary';

/** A term that qualifies more foods than this is a flavour: "toffee", but not "hobnob". */
const MAX_QUALIFIED_FOOD_COUNT = 3;

function mapTerms<Value>(entries: [text: string, value: Value][]): Map<string, Value> {
  return new Map(
    entries.flatMap(([text, value]) => extractTerms(text).map((term) => [term, value] as const)),
  );
}

/** Nouns that people add to a name which already implies them, with the group of such names. */
const groupsByKindTerm = mapTerms<FoodGroup>([
  ['coffee water juice drink soda lager beer wine', 'drinks'],
  ['breakfast cereal noodles bread pasta crackers', 'breadsAndGrains'],
  ['biscuit crisps cake chocolate sweets lolly bar snack dessert pudding', 'sweetsAndSnacks'],
  ['butter margarine spread cheese', 'dairy'],
  ['curry soup burger', 'takeawaysAndWorldDishes'],
  ['sauce dip', 'saucesAndSpreads'],
  ['nuts', 'pulsesAndNuts'],
  ['egg', 'eggs'],
  ['fish', 'fish'],
  ['meat', 'meat'],
  ['fruit', 'fruit'],
  ['vegetable', 'vegetables'],
]);

const broaderDishNames = mapTerms([
  ['roll bap cob barm bun baguette sub bagel ciabatta pitta wrap panini toastie', 'sandwich'],
  ['korma masala madras balti bhuna jalfrezi vindaloo dhansak dopiaza karahi pasanda', 'curry'],
  ['pathia chasni ceylon naga handi achari makhani rezala chettinad', 'curry'],
  ['spaghetti penne fusilli linguine tagliatelle pappardelle rigatoni orzo', 'pasta'],
  ['stew hotpot tagine', 'casserole'],
  ['broth chowder', 'soup'],
  ['loaf bloomer toast', 'bread'],
  ['sponge gateau traybake', 'cake'],
]);

const GROUP_TERMS: Partial<Record<FoodGroup, string>> = {
  fruit: 'fruit',
  vegetables: 'vegetable',
  fish: 'fish',
  meat: 'meat',
};

const commonFlavourTerms = extractTerms(
  'almond caramel cheese chilli chocolate garlic hazelnut honey mint salt toffee',
);

const SUGAR_FREE_TERMS = ['diet', 'zero', 'free', 'light'];
const MAX_DIET_DRINK_KCAL_PER_100G = 5;

function isSugaryFizzyDrink({ isFluid, kcalPer100g, portions }: Food): boolean {
  return !!isFluid && kcalPer100g > MAX_DIET_DRINK_KCAL_PER_100G && portions[0]?.label === 'can';
}

function isFlavour(
  [term = '', nextTerm]: readonly string[],
  indexes: readonly FoodIndex[],
): boolean {
  if (nextTerm) return false;
  const qualifiedFoods = indexes
    .flatMap(({ labelsByTerm }) => labelsByTerm.get(term) ?? [])
    .filter(({ terms, food }) => terms.at(-1) !== term && !food.isCombination)
    .map(({ food }) => food);
  return new Set(qualifiedFoods).size > MAX_QUALIFIED_FOOD_COUNT;
}

/** Returns the food that `terms` name before or after its kind: "latte coffee", "crisps, Quavers". */
function findNamedVariety(
  terms: readonly string[],
  indexes: readonly FoodIndex[],
): Food | undefined {
  for (const nameTerms of [terms.slice(0, -1), terms.slice(0, -2), terms.slice(1)]) {
    const food = findFoodByTerms(nameTerms, indexes);
    const group = food?.group;
    if (
      !food ||
      terms.some((term) => !nameTerms.includes(term) && groupsByKindTerm.get(term) !== group)
    )
      continue;
    if (group !== 'sweetsAndSnacks' || !isFlavour(nameTerms, indexes)) return food;
  }
  return undefined;
}

/** Returns the product that `terms` name before its flavour: "Magnum almond". */
function findFlavouredProduct(
  { terms, headTerm }: FoodQuery,
  isMatched: (term: string) => boolean,
  indexes: readonly FoodIndex[],
): Food | undefined {
  const isFruit = findFoodByTerms([headTerm], indexes)?.group === 'fruit';
  if (!isFruit && !commonFlavourTerms.includes(headTerm)) return undefined;
  if (terms.filter(isMatched).length > 1) return undefined;
  return [terms, listContentTerms(terms)]
    .flatMap((name) => name.map((_, index) => name.slice(0, -1 - index)))
    .filter((name) => listContentTerms(name).length > 0)
    .filter((name) => !name.some(isMatched) && !isFlavour(name, indexes))
    .map((name) => findFoodByTerms(name, indexes))
    .find((food) => isInGroups(food, ['sweetsAndSnacks', 'dairy', 'drinks']));
}

/** Returns the term for the group of the food that `terms` name, or that each of them names. */
function findGroupTerm(
  terms: readonly string[],
  indexes: readonly FoodIndex[],
): string | undefined {
  if (terms.some((term) => MEAT_FREE_TERMS.includes(term))) return GROUP_TERMS.vegetables;
  const food = findFoodByTerms(terms, indexes);
  const [group, ...otherGroups] = new Set(
    terms.map((term) => (food ?? findFoodByTerms([term], indexes))?.group),
  );
  return group && otherGroups.length === 0 ? GROUP_TERMS[group] : undefined;
}

/**
 * Generalises an unlisted dish, first by its head noun ("prawn balti" is a prawn curry), then by
 * the group of `modifierTerms` ("beetroot curry" is a vegetable curry).
 */
function findNearestDish(
  modifierTerms: readonly string[],
  headTerm: string,
  indexes: readonly FoodIndex[],
): Food | undefined {
  if (modifierTerms.length === 0) return undefined;
  const groupTerm = findGroupTerm(modifierTerms, indexes);
  const singleTerms = groupTerm ? [...modifierTerms, groupTerm] : modifierTerms;
  const dishTerms = [headTerm, ...extractTerms(broaderDishNames.get(headTerm) ?? '')];
  return [modifierTerms, ...singleTerms.map((term) => [term])]
    .flatMap((name) => dishTerms.map((dishTerm) => findFoodByTerms([...name, dishTerm], indexes)))
    .find(Boolean);
}

/** Returns a food that answers `query` better than `bestLabel`, although it shares no more words. */
export function findImpliedFood(
  query: FoodQuery,
  bestLabel: FoodLabel | undefined,
  indexes: readonly FoodIndex[],
): Food | undefined {
  const { terms, mainTerms, headTerm } = query;
  const isMatched = (term: string): boolean => !!bestLabel && hasEveryTerm(bestLabel, [term]);
  if (
    bestLabel &&
    isSugaryFizzyDrink(bestLabel.food) &&
    terms.some((term) => SUGAR_FREE_TERMS.includes(term) && !isMatched(term))
  )
    return findFoodById('diet-fizzy-drink');
  const dietTerms = terms.filter((term) => MEAT_FREE_TERMS.includes(term));
  const otherTerms = terms.filter((term) => term !== headTerm && !STOP_WORDS.has(term));
  if ([headTerm, ...otherTerms].every((term) => bestLabel?.terms.includes(term)))
    return bestLabel?.terms.every((term) => terms.includes(term))
      ? undefined
      : findNamedVariety(terms, indexes);
  const isMeatFree = dietTerms.length > 0;
  const contentTerms = listContentTerms(terms);
  const isDescriptorMatched = otherTerms.some(
    (term) => !contentTerms.includes(term) && isMatched(term),
  );
  const nameTerms =
    isMeatFree || isDescriptorMatched || mainTerms.every(isMatched) ? [] : contentTerms;
  const variety =
    findNamedVariety(terms, indexes) ??
    findNamedVariety(nameTerms, indexes) ??
    findFlavouredProduct(query, isMatched, indexes);
  if (variety) return variety;
  if (isMatched(headTerm) && (isMeatFree ? dietTerms : otherTerms).some(isMatched))
    return undefined;
  const modifierTerms = isMeatFree ? [...dietTerms, ...MEAT_FREE_TERMS] : mainTerms.slice(0, -1);
  return findNearestDish(modifierTerms, headTerm, indexes);
}
