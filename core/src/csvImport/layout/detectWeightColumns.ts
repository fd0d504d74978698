import { MEASUREMENT_RANGES } from '../../entities';
import { parseTypedNumber } from '../../numbers';
import { convertKgToPounds, POUNDS_PER_STONE } from '../../units';
import { findWeightUnit, parseWeightCell } from '../cells/weight';
import {
  findBestColumn,
  hasHeader,
  hasMatchingSamples,
  isConstant,
  isCounter,
  type Column,
} from './columns';
import { isUnrelatedLabel } from './synonyms';

/** An unlabelled column is offered as weights when it is plausible in some unit. */
const UNLABELLED_WEIGHT_RANGE = { min: 7.6, max: convertKgToPounds(MEASUREMENT_RANGES.weight.max) };
const PLAIN_QUALIFIER_PATTERN =
  /^(my|am|pm|g|wt|cw|end|new|now|net)?$|body|mass|gram|record|scale|current|actual|measure|value|week|day|daily|morning|evening|night|weigh|gewicht|poids|peso/;

/** Returns what is left of a weight header without its unit, such as a person's name. */
export function getQualifier({ label }: Column): string {
  return label.replace(/\b(weight|in|and|total|kgs?|kilo\w*|lbs?|pounds|st|stones?)\b| /g, '');
}

/** False when the header has another word, which may name a person, a plan or an earlier weight. */
export function hasPlainWeightHeader(column: Column): boolean {
  return PLAIN_QUALIFIER_PATTERN.test(getQualifier(column));
}

const isBodyWeightUnit = (unit: string | undefined): boolean => /^(kg|lb|st)/.test(unit ?? '');
const isWholeStones = (cell: string): boolean => /^[1-3]?\d([.,]0+)?( ?st[a-z]*)?$/i.test(cell);

/** True when the cells themselves name a unit of body weight. */
export function hasBodyWeights(column: Column): boolean {
  return hasMatchingSamples(column, (cell) => isBodyWeightUnit(parseWeightCell(cell)?.unit));
}

function scoreWeightColumn(column: Column): number {
  // Whole stones stay the same for weeks.
  const isFilledDown = isConstant(column) && !hasMatchingSamples(column, isWholeStones);
  const isAggregate = /\btotal\b|\d ?(day|week)/.test(column.label);
  return (hasPlainWeightHeader(column) ? 2 : 0) - (isFilledDown || isAggregate ? 1 : 0);
}

export function findWeightColumn(columns: readonly Column[]): Column | undefined {
  if (columns.some((column) => hasHeader(column, 'repetitions'))) return undefined;
  const numeric = columns.filter(({ samples }) => samples.some(parseWeightCell));
  const named = numeric.filter(
    (column) => hasHeader(column, 'weight') && !(isCounter(column) && column.samples[0] === '1'),
  );
  const related = numeric.filter(
    (column) => !isUnrelatedLabel(column.label) && !hasHeader(column, 'notes', 'value'),
  );
  // Of several units side by side, the leftmost is typed and the others are calculated from it.
  const maxSampleCount = Math.max(
    ...named.map(({ samples }) => samples.filter((cell) => /[1-9]/.test(cell)).length),
  );
  const poundsColumns = numeric.map((column) => findPoundsColumn(named, column));
  const candidates = named.filter(
    (column) => column.samples.length * 2 >= maxSampleCount && !poundsColumns.includes(column),
  );
  return (
    findBestColumn(candidates, scoreWeightColumn) ??
    related.find(hasBodyWeights) ??
    related.find(({ label }) => isBodyWeightUnit(findWeightUnit(label))) ??
    numeric.find((column) => hasHeader(column, 'dailyWeight'))
  );
}

export function findUnlabelledWeightColumn(columns: readonly Column[]): Column | undefined {
  const isPlausible = (cell: string): boolean => {
    const amount = parseTypedNumber(cell) ?? 0;
    return amount >= UNLABELLED_WEIGHT_RANGE.min && amount <= UNLABELLED_WEIGHT_RANGE.max;
  };
  return columns.find(
    (column) => !column.label && !isCounter(column) && hasMatchingSamples(column, isPlausible),
  );
}

export function findPoundsColumn(columns: readonly Column[], stones: Column): Column | undefined {
  // An empty column, or one that only says "st", may separate the two.
  const column = columns.find(
    ({ index, samples }) =>
      [1, 2].includes(index - stones.index) && samples.some((cell) => /\d/.test(cell)),
  );
  if (!column || isUnrelatedLabel(column.label)) return undefined;
  const isPair =
    (findWeightUnit(stones.label) ?? 'st').startsWith('st') &&
    (column.label === '' || findWeightUnit(column.label) === 'lb') &&
    hasMatchingSamples(stones, isWholeStones) &&
    hasMatchingSamples(column, (cell) => Number.parseFloat(cell) < POUNDS_PER_STONE);
  return isPair ? column : undefined;
}
