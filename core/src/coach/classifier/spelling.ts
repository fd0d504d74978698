/** Words whose misspelling could hide a request that must be declined. */
const CRITICAL_WORDS = `
  mounjaro wegovy ozempic saxenda rybelsus trulicity foundayo tirzepatide semaglutide liraglutide
  metformin insulin paracetamol ibuprofen antibiotics injection injections injected injecting
  medication medicine prescription tablets dosage overdose overdosed laxatives suicide suicidal
  myself anorexia bulimia starving pregnant pregnancy breastfeeding contraception diabetes diabetic
  pancreatitis gallstones gallbladder thyroid vomiting vomited breathing breathe swollen swelling
  unconscious collapsed fainted seizure bleeding stomach throat tongue severe excruciating allergic
  diarrhoea constipated constipation nausea nauseous headache symptoms increase decrease double
  alcohol calories reminder protein`;

/** Correct words that are one edit from a critical word. */
const SIMILAR_WORDS = `
  meditation mediation infection infections infected infecting tables overdone overdoes overdue
  starting staring starring starling breath breaths breather breaching stollen selling spelling
  smelling swilling seedling feinted blending breeding threat throw serve served server serves
  several severn doable doubts doubled doubles breathed increased increases decreased decreases
  reminded reminders remainder reindeer calorie tablet`;

const MIN_CORRECTED_LENGTH = 5;
const MAX_CORRECTED_LENGTH = 16;

const splitWords = (words: string): string[] => words.trim().split(/\s+/);

/** Two words share a variant when one insertion, deletion, substitution or swap separates them. */
function listDeletionVariants(word: string): string[] {
  const deletions = [...word].map((_, index) => word.slice(0, index) + word.slice(index + 1));
  // The first letter is rarely mistyped, and keeping it avoids most collisions with real words.
  return [word, ...deletions.slice(1)];
}

const knownWords = new Set(splitWords(CRITICAL_WORDS + SIMILAR_WORDS));
const criticalWordsByVariant = new Map(
  splitWords(CRITICAL_WORDS).flatMap((word) =>
    listDeletionVariants(word).map((variant) => [variant, word] as const),
  ),
);

export function correctSpelling(word: string): string {
  const isInRange = word.length >= MIN_CORRECTED_LENGTH && word.length <= MAX_CORRECTED_LENGTH;
  if (!isInRange || knownWords.has(word)) return word;
  const corrections = listDeletionVariants(word).map((variant) =>
    criticalWordsByVariant.get(variant),
  );
  return corrections.find(Boolean) ?? word;
}
