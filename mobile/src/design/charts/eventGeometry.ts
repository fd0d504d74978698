import { clampNumber, roundTo } from '@cairnwell/core/numbers';
import type { Timestamp } from '@cairnwell/core/time';
import type { ChartBand, ChartMarker } from './chartData';
import { createDotsPath } from './paths';
import { estimateTextWidth } from './textMetrics';

const MARKER_RADIUS_RANGE = { min: 1.5, max: 4.5 };
const MIN_HOLLOW_MARKER_RADIUS = 2.75;
const BAND_GAP = 2;

type TimeScale = (timestamp: Timestamp) => number;

export interface BandGeometry {
  x: number;
  width: number;
  label: string | undefined;
}

/** Markers shrink as they get denser, and one that would touch its predecessor is left out. */
export function createMarkerPaths(
  markers: readonly ChartMarker[],
  scaleX: TimeScale,
  y: number,
): { filledPath: string; hollowPath: string } {
  const positions = markers.map(({ timestamp }) => scaleX(timestamp));
  const span = (positions.at(-1) ?? 0) - (positions[0] ?? 0);
  const meanGap = markers.length > 1 ? span / (markers.length - 1) : Infinity;
  const filledRadius = roundTo(
    clampNumber(meanGap * 0.3, MARKER_RADIUS_RANGE.min, MARKER_RADIUS_RANGE.max),
    1,
  );

  function createPath(isHollow: boolean, radius: number): string {
    const centers: { x: number; y: number }[] = [];
    positions.forEach((x, index) => {
      const isClear = x - (centers.at(-1)?.x ?? -Infinity) > 2 * radius + 0.5;
      if (isClear && markers[index]?.isHollow === isHollow) centers.push({ x, y });
    });
    return createDotsPath(centers, radius);
  }

  return {
    filledPath: createPath(false, filledRadius),
    hollowPath: createPath(true, Math.max(filledRadius - 0.5, MIN_HOLLOW_MARKER_RADIUS)),
  };
}

/** `scaleX` must clamp, which clips each band to the time axis. */
export function createBandGeometry(
  bands: readonly ChartBand[],
  scaleX: TimeScale,
  fontSize: number,
): BandGeometry[] {
  return bands.flatMap(({ start, end, labels }) => {
    const x = scaleX(start);
    const width = scaleX(end) - x - BAND_GAP;
    if (width < BAND_GAP) return [];
    const label = labels.find((text) => estimateTextWidth(text, fontSize) <= width);
    return [{ x, width, label }];
  });
}
