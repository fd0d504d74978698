import { MAX_ROUTE_POINT_COUNT, type TrackPoint, type RecordedWorkoutKind } from '../entities';
import type { CompletedWorkout, TimeInterval } from '../health/samples';
import { getUtcOffsetMinutes, MINUTE_MS, type Timestamp } from '../time';
import { isRoutePartial } from './coverage';
import { downsampleRoute } from './route';
import { getWorkoutDurationSec } from './duration';
import { sumPausedSec } from './workouts';

/** A longer gap in fixes and heartbeats before a relaunch means that the process was not running. */
const MAX_UPDATE_GAP_MS = 5 * MINUTE_MS;

/** A workout in progress. */
export interface Recording {
  id: string;
  type: RecordedWorkoutKind;
  start: Timestamp;
  utcOffsetMinutes: number;
  /** Finished pauses only. */
  pauses: readonly TimeInterval[];
  pausedAt: Timestamp | null;
  /** Time of the latest location update since the last start or resume, usable or not. */
  lastFixAt: Timestamp | null;
  /** Time of the latest accepted fix. A stationary one adds no point. */
  lastPositionAt?: Timestamp;
  /** The latest time at which the process was known to be running. */
  heartbeatAt?: Timestamp;
  /** The current pause was caused by termination of the app. */
  wasInterrupted: boolean;
  distanceM: number;
  points: readonly TrackPoint[];
  /** The latest consecutive fixes that do not continue the route and await confirmation. */
  conflictingPoints: readonly TrackPoint[];
}

export function createRecording(id: string, type: RecordedWorkoutKind, now: Timestamp): Recording {
  return {
    id,
    type,
    start: now,
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    pauses: [],
    pausedAt: null,
    lastFixAt: null,
    wasInterrupted: false,
    distanceM: 0,
    points: [],
    conflictingPoints: [],
  };
}

/** Never earlier than the last resume, so that a clock set backwards yields no negative interval. */
function getRecordingEnd({ start, pauses, pausedAt }: Recording, now: Timestamp): Timestamp {
  return pausedAt ?? Math.max(now, pauses.at(-1)?.end ?? start);
}

export function getElapsedSec(recording: Recording, now: Timestamp): number {
  return getWorkoutDurationSec({
    start: recording.start,
    end: getRecordingEnd(recording, now),
    pausedSec: sumPausedSec(recording.pauses),
  });
}

export function pauseRecording(recording: Recording, now: Timestamp): Recording {
  return { ...recording, pausedAt: getRecordingEnd(recording, now) };
}

/** Repeats the last point at `lastPositionAt`, so that time spent standing is no loss of signal. */
function listTrackedPoints({ points, lastPositionAt = 0 }: Recording): readonly TrackPoint[] {
  const lastPoint = points.at(-1);
  return lastPoint && lastPositionAt > lastPoint[2]
    ? [...points, [lastPoint[0], lastPoint[1], lastPositionAt]]
    : points;
}

export function resumeRecording(recording: Recording, now: Timestamp): Recording {
  const { pausedAt, pauses } = recording;
  if (pausedAt === null) return recording;
  return {
    ...recording,
    points: listTrackedPoints(recording),
    pauses: [...pauses, { start: pausedAt, end: Math.max(now, pausedAt) }],
    pausedAt: null,
    lastFixAt: null,
    wasInterrupted: false,
  };
}

/** After a relaunch, pauses at the last update if updates stopped. Without location it runs on. */
export function recoverRecording(recording: Recording, now: Timestamp): Recording {
  const { pausedAt, lastFixAt, heartbeatAt } = recording;
  if (pausedAt !== null || lastFixAt === null) return recording;
  const lastUpdateAt = Math.max(lastFixAt, heartbeatAt ?? 0);
  if (now - lastUpdateAt <= MAX_UPDATE_GAP_MS) return recording;
  return { ...pauseRecording(recording, lastUpdateAt), wasInterrupted: true };
}

/** Removes the pause that `recoverRecording` added, so that the time since then counts. */
export function cancelInterruption(recording: Recording, now: Timestamp): Recording {
  if (!recording.wasInterrupted) return recording;
  return { ...recording, pausedAt: null, wasInterrupted: false, heartbeatAt: now };
}

export function isRecordingPartial(recording: Recording, now: Timestamp): boolean {
  if (recording.points.length === 0) return false;
  return isRoutePartial({
    ...recording,
    end: getRecordingEnd(recording, now),
    route: listTrackedPoints(recording),
  });
}

/** A final pause is not part of the workout. Fewer than two points make no route or distance. */
export function completeRecording(
  recording: Recording,
  now: Timestamp,
): CompletedWorkout & Pick<Recording, 'type'> {
  const { id, type, start, pauses, points } = recording;
  const hasRoute = points.length > 1;
  return {
    id,
    type,
    start,
    end: getRecordingEnd(recording, now),
    pauses,
    distanceM: hasRoute ? Math.round(recording.distanceM) : null,
    isDistancePartial: hasRoute && isRecordingPartial(recording, now),
    route: hasRoute ? downsampleRoute(points, MAX_ROUTE_POINT_COUNT) : [],
  };
}
