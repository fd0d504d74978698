import type { RecordedWorkoutKind } from '@cairnwell/core/entities';
import { getElapsedSec, type LocationFix, type Recording } from '@cairnwell/core/movement';
import { SECOND_MS, type Timestamp } from '@cairnwell/core/time';

const METRES_PER_SECOND: Record<RecordedWorkoutKind, number> = { walk: 1.4, run: 2.8, ride: 5.5 };
const FIX_INTERVAL_MS = 5 * SECOND_MS;
/** A circle in Hyde Park. */
const COURSE = { latitude: 51.5085, longitude: -0.165, radiusM: 300 };
const METRES_PER_DEGREE = { latitude: 111_250, longitude: 69_400 };

/** Returns the fixes since the last one in `recording`, at a steady speed round `COURSE`. */
export function listCourseFixes(recording: Recording, now: Timestamp): LocationFix[] {
  const { type, start, pauses, pausedAt, lastFixAt } = recording;
  const fixes: LocationFix[] = [];
  let timestamp = lastFixAt === null ? (pauses.at(-1)?.end ?? start) : lastFixAt + FIX_INTERVAL_MS;
  for (; timestamp < (pausedAt ?? now); timestamp += FIX_INTERVAL_MS) {
    const angle = (getElapsedSec(recording, timestamp) * METRES_PER_SECOND[type]) / COURSE.radiusM;
    fixes.push({
      latitude: COURSE.latitude + (COURSE.radiusM * Math.sin(angle)) / METRES_PER_DEGREE.latitude,
      longitude:
        COURSE.longitude + (COURSE.radiusM * Math.cos(angle)) / METRES_PER_DEGREE.longitude,
      timestamp,
      accuracyM: 5,
    });
  }
  return fixes;
}
