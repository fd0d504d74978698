import {
  DISTANCE_UNITS,
  HEIGHT_CM_RANGE,
  MEASUREMENT_RANGES,
  REMINDER_KINDS,
  TEXT_SIZES,
  THEME_PREFERENCES,
  TRACKERS,
  VOLUME_UNITS,
  WATER_GOAL_ML_RANGE,
  WEIGHT_UNITS,
  type Profile,
  type TextSize,
} from '@cairnwell/core/entities';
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
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { checkPositive, checkRange, timestampMs } from '../columns';
import { createRecordKeys, fieldMergeColumns, recordColumns } from '../recordColumns';

export const weightUnitEnum = pgEnum('weight_unit', WEIGHT_UNITS);
export const volumeUnitEnum = pgEnum('volume_unit', VOLUME_UNITS);
export const distanceUnitEnum = pgEnum('distance_unit', DISTANCE_UNITS);
export const themeEnum = pgEnum('theme', THEME_PREFERENCES);
export const trackerEnum = pgEnum('tracker', TRACKERS);
export const reminderKindEnum = pgEnum('reminder_kind', REMINDER_KINDS);

export const profiles = pgTable(
  'profiles',
  {
    ...recordColumns,
    ...fieldMergeColumns,
    displayName: text(),
    heightCm: doublePrecision(),
    goalWeightKg: doublePrecision(),
    waterGoalMl: integer().notNull(),
    kcalGoal: integer(),
    proteinGoalG: integer(),
    fibreGoalG: integer(),
    weightUnit: weightUnitEnum().notNull(),
    volumeUnit: volumeUnitEnum().notNull(),
    textSize: integer().$type<TextSize>().notNull(),
    theme: themeEnum().notNull(),
    simpleHome: boolean().notNull(),
    enabledFeatures: trackerEnum().array().notNull(),
    showMedicineInReminders: boolean().notNull(),
    dismissedMilestoneCount: integer(),
    coachConsentAt: timestampMs(),
    maintenanceRange: json().$type<Profile['maintenanceRange']>(),
    progressStartDate: date(),
    weeklyExerciseMinutes: integer(),
    weeklyStrengthSessions: integer(),
    distanceUnit: distanceUnitEnum(),
    discreetMode: boolean().notNull().default(false),
    hideTotalChange: boolean().notNull().default(false),
    tracksPeriodDays: boolean().notNull().default(false),
    reminderRepeatMinutes: integer(),
    dismissedGoalWeightKg: doublePrecision(),
    dismissedReviewDate: date(),
  },
  (table) => [
    ...createRecordKeys(table),
    uniqueIndex().on(table.userId),
    checkRange(table.heightCm, HEIGHT_CM_RANGE),
    checkRange(table.goalWeightKg, MEASUREMENT_RANGES.weight),
    checkRange(table.waterGoalMl, WATER_GOAL_ML_RANGE),
    checkRange(table.textSize, { min: 1, max: TEXT_SIZES.length }),
    ...[table.kcalGoal, table.proteinGoalG, table.fibreGoalG].map(checkPositive),
  ],
);

export const reminderSettings = pgTable(
  'reminder_settings',
  {
    ...recordColumns,
    kind: reminderKindEnum().notNull(),
    enabled: boolean().notNull(),
    times: text().array().notNull(),
    weekdays: integer().array().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    check('weekdays_range', sql`${table.weekdays} <@ array[1, 2, 3, 4, 5, 6, 7]`),
  ],
);
