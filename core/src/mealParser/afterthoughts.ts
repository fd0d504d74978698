import { joinWords } from '../catalogue/tokens';
import { OUTLETS } from '../catalogue/vocabulary';
import { hasNoun, isBare, type Clause } from './clauses';
import { isQuantityStated, reviseQuantity, type Quantity } from './quantity';

const EATING_VERB_PATTERN = /\b(ate|eat|eaten|drank|drink|managed?|finish(ed)?)\b/i;
const SAME_PLATE_PATTERN = /^[ ,]*(and|&|with|on|in)? *(some)? *$/i;
const LEFTOVER_PATTERN = /\bleft( about)? $/i;
const OTHER_PART_PATTERN = /\b(and|then|had|ate) the other $/i;
const CONJUNCTION_PATTERN = /^[ ,]*(and|&|with|plus|(and )?then) *$/i;

/** "Just half" and "grilled" qualify the previous food; "a Chinese" and "and two cans" are further ones. */
export function isAfterthought(clause: Clause): boolean {
  if (hasNoun(clause)) return false;
  const { link, nameTokens, quantity, textBefore } = clause;
  if (quantity.hasArticle && OUTLETS.includes(joinWords(nameTokens))) return false;
  if (quantity.measure && CONJUNCTION_PATTERN.test(textBefore)) return false;
  const isListed = link === 'and' || link === 'with';
  if (nameTokens.length > 0) return !isListed && !quantity.measure;
  return !isListed || !quantity.hasArticle || quantity.count !== undefined;
}

/**
 * Gives `quantity` to the clause at `index`. In "chicken 150 g rice 100 g" each quantity was read
 * with the following food, so each moves back by one clause.
 */
function applyTrailingQuantity(
  clauses: readonly Clause[],
  index: number,
  quantity: Quantity,
): void {
  const [clause, previous] = [clauses[index], clauses[index - 1]];
  if (!clause) return;
  const isMeasured = (candidate: Quantity): boolean =>
    candidate.grams !== undefined || !!candidate.measure || (candidate.count ?? 0) >= 1;
  if (
    previous &&
    clause.link === 'adjacent' &&
    !isQuantityStated(previous.quantity) &&
    isMeasured(clause.quantity) &&
    isMeasured(quantity)
  ) {
    applyTrailingQuantity(clauses, index - 1, clause.quantity);
    clause.start = previous.end = clause.nameTokens[0]?.start ?? clause.start;
    clause.quantity = quantity;
  } else {
    clause.quantity = reviseQuantity(clause.quantity, quantity);
  }
}

/** Returns the clauses that were served with the last one: the chilli of "chilli and rice". */
function listServedTogether(clauses: readonly Clause[]): Clause[] {
  const [clause, previous] = [clauses.at(-1), clauses.at(-2)];
  if (!clause || !previous || previous.food?.isDrink || !isBare(clause)) return [];
  return SAME_PLATE_PATTERN.test(clause.textBefore)
    ? [...listServedTogether(clauses.slice(0, -1)), previous]
    : [];
}

/** Applies the quantity of "I ate half" or "I left one" to the last of `clauses`. */
export function applyLaterQuantity(
  clauses: readonly Clause[],
  quantity: Quantity,
  textBefore: string,
): void {
  const clause = clauses.at(-1);
  if (!clause) return;
  const { count = 1, measure } = quantity;
  const isLeftover = LEFTOVER_PATTERN.test(textBefore);
  if (OTHER_PART_PATTERN.test(textBefore)) {
    clause.quantity = { ...clause.quantity, count: (clause.quantity.count ?? count) + count };
  } else if (count < 1 && !measure && (isLeftover || EATING_VERB_PATTERN.test(textBefore))) {
    for (const other of [...listServedTogether(clauses), clause])
      other.eatenFraction = isLeftover ? 1 - count : count;
  } else if (!isLeftover) {
    applyTrailingQuantity(clauses, clauses.length - 1, quantity);
  } else if (quantity.count && (!measure || measure === clause.quantity.measure)) {
    const servedCount = clause.quantity.count ?? 1;
    if (servedCount > count) clause.eatenFraction = 1 - count / servedCount;
  }
}
