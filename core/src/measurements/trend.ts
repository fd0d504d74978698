import { clampNumber } from '../numbers';
import { DAY_MS, type Timestamp } from '../time';

export interface SeriesPoint {
  timestamp: Timestamp;
  value: number;
}

const MAX_TREND_INTERVAL_COUNT = 90;
/** The smoothing radius is this many days times the square root of the span in days. */
const RADIUS_FACTOR = 1.3;

/** Evaluates a tricube-weighted linear regression (LOESS) at `center`, within its neighbours' values. */
function smoothPoint(
  points: readonly SeriesPoint[],
  center: SeriesPoint,
  radiusMs: number,
): SeriesPoint {
  const sums = { weight: 0, x: 0, y: 0, xx: 0, xy: 0 };
  let min = center.value;
  let max = center.value;
  for (const { timestamp, value } of points) {
    const x = (timestamp - center.timestamp) / radiusMs;
    if (x <= -1) continue;
    if (x >= 1) break;
    const weight = (1 - Math.abs(x) ** 3) ** 3;
    sums.weight += weight;
    sums.x += weight * x;
    sums.y += weight * value;
    sums.xx += weight * x * x;
    sums.xy += weight * x * value;
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  const determinant = sums.weight * sums.xx - sums.x ** 2;
  const intercept =
    determinant > 1e-9 ? (sums.y * sums.xx - sums.x * sums.xy) / determinant : sums.y / sums.weight;
  return { timestamp: center.timestamp, value: clampNumber(intercept, min, max) };
}

/**
 * Smooths `points`, which are in ascending time order, into fewer than 100. The trend spans the
 * first point to the last and never extrapolates.
 */
export function calculateTrend(points: readonly SeriesPoint[]): SeriesPoint[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first.timestamp === last.timestamp) return [];
  const spanMs = last.timestamp - first.timestamp;
  const intervalMs = spanMs / MAX_TREND_INTERVAL_COUNT;
  const radiusMs = Math.max(RADIUS_FACTOR * Math.sqrt(spanMs / DAY_MS) * DAY_MS, 2 * intervalMs);
  const samples: SeriesPoint[] = [];
  let nextTimestamp = first.timestamp;
  for (const point of points) {
    if (point.timestamp < nextTimestamp || point.timestamp === last.timestamp) continue;
    samples.push(point);
    nextTimestamp = point.timestamp + intervalMs;
  }
  return [...samples, last].map((sample) => smoothPoint(points, sample, radiusMs));
}
