import { group } from 'd3-array';
import { buildMealItem } from '../catalogue';
import type { MealItem } from '../entities';
import type { FoodMatch, MealPhrase } from '../mealParser';
import { isPortionInRange } from './forms';

/** A phrase of a transcript and what the user has made of it. */
export interface PhraseReview {
  text: string;
  /** Null while no food has been matched or chosen; empty once the user has removed the phrase. */
  items: MealItem[] | null;
  /** The parser's match and its alternatives, best first. */
  candidates: MealItem[];
}

function buildMatchedItem({ food, selection }: FoodMatch): MealItem {
  return buildMealItem(food, selection);
}

/** Includes the match, since words outside a phrase can change it: "tea", then "no milk". */
function getReviewKey({ text, candidates: [candidate] }: PhraseReview): string {
  return JSON.stringify([text, candidate?.foodRef, candidate?.grams]);
}

/** A phrase that parses as before keeps its review, so editing the transcript loses no correction. */
export function mergePhraseReviews(
  phrases: readonly MealPhrase[],
  previousReviews: readonly PhraseReview[],
): PhraseReview[] {
  const reviewsByKey = group(previousReviews, getReviewKey);
  return phrases.map(({ text, match, alternatives }) => {
    const items = match && [buildMatchedItem(match)];
    const candidates = [...(items ?? []), ...alternatives.map(buildMatchedItem)];
    const review = { text, items, candidates };
    return reviewsByKey.get(getReviewKey(review))?.shift() ?? review;
  });
}

export function isPhraseResolved({ items }: PhraseReview): boolean {
  return items !== null && items.every(isPortionInRange);
}

export function listReviewedItems(reviews: readonly PhraseReview[]): MealItem[] {
  return reviews.flatMap(({ items }) => items ?? []);
}
