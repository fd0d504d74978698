import { WORKOUT_TYPES, type TrackPoint, type Workout } from '@cairnwell/core/entities';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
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
    activityName: text(),
    isDistancePartial: boolean().notNull().default(false),
    isSeparate: boolean().notNull().default(false),
    exercises: json().$type<Workout['exercises']>().notNull().default([]),
    original: json().$type<Workout['original']>(),
    savedToHealth: boolean().notNull(),
    byteCount: integer().generatedAlwaysAs(sql`octet_length(exercises::text)`),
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

export const customExercises = pgTable(
  'custom_exercises',
  {
    ...recordColumns,
    name: text().notNull(),
    isRetired: boolean().notNull(),
  },
  (table) => createRecordKeys(table),
);

export const dailySteps = pgTable(
  'daily_steps',
  {
    ...recordColumns,
    date: date().notNull(),
    stepCount: integer().notNull(),
  },
  (table) => [...createRecordKeys(table), checkNonNegative(table.stepCount)],
);
