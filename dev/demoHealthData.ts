import type { TrackPoint } from '@cairnwell/core/entities';
import type { TimeInterval } from '@cairnwell/core/health';
import { calculateRouteDistanceM } from '@cairnwell/core/movement';
import { roundTo } from '@cairnwell/core/numbers';

export const SCALE_SOURCE = { source: 'com.example.scales', sourceLabel: 'Smart scales' };
export const FITNESS_SOURCE = { source: 'com.example.fitness', sourceLabel: 'Fitness band' };
export const MONITOR_SOURCE = { source: 'com.example.monitor', sourceLabel: 'Home monitor' };
export const TODAY_STEP_COUNT = 4180;

/** Richmond Park, London. */
const CENTRE = { latitude: 51.443, longitude: -0.275 };
const UNIT_RADIUS_DEGREES = 0.005;

/** Returns an irregular open loop of length `distanceM`. Each `phase` gives another shape. */
export function createDemoRoute(
  { start, end }: TimeInterval,
  distanceM: number,
  pointCount: number,
  phase = 0,
): TrackPoint[] {
  function createPoints(radiusDegrees: number): TrackPoint[] {
    return Array.from({ length: pointCount }, (_, index) => {
      const progress = index / (pointCount - 1);
      const angle = progress * 1.9 * Math.PI + phase;
      const radius =
        radiusDegrees *
        (1 +
          0.2 * Math.sin(3 * angle + phase) +
          0.08 * Math.sin(7 * angle + 2 * phase) +
          0.02 * Math.sin(17 * angle));
      return [
        roundTo(CENTRE.latitude + radius * Math.sin(angle), 6),
        roundTo(CENTRE.longitude + 2.2 * radius * Math.cos(angle), 6),
        Math.round(start + (end - start) * progress),
      ];
    });
  }
  return createPoints(
    (UNIT_RADIUS_DEGREES * distanceM) / calculateRouteDistanceM(createPoints(UNIT_RADIUS_DEGREES)),
  );
}
