import { GOAL_FIELDS } from '@cairnwell/core/entities';
import { date, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createRecordKeys, fieldMergeColumns, recordColumns } from '../recordColumns';

export const goalFieldEnum = pgEnum('goal_field', GOAL_FIELDS);

export const goalChanges = pgTable(
  'goal_changes',
  {
    ...recordColumns,
    field: goalFieldEnum().notNull(),
    date: date().notNull(),
    previousValue: integer(),
  },
  (table) => createRecordKeys(table),
);

export const weeklyNotes = pgTable(
  'weekly_notes',
  {
    ...recordColumns,
    ...fieldMergeColumns,
    date: date().notNull(),
    text: text(),
  },
  (table) => createRecordKeys(table),
);
