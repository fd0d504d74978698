import { useState, type ReactElement } from 'react';
import { useProfile } from '@/data';
import { ScreenLayout } from '@/design';
import { HistoryGate, NoTrackersCard, runRefreshListeners } from '@/features/common';
import { LockOfferCard } from '@/features/privacy';
import { listEnabledTrackers } from '@/features/trackers';
import { MilestoneOverlay, useIsProgressShown } from '@/features/weight';
import { homeText } from '@/i18n/home';
import { useServices } from '@/services';
import { CardGrid } from './CardGrid';
import { FirstLogPrompt } from './FirstLogPrompt';
import { HomeHeader, SimpleHomeHeader } from './HomeHeader';

/** Subscribes to the profile only. Each card reads its own records, so a log renders one card. */
export function HomeScreen(): ReactElement {
  const { simpleHome, enabledFeatures } = useProfile();
  const isProgressShown = useIsProgressShown();
  const { crashReporter } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const cards = listEnabledTrackers(enabledFeatures).flatMap((definition) => {
    if (!simpleHome) return definition;
    const { SimpleCard } = definition;
    return SimpleCard ? { ...definition, Card: SimpleCard, cardWidth: 'full' as const } : [];
  });
  const hasHiddenTrackers = simpleHome && enabledFeatures.length > 0;

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await runRefreshListeners(crashReporter);
    setIsRefreshing(false);
  }

  return (
    <ScreenLayout
      isTab
      hasColoredHeader={!simpleHome}
      onRefresh={refreshData}
      isRefreshing={isRefreshing}
    >
      {simpleHome ? <SimpleHomeHeader /> : <HomeHeader />}
      {cards.length === 0 ? (
        <NoTrackersCard text={hasHiddenTrackers ? homeText.noSimpleTrackers : undefined} />
      ) : (
        <HistoryGate>
          <LockOfferCard />
          <FirstLogPrompt />
          <CardGrid cards={cards} />
          {isProgressShown && <MilestoneOverlay />}
        </HistoryGate>
      )}
    </ScreenLayout>
  );
}
