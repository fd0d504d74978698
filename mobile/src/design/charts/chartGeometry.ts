import type { TimedValue } from '@cairnwell/core/measurements';
import { DAY_MS, toLocalDate, type LocalDate } from '@cairnwell/core/time';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ChartData, ChartItem } from './chartData';
import { createBandGeometry, createMarkerPaths, type BandGeometry } from './eventGeometry';
import { createDotsPath, decimateCoordinates, type Coordinate } from './paths';
import { estimateTextWidth } from './textMetrics';
import { createTimeLabels, type AxisLabel } from './timeAxis';
import { createValueAxis } from './valueAxis';

const MAX_VALUE_TICK_COUNT = 6;
/** The plot is this many label heights tall, which keeps `MAX_VALUE_TICK_COUNT` labels apart. */
const PLOT_HEIGHT_EM = 10;
const MIN_PLOT_HEIGHT = 190;
/** Room for a dot or a selection ring at the edge. */
const EDGE_INSET = 7;
const ROW_GAP = 6;
const MARKER_ROW_HEIGHT = 18;
const MIN_DAY_COUNT = 6;
const MAX_SPARSE_POINT_COUNT = 35;

export interface ChartTarget extends Coordinate {
  item: ChartItem;
}

export interface ChartGeometry {
  width: number;
  height: number;
  fontSize: number;
  plot: { left: number; right: number; top: number; bottom: number };
  valueLabels: AxisLabel[];
  dotsPath: string;
  trendPath: string;
  /** Null when there is no goal, or it lies outside the axis. */
  goalY: number | null;
  targetRangePath: string;
  markerPaths: { filledPath: string; hollowPath: string };
  bandRow: { top: number; height: number; bands: BandGeometry[] };
  timeRow: { centerY: number; labels: AxisLabel[] };
  pointTargets: ChartTarget[];
  markerTargets: ChartTarget[];
}

function getDateExtent({ startDate, endDate, series, markers = [] }: ChartData): {
  startDate: LocalDate;
  endDate: LocalDate;
} {
  const timestamps = [series.points[0], series.points.at(-1), markers[0], markers.at(-1)]
    .flatMap((item) => (item ? [item.timestamp] : []))
    .concat(
      Date.parse(endDate),
      startDate ? Date.parse(startDate) : Date.parse(endDate) - MIN_DAY_COUNT * DAY_MS,
    );
  return {
    startDate: toLocalDate(Math.min(...timestamps), 0),
    endDate: toLocalDate(Math.max(...timestamps), 0),
  };
}

/** Lays out, from the top: the plot, the markers, the bands and the time labels. Empty rows collapse. */
export function createChartGeometry(
  data: ChartData,
  width: number,
  fontSize: number,
): ChartGeometry {
  const { series, markers = [], bands = [] } = data;
  const { points, trend, goal, targetRange, axisFormat } = series;
  const axis = createValueAxis(series, MAX_VALUE_TICK_COUNT);
  const labelWidths = axis.ticks.map((tick) =>
    estimateTextWidth(axisFormat.formatTick(tick), fontSize),
  );
  const plotTop = points.length > 0 ? fontSize * 0.75 : 0;
  const plot = {
    left: Math.max(0, ...labelWidths) + EDGE_INSET,
    right: width - EDGE_INSET,
    top: plotTop,
    bottom: points.length > 0 ? plotTop + Math.max(MIN_PLOT_HEIGHT, fontSize * PLOT_HEIGHT_EM) : 0,
  };

  const dates = getDateExtent(data);
  const scaleX = scaleLinear(
    [Date.parse(dates.startDate), Date.parse(dates.endDate) + DAY_MS],
    [plot.left, plot.right],
  ).clamp(true);
  const scaleY = scaleLinear([axis.min, axis.max], [plot.bottom, plot.top]);
  const createTrendPath = line<TimedValue>(
    ({ timestamp }) => scaleX(timestamp),
    ({ value }) => scaleY(value),
  ).curve(curveMonotoneX);

  const pointTargets = points.map((item) => ({
    item,
    x: scaleX(item.timestamp),
    y: scaleY(item.value),
  }));
  const dotRadius = points.length > MAX_SPARSE_POINT_COUNT ? 2 : 3.5;
  const markerY = plot.bottom + ROW_GAP + MARKER_ROW_HEIGHT / 2;
  const visibleBands = createBandGeometry(bands, scaleX, fontSize);
  const bandTop = plot.bottom + ROW_GAP + (markers.length > 0 ? MARKER_ROW_HEIGHT : 0);
  const bandHeight = visibleBands.length > 0 ? fontSize + 10 : 0;
  const timeTop = bandTop + bandHeight + ROW_GAP;

  return {
    width,
    height: Math.ceil(timeTop + fontSize * 1.4),
    fontSize,
    plot,
    valueLabels: axis.ticks.map((tick) => ({
      text: axisFormat.formatTick(tick),
      position: scaleY(tick),
    })),
    dotsPath: createDotsPath(decimateCoordinates(pointTargets, 1.5 * dotRadius), dotRadius),
    trendPath: [trend, series.secondaryTrend ?? []].map((items) => createTrendPath(items)).join(''),
    goalY: goal && goal.value >= axis.min && goal.value <= axis.max ? scaleY(goal.value) : null,
    targetRangePath:
      targetRange && points.length > 0
        ? `M${plot.left},${scaleY(targetRange.max)}H${plot.right}V${scaleY(targetRange.min)}H${plot.left}Z`
        : '',
    markerPaths: createMarkerPaths(markers, scaleX, markerY),
    bandRow: { top: bandTop, height: bandHeight, bands: visibleBands },
    timeRow: {
      centerY: timeTop + fontSize * 0.7,
      labels: createTimeLabels({ ...dates, scaleX, width, fontSize }),
    },
    pointTargets,
    markerTargets: markers.map((item) => ({ item, x: scaleX(item.timestamp), y: markerY })),
  };
}

/** Returns the horizontally nearest marker for a touch below the plot, and otherwise the nearest point. */
export function findNearestTarget(
  { plot, pointTargets, markerTargets }: ChartGeometry,
  { x, y }: Coordinate,
): ChartTarget | undefined {
  const isOnMarkers = pointTargets.length === 0 || (y > plot.bottom && markerTargets.length > 0);
  return (isOnMarkers ? markerTargets : pointTargets).reduce<ChartTarget | undefined>(
    (nearest, target) =>
      nearest && Math.abs(nearest.x - x) < Math.abs(target.x - x) ? nearest : target,
    undefined,
  );
}
