import { chartText } from '@/i18n/charts';
import type { ChartData } from './chartData';
import type { ChartGeometry } from './chartGeometry';
import type { LegendMarkName, MarkName } from './markStyles';
import { createDotsPath } from './paths';

export const BAND_RADIUS = 7;

export interface LegendEntry {
  mark: LegendMarkName;
  label: string;
}

/** Returns the non-empty paths in painting order. */
export function listMarkPaths(geometry: ChartGeometry): [MarkName, string][] {
  const { plot, valueLabels, goalY, markerPaths } = geometry;
  const createRulePath = (y: number): string => `M${plot.left},${y}H${plot.right}`;
  const paths: [MarkName, string][] = [
    ['grid', valueLabels.map(({ position }) => createRulePath(position)).join('')],
    ['targetRange', geometry.targetRangePath],
    ['goal', goalY === null ? '' : createRulePath(goalY)],
    ['point', geometry.dotsPath],
    ['trend', geometry.trendPath],
    ['marker', markerPaths.filledPath],
    ['hollowMarker', markerPaths.hollowPath],
  ];
  return paths.filter(([, path]) => path !== '');
}

export function listLegendEntries(
  { series: { goal, targetRange, trendLabel = chartText.trend } }: ChartData,
  geometry: ChartGeometry,
): LegendEntry[] {
  const entries: LegendEntry[] = [];
  if (geometry.trendPath) entries.push({ mark: 'trend', label: trendLabel });
  if (goal && geometry.goalY !== null) entries.push({ mark: 'goal', label: goal.label });
  if (targetRange && geometry.targetRangePath)
    entries.push({ mark: 'targetRange', label: targetRange.label });
  if (geometry.markerPaths.filledPath) entries.push({ mark: 'marker', label: chartText.marker });
  if (geometry.markerPaths.hollowPath)
    entries.push({ mark: 'hollowMarker', label: chartText.hollowMarker });
  return entries;
}

export function getLegendSymbol(mark: LegendMarkName): {
  path: string;
  width: number;
  height: number;
} {
  if (mark === 'targetRange') return { path: 'M1,1H17V9H1Z', width: 18, height: 10 };
  return mark === 'trend' || mark === 'goal'
    ? { path: 'M2,5H16', width: 18, height: 10 }
    : { path: createDotsPath([{ x: 5, y: 5 }], 3.5), width: 10, height: 10 };
}
