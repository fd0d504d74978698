import { TRACKERS } from '@cairnwell/core/entities';
import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { MenuRow, SwitchRow } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { settingsText, textSizeNames, themeNames, unitSummaries } from '@/i18n/settings';

export function TrackersRow(): ReactElement {
  const { title, formatSummary } = settingsText.trackers;
  const { enabledFeatures } = useProfile();
  return (
    <MenuRow
      icon={LayoutGrid}
      title={title}
      subtitle={formatSummary(enabledFeatures.length, TRACKERS.length)}
      onPress={() => router.navigate('/settings/trackers')}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { title, formatSummary } = settingsText.appearance;
  const { textSize, theme } = useProfile();
  return (
    <MenuRow
      icon={ALargeSmall}
      title={title}
      subtitle={formatSummary(textSizeNames[textSize], themeNames[theme])}
      onPress={() => router.navigate('/settings/appearance')}
    />
  );
}

export function UnitsRow(): ReactElement {
  const { weightUnit, volumeUnit } = useProfile();
  return (
    <MenuRow
      icon={Ruler}
      title={settingsText.units.title}
      subtitle={`${unitSummaries[weightUnit]} · ${unitSummaries[volumeUnit]}`}
      onPress={() => router.navigate('/settings/units')}
    />
  );
}

export function SimpleHomeRow(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <SwitchRow
      icon={House}
      {...settingsText.simpleHome}
      value={profile.simpleHome}
      onChange={(simpleHome) => updateProfile({ simpleHome })}
    />
  );
}
