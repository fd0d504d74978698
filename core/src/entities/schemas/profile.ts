import * as z from 'zod';
import { isGoalWeightAllowed } from '../../progress/goalWeight';
import {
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
import { createRangeSchema, createTextSchema, recordShape, timestampSchema } from '../fields';

export const profileSchema = z
  .object({
    ...recordShape,
    id: recordShape.id.refine((id): boolean => id === PROFILE_ID, `id must equal ${PROFILE_ID}`),
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).nullable(),
    heightCm: createRangeSchema(HEIGHT_CM_RANGE).nullable(),
    goalWeightKg: createRangeSchema(MEASUREMENT_RANGES.weight).nullable(),
    waterGoalMl: createRangeSchema(WATER_GOAL_ML_RANGE).int(),
    kcalGoal: z.int().min(1).max(10_000).nullable(),
    proteinGoalG: z.int().min(1).max(500).nullable(),
    fibreGoalG: z.int().min(1).max(150).nullable(),
    weightUnit: z.enum(WEIGHT_UNITS),
    volumeUnit: z.enum(VOLUME_UNITS),
    textSize: z.literal(TEXT_SIZES),
    theme: z.enum(THEME_PREFERENCES),
    simpleHome: z.boolean(),
    enabledFeatures: z.array(z.enum(TRACKERS)).max(TRACKERS.length),
    showMedicineInReminders: z.boolean(),
    dismissedMilestoneCount: z.int().min(0).max(1000).nullable(),
    coachConsentAt: timestampSchema.nullable(),
  })
  .refine(isGoalWeightAllowed, {
    path: ['goalWeightKg'],
    message: 'goalWeightKg must give a BMI of at least 18.5 at heightCm',
  });
export type Profile = z.infer<typeof profileSchema>;
