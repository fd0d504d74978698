const CHARACTER_NGRAM_LENGTH = 4;
const BIAS_FEATURE = '^';

function listCharacterNgrams(word: string): string[] {
  const paddedWord = `<${word}>`;
  return Array.from(
    { length: paddedWord.length - CHARACTER_NGRAM_LENGTH + 1 },
    (_, index) => `#${paddedWord.slice(index, index + CHARACTER_NGRAM_LENGTH)}`,
  );
}

/**
 * Returns the distinct words, word pairs and character n-grams of normalised `text`. The n-grams
 * relate a misspelt or inflected word to its known forms.
 */
export function listFeatures(text: string): string[] {
  const words = text.trim().split(' ');
  const features = words.flatMap((word, index) => [
    word,
    `${word} ${words[index + 1] ?? '$'}`,
    ...listCharacterNgrams(word),
  ]);
  return [...new Set([BIAS_FEATURE, ...features])];
}
