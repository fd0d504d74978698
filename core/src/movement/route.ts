import type { TrackPoint } from '../entities';

const EARTH_RADIUS_M = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Consecutive fixes that are further apart indicate a loss of signal or an outlier. */
export const MAX_CONTINUOUS_DISPLACEMENT_M = 150;

export interface RouteBounds {
  /** Centre of the bounding box. */
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** Haversine distance. */
export function calculateDistanceM(from: TrackPoint, to: TrackPoint): number {
  const haversine =
    Math.sin(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from[0] * RADIANS_PER_DEGREE) *
      Math.cos(to[0] * RADIANS_PER_DEGREE) *
      Math.sin(((to[1] - from[1]) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function calculateRouteDistanceM(points: readonly TrackPoint[]): number {
  return points.reduce(
    (totalM, point, index) => totalM + calculateDistanceM(points[index - 1] ?? point, point),
    0,
  );
}

/** Keeps at most `maxPointCount` evenly spaced points, including the first and the last. */
export function downsampleRoute(
  points: readonly TrackPoint[],
  maxPointCount: number,
): TrackPoint[] {
  const stride = Math.max(1, Math.ceil((points.length - 1) / (maxPointCount - 1)));
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}

/** `points` must not be empty. */
export function calculateRouteBounds(points: readonly TrackPoint[]): RouteBounds {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const [latitude, longitude] of points) {
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
    west = Math.min(west, longitude);
    east = Math.max(east, longitude);
  }
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
