import { sumBy } from 'es-toolkit/math/sumBy';
import { STOP_WORDS, type FoodIndex, type FoodLabel } from './foodIndex';
import { extractTerms } from './tokens';
import type { Food, FoodHistory } from './types';
import { DESCRIPTORS } from './vocabulary';

export interface RankedFood {
  label: FoodLabel;
  score: number;
  /** Weighted share of the query that `label` matches, from 0 to 1. */
  queryCoverage: number;
  matchedTermCount: number;
}

const SCORE_WEIGHTS = {
  query: 14,
  label: 3,
  exactLabel: 1.5,
  phraseTerm: 1,
  wordOrder: 2.5,
  commonness: 0.55,
  name: 0.4,
  firstTerm: 0.3,
};
const TERM_WEIGHTS = { descriptor: 0.35, modifier: 1, head: 1.5 };
const PREFIX_MATCH_QUALITY = 0.88;
const ALIAS_PREFIX_PENALTY = 0.25;
/** Anything shorter is nearly always the start of a longer word. */
const MIN_WORD_LENGTH = 3;
const MAX_HISTORY_SCORE = 6;
const CUSTOM_FOOD_SCORE = 4.5;

const descriptorTerms = new Set(
  extractTerms(`${DESCRIPTORS.filter((text) => !text.includes(' ')).join(' ')} slice piece fillet
    chunk pot tin can bag packet bowl glass cup mug bottle pint small medium large mini portion bar ring gluten free`),
);

/** An English food name ends in its head noun: a raspberry muffin is a muffin. */
function assignTermWeights(terms: readonly string[]): { term: string; weight: number }[] {
  const prepositionIndex = terms.findIndex(
    (term, index) =>
      ['with', 'on', 'in'].includes(term) || (term === 'and' && index === terms.length - 2),
  );
  const headTerm = (prepositionIndex > 0 ? terms.slice(0, prepositionIndex) : terms)
    .filter((term) => !descriptorTerms.has(term))
    .at(-1);
  return [...new Set(terms)]
    .filter((term) => !STOP_WORDS.has(term) || term === terms.at(-1))
    .map((term) => {
      if (descriptorTerms.has(term) || STOP_WORDS.has(term))
        return { term, weight: TERM_WEIGHTS.descriptor };
      return { term, weight: term === headTerm ? TERM_WEIGHTS.head : TERM_WEIGHTS.modifier };
    });
}

function findMatchQualities(
  term: string,
  indexes: readonly FoodIndex[],
  isCandidate: (label: FoodLabel) => boolean,
): Map<FoodLabel, number> {
  const qualities = new Map<FoodLabel, number>();
  for (const { labelsByTerm } of indexes) {
    for (const [indexedTerm, labels] of labelsByTerm.atPrefix(term)) {
      // The list shows names, so a distinct alias ranks low until most of it is typed.
      const aliasQuality =
        PREFIX_MATCH_QUALITY - ALIAS_PREFIX_PENALTY * (1 - term.length / indexedTerm.length);
      for (const label of labels) {
        if (isCandidate(label))
          qualities.set(label, label.isDistinctAlias ? aliasQuality : PREFIX_MATCH_QUALITY);
      }
    }
    if (term.length >= MIN_WORD_LENGTH)
      for (const label of labelsByTerm.get(term) ?? []) qualities.set(label, 1);
  }
  return qualities;
}

function scoreHistory(food: Food, usageCounts: FoodHistory['usageCounts']): number {
  const usageScore = 2 * Math.log2(1 + (usageCounts?.get(food.id) ?? 0));
  return Math.min(
    MAX_HISTORY_SCORE,
    usageScore + (food.group === 'custom' ? CUSTOM_FOOD_SCORE : 0),
  );
}

/** Ranks each food that matches any of `terms`, whole or as a prefix, by its best label. */
export function rankFoods(
  terms: readonly string[],
  indexes: readonly FoodIndex[],
  usageCounts?: FoodHistory['usageCounts'],
): RankedFood[] {
  const weightedTerms = assignTermWeights(terms);
  const totalWeight = sumBy(weightedTerms, ({ weight }) => weight);
  const matches = new Map<FoodLabel, RankedFood>();
  for (const { term, weight } of weightedTerms) {
    // One letter matches a quarter of all labels, so it only starts a name or narrows earlier matches.
    const isCandidate = (label: FoodLabel): boolean =>
      term.length > 1 ||
      (matches.size > 0
        ? matches.has(label)
        : label.terms[0]?.[0] === term && (!label.isDistinctAlias || label.terms[0] === term));
    findMatchQualities(term, indexes, isCandidate).forEach((quality, label) => {
      const match = matches.get(label) ?? {
        label,
        score: 0,
        queryCoverage: 0,
        matchedTermCount: 0,
      };
      if (match.matchedTermCount === label.terms.length) return;
      match.queryCoverage += (quality * weight) / totalWeight;
      match.matchedTermCount += 1;
      matches.set(label, match);
    });
  }

  const firstTerm = weightedTerms[0]?.term ?? '';
  const bestMatches = new Map<Food, RankedFood>();
  matches.forEach((match, { food, isName, terms: labelTerms }) => {
    const hasEveryTerm = match.matchedTermCount === weightedTerms.length;
    const isExactLabel = hasEveryTerm && labelTerms.every((term) => terms.includes(term));
    match.score =
      SCORE_WEIGHTS.query * match.queryCoverage +
      (SCORE_WEIGHTS.label * match.matchedTermCount) / labelTerms.length +
      SCORE_WEIGHTS.commonness * food.commonness +
      (isExactLabel ? SCORE_WEIGHTS.exactLabel : 0) +
      (isName ? SCORE_WEIGHTS.name : 0) +
      (match.matchedTermCount === labelTerms.length
        ? SCORE_WEIGHTS.phraseTerm * (labelTerms.length - 1)
        : 0) +
      (labelTerms[0]?.startsWith(firstTerm) ? SCORE_WEIGHTS.firstTerm : 0) +
      (hasEveryTerm ? scoreHistory(food, usageCounts) : 0);
    // Word order separates "chocolate milk" from "milk chocolate".
    if (isExactLabel && labelTerms.length > 1 && labelTerms[0] === firstTerm)
      match.score += SCORE_WEIGHTS.wordOrder;
    if (match.score > (bestMatches.get(food)?.score ?? 0)) bestMatches.set(food, match);
  });
  return [...bestMatches.values()].sort((first, second) => second.score - first.score);
}
