import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../components/Typography';
import { useIsStackedLayout } from '../theme';
import type { ChartDescription } from './chartData';

/** The figure that a chart illustrates. */
export function ChartHeadline({ title, detail }: ChartDescription): ReactElement {
  return (
    <View accessible>
      <Typography variant={useIsStackedLayout() ? 'title' : 'display'}>{title}</Typography>
      <Typography variant="caption">{detail}</Typography>
    </View>
  );
}
