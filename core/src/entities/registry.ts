import type * as z from 'zod';
import { HOUR_MS, toLocalDate, type LocalDate, type Timestamp } from '../time';
import type { EntityName, EntityRecord } from './recordTypes';
import { appointmentSchema, reviewQuestionSchema } from './schemas/appointment';
import {
  customFoodSchema,
  drinkPresetSchema,
  foodEntrySchema,
  privateRecipeSchema,
  savedMealSchema,
} from './schemas/food';
import { importBatchSchema } from './schemas/importBatch';
import { sourceSettingSchema, weightReadingSchema } from './schemas/measurement';
import { doseEntrySchema, medicationPlanSchema } from './schemas/medication';
import { medicineDoseSchema, medicineScheduleSchema } from './schemas/otherMedicine';
import { profileSchema } from './schemas/profile';
import { goalChangeSchema, weeklyNoteSchema } from './schemas/progress';
import { reminderSettingSchema } from './schemas/reminder';
import { supplyPackSchema } from './schemas/supply';
import { customSymptomSchema, symptomEntrySchema } from './schemas/symptom';
import { vitalReadingSchema } from './schemas/vitalReading';
import { waterEntrySchema } from './schemas/water';
import { wellbeingCheckinSchema } from './schemas/wellbeing';
import {
  customExerciseSchema,
  dailyStepsSchema,
  workoutRouteSchema,
  workoutSchema,
} from './schemas/workout';

/** A field that no list names merges alone, and its later change wins. */
export interface FieldMergePolicy<Field = string> {
  /** Fields that constrain each other. A change to one is a change to all of its group. */
  groups?: readonly (readonly Field[])[];
  /** Lists of strings whose members are added and removed independently. */
  sets?: readonly Field[];
  /** Nullable texts whose concurrent edits are both kept. */
  texts?: readonly Field[];
  /** Times of consent, null once withdrawn. A whole-record write cannot postdate the consent. */
  consents?: readonly Field[];
}

export interface EntityDefinition<Name extends EntityName> {
  /** REST collection name. */
  path: string;
  /** A function, so that the app evaluates no schema before it first validates a record. */
  getSchema: () => z.ZodType<EntityRecord<Name>> & Pick<z.ZodObject, 'shape'>;
  /** `lastWriteWins` is for ids that derive from a date or a setting and are therefore reused. */
  deletePolicy: 'final' | 'lastWriteWins';
  /** Merges by field; its table needs `fieldMergeColumns`. Otherwise the later record wins whole. */
  fieldMerge?: FieldMergePolicy<keyof EntityRecord<Name> & string>;
  /** What screens read in place of a newer release's enum value; see `toKnownRecord`. */
  enumFallbacks?: Partial<EntityRecord<Name>>;
  /** Present on log entities, which the device sorts by this value and partitions by month. */
  getTimestamp?: (record: EntityRecord<Name>) => Timestamp;
  /** The device stores each record under its own key and reads it only on request. */
  isLarge?: true;
  /** Records carry `importBatchId` and are deleted when that batch is undone. */
  isImportable?: true;
}

function getNoonTimestamp({ date }: { date: LocalDate }): Timestamp {
  return Date.parse(date) + 12 * HOUR_MS;
}

/** Drives the local store, the REST routes, the change feed, export and account deletion. */
export const entityRegistry: { [Name in EntityName]: EntityDefinition<Name> } = {
  profile: {
    path: 'profiles',
    getSchema: () => profileSchema,
    deletePolicy: 'lastWriteWins',
    fieldMerge: {
      groups: [['heightCm', 'goalWeightKg', 'maintenanceRange']],
      sets: ['enabledFeatures'],
      consents: ['coachConsentAt'],
    },
  },
  medicationPlan: {
    path: 'medication-plans',
    getSchema: () => medicationPlanSchema,
    deletePolicy: 'final',
    enumFallbacks: { form: 'injection' },
  },
  importBatch: {
    path: 'import-batches',
    getSchema: () => importBatchSchema,
    deletePolicy: 'final',
    enumFallbacks: { status: 'active' },
  },
  doseEntry: {
    path: 'dose-entries',
    getSchema: () => doseEntrySchema,
    deletePolicy: 'final',
    enumFallbacks: { source: 'app' },
    getTimestamp: (dose) => dose.takenAt,
    isImportable: true,
  },
  supplyPack: { path: 'supply-packs', getSchema: () => supplyPackSchema, deletePolicy: 'final' },
  weightReading: {
    path: 'weight-readings',
    getSchema: () => weightReadingSchema,
    deletePolicy: 'final',
    getTimestamp: (reading) => reading.measuredAt,
    isImportable: true,
  },
  sourceSetting: {
    path: 'source-settings',
    getSchema: () => sourceSettingSchema,
    deletePolicy: 'lastWriteWins',
  },
  waterEntry: {
    path: 'water-entries',
    getSchema: () => waterEntrySchema,
    deletePolicy: 'final',
    enumFallbacks: { source: 'app' },
    getTimestamp: (entry) => entry.at,
  },
  foodEntry: {
    path: 'food-entries',
    getSchema: () => foodEntrySchema,
    deletePolicy: 'final',
    enumFallbacks: { meal: 'snack' },
    getTimestamp: (entry) => entry.at,
  },
  customFood: { path: 'custom-foods', getSchema: () => customFoodSchema, deletePolicy: 'final' },
  savedMeal: { path: 'saved-meals', getSchema: () => savedMealSchema, deletePolicy: 'final' },
  workout: {
    path: 'workouts',
    getSchema: () => workoutSchema,
    deletePolicy: 'final',
    getTimestamp: (workout) => workout.start,
  },
  workoutRoute: {
    path: 'workout-routes',
    getSchema: () => workoutRouteSchema,
    deletePolicy: 'final',
    isLarge: true,
  },
  wellbeingCheckin: {
    path: 'wellbeing-checkins',
    getSchema: () => wellbeingCheckinSchema,
    deletePolicy: 'lastWriteWins',
    fieldMerge: { sets: ['symptoms'], texts: ['note'] },
    getTimestamp: getNoonTimestamp,
  },
  reminderSetting: {
    path: 'reminder-settings',
    getSchema: () => reminderSettingSchema,
    deletePolicy: 'lastWriteWins',
  },
  appointment: { path: 'appointments', getSchema: () => appointmentSchema, deletePolicy: 'final' },
  reviewQuestion: {
    path: 'review-questions',
    getSchema: () => reviewQuestionSchema,
    deletePolicy: 'final',
  },
  medicineSchedule: {
    path: 'medicine-schedules',
    getSchema: () => medicineScheduleSchema,
    deletePolicy: 'final',
    enumFallbacks: { frequency: 'asNeeded' },
  },
  medicineDose: {
    path: 'medicine-doses',
    getSchema: () => medicineDoseSchema,
    deletePolicy: 'lastWriteWins',
    getTimestamp: (dose) => dose.at,
  },
  vitalReading: {
    path: 'vital-readings',
    getSchema: () => vitalReadingSchema,
    deletePolicy: 'final',
    getTimestamp: (reading) => reading.measuredAt,
  },
  symptomEntry: {
    path: 'symptom-entries',
    getSchema: () => symptomEntrySchema,
    deletePolicy: 'final',
    getTimestamp: (entry) => entry.at,
    isImportable: true,
  },
  customSymptom: {
    path: 'custom-symptoms',
    getSchema: () => customSymptomSchema,
    deletePolicy: 'final',
  },
  privateRecipe: {
    path: 'private-recipes',
    getSchema: () => privateRecipeSchema,
    deletePolicy: 'final',
  },
  drinkPreset: { path: 'drink-presets', getSchema: () => drinkPresetSchema, deletePolicy: 'final' },
  customExercise: {
    path: 'custom-exercises',
    getSchema: () => customExerciseSchema,
    deletePolicy: 'final',
  },
  dailySteps: {
    path: 'daily-steps',
    getSchema: () => dailyStepsSchema,
    deletePolicy: 'lastWriteWins',
    getTimestamp: getNoonTimestamp,
  },
  goalChange: {
    path: 'goal-changes',
    getSchema: () => goalChangeSchema,
    deletePolicy: 'lastWriteWins',
    getTimestamp: getNoonTimestamp,
  },
  weeklyNote: {
    path: 'weekly-notes',
    getSchema: () => weeklyNoteSchema,
    deletePolicy: 'lastWriteWins',
    fieldMerge: { texts: ['text'] },
  },
};

export function isEntityName(name: string): name is EntityName {
  return Object.hasOwn(entityRegistry, name);
}

export const ENTITY_NAMES: readonly EntityName[] = Object.keys(entityRegistry).filter(isEntityName);

/** Returns the calendar date of a log record at the place where it was made. */
export function getRecordDate<Name extends EntityName>(
  entity: Name,
  record: EntityRecord<Name>,
): LocalDate {
  const { getTimestamp } = entityRegistry[entity];
  if (!getTimestamp) throw new TypeError(`entity=${entity} is not a log entity`);
  const anyRecord: EntityRecord = record;
  return toLocalDate(
    getTimestamp(record),
    'utcOffsetMinutes' in anyRecord ? anyRecord.utcOffsetMinutes : 0,
  );
}
