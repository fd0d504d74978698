import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useIsTrackerEnabled } from '@/data';
import { CardHeader, ScreenLayout, SurfaceCard, Typography } from '@/design';
import { useDeviceStatus, type DeviceStatusSource } from '@/features/common';
import { companionText } from '@/i18n/companion';

const PAIRING_SOURCE: DeviceStatusSource<boolean> = { readStatus: ({ watch }) => watch.isPaired() };

export function CompanionSettingsScreen(): ReactElement {
  const text = companionText.settings;
  const isPaired = useDeviceStatus(PAIRING_SOURCE);
  const isMedicationEnabled = useIsTrackerEnabled('medication');
  return (
    <ScreenLayout title={text.title}>
      <SurfaceCard>
        <CardHeader title={text.widgetsTitle} icon={LayoutDashboard} />
        <Typography>{text.formatWidgetsHelp(isMedicationEnabled)}</Typography>
        <Typography variant="caption">{text.widgetsNote}</Typography>
      </SurfaceCard>
      <SurfaceCard>
        <CardHeader title={text.watchTitle} icon={Watch} />
        {isPaired !== undefined && (
          <Typography variant="label">{isPaired ? text.paired : text.unpaired}</Typography>
        )}
        <Typography>{text.formatWatchHelp(isMedicationEnabled)}</Typography>
      </SurfaceCard>
    </ScreenLayout>
  );
}
