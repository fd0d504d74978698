import { sumBy } from 'es-toolkit/math/sumBy';
import type { FoodIndex, FoodLabel } from './foodIndex';
import { extractTerms } from './tokens';
import type { Food, FoodHistory } from './types';
import { DESCRIPTORS, STOP_WORDS } from './vocabulary';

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
const TERM_WEIGHTS = { descriptor: 0.35, modifier: 1, head: 1.5, category: 3 };
const PREFIX_MATCH_QUALITY = 0.88;
const ALIAS_PREFIX_PENALTY = 0.25;
/** Anything shorter is nearly always the start of a longer word. */
const MIN_WORD_LENGTH = 3;
const MAX_HISTORY_SCORE = 6;
const CUSTOM_FOOD_SCORE = 4.5;
const NEGATING_TERMS = ['no', 'without', 'low', 'reduced'];

const descriptorTerms = new Set(
  extractTerms(`${DESCRIPTORS.filter((text) => !text.includes(' ')).join(' ')} slice piece fillet
    chunk pot tin can bag packet bowl glass cup mug bottle pint small medium large mini portion bar ring gluten free
    floret segment spear stalk flake strip cube bite half pack carton sachet spoon teaspoon tablespoon handful some reduced low no without`),
);

/** A head noun that decides the food whatever precedes it: "summer fruits squash" is a squash. */
const categoryTerms = extractTerms(`squash cordial juice smoothie milkshake tea crisps soup
  yoghurt pizza cake biscuit cookie granola cereal muesli jam gravy dressing sandwich wrap burger pasty`);

/** Returns the terms that can name a food: not the sugar of "sugar free" or "no sugar", nor a number. */
export function listContentTerms(terms: readonly string[]): string[] {
  return terms.filter(
    (term, index) =>
      !descriptorTerms.has(term) &&
      !STOP_WORDS.has(term) &&
      !/^\d/.test(term) &&
      terms[index + 1] !== 'free' &&
      !NEGATING_TERMS.includes(terms[index - 1] ?? ''),
  );
}

/** An English food name ends in its head noun: a raspberry muffin is a muffin. */
export function findHeadTerm(terms: readonly string[]): string | undefined {
  const prepositionIndex = terms.findIndex(
    (term, index) =>
      ['with', 'on', 'in'].includes(term) || (term === 'and' && index === terms.length - 2),
  );
  return listContentTerms(prepositionIndex > 0 ? terms.slice(0, prepositionIndex) : terms).at(-1);
}

function assignTermWeights(terms: readonly string[]): { term: string; weight: number }[] {
  const contentTerms = listContentTerms(terms);
  const headTerm = findHeadTerm(terms);
  return [...new Set(terms)]
    .filter((term) => !STOP_WORDS.has(term) || term === terms.at(-1))
    .map((term) => {
      if (!contentTerms.includes(term)) return { term, weight: TERM_WEIGHTS.descriptor };
      if (term !== headTerm) return { term, weight: TERM_WEIGHTS.modifier };
      const isCategory =
        contentTerms.length > 1 && term === terms.at(-1) && categoryTerms.includes(term);
      return { term, weight: isCategory ? TERM_WEIGHTS.category : TERM_WEIGHTS.head };
    });
}

function findMatchQualities(
  term: string,
  indexes: readonly FoodIndex[],
  isPrefixCandidate: (label: FoodLabel) => boolean,
): Map<FoodLabel, number> {
  const qualities = new Map<FoodLabel, number>();
  for (const { labelsByTerm } of indexes) {
    for (const [indexedTerm, labels] of labelsByTerm.atPrefix(term)) {
      // The list shows names, so a distinct alias ranks low until most of it is typed.
      const aliasQuality =
        PREFIX_MATCH_QUALITY - ALIAS_PREFIX_PENALTY * (1 - term.length / indexedTerm.length);
      for (const label of labels) {
        if (isPrefixCandidate(label))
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

/** Ranks each food that matches any of `terms`, whole or as a prefix, by its best relevant label. */
export function rankFoods(
  terms: readonly string[],
  indexes: readonly FoodIndex[],
  usageCounts?: FoodHistory['usageCounts'],
  isRelevant: (label: FoodLabel) => boolean = () => true,
): RankedFood[] {
  const weightedTerms = assignTermWeights(terms);
  const totalWeight = sumBy(weightedTerms, ({ weight }) => weight);
  const matches = new Map<FoodLabel, RankedFood>();
  for (const { term, weight } of weightedTerms) {
    const isPrefixCandidate = (label: FoodLabel): boolean => {
      // A category noun is a complete word: "crisps" is not the start of "crispy".
      if (term.length > 1) return weight !== TERM_WEIGHTS.category;
      // One letter matches a quarter of all labels, so it only starts a name or narrows earlier matches.
      return matches.size > 0
        ? matches.has(label)
        : label.terms[0]?.[0] === term && (!label.isDistinctAlias || label.terms[0] === term);
    };
    findMatchQualities(term, indexes, isPrefixCandidate).forEach((quality, label) => {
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
    if (!hasEveryTerm && !isRelevant(match.label)) return;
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
