import * as z from 'zod';
import { DAY_MS, SECOND_MS } from '../../time';
import { MAX_NAME_LENGTH, MAX_ROUTE_POINT_COUNT, WORKOUT_TYPES } from '../constants';
import {
  createTextSchema,
  localDateSchema,
  provenanceShape,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

const measuredValuesSchema = z.object({
  type: z.enum(WORKOUT_TYPES),
  start: timestampSchema,
  end: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  pausedSec: z
    .int()
    .min(0)
    .max((365 * DAY_MS) / SECOND_MS),
  /** Null when the distance is unknown. */
  distanceM: z.number().min(0).max(2_000_000).nullable(),
});

const strengthExerciseSchema = z.object({
  /** The key of a built-in exercise, or the id of a `customExercise`. */
  exerciseId: createTextSchema(MAX_NAME_LENGTH),
  name: createTextSchema(MAX_NAME_LENGTH),
  sets: z
    .array(
      z.object({
        repetitionCount: z.int().min(1).max(1000),
        /** Null means body weight. */
        loadKg: z.number().positive().max(1000).nullable(),
      }),
    )
    .min(1)
    .max(50),
});

export const workoutSchema = z
  .object({
    ...recordShape,
    ...provenanceShape,
    ...measuredValuesSchema.shape,
    /** Narrows `type`, such as "Tennis" for `other`. */
    activityName: createTextSchema(MAX_NAME_LENGTH).nullable(),
    /** `distanceM` covers only part of the duration, so it gives no pace. */
    isDistancePartial: z.boolean(),
    /** The user stated that an overlapping workout from another source is a different one. */
    isSeparate: z.boolean(),
    exercises: z.array(strengthExerciseSchema).max(50),
    /** What was recorded or imported. Null until the workout is edited. */
    original: measuredValuesSchema.nullable(),
    savedToHealth: z.boolean(),
  })
  .refine((workout) => workout.end - workout.start >= workout.pausedSec * SECOND_MS, {
    path: ['end'],
    message: 'end must be at least pausedSec after start',
  });
export type Workout = z.infer<typeof workoutSchema>;

export const customExerciseSchema = z.object({
  ...recordShape,
  name: createTextSchema(MAX_NAME_LENGTH),
  isRetired: z.boolean(),
});
export type CustomExercise = z.infer<typeof customExerciseSchema>;

/** One day's total from a health store. Its id derives from `date`. */
export const dailyStepsSchema = z.object({
  ...recordShape,
  date: localDateSchema,
  stepCount: z.int().min(0).max(1_000_000),
});
export type DailySteps = z.infer<typeof dailyStepsSchema>;

/** Latitude, longitude and timestamp. */
export const trackPointSchema = z.tuple([
  z.number().min(-90).max(90),
  z.number().min(-180).max(180),
  timestampSchema,
]);
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** Shares its workout's id. It is a separate record so that a workout list loads no routes. */
export const workoutRouteSchema = z.object({
  ...recordShape,
  points: z.array(trackPointSchema).min(1).max(MAX_ROUTE_POINT_COUNT),
});
export type WorkoutRoute = z.infer<typeof workoutRouteSchema>;
