/** Tests text that `normalizeWording` produced. */
export type Matcher = (text: string) => boolean;

/** Gaps are bounded and stop at a sentence end, so matching is linear in the text length. */
const OPERATOR_PATTERNS = new Map([
  ['..', '(?: (?![.?] )[^ ]+){0,3}?'],
  ['...', '(?: (?![.?] )[^ ]+){0,8}?'],
  ['^', '(?<=^| [.,?])'],
  ['$', '(?= [.,?] | $)'],
]);

function compileSlot(slot: string): string {
  const operatorPattern = OPERATOR_PATTERNS.get(slot);
  if (operatorPattern) return operatorPattern;
  const alternatives = slot
    .replace(/^[!<]|\?$/g, '')
    .replaceAll('.', '\\.')
    .replaceAll('_', ' ')
    .replaceAll('*', '[a-z]{0,16}')
    .replaceAll('#', '\\d[\\d.]{0,8}');
  if (slot.startsWith('!')) return `(?! (?:${alternatives}) )`;
  if (slot.startsWith('<')) return `(?<! (?:${alternatives}))`;
  return `(?: (?:${alternatives})(?= ))${slot.endsWith('?') ? '?' : ''}`;
}

/**
 * Compiles comma-separated phrases. A phrase is a sequence of space-separated slots:
 *
 * - `a|b_c`: the word "a" or the words "b c"; with a trailing `?` the slot is optional
 * - `*`: any letters within a word; `#`: a number
 * - `^`, `$`: the start and the end of a clause
 * - `..`: up to 3 words; `...`: up to 8 words
 * - `!a|b`: the next word is neither; `<a|b`: the previous word is neither
 */
export function compilePhrases(phrases: string, flags = ''): RegExp {
  const sources = phrases
    .replace(/([|!<])\s+/g, '$1')
    .split(',')
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    .map((phrase) => phrase.split(/\s+/).map(compileSlot).join(''));
  return new RegExp(sources.join('|'), flags);
}

export function createMatcher(phrases: string): Matcher {
  const pattern = compilePhrases(phrases);
  return (text) => pattern.test(text);
}

/** Matches text that holds a phrase from every list, in any order. */
export function createConjunction(...phraseLists: string[]): Matcher {
  const matchers = phraseLists.map(createMatcher);
  return (text) => matchers.every((isMatch) => isMatch(text));
}
