import { DRINK_ML_RANGE } from '@cairnwell/core/entities';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { checkRange, timestampMs } from '../columns';
import { createRecordKeys, recordColumns } from '../recordColumns';
import { entrySourceEnum } from './imports';

export const waterEntries = pgTable(
  'water_entries',
  {
    ...recordColumns,
    ml: integer().notNull(),
    at: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    source: entrySourceEnum().notNull(),
    name: text(),
    createdAt: timestampMs(),
  },
  (table) => [...createRecordKeys(table), checkRange(table.ml, DRINK_ML_RANGE)],
);
