import type { ChartRange } from '@cairnwell/core/measurements';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StorePausedContext } from '@/data';
import { ScreenLayout } from '@/design';
import { RangeSelector } from '@/design/charts';
import { useTimelineContent, WeightTimelineCard } from '@/features/timeline';
import { progressText } from '@/i18n/progress';
import { ProgressDetails } from './ProgressDetails';
import { ProgressEmptyState } from './ProgressEmptyState';

function TimelineSection(): ReactElement {
  const [range, setRange] = useState<ChartRange>('all');
  const { hasWeights, hasDoses } = useTimelineContent();
  if (!hasWeights && !hasDoses) return <ProgressEmptyState />;
  return (
    <>
      <RangeSelector value={range} onChange={setRange} />
      <WeightTimelineCard range={range} />
    </>
  );
}

/** The tab stays mounted, so it ignores the store while another screen has the focus. */
export function ProgressOverviewScreen(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <StorePausedContext value={!isFocused}>
      <ScreenLayout title={progressText.title} isTab>
        <TimelineSection />
        <ProgressDetails />
      </ScreenLayout>
    </StorePausedContext>
  );
}
