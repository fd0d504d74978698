import { group } from 'd3-array';
import { findWeightUnit, parseWeightCell } from '../cells/weight';
import type { CsvTable } from '../types';
import { hasHeader, listColumns, type Column } from './columns';
import { isMedicineColumn } from './detectDoseColumns';
import { isDateColumn } from './detectTimeColumns';
import {
  findPoundsColumn,
  getQualifier,
  hasBodyWeights,
  hasPlainWeightHeader,
} from './detectWeightColumns';
import { isUnrelatedLabel } from './synonyms';

const MAX_ADDITIONAL_SERIES_COUNT = 24;

function createWeightSeries(
  table: CsvTable,
  columns: readonly Column[],
  column: Column,
): CsvTable | null {
  const { date, month, year, person, deleted, time, weightTime, weightDate, weight } =
    table.mapping;
  const mainColumn = columns[weight ?? -1];
  const mainDateColumn = columns[weightDate ?? date ?? -1];
  if (!mainColumn || !mainDateColumn) return null;
  const pounds = findPoundsColumn(columns, column)?.index;
  const mapping = {
    date: mainDateColumn.index,
    month,
    year,
    person,
    deleted,
    weight: column.index,
    pounds,
  };
  if (hasHeader(column, 'timeOfDay')) return { ...table, mapping };
  if (getQualifier(column) !== getQualifier(mainColumn)) return null;

  const dateColumn = columns[column.index - mainColumn.index + mainDateColumn.index];
  if (dateColumn && isDateColumn(dateColumn)) {
    // A second block continues the first, unless it covers the same days for someone else.
    const isContinuation = !dateColumn.samples.some((cell) =>
      mainDateColumn.samples.includes(cell),
    );
    return isContinuation ? { ...table, mapping: { ...mapping, date: dateColumn.index } } : null;
  }
  // The same header without a date of its own belongs to a side table, such as milestones.
  if (column.label === mainColumn.label) return null;
  // A column in another unit counts only on the lines where those to its left are blank.
  const lines = table.lines.filter(
    ({ cells }) =>
      !cells[mainColumn.index] &&
      /[1-9]/.test(cells[column.index] ?? '') &&
      !columns
        .slice(0, column.index)
        .some((other) => cells[other.index] && hasHeader(other, 'weight')),
  );
  return lines.length > 0
    ? { ...table, lines, mapping: { ...mapping, time: weightTime ?? time } }
    : null;
}

/** Returns a table for each series that the mapping of `table` leaves out, such as a second medicine. */
function listAdditionalSeries(table: CsvTable): CsvTable[] {
  const columns = listColumns(table);
  const usedIndices = new Set<number | undefined>(Object.values(table.mapping));
  const { date, month, year, person, deleted, time, doseTime } = table.mapping;
  const series: CsvTable[] = [];
  for (const column of columns) {
    if (series.length === MAX_ADDITIONAL_SERIES_COUNT) break;
    if (usedIndices.has(column.index) || column.samples.length === 0) continue;
    if (isMedicineColumn(column)) {
      const mapping = {
        date,
        month,
        year,
        person,
        deleted,
        time: doseTime ?? time,
        dose: column.index,
      };
      series.push({ ...table, mapping });
    } else if (hasHeader(column, 'weight')) {
      const weightSeries = createWeightSeries(table, columns, column);
      if (weightSeries) series.push(weightSeries);
      usedIndices.add(weightSeries?.mapping.pounds);
    }
  }
  return series;
}

/** Returns one table for each series of `table`: by person, by medicine or by time of day. */
export function splitIntoSeries(table: CsvTable): CsvTable[] {
  const columns = listColumns(table);
  const personColumns = columns.filter(
    (column) =>
      (hasHeader(column, 'weight') ||
        ((findWeightUnit(column.label) !== undefined || hasBodyWeights(column)) &&
          !isUnrelatedLabel(column.label))) &&
      column.samples.some(parseWeightCell) &&
      !hasPlainWeightHeader(column),
  );
  const firstColumns = [...group(personColumns, getQualifier).values()].flatMap(
    ([column]) => column ?? [],
  );
  if (
    firstColumns.length < 2 ||
    !firstColumns.some(({ index }) => index === table.mapping.weight)
  ) {
    return [table, ...listAdditionalSeries(table)];
  }
  return firstColumns.slice(0, MAX_ADDITIONAL_SERIES_COUNT).map((column) => ({
    ...table,
    person: column.header,
    mapping: {
      ...table.mapping,
      weight: column.index,
      pounds: findPoundsColumn(columns, column)?.index,
    },
  }));
}
