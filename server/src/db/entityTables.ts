import type { EntityName, EntityRecord } from '@cairnwell/core/entities';
import type { PgTable } from 'drizzle-orm/pg-core';
import { appointments, reviewQuestions } from './schema/appointments';
import { customFoods, drinkPresets, foodEntries, privateRecipes, savedMeals } from './schema/food';
import { importBatches, sourceSettings } from './schema/imports';
import { weightReadings } from './schema/measurements';
import { doseEntries, medicationPlans, supplyPacks } from './schema/medication';
import { customExercises, dailySteps, workoutRoutes, workouts } from './schema/movement';
import { medicineDoses, medicineSchedules } from './schema/otherMedicines';
import { goalChanges, weeklyNotes } from './schema/progress';
import { profiles, reminderSettings } from './schema/settings';
import { vitalReadings } from './schema/vitalReadings';
import { waterEntries } from './schema/water';
import { customSymptoms, symptomEntries, wellbeingCheckins } from './schema/wellbeing';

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
  appointment: appointments,
  reviewQuestion: reviewQuestions,
  medicineSchedule: medicineSchedules,
  medicineDose: medicineDoses,
  vitalReading: vitalReadings,
  symptomEntry: symptomEntries,
  customSymptom: customSymptoms,
  privateRecipe: privateRecipes,
  drinkPreset: drinkPresets,
  customExercise: customExercises,
  dailySteps,
  goalChange: goalChanges,
  weeklyNote: weeklyNotes,
};
