import { isInGroups, MEAT_GROUPS } from './foodGroups';
import {
  findFoodByTerms,
  getFoodIndexes,
  hasEveryTerm,
  type FoodIndex,
  type FoodLabel,
} from './foodIndex';
import { findImpliedFood } from './impliedFood';
import { CLAIM_TERMS, isMeatTerm, parseFoodQuery, type FoodQuery } from './query';
import { resolveQueryTerms } from './queryTerms';
import { rankFoods } from './ranking';
import { isIndexedTerm, MIN_WORD_LENGTH } from './spelling';
import { extractTerms } from './tokens';
import type { Food, FoodGroup, FoodHistory } from './types';
import { MEAT_FREE_TERMS } from './vocabulary';

/** A result must match this share of what the best result matches. */
const MIN_RELATIVE_COVERAGE = 0.7;
/** Head nouns whose foods differ too much for one to stand for another. */
const broadHeadTerms = extractTerms('sauce paste patty powder');

function listFoodTerms({ food, terms }: FoodLabel): string[] {
  return [...terms, ...extractTerms(food.name)];
}

function hasMeat(label: FoodLabel, indexes: readonly FoodIndex[]): boolean {
  const terms = listFoodTerms(label);
  if (terms.some((term) => MEAT_FREE_TERMS.includes(term))) return false;
  return isInGroups(label.food, MEAT_GROUPS) || terms.some((term) => isMeatTerm(term, indexes));
}

/** True for "tea with sugar" and the term "sugar", and false for "sugar-free cola". */
function hasIngredient(label: FoodLabel, ingredientTerm: string): boolean {
  const terms = listFoodTerms(label);
  return (
    terms.includes(ingredientTerm) &&
    !terms.some((term) => term === 'free' || CLAIM_TERMS.includes(term))
  );
}

/**
 * Returns a test of whether a label fairly answers `query`. One that lacks a main term must be a
 * more general name for what was typed ("muffin" for "cherry muffin"), or share the head noun and
 * another word.
 */
function createRelevanceTest(
  { terms, mainTerms, meatTerms, headTerm }: FoodQuery,
  indexes: readonly FoodIndex[],
): (label: FoodLabel) => boolean {
  const isMeatFree = terms.some((term) => MEAT_FREE_TERMS.includes(term));
  const omittedTerms = terms.filter((_, index) => /^(no|without)$/.test(terms[index - 1] ?? ''));
  const isMainCourse = isInGroups(findFoodByTerms(mainTerms, indexes), [
    ...MEAT_GROUPS,
    'breadsAndGrains',
  ]);
  // Before another noun these are its flavour: "lemon puff" is not a lemon.
  const isHeadKnown = headTerm.length >= MIN_WORD_LENGTH && isIndexedTerm(headTerm, indexes);
  const flavourGroups: FoodGroup[] = isHeadKnown
    ? ['fruit', 'vegetables', 'saucesAndSpreads']
    : ['fruit'];
  return (label) => {
    const { terms: labelTerms, food } = label;
    if (isMeatFree && hasMeat(label, indexes)) return false;
    if (omittedTerms.some((term) => hasIngredient(label, term))) return false;
    // "Beef in gravy" is not beef gravy.
    if (isMainCourse && food.group === 'saucesAndSpreads' && labelTerms.at(-1) !== headTerm)
      return false;
    if (hasEveryTerm(label, mainTerms)) return true;
    const sharedTerms = mainTerms.filter((term) => labelTerms.includes(term));
    if (sharedTerms.includes(headTerm)) {
      if (sharedTerms.length > 1) return true;
      // A plain base understates a dish: "duck salad" is not a green salad.
      if (meatTerms.length > 0 && isInGroups(food, ['breadsAndGrains', 'vegetables'])) return false;
    } else if (isInGroups(food, flavourGroups) || sharedTerms.length * 2 < mainTerms.length) {
      return false;
    }
    const isTooBroad = labelTerms.length === 1 && broadHeadTerms.includes(headTerm);
    return !isTooBroad && labelTerms.every((term) => terms.includes(term));
  };
}

/** Returns up to `limit` foods, best first. Accepts prefixes, plurals, synonyms and typos. */
export function searchCatalogue(text: string, options: FoodHistory & { limit: number }): Food[] {
  if (text.trim() === '') return [];
  const indexes = getFoodIndexes(options.ownFoods);
  const query = parseFoodQuery(resolveQueryTerms(text, indexes), indexes);
  const isRelevant = createRelevanceTest(query, indexes);
  const results = rankFoods(query, indexes, options.usageCounts, isRelevant);
  const minCoverage = (results[0]?.queryCoverage ?? 0) * MIN_RELATIVE_COVERAGE;
  const foods = results
    .filter((result) => result.queryCoverage >= minCoverage)
    .slice(0, options.limit)
    .map((result) => result.label.food);
  const impliedFood = findImpliedFood(query, results[0]?.label, indexes);
  return impliedFood ? [...new Set([impliedFood, ...foods])].slice(0, options.limit) : foods;
}
