import type { ChartRange } from '@cairnwell/core/measurements';

export const chartText = {
  range: 'Time range',
  formatRange: (range: ChartRange): string => (range === 'all' ? 'All' : `${range} days`),
  trend: 'Trend',
  marker: 'Dose',
  hollowMarker: 'Skipped',
};
