import { convertWeightCell, findWeightUnit, parseWeightCell } from '../cells/weight';
import { hasHeader, listColumns, type Column } from '../layout/columns';
import { hasBodyWeights } from '../layout/detectWeightColumns';
import { isUnrelatedLabel } from '../layout/synonyms';
import type { CsvTable, ImportRow } from '../types';

/** A smaller difference is the rounding of the same weight in another unit. */
const MIN_DIFFERENCE_KG = 0.5;
/** A larger share is another quantity, such as lean mass or a total loss. */
const MAX_DIFFERENCE_RATIO = 0.15;

function isConflicting(cell: string, column: Column, weightKg: number): boolean {
  const parsed = parseWeightCell(cell);
  if (!parsed || parsed.unit === 'unknown') return false;
  const statedUnit = parsed.unit ?? findWeightUnit(column.label);
  // Whole stones have their pounds in another column.
  if (statedUnit?.startsWith('st') && /^\d+$/.test(cell)) return false;
  return (statedUnit ? [statedUnit] : (['kg', 'lb'] as const)).some((unit) => {
    const differenceKg = Math.abs((convertWeightCell(parsed, unit) ?? 0) - weightKg);
    return differenceKg > MIN_DIFFERENCE_KG && differenceKg < weightKg * MAX_DIFFERENCE_RATIO;
  });
}

/**
 * Returns the numbers of the lines where an unmapped column holds another plausible body weight,
 * which means that the mapping may have chosen the wrong column.
 */
export function findConflictingWeightLines(
  tables: readonly CsvTable[],
  rows: readonly ImportRow[],
): Set<number> {
  const weightKgByLineNumber = new Map(
    rows.flatMap((row) => (row.type === 'weight' ? [[row.lineNumber, row.weightKg] as const] : [])),
  );
  const mappedIndices = new Set(tables.flatMap(({ mapping }) => [mapping.weight, mapping.pounds]));
  return new Set(
    tables.flatMap((table) => {
      if (table.mapping.weight === undefined) return [];
      const columns = listColumns(table).filter(
        (column) =>
          !mappedIndices.has(column.index) &&
          !isUnrelatedLabel(column.label) &&
          (hasHeader(column, 'weight') ||
            /^(kg|lb|st)/.test(findWeightUnit(column.label) ?? '') ||
            hasBodyWeights(column)),
      );
      return table.lines.flatMap(({ lineNumber, cells }) => {
        const weightKg = weightKgByLineNumber.get(lineNumber);
        const hasConflict =
          weightKg &&
          columns.some((column) => isConflicting(cells[column.index] ?? '', column, weightKg));
        return hasConflict ? lineNumber : [];
      });
    }),
  );
}
