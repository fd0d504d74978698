import { formatNumber } from '@cairnwell/core/numbers';
import { formatRelativeDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  LoadingIndicator,
  MenuRow,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
  VirtualList,
} from '@/design';
import { HealthAccessPrompt } from '@/features/health';
import { movementText, stepText } from '@/i18n/movement';
import { workoutIcons } from '../workoutTypes';
import { StepChartCard } from './StepChartCard';

export function StepHistoryScreen(): ReactElement {
  const today = useToday();
  const { records, isLoading } = useRecords('dailySteps');
  const emptyMessage = (
    <SurfaceCard>
      <StatusMessage icon={workoutIcons.walk} color="movement" {...stepText.empty} />
    </SurfaceCard>
  );
  return (
    <ScreenLayout title={movementText.steps} isScrollable={false}>
      <VirtualList
        items={isLoading ? [] : [...records].reverse()}
        getKey={({ id }) => id}
        renderItem={({ date, stepCount }) => (
          <MenuRow title={formatRelativeDate(date, today)} value={formatNumber(stepCount)} />
        )}
        header={
          <>
            <HealthAccessPrompt />
            {!isLoading && records.length > 0 && <StepChartCard totals={records} />}
          </>
        }
        emptyContent={isLoading ? <LoadingIndicator /> : emptyMessage}
      />
    </ScreenLayout>
  );
}
