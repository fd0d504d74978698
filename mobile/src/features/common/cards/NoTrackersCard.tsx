import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { StatusMessage, SurfaceCard } from '@/design';
import { homeText } from '@/i18n/home';

interface NoTrackersCardProps {
  text?: { title: string; message: string };
}

/** The empty state of a screen whose trackers are all switched off. */
export function NoTrackersCard({ text = homeText.noTrackers }: NoTrackersCardProps): ReactElement {
  return (
    <SurfaceCard>
      <StatusMessage
        icon={LayoutGrid}
        {...text}
        action={{
          label: homeText.chooseTrackers,
          onPress: () => router.navigate('/settings/trackers'),
        }}
      />
    </SurfaceCard>
  );
}
