export {
  DEFAULT_TRACKERS,
  DISTANCE_UNITS,
  DOSE_STATUSES,
  DRINK_ML_RANGE,
  ENTRY_SOURCES,
  FOOD_ORIGINS,
  GLUCOSE_TIMINGS,
  GOAL_FIELDS,
  HEIGHT_CM_RANGE,
  IMPORT_BATCH_STATUSES,
  IMPORT_KINDS,
  INJECTION_SITE_IDS,
  INTERVAL_DAYS_RANGE,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_DOSE_MG,
  MAX_NAME_LENGTH,
  MAX_MERGED_NOTE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ROUTE_POINT_COUNT,
  MAX_SAVED_MEAL_ITEM_COUNT,
  MAX_SKIP_REASON_LENGTH,
  MAX_TIMESTAMP,
  MEALS,
  MEASUREMENT_KINDS,
  MEASUREMENT_RANGES,
  MEDICINE_AMOUNT_UNITS,
  MEDICINE_FORMS,
  MEDICINE_FREQUENCIES,
  PLAN_END_REASONS,
  PORTION_GRAMS_RANGE,
  PROFILE_ID,
  RECORD_SCHEMA_VERSION,
  RECORDED_WORKOUT_TYPES,
  REMINDER_KINDS,
  SYMPTOM_SEVERITIES,
  SYMPTOMS,
  TEXT_SIZES,
  THEME_PREFERENCES,
  TRACKERS,
  VITAL_KINDS,
  VOLUME_UNITS,
  WATER_GOAL_ML_RANGE,
  WEIGHT_UNITS,
  WORKOUT_TYPES,
  type GoalField,
  type ImportKind,
  type InjectionSiteId,
  type Meal,
  type MeasurementKind,
  type MedicineForm,
  type RecordedWorkoutKind,
  type ReminderKind,
  type Symptom,
  type SymptomSeverity,
  type TextSize,
  type ThemePreference,
  type Tracker,
  type VolumeUnit,
  type WeightUnit,
  type WorkoutKind,
} from './constants';
export { compareByCreation } from './creationOrder';
export { DEFAULT_PROFILE, getFieldDefaults } from './defaults';
export { deriveRecordId } from './derivedId';
export { countFutureEntries, moveEntry, sortDateOnlyFirst } from './entryTimes';
export {
  createRangeSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fields';
export type { EntityFields, EntityName, EntityRecord } from './recordTypes';
export {
  ENTITY_NAMES,
  entityRegistry,
  getRecordDate,
  isEntityName,
  type FieldMergePolicy,
} from './registry';
export {
  appointmentSchema,
  reviewQuestionSchema,
  type Appointment,
  type ReviewQuestion,
} from './schemas/appointment';
export {
  customFoodSchema,
  mealItemSchema,
  privateRecipeSchema,
  type CustomFood,
  type DrinkPreset,
  type FoodEntry,
  type MealItem,
  type PrivateRecipe,
  type SavedMeal,
} from './schemas/food';
export { importBatchSchema, type ImportBatch } from './schemas/importBatch';
export { weightReadingSchema, type SourceSetting, type WeightReading } from './schemas/measurement';
export {
  doseEntrySchema,
  medicationPlanSchema,
  type DoseEntry,
  type MedicationPlan,
} from './schemas/medication';
export {
  medicineDoseSchema,
  medicineScheduleSchema,
  type MedicineDose,
  type MedicineSchedule,
} from './schemas/otherMedicine';
export { profileSchema, type Profile } from './schemas/profile';
export { type GoalChange, type WeeklyNote } from './schemas/progress';
export { supplyPackSchema, type SupplyPack } from './schemas/supply';
export { symptomEntrySchema, type CustomSymptom, type SymptomEntry } from './schemas/symptom';
export { vitalReadingSchema, type VitalReading } from './schemas/vitalReading';
export { waterEntrySchema, type WaterEntry } from './schemas/water';
export { wellbeingCheckinSchema, type WellbeingCheckin } from './schemas/wellbeing';
export {
  trackPointSchema,
  workoutSchema,
  type DailySteps,
  type TrackPoint,
  type Workout,
} from './schemas/workout';
