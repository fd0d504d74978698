import type { TimedValue } from '@cairnwell/core/measurements';
import { MINUTE_MS, type LocalDate, type Timestamp } from '@cairnwell/core/time';

/** Charts plot wall-clock time as if it were UTC, so that an entry keeps its date after travel. */
export function toChartTimestamp(timestamp: Timestamp, utcOffsetMinutes: number): Timestamp {
  return timestamp + utcOffsetMinutes * MINUTE_MS;
}

export interface ChartDescription {
  title: string;
  detail: string;
}

/** Something that a touch can select. */
export interface ChartItem {
  timestamp: Timestamp;
  /** Called only for the selected item. */
  getDescription: () => ChartDescription;
}

export type ChartPoint = ChartItem & TimedValue;

export interface ChartMarker extends ChartItem {
  isHollow: boolean;
}

export interface ChartBand {
  start: Timestamp;
  end: Timestamp;
  /** Longest first; the band shows the first that fits. */
  labels: readonly string[];
}

export interface ValueAxisFormat {
  /** Permitted distances between ticks, ascending. */
  steps: readonly number[];
  formatTick: (value: number) => string;
}

export interface ChartSeries {
  points: readonly ChartPoint[];
  trend: readonly TimedValue[];
  /** The legend's name for `trend`. Defaults to "Trend". */
  trendLabel?: string;
  /** For readings of two figures, both of which are in `points`. */
  secondaryTrend?: readonly TimedValue[];
  goal?: { value: number; label: string };
  /** A horizontal band of values. The axis always includes it. */
  targetRange?: { min: number; max: number; label: string };
  axisFormat: ValueAxisFormat;
}

/** Timestamps come from `toChartTimestamp`, and every list is in ascending time order. */
export interface ChartData {
  /** The time axis covers these dates, and grows to hold every point and marker. */
  startDate?: LocalDate;
  endDate: LocalDate;
  series: ChartSeries;
  markers?: readonly ChartMarker[];
  bands?: readonly ChartBand[];
}
