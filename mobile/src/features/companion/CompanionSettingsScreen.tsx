import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState, type ReactElement } from 'react';
import { subscribeToResume, useIsTrackerEnabled } from '@/data';
import { CardHeader, ScreenLayout, SurfaceCard, Typography } from '@/design';
import { companionText } from '@/i18n/companion';
import { useServices } from '@/services';

/** Undefined until it is known. Pairing happens in another app, so it is read again on resume. */
function useIsWatchPaired(): boolean | undefined {
  const { watch, crashReporter } = useServices();
  const [isPaired, setIsPaired] = useState<boolean>();
  useEffect(() => {
    function readPairing(): void {
      watch.isPaired().then(setIsPaired, (error: unknown) => crashReporter.reportError(error));
    }
    readPairing();
    return subscribeToResume(readPairing);
  }, [watch, crashReporter]);
  return isPaired;
}

export function CompanionSettingsScreen(): ReactElement {
  const text = companionText.settings;
  const isPaired = useIsWatchPaired();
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
