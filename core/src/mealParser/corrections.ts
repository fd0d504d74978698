import { hasNoun, isSameKind, type Clause } from './clauses';
import { isQuantityStated, reviseQuantity } from './quantity';

/** Before a food, these show that it is added: "sorry, I forgot the peas". */
const ADDITION_PATTERN = /\b(forgot|also|add|with|plus|then|later|more than|less than)\b/i;
const TRAILING_ADDITION_PATTERN = /^\s*(too|as well|on top|on the side)\b/i;
/** A marker that is an ordinary word of its sentence: "it was actually nice", "I can't wait". */
const EMBEDDED_MARKER_PATTERN =
  /\b(i|we|was|were|is|to|\w+n['’]?t) (actually|wait)\b|\bwait (for|until|till)\b|\bactually (quite|really|very|lovely|nice)\b/i;

/**
 * True when `clause` replaces an earlier one. "No" corrects in "a latte no a mocha" and "rice no
 * brown rice", and negates in "no sugar". In doubt both foods stay, where the user can see them.
 */
export function isCorrection(clause: Clause, previous: Clause, transcript: string): boolean {
  const { link, quantity, textBefore } = clause;
  if (link !== 'no' && link !== 'correction') return false;
  if (TRAILING_ADDITION_PATTERN.test(transcript.slice(clause.end))) return false;
  if (isSameKind(clause, previous)) return true;
  if (link === 'no' && !isQuantityStated(quantity) && !quantity.hasArticle) return false;
  return (
    !hasNoun(clause) ||
    !(ADDITION_PATTERN.test(textBefore) || EMBEDDED_MARKER_PATTERN.test(textBefore))
  );
}

export function applyCorrection(
  clauses: readonly Clause[],
  previous: Clause,
  correction: Clause,
): void {
  const target =
    clauses.filter((clause) => isSameKind(clause, correction)).at(-1) ??
    clauses.filter(({ food }) => food && food.group === correction.food?.group).at(-1) ??
    previous;
  target.quantity = reviseQuantity(target.quantity, correction.quantity);
  target.end = correction.end;
  if (hasNoun(correction)) {
    target.food = correction.food;
    target.nameTokens = correction.nameTokens;
    target.unknownTokens = correction.unknownTokens;
  } else if (correction.nameTokens.length > 0) {
    // Only the descriptor changes: "white toast, sorry, brown".
    target.nameTokens = [...correction.nameTokens, ...target.nameTokens.slice(-1)];
  }
}
