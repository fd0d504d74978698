import { parseTypedNumber } from '../../numbers';
import { convertPoundsToKg, convertStonesToKg, POUNDS_PER_STONE } from '../../units';
import type { SourceWeightUnit } from '../types';

export interface WeightCell {
  numberText: string;
  /** The second number of "15 st 4" or "15:4". */
  poundsText?: string;
  unit?: SourceWeightUnit | 'unknown';
}

const GRAMS_PER_KG = 1000;
const UNIT_PATTERNS: readonly (readonly [SourceWeightUnit, RegExp])[] = [
  ['kg', /\b(kgs?|kilos?|kilogram(me)?s?)\b/],
  ['st', /\b(sts?|stones?|stlbs?)\b/],
  ['lb', /\b([li]bs?|pounds?|pn?ds|stlbs?)\b/],
  ['g', /\b(g|gram(me)?s?)\b/],
];
const FRACTIONS: readonly (readonly [RegExp, string])[] = [
  [/ ?½| 1\/2(?!\d)/, '.5'],
  [/ ?¼| 1\/4(?!\d)/, '.25'],
  [/ ?¾| 3\/4(?!\d)/, '.75'],
];
const STONES_AND_POUNDS_PATTERN =
  /^(\d\d?)(?: ?(stones?|sts?|s)(?:\.(?= )|[,:]| and| &)? ?| ?[:/'’-] ?| )(\d{0,2}[.,]?\d+)(?::00)? ?(?:((?:st ?[:/]? ?)?[li]bs?|pounds?)\.?|["”])?$/;
/** A remark in brackets, or trailing emphasis and emoji. */
const SUFFIX_PATTERN = / ?\([^()]*\)$|(?:\uFE0F|[ !*\u2600-\u2BFF\u{1F300}-\u{1FAFF}]){1,12}$/u;
const QUANTITY_PATTERN = /^(-?\d[\d.,]*(?: \d{3})?) ?([a-z%]*)\.?$/;

/** Returns the one weight unit that `text` names, or undefined when it names none or several. */
export function findWeightUnit(text: string): SourceWeightUnit | undefined {
  const words = text.toLowerCase().replace(/weight(in)?|[^a-z]+/g, ' ');
  const units = UNIT_PATTERNS.filter(([, pattern]) => pattern.test(words)).map(([unit]) => unit);
  if (units.join() === 'st,lb') return 'stLb';
  return units.length === 1 ? units[0] : undefined;
}

/** Parses the cell of a unit column, or the suffix of a number. */
export function parseWeightUnit(text: string): WeightCell['unit'] {
  if (text === '') return undefined;
  return (/\/ ?m|[^ -~]/i.test(text) ? undefined : findWeightUnit(text)) ?? 'unknown';
}

export function parseWeightCell(cell: string): WeightCell | null {
  let text = cell.toLowerCase().replace(/\((kgs?|lbs?|st)\)$/, '$1');
  for (const [pattern, decimal] of FRACTIONS) text = text.replace(pattern, decimal);
  text = text.replace(SUFFIX_PATTERN, '');
  // "15st.4" abbreviates the unit, whereas "15st ½" has become "15st.5".
  const pair = STONES_AND_POUNDS_PATTERN.exec(/st\.\d/i.test(cell) ? text.replace('.', ' ') : text);
  const pairUnit = pair?.[2] || pair?.[4] ? 'st' : undefined;
  if (pair?.[1]) return { numberText: pair[1], poundsText: pair[3], unit: pairUnit };
  const [, numberText, unitText = ''] = QUANTITY_PATTERN.exec(text) ?? [];
  return numberText ? { numberText, unit: parseWeightUnit(unitText) } : null;
}

function convertStonesAndPounds(stonesText: string, poundsText = '0'): number | null {
  const stones = parseTypedNumber(stonesText);
  const pounds = parseTypedNumber(poundsText);
  if (stones === null || pounds === null) return null;
  const isValid = Number.isInteger(stones) && pounds < POUNDS_PER_STONE;
  return isValid ? convertStonesToKg(stones, pounds) : null;
}

/** Returns kg, or null when the numbers are not a weight in `unit`. */
export function convertWeightCell(cell: WeightCell, unit: SourceWeightUnit): number | null {
  const { numberText, poundsText } = cell;
  const isStones = unit === 'st' || unit === 'stLb';
  if (poundsText) return isStones ? convertStonesAndPounds(numberText, poundsText) : null;
  if (unit === 'stLb') {
    const [, stonesText = '', remainder] = /^(\d+)(?:[.,](.+))?$/.exec(numberText) ?? [];
    return convertStonesAndPounds(stonesText, remainder);
  }
  const amount = parseTypedNumber(numberText);
  if (amount === null || unit === 'kg') return amount;
  if (unit === 'g') return amount / GRAMS_PER_KG;
  return unit === 'lb' ? convertPoundsToKg(amount) : convertStonesToKg(amount);
}
