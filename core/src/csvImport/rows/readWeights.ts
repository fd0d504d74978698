import { memoize } from 'es-toolkit/function/memoize';
import { MEASUREMENT_RANGES } from '../../entities';
import { POUNDS_PER_STONE } from '../../units';
import * as weightCell from '../cells/weight';
import { findPreambleWeightUnit } from '../layout/preamble';
import { normalizeLabel } from '../layout/synonyms';
import type { CsvTable } from '../types';
import type { ClassifiedLine } from './classifyLines';
import { getCell, getHeader, isSplitNumber, isZero, joinCells } from './context';
import type { RequestOption, ValueResult } from './context';

const UNMEASURED_PATTERN =
  /\b(goal|target|aim|predicted|projected|forecast|guess|estimated?|average)\b/i;
const UNMEASURED_LABEL_PATTERN = /^(goal|target|predicted|projected|forecast|estimated?|guess)$/i;

/** Returns the weight of each of `lines`, or undefined where it has none. */
export function readWeights(
  table: CsvTable,
  lines: readonly ClassifiedLine[],
  requestOption: RequestOption,
): (ValueResult | undefined)[] {
  const findLabelUnit = memoize((text: string) => weightCell.findWeightUnit(normalizeLabel(text)));
  const parseUnitCell = memoize(weightCell.parseWeightUnit);
  const preambleUnit = findPreambleWeightUnit(table.preamble);
  const weights = lines.map((line) => {
    const [weight, pounds] = [getCell(table, line, 'weight'), getCell(table, line, 'pounds')];
    const role = weight || pounds || line.type !== 'weight' ? 'weight' : 'value';
    let text = getCell(table, line, role);
    if (line.type === 'unrelated' || isZero(text + pounds || '0')) return null;
    if (role === 'weight' && table.mapping.pounds !== undefined)
      text = joinCells(text.replace(/^(\d+)([.,]0+)?$/, '$1 st') || '?', pounds);
    const cell = isSplitNumber(table, line, role) ? null : weightCell.parseWeightCell(text);
    // Beside a dose, the general unit column may describe the dose.
    const parseUnit =
      role === 'weight' && table.mapping.dose !== undefined ? findLabelUnit : parseUnitCell;
    const unit =
      cell?.unit ??
      findLabelUnit(getHeader(table, role)) ??
      parseUnitCell(getCell(table, line, 'weightUnit')) ??
      parseUnit(getCell(table, line, 'unit')) ??
      findLabelUnit(getCell(table, line, 'type')) ??
      preambleUnit;
    return { line, text, cell, unit, fraction: cell?.numberText.split(/[.,]/)[1] ?? '' };
  });
  // A bare number has the unit of the column's other cells, if they agree.
  const units = new Set(weights.flatMap((item) => (item?.unit !== 'unknown' && item?.unit) || []));
  const [commonUnit] = units.size === 1 ? units : [];
  const hasDecimalStones = weights.some(
    (item) => (item?.unit ?? commonUnit) === 'st' && Number(item?.fraction) >= POUNDS_PER_STONE,
  );
  // A spreadsheet saves 14.10 as 14.1, unless the column keeps its zeros.
  const hasPaddedPounds = weights.some((item) => /^(0\d|10)$/.test(item?.fraction ?? ''));

  return weights.map((weight): ValueResult | undefined => {
    if (!weight) return undefined;
    const { line, text, cell, fraction, unit: statedUnit = commonUnit } = weight;
    if (!cell) return { field: 'weight', code: 'invalid_value' };
    const isAmbiguous = statedUnit === 'st' && Number(fraction) > 0 && !hasDecimalStones;
    const unit = !statedUnit || isAmbiguous ? requestOption('weightUnit', text) : statedUnit;
    if (!unit) return null;
    if (unit === 'unknown') return { field: 'weight', code: 'unknown_unit' };
    const value = weightCell.convertWeightCell(cell, unit);
    if (value === null) return { field: 'weight', code: 'invalid_value' };
    const { min, max } = MEASUREMENT_RANGES.weight;
    if (value < min || value > max) return { field: 'weight', code: 'weight_out_of_range' };
    if (unit === 'stLb' && fraction === '1' && !hasPaddedPounds)
      return { type: 'weight', value, cellReason: 'stones' };
    // A label with a cell to its right belongs to that cell, as in a summary box.
    const isOwnLabel = (item: string, index: number): boolean =>
      UNMEASURED_LABEL_PATTERN.test(item) && !line.cells[index + 1];
    const label = line.cells.find(isOwnLabel) ?? line.cells[0];
    const isUnmeasured = UNMEASURED_PATTERN.test(`${text} ${label}`);
    return { type: 'weight', value, cellReason: isUnmeasured ? 'note' : undefined };
  });
}
