import { isSelectionInRange, type Food, type FoodHistory } from '../catalogue';
import { getFoodIndexes } from '../catalogue/foodIndex';
import { applyAccompaniments } from './accompaniments';
import { splitClauses } from './clauses';
import { mergeCompounds } from './compounds';
import { listAlternatives, matchFood } from './foodMatching';
import { removeItemisedDishes } from './itemisedDishes';
import { separateButter, separateUnknownWords } from './modifiers';
import { selectPortion } from './portionSelection';
import { applyRevisions } from './revisions';
import { segmentTranscript } from './segments';
import type { FoodMatch, MealParseResult, MealPhrase } from './types';

/** Over two minutes of continuous speech. */
const MAX_TRANSCRIPT_LENGTH = 2000;

/**
 * Splits a spoken or typed meal into one phrase for each food. Fillers and foods that the speaker
 * negates or retracts are left out; any other phrase that matches no food has a null `match`.
 */
export function parseMeal(transcript: string, history: FoodHistory = {}): MealParseResult {
  const text = transcript.trim();
  if (text.length === 0) return { status: 'empty' };
  if (text.length > MAX_TRANSCRIPT_LENGTH) {
    return { status: 'tooLong', length: text.length, maxLength: MAX_TRANSCRIPT_LENGTH };
  }

  const indexes = getFoodIndexes(history.ownFoods);
  const spokenClauses = mergeCompounds(
    splitClauses(segmentTranscript(text, indexes), text),
    indexes,
  );
  const matchedClauses = applyRevisions(spokenClauses, indexes, text).map((clause) => ({
    ...clause,
    food: matchFood(clause, indexes, history.usageCounts),
  }));
  const eatenClauses = removeItemisedDishes(matchedClauses, text, indexes).flatMap(separateButter);
  const clauses = applyAccompaniments(eatenClauses, indexes).flatMap(separateUnknownWords);
  const phrases = clauses.map((clause): MealPhrase => {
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
    };
  });
  return {
    status: 'parsed',
    phrases: phrases.length > 0 ? phrases : [{ text, match: null, alternatives: [], issue: null }],
  };
}
