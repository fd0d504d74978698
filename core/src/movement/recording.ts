import { MAX_ROUTE_POINT_COUNT, type TrackPoint, type RecordedWorkoutKind } from '../entities';
import type { CompletedWorkout, TimeInterval } from '../health/samples';
import { roundTo } from '../numbers';
import { getUtcOffsetMinutes, MINUTE_MS, SECOND_MS, type Timestamp } from '../time';
import { calculateDistanceM, downsampleRoute } from './route';
import { getWorkoutDurationSec, listActiveIntervals, sumPausedSec } from './workouts';

export const MAX_FIX_ACCURACY_M = 50;
/** A smaller displacement is GPS jitter. */
const MIN_DISPLACEMENT_M = 5;
const MAX_SPEEDS_M_PER_SEC: Record<RecordedWorkoutKind, number> = { walk: 8, run: 12, ride: 35 };
/** This many consecutive fixes that agree with each other replace a first point that they contradict. */
const MIN_CONFLICTING_POINT_COUNT = 3;
/** Six decimal places resolve about 0.1 m. */
const COORDINATE_DIGIT_COUNT = 6;
/** A longer gap in location updates before a relaunch means that the process was not running. */
const MAX_UPDATE_GAP_MS = 5 * MINUTE_MS;

export interface LocationFix {
  latitude: number;
  longitude: number;
  timestamp: Timestamp;
  /** Horizontal error radius. Null or negative when the fix is invalid. */
  accuracyM: number | null;
}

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
  /** The current pause was caused by termination of the app. */
  wasInterrupted: boolean;
  distanceM: number;
  points: readonly TrackPoint[];
  /** The latest consecutive fixes that are too far from the only point since the start or resume. */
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

export function resumeRecording(recording: Recording, now: Timestamp): Recording {
  const { pausedAt, pauses } = recording;
  if (pausedAt === null) return recording;
  return {
    ...recording,
    pauses: [...pauses, { start: pausedAt, end: Math.max(now, pausedAt) }],
    pausedAt: null,
    lastFixAt: null,
    wasInterrupted: false,
  };
}

/** After a relaunch, pauses at the last update if updates stopped. Without location it runs on. */
export function recoverRecording(recording: Recording, now: Timestamp): Recording {
  const { pausedAt, lastFixAt } = recording;
  if (pausedAt !== null || lastFixAt === null || now - lastFixAt <= MAX_UPDATE_GAP_MS)
    return recording;
  return { ...pauseRecording(recording, lastFixAt), wasInterrupted: true };
}

function isSpeedPlausible(type: RecordedWorkoutKind, from: TrackPoint, to: TrackPoint): boolean {
  const elapsedSec = (to[2] - from[2]) / SECOND_MS;
  return elapsedSec > 0 && calculateDistanceM(from, to) <= MAX_SPEEDS_M_PER_SEC[type] * elapsedSec;
}

/**
 * Drops inaccurate, stale, paused, stationary and implausibly fast fixes. The first point after a
 * start or resume has no predecessor to validate it, so later fixes can replace it.
 */
export function appendFixes(recording: Recording, fixes: readonly LocationFix[]): Recording {
  const activeIntervals = listActiveIntervals({
    ...recording,
    end: recording.pausedAt ?? Infinity,
  });
  const points = [...recording.points];
  let { distanceM, lastFixAt, conflictingPoints } = recording;
  for (const fix of fixes) {
    const timestamp = Math.round(fix.timestamp);
    const interval = activeIntervals.find(
      ({ start, end }) => timestamp >= start && timestamp <= end,
    );
    if (!interval) continue;
    lastFixAt = Math.max(timestamp, lastFixAt ?? 0);
    if (fix.accuracyM === null || fix.accuracyM < 0 || fix.accuracyM > MAX_FIX_ACCURACY_M) continue;
    const point: TrackPoint = [
      roundTo(fix.latitude, COORDINATE_DIGIT_COUNT),
      roundTo(fix.longitude, COORDINATE_DIGIT_COUNT),
      timestamp,
    ];
    const [previousPoint, earlierPoint] = points
      .slice(-2)
      .filter(([, , pointTimestamp]) => pointTimestamp >= interval.start)
      .reverse();
    if (!previousPoint) {
      // The first point after a pause adds no distance.
      points.push(point);
    } else if (isSpeedPlausible(recording.type, previousPoint, point)) {
      const displacementM = calculateDistanceM(previousPoint, point);
      if (displacementM >= Math.max(MIN_DISPLACEMENT_M, fix.accuracyM)) {
        distanceM += displacementM;
        points.push(point);
      }
    } else if (!earlierPoint && timestamp > previousPoint[2]) {
      conflictingPoints = [
        ...conflictingPoints.filter((other) => isSpeedPlausible(recording.type, other, point)),
        point,
      ];
      if (conflictingPoints.length < MIN_CONFLICTING_POINT_COUNT) continue;
      points[points.length - 1] = point;
    }
    conflictingPoints = [];
  }
  return { ...recording, points, conflictingPoints, distanceM, lastFixAt };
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
    route: hasRoute ? downsampleRoute(points, MAX_ROUTE_POINT_COUNT) : [],
  };
}
