import {
  listColumns,
  listUnmappedColumns,
  type Column,
  type CsvTable,
} from '@cairnwell/core/csvImport';
import { importText } from '@/i18n/import';

export function formatColumnName(column: Pick<Column, 'header' | 'index'> | undefined): string {
  if (!column) return importText.mapping.notUsed;
  return column.header || importText.mapping.formatColumnName(column.index + 1);
}

export function listStatusColumnNames(tables: readonly CsvTable[]): string[] {
  const names = tables.flatMap(({ headers, mapping: { status: index } }) =>
    index === undefined ? [] : formatColumnName({ index, header: headers[index] ?? '' }),
  );
  return [...new Set(names)];
}

export function formatSamples({ samples }: Column): string {
  return [...new Set(samples)].slice(0, 2).join(' · ');
}

/** Names the columns that hold data and are not imported. Tables with one header share columns. */
export function formatUnmappedColumns(tables: readonly CsvTable[]): string | null {
  const columns = tables.flatMap((table) => {
    const siblings = tables.filter(({ headers }) => headers === table.headers);
    return listUnmappedColumns(listColumns(table), ...siblings.map(({ mapping }) => mapping));
  });
  const names = [...new Set(columns.map(formatColumnName))];
  return names.length > 0 ? importText.mapping.formatUnmapped(names) : null;
}
