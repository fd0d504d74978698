import { MEASUREMENT_RANGES } from '../../entities';
import { parseTypedNumber } from '../../numbers';
import { convertKgToPounds, POUNDS_PER_STONE } from '../../units';
import { findDoseUnit, listKnownMedicines, parseDoseAmount } from '../cells/dose';
import { parseBoolean, parseStatusWord } from '../cells/status';
import { findWeightUnit, parseWeightCell } from '../cells/weight';
import type { ColumnMapping, CsvLine } from '../types';
import { findBestColumn, hasHeader, hasMostly, isCounter, type Column } from './columns';
import { classifyEntryType, isSynonym, isUnrelatedLabel } from './synonyms';

/** An unlabelled column is offered as weights when it is plausible in some unit. */
const UNLABELLED_WEIGHT_RANGE = { min: 7.6, max: convertKgToPounds(MEASUREMENT_RANGES.weight.max) };

const hasDigit = (cell: string): boolean => /\d/.test(cell);
const hasMilligrams = (cell: string): boolean => parseDoseAmount(cell)?.unit === 'mg';
const hasKnownMedicine = (cell: string): boolean => listKnownMedicines(cell).length > 0;
const isBodyWeightUnit = (unit: string | undefined): boolean => /^(kg|lb|st)/.test(unit ?? '');
const isUnitName = (cell: string): boolean =>
  /^\D{1,12}$/.test(cell) && (findWeightUnit(cell) ?? findDoseUnit(cell)) !== undefined;

function findTypeColumn(columns: readonly Column[], lines: readonly CsvLine[]): Column | undefined {
  const hasValueColumn = columns.some((column) => hasHeader(column, 'value'));
  const candidates = [
    ...columns.filter((column) => column.label === '' || hasHeader(column, 'type')),
    ...(hasValueColumn && !columns.some((column) => hasHeader(column, 'weight', 'drugName'))
      ? columns
      : []),
  ];
  return candidates.find((column) => {
    if (hasHeader(column, 'drugName', 'notes', 'unit', 'source') || hasMostly(column, hasDigit))
      return false;
    const isEntryType = (cell: string): boolean =>
      ['weight', 'dose'].includes(classifyEntryType(cell)) &&
      !hasKnownMedicine(cell) &&
      !isUnitName(cell) &&
      !hasDigit(cell);
    if (column.label === '') return hasMostly(column, isEntryType);
    // An export sorted by type may have its weights far below the samples.
    const types = [...new Set(lines.map(({ cells }) => cells[column.index] ?? ''))];
    return (
      types.some(isEntryType) ||
      (hasValueColumn &&
        hasHeader(column, 'type') &&
        types.some((cell) => classifyEntryType(cell) === 'unrelated'))
    );
  });
}

function findWeightColumn(columns: readonly Column[]): Column | undefined {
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
      hasMostly(column, (cell) => isBodyWeightUnit(parseWeightCell(cell)?.unit)),
    ) ??
    related.find(({ label }) => isBodyWeightUnit(findWeightUnit(label))) ??
    numeric.find((column) => hasHeader(column, 'dailyWeight'))
  );
}

function findUnlabelledWeightColumn(columns: readonly Column[]): Column | undefined {
  const isPlausible = (cell: string): boolean => {
    const amount = parseTypedNumber(cell) ?? 0;
    return amount >= UNLABELLED_WEIGHT_RANGE.min && amount <= UNLABELLED_WEIGHT_RANGE.max;
  };
  return columns.find(
    (column) => !column.label && !isCounter(column) && hasMostly(column, isPlausible),
  );
}

function findPoundsColumn(columns: readonly Column[], stones: Column): Column | undefined {
  const column = columns.find(({ index }) => index === stones.index + 1);
  if (!column || isUnrelatedLabel(column.label)) return undefined;
  const isPair =
    (findWeightUnit(stones.label) ?? 'st').startsWith('st') &&
    (column.label === '' || findWeightUnit(column.label) === 'lb') &&
    hasMostly(stones, (cell) => /^[1-3]?\d([.,]0+)?( ?st[a-z]*)?$/i.test(cell)) &&
    hasMostly(column, (cell) => Number.parseFloat(cell) < POUNDS_PER_STONE);
  return isPair ? column : undefined;
}

function scoreDoseColumn(column: Column): number {
  const isInMilligrams = findDoseUnit(column.label) === 'mg' || hasMostly(column, hasMilligrams);
  const isAmount = hasHeader(column, 'doseAmount') || hasKnownMedicine(column.header);
  // A pen's strength and an injection's number are not the amount that was taken.
  const isIndirect =
    hasHeader(column, 'container', 'scheduled') || (!isInMilligrams && isCounter(column));
  return (isInMilligrams ? 4 : 0) + (isAmount ? 2 : 0) - (isIndirect ? 3 : 0);
}

/** True for a column of amounts under a header such as "Wegovy (mg)". */
export function isMedicineColumn(column: Column): boolean {
  return (
    hasKnownMedicine(column.header) &&
    isSynonym(`${column.label} dose`, 'dose') &&
    column.samples.some(parseDoseAmount)
  );
}

function findDoseColumn(columns: readonly Column[]): Column | undefined {
  const hasNutrients = columns.some((column) => hasHeader(column, 'nutrient'));
  const candidates = columns.filter((column) => {
    if (isMedicineColumn(column)) return true;
    const isNutrient = hasNutrients && !isSynonym(column.label.replace(/ mc?g\b/, ''), 'dose');
    if (isUnrelatedLabel(column.label) || isNutrient) return false;
    return hasHeader(column, 'dose')
      ? column.samples.some(parseDoseAmount) &&
          (scoreDoseColumn(column) >= 0 ||
            (hasHeader(column, 'doseAmount') && column.samples.length <= 2))
      : !hasHeader(column, 'notes', 'drugName', 'name') && hasMostly(column, hasMilligrams);
  });
  return findBestColumn(candidates, scoreDoseColumn);
}

function findDrugNameColumn(columns: readonly Column[], isDoseOnly: boolean): Column | undefined {
  const textual = columns.filter((column) =>
    hasMostly(
      column,
      (cell) =>
        /[a-z]{2}/i.test(cell) && parseBoolean(cell) === undefined && !parseStatusWord(cell),
    ),
  );
  return (
    textual.find((column) => hasHeader(column, 'drugName')) ??
    textual.find((column) => !hasHeader(column, 'notes') && hasMostly(column, hasKnownMedicine)) ??
    textual.find(
      (column) => hasHeader(column, 'name', 'type') && column.samples.some(hasKnownMedicine),
    ) ??
    textual.find(
      (column) => hasHeader(column, 'name') && (isDoseOnly || column.samples.some(hasMilligrams)),
    )
  );
}

/** Finds what was measured or taken. `columns` excludes the date columns. */
export function detectValueColumns(
  columns: readonly Column[],
  lines: readonly CsvLine[],
): ColumnMapping {
  let unusedColumns = columns;
  function reserveColumn(column: Column | undefined): Column | undefined {
    unusedColumns = unusedColumns.filter((other) => other !== column);
    return column;
  }

  const type = reserveColumn(findTypeColumn(unusedColumns, lines));
  const units = unusedColumns.filter((column) =>
    hasHeader(column, 'unit')
      ? !hasMostly(column, hasDigit) && !isUnrelatedLabel(column.label)
      : !hasHeader(column, 'notes') && hasMostly(column, isUnitName),
  );
  units.forEach(reserveColumn);
  let weight = reserveColumn(findWeightColumn(unusedColumns.filter(({ label }) => !type || label)));
  const weightUnit = units.find((column) => hasMostly(column, findWeightUnit));

  const isValue = (column: Column): boolean =>
    (hasHeader(column, 'value') && column.samples.some(hasDigit)) ||
    (type !== undefined &&
      !column.label &&
      !isCounter(column) &&
      hasMostly(column, (cell) => /^\d[^:]*$/.test(cell)));
  const isLongLayout =
    type !== undefined || (!weight && units.some(({ samples }) => samples.some(findWeightUnit)));
  let value = isLongLayout ? reserveColumn(unusedColumns.find(isValue)) : undefined;
  let dose = reserveColumn(findDoseColumn(unusedColumns));
  const drugName = reserveColumn(findDrugNameColumn(unusedColumns, dose !== undefined && !weight));
  if (drugName && !dose && !value) {
    dose = reserveColumn(
      unusedColumns.find(
        (column) =>
          !column.label &&
          column.index === drugName.index + 1 &&
          hasMostly(column, parseDoseAmount),
      ),
    );
  }
  if (!weight && !value) weight = reserveColumn(findUnlabelledWeightColumn(unusedColumns));
  if (!weight && !dose) value ??= reserveColumn(unusedColumns.find(isValue));

  const hasOwnWeightUnit =
    weight && (dose ?? value) && weightUnit && !weightUnit.samples.some(findDoseUnit);
  return {
    type: type?.index,
    value: value?.index,
    unit: (hasOwnWeightUnit
      ? units.find((column) => column !== weightUnit)
      : (weightUnit ?? units[0])
    )?.index,
    weight: weight?.index,
    pounds: weight && findPoundsColumn(unusedColumns, weight)?.index,
    weightUnit: hasOwnWeightUnit ? weightUnit.index : undefined,
    dose: dose?.index,
    drugName: drugName?.index,
  };
}
