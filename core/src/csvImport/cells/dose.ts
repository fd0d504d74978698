import { isSameMedicine, UK_MEDICINES } from '../../medication';
import { parseTypedNumber } from '../../numbers';

export type DoseUnit = 'mg' | 'mcg' | 'unknown';

/** Joins the cells of several doses that share a line. */
export const DOSE_SEPARATOR = '|';

const INGREDIENTS = [...new Set(UK_MEDICINES.map(({ ingredient }) => ingredient))];
/** A volume below 1 ml is one injection; any other makes the figure a concentration. */
const CONCENTRATION_PATTERN = /[\d.,]{1,8} ?mg ?\/ ?(?:[1-9][\d.,]{0,4} ?)?ml\b/gi;
const STRENGTH_PATTERN =
  /(\d{1,8}(?:[.,]\d{1,16})?|\B\.\d{1,8}) ?(mgs?|milligrams?|mcg|[µμu]g|micrograms?)\b(?: ?\/ ?0[.,]\d+ ?ml\b)?/gi;
/** Words that describe the product or the act, and leave the amount beside them as the dose. */
const PRODUCT_WORD_PATTERN =
  /\b(taken|took|dose|jab|shot|injection|(kwik)?pen|flextouch|tablets?|oral|compounded|weekly|daily)\b/gi;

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
export function parseDoseAmount(cell: string): { amount: number; unit?: DoseUnit } | null {
  const text = cell.replace(CONCENTRATION_PATTERN, '');
  const strengths = [...text.matchAll(STRENGTH_PATTERN)];
  const match = strengths[0] ?? /^([\d.,]+) ?([a-z ]*)(?:\([^()]*\))?$/i.exec(text);
  if (!match || strengths.length > 1) return null;
  const prefix = text.slice(0, match.index);
  const isModified = /^[-−] ?$|\d ?([-–/+.,]|to|or) ?$|\d[^\w (]$/i.test(prefix);
  if (isModified || /\d ?[x×]( |\d|$)|(\bx|×) ?\d|\b(half|double)\b|½/i.test(text)) return null;
  const amount = parseTypedNumber(match[1] ?? '');
  return amount === null ? null : { amount, unit: parseDoseUnit(match[2]?.trim() ?? '') };
}

export function findIngredient(drugName: string): string | undefined {
  return INGREDIENTS.find((ingredient) => isSameMedicine(drugName, ingredient));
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
    .replace(/[®™]|\((r|tm| *)\)|\[ *\]/gi, ' ')
    .replace(/ +/g, ' ');
  return name
    .replace(/^([ ,;:/|.*"'–—]|[@-] )+|[ ,;:@/|.*"'([–—-]+$/g, '')
    .replace(/^\((.*)\)$/, '$1');
}

/** Splits the words of a dose cell into the medicine, if any, and free text. */
export function splitDoseWords(cell: string): { drugName?: string; hasFreeText: boolean } {
  const words = /^[\d.,]+$/.test(cell) ? '' : cleanDrugName(cell);
  const otherWords = words.replace(PRODUCT_WORD_PATTERN, '').trim();
  const knownNames = listKnownMedicines(cell);
  const isName = /^\D/.test(cell) && /^(?!.*ed$)[A-Z][\w-]+$/.test(otherWords);
  const rest = knownNames.reduce((text, name) => text.replace(name, ''), otherWords);
  return { drugName: isName ? words : knownNames[0], hasFreeText: !isName && /[\w?]/.test(rest) };
}
