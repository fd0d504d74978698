import { sumBy } from 'es-toolkit/math/sumBy';
import { listCompletions, type FoodIndex, type FoodLabel } from './foodIndex';
import { isCategoryTerm, isDescriptorTerm, type FoodQuery } from './query';
import { MIN_WORD_LENGTH } from './spelling';
import type { Food, FoodHistory } from './types';
import { STOP_WORDS } from './vocabulary';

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
  everyTerm: 1,
  exactLabel: 1.5,
  phraseTerm: 1,
  wordOrder: 2.5,
  commonness: 0.55,
  name: 0.4,
  firstTerm: 0.3,
  untypedTerm: -2,
};
const TERM_WEIGHTS = { descriptor: 0.35, modifier: 1, meat: 1.3, head: 1.5, category: 3 };
const PREFIX_MATCH_QUALITY = 0.88;
const ALIAS_PREFIX_PENALTY = 0.25;
const MAX_HISTORY_SCORE = 6;
const CUSTOM_FOOD_SCORE = 4.5;

function getTermWeight(term: string, { mainTerms, meatTerms, headTerm }: FoodQuery): number {
  if (term === headTerm)
    return mainTerms.length > 1 && isCategoryTerm(term) ? TERM_WEIGHTS.category : TERM_WEIGHTS.head;
  if (meatTerms.includes(term)) return TERM_WEIGHTS.meat;
  return mainTerms.includes(term) ? TERM_WEIGHTS.modifier : TERM_WEIGHTS.descriptor;
}

/** Counts the nouns of `label` that no typed term starts: the pie of "chicken pie" for "chicken". */
function countUntypedTerms(label: FoodLabel, terms: readonly string[]): number {
  return label.terms.filter(
    (labelTerm) =>
      !isDescriptorTerm(labelTerm) && !terms.some((term) => labelTerm.startsWith(term)),
  ).length;
}

function calculateMatchQuality(label: FoodLabel, term: string, labelTerm: string): number {
  if (term.length >= MIN_WORD_LENGTH && label.terms.includes(term)) return 1;
  // The list shows names, so a distinct alias ranks low until most of it is typed.
  const untypedShare = label.isDistinctAlias ? 1 - term.length / labelTerm.length : 0;
  return PREFIX_MATCH_QUALITY - ALIAS_PREFIX_PENALTY * untypedShare;
}

/** Returns each label that `term` matches, and the label's term that it starts. */
function findLabelTerms(
  term: string,
  weight: number,
  earlierMatches: ReadonlyMap<FoodLabel, RankedFood>,
  indexes: readonly FoodIndex[],
): Map<FoodLabel, string> {
  const labelTerms = new Map<FoodLabel, string>();
  // One letter matches a quarter of all labels, so it only narrows earlier matches or starts a name.
  if (term.length === 1 && earlierMatches.size > 0) {
    earlierMatches.forEach((_, label) => {
      const labelTerm = label.terms.find((candidate) => candidate[0] === term);
      if (labelTerm) labelTerms.set(label, labelTerm);
    });
    return labelTerms;
  }
  for (const [labelTerm, labels] of listCompletions(term, indexes)) {
    const isExact = labelTerm === term;
    // A category noun has no suffix: "crisps" is not the start of "crispy".
    if (weight === TERM_WEIGHTS.category && !isExact) continue;
    for (const label of labels) {
      if (term.length > 1 || (label.terms[0] === labelTerm && (isExact || !label.isDistinctAlias)))
        labelTerms.set(label, labelTerm);
    }
  }
  return labelTerms;
}

function scoreHistory(food: Food, usageCounts: FoodHistory['usageCounts']): number {
  const usageScore = 2 * Math.log2(1 + (usageCounts?.get(food.id) ?? 0));
  return Math.min(
    MAX_HISTORY_SCORE,
    usageScore + (food.group === 'custom' ? CUSTOM_FOOD_SCORE : 0),
  );
}

/** Ranks each food that matches any term of `query`, whole or as a prefix, by its best relevant label. */
export function rankFoods(
  query: FoodQuery,
  indexes: readonly FoodIndex[],
  usageCounts?: FoodHistory['usageCounts'],
  isRelevant: (label: FoodLabel) => boolean = () => true,
): RankedFood[] {
  const { terms } = query;
  const typedTerms = [...new Set(terms)].filter(
    (term) => !STOP_WORDS.has(term) || term === terms.at(-1),
  );
  const totalWeight = sumBy(typedTerms, (term) => getTermWeight(term, query));
  const matches = new Map<FoodLabel, RankedFood>();
  for (const term of typedTerms) {
    const weight = getTermWeight(term, query);
    findLabelTerms(term, weight, matches, indexes).forEach((labelTerm, label) => {
      const match = matches.get(label) ?? {
        label,
        score: 0,
        queryCoverage: 0,
        matchedTermCount: 0,
      };
      if (match.matchedTermCount === label.terms.length) return;
      const quality = calculateMatchQuality(label, term, labelTerm);
      match.queryCoverage += (quality * weight) / totalWeight;
      match.matchedTermCount += 1;
      matches.set(label, match);
    });
  }

  const firstTerm = typedTerms[0] ?? '';
  const bestMatches = new Map<Food, RankedFood>();
  matches.forEach((match, { food, isName, terms: labelTerms }) => {
    const hasEveryTerm = match.matchedTermCount === typedTerms.length;
    if (typedTerms.length > 1 && !isRelevant(match.label)) return;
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
      (hasEveryTerm
        ? SCORE_WEIGHTS.everyTerm + scoreHistory(food, usageCounts)
        : SCORE_WEIGHTS.untypedTerm * countUntypedTerms(match.label, terms));
    // Word order separates "chocolate milk" from "milk chocolate".
    if (isExactLabel && labelTerms.length > 1 && labelTerms[0] === firstTerm)
      match.score += SCORE_WEIGHTS.wordOrder;
    if (match.score > (bestMatches.get(food)?.score ?? 0)) bestMatches.set(food, match);
  });
  return [...bestMatches.values()].sort((first, second) => second.score - first.score);
}
