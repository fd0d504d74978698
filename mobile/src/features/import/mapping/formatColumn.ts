import type { Column } from '@cairnwell/core/csvImport';
import { importText } from '@/i18n/import';

export function formatColumnName(column: Column | undefined): string {
  if (!column) return importText.mapping.notUsed;
  return column.header || importText.mapping.formatColumnName(column.index + 1);
}

export function formatSamples({ samples }: Column): string {
  return [...new Set(samples)].slice(0, 2).join(' · ');
}
