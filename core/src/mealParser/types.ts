import type { Food, PortionSelection } from '../catalogue';

export interface FoodMatch {
  food: Food;
  selection: PortionSelection;
}

export interface MealPhrase {
  /** The words of the transcript that this phrase covers. */
  text: string;
  /** Null when no food matches well enough; the user resolves the phrase. */
  match: FoodMatch | null;
  /** Other candidates, best first, each with the spoken quantity applied. */
  alternatives: FoodMatch[];
  /** Set when `match.selection` is outside `PORTION_GRAMS_RANGE` and cannot be saved as it is. */
  issue: 'quantityOutOfRange' | null;
}

export type MealParseResult =
  /** `phrases` is in spoken order and never empty. */
  | { status: 'parsed'; phrases: MealPhrase[] }
  | { status: 'empty' }
  | { status: 'tooLong'; length: number; maxLength: number };
