import type { EntityFields, Workout, WorkoutKind } from '../entities';
import type { WorkoutFormOutput } from './form';
import type { MergedWorkout } from './overlaps';
import { getWorkoutDurationSec } from './duration';

const MIN_DURATION_SEC = 60;
const MAX_DURATION_SEC = 8 * 3600;
const MAX_AVERAGE_SPEEDS_M_PER_SEC: Partial<Record<WorkoutKind, number>> = {
  walk: 3,
  run: 7,
  swim: 2.5,
};
const DEFAULT_MAX_AVERAGE_SPEED_M_PER_SEC = 17;
const MEASURED_FIELDS = ['type', 'start', 'end', 'distanceM'] as const;

export type WorkoutFigures = Pick<Workout, 'type' | 'start' | 'end' | 'pausedSec' | 'distanceM'>;
export type WorkoutAnomaly = 'tooShort' | 'tooLong' | 'tooFast';

/** Returns the reason to ask the user before saving `workout`, if there is one. */
export function findWorkoutAnomaly(workout: WorkoutFigures): WorkoutAnomaly | null {
  const durationSec = getWorkoutDurationSec(workout);
  if (durationSec < MIN_DURATION_SEC) return 'tooShort';
  const maxSpeed =
    MAX_AVERAGE_SPEEDS_M_PER_SEC[workout.type] ?? DEFAULT_MAX_AVERAGE_SPEED_M_PER_SEC;
  if ((workout.distanceM ?? 0) > maxSpeed * durationSec) return 'tooFast';
  return durationSec > MAX_DURATION_SEC ? 'tooLong' : null;
}

/** Returns the fields to store on the primary record. Its first change of a figure sets `original`. */
export function createWorkoutCorrection(
  workout: MergedWorkout,
  fields: WorkoutFormOutput,
): Partial<EntityFields<'workout'>> {
  if (MEASURED_FIELDS.every((field) => fields[field] === workout[field]))
    return { activityName: fields.activityName };
  const [{ type, start, end, utcOffsetMinutes, pausedSec, distanceM, original }] = workout.records;
  return {
    ...fields,
    isDistancePartial: workout.isDistancePartial && fields.distanceM === workout.distanceM,
    original: original ?? { type, start, end, utcOffsetMinutes, pausedSec, distanceM },
  };
}
