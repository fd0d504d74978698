// This module imports no schema library, because the device applies these defaults at launch.
import { DEFAULT_TRACKERS, PROFILE_ID } from './constants';
import type { EntityName, EntityRecord } from './recordTypes';
import type { Profile } from './schemas/profile';

type FieldDefaults = { [Name in EntityName]?: Partial<EntityRecord<Name>> };

/**
 * The value of a field that a new record omits, or that a record from an older release lacks.
 * Every field that is added to a released entity needs one.
 */
const FIELD_DEFAULTS = {
  profile: {
    displayName: null,
    heightCm: null,
    goalWeightKg: null,
    waterGoalMl: 2000,
    kcalGoal: null,
    proteinGoalG: null,
    fibreGoalG: null,
    weightUnit: 'stLb',
    volumeUnit: 'ml',
    textSize: 1,
    theme: 'system',
    simpleHome: false,
    enabledFeatures: [...DEFAULT_TRACKERS],
    showMedicineInReminders: false,
    dismissedMilestoneCount: null,
    coachConsentAt: null,
    maintenanceRange: null,
    progressStartDate: null,
    weeklyExerciseMinutes: null,
    weeklyStrengthSessions: null,
    distanceUnit: null,
    discreetMode: false,
    hideTotalChange: false,
    tracksPeriodDays: false,
    reminderRepeatMinutes: null,
    dismissedGoalWeightKg: null,
    dismissedReviewDate: null,
  },
  medicationPlan: { endDate: null, endReason: null, precedingDoseAt: null, splitFromPlanId: null },
  doseEntry: { plannedDate: null, packId: null, note: null },
  supplyPack: {
    doseMg: null,
    isFinished: false,
    expiryDate: null,
    purchaseDate: null,
    pharmacy: null,
    pricePence: null,
  },
  appointment: { time: null, clinician: null, reminderLeadDays: null },
  reviewQuestion: { appointmentId: null, isAsked: false },
  medicineSchedule: { intervalDays: null, anchorDate: null, endDate: null },
  medicineDose: { scheduledDate: null, scheduledTime: null, note: null },
  weightReading: { originalMeasuredAt: null },
  vitalReading: {
    diastolicMmHg: null,
    pulseBpm: null,
    glucoseTiming: null,
    note: null,
    original: null,
  },
  sourceSetting: { disabledPeriods: [] },
  waterEntry: { name: null, createdAt: null },
  foodEntry: { fluidMl: null, servingGrams: null, createdAt: null },
  customFood: {
    brand: null,
    barcode: null,
    origin: 'user',
    isDrink: false,
    isAlcoholic: false,
    hasServing: true,
    packGrams: null,
  },
  privateRecipe: { textIngredients: [], steps: null, cookedGrams: null, sharedRecipeId: null },
  workout: {
    activityName: null,
    isDistancePartial: false,
    isSeparate: false,
    exercises: [],
    original: null,
  },
  customExercise: { isRetired: false },
  wellbeingCheckin: {
    mood: null,
    energy: null,
    appetite: null,
    foodNoise: null,
    isPeriodDay: false,
    symptoms: [],
    note: null,
  },
  symptomEntry: {
    customSymptomId: null,
    hasTime: true,
    note: null,
    source: 'app',
    importBatchId: null,
  },
  customSymptom: { isRetired: false },
  weeklyNote: { text: null },
} satisfies FieldDefaults;

export type DefaultedField<Name extends EntityName> = Name extends keyof typeof FIELD_DEFAULTS
  ? keyof (typeof FIELD_DEFAULTS)[Name]
  : never;

export const DEFAULT_PROFILE: Profile = { id: PROFILE_ID, updatedAt: 0, ...FIELD_DEFAULTS.profile };

export function getFieldDefaults(entity: EntityName): Readonly<Record<string, unknown>> {
  const defaults: FieldDefaults = FIELD_DEFAULTS;
  return defaults[entity] ?? {};
}
