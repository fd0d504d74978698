import { greatest } from 'd3-array';
import { POUNDS_PER_STONE } from '../../units';
import { findWeightUnit, parseWeightCell } from '../cells/weight';
import { hasHeader, hasSamples, isConstant, isCounter, type Column } from './columns';
import { isUnrelatedLabel } from './synonyms';

/** From a low weight in stones to the highest in pounds. */
const UNLABELLED_WEIGHT_RANGE = { min: 7.6, max: 772 };
const PLAIN_QUALIFIER_PATTERN =
  /^(my|am|pm|g|wt|cw|end|new|now|net)?$|body|mass|gram|record|scale|current|actual|measure|value|week|day|daily|morning|evening|night|weigh|gewicht|poids|peso/;

const isBodyWeightUnit = (unit: string | undefined): boolean => /^(kg|lb|st)/.test(unit ?? '');
const isWholeStones = (cell: string): boolean => /^[1-3]?\d([.,]0+)?( ?st[a-z]*)?$/i.test(cell);
const isWeightText = (cell: string): boolean => /^\d.*(st|lb|kg)/i.test(cell);
const hasUnitInHeader = ({ label }: Column): boolean => isBodyWeightUnit(findWeightUnit(label));
const hasUnitInCells = (column: Column): boolean =>
  hasSamples(column, (cell) => isBodyWeightUnit(parseWeightCell(cell)?.unit));

/** Returns what is left of a weight header without its unit, such as a person's name. */
export function getQualifier({ label }: Column): string {
  return label.replace(/\b(weight|in|and|total|kgs?|kilo\w*|lbs?|pounds|st|stones?)\b| /g, '');
}

/** True when the header has another word, which may name a person, a plan or an earlier weight. */
export function isQualifiedWeightColumn(column: Column): boolean {
  if (isUnrelatedLabel(column.label) || !column.samples.some(parseWeightCell)) return false;
  const isWeight = hasHeader(column, 'weight') || hasUnitInHeader(column) || hasUnitInCells(column);
  return isWeight && !PLAIN_QUALIFIER_PATTERN.test(getQualifier(column));
}

function scoreWeightColumn(column: Column): number {
  // Whole stones stay the same for weeks.
  const isFilledDown = isConstant(column) && !hasSamples(column, isWholeStones);
  const isAggregate = /\btotal\b|\d ?(day|week)/.test(column.label);
  return (isQualifiedWeightColumn(column) ? 0 : 2) - (isFilledDown || isAggregate ? 1 : 0);
}

export function findWeightColumn(columns: Column[]): Column | undefined {
  // The weights of a training log are lifted.
  if (columns.some(({ label }) => /\b(reps|repetitions)\b/.test(label))) return undefined;
  const numeric = columns.filter(({ samples }) => samples.some(parseWeightCell));
  const named = numeric.filter(
    (column) => hasHeader(column, 'weight') && !(isCounter(column) && column.samples[0] === '1'),
  );
  const related = numeric.filter(
    (column) => !isUnrelatedLabel(column.label) && !hasHeader(column, 'notes', 'value'),
  );
  const maxSampleCount = Math.max(...named.map(({ samples }) => samples.filter(Number).length));
  const wellFilled = named.filter(({ samples }) => samples.length * 2 >= maxSampleCount);
  const pounds = numeric.map((column) => findPoundsColumn(named, column));
  const candidates = wellFilled.filter((column) => !pounds.includes(column));
  // Of several units side by side, the leftmost is typed and the others are calculated from it.
  return (
    greatest(candidates, scoreWeightColumn) ??
    related.find(hasUnitInCells) ??
    related.find(hasUnitInHeader) ??
    numeric.find((column) => hasHeader(column, 'dailyWeight')) ??
    columns.find((item) => hasHeader(item, 'weight') && hasSamples(item, isWeightText))
  );
}

export function isUnlabelledWeight(column: Column): boolean {
  const { min, max } = UNLABELLED_WEIGHT_RANGE;
  const isPlausible = (cell: string): boolean => parseFloat(cell) >= min && parseFloat(cell) <= max;
  const samples = column.samples.filter((cell) => Number(cell) !== 0);
  const hasOtherText = column.label !== '' || samples.some((cell) => cell.includes(':'));
  return !hasOtherText && !isCounter(column) && hasSamples({ ...column, samples }, isPlausible);
}

export function findPoundsColumn(columns: Column[], stones: Column): Column | undefined {
  // An empty column, or one that only says "st", may separate the two.
  const column = columns.find(
    ({ index, samples }) => [1, 2].includes(index - stones.index) && /\d/.test(samples.join()),
  );
  if (!column || isUnrelatedLabel(column.label)) return undefined;
  const isPair =
    (findWeightUnit(stones.label) ?? 'st').startsWith('st') &&
    (column.label === '' || findWeightUnit(column.label) === 'lb') &&
    hasSamples(stones, isWholeStones) &&
    hasSamples(column, (cell) => parseFloat(cell.replace(/^[½¼¾]/, '0')) < POUNDS_PER_STONE);
  return isPair ? column : undefined;
}
