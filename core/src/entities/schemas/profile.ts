import * as z from 'zod';
import { isGoalWeightAllowed } from '../../progress/goalWeight';
import {
  DISTANCE_UNITS,
  HEIGHT_CM_RANGE,
  MAX_DISPLAY_NAME_LENGTH,
  MEASUREMENT_RANGES,
  PROFILE_ID,
  TEXT_SIZES,
  THEME_PREFERENCES,
  TRACKERS,
  VOLUME_UNITS,
  WATER_GOAL_ML_RANGE,
  WEIGHT_UNITS,
} from '../constants';
import {
  createRangeSchema,
  createTextSchema,
  localDateSchema,
  recordShape,
  timestampSchema,
} from '../fields';

export const profileSchema = z
  .object({
    ...recordShape,
    id: recordShape.id.refine((id): boolean => id === PROFILE_ID, `id must equal ${PROFILE_ID}`),
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).nullable(),
    heightCm: createRangeSchema(HEIGHT_CM_RANGE).nullable(),
    goalWeightKg: createRangeSchema(MEASUREMENT_RANGES.weight).nullable(),
    /** While present, weeks inside it are shown in place of the total change. */
    maintenanceRange: z
      .object({
        minKg: createRangeSchema(MEASUREMENT_RANGES.weight),
        maxKg: createRangeSchema(MEASUREMENT_RANGES.weight),
        startDate: localDateSchema,
      })
      .refine(({ minKg, maxKg }) => minKg < maxKg, 'minKg must be less than maxKg')
      .nullable(),
    /** The total change counts from this date. Null means the first weight reading. */
    progressStartDate: localDateSchema.nullable(),
    waterGoalMl: createRangeSchema(WATER_GOAL_ML_RANGE).int(),
    kcalGoal: z.int().min(1).max(10_000).nullable(),
    proteinGoalG: z.int().min(1).max(500).nullable(),
    fibreGoalG: z.int().min(1).max(150).nullable(),
    weeklyExerciseMinutes: z.int().min(1).max(10_000).nullable(),
    weeklyStrengthSessions: z.int().min(1).max(21).nullable(),
    weightUnit: z.enum(WEIGHT_UNITS),
    volumeUnit: z.enum(VOLUME_UNITS),
    /** Null means that none was chosen: miles with stones, and kilometres with kilograms. */
    distanceUnit: z.enum(DISTANCE_UNITS).nullable(),
    textSize: z.literal(TEXT_SIZES),
    theme: z.enum(THEME_PREFERENCES),
    simpleHome: z.boolean(),
    discreetMode: z.boolean(),
    hideTotalChange: z.boolean(),
    tracksPeriodDays: z.boolean(),
    enabledFeatures: z.array(z.enum(TRACKERS)).max(TRACKERS.length),
    showMedicineInReminders: z.boolean(),
    /** Delay of the one repeat of an unanswered medicine reminder. Null means no repeat. */
    reminderRepeatMinutes: z.int().min(1).max(720).nullable(),
    /** The goal weight whose attainment has been shown. */
    dismissedGoalWeightKg: createRangeSchema(MEASUREMENT_RANGES.weight).nullable(),
    /** The last date of the newest weekly review that has been opened. */
    dismissedReviewDate: localDateSchema.nullable(),
    dismissedMilestoneCount: z.int().min(0).max(1000).nullable(),
    coachConsentAt: timestampSchema.nullable(),
  })
  .refine(isGoalWeightAllowed, {
    path: ['goalWeightKg'],
    message: 'goalWeightKg must give a BMI of at least 18.5 at heightCm',
  })
  .refine(
    ({ heightCm, maintenanceRange }) =>
      isGoalWeightAllowed({ heightCm, goalWeightKg: maintenanceRange?.minKg ?? null }),
    {
      path: ['maintenanceRange'],
      message: 'maintenanceRange.minKg must give a BMI of at least 18.5 at heightCm',
    },
  );
export type Profile = z.infer<typeof profileSchema>;
