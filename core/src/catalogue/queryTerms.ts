import { MAX_NAME_LENGTH } from '../entities/constants';
import { findFoodByTerms, hasEveryTerm, listCompletions, type FoodIndex } from './foodIndex';
import { isDescriptorTerm } from './query';
import {
  completeBySound,
  findCorrection,
  isIndexedTerm,
  joinCompounds,
  splitCompound,
} from './spelling';
import { completeSynonym, listTerms, replaceSynonyms, splitTokens, type Token } from './tokens';
import { STOP_WORDS } from './vocabulary';

/**
 * A correction may cost more for a longer unknown word and for known letters that confirm it, and
 * less beside another unknown word, which suggests another language.
 */
const COST_LIMITS = {
  base: 0.4,
  perLetter: 0.15,
  perKnownLetter: 0.18,
  context: 0.9,
  unknownWord: 0.55,
};
const MAX_COST = 2.3;
/** Allows one edit. */
const MAX_KNOWN_WORDS_COST = 1.05;
const MAX_SPAN_LENGTH = 4;
/** Brackets and a spaced dash introduce a food's details, as "with" does. */
const DETAILS_PATTERN = /\(| - ?(?=\D)/g;
/** The unit of an amount would otherwise start a word: "200g grapes" are not green grapes. */
const UNIT_PATTERN = /(\d) ?(?:x|g|grams?|kg|ml|l|cl|litres?|oz|lb|inch|mg|iu)\b|\bx ?(?=\d)/gi;

interface QueryToken extends Token {
  /** Undefined when the token neither is nor starts a known word. */
  knownTerms?: string[];
}

function classifyToken(token: Token, indexes: readonly FoodIndex[]): QueryToken {
  const { term, word } = token;
  if (isDescriptorTerm(term) || isIndexedTerm(term, indexes) || !/^[a-z]/.test(word))
    return { ...token, knownTerms: [term] };
  // A prefix is not stemmed: "cury" does not start "curiously".
  const knownTerms = listCompletions(word, indexes).length > 0 ? [word] : completeSynonym(word);
  return { ...token, knownTerms };
}

/** True when a label has all of `span`, or when each word is a food: "pear soup" is not pea soup. */
function isPlausible(span: readonly QueryToken[], indexes: readonly FoodIndex[]): boolean {
  const terms = listTerms(span).filter((term) => !STOP_WORDS.has(term));
  return (
    terms.length < 2 ||
    terms.every((term) => findFoodByTerms([term], indexes)) ||
    listCompletions(terms[0] ?? '', indexes).some(([, labels]) =>
      labels.some((label) => hasEveryTerm(label, terms)),
    )
  );
}

function getCostLimit(span: readonly QueryToken[], allTokens: readonly QueryToken[]): number {
  const { base, perLetter, perKnownLetter, context, unknownWord } = COST_LIMITS;
  let [limit, knownLimit] = [base, 0];
  for (const token of allTokens) {
    if (!span.includes(token)) limit -= token.knownTerms ? 0 : unknownWord;
    else if (token.knownTerms) knownLimit += perKnownLetter * token.word.length;
    else limit += perLetter * token.term.length;
  }
  return Math.min(limit + Math.min(knownLimit, context), MAX_COST);
}

/** Corrects the span of `tokens` that is furthest within its cost limit, then those on each side. */
function correctTokens(
  tokens: readonly QueryToken[],
  allTokens: readonly QueryToken[],
  indexes: readonly FoodIndex[],
): string[] {
  let best: { start: number; end: number; margin: number; tokens: readonly Token[] } | undefined;
  for (let start = 0; start < tokens.length; start++)
    for (let end = Math.min(tokens.length, start + MAX_SPAN_LENGTH); end > start; end--) {
      const span = tokens.slice(start, end);
      // A typo that makes another word shows only against the whole query: "red ice".
      const isKnown = span.every((token) => token.knownTerms);
      if (isKnown && (span.length < allTokens.length || isPlausible(span, indexes))) continue;
      const costLimit = isKnown ? MAX_KNOWN_WORDS_COST : getCostLimit(span, allTokens);
      const correction = findCorrection(span, costLimit - (best?.margin ?? 0), indexes);
      if (correction) best = { ...correction, start, end, margin: costLimit - correction.cost };
    }
  if (!best)
    return tokens.flatMap(
      ({ knownTerms, word, term }) =>
        knownTerms ?? splitCompound(word, indexes) ?? completeBySound(word, indexes) ?? term,
    );
  return [
    ...correctTokens(tokens.slice(0, best.start), allTokens, indexes),
    ...listTerms(replaceSynonyms(best.tokens)),
    ...correctTokens(tokens.slice(best.end), allTokens, indexes),
  ];
}

/** Returns the terms of `text` after resolving synonyms, compounds and typos. Punctuation is ",". */
export function resolveQueryTerms(text: string, indexes: readonly FoodIndex[]): string[] {
  const typedTokens = splitTokens(
    text.slice(0, MAX_NAME_LENGTH).replace(DETAILS_PATTERN, ' with ').replace(UNIT_PATTERN, '$1'),
  );
  const tokens = joinCompounds(replaceSynonyms(typedTokens), indexes).map((token) =>
    classifyToken(token, indexes),
  );
  return correctTokens(tokens, tokens, indexes);
}
