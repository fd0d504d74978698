import { boolean, date, integer, pgTable, text, time, uuid } from 'drizzle-orm/pg-core';
import { checkNonNegative, timestampMs } from '../columns';
import { createRecordKeys, recordColumns } from '../recordColumns';

export const appointments = pgTable(
  'appointments',
  {
    ...recordColumns,
    date: date().notNull(),
    time: time(),
    clinician: text(),
    reminderLeadDays: integer(),
    createdAt: timestampMs().notNull(),
  },
  (table) => [...createRecordKeys(table), checkNonNegative(table.reminderLeadDays)],
);

export const reviewQuestions = pgTable(
  'review_questions',
  {
    ...recordColumns,
    text: text().notNull(),
    appointmentId: uuid(),
    isAsked: boolean().notNull(),
    createdAt: timestampMs().notNull(),
  },
  (table) => createRecordKeys(table),
);
