import { takeWhile } from 'es-toolkit/array/takeWhile';
import type { Food, Portion } from '../catalogue';
import { findFoodByTerms, type FoodIndex } from '../catalogue/foodIndex';
import { isIndexedTerm, joinCompounds, findCorrection } from '../catalogue/spelling';
import {
  extractTerms,
  joinWords,
  listTerms,
  replaceSynonyms,
  splitTokens,
  type Token,
} from '../catalogue/tokens';
import { STOP_WORDS } from '../catalogue/vocabulary';
import { maskClockTimes } from './clockTimes';
import {
  HESITATIONS,
  KEYWORDS,
  MAIN_MEAL_NAMES,
  NUMBER_HOMOPHONES,
  UNSPECIFIED_FOODS,
  type KeywordKind,
} from './keywords';
import { MEASURES, type Measure } from './measures';
import { readNumber } from './numberWords';

/** A run of tokens with one grammatical role. `isContent` marks a filler that stands for food. */
export type Segment = { tokens: Token[]; isContent?: boolean } & (
  | { kind: 'food'; food: Food }
  | { kind: 'number'; value: number }
  | { kind: 'measure'; measure: Measure }
  | { kind: KeywordKind | 'unknown' }
);

const TYPO_COST_PER_LETTER = 0.14;
const MAX_TYPO_COST = 1.5;
const MAX_SEGMENT_TOKEN_COUNT = 10;
const VERBS_WITH_PREPOSITION = [
  'went',
  'out',
  'go',
  'opted',
  'asked',
  'stopped',
  'switched',
  'myself',
];
const FILLED_DISH_TERMS = extractTerms('sandwich toastie panini pizza omelette');
const VARIETY_TERMS = extractTerms('cheese bean seed grain spice berry fruit nut meat vegetable');
const grammarWords = new Set(
  [...KEYWORDS.keys(), ...MEASURES.keys(), 'point'].flatMap((words) => words.split(' ')),
);

export function isPlural(tokens: readonly Token[]): boolean {
  return /[^su]s$/.test(tokens.at(-1)?.word ?? '');
}

/** Stricter than search, because most unindexed words in a sentence are not misspelt foods. */
function correctToken(token: Token, indexes: readonly FoodIndex[]): Token[] {
  const { word, term } = token;
  const isKnown =
    grammarWords.has(word) ||
    grammarWords.has(term) ||
    isIndexedTerm(term, indexes) ||
    readNumber([word]);
  if (isKnown || word.length < 5) return [token];
  const maxCost = Math.min(MAX_TYPO_COST, word.length * TYPO_COST_PER_LETTER);
  const parts = findCorrection([token], maxCost, indexes)?.tokens ?? [token];
  return replaceSynonyms(parts).map((part) => ({ ...part, start: token.start, end: token.end }));
}

/** Finds "ham and cheese toastie" from "cheese and ham toastie" or "ham cheese toastie". */
function findReorderedDish(
  terms: readonly string[],
  indexes: readonly FoodIndex[],
): Food | undefined {
  const [first, second, dish, ...otherTerms] = terms.filter(
    (term, index) => index !== 1 || term !== 'and',
  );
  if (!first || !second || !dish || otherTerms.length > 0) return undefined;
  return (
    findFoodByTerms([first, 'and', second, dish], indexes) ??
    findFoodByTerms([second, 'and', first, dish], indexes)
  );
}

/** Finds "ham and cheese toastie" from "toastie with ham and cheese". */
function findFilledDish(terms: readonly string[], indexes: readonly FoodIndex[]): Food | undefined {
  const [dish = '', preposition, ...fillings] = terms;
  if (preposition !== 'with' || fillings.length === 0 || !FILLED_DISH_TERMS.includes(dish))
    return undefined;
  return (
    findFoodByTerms([...fillings, dish], indexes) ?? findReorderedDish([...fillings, dish], indexes)
  );
}

function classifyTokens(tokens: Token[], indexes: readonly FoodIndex[]): Segment | undefined {
  const kind = KEYWORDS.get(joinWords(tokens));
  const terms = tokens.map((token) => token.term);
  const namedFood = findFoodByTerms(terms, indexes);
  const isOwnName = namedFood?.group === 'custom' && (kind === 'filler' || kind === 'descriptor');
  if (kind && !isOwnName) return { kind, tokens };
  const measure = MEASURES.get(terms.join(' '));
  if (measure) return { kind: 'measure', measure, tokens };
  const number = readNumber(tokens.map((token) => token.word));
  if (number?.wordCount === tokens.length) return { kind: 'number', value: number.value, tokens };
  const food = namedFood ?? findReorderedDish(terms, indexes) ?? findFilledDish(terms, indexes);
  if (food) return { kind: 'food', food, tokens };
  return tokens.length === 1 ? { kind: 'unknown', tokens } : undefined;
}

/**
 * True when a dish is read as its parts, since the amount is that of the first: "two eggs on toast",
 * "40 g of porridge with milk". A measure that only the dish has keeps it whole: "a can of rum and cola".
 */
function isSplitDish(
  segment: Segment,
  tokensBefore: Token[],
  indexes: readonly FoodIndex[],
): boolean {
  if (segment.kind !== 'food') return false;
  const { food, tokens } = segment;
  const measure = MEASURES.get(
    listTerms(tokensBefore)
      .filter((term) => term !== 'of')
      .pop() ?? '',
  );
  const firstTerms = takeWhile(listTerms(tokens), (term) => !/^(made|with|on|and)$/.test(term));
  const isMeasured = (portion?: Portion): boolean =>
    !!measure?.labels.includes(portion?.label ?? '');
  const firstPortion = findFoodByTerms(firstTerms, indexes)?.defaultSelection.portion;
  if (food.isCombination) return isMeasured(firstPortion) || !food.portions.some(isMeasured);
  const isWeighed = !!measure?.isExact || !!measure?.labels.includes('tin');
  return isWeighed && food.group === 'breadsAndGrains' && / (with|on) /.test(joinWords(tokens));
}

interface SegmentPath {
  score: number;
  segment: Segment;
  next: SegmentPath | undefined;
}

/**
 * Maximises the sum of squared segment lengths, so "fish and chips" stays one food. A tie keeps
 * the longer segment on the right, where the head noun is.
 */
function findBestSegments(tokens: readonly Token[], indexes: readonly FoodIndex[]): Segment[] {
  const paths = new Map<number, SegmentPath>();
  for (let start = tokens.length - 1; start >= 0; start--) {
    const maxLength = Math.min(MAX_SEGMENT_TOKEN_COUNT, tokens.length - start);
    const tokensBefore = tokens.slice(Math.max(start - 2, 0), start);
    for (let length = 1; length <= maxLength; length++) {
      const segment = classifyTokens(tokens.slice(start, start + length), indexes);
      if (!segment || isSplitDish(segment, tokensBefore, indexes)) continue;
      const next = paths.get(start + length);
      const score = (segment.kind === 'unknown' ? 0 : length ** 2) + (next?.score ?? 0);
      if (score > (paths.get(start)?.score ?? -1)) paths.set(start, { score, segment, next });
    }
  }
  const segments: Segment[] = [];
  for (let path = paths.get(0); path; path = path.next) segments.push(path.segment);
  return segments;
}

/** Reads "to eggs" as two eggs, but leaves "went for chips". */
function restoreNumber(segment: Segment, index: number, segments: readonly Segment[]): Segment {
  const value = NUMBER_HOMOPHONES.get(joinWords(segment.tokens));
  if (value === undefined) return segment;
  const previousWords = joinWords(segments[index - 1]?.tokens ?? []);
  const noun = segments
    .slice(index + 1)
    .find(({ kind }) => !['descriptor', 'small', 'large'].includes(kind));
  const isCounted = (noun?.kind === 'food' || noun?.kind === 'measure') && isPlural(noun.tokens);
  return isCounted && !VERBS_WITH_PREPOSITION.includes(previousWords)
    ? { kind: 'number', value, tokens: segment.tokens }
    : segment;
}

/** Keeps the "dessert" of "soup and a dessert" for the user to resolve, but not of "a pear as a snack". */
function restoreUnspecifiedFood(
  segment: Segment,
  index: number,
  segments: readonly Segment[],
): Segment {
  const words = joinWords(segment.tokens);
  if (segment.kind !== 'filler' || !UNSPECIFIED_FOODS.includes(words)) return segment;
  const wordsBefore = joinWords(
    segments.slice(Math.max(index - 3, 0), index).flatMap(({ tokens }) => tokens),
  );
  if (/\b((as|for) (an?|my)( \w+)?|as|for|to|than)$/.test(wordsBefore)) return segment;
  // "Usual" is an adjective in "my usual coffee".
  if (words === 'usual' && segments[index + 1]?.kind === 'food') return segment;
  const isNamedNext = !['and', 'with'].includes(
    segments.slice(index + 1).find(({ kind }) => kind !== 'comma' && kind !== 'filler')?.kind ??
      'and',
  );
  return segments[index - 1]?.kind === 'food' || isNamedNext
    ? { ...segment, isContent: !MAIN_MEAL_NAMES.includes(words) }
    : { kind: 'unknown', tokens: segment.tokens };
}

/** Reads the number of "four cheese pasta" as part of the name, but not of "four cheese scones". */
function restoreVarietyCount(
  segment: Segment,
  index: number,
  segments: readonly Segment[],
): Segment {
  if (segment.kind !== 'number' || segment.value < 3 || segment.value > 7) return segment;
  const nouns = takeWhile(segments.slice(index + 1), ({ kind }) => kind === 'food');
  const [first, ...tokens] = nouns.flatMap((noun) => noun.tokens);
  const isCompound =
    VARIETY_TERMS.includes(first?.term ?? '') && !STOP_WORDS.has(tokens[0]?.word ?? 'a');
  const isCount = isPlural(tokens) && segments[index - 1]?.kind !== 'number';
  return isCompound && !isCount ? { kind: 'descriptor', tokens: segment.tokens } : segment;
}

export function segmentTranscript(transcript: string, indexes: readonly FoodIndex[]): Segment[] {
  const text = maskClockTimes(transcript);
  const spokenTokens = splitTokens(text).filter(({ word }) => !HESITATIONS.includes(word));
  const tokens = joinCompounds(replaceSynonyms(spokenTokens), indexes)
    // A stutter repeats a word; a repeated number can be a name ("50 50 bread").
    .filter(({ word }, index, allTokens) => word !== allTokens[index - 1]?.word || /\d/.test(word))
    .flatMap((token) => correctToken(token, indexes));
  const segments = findBestSegments(tokens, indexes).map(restoreNumber).map(restoreVarietyCount);
  return segments.map(restoreUnspecifiedFood);
}
