import type { ChartRange } from '@cairnwell/core/measurements';
import { useState, type ReactElement } from 'react';
import { ScreenLayout } from '@/design';
import { RangeSelector } from '@/design/charts';
import { FocusedStoreScope } from '@/features/common';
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

export function ProgressOverviewScreen(): ReactElement {
  return (
    <FocusedStoreScope>
      <ScreenLayout title={progressText.title} isTab>
        <TimelineSection />
        <ProgressDetails />
      </ScreenLayout>
    </FocusedStoreScope>
  );
}
