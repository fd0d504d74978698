import type { RecordedWorkoutKind, TrackPoint } from '../entities';
import { roundTo } from '../numbers';
import { SECOND_MS, type Timestamp } from '../time';
import type { Recording } from './recording';
import {
  calculateDistanceM,
  calculateRouteDistanceM,
  MAX_CONTINUOUS_DISPLACEMENT_M,
} from './route';
import { listActiveIntervals } from './workouts';

export const MAX_FIX_ACCURACY_M = 50;
/** A fix this accurate comes from satellites, not from a misplaced Wi-Fi or cell position. */
const SATELLITE_ACCURACY_M = 10;
/** A smaller displacement is GPS jitter. */
const MIN_DISPLACEMENT_M = 5;
const MAX_SPEEDS_M_PER_SEC: Record<RecordedWorkoutKind, number> = { walk: 8, run: 12, ride: 35 };
/** This many consecutive fixes that agree with each other confirm a discontinuity. */
const MIN_CONFLICTING_POINT_COUNT = 3;
/** Six decimal places resolve about 0.1 m. */
const COORDINATE_DIGIT_COUNT = 6;

export interface LocationFix {
  latitude: number;
  longitude: number;
  timestamp: Timestamp;
  /** Horizontal error radius. Null or negative when the fix is invalid. */
  accuracyM: number | null;
}

function isSpeedPlausible(type: RecordedWorkoutKind, from: TrackPoint, to: TrackPoint): boolean {
  const elapsedSec = (to[2] - from[2]) / SECOND_MS;
  return elapsedSec > 0 && calculateDistanceM(from, to) <= MAX_SPEEDS_M_PER_SEC[type] * elapsedSec;
}

/**
 * Returns how many final `points` describe one position: all those since a jump if they have stayed
 * together, and otherwise the last alone.
 */
function countFinalPositionPoints(points: readonly TrackPoint[], lastPoint: TrackPoint): number {
  const isJump = (from?: TrackPoint, to?: TrackPoint): boolean =>
    Boolean(from && to && calculateDistanceM(from, to) > MAX_CONTINUOUS_DISPLACEMENT_M);
  const startIndex = points.findLastIndex((point) => isJump(point, lastPoint)) + 1;
  return isJump(points[startIndex - 1], points[startIndex]) ? points.length - startIndex : 1;
}

/**
 * Drops inaccurate, stale, paused and stationary fixes. A fix that is too fast or too far from the
 * last point needs confirmation by the next fixes. It then extends the route if it was reachable in
 * the time, and otherwise replaces the last position if that position is the outlier.
 */
export function appendFixes(recording: Recording, fixes: readonly LocationFix[]): Recording {
  const { type } = recording;
  const activeIntervals = listActiveIntervals({
    ...recording,
    end: recording.pausedAt ?? Infinity,
  });
  const points = [...recording.points];
  let { distanceM, lastFixAt, lastPositionAt, conflictingPoints } = recording;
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
    const isInInterval = (other: TrackPoint): boolean => other[2] >= interval.start;
    const lastPoint = points.slice(-1).find(isInInterval);
    let predecessor = lastPoint;
    if (lastPoint) {
      if (timestamp <= lastPoint[2]) continue;
      const gapM = calculateDistanceM(lastPoint, point);
      // Time spent standing at `lastPoint` was not available for travel.
      const travelSec = (timestamp - (lastPositionAt ?? lastPoint[2])) / SECOND_MS;
      const isReachable =
        isSpeedPlausible(type, lastPoint, point) &&
        gapM <= MAX_CONTINUOUS_DISPLACEMENT_M + MAX_SPEEDS_M_PER_SEC[type] * travelSec;
      const isDoubtfulJump =
        gapM > MAX_CONTINUOUS_DISPLACEMENT_M && fix.accuracyM > SATELLITE_ACCURACY_M;
      if (!isReachable || isDoubtfulJump) {
        conflictingPoints = [
          ...conflictingPoints.filter((other) => isSpeedPlausible(type, other, point)),
          point,
        ].slice(-MIN_CONFLICTING_POINT_COUNT);
        if (conflictingPoints.length < MIN_CONFLICTING_POINT_COUNT) continue;
      }
      if (!isReachable) {
        const intervalPoints = points.filter(isInInterval);
        const outlierCount = countFinalPositionPoints(intervalPoints, lastPoint);
        const earlierPoint = intervalPoints.at(-outlierCount - 1);
        if (earlierPoint && calculateDistanceM(earlierPoint, point) > gapM / 2) continue;
        points.splice(-outlierCount);
        distanceM -= calculateRouteDistanceM(intervalPoints.slice(-outlierCount - 1));
        predecessor = earlierPoint;
      }
    }
    conflictingPoints = [];
    lastPositionAt = timestamp;
    // The first point after a start or resume adds no distance.
    const displacementM = predecessor ? calculateDistanceM(predecessor, point) : 0;
    if (predecessor && displacementM < Math.max(MIN_DISPLACEMENT_M, fix.accuracyM)) continue;
    distanceM += displacementM;
    points.push(point);
  }
  return { ...recording, points, conflictingPoints, distanceM, lastFixAt, lastPositionAt };
}
