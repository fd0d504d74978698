import type { ChartRange } from '@cairnwell/core/measurements';

export const chartText = {
  range: 'Time range',
  formatRange: (range: ChartRange): string => (range === 'all' ? 'All' : `${range} days`),
  emptyRange: {
    title: 'Nothing in this range',
    message: 'Choose a longer range to see earlier entries.',
  },
  trend: 'Trend',
  marker: 'Dose',
  hollowMarker: 'Skipped',
};
