import { sumBy } from 'es-toolkit/math/sumBy';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeviceValue } from '@/data';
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
import { commonText } from '@/i18n/common';
import { healthText } from '@/i18n/health';
import { useHealthStatus } from './healthAccess';
import { HealthAccessPrompt } from './HealthAccessPrompt';
import { SKIPPED_COUNTS_KEY, type SkippedCounts } from './importSamples';
import { SourceSwitches } from './SourceSwitches';
import { UnavailableNotice } from './UnavailableNotice';
import { useHealthActions, useHealthStoreName } from './useHealthActions';

export function ConnectedSourcesScreen(): ReactElement {
  const { access, isImporting, hasImportFailed } = useHealthStatus();
  const storeName = useHealthStoreName();
  const { openSettings, runImport } = useHealthActions();
  const skippedCounts = useDeviceValue<SkippedCounts>(SKIPPED_COUNTS_KEY) ?? {};
  const skippedCount = sumBy(Object.values(skippedCounts), (count) => count);

  async function importAndNotify(): Promise<void> {
    if (await runImport()) showToast({ message: healthText.importFinished });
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
