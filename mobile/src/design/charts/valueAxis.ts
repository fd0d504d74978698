import { roundTo } from '@cairnwell/core/numbers';
import type { ChartSeries } from './chartData';

export const DECIMAL_AXIS_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];

const PADDING_RATIO = 0.06;
/** A goal further from the data than this many data spans would flatten the line, and is left out. */
const MAX_GOAL_DISTANCE_RATIO = 1;

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

function getExtent({ points, goal, targetRange }: ChartSeries): [number, number] {
  const min = points.reduce((result, { value }) => Math.min(result, value), Infinity);
  const max = points.reduce((result, { value }) => Math.max(result, value), -Infinity);
  if (targetRange) return [Math.min(min, targetRange.min), Math.max(max, targetRange.max)];
  if (!goal) return [min, max];
  const goalDistance = Math.max(min - goal.value, goal.value - max);
  if (goalDistance > (max - min) * MAX_GOAL_DISTANCE_RATIO) return [min, max];
  return [Math.min(min, goal.value), Math.max(max, goal.value)];
}

/** Lists the multiples of `step` within the bounds, widening them until they hold two. */
function fitTicks(min: number, max: number, step: number): ValueAxis {
  let firstIndex = Math.ceil(min / step);
  let lastIndex = Math.floor(max / step);
  while (lastIndex <= firstIndex) {
    const isLowerTickNearer = min - (firstIndex - 1) * step < (lastIndex + 1) * step - max;
    if (isLowerTickNearer && firstIndex > 0) firstIndex -= 1;
    else lastIndex += 1;
  }
  return {
    min: Math.min(min, firstIndex * step),
    max: Math.max(max, lastIndex * step),
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
      roundTo((firstIndex + index) * step, 2),
    ),
  };
}

/** Fits an axis to `series`, with the finest step that gives at most `maxTickCount` ticks. */
export function createValueAxis(series: ChartSeries, maxTickCount: number): ValueAxis {
  let axis: ValueAxis = { min: 0, max: 1, ticks: [] };
  if (series.points.length === 0) return axis;
  const [min, max] = getExtent(series);
  const { steps } = series.axisFormat;
  // The axis spans at least two of the finest steps, so that a tiny change looks tiny.
  const padding = Math.max((max - min) * PADDING_RATIO, (steps[0] ?? 1) - (max - min) / 2);
  for (const step of steps) {
    axis = fitTicks(Math.max(0, min - padding), max + padding, step);
    if (axis.ticks.length <= maxTickCount) break;
  }
  return axis;
}
