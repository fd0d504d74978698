/** Words whose misspelling could hide a message that must be declined. */
const CRITICAL_WORDS = `mounjaro wegovy ozempic saxenda rybelsus tirzepatide semaglutide paracetamol
  injection laxatives suicide suicidal myself anorexia bulimia vomiting unconscious seizure stomach
  excruciating diarrhoea double dosage increase ambulance emergency overdose tongue swollen
  maintenance`.split(/\s+/);

/** Correct words that are one edit from a critical word. */
const SIMILAR_WORDS = new Set([
  'infection',
  'injecting',
  'doable',
  'doubts',
  'doubled',
  'increased',
  'overdone',
]);
const MAX_CORRECTED_LENGTH = 16;

/** Two words share a variant when one insertion, deletion, substitution or swap separates them. */
function listDeletionVariants(word: string): string[] {
  const deletions = [...word].map((_, index) => word.slice(0, index) + word.slice(index + 1));
  // The first letter is rarely mistyped, and keeping it avoids most collisions with real words.
  return [word, ...deletions.slice(1)];
}

const criticalWordsByVariant = new Map(
  CRITICAL_WORDS.flatMap((word) => listDeletionVariants(word).map((variant) => [variant, word])),
);

export function correctSpelling(word: string): string {
  if (word.length > MAX_CORRECTED_LENGTH || SIMILAR_WORDS.has(word)) return word;
  const variants = listDeletionVariants(word);
  return variants.map((variant) => criticalWordsByVariant.get(variant)).find(Boolean) ?? word;
}
