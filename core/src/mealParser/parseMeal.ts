import { searchFoods, type FoodHistory } from '../catalogue';
import type { MealParseResult } from './types';

const MAX_TRANSCRIPT_LENGTH = 2000;

export function parseMeal(transcript: string, history: FoodHistory = {}): MealParseResult {
  const { length } = transcript.trim();
  if (length === 0) return { status: 'empty' };
  if (length > MAX_TRANSCRIPT_LENGTH)
    return { status: 'tooLong', length, maxLength: MAX_TRANSCRIPT_LENGTH };
  const phrases = transcript.split(/,| and | with /).map((text) => {
    const [match = null, ...alternatives] = searchFoods(text.trim().replace(/^an? /i, ''), {
      ...history,
      limit: 5,
    }).map((food) => ({ food, selection: food.defaultSelection }));
    return { text: text.trim(), match, alternatives, issue: null };
  });
  return { status: 'parsed', phrases };
}
