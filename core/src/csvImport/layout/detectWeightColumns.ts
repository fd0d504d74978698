import { MEASUREMENT_RANGES } from '../../entities';
import { parseTypedNumber } from '../../numbers';
import { convertKgToPounds, POUNDS_PER_STONE } from '../../units';
import { findWeightUnit, parseWeightCell } from '../cells/weight';
import { hasHeader, hasMatchingSamples, isCounter, type Column } from './columns';
import { isUnrelatedLabel } from './synonyms';

/** An unlabelled column is offered as weights when it is plausible in some unit. */
const UNLABELLED_WEIGHT_RANGE = { min: 7.6, max: convertKgToPounds(MEASUREMENT_RANGES.weight.max) };

const isBodyWeightUnit = (unit: string | undefined): boolean => /^(kg|lb|st)/.test(unit ?? '');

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
  return (
    named.find(({ samples }) => samples.length * 2 >= maxSampleCount) ??
    related.find((column) =>
      hasMatchingSamples(column, (cell) => isBodyWeightUnit(parseWeightCell(cell)?.unit)),
    ) ??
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
  const column = columns.find(({ index }) => index === stones.index + 1);
  if (!column || isUnrelatedLabel(column.label)) return undefined;
  const isPair =
    (findWeightUnit(stones.label) ?? 'st').startsWith('st') &&
    (column.label === '' || findWeightUnit(column.label) === 'lb') &&
    hasMatchingSamples(stones, (cell) => /^[1-3]?\d([.,]0+)?( ?st[a-z]*)?$/i.test(cell)) &&
    hasMatchingSamples(column, (cell) => Number.parseFloat(cell) < POUNDS_PER_STONE);
  return isPair ? column : undefined;
}
