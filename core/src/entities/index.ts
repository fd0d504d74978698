export {
  DOSE_STATUSES,
  DRINK_ML_RANGE,
  ENTRY_SOURCES,
  HEIGHT_CM_RANGE,
  IMPORT_BATCH_STATUSES,
  IMPORT_KINDS,
  INJECTION_SITE_IDS,
  INTERVAL_DAYS_RANGE,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_DOSE_MG,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ROUTE_POINT_COUNT,
  MAX_SAVED_MEAL_ITEM_COUNT,
  MAX_SKIP_REASON_LENGTH,
  MAX_TIMESTAMP,
  MEALS,
  MEASUREMENT_KINDS,
  MEASUREMENT_RANGES,
  MEDICINE_FORMS,
  PORTION_GRAMS_RANGE,
  PROFILE_ID,
  RECORD_SCHEMA_VERSION,
  REMINDER_KINDS,
  SYMPTOMS,
  TEXT_SIZES,
  THEME_PREFERENCES,
  TRACKERS,
  VOLUME_UNITS,
  WATER_GOAL_ML_RANGE,
  WEIGHT_UNITS,
  WORKOUT_TYPES,
  type ImportKind,
  type InjectionSiteId,
  type Meal,
  type MeasurementKind,
  type MedicineForm,
  type ReminderKind,
  type Symptom,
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
export { canMoveEntry, countFutureEntries, moveEntry, sortDateOnlyFirst } from './entryTimes';
export {
  createRangeSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fields';
export {
  ENTITY_NAMES,
  entityRegistry,
  getRecordDate,
  isEntityName,
  type EntityFields,
  type EntityName,
  type EntityRecord,
  type FieldMergePolicy,
} from './registry';
export {
  customFoodSchema,
  mealItemSchema,
  type CustomFood,
  type FoodEntry,
  type MealItem,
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
export { profileSchema, type Profile } from './schemas/profile';
export { supplyPackSchema, type SupplyPack } from './schemas/supply';
export { waterEntrySchema, type WaterEntry } from './schemas/water';
export { wellbeingCheckinSchema, type WellbeingCheckin } from './schemas/wellbeing';
export { trackPointSchema, workoutSchema, type TrackPoint, type Workout } from './schemas/workout';
