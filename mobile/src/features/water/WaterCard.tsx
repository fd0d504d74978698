import { sumWaterMl } from '@cairnwell/core/water';
import type { ReactElement } from 'react';
import { useDrinks, useProfile, useToday } from '@/data';
import { SimpleTrackerCard, TrackerCard } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { formatWaterProgress } from './formatting';
import { GoalGauge } from './GoalGauge';
import { QuickDrinkButton } from './QuickDrinkButton';
import { useQuickDrinkAction } from './useQuickDrinkAction';

function useTodayTotalMl(): number {
  const { volumeUnit } = useProfile();
  const today = useToday();
  return sumWaterMl(useDrinks({ startDate: today, endDate: today }).records, volumeUnit);
}

/** Holds the subscription, so that a drink renders the gauge and not the card around it. */
function TodayGauge(): ReactElement {
  return <GoalGauge totalMl={useTodayTotalMl()} goalMl={useProfile().waterGoalMl} size="compact" />;
}

export function WaterCard(): ReactElement {
  return (
    <TrackerCard tracker="water" href="/water">
      <TodayGauge />
      <QuickDrinkButton />
    </TrackerCard>
  );
}

export function SimpleWaterCard(): ReactElement {
  const { waterGoalMl, volumeUnit } = useProfile();
  const totalMl = useTodayTotalMl();
  const quickDrinkAction = useQuickDrinkAction();
  return (
    <SimpleTrackerCard
      title={trackerNames.water}
      value={formatWaterProgress(totalMl, waterGoalMl, volumeUnit)}
      href="/water"
      action={quickDrinkAction}
    />
  );
}
