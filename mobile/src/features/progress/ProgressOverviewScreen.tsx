import type { ChartRange } from '@cairnwell/core/measurements';
import { useState, type ReactElement } from 'react';
import { ScreenLayout } from '@/design';
import { RangeSelector } from '@/design/charts';
import { useTimelineContent, WeightTimelineCard } from '@/features/timeline';
import { progressText } from '@/i18n/progress';
import { ProgressEmptyState } from './ProgressEmptyState';

export function ProgressOverviewScreen(): ReactElement {
  const [range, setRange] = useState<ChartRange>('all');
  const { hasWeights, hasDoses } = useTimelineContent();
  return (
    <ScreenLayout title={progressText.title} isTab>
      {hasWeights || hasDoses ? (
        <>
          <RangeSelector value={range} onChange={setRange} />
          <WeightTimelineCard range={range} />
        </>
      ) : (
        <ProgressEmptyState />
      )}
    </ScreenLayout>
  );
}
