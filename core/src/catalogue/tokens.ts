import { splitList, STOP_WORDS, SYNONYMS } from './vocabulary';

export interface Token {
  /** Lower case, without accents or apostrophes. Every punctuation mark becomes ",". */
  word: string;
  /** The stem of `word`; singular and plural share it. */
  term: string;
  /** Offsets into the source text. */
  start: number;
  end: number;
}

const NUMBER_PATTERN = /\d+\/\d+|(?:\d+(?:[.,]\d+)*|\B\.\d+)(?: ?(?:%|per ?cent))?|[¼½¾⅓⅔]/;
const WORD_PATTERN = /[a-zÀ-ÖØ-öø-\u1fff\u3040-\udfff]+(?:['’][a-z]+)?/;
const TOKEN_PATTERN = new RegExp(
  `${NUMBER_PATTERN.source}|${WORD_PATTERN.source}|[&+,.;:!?\n]`,
  'gi',
);
const MAX_SYNONYM_WORD_COUNT = 3;

function stemWord(word: string): string {
  if (word.length <= 3 || !/[sey]$/.test(word)) return word;
  return word
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/(..o|sh|ss|x)es$/, '$1')
    .replace(/([^su])s$/, '$1')
    .replace(/(..)ie$|(..[^aeou])y$/, '$1$2i')
    .replace(/che$/, 'ch');
}

export function createToken(word: string, start: number, end: number): Token {
  return { word, term: stemWord(word), start, end };
}

function normalizeWord(text: string): string {
  if (/^[a-z]+$/i.test(text)) return text.toLowerCase();
  if (text === '&' || text === '+') return 'and';
  if (/^[,.;:!?\n]$/.test(text)) return ',';
  const accentedWord = text.toLowerCase().normalize('NFD').replace(/['’]/g, '');
  const word = accentedWord.replace(/[\u0300-\u036f]/g, '').replace(/ ?per ?cent/, '%');
  // The accent keeps "thé" from being a stop word; decomposed, it still has the prefix "the".
  return STOP_WORDS.has(word) ? accentedWord : word;
}

export function splitTokens(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) =>
    createToken(normalizeWord(match[0]), match.index, match.index + match[0].length),
  );
}

export function joinWords(tokens: readonly Token[]): string {
  return tokens.map((token) => token.word).join(' ');
}

/** Returns `tokens` without spaces, as written and as stems. */
export function listJoinedForms(tokens: readonly Token[]): string[] {
  const text = tokens.reduce((letters, { word }) => letters + word, '');
  const stem = tokens.reduce((letters, { term }) => letters + term, '');
  return text === stem ? [text] : [text, stem];
}

const replacementsBySynonym = new Map(
  Object.entries(SYNONYMS).flatMap(([replacement, list]) =>
    splitList(list).map((synonym) => [synonym, replacement] as const),
  ),
);
const synonymFirstTerms = new Set(
  Array.from(replacementsBySynonym.keys(), (synonym) => stemWord(synonym.replace(/ .*/, ''))),
);

export function isSynonymStart({ term }: Token): boolean {
  return synonymFirstTerms.has(term);
}

function findReplacement(words: string): string | undefined {
  const replacement = replacementsBySynonym.get(words);
  if (replacement) return replacement;
  const singular =
    replacementsBySynonym.get(words.replace(/s$/, '')) ??
    replacementsBySynonym.get(words.replace(/ies$/, 'y'));
  return singular && `${singular}s`;
}

/** Returns the catalogue's terms for a partly typed synonym: "yogu". */
export function completeSynonym(prefix: string): string[] | undefined {
  for (const [synonym, replacement] of replacementsBySynonym)
    if (synonym.startsWith(prefix) && !synonym.includes(' ')) return extractTerms(replacement);
  return undefined;
}

/** Replaces each synonym, longest first. The new tokens keep the source offsets. */
export function replaceSynonyms(tokens: readonly Token[]): Token[] {
  let nextIndex = 0;
  return tokens.flatMap((token, index) => {
    if (index < nextIndex) return [];
    // A final "n" is the start of a word being typed, and not "and".
    const isFinalLetter = token.word.length === 1 && index === tokens.length - 1;
    if (isFinalLetter || !isSynonymStart(token)) return [token];
    for (let wordCount = MAX_SYNONYM_WORD_COUNT; wordCount > 0; wordCount--) {
      const span = tokens.slice(index, index + wordCount);
      const replacement = findReplacement(joinWords(span));
      if (!replacement) continue;
      nextIndex = index + span.length;
      const { end } = span.at(-1) ?? token;
      return replacement.split(' ').map((word) => createToken(word, token.start, end));
    }
    return [token];
  });
}

/** Returns the terms of `tokens`, without punctuation. */
export function listTerms(tokens: readonly Token[]): string[] {
  return tokens.map((token) => token.term).filter((term) => term !== ',');
}

export function extractTerms(text: string): string[] {
  return listTerms(replaceSynonyms(splitTokens(text)));
}
