import { isSameMedicine, UK_MEDICINES } from '../../medication';
import { parseTypedNumber } from '../../numbers';

export type DoseUnit = 'mg' | 'mcg' | 'unknown';

interface DoseAmount {
  amount: number;
  unit: DoseUnit | undefined;
}

/** Joins the cells of several doses that share a line. */
export const DOSE_SEPARATOR = '|';
export const MICROGRAMS_PER_MG = 1000;

const INGREDIENTS = [...new Set(UK_MEDICINES.map(({ ingredient }) => ingredient))];
/** A volume below 1 ml is one injection; any other makes the figure a concentration. */
const CONCENTRATION_PATTERN = /[\d.,]{1,8} ?mg ?\/ ?(?:[1-9][\d.,]{0,4} ?)?ml\b/gi;
const STRENGTH_PATTERN =
  /(\d{1,8}(?:[.,]\d{1,16})?|\B\.\d{1,8}) ?(mgs?|milligrams?|mcg|[µμu]g|micrograms?)\b(?: ?\/ ?0[.,]\d+ ?ml\b)?/gi;
const GENERIC_NAME_PATTERN =
  /\b[a-z]{3,}(azole|statin|formin|pril|sartan|dipine|olol|oxetine|opram|traline|tyline|thyroxine|flozin|gliptin|azide|amol|profen|setron)\b/i;
/** Words that leave the amount beside them as the dose of that line. */
const REMARK_PATTERN =
  /^(taken|took|yes|done|given|injected|doses?|jab|shot|inj|injection|(kwik)?pen|flextouch|tablets?|tabs?|pills?|oral|compounded|generic|sc|subcut|once|weekly|daily|week|wk|day|new|one|first|second|third|last|final|start(ed|er|ing)?|restarted|increased?|decreased?|reduced|moved|upped|switched|changed|stayed|same|maintenance|golden|still|now|only|up|down|left|right|upper|lower|side|l|r|arm|leg|thigh|stomach|tummy|belly|abdomen|approx|about|late|early|days|morning|evening|night|am|pm|st|nd|rd|th|a|at|in|on|of|to)$/i;
/** Words that can precede an amount without being the name of a medicine. */
const NON_NAME_PATTERN =
  /^((?!compounded).*ed|no|not|forgot|next|due|order|bought|buy|plan|maybe|stop|need)$/i;

/** Returns the unit that a header, a unit cell or a suffix names. */
export function findDoseUnit(text: string): DoseUnit | undefined {
  const words = text.toLowerCase().replace(/dose|[^a-zµμ]+/g, ' ');
  if (/\b(mgs?|milligram(me)?s?)\b/.test(words)) return 'mg';
  if (/\b(mcg|ug|micrograms?)\b|[µμ]g/.test(words)) return 'mcg';
  return /\b(clicks?|units|iu|ml)\b/.test(words) ? 'unknown' : undefined;
}

export function parseDoseUnit(text: string): DoseUnit | undefined {
  if (text === '') return undefined;
  return (/\/ ?ml/i.test(text) ? undefined : findDoseUnit(text)) ?? 'unknown';
}

/** Reads "5", "5 mg" or "Mounjaro 5mg". Null unless the cell states exactly one plain amount. */
export function parseDoseAmount(cell: string): DoseAmount | null {
  const text = cell.replace(CONCENTRATION_PATTERN, '');
  const strengths = [...text.matchAll(STRENGTH_PATTERN)];
  const match = strengths[0] ?? /^([\d.,]+) ?([a-z ]*)(?:\([^()]*\))?$/i.exec(text);
  if (!match || strengths.length > 1) return null;
  const prefix = text.slice(0, match.index);
  const isModified = /^[-−] ?$|\d ?([-–/+.,]|to|or) ?$/i.test(prefix);
  if (isModified || /\d ?[x×]( |\d|$)|(\bx|×) ?\d|\b(half|double)\b|½/i.test(text)) return null;
  const amount = parseTypedNumber(match[1] ?? '');
  return amount === null ? null : { amount, unit: parseDoseUnit(match[2]?.trim() ?? '') };
}

export function findIngredient(drugName: string): string | undefined {
  return INGREDIENTS.find((ingredient) => isSameMedicine(drugName, ingredient));
}

/** Returns the highest UK strength of the medicine's ingredient, or Infinity for another medicine. */
export function getMaxStrengthMg(drugName: string): number {
  const ingredient = findIngredient(drugName);
  const medicines = UK_MEDICINES.filter((medicine) => medicine.ingredient === ingredient);
  return ingredient ? Math.max(...medicines.flatMap(({ strengthsMg }) => strengthsMg)) : Infinity;
}

/** Finds the generic name of a common medicine that is no GLP-1 by its stem: "Omeprazole". */
export function findGenericName(text: string): string | undefined {
  return GENERIC_NAME_PATTERN.exec(text)?.[0];
}

/** Returns the brands and ingredients in `text`, as it spells them. */
export function listKnownMedicines(text: string): string[] {
  return (text.match(/[a-z]{6,}/gi) ?? []).filter(findIngredient);
}

/** Returns the cell of a medicine column without its strength, trade mark and outer punctuation. */
export function cleanDrugName(cell: string): string {
  const name = cell
    .replace(CONCENTRATION_PATTERN, ' ')
    .replace(STRENGTH_PATTERN, ' ')
    .replace(/Â?[®™\uFFFD]|\((r|tm)\)/gi, ' ')
    .replace(/\( *\)|\[ *\]/g, ' ')
    .replace(/ +/g, ' ');
  return name
    .replace(/^([ ,;:/|.*"'–—]|[@-] )+|[ ,;:@/|.*"'([–—-]+$/g, '')
    .replace(/^\((.*)\)$/, '$1');
}

/** Returns the medicine in the cell of a dose column, where other words may be remarks. */
export function findDrugNameInDose(cell: string): string | undefined {
  const prefix = cleanDrugName(cell.slice(0, Math.max(cell.search(STRENGTH_PATTERN), 0)));
  const isName = !REMARK_PATTERN.test(prefix) && !NON_NAME_PATTERN.test(prefix);
  if (isName && /^[a-z][a-z\d-]+$/i.test(prefix) && /g\)?$/i.test(cell)) return prefix;
  const [knownName] = listKnownMedicines(cell);
  const isFullName =
    knownName && prefix.replace(/^(compounded|oral|generic) /i, '').startsWith(knownName);
  return isFullName ? prefix : knownName;
}

/**
 * True when the cell of a dose column holds only an amount, a medicine and known remarks. Any other
 * word may change what the amount means: "10mg pen, 30 clicks", "5mg next week".
 */
export function isPlainDoseCell(cell: string): boolean {
  const otherText = cell
    .replace(/(g ?)\([\d.]+ ?(clicks|units|ml)\)$/i, '$1')
    .replace(CONCENTRATION_PATTERN, ' ')
    .replace(STRENGTH_PATTERN, ' ');
  const nameWords = findDrugNameInDose(cell)?.split(/[^a-z]+/i) ?? [];
  return (otherText.match(/[a-z]+|\?/gi) ?? []).every(
    (word) =>
      REMARK_PATTERN.test(word) ||
      findIngredient(word) !== undefined ||
      (nameWords.includes(word) && !NON_NAME_PATTERN.test(word)),
  );
}
