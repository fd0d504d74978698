import type { ImportKind } from '@cairnwell/core/entities';
import { deriveSourceSettingId, listConnectedSources } from '@cairnwell/core/health';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';
import { putRecord, useRecords } from '@/data';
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

function getKindName(kind: ImportKind): string {
  return { ...measurementNames, ...vitalNames, workout: healthText.workouts }[kind];
}

export function SourceSwitches({ storeName }: { storeName: string }): ReactElement {
  const readings = useRecords('weightReading');
  const workouts = useRecords('workout');
  const settings = useRecords('sourceSetting');
  const saveChanges = useSaveChanges();
  if (readings.isLoading || workouts.isLoading) return <LoadingIndicator />;
  const sources = listConnectedSources(
    [...readings.records, ...workouts.records],
    settings.records,
  );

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
              onChange={(importEnabled) =>
                saveChanges([
                  putRecord('sourceSetting', deriveSourceSettingId(source, kind), {
                    source,
                    sourceLabel: label,
                    kind,
                    importEnabled,
                  }),
                ])
              }
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
