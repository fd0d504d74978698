import { compilePhrases } from './phrases';
import { correctSpelling } from './spelling';
import { IDIOMS } from './vocabulary/idioms';
import { SYNONYMS } from './vocabulary/synonyms';

const LETTERS_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  '@': 'a',
  $: 's',
};

const replacements = [...Object.entries(SYNONYMS), ...Object.entries(IDIOMS)].map(
  ([replacement, phrases]) => ({ replacement, pattern: compilePhrases(phrases, 'g') }),
);

/** Words that interrupt a phrase without changing it: "I wish I could honestly just not exist". */
const FILLER_PATTERN = compilePhrases(
  `just|really|honestly|even|actually|literally|completely|totally|genuinely|basically|simply|ever|
   also|properly|absolutely|quite|pretty|sometimes|often|now|still|all|kinda|kind_of|sort_of|a_bit|
   fucking|effing`,
  'g',
);

function splitTokens(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’`*]/gu, '')
    .replace(/\ba ?& ?e\b/g, 'a and e')
    .replace(
      /(?<=[a-z])(?<!\dst|\dft)[0134@$](?=[a-z])/g,
      (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol,
    )
    .replace(/\b[a-z](?:[ .-][a-z]){3,16}\b/g, (spacedWord) => spacedWord.replace(/[ .-]/g, ''))
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/(?<![\w.])\.(?=\d)/g, '0.')
    .replace(/[!;\n]/g, '.')
    .replace(/[:–—]| - /g, ',');
  return plainText.match(/\d+(?:\.\d+)?|[a-z]+|[.,?]/g) ?? [];
}

/**
 * Returns lower-case words, numbers and `.,?`, each between single spaces, with misspellings
 * corrected, synonyms reduced to one form and harmless idioms replaced.
 */
export function normalizeWording(text: string): string {
  return replacements.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, ` ${replacement}`),
    ` ${splitTokens(text).map(correctSpelling).join(' ')} `,
  );
}

export function removeFillers(text: string): string {
  return text.replace(FILLER_PATTERN, '');
}
