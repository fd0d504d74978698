import { MEASUREMENT_KINDS } from '@cairnwell/core/entities';
import {
  boolean,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { checkPositive, timestampMs } from '../columns';
import { createRecordKeys, provenanceColumns, recordColumns } from '../recordColumns';

export const measurementKindEnum = pgEnum('measurement_kind', MEASUREMENT_KINDS);

export const weightReadings = pgTable(
  'weight_readings',
  {
    ...recordColumns,
    ...provenanceColumns,
    kind: measurementKindEnum().notNull(),
    value: doublePrecision().notNull(),
    correctedValue: doublePrecision(),
    unit: text().notNull(),
    measuredAt: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    originalMeasuredAt: timestampMs(),
    hasTime: boolean().notNull(),
    isEstimate: boolean().notNull(),
    importBatchId: uuid(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...[table.value, table.correctedValue].map(checkPositive),
  ],
);
