import { DEFAULT_TRACKERS } from '@cairnwell/core/entities';
import { getImportTracker } from '@cairnwell/core/health';
import { sumBy } from 'es-toolkit/math/sumBy';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeviceValue, useProfile } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  CardHeader,
  LoadingIndicator,
  NoticeBanner,
  ScreenLayout,
  showToast,
  SurfaceCard,
  Tag,
  Typography,
} from '@/design';
import { commonText, trackerNames } from '@/i18n/common';
import { healthText } from '@/i18n/health';
import { useServices } from '@/services';
import { useHealthStatus } from './healthAccess';
import { HealthAccessPrompt } from './HealthAccessPrompt';
import { SKIPPED_COUNTS_KEY, type SkippedCounts } from './importSamples';
import { SourceSwitches } from './SourceSwitches';
import { UnavailableNotice } from './UnavailableNotice';
import { useHealthActions, useHealthStoreName } from './useHealthActions';
import { VitalAccessPrompt } from './VitalAccessPrompt';

export function ConnectedSourcesScreen(): ReactElement {
  const { access, isImporting, hasImportFailed } = useHealthStatus();
  const storeName = useHealthStoreName();
  const { openSettings, runImport } = useHealthActions();
  const { healthStore } = useServices();
  const { enabledFeatures } = useProfile();
  const skippedCounts = useDeviceValue<SkippedCounts>(SKIPPED_COUNTS_KEY) ?? {};
  const skippedCount = sumBy(Object.values(skippedCounts), (count) => count);

  async function importAndNotify(): Promise<void> {
    if (!(await runImport())) return;
    const importedTrackers = healthStore.kinds.map(getImportTracker);
    // A tracker that is off by default is not one that the user expects data for.
    const disabledNames = DEFAULT_TRACKERS.filter(
      (tracker) => importedTrackers.includes(tracker) && !enabledFeatures.includes(tracker),
    ).map((tracker) => trackerNames[tracker]);
    showToast({
      message:
        disabledNames.length > 0
          ? healthText.formatLeftOut(disabledNames)
          : healthText.importFinished,
    });
  }

  return (
    <ScreenLayout title={healthText.title}>
      {hasImportFailed && (
        <NoticeBanner
          tone="error"
          message={healthText.importFailed}
          action={{ label: commonText.retry, onPress: runImport }}
        />
      )}
      {access === null && !hasImportFailed && <LoadingIndicator />}
      {access === 'unavailable' && <UnavailableNotice />}
      <HealthAccessPrompt />
      <VitalAccessPrompt />
      {access === 'granted' && (
        <>
          <SurfaceCard>
            <AdaptiveRow distribution="spread">
              <CardHeader icon={HeartPulse} title={storeName} />
              <View>
                <Tag label={healthText.accessNames.granted} tone="accent" />
              </View>
            </AdaptiveRow>
            {skippedCount ? (
              <Typography variant="caption">{healthText.formatSkipped(skippedCount)}</Typography>
            ) : null}
            <AdaptiveRow>
              <ActionButton
                label={healthText.importNow}
                variant="tonal"
                size="compact"
                isBusy={isImporting}
                onPress={importAndNotify}
              />
              <ActionButton
                label={healthText.manageAccess}
                variant="outlined"
                size="compact"
                onPress={openSettings}
              />
            </AdaptiveRow>
          </SurfaceCard>
          <SourceSwitches storeName={storeName} />
        </>
      )}
    </ScreenLayout>
  );
}
