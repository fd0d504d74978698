import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type EnglishProfaneWord,
} from 'obscenity';

/** Listed words that are ordinary in cookery or in talking about health. */
const ALLOWED_WORDS: readonly (EnglishProfaneWord | undefined)[] = [
  'anal',
  'anus',
  'penis',
  'prick',
  'sex',
  'vagina',
];

/** Harmless text that contains a listed word. */
const ALLOWED_TERMS = [
  'assort',
  'cock a leekie',
  'cock-a-leekie',
  'cumin',
  'cummin',
  'cumquat',
  'cumbria',
  'fage',
  'faggots and',
  'faggots in',
  'faggots with',
  'fagioli',
  'fu yung',
  'pissaladi',
  'pork faggot',
  'rape seed',
  'rapeseed',
  'shiitake',
  'spotted dick',
];

const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{
  originalWord: EnglishProfaneWord;
}>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ALLOWED_WORDS.includes(metadata?.originalWord))
  .build();

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
});

/** Returns the first objectionable word of `text`, as it was typed. */
export function findObjectionableWord(text: string): string | undefined {
  // The matcher reads digits as letters, which would refuse a quantity such as "455 g".
  const match = matcher
    .getAllMatches(text, true)
    .find(({ startIndex, endIndex }) => !/\d\d/.test(text.slice(startIndex, endIndex + 1)));
  if (!match) return undefined;
  return [...text.matchAll(/\S+/g)].find(
    (word) => word.index + word[0].length > match.startIndex,
  )?.[0];
}
