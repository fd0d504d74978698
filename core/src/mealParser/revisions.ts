import { findFoodByTerms, type FoodIndex } from '../catalogue/foodIndex';
import { listTerms } from '../catalogue/tokens';
import { getHeadTerm, type Clause } from './clauses';
import { isQuantityStated, reviseQuantity, type Quantity } from './quantity';

function hasNoun({ food, unknownTokens }: Clause): boolean {
  return !!food || unknownTokens.length > 0;
}

function isSameKind(first: Clause, second: Clause): boolean {
  return (!!first.food && first.food === second.food) || getHeadTerm(first) === getHeadTerm(second);
}

/** "No" corrects in "a latte no a mocha" and "rice no brown rice", and negates in "no sugar". */
function isCorrection(clause: Clause, previous: Clause): boolean {
  if (clause.link !== 'no') return clause.link === 'correction';
  return (
    isQuantityStated(clause.quantity) ||
    !!clause.quantity.hasArticle ||
    isSameKind(clause, previous)
  );
}

/** Switches "tea" to the catalogue's "tea without milk", where it has such an alias. */
export function removeIngredient(
  clause: Clause,
  ingredientTerm: string,
  indexes: readonly FoodIndex[],
): void {
  const dishTerm = getHeadTerm(clause);
  if (clause.food !== findFoodByTerms([dishTerm], indexes)) return;
  clause.food = findFoodByTerms([dishTerm, 'without', ingredientTerm], indexes) ?? clause.food;
}

function applyCorrection(clauses: readonly Clause[], previous: Clause, correction: Clause): void {
  const target =
    clauses.filter((clause) => isSameKind(clause, correction)).at(-1) ??
    clauses.filter(({ food }) => food && food.group === correction.food?.group).at(-1) ??
    previous;
  target.quantity = reviseQuantity(target.quantity, correction.quantity);
  if (target === previous) target.end = correction.end;
  if (hasNoun(correction)) {
    target.food = correction.food;
    target.nameTokens = correction.nameTokens;
    target.unknownTokens = correction.unknownTokens;
  } else if (correction.nameTokens.length > 0) {
    // Only the descriptor changes: "white toast, sorry, brown".
    target.nameTokens = [...correction.nameTokens, ...target.nameTokens.slice(-1)];
  }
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

/** Finds the latest food that "another" or "another slice" can refer to. */
function findRepeatedFood(
  { quantity, nameTokens }: Clause,
  earlierClauses: readonly Clause[],
): Clause['food'] {
  if (!quantity.isRepeat || nameTokens.length > 0) return undefined;
  const { measure } = quantity;
  return earlierClauses
    .filter(
      ({ food }) => !measure || food?.portions.some(({ label }) => measure.labels.includes(label)),
    )
    .at(-1)?.food;
}

/** A measure can stand for its usual food ("a pint"), unless it measures the previous one. */
function findImpliedFood(
  clause: Clause,
  previous: Clause | undefined,
  indexes: readonly FoodIndex[],
): Clause['food'] {
  const [measureName] = clause.quantity.measure?.labels ?? [];
  if (!measureName || clause.nameTokens.length > 0) return undefined;
  const isPreviousMeasure =
    previous?.food?.isDrink === true ||
    previous?.food?.portions.some(({ label }) => label === measureName);
  return isPreviousMeasure && clause.link !== 'and'
    ? undefined
    : findFoodByTerms([measureName], indexes);
}

/** "Just half" and "grilled" qualify the previous food; "and a Chinese" is a further one. */
function isAfterthought(clause: Clause): boolean {
  if (hasNoun(clause)) return false;
  const { link, nameTokens, quantity } = clause;
  const isListed = link === 'and' || link === 'with';
  if (nameTokens.length > 0) return !isListed && !quantity.measure;
  return !isListed || !quantity.hasArticle || quantity.count !== undefined;
}

/** Finds "teriyaki salmon" from "salmon teriyaki". */
function findInvertedName(
  previous: Clause,
  clause: Clause,
  indexes: readonly FoodIndex[],
): Clause['food'] {
  if (clause.food || !hasNoun(clause) || clause.link !== 'adjacent') return undefined;
  return findFoodByTerms(listTerms([...clause.nameTokens, ...previous.nameTokens]), indexes);
}

/** Applies negations, self-corrections and afterthoughts, leaving one clause for each food. */
export function applyRevisions(
  clauses: readonly Clause[],
  indexes: readonly FoodIndex[],
): Clause[] {
  let result: Clause[] = [];
  let isNegated = false;
  for (const original of clauses) {
    const previous = result.at(-1);
    const clause = {
      ...original,
      food:
        original.food ??
        findRepeatedFood(original, result) ??
        findImpliedFood(original, previous, indexes),
    };
    const { link, food, nameTokens, quantity } = clause;
    const isCorrecting = !!previous && isCorrection(clause, previous);
    isNegated =
      !isCorrecting && (link === 'no' || link === 'negation' || (isNegated && link === 'or'));

    // "Curry and rice, but only half the rice".
    const partlyEaten =
      food &&
      (quantity.count ?? 1) < 1 &&
      !quantity.hasArticle &&
      result.find((other) => isSameKind(other, clause));
    const invertedFood = previous && findInvertedName(previous, clause, indexes);
    if (link === 'deletion') {
      result.pop();
    } else if (previous && isCorrecting) {
      applyCorrection(result, previous, clause);
    } else if (isNegated) {
      result = result.filter(
        (other) => !food || other.food !== food || getHeadTerm(other) !== getHeadTerm(clause),
      );
      for (const other of result.slice(-2)) removeIngredient(other, getHeadTerm(clause), indexes);
    } else if (previous && invertedFood) {
      previous.food = invertedFood;
      previous.nameTokens = [...nameTokens, ...previous.nameTokens];
      previous.end = clause.end;
    } else if (partlyEaten) {
      partlyEaten.quantity = reviseQuantity(partlyEaten.quantity, quantity);
    } else if (previous && isAfterthought(clause)) {
      applyTrailingQuantity(result, result.length - 1, quantity);
      previous.nameTokens = [...nameTokens, ...previous.nameTokens];
      previous.end = clause.end;
    } else if (previous && !hasNoun(previous) && link !== 'and' && link !== 'with') {
      // A pause separated a quantity or descriptor from its food: "two, um, eggs".
      result.splice(-1, 1, {
        ...clause,
        start: previous.start,
        quantity: isQuantityStated(quantity) || quantity.hasArticle ? quantity : previous.quantity,
      });
    } else {
      result.push(clause);
    }
  }
  return result;
}
