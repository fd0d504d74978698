/** An edit costs less the more often people make it. */
const EDIT_COSTS = { doubling: 0.4, sound: 0.55, swap: 0.6, omission: 0.7, slip: 0.8, other: 1.1 };
/** Added when the first letters differ. */
const INITIAL_COST = 0.1;
const KEYBOARD = 'qwertyuiop asdfghjkl  zxcvbnm';
/** Between neighbouring keys, as offsets in `KEYBOARD`. */
const KEY_DISTANCES = [1, 10, 11];
const SIMILAR_SOUNDS_PATTERN = /[aeiouy]{2}|[ckq]{2}|[csz]{2}|[gj]{2}|[mn]{2}/;
const VOWEL_MASK = [...'aeiouy'].reduce((mask, vowel) => mask | (1 << vowel.charCodeAt(0)), 0);

function areKeysAdjacent(letter: string, otherLetter = letter): boolean {
  return KEY_DISTANCES.includes(Math.abs(KEYBOARD.indexOf(letter) - KEYBOARD.indexOf(otherLetter)));
}

function getSubstitutionCost(letter: string, targetLetter: string): number {
  if (letter === targetLetter) return 0;
  if (SIMILAR_SOUNDS_PATTERN.test(letter + targetLetter)) return EDIT_COSTS.sound;
  return areKeysAdjacent(letter, targetLetter) ? EDIT_COSTS.slip : EDIT_COSTS.other;
}

/** Returns the cost of omitting or adding `text[index]`: `audibleCost` unless it is nearly silent. */
function getGapCost(text: string, index: number, audibleCost = EDIT_COSTS.omission): number {
  const isInDigraph = SIMILAR_SOUNDS_PATTERN.test(text.substring(index - 1, index + 2));
  if (isInDigraph || text[index] === text[index - 1]) return EDIT_COSTS.doubling;
  return 'aeiouyh'.includes(text.charAt(index)) ? EDIT_COSTS.sound : audibleCost;
}

function getInsertionCost(text: string, index: number): number {
  const isSlip = [-1, 1].some((step) => areKeysAdjacent(text.charAt(index), text[index + step]));
  return getGapCost(text, index, isSlip ? EDIT_COSTS.slip : EDIT_COSTS.other);
}

/** Returns the weighted Damerau-Levenshtein distance of two texts, or `maxCost` if that is less. */
export function calculateTypoCost(text: string, target: string, maxCost: number): number {
  let minCost = maxCost;
  const alignSuffixes = (textIndex: number, targetIndex: number, cost: number): void => {
    if (cost >= minCost) return;
    while (textIndex < text.length && text[textIndex] === target[targetIndex]) {
      textIndex++;
      targetIndex++;
    }
    const letter = text[textIndex];
    const targetLetter = target[targetIndex];
    if (!letter && !targetLetter) minCost = cost;
    if (cost + EDIT_COSTS.doubling >= minCost) return;
    if (letter && targetLetter)
      alignSuffixes(
        textIndex + 1,
        targetIndex + 1,
        cost + getSubstitutionCost(letter, targetLetter),
      );
    if (letter === target[targetIndex + 1] && targetLetter === text[textIndex + 1])
      alignSuffixes(textIndex + 2, targetIndex + 2, cost + EDIT_COSTS.swap);
    if (targetLetter)
      alignSuffixes(textIndex, targetIndex + 1, cost + getGapCost(target, targetIndex));
    if (letter) alignSuffixes(textIndex + 1, targetIndex, cost + getInsertionCost(text, textIndex));
  };
  alignSuffixes(0, 0, text[0] === target[0] ? 0 : INITIAL_COST);
  return minCost;
}

/** Returns a bit for each distinct consonant of `text`. */
export function getConsonantMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << text.charCodeAt(index);
  return mask & ~VOWEL_MASK;
}
