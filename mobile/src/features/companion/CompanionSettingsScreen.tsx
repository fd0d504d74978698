import { useQuery } from '@tanstack/react-query';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useAppQueryClient, useIsTrackerEnabled } from '@/data';
import { CardHeader, ScreenLayout, SurfaceCard, Typography } from '@/design';
import { companionText } from '@/i18n/companion';
import { useServices } from '@/services';

export function CompanionSettingsScreen(): ReactElement {
  const text = companionText.settings;
  const { watch } = useServices();
  const { data: isPaired } = useQuery(
    { queryKey: ['watchPairing'], queryFn: () => watch.isPaired(), staleTime: 0 },
    useAppQueryClient(),
  );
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
