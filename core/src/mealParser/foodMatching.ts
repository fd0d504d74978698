import type { Food, FoodHistory } from '../catalogue';
import { findFoodByTerms, type FoodIndex } from '../catalogue/foodIndex';
import { parseFoodQuery } from '../catalogue/query';
import { resolveQueryTerms } from '../catalogue/queryTerms';
import { rankFoods, type RankedFood } from '../catalogue/ranking';
import { extractTerms, listTerms } from '../catalogue/tokens';
import { STOP_WORDS } from '../catalogue/vocabulary';
import type { Clause } from './clauses';

const MAX_ALTERNATIVE_COUNT = 5;
const MAX_CANDIDATE_COUNT = 12;
/** A stated weight under this share of a cooked portion was weighed before cooking. */
const MAX_DRY_WEIGHT_RATIO = 0.25;
/** Entries needed before a variety counts as the user's usual one. */
const MIN_VARIETY_USAGE_COUNT = 2;
/** Words that choose a variety and leave the food the same, unlike "peanut" before "butter". */
const VARIETY_TERMS = extractTerms(
  'semi skimmed whole oat soya almond black white brown wholemeal seeded granary greek light fat free diet skinny red',
);

type UsageCounts = FoodHistory['usageCounts'];

/** Finds a label that uses more of the spoken words than `food` does: "light cheddar". */
function findSpecificFood(
  food: Food,
  terms: readonly string[],
  ranking: readonly RankedFood[],
): Food {
  const ownMatch = ranking.find(({ label }) => label.food === food);
  if (!ownMatch) return food;
  const specificMatch = ranking.find(
    ({ label }) =>
      label.terms.length > ownMatch.matchedTermCount &&
      label.terms.includes(terms.at(-1) ?? '') &&
      ownMatch.label.terms.every((term) => label.terms.includes(term) || !terms.includes(term)) &&
      label.terms.every((term) => terms.includes(term)),
  );
  return specificMatch?.label.food ?? food;
}

/** Finds the variety that the user logs most: oat milk for "milk". */
function findMostLoggedVariety(
  food: Food,
  terms: readonly string[],
  ranking: readonly RankedFood[],
  usageCounts: UsageCounts,
): Food {
  const getUsageCount = ({ id }: Food): number => usageCounts?.get(id) ?? 0;
  return ranking
    .filter(
      ({ label }) =>
        label.food.group === food.group &&
        getUsageCount(label.food) >= MIN_VARIETY_USAGE_COUNT &&
        terms.every((term) => label.terms.includes(term)) &&
        label.terms.every((term) => terms.includes(term) || VARIETY_TERMS.includes(term)),
    )
    .reduce(
      (usual, { label }) => (getUsageCount(label.food) > getUsageCount(usual) ? label.food : usual),
      food,
    );
}

/** Accepts part of a name when it is most of a label, or when the measure fits: "a glass of red". */
function findPartlyNamedFood(
  { quantity }: Clause,
  terms: readonly string[],
  ranking: readonly RankedFood[],
): Food | undefined {
  return ranking.find(
    ({ label }) =>
      terms.every((term) => label.terms.includes(term)) &&
      (terms.length * 2 > label.terms.length ||
        label.food.group === 'custom' ||
        label.food.defaultSelection.portion.label === quantity.measure?.labels[0]),
  )?.label.food;
}

function listNameTerms(clause: Clause): string[] {
  return listTerms(clause.nameTokens).filter((term) => !STOP_WORDS.has(term));
}

/** Finds the form that the quantity implies: "half a chicken", "a tin of salmon", "40 g of porridge". */
function findImpliedForm(
  food: Food,
  clause: Clause,
  indexes: readonly FoodIndex[],
): Food | undefined {
  const terms = listNameTerms(clause);
  const { measure, grams, count = 1, hasArticle } = clause.quantity;
  if (food.group === 'meat' && count < 1 && hasArticle && !measure && !grams)
    return findFoodByTerms(['whole', ...terms], indexes);
  if (measure?.labels[0] === 'slice' && food.group === 'meat') {
    const slicedFood = findFoodByTerms([...terms, 'slice'], indexes);
    return slicedFood?.group === 'meat' ? slicedFood : undefined;
  }
  if (measure?.labels.includes('tin')) return findFoodByTerms(['tinned', ...terms], indexes);
  const isDryWeight =
    food.group === 'breadsAndGrains' &&
    grams !== undefined &&
    grams < food.defaultSelection.portion.grams * MAX_DRY_WEIGHT_RATIO;
  return isDryWeight ? findFoodByTerms(['dry', ...terms], indexes) : undefined;
}

/** Returns the food that all the words of `clause` name, or undefined when that would be a guess. */
export function matchFood(
  clause: Clause,
  indexes: readonly FoodIndex[],
  usageCounts: UsageCounts,
): Food | undefined {
  const terms = listNameTerms(clause);
  const query = parseFoodQuery(terms, indexes);
  const ranking = rankFoods(query, indexes).filter(({ label }) => !label.food.isCombination);
  if (!clause.food) return findPartlyNamedFood(clause, terms, ranking);
  const impliedForm = findImpliedForm(clause.food, clause, indexes);
  if (impliedForm) return impliedForm;
  return findMostLoggedVariety(
    findSpecificFood(clause.food, terms, ranking),
    terms,
    ranking,
    usageCounts,
  );
}

/** Returns other foods that `clause` could mean, best first. */
export function listAlternatives(
  clause: Clause,
  indexes: readonly FoodIndex[],
  usageCounts: UsageCounts,
): Food[] {
  const spokenTerms = listNameTerms(clause).flatMap((term) => resolveQueryTerms(term, indexes));
  // An alias such as "cuppa" shares no word with related foods, but the food's name does.
  const rankedFoods = [spokenTerms, extractTerms(clause.food?.name ?? '')].flatMap((terms) =>
    rankFoods(parseFoodQuery(terms, indexes), indexes, usageCounts)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ label }) => label.food),
  );
  const foods = [...new Set(rankedFoods)].filter((food) => food !== clause.food);
  const relatedFoods = foods.filter(
    ({ group }) => group === 'custom' || group === clause.food?.group,
  );
  return [...new Set([...relatedFoods, ...foods])].slice(0, MAX_ALTERNATIVE_COUNT);
}
