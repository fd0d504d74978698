// This module imports no schema library, so that the launch path can read it at no cost.

/** Rises with every change to an entity's schema, defaults or merge policy. Release 1.0.0 is 1. */
export const RECORD_SCHEMA_VERSION = 2;

/** 1 January 9999; leaves room for a UTC offset within a four-digit year. */
export const MAX_TIMESTAMP = 253_370_764_800_000;

/** The only valid profile id. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';

/** The trackers that are on until the user chooses. */
export const DEFAULT_TRACKERS = [
  'medication',
  'weight',
  'water',
  'food',
  'movement',
  'wellbeing',
] as const;
export const TRACKERS = [...DEFAULT_TRACKERS, 'otherMedicines', 'readings'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark', 'highContrast'] as const;
export const TEXT_SIZES = [1, 2, 3, 4] as const;
export const WEIGHT_UNITS = ['kg', 'stLb'] as const;
export const VOLUME_UNITS = ['ml', 'flOz'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
/** The profile's fields whose earlier values are kept as `goalChange` records. */
export const GOAL_FIELDS = [
  'waterGoalMl',
  'kcalGoal',
  'proteinGoalG',
  'fibreGoalG',
  'weeklyExerciseMinutes',
  'weeklyStrengthSessions',
] as const;
export const PLAN_END_REASONS = ['paused', 'finished'] as const;
export const MEDICINE_FORMS = ['injection', 'tablet'] as const;
export const DOSE_STATUSES = ['taken', 'skipped'] as const;
export const ENTRY_SOURCES = ['app', 'watch', 'import'] as const;
export const INJECTION_SITE_IDS = [
  'stomachLeft',
  'stomachRight',
  'thighLeft',
  'thighRight',
  'armLeft',
  'armRight',
] as const;
export const MEASUREMENT_KINDS = [
  'weight',
  'bodyFat',
  'muscleMass',
  'leanMass',
  'waist',
  'bmi',
  'hips',
  'chest',
  'arm',
  'thigh',
] as const;
export const IMPORT_KINDS = [...MEASUREMENT_KINDS, 'workout', 'bloodPressure', 'glucose'] as const;
export const IMPORT_BATCH_STATUSES = ['active', 'undone'] as const;
export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const FOOD_ORIGINS = ['user', 'openFoodFacts'] as const;
/** The types that the phone and the watch record with a route. */
export const RECORDED_WORKOUT_TYPES = ['run', 'walk', 'ride'] as const;
export const WORKOUT_TYPES = [
  ...RECORDED_WORKOUT_TYPES,
  'strength',
  'swim',
  'class',
  'yoga',
  'other',
] as const;
export const SYMPTOMS = [
  'nausea',
  'constipation',
  'fatigue',
  'headache',
  'vomiting',
  'diarrhoea',
  'heartburn',
  'burping',
  'bloating',
  'stomachPain',
  'dizziness',
  'hairLoss',
  'feelingCold',
  'poorSleep',
  'injectionSiteReaction',
  'other',
] as const;
export const SYMPTOM_SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export const MEDICINE_AMOUNT_UNITS = [
  'mg',
  'mcg',
  'units',
  'tablets',
  'patches',
  'ml',
  'puffs',
  'pumps',
  'other',
] as const;
export const MEDICINE_FREQUENCIES = ['weekdays', 'interval', 'asNeeded'] as const;
export const VITAL_KINDS = ['bloodPressure', 'glucose', 'hba1c'] as const;
export const GLUCOSE_TIMINGS = ['fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'other'] as const;
export const REMINDER_KINDS = ['water', 'weighIn', 'checkIn'] as const;

export type Tracker = (typeof TRACKERS)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type TextSize = (typeof TEXT_SIZES)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type GoalField = (typeof GOAL_FIELDS)[number];
export type MedicineForm = (typeof MEDICINE_FORMS)[number];
export type InjectionSiteId = (typeof INJECTION_SITE_IDS)[number];
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];
export type ImportKind = (typeof IMPORT_KINDS)[number];
export type Meal = (typeof MEALS)[number];
export type WorkoutKind = (typeof WORKOUT_TYPES)[number];
export type RecordedWorkoutKind = (typeof RECORDED_WORKOUT_TYPES)[number];
export type Symptom = (typeof SYMPTOMS)[number];
export type SymptomSeverity = (typeof SYMPTOM_SEVERITIES)[number];
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Storage unit and inclusive range of each measurement kind. */
export const MEASUREMENT_RANGES = {
  weight: { unit: 'kg', min: 25, max: 350 },
  bodyFat: { unit: '%', min: 1, max: 80 },
  muscleMass: { unit: 'kg', min: 5, max: 200 },
  leanMass: { unit: 'kg', min: 10, max: 250 },
  waist: { unit: 'cm', min: 30, max: 300 },
  bmi: { unit: 'kg/m2', min: 8, max: 150 },
  hips: { unit: 'cm', min: 40, max: 300 },
  chest: { unit: 'cm', min: 40, max: 300 },
  arm: { unit: 'cm', min: 10, max: 100 },
  thigh: { unit: 'cm', min: 20, max: 150 },
} as const satisfies Record<MeasurementKind, { unit: string; min: number; max: number }>;

export const DRINK_ML_RANGE = { min: 1, max: 5000 } as const;
export const WATER_GOAL_ML_RANGE = { min: 250, max: 6000 } as const;
export const HEIGHT_CM_RANGE = { min: 90, max: 250 } as const;
export const PORTION_GRAMS_RANGE = { min: 1, max: 5000 } as const;
export const INTERVAL_DAYS_RANGE = { min: 1, max: 90 } as const;
export const MAX_DOSE_MG = 100;
export const MAX_NAME_LENGTH = 120;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_SKIP_REASON_LENGTH = 300;
export const MAX_NOTE_LENGTH = 2000;
/** Leaves room for the notes of several devices, which a merge joins. */
export const MAX_MERGED_NOTE_LENGTH = 4 * MAX_NOTE_LENGTH;
export const MAX_SAVED_MEAL_ITEM_COUNT = 50;
export const MAX_ROUTE_POINT_COUNT = 20_000;
