import { group } from 'd3-array';
import { buildMealItem, isSelectionUnusual, type Food } from '../catalogue';
import type { MealItem } from '../entities';
import { parsePortion, type MealPhrase, type ParsedMeal } from '../mealParser';
import { isPortionInRange } from './forms';
import {
  hasWeight,
  resolveFood,
  restoreSelection,
  transferSelection,
  type FoodLibrary,
  type WeighedMealItem,
} from './portionEditing';
import { expandSavedMeal } from './savedMealFood';

/** A phrase of a transcript and the user's edits to it. Each review shows as at least one card. */
export interface PhraseReview {
  text: string;
  /** Null while no food has been matched or chosen; empty while the phrase is excluded. */
  items: MealItem[] | null;
  /** The parser's match and its alternatives, best first. */
  candidates: MealItem[];
  /** What `items` becomes when an excluded phrase is included. */
  excludedItems?: MealItem[] | null;
  isExcludedByParser?: boolean;
  /** Why the amount is questioned. Absent once the user has confirmed or edited it. */
  amountWarning?: 'unusual' | 'ambiguous';
}

function findAmountWarning({
  match,
  isAmountAmbiguous,
}: MealPhrase): PhraseReview['amountWarning'] {
  if (!match) return undefined;
  if (isAmountAmbiguous) return 'ambiguous';
  return isSelectionUnusual(match.food, match.selection) ? 'unusual' : undefined;
}

function createReview(phrase: MealPhrase, library: FoodLibrary): PhraseReview {
  const { text, match, alternatives } = phrase;
  const matches = match ? [match, ...alternatives] : alternatives;
  return {
    text,
    items: match && expandSavedMeal(buildMealItem(match.food, match.selection), library),
    candidates: matches.map(({ food, selection }) => buildMealItem(food, selection)),
    amountWarning: findAmountWarning(phrase),
  };
}

function excludePhrase(review: PhraseReview): PhraseReview {
  return { ...review, items: [], excludedItems: review.items };
}

export function includePhrase({ excludedItems = null, ...review }: PhraseReview): PhraseReview {
  return { ...review, items: excludedItems };
}

export function isPhraseExcluded({ items }: PhraseReview): boolean {
  return items?.length === 0;
}

/** Includes the match, since words outside a phrase can change it: "tea", then "no milk". */
function getReviewKey({
  text,
  candidates: [candidate],
  isExcludedByParser = false,
}: PhraseReview): string {
  return JSON.stringify([text, candidate?.foodRef, candidate?.grams, isExcludedByParser]);
}

/**
 * A phrase that parses as before keeps its review, so editing the transcript loses no correction.
 * A removal carries over only if `isAppended`: in a rewritten transcript the words are a new mention.
 */
export function mergePhraseReviews(
  { phrases, excludedPhrases }: ParsedMeal,
  previous: { reviews: readonly PhraseReview[]; isAppended: boolean },
  library: FoodLibrary,
): PhraseReview[] {
  const reviewsByKey = group(
    previous.reviews.filter((review) => previous.isAppended || !isPhraseExcluded(review)),
    getReviewKey,
  );
  return [
    ...phrases.map((phrase) => createReview(phrase, library)),
    ...excludedPhrases.map((phrase) =>
      excludePhrase({ ...createReview(phrase, library), isExcludedByParser: true }),
    ),
  ].map((review) => reviewsByKey.get(getReviewKey(review))?.shift() ?? review);
}

/** Replaces the item at `index`. Removing the last item excludes the phrase. */
export function replacePhraseItem(
  review: PhraseReview,
  index: number,
  replacements: readonly MealItem[],
  library: FoodLibrary,
): PhraseReview {
  const items = [...(review.items ?? [])];
  items.splice(index, 1, ...replacements.flatMap((item) => expandSavedMeal(item, library)));
  return items.length > 0 ? { ...review, items } : excludePhrase(review);
}

/** Returns `replacement` in the amount of the item at `index`, or else the amount that was spoken. */
export function applyPhraseAmount(
  review: PhraseReview,
  index: number,
  replacement: MealItem,
  library: FoodLibrary,
): MealItem {
  if (!hasWeight(replacement)) return replacement;
  const findItemFood = (item: WeighedMealItem): Food => resolveFood(item, library);
  const food = findItemFood(replacement);
  const item = review.items?.[index];
  const selection =
    item && hasWeight(item)
      ? transferSelection(restoreSelection(findItemFood(item), item), findItemFood(item), food)
      : parsePortion(review.text, food);
  return selection ? buildMealItem(food, selection) : replacement;
}

export function isPhraseResolved(review: PhraseReview): boolean {
  const { items, amountWarning } = review;
  return (
    isPhraseExcluded(review) || (items !== null && items.every(isPortionInRange) && !amountWarning)
  );
}

export function listReviewedItems(reviews: readonly PhraseReview[]): MealItem[] {
  return reviews.flatMap(({ items }) => items ?? []);
}
