import { sumBy } from 'es-toolkit/math/sumBy';
import type { TrackPoint } from '../entities';
import type { CompletedWorkout, TimeInterval } from '../health/samples';
import { MINUTE_MS } from '../time';
import { calculateDistanceM, MAX_CONTINUOUS_DISPLACEMENT_M } from './route';
import { listActiveIntervals } from './workouts';

/** A shorter loss of signal is normal. */
const MAX_SIGNAL_GAP_MS = 2 * MINUTE_MS;
/** A straight line across a shorter gap is close to the real path. */
const MAX_INTERPOLATED_GAP_MS = 5 * MINUTE_MS;
const MAX_UNTRACKED_RATIO = 0.1;

/** A gap that ends where it began is time spent standing, so it is not listed. */
function listSignalGapsMs({ start, end }: TimeInterval, route: readonly TrackPoint[]): number[] {
  const points = route.filter(([, , timestamp]) => timestamp >= start && timestamp <= end);
  const gapsMs = points.flatMap((point, index) => {
    const previousPoint = points[index - 1];
    if (!previousPoint) return point[2] - start;
    const gapMs = point[2] - previousPoint[2];
    return gapMs > MAX_INTERPOLATED_GAP_MS &&
      calculateDistanceM(previousPoint, point) > MAX_CONTINUOUS_DISPLACEMENT_M
      ? gapMs
      : [];
  });
  return [...gapsMs, end - (points.at(-1)?.[2] ?? start)];
}

/** Whether `route` misses so much of the active time that its distance gives no pace. */
export function isRoutePartial(
  workout: Pick<CompletedWorkout, 'start' | 'end' | 'pauses' | 'route'>,
): boolean {
  const intervals = listActiveIntervals(workout);
  const untrackedMs = sumBy(
    intervals.flatMap((interval) => listSignalGapsMs(interval, workout.route)),
    (gapMs) => (gapMs > MAX_SIGNAL_GAP_MS ? gapMs : 0),
  );
  return untrackedMs > MAX_UNTRACKED_RATIO * sumBy(intervals, ({ start, end }) => end - start);
}
