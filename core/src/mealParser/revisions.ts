import { findFoodByTerms, type FoodIndex } from '../catalogue/foodIndex';
import { listTerms } from '../catalogue/tokens';
import { applyTrailingQuantity, isTrailingModifier } from './trailingModifiers';
import { getHeadTerm, hasNoun, isSameKind, type Clause } from './clauses';
import { applyCorrection, isCorrection } from './corrections';
import { isQuantityStated } from './quantity';

/** Takes back a food that was listed earlier, unlike the "no" of "and a coffee, no milk". */
const RETRACTION_PATTERN = /\b(didn['’]?t|did not|never|left|skipped|the|sorry|actually)\b/i;
const PARTIAL_PATTERN = /\b(the|only|just|left|but)\b/i;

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

/** Finds "teriyaki salmon" from "salmon teriyaki". */
function findInvertedName(
  previous: Clause,
  clause: Clause,
  indexes: readonly FoodIndex[],
): Clause['food'] {
  if (clause.food || !hasNoun(clause) || clause.link !== 'adjacent') return undefined;
  return findFoodByTerms(listTerms([...clause.nameTokens, ...previous.nameTokens]), indexes);
}

/** Expands the correction in "a ham sandwich, sorry, cheese" to "cheese sandwich". */
function completeName(clause: Clause, previous: Clause, indexes: readonly FoodIndex[]): Clause {
  const hasQuantity = isQuantityStated(clause.quantity) || clause.quantity.hasArticle;
  const nameTokens = [...clause.nameTokens, ...previous.nameTokens.slice(1).slice(-1)];
  const food = clause.food && findFoodByTerms(listTerms(nameTokens), indexes);
  return food && !hasQuantity ? { ...clause, food, nameTokens } : clause;
}

/** Finds the rice of "curry and rice, but only half the rice". */
function findPartlyEatenClause(
  clause: Clause,
  earlierClauses: readonly Clause[],
  transcript: string,
): Clause | undefined {
  const { food, nameTokens, quantity, textBefore, start, end } = clause;
  if (!food || (quantity.count ?? 1) >= 1 || quantity.hasArticle) return undefined;
  if (!PARTIAL_PATTERN.test(textBefore + transcript.slice(start, end))) return undefined;
  return earlierClauses.find(
    (other) => other.food === food || (nameTokens.length === 1 && isSameKind(other, clause)),
  );
}

/** Finds the earlier clause that the negated `clause` takes back. */
function findRetractedClause(
  clause: Clause,
  earlierClauses: readonly Clause[],
): Clause | undefined {
  const candidates = RETRACTION_PATTERN.test(clause.textBefore)
    ? earlierClauses
    : earlierClauses.slice(-1);
  return candidates
    .filter(
      (other) =>
        other.food && other.food === clause.food && getHeadTerm(other) === getHeadTerm(clause),
    )
    .at(-1);
}

/** Applies negations, self-corrections and trailing modifiers, leaving one clause for each food. */
export function applyRevisions(
  clauses: readonly Clause[],
  indexes: readonly FoodIndex[],
  transcript: string,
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
    const { link, nameTokens, quantity, textBefore } = clause;
    const isCorrecting = !!previous && isCorrection(clause, previous, transcript);
    isNegated =
      !isCorrecting && (link === 'no' || link === 'negation' || (isNegated && link === 'or'));

    const partlyEaten = findPartlyEatenClause(clause, result, transcript);
    const invertedFood = previous && findInvertedName(previous, clause, indexes);
    if (link === 'deletion') {
      result.pop();
    } else if (previous && isCorrecting) {
      applyCorrection(result, previous, completeName(clause, previous, indexes));
    } else if (isNegated) {
      const retracted = findRetractedClause(clause, result);
      result = result.filter((other) => other !== retracted);
      for (const other of result.slice(-2)) removeIngredient(other, getHeadTerm(clause), indexes);
    } else if (previous && invertedFood) {
      previous.food = invertedFood;
      previous.nameTokens = [...nameTokens, ...previous.nameTokens];
      previous.end = clause.end;
    } else if (partlyEaten) {
      applyTrailingQuantity([partlyEaten], quantity, textBefore);
      partlyEaten.end = clause.end;
    } else if (previous && isTrailingModifier(clause)) {
      applyTrailingQuantity(result, quantity, textBefore);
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
