import { MAX_NAME_LENGTH } from '../entities/constants';
import { getFoodIndexes, STOP_WORDS, type FoodIndex } from './foodIndex';
import { rankFoods } from './ranking';
import { correctSpelling, joinCompounds, splitCompound } from './spelling';
import { extractTerms, listTerms, replaceSynonyms, splitTokens, type Token } from './tokens';
import type { Food, FoodHistory } from './types';
import { DESCRIPTORS, splitList, SYNONYMS } from './vocabulary';

/** A result must match this share of what the best result matches. */
const MIN_RELATIVE_COVERAGE = 0.7;
const MIN_QUERY_COVERAGE = 0.27;
const CORRECTION_COST_PER_LETTER = 0.29;
const MAX_CORRECTION_COST = 2;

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

/** Returns up to `limit` foods, best first. Accepts prefixes, plurals, synonyms and typos. */
export function searchCatalogue(query: string, options: FoodHistory & { limit: number }): Food[] {
  const tokens = splitTokens(query.slice(0, MAX_NAME_LENGTH)).filter(({ word }) => word !== ',');
  if (tokens.length === 0) return [];
  const indexes = getFoodIndexes(options.ownFoods);
  const terms = joinCompounds(replaceSynonyms(tokens), indexes).flatMap((token) =>
    resolveQueryTerms(token, indexes),
  );
  const results = rankFoods(terms, indexes, options.usageCounts);
  const minCoverage = Math.max(
    MIN_QUERY_COVERAGE,
    (results[0]?.queryCoverage ?? 0) * MIN_RELATIVE_COVERAGE,
  );
  return results
    .filter((result) => result.queryCoverage >= minCoverage)
    .slice(0, options.limit)
    .map((result) => result.label.food);
}
