import { WORKOUT_TYPES, type TrackPoint } from '@cairnwell/core/entities';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  integer,
  json,
  pgEnum,
  pgTable,
} from 'drizzle-orm/pg-core';
import { checkNonNegative, timestampMs } from '../columns';
import { createRecordKeys, provenanceColumns, recordColumns } from '../recordColumns';

export const workoutTypeEnum = pgEnum('workout_type', WORKOUT_TYPES);

export const workouts = pgTable(
  'workouts',
  {
    ...recordColumns,
    ...provenanceColumns,
    type: workoutTypeEnum().notNull(),
    start: timestampMs().notNull(),
    end: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    pausedSec: integer().notNull(),
    distanceM: doublePrecision(),
    savedToHealth: boolean().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    check('end_not_before_start', sql`${table.end} >= ${table.start}`),
    ...[table.pausedSec, table.distanceM].map(checkNonNegative),
  ],
);

export const workoutRoutes = pgTable(
  'workout_routes',
  {
    ...recordColumns,
    points: json().$type<TrackPoint[]>().notNull(),
    byteCount: integer().generatedAlwaysAs(sql`octet_length(points::text)`),
  },
  (table) => createRecordKeys(table),
);
