import type { FoodIndex } from './foodIndex';
import { createToken, type Token } from './tokens';

const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_CORRECTABLE_LENGTH = 3;

export function isIndexedTerm(term: string, indexes: readonly FoodIndex[]): boolean {
  return indexes.some((index) => index.labelsByTerm.has(term));
}

/** Reduces a term to its consonant sounds, which most misspellings preserve. */
function getPhoneticKey(term: string): string {
  return term
    .replace(/ph/g, 'f')
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/(?!^)[aeiouyhw]/g, '')
    .replace(/(.)\1+/g, '$1');
}

function sortLetters(term: string): string {
  return [...term].sort().join('');
}

function calculateCorrectionCost(term: string, candidate: string, editDistance: number): number {
  const isTransposition = editDistance === 2 && sortLetters(term) === sortLetters(candidate);
  const cost = isTransposition ? 1 : editDistance;
  if (getPhoneticKey(term) === getPhoneticKey(candidate)) return cost * 0.45;
  return term[0] === candidate[0] ? cost : cost + 0.7;
}

/**
 * Returns the indexed term nearest to `term`, if its cost is at most `maxCost`. An edit costs 1,
 * or under half of that when both terms sound alike.
 */
export function correctSpelling(
  term: string,
  maxCost: number,
  indexes: readonly FoodIndex[],
): string | undefined {
  if (term.length < MIN_CORRECTABLE_LENGTH || /\d/.test(term)) return undefined;
  const candidates = indexes
    .flatMap((index) => [...index.labelsByTerm.fuzzyGet(term, term.length >= 7 ? 3 : 2)])
    .map(([candidate, [labels, editDistance]]) => ({
      candidate,
      labelCount: labels.length,
      cost: calculateCorrectionCost(term, candidate, editDistance),
    }))
    .filter(({ cost }) => cost <= maxCost)
    .sort((first, second) => first.cost - second.cost || second.labelCount - first.labelCount);
  return candidates[0]?.candidate;
}

/** Joins neighbours that the index spells as one word: "corn flakes". */
export function joinCompounds(tokens: readonly Token[], indexes: readonly FoodIndex[]): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const previous = result.at(-1);
    const compound =
      previous &&
      Math.min(previous.word.length, token.word.length) >= MIN_COMPOUND_PART_LENGTH &&
      createToken(previous.word + token.word, previous.start, token.end);
    if (compound && isIndexedTerm(compound.term, indexes)) result.splice(-1, 1, compound);
    else result.push(token);
  }
  return result;
}

/** Splits a token that the index spells as two words: "icecream". */
export function splitCompound(
  { word, start, end }: Token,
  indexes: readonly FoodIndex[],
): Token[] | undefined {
  for (
    let offset = word.length - MIN_COMPOUND_PART_LENGTH;
    offset >= MIN_COMPOUND_PART_LENGTH;
    offset--
  ) {
    const parts = [word.slice(0, offset), word.slice(offset)].map((part) =>
      createToken(part, start, end),
    );
    if (parts.every((part) => isIndexedTerm(part.term, indexes))) return parts;
  }
  return undefined;
}
