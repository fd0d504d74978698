import { parseTypedNumber } from '../numbers';

export interface NumberSpan {
  value: number;
  wordCount: number;
}

const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const MULTIPLIERS = new Map(
  Object.entries({ dozen: 12, hundred: 100, thousand: 1000, million: 1e6 }),
);
const FRACTION_WORDS = new Map(
  Object.entries({
    half: 1 / 2,
    halves: 1 / 2,
    third: 1 / 3,
    thirds: 1 / 3,
    quarter: 1 / 4,
    quarters: 1 / 4,
  }),
);
const FRACTION_SYMBOLS = new Map(
  Object.entries({ '¼': 1 / 4, '½': 1 / 2, '¾': 3 / 4, '⅓': 1 / 3, '⅔': 2 / 3 }),
);

function parseWrittenFraction(word = ''): number | undefined {
  const match = /^(\d+)\/([1-9]\d*)$/.exec(word);
  return match ? Number(match[1]) / Number(match[2]) : FRACTION_SYMBOLS.get(word);
}

/** Reads digits, or words for 0 to 99. */
function readSimpleNumber([word = '', nextWord = '']: readonly string[]): NumberSpan | undefined {
  if (SMALL_NUMBERS.includes(word)) return { value: SMALL_NUMBERS.indexOf(word), wordCount: 1 };
  if (TENS.includes(word)) {
    const tens = (TENS.indexOf(word) + 2) * 10;
    const units = SMALL_NUMBERS.indexOf(nextWord);
    return units >= 1 && units <= 9
      ? { value: tens + units, wordCount: 2 }
      : { value: tens, wordCount: 1 };
  }
  const value = parseTypedNumber(word);
  return value === null ? undefined : { value, wordCount: 1 };
}

/** Reads "two hundred and fifty", "hundred", "two dozen" and the clipped "two fifty grams". */
function readCardinal(words: readonly string[]): NumberSpan | undefined {
  const leading = readSimpleNumber(words);
  const leadingCount = leading?.wordCount ?? 0;
  const multiplier = MULTIPLIERS.get(words[leadingCount] ?? '');
  if (!multiplier) {
    const tens = TENS.includes(words[1] ?? '') ? readSimpleNumber(words.slice(1)) : undefined;
    return leading && tens && leading.value < 10
      ? { value: leading.value * 100 + tens.value, wordCount: 1 + tens.wordCount }
      : leading;
  }
  const value = (leading?.value ?? 1) * multiplier;
  const remainderIndex = leadingCount + (words[leadingCount + 1] === 'and' ? 2 : 1);
  const remainder = multiplier >= 100 ? readCardinal(words.slice(remainderIndex)) : undefined;
  return remainder && remainder.value < multiplier
    ? { value: value + remainder.value, wordCount: remainderIndex + remainder.wordCount }
    : { value, wordCount: leadingCount + 1 };
}

/** Reads the number, in words or digits and with any fraction, at the start of `words`. */
export function readNumber(words: readonly string[]): NumberSpan | undefined {
  const cardinal = readCardinal(words);
  if (!cardinal) {
    const value = FRACTION_WORDS.get(words[0] ?? '') ?? parseWrittenFraction(words[0]);
    return value === undefined ? undefined : { value, wordCount: 1 };
  }
  const { value, wordCount } = cardinal;
  const [first = '', second = '', third = ''] = words.slice(wordCount);
  const denominator = FRACTION_WORDS.get(first);
  if (denominator) return { value: value * denominator, wordCount: wordCount + 1 };
  const writtenFraction = parseWrittenFraction(first);
  if (writtenFraction) return { value: value + writtenFraction, wordCount: wordCount + 1 };
  const addedFraction = first === 'and' && second === 'a' && FRACTION_WORDS.get(third);
  if (addedFraction) return { value: value + addedFraction, wordCount: wordCount + 3 };
  const decimals = first === 'point' && readSimpleNumber([second, third]);
  if (!decimals) return cardinal;
  return {
    value: value + Number(`0.${Math.trunc(decimals.value)}`),
    wordCount: wordCount + 1 + decimals.wordCount,
  };
}
