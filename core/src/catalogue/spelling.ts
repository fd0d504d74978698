import { listBucketKeys, listCompletions, type FoodIndex } from './foodIndex';
import { createToken, extractTerms, listJoinedForms, type Token } from './tokens';
import { calculateTypoCost, getConsonantMask } from './typoCost';

/** Anything shorter is nearly always the start of a longer word. */
export const MIN_WORD_LENGTH = 3;
const LENGTH_DIFFERENCES = [0, 1, -1, 2, -2];
const MIN_MISSPELT_PREFIX_LENGTH = 6;
const MAX_PREFIX_COST = 0.6;

export function isIndexedTerm(term: string, indexes: readonly FoodIndex[]): boolean {
  return indexes.some((index) => index.labelsByTerm.has(term));
}

/** Rules out most candidates far sooner than their edit distance would. */
function differInThreeConsonants(consonantMask: number, otherMask: number): boolean {
  let difference = consonantMask ^ otherMask;
  difference &= difference - 1;
  return (difference & (difference - 1)) !== 0;
}

/** Returns the word or whole label nearest to `tokens`, ignoring spaces, if it costs under `maxCost`. */
export function findCorrection(
  tokens: readonly Token[],
  maxCost: number,
  indexes: readonly FoodIndex[],
): { tokens: readonly Token[]; cost: number } | undefined {
  let correction: ReturnType<typeof findCorrection>;
  for (const text of listJoinedForms(tokens)) {
    const mask = getConsonantMask(text);
    const keys = LENGTH_DIFFERENCES.flatMap((step) => listBucketKeys(text, text.length + step));
    for (const { spellingBuckets } of indexes)
      for (const key of keys)
        for (const spelling of spellingBuckets.get(key) ?? []) {
          if (differInThreeConsonants(mask, spelling.consonantMask)) continue;
          const maxTypoCost = (correction?.cost ?? maxCost) - spelling.rarityCost;
          const typoCost = calculateTypoCost(text, spelling.text, maxTypoCost);
          if (typoCost < maxTypoCost)
            correction = { tokens: spelling.tokens, cost: typoCost + spelling.rarityCost };
        }
  }
  return correction;
}

/** Returns the indexed term that a misspelt `prefix` starts: "vegtab". */
export function completeBySound(prefix: string, indexes: readonly FoodIndex[]): string | undefined {
  if (prefix.length < MIN_MISSPELT_PREFIX_LENGTH) return undefined;
  return listCompletions(prefix.slice(0, MIN_WORD_LENGTH), indexes).find(([term]) =>
    LENGTH_DIFFERENCES.map((difference) => term.slice(0, prefix.length + difference)).some(
      (target) => calculateTypoCost(prefix, target, MAX_PREFIX_COST) < MAX_PREFIX_COST,
    ),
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

/** Returns the terms of a `word` that is two known words: "carrotcurry". */
export function splitCompound(word: string, indexes: readonly FoodIndex[]): string[] | undefined {
  for (let offset = word.length - MIN_WORD_LENGTH; offset >= MIN_WORD_LENGTH; offset--) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every((part) => indexes.some((index) => index.spellingsByText.has(part))))
      return extractTerms(parts.join(' '));
  }
  return undefined;
}
