import { SYMPTOMS } from '@cairnwell/core/entities';
import { date, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { checkRange } from '../columns';
import { createRecordKeys, fieldMergeColumns, recordColumns } from '../recordColumns';

export const symptomEnum = pgEnum('symptom', SYMPTOMS);

export const wellbeingCheckins = pgTable(
  'wellbeing_checkins',
  {
    ...recordColumns,
    ...fieldMergeColumns,
    date: date().notNull(),
    mood: integer().notNull(),
    energy: integer().notNull(),
    symptoms: symptomEnum().array().notNull(),
    note: text(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...[table.mood, table.energy].map((column) => checkRange(column, { min: 1, max: 5 })),
  ],
);
