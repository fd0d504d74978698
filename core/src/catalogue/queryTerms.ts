import { MAX_NAME_LENGTH } from '../entities/constants';
import { listCompletions, type FoodIndex, type FoodLabel } from './foodIndex';
import { isDescriptorTerm, listContentTerms } from './query';
import {
  completeBySound,
  isIndexedTerm,
  joinCompounds,
  listCorrections,
  MIN_WORD_LENGTH,
  splitCompound,
} from './spelling';
import {
  completeSynonym,
  extractTerms,
  listTerms,
  replaceSynonyms,
  splitTokens,
  type Token,
} from './tokens';

const CORRECTION_COST_PER_LETTER = 0.29;
const MAX_CORRECTION_COST = 2;
const CONTEXT_COST_DISCOUNT = 1;
/** A shorter unknown word is as often another word as a typo: "deal" is not "dal". */
const MIN_RELIABLE_CORRECTION_LENGTH = 6;
/** A shorter prefix is an unfinished word, whatever its context. */
const MIN_CORRECTABLE_PREFIX_LENGTH = 4;
/** Brackets and a spaced dash introduce a food's details, as "with" does. */
const DETAILS_PATTERN = /\(| - ?(?=\D)/g;

function isInContext(labels: readonly FoodLabel[], contextTerms: readonly string[]): boolean {
  return labels.some(({ terms }) => contextTerms.some((term) => terms.includes(term)));
}

/** Prefers a correction that shares a label with one of `contextTerms`: "chocolate darl". */
function correctToken(
  { term, word }: Token,
  maxCost: number,
  contextTerms: readonly string[],
  indexes: readonly FoodIndex[],
): string | undefined {
  const corrections = listCorrections(term, maxCost, indexes);
  const maxContextCost = (corrections[0]?.cost ?? 0) + CONTEXT_COST_DISCOUNT;
  const contextCorrection = corrections
    .filter((correction) => !contextTerms.includes(correction.term))
    .find(({ cost, labels }) => cost <= maxContextCost && isInContext(labels, contextTerms));
  const isTypo = contextTerms.length === 0 || word.length >= MIN_RELIABLE_CORRECTION_LENGTH;
  return contextCorrection?.term ?? (isTypo ? corrections[0]?.term : undefined);
}

function resolveToken(
  token: Token,
  contextTerms: readonly string[],
  indexes: readonly FoodIndex[],
): string[] {
  const { term, word } = token;
  if (term.length < MIN_WORD_LENGTH || isDescriptorTerm(term) || isIndexedTerm(term, indexes))
    return [term];
  const isContextFree = contextTerms.length === 0 || term.length < MIN_CORRECTABLE_PREFIX_LENGTH;
  const isPrefix = listCompletions(term, indexes).some(
    ([, labels]) => isContextFree || isInContext(labels, contextTerms),
  );
  if (isPrefix) return [term];
  const prefix = [term, word].find((text) => listCompletions(text, indexes).length > 0);
  if (prefix) {
    // A typo can start an unrelated word: "frid rice".
    const correction = listCorrections(term, 1, indexes).find(({ labels }) =>
      isInContext(labels, contextTerms),
    );
    return [correction?.term ?? prefix];
  }
  const synonymTerms = completeSynonym(word);
  if (synonymTerms) return synonymTerms;
  const parts = splitCompound(token, indexes);
  const maxCost = parts
    ? 1
    : Math.min(MAX_CORRECTION_COST, term.length * CORRECTION_COST_PER_LETTER);
  const correctedTerm = correctToken(token, maxCost, contextTerms, indexes);
  if (correctedTerm) return extractTerms(correctedTerm);
  return parts ? listTerms(replaceSynonyms(parts)) : [completeBySound(term, indexes) ?? term];
}

/** Returns the terms of `text` after resolving synonyms, compounds and typos. Punctuation is ",". */
export function resolveQueryTerms(text: string, indexes: readonly FoodIndex[]): string[] {
  const typedTokens = splitTokens(
    text.slice(0, MAX_NAME_LENGTH).replace(DETAILS_PATTERN, ' with '),
  );
  const tokens = joinCompounds(replaceSynonyms(typedTokens), indexes);
  return tokens.reduce<string[]>((terms, token, index) => {
    const otherTerms = listContentTerms([...terms, ...listTerms(tokens.slice(index + 1))]);
    return [...terms, ...resolveToken(token, otherTerms, indexes)];
  }, []);
}
