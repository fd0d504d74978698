import * as z from 'zod';
import { DAY_MS, SECOND_MS } from '../../time';
import { MAX_ROUTE_POINT_COUNT, WORKOUT_TYPES } from '../constants';
import { provenanceShape, recordShape, timestampSchema, utcOffsetMinutesSchema } from '../fields';

export const workoutSchema = z
  .object({
    ...recordShape,
    ...provenanceShape,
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
    savedToHealth: z.boolean(),
  })
  .refine((workout) => workout.end - workout.start >= workout.pausedSec * SECOND_MS, {
    path: ['end'],
    message: 'end must be at least pausedSec after start',
  });
export type Workout = z.infer<typeof workoutSchema>;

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
