import type { FoodGroup } from '../catalogue';
import { joinWords } from '../catalogue/tokens';
import { OUTLETS } from '../catalogue/vocabulary';
import { hasNoun, isUnquantified, type Clause } from './clauses';
import { isQuantityStated, reviseQuantity, type Quantity } from './quantity';

const SOLID_GROUPS: FoodGroup[] = [
  'fruit',
  'vegetables',
  'breadsAndGrains',
  'eggs',
  'meat',
  'fish',
];
const EATING_VERB_PATTERN = /\b(ate|eat|eaten|drank|drink|managed?|finish(ed)?)\b/i;
const COORDINATION_PATTERN = /^[ ,]*(and|&|with|on|in)? *(some)? *$/i;
const LEFTOVER_PATTERN = /\bleft( about)? $/i;
const OTHER_PART_PATTERN = /\b(and|then|had|ate) the other $/i;
const CONJUNCTION_PATTERN = /^[ ,]*(and|&|with|plus|(and )?then) *$/i;

/** "Just half" and "grilled" qualify the previous food; "a Chinese" and "and two cans" are further ones. */
export function isTrailingModifier(clause: Clause): boolean {
  if (hasNoun(clause)) return false;
  const { link, nameTokens, quantity, textBefore } = clause;
  if (quantity.hasArticle && OUTLETS.includes(joinWords(nameTokens))) return false;
  if (quantity.measure && CONJUNCTION_PATTERN.test(textBefore)) return false;
  const isListed = link === 'and' || link === 'with';
  if (nameTokens.length > 0) return !isListed && !quantity.measure;
  return !isListed || !quantity.hasArticle || quantity.count !== undefined;
}

function isAdjacentAmount({ link, quantity: { grams, measure, count = 0 } }: Clause): boolean {
  return link === 'adjacent' && (grams !== undefined || !!measure || count >= 1);
}

/** True when the amounts from `index` on end without a food, or a unit fits only the food before it. */
function isPostfixList(clauses: readonly Clause[], index: number): boolean {
  const [clause, previous] = [clauses[index], clauses[index - 1]];
  if (!clause || !isAdjacentAmount(clause)) return false;
  const isSolid = !!clause.food?.group && SOLID_GROUPS.includes(clause.food.group);
  const fitsPreviousFood = !!clause.quantity.isVolume && !!previous?.food?.isDrink && isSolid;
  return !hasNoun(clause) || fitsPreviousFood || isPostfixList(clauses, index + 1);
}

/** True for "chicken 150 g rice". "Of", or a unit that fits only one of the foods, settles it. */
function isUnitShared({ quantity: { isVolume }, food }: Clause, previous: Clause): boolean {
  return [food, previous.food].every((candidate) => !!candidate?.isDrink === isVolume);
}

/** In "oats 40 g milk 200 ml" each amount was read with the next food, so each moves back by one. */
export function shiftPostfixQuantities(originalClauses: readonly Clause[]): Clause[] {
  const clauses = originalClauses.map((clause) => ({ ...clause }));
  let isShifting = false;
  clauses.forEach((clause, index) => {
    const previous = clauses[index - 1];
    if (!previous) return;
    const isBetweenFoods = hasNoun(clause) && isAdjacentAmount(clause);
    const isMovable = isBetweenFoods && !isQuantityStated(previous.quantity);
    isShifting = isMovable && (isShifting || isPostfixList(clauses, index));
    const isPreviousOpen = isUnquantified(previous) || previous.isAmountAmbiguous;
    clause.isAmountAmbiguous =
      isBetweenFoods && !isShifting && isPreviousOpen && isUnitShared(clause, previous);
    if (!isShifting) return;
    [previous.quantity, clause.quantity] = [clause.quantity, {}];
    clause.start = previous.end = clause.nameTokens[0]?.start ?? clause.start;
  });
  return clauses;
}

/** Returns the clauses that were served with the last one: the chilli of "chilli and rice". */
function listCoordinatedClauses(clauses: readonly Clause[]): Clause[] {
  const [clause, previous] = [clauses.at(-1), clauses.at(-2)];
  if (!clause || !previous || previous.food?.isDrink || !isUnquantified(clause)) return [];
  return COORDINATION_PATTERN.test(clause.textBefore)
    ? [...listCoordinatedClauses(clauses.slice(0, -1)), previous]
    : [];
}

/** Applies the quantity of "I ate half" or "I left one" to the last of `clauses`. */
export function applyTrailingQuantity(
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
    for (const other of [...listCoordinatedClauses(clauses), clause])
      other.eatenFraction = isLeftover ? 1 - count : count;
  } else if (!isLeftover) {
    clause.quantity = reviseQuantity(clause.quantity, quantity);
  } else if (quantity.count && (!measure || measure === clause.quantity.measure)) {
    const servedCount = clause.quantity.count ?? 1;
    if (servedCount > count) clause.eatenFraction = 1 - count / servedCount;
  }
}
