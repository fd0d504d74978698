import { compilePhrases } from './phrases';
import { correctSpelling } from './spelling';
import { REPLACEMENTS } from './vocabulary';

const replacements = REPLACEMENTS.map(([word, phrases]) => ({
  replacement: word && ` ${word}`,
  pattern: compilePhrases(phrases, 'g'),
}));

function splitTokens(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’`*]/gu, '')
    .replace(/(?<=[a-z])0(?=[a-z]{2})/g, 'o')
    .replace(/\b[a-z](?:[ .-][a-z]){3,16}\b/g, (spacedWord) => spacedWord.replace(/[ .-]/g, ''))
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/(?<![\w.])\.(?=\d)/g, '0.')
    .replace(/(?<=\d)[–-](?=\d)/g, ' to ')
    .replace(/[!;\n]/g, '.')
    .replace(/[:–—]| - /g, ',');
  return plainText.match(/\d+(?:\.\d+)?|[a-z]+|[.,?]/g) ?? [];
}

/** Returns lower-case words, numbers and `.,?`, each between spaces, after `REPLACEMENTS`. */
export function normalizeWording(text: string): string {
  return replacements.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, replacement),
    ` ${splitTokens(text).map(correctSpelling).join(' ')} `,
  );
}
