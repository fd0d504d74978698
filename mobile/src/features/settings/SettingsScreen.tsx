import type { ReactElement } from 'react';
import { useIsTrackerEnabled } from '@/data';
import { RowGroup, ScreenLayout } from '@/design';
import { CompanionRow } from '@/features/companion';
import { ConnectedSourcesRow } from '@/features/health';
import { HelpRow } from '@/features/help';
import { ImportHistoryRow } from '@/features/import';
import { BlockedAuthorsRow } from '@/features/moderation';
import { PrivacyRow } from '@/features/privacy';
import { ProfileRow } from '@/features/profile';
import { RemindersRow } from '@/features/reminders';
import { RoadmapRow } from '@/features/roadmap';
import { SyncStatusRow } from '@/features/sync';
import { roadmapText } from '@/i18n/roadmap';
import { settingsText } from '@/i18n/settings';
import { AppearanceRow, SimpleHomeRow, TrackersRow, UnitsRow } from './PreferenceRows';

export function SettingsScreen(): ReactElement {
  const isWeightEnabled = useIsTrackerEnabled('weight');
  const isMovementEnabled = useIsTrackerEnabled('movement');
  return (
    <ScreenLayout title={settingsText.title} isTab>
      <RowGroup>
        <ProfileRow />
        <PrivacyRow />
      </RowGroup>
      <RowGroup title={settingsText.sections.preferences}>
        <TrackersRow />
        <RemindersRow />
        <AppearanceRow />
        <UnitsRow />
        <CompanionRow />
        <SimpleHomeRow />
      </RowGroup>
      <RowGroup title={settingsText.sections.data}>
        {(isWeightEnabled || isMovementEnabled) && <ConnectedSourcesRow />}
        <SyncStatusRow />
        <ImportHistoryRow />
      </RowGroup>
      <RowGroup title={roadmapText.section}>
        <RoadmapRow />
        <BlockedAuthorsRow />
      </RowGroup>
      <RowGroup>
        <HelpRow />
      </RowGroup>
    </ScreenLayout>
  );
}
