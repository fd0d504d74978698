import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ColumnMapping, CsvTable } from '../types';
import { hasHeader, listColumns, listUnmappedColumns, type Column } from './columns';
import { isMedicineColumn } from './detectValueColumns';
import { findPoundsColumn, getQualifier, isQualifiedWeightColumn } from './detectWeightColumns';

/** Further columns stay unmapped, so the review names them. */
const MAX_SERIES_COUNT = 8;

/** Returns one table for each series of `table`: by person, medicine, time of day or unit. */
export function splitIntoSeries(table: CsvTable): CsvTable[] {
  const columns = listColumns(table);
  const mapWeight = (mapping: ColumnMapping, column: Column): CsvTable => ({
    ...table,
    mapping: { ...mapping, weight: column.index, pounds: findPoundsColumn(columns, column)?.index },
  });
  const personColumns = uniqBy(columns.filter(isQualifiedWeightColumn), getQualifier);
  const people = personColumns.slice(0, MAX_SERIES_COUNT);
  if (people[1] && personColumns.some(({ index }) => index === table.mapping.weight))
    return people.map((column) => ({ ...mapWeight(table.mapping, column), person: column.header }));
  const { date, month, year, person, deleted, time, doseTime, status, site, notes } = table.mapping;
  const lineMapping = { date, month, year, person, deleted };
  const doseMapping = { ...lineMapping, time, doseTime, status, site, notes };
  const series = listUnmappedColumns(columns, table.mapping).flatMap((column) => {
    if (isMedicineColumn(column))
      return { ...table, mapping: { ...doseMapping, dose: column.index } };
    if (!hasHeader(column, 'weight') || isQualifiedWeightColumn(column)) return [];
    if (hasHeader(column, 'timeOfDay')) return mapWeight(lineMapping, column);
    // A column in another unit counts only on the lines where those to its left are blank.
    const others = columns.slice(0, column.index).filter((other) => hasHeader(other, 'weight'));
    const lines = table.lines.filter(({ cells }) => others.every(({ index }) => !cells[index]));
    const isUsed = lines.some(({ cells }) => /[1-9]/.test(cells[column.index] ?? ''));
    const isOtherUnit = others[0] && others.every(({ label }) => label !== column.label);
    return isUsed && isOtherUnit ? { ...mapWeight({ ...lineMapping, time }, column), lines } : [];
  });
  return [table, ...series].slice(0, MAX_SERIES_COUNT);
}
