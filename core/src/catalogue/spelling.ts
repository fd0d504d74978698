import { listCompletions, type FoodIndex, type FoodLabel } from './foodIndex';
import { createToken, type Token } from './tokens';
import { STOP_WORDS } from './vocabulary';

/** Anything shorter is nearly always the start of a longer word. */
export const MIN_WORD_LENGTH = 3;
const MIN_PHONETIC_PREFIX_LENGTH = 4;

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

function isTransposition(term: string, candidate: string): boolean {
  const index = [...term].findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  const swappedLetters = term.charAt(index + 1) + term.charAt(index);
  return candidate === term.slice(0, index) + swappedLetters + term.slice(index + 2);
}

function calculateCorrectionCost(term: string, candidate: string, editDistance: number): number {
  const cost = editDistance === 2 && isTransposition(term, candidate) ? 1 : editDistance;
  if (getPhoneticKey(term) === getPhoneticKey(candidate)) return cost / 2;
  return term[0] === candidate[0] ? cost : cost + 0.7;
}

/**
 * Returns the indexed terms within `maxCost` of `term`, nearest first. An edit costs 1, or half of
 * that when both terms sound alike.
 */
export function listCorrections(
  term: string,
  maxCost: number,
  indexes: readonly FoodIndex[],
): { term: string; labels: FoodLabel[]; cost: number }[] {
  if (term.length < MIN_WORD_LENGTH || /\d/.test(term)) return [];
  const maxDistance = term.length >= 7 && maxCost > 1 ? 3 : 2;
  return indexes
    .flatMap(({ treesByInitial }) => [...treesByInitial])
    .flatMap(([initial, tree]) => [...tree.fuzzyGet(term, initial === term[0] ? maxDistance : 1)])
    .map(([candidate, [labels, editDistance]]) => ({
      term: candidate,
      labels,
      cost: calculateCorrectionCost(term, candidate, editDistance),
    }))
    .filter(({ cost }) => cost <= maxCost)
    .sort(
      (first, second) => first.cost - second.cost || second.labels.length - first.labels.length,
    );
}

/** Returns the indexed term that a misspelt `prefix` starts: "vegtab". */
export function completeBySound(prefix: string, indexes: readonly FoodIndex[]): string | undefined {
  const key = getPhoneticKey(prefix);
  if (key.length < MIN_PHONETIC_PREFIX_LENGTH) return undefined;
  return listCompletions(prefix.slice(0, MIN_WORD_LENGTH), indexes).find(([term]) =>
    getPhoneticKey(term).startsWith(key),
  )?.[0];
}

/** Joins neighbours that the index spells as one word: "corn flakes". */
export function joinCompounds(tokens: readonly Token[], indexes: readonly FoodIndex[]): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const previous = result.at(-1);
    const compound =
      previous &&
      Math.min(previous.word.length, token.word.length) >= MIN_WORD_LENGTH &&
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
  for (let offset = word.length - MIN_WORD_LENGTH; offset >= MIN_WORD_LENGTH; offset--) {
    const parts = [word.slice(0, offset), word.slice(offset)].map((part) =>
      createToken(part, start, end),
    );
    if (parts.every(({ term }) => isIndexedTerm(term, indexes) || STOP_WORDS.has(term)))
      return parts;
  }
  return undefined;
}
