import { clampNumber } from '../numbers';
import { DAY_MS, type Timestamp } from '../time';

export interface TimedValue {
  timestamp: Timestamp;
  value: number;
}

const MAX_TREND_INTERVAL_COUNT = 90;
/** The smoothing radius is this many days times the square root of the span in days. */
const RADIUS_FACTOR = 1.3;

/**
 * Evaluates a tricube-weighted linear regression (LOESS) at `center`, within the values of
 * `points`, which lie less than `radiusMs` from it.
 */
function smoothPoint(
  points: readonly TimedValue[],
  center: TimedValue,
  radiusMs: number,
): TimedValue {
  const sums = { weight: 0, x: 0, y: 0, xx: 0, xy: 0 };
  let min = center.value;
  let max = center.value;
  for (const { timestamp, value } of points) {
    const x = (timestamp - center.timestamp) / radiusMs;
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
 * Smooths `unsortedPoints` into fewer than 100. The trend spans the earliest point to the latest
 * and never extrapolates.
 */
export function calculateTrend(unsortedPoints: readonly TimedValue[]): TimedValue[] {
  // Charts pass wall-clock times, whose order differs from the store's across UTC offsets.
  const points = [...unsortedPoints].sort((left, right) => left.timestamp - right.timestamp);
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first.timestamp === last.timestamp) return [];
  const spanMs = last.timestamp - first.timestamp;
  const intervalMs = spanMs / MAX_TREND_INTERVAL_COUNT;
  const radiusMs = Math.max(RADIUS_FACTOR * Math.sqrt(spanMs / DAY_MS) * DAY_MS, 2 * intervalMs);
  const samples: TimedValue[] = [];
  let nextTimestamp = first.timestamp;
  for (const point of points) {
    if (point.timestamp < nextTimestamp || point.timestamp === last.timestamp) continue;
    samples.push(point);
    nextTimestamp = point.timestamp + intervalMs;
  }
  // Both bounds only advance, so the cost is linear in the number of points.
  const getTimestamp = (index: number): Timestamp => points[index]?.timestamp ?? Infinity;
  let startIndex = 0;
  let endIndex = 0;
  return [...samples, last].map((sample) => {
    while (getTimestamp(startIndex) <= sample.timestamp - radiusMs) startIndex += 1;
    while (getTimestamp(endIndex) < sample.timestamp + radiusMs) endIndex += 1;
    return smoothPoint(points.slice(startIndex, endIndex), sample, radiusMs);
  });
}
