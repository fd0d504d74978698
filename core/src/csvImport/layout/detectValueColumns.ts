import { findDoseUnit, parseDoseAmount } from '../cells/dose';
import { parseStatusWord } from '../cells/status';
import { findWeightUnit } from '../cells/weight';
import type { ColumnMapping, CsvLine } from '../types';
import { hasHeader, hasMatchingSamples, isCounter, type Column } from './columns';
import { findDoseColumn, findDrugNameColumn, hasKnownMedicine } from './detectDoseColumns';
import {
  findPoundsColumn,
  findUnlabelledWeightColumn,
  findWeightColumn,
} from './detectWeightColumns';
import { classifyEntryType, isUnrelatedLabel } from './synonyms';

const hasDigit = (cell: string): boolean => /\d/.test(cell);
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
    if (
      hasHeader(column, 'drugName', 'notes', 'unit', 'source', 'status') ||
      hasMatchingSamples(column, hasDigit)
    )
      return false;
    const isEntryType = (cell: string): boolean =>
      ['weight', 'dose'].includes(classifyEntryType(cell)) &&
      !hasKnownMedicine(cell) &&
      !parseStatusWord(cell) &&
      !isUnitName(cell) &&
      !hasDigit(cell);
    if (column.label === '') return hasMatchingSamples(column, isEntryType);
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
      ? !hasMatchingSamples(column, hasDigit) && !isUnrelatedLabel(column.label)
      : !hasHeader(column, 'notes') && hasMatchingSamples(column, isUnitName),
  );
  units.forEach(reserveColumn);
  let weight = reserveColumn(findWeightColumn(unusedColumns.filter(({ label }) => !type || label)));
  const weightUnit = units.find((column) => hasMatchingSamples(column, findWeightUnit));

  const isValue = (column: Column): boolean =>
    (hasHeader(column, 'value') && column.samples.some(hasDigit)) ||
    (type !== undefined &&
      !column.label &&
      !isCounter(column) &&
      hasMatchingSamples(column, (cell) => /^\d[^:]*$/.test(cell)));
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
          hasMatchingSamples(column, parseDoseAmount),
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
