import type { FillProps, StrokeProps } from 'react-native-svg';
import type { ColorName } from '../palettes';
import type { AppTheme } from '../theme';

export type LegendMarkName = 'trend' | 'goal' | 'targetRange' | 'marker' | 'hollowMarker';
export type MarkName = LegendMarkName | 'grid' | 'point' | 'latestPoint' | 'band';

/** The paint of each mark, which the chart and its legend share. */
export function getMarkStyles(
  { name, colors }: AppTheme,
  color: ColorName = 'weight',
): Record<MarkName, FillProps & StrokeProps> {
  const isHighContrast = name === 'highContrast';
  return {
    grid: { stroke: colors.track, strokeWidth: 1 },
    goal: { stroke: colors.textSecondary, strokeWidth: 1.5, strokeDasharray: '5 4' },
    targetRange: {
      fill: colors.accent,
      fillOpacity: 0.12,
      stroke: colors.accent,
      strokeWidth: 0.75,
    },
    point: { fill: colors[color], fillOpacity: isHighContrast ? 0.6 : 0.34 },
    latestPoint: { fill: colors[color], stroke: colors.surface, strokeWidth: 2 },
    trend: {
      fill: 'none',
      stroke: colors[color],
      strokeWidth: 2.5,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    },
    marker: { fill: colors.accent },
    hollowMarker: { fill: colors.surface, stroke: colors.accent, strokeWidth: 1.25 },
    band: { fill: colors.accentContainer, stroke: isHighContrast ? colors.border : 'none' },
  };
}
