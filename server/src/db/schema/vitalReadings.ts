import { GLUCOSE_TIMINGS, VITAL_KINDS, type VitalReading } from '@cairnwell/core/entities';
import { doublePrecision, integer, json, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { checkPositive, timestampMs } from '../columns';
import { createRecordKeys, provenanceColumns, recordColumns } from '../recordColumns';

export const vitalKindEnum = pgEnum('vital_kind', VITAL_KINDS);
export const glucoseTimingEnum = pgEnum('glucose_timing', GLUCOSE_TIMINGS);

export const vitalReadings = pgTable(
  'vital_readings',
  {
    ...recordColumns,
    ...provenanceColumns,
    kind: vitalKindEnum().notNull(),
    value: doublePrecision().notNull(),
    diastolicMmHg: doublePrecision(),
    pulseBpm: doublePrecision(),
    glucoseTiming: glucoseTimingEnum(),
    measuredAt: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    note: text(),
    original: json().$type<VitalReading['original']>(),
  },
  (table) => [
    ...createRecordKeys(table),
    ...[table.value, table.diastolicMmHg, table.pulseBpm].map(checkPositive),
  ],
);
