import type { TrackPoint, WorkoutKind } from '@cairnwell/core/entities';
import type { CompletedWorkout, SampleOrigin, ExerciseSample } from '@cairnwell/core/health';
import {
  calculateRouteDistanceM,
  listActiveIntervals,
  MAX_FIX_ACCURACY_M,
} from '@cairnwell/core/movement';
import { SECOND_MS } from '@cairnwell/core/time';
import {
  AuthorizationStatus,
  authorizationStatusFor,
  queryWorkoutSamples,
  saveWorkoutSample,
  WorkoutActivityType,
  type BaseSample,
  type LocationForSaving,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { findZoneOffsetMinutes } from '../timeZoneOffset';

export const WORKOUT_IDENTIFIER = 'HKWorkoutTypeIdentifier';
export const ROUTE_IDENTIFIER = 'HKWorkoutRouteTypeIdentifier';

const ACTIVITY_TYPES: Record<WorkoutKind, WorkoutActivityType> = {
  run: WorkoutActivityType.running,
  walk: WorkoutActivityType.walking,
  ride: WorkoutActivityType.cycling,
  strength: WorkoutActivityType.traditionalStrengthTraining,
  swim: WorkoutActivityType.swimming,
  class: WorkoutActivityType.mixedCardio,
  yoga: WorkoutActivityType.yoga,
  other: WorkoutActivityType.other,
};
const IMPORTED_TYPES: Partial<Record<WorkoutActivityType, WorkoutKind>> = {
  [WorkoutActivityType.running]: 'run',
  [WorkoutActivityType.walking]: 'walk',
  [WorkoutActivityType.hiking]: 'walk',
  [WorkoutActivityType.cycling]: 'ride',
};

export function getSampleOrigin({
  uuid,
  startDate,
  metadata,
  sourceRevision: { source },
}: Pick<BaseSample, 'uuid' | 'startDate' | 'metadata' | 'sourceRevision'>): SampleOrigin {
  // A sample saved again under its sync identifier replaces the first and has a new `uuid`.
  // The library's Swift and its types spell the key differently.
  const syncIdentifier = metadata.HKMetadataKeySyncIdentifier ?? metadata.HKSyncIdentifier;
  const timeZone = metadata.HKTimeZone;
  return {
    externalId: uuid,
    stableId: typeof syncIdentifier === 'string' ? syncIdentifier : undefined,
    source: source.bundleIdentifier,
    sourceLabel: source.name,
    utcOffsetMinutes:
      typeof timeZone === 'string'
        ? findZoneOffsetMinutes(timeZone, startDate.getTime())
        : undefined,
  };
}

/** Returns undefined for an activity other than a run, walk or ride. */
export function toExerciseSample(workout: WorkoutProxyTyped): ExerciseSample | undefined {
  const type = IMPORTED_TYPES[workout.workoutActivityType];
  if (!type) return undefined;
  const start = workout.startDate.getTime();
  const end = workout.endDate.getTime();
  return {
    ...getSampleOrigin(workout),
    kind: 'workout',
    type,
    start,
    end,
    // The library reports `duration`, which excludes pauses, in seconds and distance in metres.
    pausedSec: Math.max(0, Math.floor((end - start) / SECOND_MS - workout.duration.quantity)),
    distanceM: workout.totalDistance?.quantity ?? null,
  };
}

export async function readRoutePoints(uuid: string): Promise<TrackPoint[]> {
  const [workout] = await queryWorkoutSamples({ filter: { uuid }, limit: 1 });
  // The library drops a filter that is no valid UUID, and then returns any workout.
  const routes = workout?.uuid === uuid ? await workout.getWorkoutRoutes() : [];
  return routes.flatMap(({ locations }) =>
    locations.map(({ latitude, longitude, date }): TrackPoint => [
      latitude,
      longitude,
      date.getTime(),
    ]),
  );
}

/** Core Location reads a negative course, speed or accuracy as unknown. */
function toLocation([latitude, longitude, timestamp]: TrackPoint): LocationForSaving {
  return {
    latitude,
    longitude,
    date: new Date(timestamp),
    horizontalAccuracy: MAX_FIX_ACCURACY_M,
    altitude: 0,
    verticalAccuracy: -1,
    course: -1,
    speed: -1,
  };
}

function canWrite(identifier: typeof WORKOUT_IDENTIFIER | typeof ROUTE_IDENTIFIER): boolean {
  return authorizationStatusFor(identifier) === AuthorizationStatus.sharingAuthorized;
}

/** The library cannot write pause events, so each active interval becomes one workout. */
export async function saveWorkout(workout: CompletedWorkout): Promise<boolean> {
  if (!canWrite(WORKOUT_IDENTIFIER)) return false;
  const intervals = listActiveIntervals(workout);
  for (const { start, end } of intervals) {
    const points = workout.route.filter(
      ([, , timestamp]) => timestamp >= start && timestamp <= end,
    );
    const distance = intervals.length > 1 ? calculateRouteDistanceM(points) : workout.distanceM;
    const savedWorkout = await saveWorkoutSample(
      ACTIVITY_TYPES[workout.type],
      [],
      new Date(start),
      new Date(end),
      distance ? { distance } : undefined,
      { HKExternalUUID: workout.id },
    );
    if (points.length > 1 && canWrite(ROUTE_IDENTIFIER))
      await savedWorkout.saveWorkoutRoute(points.map(toLocation));
  }
  return intervals.length > 0;
}
