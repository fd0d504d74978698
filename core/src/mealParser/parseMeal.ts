import {
  isSelectionInRange,
  type Food,
  type FoodHistory,
  type PortionSelection,
} from '../catalogue';
import { getFoodIndexes } from '../catalogue/foodIndex';
import { applyAccompaniments } from './accompaniments';
import { splitClauses, type Clause } from './clauses';
import { mergeCompounds } from './compounds';
import { listAlternatives, matchFood } from './foodMatching';
import { removeItemisedDishes } from './itemisedDishes';
import { listExcludedClauses, separateButter, separateUnknownWords } from './modifiers';
import { selectPortion } from './portionSelection';
import { isQuantityStated } from './quantity';
import { applyRevisions } from './revisions';
import { segmentTranscript } from './segments';
import { shiftPostfixQuantities } from './trailingModifiers';
import type { FoodMatch, MealParseResult, MealPhrase } from './types';

/** Over two minutes of continuous speech. */
const MAX_TRANSCRIPT_LENGTH = 2000;

/** Splits a spoken or typed meal into one phrase for each food. Only fillers are discarded. */
export function parseMeal(transcript: string, history: FoodHistory = {}): MealParseResult {
  const text = transcript.trim();
  if (text.length === 0) return { status: 'empty' };
  if (text.length > MAX_TRANSCRIPT_LENGTH) {
    return { status: 'tooLong', length: text.length, maxLength: MAX_TRANSCRIPT_LENGTH };
  }

  const indexes = getFoodIndexes(history.ownFoods);
  const segments = segmentTranscript(text, indexes);
  const mergedClauses = mergeCompounds(splitClauses(segments, text), indexes);
  const spokenClauses = shiftPostfixQuantities(mergedClauses);
  const matchedClauses = applyRevisions(spokenClauses, indexes, text).map((clause) => ({
    ...clause,
    food: matchFood(clause, indexes, history.usageCounts),
  }));
  const eatenClauses = removeItemisedDishes(matchedClauses, text, indexes).flatMap(separateButter);
  const clauses = applyAccompaniments(eatenClauses, indexes).flatMap(separateUnknownWords);
  const createPhrase = (clause: Clause): MealPhrase => {
    const createMatch = (food: Food): FoodMatch => ({
      food,
      selection: selectPortion(food, clause),
    });
    const match = clause.food ? createMatch(clause.food) : null;
    return {
      text: text.slice(clause.start, clause.end).trim(),
      match,
      alternatives: listAlternatives(clause, indexes, history.usageCounts).map(createMatch),
      issue: match && !isSelectionInRange(match.selection) ? 'quantityOutOfRange' : null,
      isAmountAmbiguous: clause.isAmountAmbiguous,
    };
  };
  if (clauses.length === 0) {
    const phrase = { text, match: null, alternatives: [], issue: null };
    return { status: 'parsed', phrases: [phrase], excludedPhrases: [] };
  }
  const excludedPhrases = listExcludedClauses(segments, clauses).map(createPhrase);
  return { status: 'parsed', phrases: clauses.map(createPhrase), excludedPhrases };
}

/** Applies the amount that `phraseText` states, if any, to `food`. */
export function parsePortion(phraseText: string, food: Food): PortionSelection | undefined {
  const clauses = splitClauses(segmentTranscript(phraseText, getFoodIndexes()), phraseText);
  const clause = clauses.find(({ quantity }) => isQuantityStated(quantity));
  return clause && selectPortion(food, clause);
}
