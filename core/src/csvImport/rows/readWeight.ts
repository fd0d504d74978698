import { sumBy } from 'es-toolkit/math/sumBy';
import { MEASUREMENT_RANGES } from '../../entities';
import {
  convertWeightCell,
  findWeightUnit,
  parseWeightCell,
  parseWeightUnit,
  type WeightCell,
} from '../cells/weight';
import { findPreambleWeightUnit } from '../layout/preamble';
import { normalizeLabel } from '../layout/synonyms';
import type { CsvLine, CsvTable, RowProblem, SourceWeightUnit, WeightValue } from '../types';
import {
  getCell,
  getHeader,
  getTimeCell,
  isSplitNumber,
  joinCells,
  memoizeByText,
  type LineEntry,
  type RequestOption,
} from './context';

const INVALID_WEIGHT: RowProblem = { field: 'weight', code: 'invalid_value' };
const MAX_SAME_UNIT_RATIO = 1.7;

interface StatedWeight {
  line: CsvLine;
  text: string;
  cell: WeightCell | null;
  unit: WeightCell['unit'];
}

function convertWeight(
  cell: WeightCell,
  unit: SourceWeightUnit | 'unknown',
): WeightValue | RowProblem {
  if (unit === 'unknown') return { field: 'weight', code: 'unknown_unit' };
  const weightKg = convertWeightCell(cell, unit);
  if (weightKg === null) return INVALID_WEIGHT;
  const { min, max } = MEASUREMENT_RANGES.weight;
  return weightKg >= min && weightKg <= max
    ? { type: 'weight', weightKg }
    : { field: 'weight', code: 'weight_out_of_range' };
}

function listStatedWeights(table: CsvTable, lines: readonly CsvLine[]): StatedWeight[] {
  const findLabelUnit = memoizeByText((text) => findWeightUnit(normalizeLabel(text)));
  const parseUnitCell = memoizeByText(parseWeightUnit);
  const preambleUnit = findPreambleWeightUnit(table.preamble);
  return lines.map((line) => {
    const role =
      getCell(table, line, 'weight') || getCell(table, line, 'pounds') ? 'weight' : 'value';
    const valueCell = getCell(table, line, role);
    const text =
      role === 'weight' && table.mapping.pounds !== undefined
        ? joinCells(
            valueCell.replace(/^(\d+)([.,]0+)?$/, '$1').replace(/\d$/, '$& st') || '? st',
            getCell(table, line, 'pounds').replace(/[^a-z.]$/i, '$& lb'),
          )
        : valueCell;
    const cell = isSplitNumber(table, line, role) ? null : parseWeightCell(text);
    // Beside a dose, the general unit column describes the dose.
    const hasOwnUnitColumn =
      table.mapping.weightUnit !== undefined ||
      (role === 'weight' && table.mapping.dose !== undefined);
    const unit =
      cell?.unit ??
      findLabelUnit(getHeader(table, role)) ??
      parseUnitCell(getCell(table, line, hasOwnUnitColumn ? 'weightUnit' : 'unit')) ??
      findLabelUnit(getCell(table, line, 'unit')) ??
      findLabelUnit(getCell(table, line, 'type')) ??
      preambleUnit;
    return { line, text, cell, unit };
  });
}

/**
 * Gives a bare number the unit of the column's other cells, if they agree. A number that is out of
 * scale with the one above it may be in another unit, so it gets none.
 */
function inheritCommonUnit(weights: readonly StatedWeight[]): readonly StatedWeight[] {
  const statedWeights = weights.filter(({ unit }) => unit && unit !== 'unknown');
  const [first] = statedWeights;
  if (!first || statedWeights.some(({ unit }) => unit !== first.unit)) return weights;
  let previousAmount = Number.parseFloat(first.text);
  return weights.map((weight) => {
    const amount = Number.parseFloat(weight.text);
    const ratio = Math.max(amount / previousAmount, previousAmount / amount);
    if (!weight.cell || weight.unit === 'unknown' || (!weight.unit && ratio > MAX_SAME_UNIT_RATIO))
      return weight;
    previousAmount = amount;
    return weight.unit ? weight : { ...weight, unit: first.unit };
  });
}

/** A spreadsheet saves 14.10 as 14.1. True when ten pounds fit `neighbours` better than one. */
function hasTruncatedPounds(
  { numberText }: WeightCell,
  neighbours: readonly (StatedWeight | undefined)[],
): boolean {
  if (!/[.,]1$/.test(numberText)) return false;
  const neighbourWeightsKg = neighbours.flatMap(
    (weight) => (weight?.cell && convertWeightCell(weight.cell, 'stLb')) ?? [],
  );
  const getDistance = (text: string): number => {
    const weightKg = convertWeightCell({ numberText: text }, 'stLb') ?? 0;
    return sumBy(neighbourWeightsKg, (neighbourKg) => Math.abs(neighbourKg - weightKg));
  };
  return getDistance(`${numberText}0`) < getDistance(numberText);
}

/** True for stones such as 15.2, 14.13, 14.11, whose fractions are more likely pounds. */
function hasAmbiguousStones(weights: readonly StatedWeight[]): boolean {
  const fractions = weights.flatMap(
    ({ cell, unit }) => (unit === 'st' && cell?.numberText.split(/[.,]/)[1]) || [],
  );
  // Beside 15.2, the trailing zero of 14.10 was typed as ten pounds.
  const poundsPattern = fractions.some((text) => text.length === 1) ? /^1[0-3]$/ : /^1[1-3]$/;
  const isMixedWithPairs =
    weights.some(({ cell }) => cell?.poundsText) &&
    weights.some(({ cell }) => cell && !cell.unit && /[.,]/.test(cell.numberText));
  return (
    fractions.some((text) => isMixedWithPairs || poundsPattern.test(text)) &&
    fractions.every((text) => Number(text) <= 13)
  );
}

/** Reads the weight of each of `lines`, all of which have one. */
export function readWeights(
  table: CsvTable,
  lines: readonly CsvLine[],
  requestOption: RequestOption,
): Map<CsvLine, LineEntry<WeightValue>> {
  const weights = inheritCommonUnit(listStatedWeights(table, lines));
  const isStonesAmbiguous = hasAmbiguousStones(weights);

  function readEntry(
    { line, text, cell, unit: knownUnit }: StatedWeight,
    index: number,
  ): LineEntry<WeightValue> {
    const timeCell = getTimeCell(table, line, 'weightTime') || getTimeCell(table, line, 'time');
    if (!cell) return { originalValue: text, timeCell, result: INVALID_WEIGHT };
    const isAmbiguous = knownUnit === 'st' && isStonesAmbiguous && cell.poundsText === undefined;
    const unit = !knownUnit || isAmbiguous ? requestOption('weightUnit', text) : knownUnit;
    if (unit === 'stLb' && hasTruncatedPounds(cell, [weights[index - 1], weights[index + 1]]))
      return { originalValue: text, timeCell, result: INVALID_WEIGHT };
    const unitText =
      unit === 'unknown'
        ? getCell(table, line, 'weightUnit') || getCell(table, line, 'unit')
        : unit?.replace('stLb', 'st lb');
    return {
      originalValue: cell.unit ? text : joinCells(text, unitText),
      timeCell,
      result: unit ? convertWeight(cell, unit) : null,
    };
  }
  return new Map(weights.map((weight, index) => [weight.line, readEntry(weight, index)]));
}
