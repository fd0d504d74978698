import {
  ENTRY_SOURCES,
  IMPORT_BATCH_STATUSES,
  IMPORT_KINDS,
  type SourceSetting,
} from '@cairnwell/core/entities';
import { sql } from 'drizzle-orm';
import { boolean, integer, json, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { checkNonNegative, timestampMs } from '../columns';
import { createRecordKeys, recordColumns } from '../recordColumns';

export const entrySourceEnum = pgEnum('entry_source', ENTRY_SOURCES);
export const importBatchStatusEnum = pgEnum('import_batch_status', IMPORT_BATCH_STATUSES);
export const importKindEnum = pgEnum('import_kind', IMPORT_KINDS);

export const importBatches = pgTable(
  'import_batches',
  {
    ...recordColumns,
    fileName: text().notNull(),
    createdAt: timestampMs().notNull(),
    rowsImported: integer().notNull(),
    rowsSkipped: integer().notNull(),
    status: importBatchStatusEnum().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...[table.rowsImported, table.rowsSkipped].map(checkNonNegative),
  ],
);

export const sourceSettings = pgTable(
  'source_settings',
  {
    ...recordColumns,
    source: text().notNull(),
    sourceLabel: text(),
    kind: importKindEnum().notNull(),
    importEnabled: boolean().notNull(),
    disabledPeriods: json().$type<SourceSetting['disabledPeriods']>().notNull().default([]),
    byteCount: integer().generatedAlwaysAs(sql`octet_length(disabled_periods::text)`),
  },
  (table) => createRecordKeys(table),
);
