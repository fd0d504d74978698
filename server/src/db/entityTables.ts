import type { EntityName, EntityRecord } from '@cairnwell/core/entities';
import type { PgTable } from 'drizzle-orm/pg-core';
import { customFoods, foodEntries, savedMeals } from './schema/food';
import { importBatches, sourceSettings } from './schema/imports';
import { weightReadings } from './schema/measurements';
import { doseEntries, medicationPlans, supplyPacks } from './schema/medication';
import { workoutRoutes, workouts } from './schema/movement';
import { profiles, reminderSettings } from './schema/settings';
import { waterEntries } from './schema/water';
import { wellbeingCheckins } from './schema/wellbeing';

/** Fails to compile when an entity has no table, or its table lacks one of its fields. */
type EntityTables = { [Name in EntityName]: PgTable & { $inferSelect: EntityRecord<Name> } };

export const entityTables: EntityTables = {
  profile: profiles,
  medicationPlan: medicationPlans,
  importBatch: importBatches,
  doseEntry: doseEntries,
  supplyPack: supplyPacks,
  weightReading: weightReadings,
  sourceSetting: sourceSettings,
  waterEntry: waterEntries,
  foodEntry: foodEntries,
  customFood: customFoods,
  savedMeal: savedMeals,
  workout: workouts,
  workoutRoute: workoutRoutes,
  wellbeingCheckin: wellbeingCheckins,
  reminderSetting: reminderSettings,
};
