import { findIngredient } from '../cells/dose';
import { parseBoolean, parseStatusWord } from '../cells/status';
import type { ColumnMapping, CsvSection } from '../types';
import { findBestColumn, hasHeader, hasMatchingSamples, listColumns, type Column } from './columns';
import {
  detectDateColumns,
  detectTimeColumns,
  DOSE_LABEL_PATTERN,
  isDateColumn,
} from './detectTimeColumns';
import { detectValueColumns } from './detectValueColumns';
import { isSynonym } from './synonyms';

function findStatusColumn(columns: readonly Column[]): Column | undefined {
  const isStatus = (cell: string): boolean =>
    (parseStatusWord(cell) ?? parseBoolean(cell)) !== undefined || /^x$/i.test(cell);
  // A yes or no under "Exercise done?" or "Dose increased?" says nothing about taking the dose.
  const doseQuestions = columns.filter(({ label }) =>
    label.split(' ').every((word) => isSynonym(word, 'statusHeaderWord') || findIngredient(word)),
  );
  return (
    doseQuestions.find(
      (column) => hasHeader(column, 'status', 'taken', 'skipped') && column.samples.some(isStatus),
    ) ??
    columns.find(
      (column) =>
        !hasHeader(column, 'notes') &&
        hasMatchingSamples(column, (cell) => cell.split(' ').length <= 2 && parseStatusWord(cell)),
    ) ??
    doseQuestions.find(
      (column) =>
        hasHeader(column, 'dose', 'doseDay') &&
        hasMatchingSamples(column, (cell) => /[^\d.]/.test(cell) && isStatus(cell)),
    )
  );
}

function detectDoseDetailColumns(
  unusedColumns: readonly Column[],
  valueColumn: Column | undefined,
  unitColumn: Column | undefined,
): ColumnMapping {
  const isTabletLabel = (cell: string): boolean => isSynonym(cell.toLowerCase(), 'tablet');
  const tabletCount = unusedColumns.find(
    (column) =>
      hasHeader(column, 'count') &&
      !hasHeader(column, 'derived') &&
      hasMatchingSamples(column, (cell) => /^\d(\D|$)/.test(cell)) &&
      (hasHeader(column, 'takenCount') ||
        [column.label, ...column.samples, ...(unitColumn?.samples ?? [])].some(isTabletLabel)),
  );
  return {
    // A report may put a dose's status where a measurement has its value.
    status: findStatusColumn(valueColumn ? [...unusedColumns, valueColumn] : unusedColumns)?.index,
    tabletCount: tabletCount?.index,
    notes: findBestColumn(
      unusedColumns.filter((column) => hasHeader(column, 'notes')),
      ({ label }) => Number(DOSE_LABEL_PATTERN.test(label)),
    )?.index,
  };
}

/** Proposes a role for each column from its header and its cells. */
export function detectMapping(section: CsvSection): ColumnMapping {
  const columns = listColumns(section).filter(({ samples }) => samples.length > 0);
  const mapping = detectValueColumns(
    columns.filter((column) => !isDateColumn(column)),
    section.lines,
  );
  const getColumn = (index: number | undefined): Column | undefined =>
    columns.find((column) => column.index === index);
  const listUnusedColumns = (): Column[] =>
    columns.filter(({ index }) => !Object.values(mapping).includes(index));

  Object.assign(mapping, detectDateColumns(listUnusedColumns(), mapping));
  Object.assign(mapping, detectTimeColumns(listUnusedColumns(), mapping, section.lines));
  if ((mapping.dose ?? mapping.drugName ?? mapping.type) !== undefined) {
    Object.assign(
      mapping,
      detectDoseDetailColumns(
        listUnusedColumns(),
        getColumn(mapping.value),
        getColumn(mapping.unit),
      ),
    );
  }
  mapping.deleted = columns.find((column) => hasHeader(column, 'deleted'))?.index;
  const nonPersonPattern = mapping.drugName === undefined ? /product|item/ : /product|item|nick/;
  mapping.person = listUnusedColumns().find(
    (column) =>
      hasHeader(column, 'person') ||
      (hasHeader(column, 'name') &&
        !nonPersonPattern.test(column.label) &&
        !hasMatchingSamples(column, (cell) => /\d/.test(cell))),
  )?.index;
  return mapping;
}

/** Returns what `mapping` lacks before any row can be read. */
export function findMissingRole(mapping: ColumnMapping): 'date' | 'value' | null {
  if (mapping.date === undefined) return 'date';
  return (mapping.value ?? mapping.weight ?? mapping.dose ?? mapping.drugName) === undefined
    ? 'value'
    : null;
}
