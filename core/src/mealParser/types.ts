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
  /** The amount stands between two foods and may belong to either. */
  isAmountAmbiguous?: boolean;
}

/** Every content word of the transcript is in the `text` of one of these phrases. */
export interface ParsedMeal {
  /** In spoken order, and never empty. */
  phrases: MealPhrase[];
  /** Words read as not eaten: negated, retracted, a location or a heading. */
  excludedPhrases: MealPhrase[];
}

export type MealParseResult =
  | ({ status: 'parsed' } & ParsedMeal)
  | { status: 'empty' }
  | { status: 'tooLong'; length: number; maxLength: number };
