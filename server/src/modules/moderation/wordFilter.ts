import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type EnglishProfaneWord,
  type MatchPayload,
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

/** Names of foods in which a listed word stands whole. */
const FOOD_NAME_PATTERN =
  /spotted\W+dick|cock\W+a\W+leekie|fu\W+y(o?u|o)ng|\b(fage|cumm?in)\b|rape\W+seed|(arroz|mole|frijol|ajo)(es)?\W+negros?/gi;

/** A British dish and also a slur, so the rest of the post decides. */
const DISH_WORD_PATTERN = /(?<!\b(you|are|all|a bunch of)\W+)\bfaggots?\b/gi;
const DISH_CONTEXT_PATTERN =
  /\b(mash|peas?\b|gravy|pork|liver|offal|onion|potato|chips|sage\b|butcher|bak(e|ing)|oven|food|kcal)/i;

/** What may adjoin a listed word. With any other letters it is part of another word: "Dickson". */
const COMPOUND_PARTS =
  'ass|arse|bag|bat|boy|bull|dip|dog|dumb|face|gob|head|hole|horse|jack|load|mother|shit|shot|star|suck|wad|wipe|wit';
const PREFIX_PATTERN = new RegExp(`^(${COMPOUND_PARTS})*$`, 'i');
/** `[gmt]` is a doubled consonant: "shitty". */
const SUFFIX_PATTERN = new RegExp(
  `^(${COMPOUND_PARTS}|got|ion|ity|o|ography|e)?[gmt]?(e?d|e?rs?|ies?|iest|ing?|y|s*)$`,
  'i',
);
/** No harmless English word contains these. */
const UNAMBIGUOUS_PATTERN = /fuck|cocksuck|(?<!s)nigger|fellatio/i;

const { blacklistedTerms, whitelistedTerms } = new DataSet<{
  originalWord: EnglishProfaneWord;
}>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ALLOWED_WORDS.includes(metadata?.originalWord))
  .build();

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms,
});

function isWholeWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  const matchedText = text.slice(startIndex, endIndex + 1);
  // The matcher reads digits as letters, which would refuse a quantity such as "455 g".
  if (/\d\d/.test(matchedText)) return false;
  const prefix = text.slice(0, startIndex).split(/\P{L}/u).at(-1) ?? '';
  const [suffix = ''] = text.slice(endIndex + 1).split(/\P{L}/u, 1);
  if (UNAMBIGUOUS_PATTERN.test(prefix + matchedText + suffix)) return true;
  const isRepeatedLetter = /^(.)\1*$/i.test(matchedText.slice(-1) + suffix);
  return PREFIX_PATTERN.test(prefix) && (isRepeatedLetter || SUFFIX_PATTERN.test(suffix));
}

function maskMatches(text: string, pattern: RegExp): string {
  return text.replace(pattern, (match) => ' '.repeat(match.length));
}

/** Returns the first objectionable word of `text`, as it was typed. `postText` is its context. */
export function findObjectionableWord(text: string, postText: string): string | undefined {
  let maskedText = maskMatches(text, FOOD_NAME_PATTERN);
  if (DISH_CONTEXT_PATTERN.test(postText)) maskedText = maskMatches(maskedText, DISH_WORD_PATTERN);
  const match = matcher
    .getAllMatches(maskedText, true)
    .find((candidate) => isWholeWord(maskedText, candidate));
  if (!match) return undefined;
  return [...text.matchAll(/\S+/g)].find(
    (word) => word.index + word[0].length > match.startIndex,
  )?.[0];
}
