import * as z from 'zod';
import {
  createRangeSchema,
  MAX_NAME_LENGTH,
  WORKOUT_TYPES,
  type Workout,
  type WorkoutKind,
} from '../entities';
import {
  allowBlank,
  createEntryTimeSchema,
  createOptionalTextSchema,
  createTypedNumberSchema,
} from '../forms';
import { roundTo } from '../numbers';
import { MINUTE_MS, SECOND_MS, type EntryTime, type Timestamp } from '../time';
import { METRES_PER_UNIT, type DistanceUnit } from './display';
import { getWorkoutDurationSec } from './duration';

const DURATION_MINUTES_RANGE = { min: 1, max: 1440 };
const DISTANCE_RANGE = { min: 0.01, max: 1000 };

export interface WorkoutFormInput {
  type: WorkoutKind;
  activityName: string;
  durationMinutes: string;
  distance: string;
  /** Null means that the workout has just ended. */
  startTime: EntryTime | null;
}

export type WorkoutFormOutput = Pick<
  Workout,
  'type' | 'activityName' | 'start' | 'end' | 'utcOffsetMinutes' | 'distanceM'
>;

export function createWorkoutFormInput(unit: DistanceUnit, workout?: Workout): WorkoutFormInput {
  if (!workout)
    return { type: 'walk', activityName: '', durationMinutes: '', distance: '', startTime: null };
  const distance = roundTo((workout.distanceM ?? 0) / METRES_PER_UNIT[unit], 2);
  return {
    type: workout.type,
    activityName: workout.activityName ?? '',
    durationMinutes: String(Math.max(1, Math.round(getWorkoutDurationSec(workout) / 60))),
    distance: distance > 0 ? String(distance) : '',
    startTime: { timestamp: workout.start, utcOffsetMinutes: workout.utcOffsetMinutes },
  };
}

/** An unchanged duration or distance keeps the exact value of `storedWorkout`, which the form rounds. */
export function createWorkoutFormSchema(
  unit: DistanceUnit,
  getNow: () => Timestamp,
  storedWorkout?: Workout,
): z.ZodType<WorkoutFormOutput, WorkoutFormInput> {
  const initialInput = createWorkoutFormInput(unit, storedWorkout);
  const entryTimeSchema = createEntryTimeSchema(getNow);
  return z
    .object({
      type: z.enum(WORKOUT_TYPES),
      activityName: createOptionalTextSchema(MAX_NAME_LENGTH),
      durationMinutes: createTypedNumberSchema(
        createRangeSchema(DURATION_MINUTES_RANGE),
        'Enter a time from 1 to 1,440 minutes.',
      ),
      distance: allowBlank(
        createTypedNumberSchema(
          createRangeSchema(DISTANCE_RANGE),
          `Enter a distance from 0.01 to 1,000 ${unit}, or leave it blank.`,
        ),
      ),
      startTime: entryTimeSchema.nullable(),
    })
    .transform(
      ({ type, activityName: typedName, durationMinutes, distance, startTime }, context) => {
        const spanMs =
          storedWorkout && durationMinutes === Number(initialInput.durationMinutes)
            ? storedWorkout.end - storedWorkout.start
            : Math.round(durationMinutes * MINUTE_MS) + (storedWorkout?.pausedSec ?? 0) * SECOND_MS;
        const { timestamp, utcOffsetMinutes } = entryTimeSchema.parse(startTime);
        const start = startTime ? timestamp : timestamp - spanMs;
        if (start + spanMs > getNow()) {
          context.addIssue({
            code: 'custom',
            path: ['startTime'],
            message: 'This workout would end in the future. Choose an earlier start.',
          });
        }
        const distanceM =
          storedWorkout && (distance ?? 0) === Number(initialInput.distance)
            ? storedWorkout.distanceM
            : distance && Math.round(distance * METRES_PER_UNIT[unit]);
        const storedName = type === storedWorkout?.type ? storedWorkout.activityName : null;
        const activityName = type === 'other' ? typedName : storedName;
        return { type, activityName, start, end: start + spanMs, utcOffsetMinutes, distanceM };
      },
    );
}
