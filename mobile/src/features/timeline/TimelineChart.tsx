import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { Typography } from '@/design';
import { ChartHeadline, EmptyRangeMessage, TimeSeriesChart } from '@/design/charts';
import { timelineText } from '@/i18n/timeline';
import { createTimeline, type TimelineSources } from './createTimeline';
import { describeMedicines } from './doseSeries';

export function TimelineChart(sources: TimelineSources): ReactElement {
  const profile = useProfile();
  const timeline = createTimeline(sources, profile);
  if (!timeline) return <EmptyRangeMessage />;
  const medicines = describeMedicines(sources.doses, sources.today);
  return (
    <>
      <ChartHeadline {...timeline.headline} />
      <TimeSeriesChart {...timeline.chart} />
      {medicines ? (
        <Typography variant="caption">{timelineText.formatMedicines(medicines)}</Typography>
      ) : null}
    </>
  );
}
