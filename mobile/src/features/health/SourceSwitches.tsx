import type { ImportKind } from '@cairnwell/core/entities';
import {
  deriveSourceSettingId,
  findSourceSetting,
  listConnectedSources,
  switchSourceSetting,
} from '@cairnwell/core/health';
import { omit } from 'es-toolkit/object/omit';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';
import { putRecord, useActiveSession, useDeviceValue, useRecords } from '@/data';
import {
  LoadingIndicator,
  NoticeBanner,
  RowGroup,
  StatusMessage,
  SurfaceCard,
  SwitchRow,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { healthText } from '@/i18n/health';
import { vitalNames } from '@/i18n/readings';
import { measurementNames } from '@/i18n/weight';
import { EXCLUDED_TIMES_KEY, type ExcludedTimes } from './importSamples';

function getKindName(kind: ImportKind): string {
  return { ...measurementNames, ...vitalNames, workout: healthText.workouts }[kind];
}

export function SourceSwitches({ storeName }: { storeName: string }): ReactElement {
  const readings = useRecords('weightReading');
  const vitals = useRecords('vitalReading');
  const workouts = useRecords('workout');
  const settings = useRecords('sourceSetting');
  const { store } = useActiveSession();
  const excludedTimes = useDeviceValue<ExcludedTimes>(EXCLUDED_TIMES_KEY) ?? {};
  const saveChanges = useSaveChanges();
  if (readings.isLoading || vitals.isLoading || workouts.isLoading) return <LoadingIndicator />;
  const sources = listConnectedSources(
    [...readings.records, ...vitals.records, ...workouts.records],
    settings.records,
  );

  function switchSource(
    source: string,
    sourceLabel: string,
    kind: ImportKind,
    importEnabled: boolean,
  ): Promise<boolean> {
    const id = deriveSourceSettingId(source, kind);
    const setting = findSourceSetting(settings.records, source, kind);
    const fields = switchSourceSetting(
      setting,
      importEnabled,
      store.options.getNow(),
      excludedTimes[id],
    );
    return saveChanges([putRecord('sourceSetting', id, { source, sourceLabel, kind, ...fields })], {
      deviceValues: { [EXCLUDED_TIMES_KEY]: omit(excludedTimes, [id]) },
    });
  }

  if (sources.length === 0) {
    return (
      <SurfaceCard>
        <StatusMessage
          icon={Plug}
          title={healthText.empty.title}
          message={healthText.empty.formatMessage(storeName)}
        />
      </SurfaceCard>
    );
  }
  return (
    <>
      <NoticeBanner message={healthText.switchNotice} />
      {sources.map(({ source, label, kinds }) => (
        <RowGroup key={source} title={label}>
          {kinds.map(({ kind, isEnabled, recordCount }) => (
            <SwitchRow
              key={kind}
              title={getKindName(kind)}
              subtitle={healthText.formatRecordCount(recordCount, kind === 'workout')}
              accessibilityLabel={healthText.formatSwitchLabel(getKindName(kind), label)}
              value={isEnabled}
              onChange={(importEnabled) => switchSource(source, label, kind, importEnabled)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
