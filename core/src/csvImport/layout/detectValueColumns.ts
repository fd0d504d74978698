import { greatest } from 'd3-array';
import { findDoseUnit, listKnownMedicines, parseDoseAmount } from '../cells/dose';
import { findWeightUnit } from '../cells/weight';
import { parseBoolean, parseStatusWord } from '../cells/words';
import type { ColumnMapping, CsvLine } from '../types';
import { hasHeader, hasSamples, isCounter, listUnmappedColumns, type Column } from './columns';
import { findPoundsColumn, findWeightColumn, isUnlabelledWeight } from './detectWeightColumns';
import { classifyEntryType, isSynonym, isUnrelatedLabel } from './synonyms';

export const isBinaryDigit = (cell: string): boolean => /^[01](\.0)?$/.test(cell);
export const hasDigit = (cell: string): boolean => /\d/.test(cell);
const hasMilligrams = (cell: string): boolean => parseDoseAmount(cell)?.unit === 'mg';
const hasMedicine = (cell: string): boolean => listKnownMedicines(cell).length > 0;
const isUnitName = (cell: string): boolean =>
  /^\D{1,12}$/.test(cell) && (findWeightUnit(cell) ?? findDoseUnit(cell)) !== undefined;
const isName = (cell: string): boolean =>
  /\p{L}{2}/u.test(cell) && parseBoolean(cell) === undefined && !parseStatusWord(cell);

function isTypeColumn(column: Column, lines: readonly CsvLine[], hasValues: boolean): boolean {
  const isEntryType = (cell: string): boolean =>
    !['unknown', hasValues ? 'unknown' : 'unrelated'].includes(classifyEntryType(cell)) &&
    ![hasMedicine, parseStatusWord, isUnitName, hasDigit].some((predicate) => predicate(cell));
  if (column.label === '') return hasSamples(column, isEntryType);
  if (!hasHeader(column, 'type') || hasSamples(column, hasDigit)) return false;
  if (hasHeader(column, 'drugName', 'notes', 'unit', 'source')) return false;
  // An export sorted by type may have its weights far below the samples.
  return [...new Set(lines.map(({ cells }) => cells[column.index] ?? ''))].some(isEntryType);
}

function scoreDoseColumn(column: Column): number {
  const isInMg = findDoseUnit(column.label) === 'mg' || hasSamples(column, hasMilligrams);
  const isAmount = /dos(e|age|is)|amount/.test(column.label) || hasMedicine(column.header);
  // A pen's strength and an injection's number are not the amount that was taken.
  const isIndirect =
    /\b(pen|vial|prescribed)\b/.test(column.label) || hasHeader(column, 'scheduled');
  const isNumber = !isInMg && isCounter(column);
  return (isInMg ? 4 : 0) + (isAmount ? 2 : 0) - (isIndirect || isNumber ? 3 : 0);
}

/** True for a column of amounts under a header such as "Wegovy (mg)". */
export function isMedicineColumn({ header, label, samples }: Column): boolean {
  return hasMedicine(header) && isSynonym(`${label} dose`, 'dose') && samples.some(parseDoseAmount);
}

function findDoseColumn(columns: Column[]): Column | undefined {
  const hasNutrients = columns.some((column) => hasHeader(column, 'nutrient'));
  const candidates = columns.filter((column) => {
    if (isMedicineColumn(column)) return true;
    const isNutrient = hasNutrients && !isSynonym(column.label.replace(/ mc?g\b/, ''), 'dose');
    if (isUnrelatedLabel(column.label) || isNutrient) return false;
    const minScore = column.samples.length > 2 ? 0 : -1;
    return hasHeader(column, 'dose')
      ? column.samples.some(parseDoseAmount) && scoreDoseColumn(column) >= minScore
      : !hasHeader(column, 'notes', 'drugName', 'name') && hasSamples(column, hasMilligrams);
  });
  return greatest(candidates, scoreDoseColumn);
}

function findDrugNameColumn(columns: Column[], isDoseOnly: boolean): Column | undefined {
  const textual = columns.filter((item) => hasSamples(item, isName) && !hasHeader(item, 'notes'));
  const names = textual.filter((column) => hasHeader(column, 'name'));
  return (
    textual.find((column) => hasHeader(column, 'drugName')) ??
    textual.find((column) => hasSamples(column, hasMedicine)) ??
    textual.find((column) => hasHeader(column, 'type') && column.samples.some(hasMedicine)) ??
    names.find(({ samples }) => isDoseOnly || samples.some(hasMilligrams))
  );
}

/** Finds what was measured or taken. `columns` excludes the date columns. */
export function detectValueColumns(columns: Column[], lines: readonly CsvLine[]): ColumnMapping {
  const hasValues = columns.some((column) => hasHeader(column, 'value'));
  const type = columns.find((column) => isTypeColumn(column, lines, hasValues));
  const mapping: ColumnMapping = { type: type?.index };
  const units = listUnmappedColumns(columns, mapping).filter((column) =>
    hasHeader(column, 'unit')
      ? !hasSamples(column, hasDigit) && !isUnrelatedLabel(column.label)
      : !hasHeader(column, 'notes') && hasSamples(column, isUnitName),
  );
  const listUnused = (): Column[] =>
    listUnmappedColumns(columns, mapping).filter((column) => !units.includes(column));
  const isValue = (column: Column): boolean =>
    type && !column.label
      ? !isCounter(column) && hasSamples(column, (cell) => /^\d[^:]*$/.test(cell))
      : hasHeader(column, 'value') && column.samples.some(hasDigit);

  mapping.weight = findWeightColumn(listUnused().filter(({ label }) => !type || label))?.index;
  const weightUnit = units.find(({ samples }) => samples.some(findWeightUnit));
  const hasWeight = mapping.weight !== undefined;
  if (type || (!hasWeight && weightUnit)) mapping.value = listUnused().find(isValue)?.index;
  mapping.dose = findDoseColumn(listUnused())?.index;
  const drugName = findDrugNameColumn(listUnused(), mapping.dose !== undefined && !hasWeight);
  mapping.drugName = drugName?.index;
  if (mapping.value === undefined) {
    const next = listUnused().find(({ index, label }) => !label && index - 1 === drugName?.index);
    if (next && hasSamples(next, parseDoseAmount)) mapping.dose ??= next.index;
    mapping.weight ??= listUnused().find(isUnlabelledWeight)?.index;
  }
  const weight = columns.find(({ index }) => index === mapping.weight);
  if (!weight && mapping.dose === undefined) mapping.value ??= listUnused().find(isValue)?.index;
  const amountRole = mapping.dose === undefined ? 'value' : 'dose';
  const amount = columns.find(({ index }) => index === mapping[amountRole]);
  // A 1 under "Injected", or beside "Wegovy 0.5 mg", is a status and not an amount.
  const isBinary = amount?.samples.every(isBinaryDigit) && amount.samples.some(Number);
  const isFlag = amount && isBinary && !findDoseUnit(amount.label) && units.length === 0;
  const isMgInName = drugName?.samples.every(hasMilligrams) === true;
  if (isFlag && (isMgInName || hasHeader(amount, 'doseMark'))) mapping[amountRole] = undefined;
  if (weight && amount && !weightUnit?.samples.some(findDoseUnit))
    mapping.weightUnit = weightUnit?.index;
  mapping.unit = listUnmappedColumns([weightUnit ?? [], units].flat(), mapping)[0]?.index;
  return { ...mapping, pounds: weight && findPoundsColumn(listUnused(), weight)?.index };
}
