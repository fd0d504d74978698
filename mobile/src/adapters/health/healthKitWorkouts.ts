import type { TrackPoint, WorkoutKind } from '@cairnwell/core/entities';
import type { CompletedWorkout, SampleOrigin, ExerciseSample } from '@cairnwell/core/health';
import { listActiveIntervals, MAX_FIX_ACCURACY_M } from '@cairnwell/core/movement';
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
import { classifyActivity } from './activityTypes';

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

export function toExerciseSample(workout: WorkoutProxyTyped): ExerciseSample {
  const start = workout.startDate.getTime();
  const end = workout.endDate.getTime();
  return {
    ...getSampleOrigin(workout),
    kind: 'workout',
    ...classifyActivity(WorkoutActivityType[workout.workoutActivityType]),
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

/** HealthKit returns this app's own samples even when reading is refused. */
async function findSavedWorkout({
  id,
  start,
  end,
}: CompletedWorkout): Promise<WorkoutProxyTyped | undefined> {
  const workouts = await queryWorkoutSamples({
    filter: { date: { startDate: new Date(start), endDate: new Date(end) } },
    limit: 0,
  });
  return workouts.find(({ metadata }) => metadata.HKExternalUUID === id);
}

/**
 * The library cannot write pause events, so the active intervals are joined: duration and pace are
 * exact, and the end is earlier by the paused time.
 */
export async function saveWorkout(workout: CompletedWorkout): Promise<boolean> {
  const { id, type, start, distanceM, route } = workout;
  const locations: LocationForSaving[] = [];
  let end = start;
  for (const interval of listActiveIntervals(workout)) {
    for (const [latitude, longitude, timestamp] of route) {
      if (timestamp >= interval.start && timestamp <= interval.end)
        locations.push(toLocation([latitude, longitude, end + timestamp - interval.start]));
    }
    end += interval.end - interval.start;
  }
  if (end === start || !canWrite(WORKOUT_IDENTIFIER)) return false;
  const earlierCopy = await findSavedWorkout(workout);
  if (earlierCopy && (await earlierCopy.getWorkoutRoutes()).length > 0) return true;
  const savedWorkout =
    earlierCopy ??
    (await saveWorkoutSample(
      ACTIVITY_TYPES[type],
      [],
      new Date(start),
      new Date(end),
      distanceM ? { distance: distanceM } : undefined,
      { HKExternalUUID: id },
    ));
  if (locations.length > 1 && canWrite(ROUTE_IDENTIFIER))
    await savedWorkout.saveWorkoutRoute(locations);
  return true;
}
