import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { NoticeBanner, ScreenLayout } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { TrackerSwitches } from '@/features/profile';
import { settingsText } from '@/i18n/settings';

export function TrackersScreen(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <ScreenLayout title={settingsText.trackers.title}>
      <TrackerSwitches
        value={profile.enabledFeatures}
        onChange={(enabledFeatures) => updateProfile({ enabledFeatures })}
      />
      <NoticeBanner message={settingsText.trackers.note} />
    </ScreenLayout>
  );
}
