const MAX_TERM_LENGTH = 30;
const MIN_COMPOUND_PART_LENGTH = 3;
const STOP_WORDS = new Set(['and', 'with', 'the', 'of', 'in']);

/**
 * Returns the distinct terms of a name or query: letters and digits only, so that none is read as
 * `tsquery` syntax. Singular and plural share a term. A change here needs a new import.
 */
export function listSearchTerms(text: string): string[] {
  const words =
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’]/gu, '')
      // Packs and shoppers use both forms of these two.
      .replace(/\bm ?(&|and| ) ?s\b/g, 'marks spencer')
      .replace(/\byogu/g, 'yoghu')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const terms = words
    .filter((word) => !STOP_WORDS.has(word) && word.length <= MAX_TERM_LENGTH)
    .map((word) => word.replace(/(?<=..[^s])s$/, '').replace(/(?<=..[^aeou])y$/, 'ie'));
  return [...new Set(terms)];
}

/** Two terms share a variant when they differ by one edit or by one moved letter. */
export function listDeletionVariants(term: string): string[] {
  const letters = [...term];
  return [
    term,
    ...letters.map((_, deletedIndex) =>
      letters.filter((_, index) => index !== deletedIndex).join(''),
    ),
  ];
}

/** Returns every way to read `term` as two words, since "cornflakes" should find "Corn flakes". */
export function listCompoundSplits(term: string): string[][] {
  const letters = [...term];
  return letters
    .map((_, index) => [letters.slice(0, index).join(''), letters.slice(index).join('')])
    .filter((parts) => parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH));
}
