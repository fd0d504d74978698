import type { TrackPoint, WorkoutKind } from '@cairnwell/core/entities';
import type { CompletedWorkout } from '@cairnwell/core/health';
import { downsampleRoute, MAX_FIX_ACCURACY_M } from '@cairnwell/core/movement';
import {
  ExerciseSegmentType,
  ExerciseType,
  insertRecords,
  readRecord,
  requestExerciseRoute,
} from 'react-native-health-connect';
import { hasPermission, toIsoInterval } from './healthConnectClient';

type RouteLocation = Awaited<ReturnType<typeof requestExerciseRoute>>[number];

/** Keeps a session below Health Connect's limit of 1 MB per record. */
const MAX_WRITTEN_POINT_COUNT = 5000;
const ROUTE_REFUSAL_MESSAGE = 'Request to access exercise route denied';
const EXERCISE_TYPES: Record<WorkoutKind, number> = {
  run: ExerciseType.RUNNING,
  walk: ExerciseType.WALKING,
  ride: ExerciseType.BIKING,
  strength: ExerciseType.STRENGTH_TRAINING,
  swim: ExerciseType.SWIMMING_POOL,
  class: ExerciseType.EXERCISE_CLASS,
  yoga: ExerciseType.YOGA,
  other: ExerciseType.OTHER_WORKOUT,
};

function toTrackPoint({ latitude, longitude, time }: RouteLocation): TrackPoint {
  return [latitude, longitude, Date.parse(time)];
}

/** The writer throws without an altitude and both accuracies, although they are typed optional. */
function toLocation([latitude, longitude, timestamp]: TrackPoint): RouteLocation {
  return {
    latitude,
    longitude,
    time: new Date(timestamp).toISOString(),
    horizontalAccuracy: { value: MAX_FIX_ACCURACY_M, unit: 'meters' },
    verticalAccuracy: { value: 0, unit: 'meters' },
    altitude: { value: 0, unit: 'meters' },
  };
}

export async function readRoutePoints(recordId: string): Promise<TrackPoint[] | 'consentRequired'> {
  if (!(await hasPermission('read', 'ExerciseSession'))) return [];
  try {
    const { exerciseRoute } = await readRecord('ExerciseSession', recordId);
    // `type` is declared as a numeric enum and arrives as the member's name.
    if (String(exerciseRoute?.type) === 'CONSENT_REQUIRED') return 'consentRequired';
    return exerciseRoute?.route.map(toTrackPoint) ?? [];
  } catch (error) {
    // The client raises RemoteException for a session that was deleted or is on another phone.
    if (error instanceof Error && 'code' in error && error.code === 'UNDERLYING_ERROR') return [];
    throw error;
  }
}

export async function requestRoutePoints(recordId: string): Promise<TrackPoint[]> {
  try {
    return (await requestExerciseRoute(recordId)).map(toTrackPoint);
  } catch (error) {
    // A refusal has no error code of its own.
    if (error instanceof Error && error.message.includes(ROUTE_REFUSAL_MESSAGE)) return [];
    throw error;
  }
}

/** Pause segments reach the store only with patches/react-native-health-connect applied. */
export async function saveWorkout(workout: CompletedWorkout): Promise<boolean> {
  const { id, type, start, end, pauses, distanceM } = workout;
  if (end <= start || !(await hasPermission('write', 'ExerciseSession'))) return false;
  // Health Connect rejects a session with a route point at or after its end.
  const route = downsampleRoute(
    workout.route.filter(([, , timestamp]) => timestamp >= start && timestamp < end),
    MAX_WRITTEN_POINT_COUNT,
  ).map(toLocation);
  const hasRoute = route.length > 0 && (await hasPermission('write', 'ExerciseRoute'));
  const sharedFields = { ...toIsoInterval(workout), metadata: { clientRecordId: id } };
  await insertRecords([
    {
      ...sharedFields,
      recordType: 'ExerciseSession',
      exerciseType: EXERCISE_TYPES[type],
      segments: pauses
        .filter((pause) => pause.end > pause.start)
        .map((pause) => ({
          ...toIsoInterval(pause),
          segmentType: ExerciseSegmentType.PAUSE,
          repetitions: 0,
        })),
      ...(hasRoute && { exerciseRoute: { route } }),
    },
  ]);
  // One call accepts only one record type.
  if (distanceM && (await hasPermission('write', 'Distance'))) {
    await insertRecords([
      { ...sharedFields, recordType: 'Distance', distance: { value: distanceM, unit: 'meters' } },
    ]);
  }
  return true;
}
