import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { ChartHeadline, EmptyRangeMessage, TimeSeriesChart } from '@/design/charts';
import { createTimeline, type TimelineSources } from './createTimeline';

export function TimelineChart({ weights, doses, startDate, today }: TimelineSources): ReactElement {
  const profile = useProfile();
  const timeline = createTimeline({ weights, doses, startDate, today }, profile);
  if (!timeline) return <EmptyRangeMessage />;
  return (
    <>
      <ChartHeadline {...timeline.headline} />
      <TimeSeriesChart {...timeline.chart} />
    </>
  );
}
