import { SYMPTOM_SEVERITIES, SYMPTOMS } from '@cairnwell/core/entities';
import { boolean, date, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { checkRange, timestampMs } from '../columns';
import { createRecordKeys, fieldMergeColumns, recordColumns } from '../recordColumns';
import { entrySourceEnum } from './imports';

export const symptomEnum = pgEnum('symptom', SYMPTOMS);
export const symptomSeverityEnum = pgEnum('symptom_severity', SYMPTOM_SEVERITIES);

export const wellbeingCheckins = pgTable(
  'wellbeing_checkins',
  {
    ...recordColumns,
    ...fieldMergeColumns,
    date: date().notNull(),
    mood: integer(),
    energy: integer(),
    appetite: integer(),
    foodNoise: integer(),
    isPeriodDay: boolean().notNull().default(false),
    symptoms: symptomEnum().array().notNull(),
    note: text(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...[table.mood, table.energy, table.appetite, table.foodNoise].map((column) =>
      checkRange(column, { min: 1, max: 5 }),
    ),
  ],
);

export const symptomEntries = pgTable(
  'symptom_entries',
  {
    ...recordColumns,
    symptom: symptomEnum().notNull(),
    customSymptomId: uuid(),
    severity: symptomSeverityEnum(),
    at: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    hasTime: boolean().notNull(),
    note: text(),
    source: entrySourceEnum().notNull(),
    importBatchId: uuid(),
  },
  (table) => createRecordKeys(table),
);

export const customSymptoms = pgTable(
  'custom_symptoms',
  {
    ...recordColumns,
    name: text().notNull(),
    isRetired: boolean().notNull(),
  },
  (table) => createRecordKeys(table),
);
