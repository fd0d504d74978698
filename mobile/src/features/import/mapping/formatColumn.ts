import type { Column, ColumnAmbiguity } from '@cairnwell/core/csvImport';
import { importText } from '@/i18n/import';

export function formatColumnName(column: Column | undefined): string {
  if (!column) return importText.mapping.notUsed;
  return column.header || importText.mapping.formatColumnName(column.index + 1);
}

export function formatSamples({ samples }: Column): string {
  return [...new Set(samples)].slice(0, 2).join(' · ');
}

export function formatAmbiguity({ quantity, mappedColumn, otherColumn }: ColumnAmbiguity): string {
  const formatName = (column: Column): string =>
    column.header && mappedColumn.header === otherColumn.header
      ? importText.mapping.formatNumberedHeader(column.header, column.index + 1)
      : formatColumnName(column);
  return importText.mapping.formatAmbiguity(
    quantity,
    formatName(mappedColumn),
    formatName(otherColumn),
  );
}
