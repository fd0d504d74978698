import type { TimedValue } from '@cairnwell/core/measurements';
import { roundTo } from '@cairnwell/core/numbers';

export const SPARKLINE_SIZE = { width: 140, height: 34 };
const INSET = 3;
/** A change smaller than this share of the value does not fill the height. */
const MIN_SPAN_RATIO = 0.015;

/** Returns a polyline within `SPARKLINE_SIZE`. It uses no d3, because Home draws it at launch. */
export function createSparklinePath(points: readonly TimedValue[]): string {
  const start = points[0]?.timestamp ?? 0;
  const duration = (points.at(-1)?.timestamp ?? 0) - start;
  if (duration <= 0) return '';
  const values = points.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(max - min, max * MIN_SPAN_RATIO) || 1;
  const { width, height } = SPARKLINE_SIZE;
  const coordinates = points.map(({ timestamp, value }) => {
    const x = INSET + ((timestamp - start) / duration) * (width - 2 * INSET);
    const y = height / 2 - ((value - (min + max) / 2) / span) * (height - 2 * INSET);
    return `${roundTo(x, 2)},${roundTo(y, 2)}`;
  });
  return `M${coordinates.join('L')}`;
}
