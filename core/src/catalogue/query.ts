import { DISH_GROUPS, isInGroups, MEAT_GROUPS } from './foodGroups';
import { findFoodByTerms, type FoodIndex } from './foodIndex';
import { extractTerms, listTerms, splitTokens } from './tokens';
import type { FoodGroup } from './types';
import { DESCRIPTORS, STOP_WORDS } from './vocabulary';

/** The grammar of a food's description: "2 boiled eggs with toast". */
export interface FoodQuery {
  /** Without punctuation. */
  terms: readonly string[];
  /** The content terms of the main food, without its accompaniments. */
  mainTerms: readonly string[];
  /** Those of `mainTerms` that name a meat or fish. */
  meatTerms: readonly string[];
  /** An English food name ends in its head noun: a raspberry muffin is a muffin. */
  headTerm: string;
}

/** The noun after one of these is a nutrient or an omission: "low fat", "no sugar". */
export const CLAIM_TERMS = ['no', 'without', 'low', 'reduced', 'full'];
const PREPOSITIONS = ['with', 'without', 'on', 'in', 'from', 'for', 'or'];
const CONJUNCTIONS = ['and', ','];

const descriptorTerms = new Set(
  extractTerms(`${DESCRIPTORS.filter((text) => !text.includes(' ')).join(' ')} ${PREPOSITIONS.join(' ')}
    slice piece fillet chunk floret segment spear stalk flake strip cube bite ring bar clove leaf drizzle
    pot tin can bag packet pack carton sachet box tub jar bowl plate glass cup mug bottle pint scoop
    spoon spoonful teaspoon tablespoon tsp tbsp handful portion serving splash tablet capsule caplet
    small medium large big mini jumbo regular extra size bitesize half quarter some few my
    one two three four five six gluten free reduced low no chewable kids childrens womens mens
    kfc nandos subway ate stick medley selection mix multipack recipe finest british pitted minted
    au at based made stonebaked premium luxury thin thick little tiny giant normal standard
    traditional healthy value cheap basic assorted individual supermarket restaurant lunch dinner`),
);

/** Neighbouring terms of the longer descriptors: "burger king", "m and", "and s". */
const descriptorPairs = new Set(
  [...DESCRIPTORS, 'ready meal', 'fun size'].flatMap((text) => {
    const terms = text.includes(' ') ? listTerms(splitTokens(text)) : [];
    return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
  }),
);

/** A head noun that decides the food whatever precedes it: "summer fruits squash" is a squash. */
const categoryTerms = new Set(
  extractTerms(`squash cordial juice smoothie milkshake tea crisps soup yoghurt pizza cake biscuit
    cookie granola cereal muesli jam gravy dressing sandwich wrap burger pasty pie curry sushi
    pringles doritos popcorn cheesecake flapjack chutney jacket`),
);
/** Head nouns of an accompaniment that is named after the food before it: "pasta sauce". */
const derivedFoodTerms = extractTerms(
  'salad sauce oil vinegar flour powder stock seasoning syrup paste spread dripping',
);

const MAIN_GROUPS: readonly FoodGroup[] = ['drinks', 'breadsAndGrains', 'meat', 'fish', 'eggs'];
const ACCOMPANIMENT_GROUPS: readonly FoodGroup[] = [
  'fruit',
  'vegetables',
  'pulsesAndNuts',
  'dairy',
  'saucesAndSpreads',
];

export function isDescriptorTerm(term: string): boolean {
  return descriptorTerms.has(term) || STOP_WORDS.has(term);
}

export function isCategoryTerm(term: string): boolean {
  return categoryTerms.has(term);
}

export function isMeatTerm(term: string, indexes: readonly FoodIndex[]): boolean {
  return isInGroups(findFoodByTerms([term], indexes), MEAT_GROUPS);
}

function isNumeric(term = ''): boolean {
  return /^[\d¼½¾]/.test(term);
}

/** Returns the terms that can name a food: not the sugar of "sugar free" or "no sugar", nor an amount. */
export function listContentTerms(terms: readonly string[]): string[] {
  return terms.filter((term, index) => {
    const [previousTerm = '', nextTerm] = [terms[index - 1], terms[index + 1]];
    // The stem of "sweets" is also an adjective.
    if (term === 'sweet') return nextTerm === undefined || isNumeric(nextTerm);
    if (isDescriptorTerm(term) || term === ',' || isNumeric(term)) return false;
    if (
      descriptorPairs.has(`${previousTerm} ${term}`) ||
      descriptorPairs.has(`${term} ${nextTerm}`)
    )
      return false;
    return nextTerm !== 'free' && !CLAIM_TERMS.includes(previousTerm);
  });
}

/** Returns `terms` up to the first of `separators` after a content term, typed in full or in part. */
function truncateAtSeparator(terms: readonly string[], separators: readonly string[]): string[] {
  const firstContentIndex = terms.indexOf(listContentTerms(terms)[0] ?? '');
  const endIndex = terms.findIndex(
    (term, index) =>
      index > firstContentIndex &&
      separators.some((separator) =>
        index === terms.length - 1 ? separator.startsWith(term) : separator === term,
      ),
  );
  return terms.slice(0, endIndex < 0 ? undefined : endIndex);
}

/** True for "ham and new potatoes", and false for the flavours of "ham and mushroom tortellini". */
function isFoodList(terms: readonly string[], indexes: readonly FoodIndex[]): boolean {
  const lastIndex = Math.max(...CONJUNCTIONS.map((term) => terms.lastIndexOf(term)));
  const lastTerms = listContentTerms(terms.slice(lastIndex + 1));
  if (lastTerms.length <= 1) return true;
  const lastFood = findFoodByTerms(lastTerms, indexes);
  return (
    !isCategoryTerm(lastTerms.at(-1) ?? '') &&
    isInGroups(lastFood, [...MAIN_GROUPS, ...ACCOMPANIMENT_GROUPS]) &&
    lastFood?.group !== 'saucesAndSpreads'
  );
}

/** Removes what follows the main food in a list without conjunctions: "porridge banana honey". */
function removeAccompaniments(terms: string[], indexes: readonly FoodIndex[]): string[] {
  const lastTerm = terms.at(-1) ?? '';
  if (isCategoryTerm(lastTerm) || derivedFoodTerms.includes(lastTerm)) return terms;
  const lastFoodIndex = terms.findIndex((_, index) => findFoodByTerms(terms.slice(index), indexes));
  const lastFood = findFoodByTerms(terms.slice(lastFoodIndex), indexes);
  if (lastTerm !== 'milk' && !isInGroups(lastFood, ACCOMPANIMENT_GROUPS)) return terms;
  for (let termCount = lastFoodIndex; termCount > 0; termCount--) {
    const firstFood = findFoodByTerms(terms.slice(0, termCount), indexes);
    const isMainFood = isInGroups(firstFood, [...MAIN_GROUPS, ...DISH_GROUPS]);
    if (isMainFood || isCategoryTerm(terms[termCount - 1] ?? '')) return terms.slice(0, termCount);
  }
  return terms;
}

/** `terms` may include "," for punctuation. */
export function parseFoodQuery(terms: readonly string[], indexes: readonly FoodIndex[]): FoodQuery {
  const phrase = truncateAtSeparator(terms, PREPOSITIONS);
  const firstItem = truncateAtSeparator(phrase, CONJUNCTIONS);
  const isSingleFood = firstItem.length < phrase.length && !isFoodList(phrase, indexes);
  const mainTerms = isSingleFood
    ? listContentTerms(phrase)
    : removeAccompaniments(listContentTerms(firstItem), indexes);
  return {
    terms: terms.filter((term) => term !== ','),
    mainTerms,
    meatTerms: mainTerms.filter((term) => isMeatTerm(term, indexes)),
    headTerm: mainTerms.at(-1) ?? '',
  };
}
