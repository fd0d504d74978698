import { MAX_NAME_LENGTH } from '../entities/constants';
import { getFoodIndexes, type FoodIndex, type FoodLabel } from './foodIndex';
import { findImpliedFood } from './impliedFood';
import { findHeadTerm, listContentTerms, rankFoods } from './ranking';
import { correctSpelling, joinCompounds, splitCompound } from './spelling';
import { extractTerms, listTerms, replaceSynonyms, splitTokens, type Token } from './tokens';
import type { Food, FoodHistory } from './types';
import { DESCRIPTORS, splitList, STOP_WORDS, SYNONYMS } from './vocabulary';

/** A result must match this share of what the best result matches. */
const MIN_RELATIVE_COVERAGE = 0.7;
const MIN_QUERY_COVERAGE = 0.27;
/** A list in brackets gives a food's contents, not its name. */
const INGREDIENT_LIST_PATTERN = / \([^),]*,[^)]*/;
const CORRECTION_COST_PER_LETTER = 0.29;
const MAX_CORRECTION_COST = 2;
/** A shorter unknown word is as often another word as a typo: "deal" is not "dal". */
const MIN_RELIABLE_CORRECTION_LENGTH = 6;
const MEAT_FREE_TERMS = ['vegetarian', 'vegan', 'quorn'];
/** Head nouns whose foods differ too much for one to stand for another. */
const broadHeadTerms = extractTerms('sauce paste patty');

function isIndexedPrefix(term: string, indexes: readonly FoodIndex[]): boolean {
  return indexes.some((index) => !index.labelsByTerm.atPrefix(term).keys().next().done);
}

/** Returns the catalogue's wording for a partly typed synonym: "yogu". */
function completeSynonym(word: string): string[] | undefined {
  const entry = Object.entries(SYNONYMS).find(([, list]) =>
    splitList(list).some((synonym) => !synonym.includes(' ') && synonym.startsWith(word)),
  );
  return entry && extractTerms(entry[0]);
}

function resolveQueryTerms(token: Token, indexes: readonly FoodIndex[]): string[] {
  const { term, word } = token;
  if (STOP_WORDS.has(term) || isIndexedPrefix(term, indexes) || DESCRIPTORS.includes(word))
    return [term];
  if (isIndexedPrefix(word, indexes)) return [word];
  const synonymTerms = completeSynonym(word);
  if (synonymTerms) return synonymTerms;
  const parts = splitCompound(token, indexes);
  const maxCost = parts
    ? 1
    : Math.min(MAX_CORRECTION_COST, term.length * CORRECTION_COST_PER_LETTER);
  const correction = correctSpelling(term, maxCost, indexes);
  return correction ? [correction] : listTerms(parts ?? [token]);
}

function hasEveryTerm(label: FoodLabel, terms: readonly string[]): boolean {
  return terms.every((term) => label.terms.some((labelTerm) => labelTerm.startsWith(term)));
}

/**
 * Returns a test of whether a label fairly answers the query `terms`. One that lacks a content term
 * must be a more general name for what was typed ("muffin" for "raspberry muffin"), or share the
 * head noun and another word. Only `reliableTerms` count towards either.
 */
function createRelevanceTest(
  terms: readonly string[],
  reliableTerms: readonly string[],
): (label: FoodLabel) => boolean {
  const contentTerms = listContentTerms(terms);
  const headTerm = findHeadTerm(terms) ?? '';
  const isMeatFree = terms.some((term) => MEAT_FREE_TERMS.includes(term));
  return (label) => {
    const { terms: labelTerms, isName, food } = label;
    if (isMeatFree && (food.group === 'meat' || food.group === 'fish')) return false;
    if (hasEveryTerm(label, contentTerms)) return true;
    const sharedTerms = contentTerms.filter(
      (term) => labelTerms.includes(term) && reliableTerms.includes(term),
    );
    const hasHeadTerm = sharedTerms.includes(headTerm);
    if (hasHeadTerm && sharedTerms.length > 1) return true;
    if (broadHeadTerms.includes(headTerm)) return false;
    // A fruit before another noun is its flavour: "lemon puff" is not a lemon.
    if (!hasHeadTerm && food.group === 'fruit') return false;
    // One ingredient does not stand for a dish of several.
    if (!hasHeadTerm && sharedTerms.length * 2 < contentTerms.length) return false;
    // An alias can depend on its descriptor: an "iced finger" is not any finger.
    return (isName ? listContentTerms(labelTerms) : labelTerms).every((term) =>
      terms.includes(term),
    );
  };
}

/** Returns up to `limit` foods, best first. Accepts prefixes, plurals, synonyms and typos. */
export function searchCatalogue(query: string, options: FoodHistory & { limit: number }): Food[] {
  const name = query.slice(0, MAX_NAME_LENGTH).replace(INGREDIENT_LIST_PATTERN, '');
  const tokens = splitTokens(name).filter(({ word }) => word !== ',');
  if (tokens.length === 0) return [];
  const indexes = getFoodIndexes(options.ownFoods);
  const queryWords = joinCompounds(replaceSynonyms(tokens), indexes).map((token) => {
    const terms = resolveQueryTerms(token, indexes);
    const isReliable =
      terms[0] === token.term || token.word.length >= MIN_RELIABLE_CORRECTION_LENGTH;
    return { terms, reliableTerms: isReliable ? terms : [] };
  });
  const terms = queryWords.flatMap((word) => word.terms);
  const isRelevant = createRelevanceTest(
    terms,
    queryWords.flatMap((word) => word.reliableTerms),
  );
  const results = rankFoods(terms, indexes, options.usageCounts, isRelevant);
  const minCoverage = Math.max(
    MIN_QUERY_COVERAGE,
    (results[0]?.queryCoverage ?? 0) * MIN_RELATIVE_COVERAGE,
  );
  const foods = results
    .filter((result) => result.queryCoverage >= minCoverage)
    .slice(0, options.limit)
    .map((result) => result.label.food);
  if (results[0] && hasEveryTerm(results[0].label, listContentTerms(terms))) return foods;
  const impliedFood = findImpliedFood(terms, indexes);
  return impliedFood ? [...new Set([impliedFood, ...foods])].slice(0, options.limit) : foods;
}
