import { findDoseUnit, listKnownMedicines, parseDoseAmount } from '../cells/dose';
import { parseBoolean, parseStatusWord } from '../cells/status';
import { findBestColumn, hasHeader, hasMatchingSamples, isCounter, type Column } from './columns';
import { isSynonym, isUnrelatedLabel } from './synonyms';

const hasMilligrams = (cell: string): boolean => parseDoseAmount(cell)?.unit === 'mg';
export const hasKnownMedicine = (cell: string): boolean => listKnownMedicines(cell).length > 0;

function scoreDoseColumn(column: Column): number {
  const isInMilligrams =
    findDoseUnit(column.label) === 'mg' || hasMatchingSamples(column, hasMilligrams);
  const isAmount = hasHeader(column, 'doseAmount') || hasKnownMedicine(column.header);
  // A pen's strength and an injection's number are not the amount that was taken.
  const isIndirect =
    hasHeader(column, 'container', 'scheduled') || (!isInMilligrams && isCounter(column));
  const penalty = isIndirect ? 3 : Number(isAmount && hasHeader(column, 'prescribed'));
  return (isInMilligrams ? 4 : 0) + (isAmount ? 2 : 0) - penalty;
}

/** True for a column of amounts under a header such as "Wegovy (mg)". */
export function isMedicineColumn(column: Column): boolean {
  return (
    hasKnownMedicine(column.header) &&
    isSynonym(`${column.label} dose`, 'dose') &&
    column.samples.some(parseDoseAmount)
  );
}

export function findDoseColumn(columns: readonly Column[]): Column | undefined {
  const hasNutrients = columns.some((column) => hasHeader(column, 'nutrient'));
  const candidates = columns.filter((column) => {
    if (isMedicineColumn(column)) return true;
    const isNutrient = hasNutrients && !isSynonym(column.label.replace(/ mc?g\b/, ''), 'dose');
    if (isUnrelatedLabel(column.label) || isNutrient) return false;
    return hasHeader(column, 'dose')
      ? column.samples.some(parseDoseAmount) &&
          (scoreDoseColumn(column) >= 0 ||
            (hasHeader(column, 'doseAmount') && column.samples.length <= 2))
      : !hasHeader(column, 'notes', 'drugName', 'name') &&
          hasMatchingSamples(column, hasMilligrams);
  });
  return findBestColumn(candidates, scoreDoseColumn);
}

export function findDrugNameColumn(
  columns: readonly Column[],
  isDoseOnly: boolean,
): Column | undefined {
  const textual = columns.filter((column) =>
    hasMatchingSamples(
      column,
      (cell) =>
        /[a-z]{2}/i.test(cell) && parseBoolean(cell) === undefined && !parseStatusWord(cell),
    ),
  );
  return (
    textual.find((column) => hasHeader(column, 'drugName')) ??
    textual.find(
      (column) => !hasHeader(column, 'notes') && hasMatchingSamples(column, hasKnownMedicine),
    ) ??
    textual.find(
      (column) => hasHeader(column, 'name', 'type') && column.samples.some(hasKnownMedicine),
    ) ??
    textual.find(
      (column) => hasHeader(column, 'name') && (isDoseOnly || column.samples.some(hasMilligrams)),
    )
  );
}
